import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Tap } from "./Tap";
import { Words } from "./Words";

type Props = {
	label: string;
	hint?: string;
	value: boolean;
	testID: string;
	onChange(value: boolean): void;
};

/** A switch whose whole row is the target. */
export function Toggle({
	label,
	hint,
	value,
	testID,
	onChange,
}: Props): ReactElement {
	return (
		<Tap
			testID={testID}
			role="switch"
			aria-label={label}
			aria-checked={value}
			accessibilityHint={hint}
			onPress={() => onChange(!value)}
			style={styles.row}
		>
			<View style={styles.words}>
				<Words>{label}</Words>
				{hint && (
					<Words kind="small" tone="hint">
						{hint}
					</Words>
				)}
			</View>
			<View style={[styles.track, value && styles.on]}>
				<View style={styles.knob} />
			</View>
		</Tap>
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.m,
		paddingVertical: space.s,
	},
	words: { flex: 1 },
	track: {
		width: 50,
		padding: 3,
		borderRadius: radius,
		backgroundColor: colour.outline,
	},
	on: { alignItems: "flex-end", backgroundColor: colour.action },
	knob: {
		width: 24,
		height: 24,
		borderRadius: radius,
		backgroundColor: colour.text,
	},
}));
