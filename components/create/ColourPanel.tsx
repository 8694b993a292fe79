import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import type { ColorPickerRef } from "reanimated-color-picker";
// By path: the package's index adds 0.6 MB of other panels and their images.
import ColorPicker from "reanimated-color-picker/lib/module/ColorPicker";
import { Panel1 } from "reanimated-color-picker/lib/module/components/Panels/Panel1";
import { HueSlider } from "reanimated-color-picker/lib/module/components/Sliders/Hue/HueSlider";
import { theme } from "@/constants/theme";

type Props = { colour: string; onChange(colour: string): void };

const STACK = { gap: theme.space.m };
const PANEL = { height: 132, borderRadius: theme.radius };
const SLIDER = { borderRadius: theme.radius };

/** Panel over hue slider. The hex fields do its job for keyboards and screen readers. */
export function ColourPanel({ colour, onChange }: Props): ReactElement {
	// Feeding a dragged colour back in would pull the thumb from under the finger.
	const dragged = useRef<string | null>(null);
	const first = useRef(colour);
	const picker = useRef<ColorPickerRef>(null);

	useEffect(() => {
		if (colour === dragged.current) return;
		dragged.current = null;
		picker.current?.setColor(colour, 0);
	}, [colour]);

	function pick({ hex }: { hex: string }): void {
		dragged.current = hex.slice(0, 7).toLowerCase();
		onChange(dragged.current);
	}

	return (
		<View testID="colour-picker" aria-hidden>
			<ColorPicker
				ref={picker}
				value={first.current}
				sliderThickness={32}
				thumbSize={32}
				boundedThumb
				style={STACK}
				onChangeJS={pick}
				onCompleteJS={pick}
			>
				<Panel1 style={PANEL} />
				<HueSlider style={SLIDER} />
			</ColorPicker>
		</View>
	);
}
