import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import type { IconName } from "@/constants/icons";
import { theme } from "@/constants/theme";
import { useTask } from "@/hooks/useTask";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Words } from "./Words";

type Props = Omit<TapProps, "onPress"> & {
	label: string;
	icon?: IconName;
	kind?: "primary" | "plain" | "danger";
	/** Runs as a task: once for a double tap, with a spinner, and with failures shown. */
	onPress?(): unknown;
};

export function Button({
	label,
	icon,
	kind = "primary",
	onPress,
	style,
	...rest
}: Props): ReactElement {
	const { run, busy } = useTask(() => onPress?.());
	const still = useReducedMotion();
	return (
		<Tap
			{...rest}
			aria-label={label}
			aria-busy={busy}
			onPress={run}
			style={[styles.pill, styles[kind], style]}
			pressedStyle={[
				kind === "primary" ? styles.primaryDown : styles.down,
				!still && styles.shrunk,
			]}
		>
			{busy ? (
				<View aria-hidden>
					<ActivityIndicator color={theme.colour.text} size={18} />
				</View>
			) : (
				icon && <Icon name={icon} size={18} />
			)}
			<Words kind="strong" style={styles.label}>
				{label}
			</Words>
		</Tap>
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	pill: {
		minHeight: 48,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.s,
		paddingHorizontal: space.m,
		paddingVertical: space.xs,
		borderRadius: radius,
	},
	label: { flexShrink: 1, textAlign: "center" },
	primary: { backgroundColor: colour.action },
	plain: { backgroundColor: colour.chosen },
	danger: { backgroundColor: colour.danger },
	primaryDown: { backgroundColor: colour.actionDown },
	down: { opacity: 0.8 },
	shrunk: { transform: [{ scale: 0.95 }] },
}));
