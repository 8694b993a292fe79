import { foldForSearch } from "./text";

/** Records never change in place, so each one's text is folded once. */
const folded = new WeakMap<object, string>();

/** Ignores case and accents. Digits match with or without spaces and hyphens. */
export function searchRecords<T extends object>(
	records: readonly T[],
	query: string,
	textOf: (record: T) => string,
): readonly T[] {
	const words = foldForSearch(query)
		.split(/\s+|(?<=\d)-(?=\d)/)
		.filter(Boolean);
	if (words.length === 0) return records;
	return records.filter((record) => {
		let text = folded.get(record);
		if (text === undefined) {
			text = foldForSearch(textOf(record));
			folded.set(record, text);
		}
		for (const word of words) if (!text.includes(word)) return false;
		return true;
	});
}
