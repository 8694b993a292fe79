import type { Worker } from "tesseract.js";
import type { Recognise } from "./shapes";

async function startWorker(): Promise<Worker> {
	const { createWorker, OEM, PSM } = await import("tesseract.js");
	const engines = `${location.origin}/engines`;
	const worker = await new Promise<Worker>((resolve, reject) => {
		createWorker("eng", OEM.LSTM_ONLY, {
			workerPath: `${engines}/worker.min.js`,
			corePath: `${engines}/tesseract-core-simd-lstm.wasm.js`,
			langPath: engines,
			cacheMethod: "none",
			// Without it, a failure to load the language leaves the promise open for ever.
			errorHandler: reject,
		}).then(resolve, reject);
	});
	await worker.setParameters({
		tessedit_pageseg_mode: PSM.AUTO,
		debug_file: "/dev/null",
	});
	return worker;
}

let started: Promise<Worker> | undefined;

export const recognise: Recognise = async (uri) => {
	started ??= startWorker().catch((error: unknown) => {
		started = undefined;
		throw error;
	});
	const { data } = await (await started).recognize(uri, {}, { blocks: true });
	const lines = (data.blocks ?? []).flatMap((block) =>
		block.paragraphs.flatMap((paragraph) => paragraph.lines),
	);
	return {
		text: data.text.trim(),
		lines: lines.map(({ text, bbox }) => ({
			text: text.trim(),
			height: bbox.y1 - bbox.y0,
		})),
	};
};
