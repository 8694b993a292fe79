import type { Picture } from "@/types";
import { shrunkTo } from "@/utils/geometry";

/** Repaints an image on white, upright and no longer than `side`, as a temporary file. */
export async function canvasFile(
	uri: string,
	side: number,
	encoding: ImageEncodeOptions,
): Promise<Picture> {
	const image = new Image();
	await new Promise((onload, onerror) =>
		Object.assign(image, { onload, onerror, src: uri }),
	);
	const { width, height } = shrunkTo(image, side);
	const canvas = new OffscreenCanvas(width, height);
	const context = canvas.getContext("2d", { willReadFrequently: true });
	if (!context) throw new Error("No canvas");
	context.fillStyle = "white";
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = "medium";
	context.drawImage(image, 0, 0, width, height);
	const blob = await canvas.convertToBlob(encoding);
	// Frees the pixels now, and not at some later garbage collection.
	canvas.width = 0;
	image.removeAttribute("src");
	return { uri: URL.createObjectURL(blob), width, height };
}
