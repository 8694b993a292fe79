import { defineConfig } from "@playwright/test";
import { launchOptions, PORT } from "./e2e/support/browser";

export default defineConfig({
	testDir: "e2e",
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	workers: "50%",
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		baseURL: `http://127.0.0.1:${PORT}`,
		viewport: { width: 390, height: 844 },
		deviceScaleFactor: 2,
		locale: "en-US",
		actionTimeout: 30_000,
		permissions: ["clipboard-read", "clipboard-write"],
		launchOptions: launchOptions(),
	},
	webServer: {
		command: `sirv dist --dev --quiet --host 127.0.0.1 --port ${PORT}`,
		port: PORT,
	},
});
