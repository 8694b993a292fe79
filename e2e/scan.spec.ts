import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import cases from "../tests/cases/scan.json";
import version1 from "../tests/fixtures/version-1.json";
import { foreignCode } from "../tests/support/zxing";
import { expect, scanRecord, test } from "./support/app";

for (const { id, format, raw, expect: wanted } of cases) {
	test(`scan case ${id}`, async ({ app }) => {
		await app.open();
		// Twelve digits under EAN-13 are how iOS reports a UPC-A.
		await app.scan(raw, id === "product-ios-upca" ? "UPC_A" : format);
		expect(await app.stored("scans")).toMatchObject([
			{ rawValue: raw, contentType: wanted.contentType },
		]);
		const shown = await app
			.id("result-fields")
			.locator("[dir]")
			.allTextContents();
		expect(shown).toEqual(expect.arrayContaining(wanted.shows));
	});
}

test("the sample photos, through the gallery button", async ({ app }) => {
	const folder = path.join(__dirname, "../../shared/photos");
	test.skip(!existsSync(folder), "The folder of sample photos is absent.");
	await app.open();
	for (const { file, format, value } of JSON.parse(
		readFileSync(path.join(folder, "expected.json"), "utf8"),
	)) {
		await app.pick("gallery", path.join(folder, file));
		if (format) {
			await app.tap("close");
			expect
				.soft((await app.stored("scans"))[0], file)
				.toMatchObject({ format, rawValue: value, source: "gallery" });
		} else
			await expect(app.id("toast")).toHaveText("No code found in this image");
	}
});

test("a file that is no image gets its own message", async ({ app }) => {
	for (const [name, mimeType] of [
		["cut.png", "image/png"],
		["notes.txt", "text/plain"],
	]) {
		await app.open();
		await app.pick("gallery", Buffer.from("not a picture"), name, mimeType);
		await expect(app.id("toast")).toHaveText(
			"This file can’t be opened as an image.",
		);
	}
});

test("a link opens only on a tap, as the settings say, and not offline", async ({
	app,
	context,
}) => {
	await app.page.addInitScript(() => {
		window.opened = [];
		window.open = (url) => window.opened.push(url);
	});
	const opened = () => app.page.evaluate(() => window.opened);
	await app.open();
	await app.scan("https://bank.example.com@other.example.net/");
	await app.tap("open-link");
	await expect(
		app.id("dialog").getByText("other.example.net", { exact: true }),
	).toBeVisible();
	await app.page.keyboard.press("Escape");
	await app.tap(
		"close",
		"tab-settings",
		"setting-confirmLinks",
		"setting-autoOpenLinks",
		"tab-scan",
	);
	await app.pick("gallery", await foreignCode("https://example.com/a", "QR"));
	await app.tap("cancel");
	expect(await opened()).toEqual([]);
	await app.tap("open-link", "close");
	await app.scan("4006381333931", "EAN_13");
	await app.tap("search-product");
	await expect
		.poll(opened)
		.toEqual([
			"https://example.com/a",
			"https://duckduckgo.com/?q=4006381333931",
		]);

	await app.tap("close", "tab-history", "row");
	await context.setOffline(true);
	await app.tap("search-product");
	await expect(app.id("toast")).toHaveText("You're offline");
	await app.tap("copy");
	await expect.poll(() => app.clipboard()).toBe("4006381333931");
	expect(await opened()).toHaveLength(2);
});

test("history is searched, starred, copied and cleared", async ({ app }) => {
	const scans = Array.from({ length: 10_000 }, (_, at) =>
		scanRecord(10_000 - at),
	);
	await app.seed({ scans }, "history");
	await expect(app.id("row").first()).toContainText("Item 10000");
	expect(await app.id("row").count()).toBeLessThan(40);
	// Clearing a search and acting at once must not catch the list between two sets of rows.
	await app.id("search").fill("999");
	await expect(app.id("row").filter({ hasText: "Item 8999" })).toBeVisible();
	await app.id("search").fill("");
	await app.tap("select", "select-done");
	await app.id("search").fill("ITEM 7777");
	await expect(app.id("row")).toHaveCount(1);
	await app.tap("row", "favourite", "close", "favourites");
	await app.id("search").fill("");
	await app.tap("select", "select-all", "copy-selected");
	await expect.poll(() => app.clipboard()).toBe("Item 7777");
	await app.tap("select-done", "clear-all", "cancel");
	expect(await app.stored("scans")).toHaveLength(10_000);
	await app.tap("clear-all", "confirm");
	await expect(app.page.getByText("Scanned codes appear here")).toBeVisible();
});

test("damaged data is reported and left alone, and the rest opens", async ({
	app,
}) => {
	await app.seed(
		{ scans: '{"version":1,"rec', codes: version1.values.codes.records },
		"scan",
	);
	await expect(app.id("dialog")).toContainText(
		"Scanned codes: the stored data is damaged.",
	);
	await app.tap("cancel");
	await app.scan("still shown");
	await app.tap("close", "tab-history", "segment-created");
	await expect(app.id("row")).toHaveCount(8);
	expect(
		await app.page.evaluate(() => localStorage.getItem("records\\scans")),
	).toBe('{"version":1,"rec');
});

test("two browser tabs do not overwrite each other", async ({
	app,
	context,
}) => {
	const other = new app.constructor(await context.newPage());
	await other.open();
	await app.open();
	await app.scan("one");
	await other.scan("two");
	expect(await other.stored("scans")).toHaveLength(2);
});
