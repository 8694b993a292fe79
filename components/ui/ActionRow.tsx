import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { IconName } from "@/constants/icons";
import { theme } from "@/constants/theme";
import { useTask } from "@/hooks/useTask";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Words } from "./Words";

type Props = Omit<TapProps, "onPress"> & {
	icon: IconName;
	label: string;
	danger?: boolean;
	filled?: boolean;
	/** Runs as a task: once for a double tap, with a spinner, and with failures shown. */
	onPress(): unknown;
};

export function ActionRow({
	icon,
	label,
	danger,
	filled,
	onPress,
	...rest
}: Props): ReactElement {
	const { run, busy } = useTask(onPress);
	const tone = danger ? "error" : "text";
	return (
		<Tap
			{...rest}
			aria-label={label}
			aria-busy={busy}
			onPress={run}
			style={styles.row}
		>
			<View aria-hidden style={styles.icon}>
				{busy ? (
					<ActivityIndicator color={theme.colour.text} size={16} />
				) : (
					<Icon
						name={icon}
						size={16}
						colour={theme.colour[tone]}
						filled={filled}
					/>
				)}
			</View>
			<Words tone={tone} style={styles.label}>
				{label}
			</Words>
		</Tap>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	row: {
		minHeight: 48,
		flexDirection: "row",
		alignItems: "center",
		gap: space.m,
	},
	icon: { width: 16, alignItems: "center" },
	label: { flex: 1 },
}));
