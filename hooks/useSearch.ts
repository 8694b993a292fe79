import { useEffect, useMemo, useState } from "react";
import { searchRecords } from "@/utils/search";

const TYPING_PAUSE_MS = 80;

/** The records that hold every word of the query. `textOf` must keep its identity. */
export function useSearch<T extends object>(
	records: readonly T[],
	query: string,
	textOf: (record: T) => string,
): readonly T[] {
	// Not useDeferredValue: FlashList changes itself as it renders, and an abandoned
	// render leaves it with rows that its data does not have.
	const [settled, setSettled] = useState(query);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(query), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [query]);
	const words = query && settled;
	return useMemo(
		() => searchRecords(records, words, textOf),
		[records, words, textOf],
	);
}
