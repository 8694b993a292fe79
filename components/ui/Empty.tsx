import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { IconName } from "@/constants/icons";
import { theme } from "@/constants/theme";
import { Icon } from "./Icon";
import { Words } from "./Words";

type Props = {
	icon: IconName;
	title: string;
	body?: string;
	children?: ReactNode;
};

/** Stands where content would be, and says what to do next. */
export function Empty({ icon, title, body, children }: Props): ReactElement {
	return (
		<View aria-live="polite" style={styles.centre}>
			<Icon name={icon} size={40} colour={theme.colour.hint} />
			<Words kind="strong" style={styles.words}>
				{title}
			</Words>
			{body && (
				<Words tone="hint" style={styles.words}>
					{body}
				</Words>
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	centre: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.m,
		padding: space.l,
	},
	words: { textAlign: "center" },
}));
