import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "./IconButton";
import { Words } from "./Words";

type Props = {
	title?: string;
	/** A screen with a way back has no tab bar, so it also clears the home bar. */
	onBack?(): void;
	/** Controls at the right of the title. */
	tools?: ReactNode;
	children?: ReactNode;
};

export function Screen({
	title,
	onBack,
	tools,
	children,
}: Props): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={[styles.page, onBack && styles.clearOfHomeBar]}>
			{title !== undefined && (
				<View style={[styles.bar, onBack && styles.withBack]}>
					{onBack && (
						<IconButton
							testID="back"
							icon="ArrowLeft"
							label={t("common.back")}
							onPress={onBack}
						/>
					)}
					<Words
						kind="title"
						role="heading"
						numberOfLines={2}
						style={styles.title}
					>
						{title}
					</Words>
					{tools}
				</View>
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space }, runtime) => ({
	page: {
		flex: 1,
		paddingTop: runtime.insets.top,
		backgroundColor: colour.page,
	},
	clearOfHomeBar: { paddingBottom: runtime.insets.bottom },
	bar: {
		minHeight: 64,
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		paddingLeft: space.l,
		paddingRight: 14,
	},
	withBack: { paddingLeft: 14 },
	title: { flex: 1 },
}));
