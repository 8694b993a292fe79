import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

type Props = {
	/** The screen's main action, which takes the room that the others leave. */
	main: ReactNode;
	children?: ReactNode;
};

export function ButtonBar({ main, children }: Props): ReactElement {
	return (
		<View style={styles.bar}>
			{children}
			<View style={styles.main}>{main}</View>
		</View>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.s,
		paddingHorizontal: space.l,
		paddingVertical: space.s,
	},
	main: { flex: 1 },
}));
