import BottomSheet, {
	type BottomSheetBackgroundProps,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { theme } from "@/constants/theme";
import { closeResult } from "@/hooks/scanIntake";
import { system } from "@/services/system";
import { useOpenScan } from "@/stores/openScan";
import { CodeResult } from "./CodeResult";

// The library's own background and handle speak English to screen readers.
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
	<View style={[style, SURFACE]} />
);
const SURFACE = {
	backgroundColor: theme.colour.sheet,
	borderTopLeftRadius: theme.radius,
	borderTopRightRadius: theme.radius,
	pointerEvents: "none",
} as const;

const Handle = (): ReactElement => <View style={styles.handle} />;

/** Code Result, over whichever screen is behind it. */
export function ResultSheet(): ReactElement | null {
	const { t } = useTranslation();
	const scan = useOpenScan((state) => state.scan);
	const fresh = useOpenScan((state) => state.fresh);
	const { height } = useWindowDimensions();

	useEffect(() => (scan ? system.onDismiss(closeResult) : undefined), [scan]);

	if (!scan) return null;
	return (
		<View
			role="dialog"
			aria-label={t("result.title")}
			onAccessibilityEscape={closeResult}
			style={styles.layer}
		>
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={closeResult}
				style={styles.veil}
			/>
			<BottomSheet
				key={scan.id}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				enablePanDownToClose
				maxDynamicContentSize={height * 0.86}
				backgroundComponent={Background}
				handleComponent={Handle}
				onClose={closeResult}
			>
				<BottomSheetScrollView>
					<CodeResult scan={scan} fresh={fresh} onClose={closeResult} />
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space }) => ({
	layer: { flex: 1 },
	veil: { flex: 1, backgroundColor: colour.veil },
	handle: {
		alignSelf: "center",
		width: 36,
		height: 4,
		margin: space.s,
		borderRadius: 2,
		backgroundColor: colour.outline,
	},
}));
