import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { CaptureMode, Shelf, TabProps } from "@/app/routes";
import { cardTitle } from "@/codes/businessCard";
import { ListHeader } from "@/components/records/ListHeader";
import { RecordList } from "@/components/records/RecordList";
import { RecordRow } from "@/components/records/RecordRow";
import { Button } from "@/components/ui/Button";
import { Empty } from "@/components/ui/Empty";
import { Screen } from "@/components/ui/Screen";
import type { IconName } from "@/constants/icons";
import { pageCountText } from "@/hooks/documentExport";
import { useSearch } from "@/hooks/useSearch";
import { cards } from "@/stores/cards";
import { useRecords } from "@/stores/collection";
import { documents } from "@/stores/documents";
import { notes } from "@/stores/notes";
import type { BusinessCard, ScannedDocument, TextNote } from "@/types";

type Item = ScannedDocument | BusinessCard | TextNote;

/** Each mode is also the name of the screen that shows what it made. */
const SHELVES: Record<Shelf, { icon: IconName; mode: CaptureMode }> = {
	documents: { icon: "FileText", mode: "document" },
	cards: { icon: "Contact", mode: "card" },
	notes: { icon: "NotebookText", mode: "text" },
};
const SHELF_NAMES = Object.keys(SHELVES) as Shelf[];

function searchTextOf(item: Item): string {
	if ("body" in item) return `${item.title}\n${item.body}`;
	if ("pageCount" in item) return `${item.title}\n${item.ocrText ?? ""}`;
	const { fullName, company, jobTitle, website, address, emails, phones } =
		item;
	const digits = phones.map((phone) => phone.replace(/\D/g, ""));
	return [
		fullName,
		company,
		jobTitle,
		website,
		address,
		...emails,
		...phones,
		...digits,
	].join("\n");
}

export function DocumentsTab({
	navigation,
	route,
}: TabProps<"documents">): ReactElement {
	const { t } = useTranslation();
	const [shelf, setShelf] = useState<Shelf>("documents");
	const [query, setQuery] = useState("");
	const all: readonly Item[] = {
		documents: useRecords(documents),
		cards: useRecords(cards),
		notes: useRecords(notes),
	}[shelf];
	const rows = useSearch(all, query, searchTextOf);
	const { icon, mode } = SHELVES[shelf];

	// After a save, the new item is in view.
	useEffect(() => {
		if (!route.params) return;
		setShelf(route.params.shelf);
		setQuery("");
	}, [route.params]);

	const draw = (item: Item): ReactElement => (
		<RecordRow
			icon={icon}
			title={"title" in item ? item.title : cardTitle(item) || t("mode.card")}
			detail={
				"pageCount" in item
					? pageCountText(item.pageCount)
					: "company" in item
						? item.company
						: undefined
			}
			createdAt={item.createdAt}
			onPress={() => navigation.navigate(mode, { id: item.id })}
		/>
	);

	return (
		<Screen title={t("tab.documents")}>
			<ListHeader
				segments={SHELF_NAMES}
				segment={shelf}
				query={query}
				onSegment={setShelf}
				onQuery={setQuery}
			/>
			<View style={styles.list}>
				{rows.length > 0 ? (
					<RecordList key={shelf} records={rows} draw={draw} />
				) : all.length > 0 ? (
					<Empty icon="Search" title={t("common.noMatch")} />
				) : (
					<Empty icon={icon} title={t("documents.empty")}>
						<Button
							testID="go-scan"
							label={t("tab.scan")}
							onPress={() => navigation.navigate("capture", { mode })}
						/>
					</Empty>
				)}
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({ list: { flex: 1 } });
