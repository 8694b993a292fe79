import { FORMATS, type Format, RETAIL_FORMATS } from "@/codes/formats";
import { contact } from "./contact";
import { email } from "./email";
import { phone } from "./phone";
import { product } from "./product";
import type { Content, Fields, Line } from "./shape";
import { sms } from "./sms";
import { text } from "./text";
import { url } from "./url";
import { wifi } from "./wifi";

/** In the order of the type grid. */
const table = { url, text, wifi, email, phone, contact, sms, product };

export type ContentType = keyof typeof table;

export const contents: Record<ContentType, Content> = table;

export const CONTENT_TYPES = Object.keys(table) as ContentType[];

const GENERAL_FORMATS = FORMATS.filter(
	(format) => !RETAIL_FORMATS.some((retail) => retail === format),
);

export const formatsOf = (type: ContentType): readonly Format[] =>
	contents[type].formats ?? GENERAL_FORMATS;

export type Reading = { type: ContentType; fields: Fields };

/** What a code's value says. Whatever no other type can read is text. */
export function readContent(raw: string): Reading {
	for (const type of CONTENT_TYPES) {
		const fields = type !== "text" && contents[type].read(raw);
		if (fields) return { type, fields };
	}
	return { type: "text", fields: { text: raw } };
}

export const titleOf = ({ type, fields }: Reading): string =>
	contents[type].title(fields);

export function linesOf({ type, fields }: Reading): Line[] {
	const content = contents[type];
	const lines: Line[] =
		content.lines?.(fields) ??
		content.fields.map(({ name, label }) => ({
			label,
			text: String(fields[name]),
		}));
	return lines.filter((line) => line.choice !== undefined || line.text !== "");
}
