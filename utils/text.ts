const encoder = new TextEncoder();

export const utf8Length = (text: string): number => encoder.encode(text).length;

/** Length as people count it: an emoji is one character, not two code units. */
export const characterCount = (text: string): number => Array.from(text).length;

export const isAscii = (text: string): boolean => !/[\u0080-\uffff]/.test(text);

/** True if the text holds half of a surrogate pair, which no encoding can store. */
export const hasBrokenCharacter = (text: string): boolean =>
	/[\ud800-\udfff]/.test(text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ""));

/** The start of the text on one line, at most `length` code units, with no pair split. */
export function headline(text: string, length: number): string {
	const line = text
		.trimStart()
		.slice(0, length * 4)
		.replace(/\s+/g, " ")
		.trim();
	if (line.length <= length) return line;
	return `${line.slice(0, length - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}

/** Text as search compares it: lower case, without accents. */
export function foldForSearch(text: string): string {
	const lower = text.toLowerCase();
	return isAscii(lower)
		? lower
		: lower
				.normalize("NFD")
				.replace(/[\u0300-\u036f]/g, "")
				.replace(/’/g, "'");
}

/** Undoes percent escapes, and leaves a malformed run as it stands. */
export const percentDecode = (text: string): string =>
	text.replace(/(?:%[0-9a-f]{2})+/gi, (run) => {
		try {
			return decodeURIComponent(run);
		} catch {
			return run;
		}
	});

/** The parts before and after the first `mark`. The second is empty without one. */
export function splitOnce(text: string, mark: string): [string, string] {
	const at = text.indexOf(mark);
	return at < 0
		? [text, ""]
		: [text.slice(0, at), text.slice(at + mark.length)];
}

/** What follows a prefix in any letter case, or null. Give the prefix in lower case. */
export const afterPrefix = (text: string, prefix: string): string | null =>
	text.slice(0, prefix.length).toLowerCase() === prefix
		? text.slice(prefix.length)
		: null;
