import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
	type ToastConfig,
	type ToastConfigParams,
} from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { theme } from "@/constants/theme";
import { Words } from "./Words";

// A hidden toast is only moved off screen, where a screen reader would still find it.
const draw = ({
	type,
	text1,
	isVisible,
}: ToastConfigParams<unknown>): ReactElement => (
	<View role="alert" style={styles.frame}>
		{isVisible && (
			<View
				testID="toast"
				style={[styles.toast, type === "error" && styles.error]}
			>
				<Words kind="label">{text1}</Words>
			</View>
		)}
	</View>
);

const config: ToastConfig = { success: draw, error: draw };

export function Toasts(): ReactElement {
	const { top } = useSafeAreaInsets();
	return (
		<Toast config={config} topOffset={top + theme.space.s} swipeable={false} />
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	frame: { paddingHorizontal: space.l, pointerEvents: "none" },
	toast: {
		paddingHorizontal: space.l,
		paddingVertical: 12,
		borderRadius: radius,
		backgroundColor: colour.success,
	},
	error: { backgroundColor: colour.danger },
}));
