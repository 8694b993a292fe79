import type { Sighting } from "@/codes/sighting";
import type { Picture } from "@/types";
import { files } from "./files";
import { loadRaster } from "./skia";

/** Cheapest first: most codes read at this size, and large photographs read better. */
const QUICK_SIDE = 800;

/** Reads a picture without the platform's decoder. */
export async function decodePicture({
	uri,
	width,
	height,
}: Picture): Promise<Sighting | null> {
	const [{ greyImage }, { decodeImage }] = await Promise.all([
		loadRaster(),
		import("@/codes/decode"),
	]);
	const bytes = await files.read(uri);
	const side = Math.max(width, height);
	// Small pictures are also tried enlarged, for modules a pixel wide.
	const scales =
		side > QUICK_SIDE
			? [QUICK_SIDE / side, 1]
			: [1, 2, 3, 4].filter((scale) => scale < 3 || scale * side <= QUICK_SIDE);
	for (const turned of [false, true]) {
		for (const scale of scales) {
			const sighting = decodeImage(greyImage(bytes, scale, turned));
			if (sighting) return sighting;
			// Lets the screen draw between tries.
			await new Promise((resolve) => setTimeout(resolve));
		}
	}
	return null;
}
