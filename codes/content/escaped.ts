import { afterPrefix, splitOnce } from "@/utils/text";

/** Splits at each `mark` that no backslash escapes. The parts keep their escapes. */
export function splitEscaped(text: string, mark: string): string[] {
	const parts: string[] = [];
	let start = 0;
	for (let at = 0; at < text.length; at++) {
		if (text[at] === "\\") at++;
		else if (text[at] === mark) {
			parts.push(text.slice(start, at));
			start = at + 1;
		}
	}
	parts.push(text.slice(start));
	return parts;
}

export const dropEscapes = (text: string): string =>
	text.replace(/\\([\s\S])/g, "$1");

/** Every value of a key, still escaped. */
export type Lookup = (key: string) => string[];

/** Reads the `PREFIX:KEY:value;KEY:value;;` form of WIFI, MATMSG and MECARD. */
export function readKeyed(raw: string, prefix: string): Lookup | null {
	const body = afterPrefix(raw, prefix);
	if (body === null) return null;
	const pairs = splitEscaped(body, ";").map((part) => splitOnce(part, ":"));
	return (key) =>
		pairs
			.filter(([name]) => name.trim().toUpperCase() === key)
			.map(([, value]) => value);
}

export const firstValue = (lookup: Lookup, key: string): string =>
	dropEscapes(lookup(key)[0] ?? "");
