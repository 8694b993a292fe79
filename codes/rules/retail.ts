import {
	checkDigit,
	hasRightCheckDigit,
	isbn10ToEan13,
	upcECheckDigit,
} from "@/codes/checkDigit";
import { characterNotice, findCharacter, type Notice } from "@/codes/notice";
import type { Rule } from "./verdict";

type DigitOf = (body: string) => string;

/** Says which last digit was expected, or null if the last digit is right. */
export function wrongDigit(digits: string, digitOf: DigitOf): Notice | null {
	const body = digits.slice(0, -1);
	const expected = digitOf(body);
	if (digits.endsWith(expected)) return null;
	return {
		key: "wrongDigit",
		values: { expected, typed: digits.slice(-1) },
		fix: {
			key: "digit",
			values: { digit: expected },
			change: { text: body + expected },
		},
	};
}

/** A number of `whole` digits, of which the last may be left for us to compute. */
export const gs1Rule =
	(whole: number, digitOf: DigitOf = checkDigit): Rule =>
	({ text }, label) => {
		const character = findCharacter(text, /\D/);
		if (character) return { problem: characterNotice(character, label) };
		if (text.length === whole - 1) {
			const addedDigit = digitOf(text);
			return { value: text + addedDigit, addedDigit };
		}
		if (text.length !== whole) {
			return {
				problem: {
					key: "digitCount",
					values: { label, short: whole - 1, whole, length: text.length },
					unfinished: text.length < whole,
				},
			};
		}
		const problem = wrongDigit(text, digitOf);
		return problem ? { problem } : { value: text };
	};

export const ean13Rule: Rule = (candidate, label) => {
	const { text } = candidate;
	const verdict = gs1Rule(13)(candidate, label);
	// A thirteenth digit after a whole UPC-A makes it another product's number.
	const isUpcA =
		!verdict.problem &&
		verdict.addedDigit &&
		!/^97[89]/.test(text) &&
		hasRightCheckDigit(text);
	if (!isUpcA) return verdict;
	return {
		...verdict,
		warning: {
			key: "looksLikeUpcA",
			fix: {
				key: "format",
				values: { label: "UPC-A" },
				change: { format: "UPC_A" },
			},
		},
	};
};

export const upcERule: Rule = (candidate, label) =>
	/^[2-9]\d{6,7}$/.test(candidate.text)
		? {
				problem: {
					key: "upcEStart",
					values: { digit: candidate.text.charAt(0) },
				},
			}
		: gs1Rule(8, upcECheckDigit)(candidate, label);

/** Offers an ISBN-10's EAN-13. A number pad has no X, so a last X may be left off. */
export function isbnProblem(text: string): Notice | null {
	const whole = isbn10ToEan13(text);
	const ean = whole ?? isbn10ToEan13(`${text}X`);
	if (!ean) return null;
	return {
		key: whole ? "isbn10" : "isbn10WithoutX",
		unfinished: true,
		fix: { key: "isbn", change: { text: ean, format: "EAN_13" } },
	};
}
