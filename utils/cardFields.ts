import type { CardFields, TextLine } from "@/types";

const EMAIL = /[\w.%+'-]{1,64} ?@ ?[\w-]+(?:\.[\w-]+)+/g;
// A bare domain must end in lower case or a common ending, so "J.Smith" stays a name.
const WEBSITE =
	/(?:[Hh][Tt]{2}[Pp][Ss]?:\/\/|[Ww]{3}\.)[^\s|,]+|\b[\w-]{2,63}(?:\.[\w-]{2,63}){0,4}\.(?:[a-z]{2,12}|COM|NET|ORG)\b(?:\/[^\s|,]*)?/g;
/** Seven digits or more: one phone number, or several in a row. */
const NUMBERS = /(?:\+ ?)?\(?\d(?:[ .\-–/()]{0,3}\d){6,}/g;
/** A US state and ZIP code, whose digits are no part of a phone number. */
const ZIP = /\b((?!PH)[A-Z]{2},? \d{5}(?:-\d{4})?)(?= |$)/;
const LABEL =
	/(?:^|\s)(?:t[eé]l(?:[eé]phone)?|phone|mob(?:ile)?|cell|fax|office|direct|e-?mail|courriel|web(?:site)?|[tmpfew])\.?(?=[\s:]|$)|[:|•·]/gi;
const COMPANY = /\b(?:inc|ltd|gmbh|llc)\b/i;
const ADDRESS =
	/\d|\b(?:street|road|avenue|lane|suite|floor|rue|place|square)\b/i;
const JOB =
	/manager|direct(?:or|eur|rice)|engineer|ing[eé]nieur|designer|officer|president|founder|partner|consultant|developer|head of|\b(?:ceo|cto|cfo|coo|vp|lead|owner|sales)\b/i;

/** No line on a card is longer. The rest is noise that the patterns need not see. */
const MAX_LINE = 200;

const digitsIn = (text: string): number => text.replace(/\D/g, "").length;

/** Divides a run at a slash between whole numbers, or in the middle if it is too long for one. */
function splitNumbers(run: string): string[] {
	const parts = run.split(/ *\/ */);
	if (parts.every((part) => digitsIn(part) >= 7) && parts.length > 1)
		return parts;
	const digits = digitsIn(run);
	if (digits <= 15) return [run];
	const words = run.split(" ");
	const half = words.findIndex(
		(_, at) => digitsIn(words.slice(0, at).join("")) * 2 >= digits,
	);
	const halves = [words.slice(0, half).join(" "), words.slice(half).join(" ")];
	return halves.every((part) => digitsIn(part) >= 7 && digitsIn(part) <= 15)
		? halves
		: [];
}

/** A card's fields from its recognised lines, in reading order. */
export function cardFields(lines: readonly TextLine[]): CardFields {
	const emails = new Set<string>();
	const websites = new Set<string>();
	const phones = new Set<string>();
	const rest: (TextLine & { matched: boolean })[] = [];

	function takeNumbers(run: string): string {
		const numbers = splitNumbers(run);
		for (const number of numbers) phones.add(number);
		return numbers.length > 0 ? " " : run;
	}

	for (const { text, height } of lines) {
		const whole = text.slice(0, MAX_LINE).trim();
		const take = (into: Set<string>, value: string): string => {
			into.add(value);
			return " ";
		};
		const unlinked = whole
			.replace(EMAIL, (email) => take(emails, email.replaceAll(" ", "")))
			.replace(WEBSITE, (site) =>
				COMPANY.test(site) || /^(Dr|Prof|Dipl)\./.test(site)
					? site
					: take(websites, site.replace(/[.;]$/, "")),
			);
		const left = unlinked
			.split(ZIP)
			.map((part, at) =>
				at % 2 === 1 ? part : part.replace(NUMBERS, takeNumbers),
			)
			.join("");
		const matched = left !== whole;
		const remainder = matched
			? left.replace(LABEL, " ").replace(/\s+/g, " ").trim()
			: whole;
		if (/[A-Za-z\u00c0-\u1fff\u3040-\ud7ff]{2}|\d{4}/.test(remainder)) {
			rest.push({ text: remainder, height, matched });
		}
	}

	const company = rest.find((line) => COMPANY.test(line.text));
	const others = rest.filter((line) => line !== company);
	const [name] = others
		.filter((line) => !line.matched)
		.sort((a, b) => b.height - a.height);
	const left = others.filter((line) => line !== name);
	const wordy = left.filter(
		(line) => !line.matched && !ADDRESS.test(line.text),
	);
	const title =
		wordy.find((line) => JOB.test(line.text)) ??
		wordy.find(
			(line) => name && others.indexOf(line) === others.indexOf(name) + 1,
		);
	// An address runs from its first line, and takes in a town on a line of its own.
	const start = left.findIndex((line) => ADDRESS.test(line.text));
	const address = left
		.slice(start < 0 ? left.length : start)
		.filter(
			(line) => line !== title && (!line.matched || ADDRESS.test(line.text)),
		);

	return {
		fullName: name?.text ?? "",
		company: company?.text ?? "",
		jobTitle: title?.text ?? "",
		phones: [...phones],
		emails: [...emails],
		website: [...websites][0] ?? "",
		address: address.map((line) => line.text.replace(/,$/, "")).join(", "),
	};
}
