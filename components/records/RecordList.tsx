import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

type Props<T> = {
	records: readonly T[];
	extraData?: unknown;
	draw(record: T): ReactElement;
};

// Left on, a new row at the top would arrive out of sight.
const FOLLOW_TOP = { disabled: true };

export function RecordList<T extends { id: string }>({
	records,
	extraData,
	draw,
}: Props<T>): ReactElement {
	return (
		<FlashList
			data={records}
			extraData={extraData}
			keyExtractor={({ id }) => id}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={FOLLOW_TOP}
			renderItem={({ item }) => draw(item)}
		/>
	);
}
