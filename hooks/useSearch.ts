import { useDeferredValue, useMemo } from "react";
import { searchRecords } from "@/utils/search";

/** The records that hold every word of the query. `textOf` must keep its identity. */
export function useSearch<T extends object>(
	records: readonly T[],
	query: string,
	textOf: (record: T) => string,
): readonly T[] {
	const settled = useDeferredValue(query);
	return useMemo(
		() => searchRecords(records, settled, textOf),
		[records, settled, textOf],
	);
}
