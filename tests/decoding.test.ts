import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { assess } from "@/codes/assess";
import { FORMATS } from "@/codes/formats";
import { toSighting } from "@/codes/sighting";
import { findCode } from "@/services/imageCodes";
import { filesIn, leaveFile, wipeDisk } from "./support/disk";
import { anyDraft, seeded, svgOf } from "./support/drafts";
import { camera } from "./support/standIns";
import { foreignCode, rasterise } from "./support/zxing";

beforeEach(wipeDisk);

const find = (bytes) =>
	findCode({ uri: leaveFile("cache/ImagePicker", bytes), opaque: false });
const WIFI = "WIFI:S:Cafe;T:WPA;P:latte123;;";

test.each([
	[
		"Android live",
		{ type: "qr", data: "Cafe latte123", raw: WIFI },
		"QR",
		WIFI,
	],
	[
		"Android live, no raw",
		{ type: "code128", data: "A1", raw: "null" },
		"CODE_128",
		"A1",
	],
	[
		"Android gallery",
		{ type: 256, data: "Cafe latte123", raw: WIFI },
		"QR",
		WIFI,
	],
	[
		"Android gallery",
		{ type: 512, data: "036000291452", raw: null },
		"UPC_A",
		"036000291452",
	],
	[
		"Android gallery",
		{ type: 128, data: "123456", raw: "123456" },
		"ITF",
		"123456",
	],
	["iOS", { type: "org.iso.PDF417", data: "ticket" }, "PDF_417", "ticket"],
	["iOS", { type: "org.iso.Code39", data: "BIN-7" }, "CODE_39", "BIN-7"],
	["iOS", { type: "Codabar", data: "A12B" }, "CODABAR", "A12B"],
	["iOS", { type: "ean13", data: "041234567891" }, "UPC_A", "041234567891"],
	["iOS", { type: "itf14", data: "123456" }, "ITF", "123456"],
	["iOS", { type: "qr", data: "null" }, "QR", "null"],
	["web", { type: "ean13", data: "0036000291452" }, "UPC_A", "036000291452"],
	["web", { type: "upc_e", data: "0041100007032" }, "UPC_E", "04170312"],
	["web", { type: "ean13", data: "4006381333931" }, "EAN_13", "4006381333931"],
])("%s: %j", (_, result, format, value) =>
	expect(toSighting(result)).toEqual({ format, value }),
);

test.each([
	{ type: "qr" },
	{ type: "qr", data: "null", raw: "null" },
	{ type: "unknown", data: "x" },
])("%j is nothing", (result) => expect(toSighting(result)).toBeNull());

test("the platform is asked first, for all 13 formats", async () => {
	camera.scanFromURLAsync.mockResolvedValueOnce([
		{ type: 256, data: "Cafe latte123", raw: WIFI },
	]);
	expect(await find("never opened")).toEqual({ format: "QR", value: WIFI });
	expect(new Set(camera.scanFromURLAsync.mock.lastCall[1]).size).toBe(13);
});

describe("the second decoder", () => {
	test.each(FORMATS)("reads the app's own %s", (format) =>
		fc.assert(
			fc.asyncProperty(anyDraft(format, 40), async (draft) => {
				const { value } = assess(draft).encoding;
				const isUpcA = format === "EAN_13" && value.startsWith("0");
				const png = rasterise(await svgOf({ ...draft, size: 512 })).asPng();
				expect(await find(png)).toEqual(
					isUpcA
						? { format: "UPC_A", value: value.slice(1) }
						: { format, value },
				);
			}),
			{ ...seeded(5), endOnFailure: true },
		),
	);

	test("reads a code on its side, on a clear background", async () => {
		const code = (await foreignCode("CNK8181", "CODE_128", 3)).toString(
			"base64",
		);
		const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600"><image transform="rotate(90 300 300)" x="50" y="150" width="500" height="300" href="data:image/png;base64,${code}"/></svg>`;
		expect(await find(rasterise(svg).asPng())).toEqual({
			format: "CODE_128",
			value: "CNK8181",
		});
		expect(filesIn("cache/ImageManipulator")).toEqual([]);
	});

	test("tells a broken file from a picture without a code", async () => {
		await expect(find("not a picture")).rejects.toMatchObject({
			key: "unreadable",
		});
	});

	const folder = path.join(__dirname, "../../shared/photos");
	if (existsSync(folder)) {
		test.each(
			JSON.parse(readFileSync(path.join(folder, "expected.json"), "utf8")),
		)("photo $file", async ({ file, format, value }) =>
			expect(await find(readFileSync(path.join(folder, file)))).toEqual(
				format && { format, value },
			),
		);
	} else test.skip("the sample photos, whose folder is absent", () => {});
});
