import { PDFDocument } from "@cantoo/pdf-lib";
import { foreignCode } from "../tests/support/zxing";
import { expect, scanRecord, test } from "./support/app";
import { CARD, printedPage } from "./support/pictures";

test("acceptance 1: a product barcode is scanned", async ({ withCamera }) => {
	await withCamera(
		await foreignCode("4006381333931", "EAN_13"),
		async (app) => {
			await app.open();
			await expect(app.id("result-format")).toHaveText("EAN-13");
			await expect(app.id("result-type")).toHaveText("Product code");
			await expect(app.id("result-raw")).toHaveText("4006381333931");
			// The code stays in view for longer than the duplicate rule lasts.
			await app.page.waitForTimeout(3500);
			await app.tap("close", "tab-history");
			await expect(app.id("row")).toHaveCount(1);
			await expect(app.page.locator("video")).toHaveCount(0);
		},
	);
});

test("acceptance 2: a Wi-Fi code is scanned", async ({ withCamera }) => {
	await withCamera(
		await foreignCode("WIFI:S:Cafe;T:WPA;P:latte123;;", "QR"),
		async (app) => {
			await app.open();
			await expect(app.id("result-type")).toHaveText("Wi-Fi");
			await expect(
				app.id("result-fields").getByText("Cafe", { exact: true }),
			).toBeVisible();
			await app.tap("copy-password");
			await expect.poll(() => app.clipboard()).toBe("latte123");
		},
	);
});

test("acceptance 3: a gallery image without a code, with the camera denied", async ({
	app,
}) => {
	await app.open();
	await app.pick("gallery", printedPage(["Only words"]));
	await expect(app.id("toast")).toHaveText("No code found in this image");
	await expect(app.id("open-settings")).toHaveText("Open Settings");
});

test("acceptance 4: EAN-13 validation", async ({ app }) => {
	await app.open("create");
	await app.fill("product", { digits: "400638133393" }, "EAN_13");
	await expect(app.id("check-digit")).toHaveText(
		"Check digit added: 400638133393 1",
	);
	expect(await app.read("preview", "EAN_13")).toBe("4006381333931");
	await app.id("field-digits").fill("4006381333932");
	await expect(app.id("problem")).toHaveText(
		"Invalid check digit: expected 1, not 2.",
	);
	await expect(app.id("preview")).toBeHidden();
});

test("acceptance 5: a generated Wi-Fi code is scanned by a second device", async ({
	app,
	withCamera,
}) => {
	await app.open("create");
	await app.fill("wifi", {
		ssid: "Home",
		security: "WPA",
		password: "secret99",
	});
	await app.tap("save");
	expect(await app.read("saved-code", "QR")).toBe(
		"WIFI:S:Home;T:WPA;P:secret99;;",
	);
	await withCamera(await app.id("saved-code").screenshot(), async (second) => {
		await second.open();
		await expect(second.id("result-fields")).toContainText(/Home.*secret99/);
	});
	await app.open("history");
	await app.tap("segment-created");
	await expect(app.id("row")).toContainText("Home");
});

test("acceptance 6: a reordered three-page document becomes a PDF", async ({
	app,
}) => {
	await app.open();
	await app.tap("mode-document");
	// Each page is known by its width.
	for (const width of [900, 1000, 1100])
		await app.addPage(printedPage([`Width ${width}`], width));
	await app.tap("page-up-3", "page-up-2", "save-document");
	const pdf = await PDFDocument.load((await app.download("export-pdf")).bytes);
	expect(
		pdf
			.getPages()
			.map((page) => Math.round((page.getWidth() / page.getHeight()) * 1600)),
	).toEqual([1100, 900, 1000]);
	await app.open("documents");
	await expect(app.id("row")).toContainText("3 pages");
});

test("acceptance 7: a business card becomes a vCard", async ({ app }) => {
	await app.open();
	await app.tap("mode-card");
	await app.addPage(printedPage(CARD, 1200, 760));
	await expect(app.id("card-emails")).toHaveValue("ada@example.com", {
		timeout: 60_000,
	});
	await expect(app.id("card-phones")).toHaveValue(/^\+1 ?202 555 0143$/);
	const { name, bytes } = await app.download("share");
	expect(name).toBe("Ada Quill.vcf");
	expect(bytes.toString()).toContain(
		"ORG:Northtown Books Ltd\r\nTITLE:Senior Designer\r\n",
	);
});

// The local server stands for the phone's own storage. Every other address is cut off.
test("acceptance 8: text is recognised with no network", async ({
	withCamera,
}) => {
	await withCamera(
		printedPage(
			[
				["Quiet harbour", 56],
				["Morning light", 56],
			],
			540,
			780,
		),
		async (app) => {
			await app.open();
			await app.tap("mode-text");
			await app.page.waitForFunction(() =>
				[...document.querySelectorAll("video")].some(
					(video) => video.readyState === 4 && video.checkVisibility(),
				),
			);
			await app.tap("shutter", "keep-page");
			await expect(app.id("recognised-text")).toHaveValue(
				/Quiet harbour\s+Morning light/,
				{ timeout: 60_000 },
			);
			await app.tap("copy");
			await expect.poll(() => app.clipboard()).toContain("Quiet harbour");
		},
	);
});

test("acceptance 9: a swipe deletes one history item, for good", async ({
	app,
}) => {
	await app.seed(
		{ scans: [5, 4, 3, 2, 1].map((number) => scanRecord(number)) },
		"history",
	);
	const { y } = await app.id("row").filter({ hasText: "Item 3" }).boundingBox();
	await app.drag({ x: 330, y: y + 30 }, { x: 130, y: y + 30 });
	await app.tap("swipe-delete");
	await expect(app.id("row")).toHaveCount(4);
	await app.open("history");
	await expect(app.id("row")).toHaveText([
		/Item 5/,
		/Item 4/,
		/Item 2/,
		/Item 1/,
	]);
});

test("acceptance 10: three scans are exported as CSV", async ({ app }) => {
	await app.open();
	for (const [value, format] of [
		["4006381333931", "EAN_13"],
		["https://example.com/", "QR"],
		['=1+2,"é"', "QR"],
	]) {
		await app.scan(value, format);
		await app.tap("close");
	}
	await app.tap("tab-history", "select", "select-all");
	const csv = (await app.download("export-csv")).bytes.toString();
	expect(csv.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, "time").split("\r\n")).toEqual([
		"\ufeffcreatedAt,format,contentType,rawValue",
		'"time","QR","text","\'=1+2,""é"""',
		'"time","QR","url","https://example.com/"',
		'"time","EAN_13","product","4006381333931"',
		"",
	]);
});

test("acceptance 11: with keep history off, a scan is shown and not stored", async ({
	withCamera,
}) => {
	await withCamera(await foreignCode("Not for keeping", "QR"), async (app) => {
		await app.open();
		await app.tap("close", "tab-settings", "setting-keepHistory");
		const storage = () => app.page.evaluate(() => JSON.stringify(localStorage));
		const before = await storage();
		await app.tap("tab-scan");
		await expect(app.id("result-raw")).toHaveText("Not for keeping");
		await app.tap("close", "tab-history");
		await expect(app.id("row")).toHaveCount(1);
		expect(await storage()).toBe(before);
	});
});
