import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { StackProps } from "@/app/routes";
import { DeleteRow } from "@/components/DeleteRow";
import { Photo } from "@/components/Photo";
import { ActionRow } from "@/components/ui/ActionRow";
import { Screen } from "@/components/ui/Screen";
import { Scroller } from "@/components/ui/Scroller";
import { TextField } from "@/components/ui/TextField";
import { Words } from "@/components/ui/Words";
import { MAX_TITLE_LENGTH } from "@/constants/limits";
import { pageCountText, sharePages } from "@/hooks/documentExport";
import { attempt } from "@/hooks/notify";
import { useLatest } from "@/hooks/useLatest";
import { useRecord, useRecords } from "@/stores/collection";
import {
	changeDocument,
	deleteDocument,
	documents,
	pages,
	pagesOf,
	picturesOf,
} from "@/stores/documents";
import { currentSettings } from "@/stores/settings";
import type { Settings } from "@/types";

export function DocumentDetail({
	navigation,
	route,
}: StackProps<"document">): ReactElement {
	const { t } = useTranslation();
	const { id } = route.params;
	const saved = useRecord(documents, id);
	const own = pagesOf(useRecords(pages), id);
	const [typed, setTyped] = useState(saved?.title ?? "");
	const field = useRef<TextInput>(null);
	const title = typed.trim() || (saved?.title ?? "");

	const rename = useLatest(() => {
		if (saved && title !== saved.title)
			attempt(() => changeDocument(id, { title }));
	});
	// Leaving with the keyboard up does not blur the field.
	useEffect(
		() => navigation.addListener("beforeRemove", rename),
		[navigation, rename],
	);

	if (!saved) return <Screen title="" onBack={navigation.goBack} />;

	const share = async (as: Settings["docExport"]): Promise<void> =>
		sharePages(await picturesOf(id), title, as);

	return (
		<Screen title={t("mode.document")} onBack={navigation.goBack}>
			<Scroller>
				<TextField
					ref={field}
					testID="document-title"
					label={t("field.title")}
					input="sentence"
					limit={MAX_TITLE_LENGTH}
					room={24}
					value={typed}
					message={
						typed.trim()
							? undefined
							: { kind: "problem", text: t("documents.needsTitle") }
					}
					onChange={setTyped}
					onBlur={rename}
				/>
				<Words testID="page-count" kind="label">
					{pageCountText(saved.pageCount)}
				</Words>
				<View style={styles.strip}>
					<FlashList
						horizontal
						data={own}
						tabIndex={0}
						keyExtractor={(page) => page.id}
						renderItem={({ item, index }) => (
							<View testID="page" style={styles.thumb}>
								<Photo
									name={item.imagePath}
									label={t("capture.page", { page: index + 1 })}
								/>
							</View>
						)}
					/>
				</View>
				<ActionRow
					testID="export-pdf"
					icon="FileDown"
					label={t("documents.exportPdf")}
					onPress={() => share("pdf")}
				/>
				<ActionRow
					testID="share"
					icon="Share2"
					label={t("common.share")}
					onPress={() => share(currentSettings().docExport)}
				/>
				<ActionRow
					testID="run-ocr"
					icon="ScanText"
					label={t("documents.runOcr")}
					onPress={() => navigation.navigate("text", { documentId: id })}
				/>
				<ActionRow
					testID="rename"
					icon="Pencil"
					label={t("documents.rename")}
					onPress={() => field.current?.focus()}
				/>
				<DeleteRow
					name={saved.title}
					onDelete={() => deleteDocument(id).then(navigation.goBack)}
				/>
			</Scroller>
		</Screen>
	);
}

const styles = StyleSheet.create(({ colour, space }) => ({
	strip: { height: 180, marginTop: space.s, marginBottom: space.m },
	thumb: {
		width: 132,
		height: 180,
		marginRight: space.s,
		backgroundColor: colour.card,
	},
}));
