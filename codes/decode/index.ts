/**
 * The second decoder, for gallery pictures that the platform cannot read. It is
 * @zxing/library, since Hermes runs no WebAssembly. Its readers are imported one by
 * one, which leaves its encoders and browser code out of the app.
 */
import BinaryBitmap from "@zxing/library/es2015/core/BinaryBitmap";
import HybridBinarizer from "@zxing/library/es2015/core/common/HybridBinarizer";
import RGBLuminanceSource from "@zxing/library/es2015/core/RGBLuminanceSource";
import type { Sighting } from "@/codes/sighting";
import { readLinear } from "./linear";
import { readMatrix } from "./matrix";

export type GreyImage = {
	pixels: Uint8ClampedArray;
	width: number;
	height: number;
};

/** Linear codes and PDF417 are found only if their bars stand roughly upright. */
export function decodeImage({
	pixels,
	width,
	height,
}: GreyImage): Sighting | null {
	const bitmap = new BinaryBitmap(
		new HybridBinarizer(new RGBLuminanceSource(pixels, width, height)),
	);
	return readMatrix(bitmap) ?? readLinear(bitmap);
}
