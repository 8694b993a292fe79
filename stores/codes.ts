import { contents } from "@/codes/content";
import type { CodeDetails } from "@/codes/draft";
import { EC_LEVELS } from "@/codes/formats";
import { symbologies } from "@/codes/symbologies";
import type { GeneratedCode } from "@/types";
import { createCollection, isText, stamp } from "./collection";

// These go into SVG files as they are.
const HEX = /^#[0-9a-f]{6}$/i;
const LEVELS = new Set<unknown>([...EC_LEVELS, null]);

export const codes = createCollection<GeneratedCode>(
	"codes",
	(code) =>
		typeof code.id === "string" &&
		typeof code.createdAt === "string" &&
		typeof code.encodedValue === "string" &&
		typeof code.label === "string" &&
		typeof code.size === "number" &&
		typeof code.fields === "object" &&
		(code.format as string) in symbologies &&
		(code.contentType as string) in contents &&
		LEVELS.has(code.ecLevel) &&
		HEX.test(code.fgColor as string) &&
		HEX.test(code.bgColor as string),
);

/** Stores a new code, or changes the one that has `id`. Gives the record's id. */
export function saveCode(details: CodeDetails, id?: string): string {
	const fresh = stamp();
	const updatedAt = fresh.createdAt;
	// A code that was deleted during its edit is saved anew, so the edit is not lost.
	if (isText(id) && codes.all().some((code) => code.id === id)) {
		codes.update(id, { ...details, updatedAt });
		return id;
	}
	codes.add({ ...fresh, ...details, favourite: false, updatedAt });
	return fresh.id;
}
