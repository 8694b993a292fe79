import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LiveCamera } from "@/components/LiveCamera";
import { Button } from "@/components/ui/Button";
import { Empty } from "@/components/ui/Empty";
import { notify } from "@/hooks/notify";
import type { Capture } from "@/hooks/useCapture";
import { type CameraView, cameraAllowed } from "@/services/camera";
import { pickImage } from "@/services/gallery";
import { scanPages } from "@/services/pageScanner";
import type { Shot } from "@/types";
import { Failure } from "@/utils/failure";
import { PageList } from "./PageList";

type Props = {
	capture: Capture;
	/** True where a plain camera shot stands in for the system's scanner. */
	plain: boolean;
	/** Under the shutter. */
	children?: ReactNode;
	onScannerFailed(): void;
};

/** The shutter and gallery import, over the camera and the pages so far. */
export function Shooter({
	capture,
	plain,
	children,
	onScannerFailed,
}: Props): ReactElement {
	const { t } = useTranslation();
	const camera = useRef<CameraView>(null);
	const hasPages = capture.pages.length > 0;

	async function shoot(): Promise<Shot[]> {
		if (plain || !scanPages) {
			const photo = await camera.current
				?.takePictureAsync({ quality: 0.95, imageType: "jpg" })
				.catch(() => null);
			if (!photo) throw new Failure("camera");
			return [{ uri: photo.uri, opaque: true }];
		}
		try {
			// Without the permission, the plain camera's view explains and offers Settings.
			if (!(await cameraAllowed(true))) throw new Failure("camera");
			return (await scanPages(capture.room)).map((uri) => ({
				uri,
				opaque: true,
			}));
		} catch (error) {
			if (!(error instanceof Failure)) notify(t("capture.plainCamera"));
			onScannerFailed();
			return [];
		}
	}

	const adding =
		(take: () => Promise<Shot[]>) => async (): Promise<boolean> => {
			if (capture.room <= 0) throw new Failure("pageLimit");
			const shots = await take();
			capture.add(shots);
			return shots.length > 0;
		};

	return (
		<>
			{plain && (
				<View style={styles.part}>
					<LiveCamera ref={camera} active />
				</View>
			)}
			{hasPages && (
				<View style={styles.part}>
					<PageList capture={capture} />
				</View>
			)}
			{!plain && !hasPages && (
				<Empty
					icon="ScanLine"
					title={t("capture.ready")}
					body={t("capture.readyBody")}
				/>
			)}
			<View style={styles.controls}>
				<View style={styles.buttons}>
					<Button
						testID="import"
						kind="plain"
						icon="Image"
						label={t("capture.import")}
						onPress={adding(async () => [(await pickImage()) ?? []].flat())}
						style={styles.half}
					/>
					<Button
						testID="shutter"
						kind={hasPages ? "plain" : "primary"}
						icon="Camera"
						label={t("capture.shutter")}
						onPress={adding(shoot)}
						style={styles.half}
					/>
				</View>
				{children}
			</View>
		</>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	part: { flex: 1, overflow: "hidden" },
	controls: {
		gap: space.s,
		paddingHorizontal: space.l,
		paddingVertical: space.m,
	},
	buttons: { flexDirection: "row", gap: space.s },
	half: { flex: 1, paddingHorizontal: space.s },
}));
