import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TabProps } from "@/app/routes";
import { HistoryRow } from "@/components/records/HistoryRow";
import { ListHeader } from "@/components/records/ListHeader";
import { RecordList } from "@/components/records/RecordList";
import { SelectionBar } from "@/components/records/SelectionBar";
import { Empty } from "@/components/ui/Empty";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import {
	type HistoryRecord,
	isScan,
	removeFromHistory,
	type Segment,
	searchTextOf,
} from "@/hooks/history";
import { attempt } from "@/hooks/notify";
import { useLatest } from "@/hooks/useLatest";
import { useSearch } from "@/hooks/useSearch";
import { codes } from "@/stores/codes";
import { useRecords } from "@/stores/collection";
import { openScan } from "@/stores/openScan";
import { ask } from "@/stores/question";
import { scans } from "@/stores/scans";
import { useSetting } from "@/stores/settings";

const SEGMENTS: readonly Segment[] = ["scanned", "created"];

export function HistoryTab({ navigation }: TabProps<"history">): ReactElement {
	const { t } = useTranslation();
	const [segment, setSegment] = useState<Segment>("scanned");
	const [query, setQuery] = useState("");
	const [starredOnly, setStarredOnly] = useState(false);
	/** Null outside multi-select. */
	const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
	const keepHistory = useSetting("keepHistory");

	const all: readonly HistoryRecord[] = {
		scanned: useRecords(scans),
		created: useRecords(codes),
	}[segment];
	const found = useSearch(all, query, searchTextOf);
	const rows = useMemo(
		() => (starredOnly ? found.filter((record) => record.favourite) : found),
		[found, starredOnly],
	);
	// Only what is in view counts, so a search cannot hide rows from a delete.
	const selected = selection ? rows.filter(({ id }) => selection.has(id)) : [];
	const allSelected = selected.length === rows.length && rows.length > 0;

	const press = useLatest((record: HistoryRecord): void => {
		Keyboard.dismiss();
		if (selection) {
			const next = new Set(selection);
			if (!next.delete(record.id)) next.add(record.id);
			setSelection(next);
		} else if (isScan(record)) openScan(record);
		else navigation.navigate("code", { id: record.id });
	});
	const remove = useLatest(({ id }: HistoryRecord) =>
		attempt(() => removeFromHistory(segment, [id])),
	);

	async function removeMany(
		records: readonly HistoryRecord[],
		title: string,
		action: string,
	): Promise<void> {
		const body = t(`history.${segment}Removal`, { number: records.length });
		if (!(await ask({ title, body, action, danger: true }))) return;
		await removeFromHistory(
			segment,
			records.map(({ id }) => id),
		);
		setSelection(null);
	}

	const tools = selection ? (
		<>
			<IconButton
				testID="select-all"
				role="checkbox"
				aria-checked={allSelected}
				icon="ListChecks"
				label={t("history.selectAll")}
				onPress={() =>
					setSelection(new Set(allSelected ? [] : rows.map(({ id }) => id)))
				}
			/>
			<IconButton
				testID="select-done"
				icon="X"
				label={t("common.cancel")}
				onPress={() => setSelection(null)}
			/>
		</>
	) : (
		all.length > 0 && (
			<>
				<IconButton
					testID="select"
					icon="CircleCheck"
					label={t("history.select")}
					onPress={() => setSelection(new Set())}
				/>
				<IconButton
					testID="clear-all"
					icon="Trash"
					label={t("history.clearAll")}
					onPress={() =>
						attempt(() =>
							removeMany(all, t("history.clearTitle"), t("history.clearAll")),
						)
					}
				/>
			</>
		)
	);

	return (
		<Screen
			title={
				selection
					? t("history.selected", { number: selected.length })
					: t("tab.history")
			}
			tools={tools}
		>
			<ListHeader
				segments={SEGMENTS}
				segment={segment}
				query={query}
				onQuery={setQuery}
				onSegment={(next) => {
					setSegment(next);
					setSelection(null);
				}}
				filter={
					<IconButton
						testID="favourites"
						role="checkbox"
						aria-checked={starredOnly}
						icon="Star"
						filled={starredOnly}
						label={t("history.favourites")}
						onPress={() => setStarredOnly(!starredOnly)}
						style={styles.star}
					/>
				}
			/>
			<View style={styles.list}>
				{rows.length > 0 ? (
					<RecordList
						key={segment}
						records={rows}
						extraData={selection}
						draw={(record) => (
							<HistoryRow
								record={record}
								selected={selection?.has(record.id)}
								onPress={press}
								onDelete={remove}
							/>
						)}
					/>
				) : all.length > 0 ? (
					<Empty
						icon="Search"
						title={t("common.noMatch")}
						body={t("history.noMatchBody")}
					/>
				) : (
					<Empty
						icon={segment === "scanned" ? "ScanLine" : "QrCode"}
						title={t(`history.${segment}Empty`)}
						body={
							segment === "scanned" && !keepHistory
								? t("history.off")
								: undefined
						}
					/>
				)}
			</View>
			{selection && (
				<SelectionBar
					records={selected}
					fileTitle={t(`history.${segment}File`)}
					onDelete={() =>
						removeMany(selected, t("common.deleteTitle"), t("common.delete"))
					}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	list: { flex: 1 },
	star: { marginRight: space.xs },
}));
