import { figureToSvg } from "@/codes/figure";
import { canvasFile } from "./canvas.web";
import { files } from "./files";
import type { RenderPng } from "./shapes";
import { textFile } from "./textFile";

// view-shot's web version repaints the whole page at the screen's density.
export const renderPng: RenderPng = async ({ figure, colours, size }) => {
	const svg = await textFile(figureToSvg(figure, colours, size), "svg");
	try {
		return (
			await canvasFile(svg, Number.POSITIVE_INFINITY, { type: "image/png" })
		).uri;
	} finally {
		await files.discard(svg);
	}
};
