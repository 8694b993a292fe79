import { checkDigit } from "@/codes/checkDigit";
import {
	characterNotice,
	type Fix,
	findCharacter,
	type Notice,
} from "@/codes/notice";
import { wrongDigit } from "./retail";
import type { Rule } from "./verdict";

const MAX_LENGTH = 80;

const capitalsFix = (text: string): Fix => ({
	key: "capitals",
	change: { text: text.replace(/[a-z]+/g, (run) => run.toUpperCase()) },
});

function lengthProblem(text: string, label: string): Notice | null {
	if (text.length <= MAX_LENGTH) return null;
	return {
		key: "tooManyCharacters",
		values: { label, limit: MAX_LENGTH, length: text.length },
	};
}

function alphabetProblem(
	text: string,
	label: string,
	outside: RegExp,
): Notice | null {
	const character = findCharacter(text, outside);
	return character ? characterNotice(character, label) : null;
}

export const code128Rule: Rule = ({ text }, label) => {
	const problem =
		alphabetProblem(text, label, /[^ -~]/) ?? lengthProblem(text, label);
	return problem ? { problem } : { value: text };
};

export const code93Rule: Rule = ({ text }, label) => {
	const problem =
		alphabetProblem(text, label, /[^A-Za-z0-9\-. $/+%]/) ??
		lengthProblem(text, label);
	if (problem) return { problem };
	const character = findCharacter(text, /[a-z]/);
	if (!character) return { value: text };
	return {
		problem: {
			key: "lowerCase",
			values: { label, character },
			fix: capitalsFix(text),
		},
	};
};

export const code39Rule: Rule = (candidate, label) => {
	const verdict = code93Rule(candidate, label);
	const pair = /[$/+%][A-Z]/.exec(candidate.text)?.[0];
	if (verdict.problem || !pair) return verdict;
	return {
		...verdict,
		warning: {
			key: "mergedPair",
			values: { pair },
			fix: {
				key: "format",
				values: { label: "Code 128" },
				change: { format: "CODE_128" },
			},
		},
	};
};

export const codabarRule: Rule = ({ text }, label) => {
	const start = /^[A-D]/i.exec(text)?.[0] ?? "";
	const stop = /[A-D]$/i.exec(text.slice(start.length))?.[0] ?? "";
	const body = text.slice(start.length, text.length - stop.length);
	const problem =
		alphabetProblem(body, label, /[^0-9\-$:/.+]/) ?? lengthProblem(text, label);
	if (problem) return { problem };
	if (body.length < 2)
		return { problem: { key: "codabarShort", unfinished: true } };
	const character = findCharacter(start + stop, /[a-d]/);
	if (character) {
		const values = { label, character };
		return { problem: { key: "lowerCase", values, fix: capitalsFix(text) } };
	}
	const value = (start || "A") + body + (stop || "A");
	return value === text ? { value } : { value, note: { key: "guardsAdded" } };
};

export const itfRule: Rule = ({ text }, label) => {
	const problem =
		alphabetProblem(text, label, /\D/) ?? lengthProblem(text, label);
	if (problem) return { problem };
	const { length } = text;
	if (length % 2 === 1) {
		const odd: Notice = { key: "itfOdd", values: { length }, unfinished: true };
		if (length === 13) {
			odd.fix = { key: "itf14", change: { text: text + checkDigit(text) } };
		}
		return { problem: odd };
	}
	if (length < 6) return { value: text, warning: { key: "itfShort" } };
	const warning = length === 14 ? wrongDigit(text, checkDigit) : null;
	return warning
		? { value: text, warning: { ...warning, key: "itf14WrongDigit" } }
		: { value: text };
};
