declare module "react-native-qrcode-svg/src/genMatrix" {
	/** Rows of modules, 1 where dark. Segments go straight to the `qrcode` package. */
	export default function genMatrix(
		segments: { data: string }[],
		level: "L" | "M" | "Q" | "H",
	): number[][];
}
