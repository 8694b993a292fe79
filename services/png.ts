import { captureRef } from "react-native-view-shot";
import type { RenderPng } from "./shapes";

export const renderPng: RenderPng = async (job, stage) => {
	// No size options: iOS would multiply them by the screen's scale, and Android would
	// stretch a smaller bitmap. The stage already has the exact size in pixels.
	const path = await captureRef(await stage(job), {
		format: "png",
		result: "tmpfile",
	});
	return path.startsWith("file:") ? path : `file://${path}`;
};
