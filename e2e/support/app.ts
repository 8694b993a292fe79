import { readFileSync } from "node:fs";
import { test as base, expect, type Page } from "@playwright/test";
import { decode, foreignCode } from "../../tests/support/zxing";
import { launchOptions } from "./browser";
import { embedded, picture, writeVideo } from "./pictures";

/** What a user does, by test ID. */
class App {
	constructor(readonly page: Page) {}

	/** Screens that are not in front stay in the page, hidden. */
	id(testId) {
		return this.page
			.getByTestId(testId)
			.and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
	}

	async tap(...testIds) {
		for (const testId of testIds) await this.id(testId).first().click();
	}

	async open(tab = "scan") {
		await this.page.goto("/");
		if (tab !== "scan") await this.tap(`tab-${tab}`);
	}

	/** Stores collections, as records or as raw text, and restarts on the tab. */
	async seed(collections, tab) {
		await this.page.goto("/metadata.json");
		await this.page.evaluate((entries) => {
			for (const [name, records] of Object.entries(entries)) {
				const text =
					typeof records === "string"
						? records
						: JSON.stringify({ version: 1, records });
				localStorage.setItem(`records\\${name}`, text);
			}
		}, collections);
		await this.open(tab);
	}

	stored(name) {
		return this.page.evaluate(
			(key) =>
				JSON.parse(localStorage.getItem(`records\\${key}`))?.records ?? [],
			name,
		);
	}

	async fill(type, fields, format?) {
		await this.tap(`type-${type}`);
		if (format) await this.tap(`format-${format}`);
		for (const [name, value] of Object.entries(fields)) {
			if (name === "security") await this.tap(`security-${value}`);
			else if (typeof value === "string")
				await this.id(`field-${name}`).fill(value);
			else if (value) await this.tap(`field-${name}`);
		}
	}

	async read(testId, format) {
		return decode(await this.id(testId).screenshot(), format);
	}

	async download(testId) {
		const [file] = await Promise.all([
			this.page.waitForEvent("download"),
			this.tap(testId),
		]);
		return {
			name: file.suggestedFilename(),
			bytes: readFileSync(await file.path()),
		};
	}

	async pick(testId, buffer, name = "picture.png", mimeType = "image/png") {
		const [chooser] = await Promise.all([
			this.page.waitForEvent("filechooser"),
			this.tap(testId),
		]);
		await chooser.setFiles(
			typeof buffer === "string" ? buffer : { name, mimeType, buffer },
		);
	}

	async scan(value, format = "QR") {
		await this.pick("gallery", await foreignCode(value, format));
		await expect(this.id("result-raw")).toBeVisible();
	}

	async addPage(png, filter?) {
		await this.pick("import", png);
		if (filter) await this.tap(`filter-${filter}`);
		await this.tap("keep-page");
		await expect(this.id("keep-page")).toBeHidden();
	}

	async drag(from, to) {
		await this.page.mouse.move(from.x, from.y);
		await this.page.mouse.down();
		await this.page.mouse.move(to.x, to.y, { steps: 12 });
		await this.page.mouse.up();
	}

	clipboard() {
		return this.page.evaluate(() => navigator.clipboard.readText());
	}

	/** Every later write to the records fails, as on a full disk. */
	fillStorage() {
		return this.page.evaluate(() => {
			Storage.prototype.setItem = () => {
				throw new DOMException("full", "QuotaExceededError");
			};
		});
	}
}

/** Cuts the network beyond the local server, and fails on any try or any page error. */
async function guarded(context, baseURL, run) {
	const faults = [];
	const isOutside = (url) =>
		/^(http|ws)/.test(url.protocol) && url.origin !== baseURL;
	await context.route(isOutside, (route) => {
		faults.push(`request to ${route.request().url()}`);
		return route.abort();
	});
	context.on("weberror", (error) => faults.push(error.error().stack));
	await run();
	expect(faults).toEqual([]);
}

export const test = base.extend({
	app: ({ page, context, baseURL }, use) =>
		guarded(context, baseURL, () => use(new App(page))),

	/** Starts a browser whose camera shows the PNG. */
	withCamera: async (
		{ playwright, baseURL, viewport, locale, deviceScaleFactor, permissions },
		use,
		info,
	) => {
		await use(async (png, run) => {
			const video = info.outputPath("camera.y4m");
			writeVideo(video, picture(960, 720, embedded(png, 300, 100, 360, 520)));
			const browser = await playwright.chromium.launch(launchOptions(video));
			try {
				const context = await browser.newContext({
					baseURL,
					viewport,
					locale,
					deviceScaleFactor,
					permissions: [...permissions, "camera"],
				});
				await guarded(context, baseURL, async () =>
					run(new App(await context.newPage())),
				);
			} finally {
				await browser.close();
			}
		});
	},
});

export { expect };

export const scanRecord = (number, change = {}) => ({
	id: `scan-${number}`,
	createdAt: new Date(Date.UTC(2026, 0, 1) + number * 60_000).toISOString(),
	format: "QR",
	rawValue: `Item ${number}`,
	contentType: "text",
	parsed: { text: `Item ${number}` },
	source: "camera",
	favourite: false,
	...change,
});
