import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TabProps } from "@/app/routes";
import type { CameraResult } from "@/codes/sighting";
import { LiveCamera } from "@/components/LiveCamera";
import { Viewfinder } from "@/components/scan/Viewfinder";
import { IconButton } from "@/components/ui/IconButton";
import { Pills } from "@/components/ui/Pills";
import { theme } from "@/constants/theme";
import { onCameraResult, scanFromGallery } from "@/hooks/scanIntake";
import { useLatest } from "@/hooks/useLatest";
import { useTask } from "@/hooks/useTask";

const MODES = ["code", "document", "card", "text"] as const;

export function ScanTab({ navigation }: TabProps<"scan">): ReactElement {
	const { t } = useTranslation();
	const focused = useIsFocused();
	const [torch, setTorch] = useState(false);
	const gallery = useTask(scanFromGallery);
	// The camera goes on running behind the picker. On the web it keeps its first listener.
	const onResult = useLatest(
		(result: CameraResult) => gallery.busy || onCameraResult(result),
	);
	if (torch && !focused) setTorch(false);

	return (
		<View style={styles.page}>
			<LiveCamera
				active={focused}
				torch={torch}
				overlay={<Viewfinder />}
				onResult={onResult}
			/>
			<View style={styles.top}>
				<IconButton
					testID="torch"
					disc
					role="switch"
					aria-checked={torch}
					icon={torch ? "Flashlight" : "FlashlightOff"}
					label={t("scan.torch")}
					onPress={() => setTorch(!torch)}
				/>
				{gallery.busy && (
					<ActivityIndicator
						aria-label={t("scan.looking")}
						color={theme.colour.text}
					/>
				)}
				<IconButton
					testID="gallery"
					disc
					icon="Image"
					label={t("scan.gallery")}
					onPress={gallery.run}
				/>
			</View>
			<View style={styles.bottom}>
				<Pills
					id="mode"
					label={t("scan.mode")}
					values={MODES}
					chosen="code"
					labelOf={(mode) => t(`mode.${mode}`)}
					onChoose={(mode) =>
						mode !== "code" && navigation.navigate("capture", { mode })
					}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space }, runtime) => ({
	page: { flex: 1, backgroundColor: colour.page },
	top: {
		position: "absolute",
		top: runtime.insets.top + space.l,
		left: space.l,
		right: space.l,
		flexDirection: "row",
		justifyContent: "space-between",
	},
	bottom: {
		position: "absolute",
		bottom: space.l,
		left: space.l,
		right: space.l,
	},
}));
