import { type ReactElement, useEffect, useRef } from "react";
import { PixelRatio, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { pixelSize } from "@/codes/figure";
import { useStage } from "@/stores/stage";
import { CodeImage } from "./CodeImage";

/** Lays a code out at its exact size in pixels, behind the screens, for view-shot. */
export function PngStage(): ReactElement | null {
	const staged = useStage((state) => state.staged);
	const view = useRef<View>(null);

	useEffect(() => {
		if (!staged) return;
		// Two frames: one for the native views to mount, and one for them to be drawn.
		requestAnimationFrame(() =>
			requestAnimationFrame(() => view.current && staged.onReady(view.current)),
		);
	}, [staged]);

	if (!staged) return null;
	const { figure, colours, size } = staged;
	const scale = pixelSize(figure, size).width / figure.width / PixelRatio.get();
	return (
		<View
			ref={view}
			testID="png-stage"
			collapsable={false}
			aria-hidden
			style={styles.stage}
		>
			<CodeImage
				figure={figure}
				scale={scale}
				fgColor={colours.fgColor}
				bgColor={colours.bgColor}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	stage: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
