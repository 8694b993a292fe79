import { z } from "zod/v3";
import { characterNotice, findCharacter } from "@/codes/notice";
import { afterPrefix, percentDecode } from "@/utils/text";
import { type Check, type Content, checked, REQUIRED } from "./shape";

/** The number without spaces, brackets, dots, hyphens, or the marks that a paste brings. */
export const dialled = (typed: string): string =>
	typed.replace(
		/[\s()[\].\-\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g,
		"",
	);

export const checkDigits: Check = (typed) => {
	if (typed.trim() === "") return REQUIRED;
	const number = dialled(typed).replace(/^\+/, "");
	if (number.includes("+")) return { key: "phonePlus" };
	const character = findCharacter(number, /[^\d*#]/);
	if (character) return characterNotice(character);
	return /\d/.test(number) ? null : { key: "phoneDigits", unfinished: true };
};

export const checkNumber: Check = (typed) => {
	// Dropping only the brackets of "+44 (0)20 …" would dial another number.
	if (/^(\+|00)/.test(dialled(typed)) && typed.includes("(0)")) {
		const text = typed.replace("(0)", "");
		return {
			key: "phoneTrunkZero",
			fix: { key: "dropZero", change: { text } },
		};
	}
	return checkDigits(typed);
};

export const phone: Content<{ number: string }> = {
	icon: "Phone",
	fields: [
		{
			name: "number",
			label: "number",
			input: "phone",
			example: "+1 202 555 0143",
		},
	],
	blank: { number: "" },
	schema: z.object({ number: checked(checkNumber) }),
	write: (fields) => `tel:${dialled(fields.number).replaceAll("#", "%23")}`,
	read(raw) {
		const number = percentDecode(afterPrefix(raw, "tel:") ?? "").trim();
		return /\d/.test(number) ? { number } : null;
	},
	title: (fields) => fields.number,
};
