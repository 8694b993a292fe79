import { canvasFile } from "./canvas.web";
import type { Upright } from "./shapes";

// The manipulator's web version resizes in a script, and encodes a PNG at every step.
export const upright: Upright = async (uri, { side, quality }) => ({
	...(await canvasFile(uri, side, { type: "image/jpeg", quality })),
	opaque: true,
});
