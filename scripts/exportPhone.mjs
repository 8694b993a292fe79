import { execFileSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import path from "node:path";

/** Half of what the same export of Joel-Mercier/code-scanner comes to. */
export const SIZE_GOAL = 8_400_000;

/** Runs `expo export` for one phone, and gives the bytes of its bytecode and assets. */
export function exportPhone(platform) {
	const folder = `.cache/export-${platform}`;
	// Hermes has no compiler for Linux on Arm.
	const flags =
		process.platform === "linux" && process.arch === "arm64"
			? ["--no-bytecode"]
			: [];
	execFileSync(
		process.execPath,
		[
			"scripts/expo.mjs",
			"export",
			"--platform",
			platform,
			"--output-dir",
			folder,
			...flags,
		],
		{
			stdio: ["ignore", "ignore", "inherit"],
		},
	);
	return readdirSync(folder, { recursive: true })
		.map((name) => statSync(path.join(folder, name)))
		.reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
}
