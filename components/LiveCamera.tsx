import { type ReactElement, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CAMERA_TYPES, type CameraResult } from "@/codes/sighting";
import { openSettings } from "@/hooks/notify";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { CameraView } from "@/services/camera";
import { Button } from "./ui/Button";
import { Empty } from "./ui/Empty";

type Props = {
	ref?: Ref<CameraView>;
	/** The camera is unmounted, and so off, while this is false. */
	active: boolean;
	torch?: boolean;
	/** Drawn over the picture while there is one. */
	overlay?: ReactElement;
	onResult?(result: CameraResult): void;
};

const FILL = { flex: 1 };
// Without a list it reads QR only.
const SCANNER = { barcodeTypes: CAMERA_TYPES };

export function LiveCamera({
	ref,
	active,
	torch,
	overlay,
	onResult,
}: Props): ReactElement {
	const { t } = useTranslation();
	const access = useCameraAccess(active);
	const [state, setState] = useState<"off" | "starting" | "on" | "broken">(
		"off",
	);
	const wanted = active && access === "allowed";
	// On the web, a camera unmounted while it is starting is never switched off.
	const mustFinishStarting = state === "starting" && Platform.OS === "web";
	if (wanted && state === "off") setState("starting");
	if (!wanted && state !== "off" && !mustFinishStarting) setState("off");

	if (access === "denied") {
		return (
			<Empty
				icon="CameraOff"
				title={t("scan.cameraDenied")}
				body={t("scan.cameraDeniedBody")}
			>
				<Button
					testID="open-settings"
					label={t("scan.openSettings")}
					onPress={openSettings}
				/>
			</Empty>
		);
	}
	if (state === "broken") {
		return (
			<Empty
				icon="CameraOff"
				title={t("scan.cameraBroken")}
				body={t("scan.cameraBrokenBody")}
			/>
		);
	}
	return (
		<View style={styles.dark}>
			{state !== "off" && (
				<CameraView
					ref={ref}
					style={FILL}
					facing="back"
					enableTorch={torch}
					barcodeScannerSettings={onResult && SCANNER}
					onBarcodeScanned={wanted ? onResult : undefined}
					onCameraReady={() =>
						setState((now) => (now === "starting" ? "on" : now))
					}
					onMountError={() => setState("broken")}
				/>
			)}
			{overlay}
		</View>
	);
}

const styles = StyleSheet.create({
	dark: { flex: 1, backgroundColor: "black" },
});
