import { existsSync } from "node:fs";
import path from "node:path";

export const PORT = Number(process.env.E2E_PORT ?? 4173);

/** `CHROMIUM`, else one on the PATH, else the browser that Playwright installed. */
const executablePath =
	process.env.CHROMIUM ??
	(process.env.PATH ?? "")
		.split(path.delimiter)
		.flatMap((folder) =>
			["chromium", "chromium-browser", "google-chrome"].map((name) =>
				path.join(folder, name),
			),
		)
		.find(existsSync);

/** With `video`, a Y4M file, that file plays as the camera. Without it the camera is denied. */
export const launchOptions = (video?: string) => ({
	executablePath,
	args: [
		"--disable-quic",
		"--disable-background-networking",
		"--disable-component-update",
		"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
		...(video
			? [
					"--use-fake-ui-for-media-stream",
					"--use-fake-device-for-media-stream",
					`--use-file-for-fake-video-capture=${video}`,
				]
			: ["--deny-permission-prompts"]),
	],
});
