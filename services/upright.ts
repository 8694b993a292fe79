import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shrunkTo } from "@/utils/geometry";
import type { Upright } from "./shapes";

export const upright: Upright = async (uri, { side, quality, opaque }) => {
	const context = ImageManipulator.manipulate(uri);
	const held: { release(): void }[] = [context];
	try {
		// Only the loaded image knows its size once its EXIF rotation is applied.
		let image = await context.renderAsync();
		held.push(image);
		if (Math.max(image.width, image.height) > side) {
			image = await context.resize(shrunkTo(image, side)).renderAsync();
			held.push(image);
		}
		// In a JPEG, clear pixels would turn black.
		const format = opaque ? SaveFormat.JPEG : SaveFormat.PNG;
		const saved = await image.saveAsync({ format, compress: quality });
		return { uri: saved.uri, width: saved.width, height: saved.height, opaque };
	} finally {
		for (const object of held) object.release();
	}
};
