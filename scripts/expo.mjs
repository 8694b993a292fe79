// Runs Expo's CLI with no telemetry and no account. For the web it first gathers the
// engines that libraries would fetch from a CDN, so that the app serves them itself.
import { spawnSync } from "node:child_process";
import { cpSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);
const args = process.argv.slice(2);
const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };

/** A file as `owner` resolves it, so that an engine matches the code that loads it. */
const fileOf = (owner, file) =>
	createRequire(require.resolve(owner)).resolve(file);

if (args.includes("--web") || args.includes("web")) {
	const folder = ".cache/public";
	const engines = [
		fileOf("barcode-detector", "zxing-wasm/reader/zxing_reader.wasm"),
		require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"),
		require.resolve("tesseract.js/dist/worker.min.js"),
		require.resolve("@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz"),
		fileOf(
			"tesseract.js",
			"tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
		),
	];
	rmSync(folder, { recursive: true, force: true });
	for (const file of engines) {
		cpSync(file, path.join(folder, "engines", path.basename(file)));
	}
	env.EXPO_PUBLIC_FOLDER = folder;
}

// The desktop debugger cannot start without a display.
if (process.platform === "linux" && !env.DISPLAY && !env.WAYLAND_DISPLAY) {
	env.EXPO_UNSTABLE_HEADLESS ??= "1";
}

const { status } = spawnSync(
	process.execPath,
	[require.resolve("expo/bin/cli"), ...args],
	{ stdio: "inherit", env },
);
process.exit(status ?? 1);
