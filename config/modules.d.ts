declare module "react-native-qrcode-svg/src/genMatrix" {
	/** Rows of modules, 1 where dark. Segments go straight to the `qrcode` package. */
	export default function genMatrix(
		segments: { data: string }[],
		level: "L" | "M" | "Q" | "H",
	): number[][];
}

declare module "reanimated-color-picker/lib/module/ColorPicker" {
	export { default } from "reanimated-color-picker";
}

declare module "reanimated-color-picker/lib/module/components/Panels/Panel1" {
	export { Panel1 } from "reanimated-color-picker";
}

declare module "reanimated-color-picker/lib/module/components/Sliders/Hue/HueSlider" {
	export { HueSlider } from "reanimated-color-picker";
}
