import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CONTENT_TYPES, type ContentType, contents } from "@/codes/content";
import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import type { DraftActions } from "@/hooks/useCodeDraft";

type Props = { chosen: ContentType; actions: DraftActions };

export const TypeGrid = memo(function TypeGrid({
	chosen,
	actions,
}: Props): ReactElement {
	const { t } = useTranslation();
	return (
		<View role="radiogroup" aria-label={t("create.type")} style={styles.grid}>
			{CONTENT_TYPES.map((type) => (
				<Tap
					key={type}
					testID={`type-${type}`}
					role="radio"
					aria-checked={type === chosen}
					aria-label={t(`type.${type}`)}
					onPress={() => actions.change({ type })}
					style={[styles.cell, type === chosen && styles.chosen]}
				>
					<Icon name={contents[type].icon} size={18} />
					<Words kind="small" style={styles.label}>
						{t(`type.${type}`)}
					</Words>
				</Tap>
			))}
		</View>
	);
});

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	grid: {
		flexDirection: "row",
		flexWrap: "wrap",
		marginTop: space.s,
		marginBottom: space.m,
	},
	cell: {
		width: "33.33%",
		alignItems: "center",
		justifyContent: "center",
		paddingTop: 7,
		paddingBottom: 5,
		borderRadius: radius,
		borderWidth: 1,
		borderColor: "transparent",
	},
	chosen: { backgroundColor: colour.chosen, borderColor: colour.outline },
	label: { textAlign: "center" },
}));
