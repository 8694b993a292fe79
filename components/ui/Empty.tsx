import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { IconName } from "@/constants/icons";
import { theme } from "@/constants/theme";
import { Announced } from "./Announced";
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
		<Announced style={styles.centre}>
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
		</Announced>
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
