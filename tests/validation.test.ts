import "@/config/i18n";
import fc from "fast-check";
import { assess } from "@/codes/assess";
import {
	colourWarnings,
	contrastRatio,
	mendColours,
	READY_COLOURS,
} from "@/codes/colours";
import { withFix } from "@/codes/draft";
import { noticeMessage } from "@/components/noticeMessage";
import { en } from "@/i18n/en";
import { fr } from "@/i18n/fr";
import { parseHex } from "@/utils/colour";
import createCases from "./cases/create.json";
import { draftWith, seeded, svgOf } from "./support/drafts";
import { asRead, decode, decodeSvg, rasterise } from "./support/zxing";

const words = (notices) =>
	notices.map((notice) => noticeMessage("problem", notice).text).join(" ");

test.each(createCases)(
	"case $id",
	async ({ type, fields, format, expect: wanted }) => {
		const draft = draftWith(type, fields, format);
		if (wanted.error !== undefined) {
			const { encoding, problems } = assess(draft);
			expect(encoding).toBeNull();
			expect(words(problems)).not.toBe("");
			expect(words(problems).toLowerCase()).toContain(
				wanted.error.toLowerCase(),
			);
			return;
		}
		const text = await decodeSvg(await svgOf(draft), format);
		if (wanted.payload) expect(text).toBe(asRead(wanted.payload, format));
		for (const part of wanted.contains ?? []) expect(text).toContain(part);
	},
);

test.each([
	["url", { url: " Example.com/Menu " }, "https://Example.com/Menu"],
	["url", { url: "example.com:8080/a" }, "https://example.com:8080/a"],
	["url", { url: "HTTP://intranet" }, "HTTP://intranet"],
	["phone", { number: "\u202d(202) 555.01\u201143\u202c" }, "tel:2025550143"],
	["sms", { number: "+33 6 39 98 00 01" }, "SMSTO:+33639980001:"],
	["email", { to: " a+b&c@example.com " }, "mailto:a+b%26c@example.com"],
	["product", { digits: "978-1 999-99123-4" }, "9781999991234"],
	["product", { digits: "ISBN-13: 978-0-306-40615-7" }, "9780306406157"],
	[
		"url",
		{ url: "example.com/go?to=https://example.org" },
		"https://example.com/go?to=https://example.org",
	],
	["text", { text: "1234" }, "A1234A", "CODABAR"],
	["text", { text: "B1234" }, "B1234A", "CODABAR"],
])("%s %j becomes %s", (...[type, fields, value, format]) =>
	expect(assess(draftWith(type, fields, format)).encoding?.value).toBe(value),
);

test.each([
	["url", { url: "example" }, "host"],
	["url", { url: "https:/example.com" }, "host"],
	["url", { url: "https://example.com/a b" }, "space"],
	["url", { url: "https://https://example.com" }, "second link"],
	["url", { url: "example.comhttps://example.com" }, "second link"],
	["url", { url: "xhttp:example.com" }, "xhttp"],
	["url", { url: "ftp://example.com" }, "ftp"],
	["url", { url: "ada@example.com" }, "e-mail"],
	["email", { to: "a@example.com, b@example.com" }, "one address"],
	["email", { to: "a@example" }, "domain"],
	["phone", { number: "555 01o3" }, "“o”"],
	["wifi", { ssid: "Home", password: "short" }, "This has 5"],
	["contact", { firstName: "Ada", email: ["ada@example.com", "ada"] }, "@"],
	["email", { to: "a@example.com", body: "half \ud83d" }, "broken"],
	["text", { text: "a\tb" }, "U+0009", "CODE_128"],
	["text", { text: "a😀" }, "😀", "CODE_128"],
	["text", { text: "STRAßE" }, "ß", "CODE_39"],
	["product", { digits: "40063813339x" }, "“x”"],
])("%s %j is refused, naming %s", (...[type, fields, cause, format]) => {
	const { encoding, problems } = assess(draftWith(type, fields, format));
	expect(encoding).toBeNull();
	expect(words(problems)).toContain(cause);
});

test.each([
	["EAN_13", "4006381333932", "EAN_13", "4006381333931"],
	["UPC_E", "04170319", "UPC_E", "04170312"],
	["EAN_13", "0-306-40615-2", "EAN_13", "9780306406157"],
	["UPC_A", "0-8044-2957-x", "EAN_13", "9780804429573"],
	["EAN_13", "080442957", "EAN_13", "9780804429573"],
	["EAN_13", "95203171", "EAN_8", "95203171"],
	["EAN_13", "04170312", "UPC_E", "04170312"],
	["EAN_8", "036000291452", "UPC_A", "036000291452"],
	["EAN_13", "036000291452", "UPC_A", "036000291452"],
	["EAN_13", "19521234567896", "ITF", "19521234567896"],
	["ITF", "1952123456789", "ITF", "19521234567896"],
	["ITF", "19521234567890", "ITF", "19521234567896"],
])("the fix for %s %s gives %s %s", (format, digits, newFormat, value) => {
	const draft = draftWith("product", { digits }, format);
	const { problems, warnings } = assess(draft);
	const mended = assess(withFix(draft, problems[0] ?? warnings[0]));
	expect(mended).toMatchObject({
		encoding: { format: newFormat, value },
		warnings: [],
	});
});

test("what cannot be seen is noted, and an unfinished ISBN is left alone", () => {
	const notes = (...draft) => assess(draftWith(...draft)).notes;
	expect(notes("wifi", { ssid: "Guest", password: "latte123 " })).toEqual([
		{ key: "edgeSpace", field: "password" },
	]);
	expect(notes("text", { text: "A".repeat(40) }, "CODE_128")).toEqual([
		{ key: "wide", field: "text" },
	]);
	expect(
		assess(draftWith("product", { digits: "97803064061" })).problems[0].fix,
	).toBeUndefined();
});

test("only formats that fit are on, and all are while the form is blank", () => {
	const off = (...draft) => Object.keys(assess(draftWith(...draft)).misfits);
	expect(off("wifi", {})).toEqual([]);
	expect(off("text", { text: "BIN-7" })).toEqual(["CODABAR", "ITF"]);
	expect(off("product", { digits: "9520317" })).toEqual([
		"EAN_13",
		"UPC_A",
		"UPC_E",
		"ITF",
	]);
});

describe("colours", () => {
	const keys = (fgColor, bgColor, linear) =>
		colourWarnings({ fgColor, bgColor }, linear).map(({ key }) => key);

	test("each rule warns by itself", () => {
		expect(keys("#959595", "#ffffff", false)).toEqual(["lowContrast"]);
		expect(keys("#949494", "#ffffff", false)).toEqual([]);
		expect(keys("#ffffff", "#000000", true)).toEqual(["lightOnDark"]);
		expect(keys("#ff0000", "#ffffff", true)).toEqual(["redLight"]);
		expect(keys("#ff0000", "#ffffff", false)).toEqual([]);
		expect(contrastRatio({ fgColor: "#959595", bgColor: "#ffffff" })).toBe(2.9);
	});

	test("the ready pairs pass", () => {
		expect(
			Object.values(READY_COLOURS).flatMap((pair) =>
				colourWarnings(pair, true),
			),
		).toEqual([]);
	});

	test("a fix keeps the hue", () => {
		expect(
			mendColours({ fgColor: "#ff0000", bgColor: "#ffffff" }, true),
		).toEqual({ fgColor: "#930000", bgColor: "#ffffff" });
	});

	const hex = fc.stringMatching(/^#[0-9a-f]{6}$/);

	test.each([
		["QR", false],
		["DATA_MATRIX", false],
		["CODE_128", true],
	])("every fix passes and scans: %s", (format, linear) =>
		fc.assert(
			fc.asyncProperty(hex, hex, async (fgColor, bgColor) => {
				const mended = mendColours({ fgColor, bgColor }, linear);
				expect(colourWarnings(mended, linear)).toEqual([]);
				const svg = await svgOf(
					draftWith("text", { text: "Brand 42" }, format, {
						...mended,
						size: 256,
					}),
				);
				expect(await decodeSvg(svg, format)).toBe("Brand 42");
				if (!linear) return;
				const inRedLight = rasterise(
					svg.replace(/#(..)..../g, "#$1$1$1"),
				).asPng();
				expect(await decode(inRedLight, format)).toBe("Brand 42");
			}),
			seeded(80),
		),
	);

	test("hex is read as people type it", () => {
		expect(["#1E3A8A", " 1e3a8a ", "F0a", "#12", "red"].map(parseHex)).toEqual([
			"#1e3a8a",
			"#1e3a8a",
			"#ff00aa",
			null,
			null,
		]);
	});
});

test("French has every text, with the same values in it", () => {
	const slots = (texts) =>
		typeof texts === "string"
			? (texts.match(/\{\{.*?\}\}/g) ?? []).sort()
			: Object.fromEntries(
					Object.entries(texts).map(([key, text]) => [key, slots(text)]),
				);
	expect(slots(fr)).toEqual(slots(en));
});
