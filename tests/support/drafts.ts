import fc from "fast-check";
import { assess } from "@/codes/assess";
import { contents } from "@/codes/content";
import { blankDraft, withEntry } from "@/codes/draft";
import { drawFigure } from "@/codes/draw";
import { figureToSvg } from "@/codes/figure";

export function draftWith(type, typed, format?, options = {}) {
	const fields = { ...contents[type].blank };
	for (const [name, value] of Object.entries(typed)) {
		fields[name] = Array.isArray(fields[name]) ? [value].flat() : value;
	}
	return withEntry(
		{ ...blankDraft(), type, ...options },
		format ? { fields, format } : { fields },
	);
}

export async function svgOf(draft) {
	const { encoding, problems } = assess(draft);
	expect(problems).toEqual([]);
	return figureToSvg(await drawFigure(encoding), draft, draft.size);
}

export const seeded = (numRuns) => ({ seed: 20270106, numRuns });

export const textOf = (alphabet, minLength, maxLength) =>
	fc.string({
		unit: fc.constantFrom(...alphabet),
		minLength,
		maxLength,
		size: "max",
	});

const DIGITS = "0123456789";
export const ASCII = Array.from({ length: 95 }, (_, at) =>
	String.fromCharCode(32 + at),
).join("");
export const CODE_39 = `ABCDEFGHIJKLMNOPQRSTUVWXYZ${DIGITS}-. $/+%`;
const WIDE = `${ASCII}\n\r\téüßñ€тест箱😀\u2028`;

/** For each format, a draft with any content that it takes. */
export function anyDraft(format, maxLength = 60) {
	const product = (digits) =>
		digits.map((typed) => draftWith("product", { digits: typed }, format));
	const text = (arbitrary) =>
		arbitrary.map((typed) => draftWith("text", { text: typed }, format));
	const retail = { EAN_13: 12, EAN_8: 7, UPC_A: 11 }[format];
	if (retail) return product(textOf(DIGITS, retail, retail));
	if (format === "UPC_E") return product(fc.stringMatching(/^[01][0-9]{6}$/));
	if (format === "ITF") return product(fc.stringMatching(/^([0-9]{2}){3,20}$/));
	if (format === "CODABAR") return text(textOf(`${DIGITS}-$:/.+`, 2, 40));
	if (format === "CODE_128") return text(textOf(ASCII, 1, maxLength));
	if (format === "CODE_39" || format === "CODE_93")
		return text(textOf(CODE_39, 1, 40));
	return text(
		fc.oneof(textOf(ASCII, 1, maxLength), textOf(WIDE, 1, maxLength)),
	);
}
