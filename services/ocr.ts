import type { TextLine } from "@react-native-ml-kit/text-recognition";
import type { Recognise } from "./shapes";

/** From the line's own left edge where known: a tilted line's frame is taller than its text. */
function heightOf({ cornerPoints, frame }: TextLine): number {
	if (!cornerPoints) return frame?.height ?? 0;
	const [top, , , bottom] = cornerPoints;
	return Math.hypot(bottom.x - top.x, bottom.y - top.y);
}

/** Wants an upright JPEG at a file:// address. */
export const recognise: Recognise = async (uri) => {
	const { default: TextRecognition } = await import(
		"@react-native-ml-kit/text-recognition"
	);
	const { blocks } = await TextRecognition.recognize(uri).catch(
		(error: { code?: string }) => {
			// This is how iOS answers a page without text. Android gives no blocks.
			if (error.code === "Text Recognition") return { blocks: [] };
			throw error;
		},
	);
	return {
		text: blocks.map((block) => block.text).join("\n\n"),
		lines: blocks.flatMap((block) =>
			block.lines.map((line) => ({ text: line.text, height: heightOf(line) })),
		),
	};
};
