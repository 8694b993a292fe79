import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Photo } from "@/components/Photo";
import { IconButton } from "@/components/ui/IconButton";
import { Words } from "@/components/ui/Words";
import type { Capture } from "@/hooks/useCapture";

type Props = { capture: Capture };

const STILL = { disabled: true };

/** The pages so far, each with buttons to reorder and remove it. */
export function PageList({
	capture: { pages, move, remove },
}: Props): ReactElement {
	const { t } = useTranslation();
	return (
		<FlashList
			data={pages}
			keyExtractor={(page) => page.uri}
			maintainVisibleContentPosition={STILL}
			renderItem={({ item, index }) => {
				const page = index + 1;
				return (
					<View testID="page" style={styles.row}>
						<View style={styles.thumb}>
							<Photo uri={item.uri} label={t("capture.page", { page })} />
						</View>
						<Words style={styles.name}>{t("capture.page", { page })}</Words>
						<IconButton
							testID={`page-up-${page}`}
							icon="ArrowUp"
							label={t("capture.moveUp", { page })}
							disabled={index === 0}
							onPress={() => move(index, index - 1)}
						/>
						<IconButton
							testID={`page-down-${page}`}
							icon="ArrowDown"
							label={t("capture.moveDown", { page })}
							disabled={page === pages.length}
							onPress={() => move(index, page)}
						/>
						<IconButton
							testID={`page-remove-${page}`}
							icon="Trash"
							label={t("capture.remove", { page })}
							onPress={() => remove(index)}
						/>
					</View>
				);
			}}
		/>
	);
}

const styles = StyleSheet.create(({ colour, space }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: space.l,
		paddingRight: 14,
		paddingVertical: space.s,
		borderBottomWidth: 1,
		borderColor: colour.divider,
	},
	thumb: { width: 48, height: 60 },
	name: { flex: 1, marginLeft: space.m },
}));
