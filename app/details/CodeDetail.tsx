import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { StackProps } from "@/app/routes";
import { assess } from "@/codes/assess";
import { draftOf } from "@/codes/draft";
import { pixelSize } from "@/codes/figure";
import { symbologies } from "@/codes/symbologies";
import { CodeContents } from "@/components/CodeContents";
import { CodeImage, scaleToFit } from "@/components/CodeImage";
import { CopyRow } from "@/components/CopyRow";
import { DeleteRow } from "@/components/DeleteRow";
import { FavouriteRow } from "@/components/FavouriteRow";
import { noticeMessage } from "@/components/noticeMessage";
import { ActionRow } from "@/components/ui/ActionRow";
import { Message } from "@/components/ui/Message";
import { Screen } from "@/components/ui/Screen";
import { Scroller } from "@/components/ui/Scroller";
import { Words } from "@/components/ui/Words";
import { theme } from "@/constants/theme";
import { encodingOf, savePhoto, sharePng, shareSvg } from "@/hooks/codeExport";
import { removeFromHistory } from "@/hooks/history";
import { useFigure } from "@/hooks/useFigure";
import { codes } from "@/stores/codes";
import { useRecord } from "@/stores/collection";

const CARD_PADDING = 12;

export function CodeDetail({
	navigation,
	route,
}: StackProps<"code">): ReactElement {
	const { t } = useTranslation();
	const window = useWindowDimensions();
	const code = useRecord(codes, route.params.id);
	const figure = useFigure(code ? encodingOf(code) : null).drawn?.figure;
	if (!code) return <Screen title="" onBack={navigation.goBack} />;

	const { id, label, fgColor, bgColor } = code;
	const format = symbologies[code.format].label;
	const { warnings, colourWarnings } = assess(draftOf(code));
	const box = {
		width: window.width - 2 * (theme.space.l + CARD_PADDING),
		height: window.height * 0.38,
	};

	return (
		<Screen
			title={label || t(`type.${code.contentType}`)}
			onBack={navigation.goBack}
		>
			<Scroller>
				<View style={[styles.card, { backgroundColor: bgColor }]}>
					{figure && (
						<CodeImage
							testID="saved-code"
							aria-label={t("create.preview", { format })}
							figure={figure}
							scale={scaleToFit(figure, box)}
							fgColor={fgColor}
							bgColor={bgColor}
						/>
					)}
				</View>
				<Words kind="small" tone="quiet" style={styles.facts}>
					{[
						format,
						t(`type.${code.contentType}`),
						figure && t("code.pixels", pixelSize(figure, code.size)),
					]
						.filter(Boolean)
						.join(" · ")}
				</Words>
				{[...warnings, ...colourWarnings].map((warning) => (
					<Message key={warning.key} {...noticeMessage("warning", warning)} />
				))}
				<View style={styles.actions}>
					<ActionRow
						testID="share-png"
						icon="Share2"
						label={t("code.sharePng")}
						onPress={() => sharePng(code)}
					/>
					<ActionRow
						testID="share-svg"
						icon="FileCode"
						label={t("code.shareSvg")}
						onPress={() => shareSvg(code)}
					/>
					<ActionRow
						testID="save-photo"
						icon="Download"
						label={t("code.savePhoto")}
						onPress={() => savePhoto(code)}
					/>
					<CopyRow label={t("code.copyContent")} text={code.encodedValue} />
					<ActionRow
						testID="edit"
						icon="Pencil"
						label={t("common.edit")}
						onPress={() =>
							navigation.popTo("tabs", {
								screen: "create",
								params: { editId: id },
							})
						}
					/>
					<FavouriteRow
						value={code.favourite}
						onChange={(favourite) => codes.update(id, { favourite })}
					/>
					<DeleteRow
						name={label}
						onDelete={() =>
							removeFromHistory("created", [id]).then(navigation.goBack)
						}
					/>
				</View>
				<CodeContents value={code.encodedValue} />
			</Scroller>
		</Screen>
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	card: {
		minHeight: 120,
		alignItems: "center",
		justifyContent: "center",
		padding: CARD_PADDING,
		borderRadius: radius,
	},
	facts: { marginTop: space.s, textAlign: "center" },
	actions: {
		marginVertical: space.m,
		borderTopWidth: 1,
		borderBottomWidth: 1,
		borderColor: colour.divider,
	},
}));
