import type { Colours } from "./colours";

/** A drawn code without its colours. Lengths are in modules and include the quiet zone. */
export type Figure = {
	width: number;
	height: number;
	/** An even-odd SVG path of the dark modules, with whole coordinates only. */
	modules: string;
	/** The outlines of the value printed under a linear code. */
	caption?: { path: string; transform: string };
};

/** Two pixels a module is the least that every decoder reads. */
const MIN_PIXELS_PER_MODULE = 2;

/** The PNG nearest to `size` on its long side that has whole pixels a module. */
export function pixelSize(
	{ width, height }: Figure,
	size: number,
): { width: number; height: number } {
	const scale = Math.max(
		MIN_PIXELS_PER_MODULE,
		Math.round(size / Math.max(width, height)),
	);
	return { width: width * scale, height: height * scale };
}

/** A standalone SVG file. The caption is outlines, so no typed text and no font is in it. */
export function figureToSvg(
	figure: Figure,
	{ fgColor, bgColor }: Colours,
	size: number,
): string {
	const { width, height } = pixelSize(figure, size);
	const { caption } = figure;
	return [
		`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${figure.width} ${figure.height}">`,
		`<rect width="${figure.width}" height="${figure.height}" fill="${bgColor}"/>`,
		`<path fill="${fgColor}" fill-rule="evenodd" shape-rendering="crispEdges" d="${figure.modules}"/>`,
		caption
			? `<path fill="${fgColor}" transform="${caption.transform}" d="${caption.path}"/>`
			: "",
		"</svg>\n",
	].join("");
}
