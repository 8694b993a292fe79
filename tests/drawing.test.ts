import fc from "fast-check";
import { assess } from "@/codes/assess";
import { drawFigure } from "@/codes/draw";
import { pixelSize } from "@/codes/figure";
import { EC_LEVELS, FORMATS, SIZES } from "@/codes/formats";
import { symbologies } from "@/codes/symbologies";
import {
	ASCII,
	anyDraft,
	CODE_39,
	draftWith,
	seeded,
	svgOf,
	textOf,
} from "./support/drafts";
import { asRead, decodeSvg, rasterise } from "./support/zxing";

async function expectToScan(draft) {
	const { format, value } = assess(draft).encoding ?? {};
	expect(await decodeSvg(await svgOf(draft), format)).toBe(
		asRead(value, format),
	);
}

const sample = (alphabet, length) =>
	fc.sample(textOf(alphabet, length, length), seeded(1))[0];

test.each(FORMATS)("%s scans as what was typed", (format) =>
	fc.assert(
		fc.asyncProperty(anyDraft(format), (draft) =>
			expectToScan({ ...draft, size: 256 }),
		),
		seeded(25),
	),
);

describe("the longest content", () => {
	test.each(EC_LEVELS)("QR at level %s", async (ecLevel) => {
		const text = sample(ASCII, { L: 2953, M: 2331, Q: 1663, H: 1273 }[ecLevel]);
		await expectToScan(
			draftWith("text", { text }, "QR", { ecLevel, size: 256 }),
		);
		expect(
			assess(draftWith("text", { text: `${text}x` }, "QR", { ecLevel }))
				.encoding,
		).toBeNull();
	});

	test.each([
		["DATA_MATRIX", 1555, 1550],
		["AZTEC", 1800, 1800],
		["PDF_417", 1000, 1000],
	])("%s, in ASCII and beyond", async (format, asciiLimit, limit) => {
		const padded = (text) => text + "~".repeat(limit - Buffer.byteLength(text));
		const mixed = fc.sample(
			textOf(["aé", "Z€", "1😀"], (limit / 5) | 0, (limit / 5) | 0),
			seeded(1),
		)[0];
		for (const text of [
			sample(ASCII, asciiLimit),
			padded(sample("éжß", limit >> 1)),
			padded(mixed),
		]) {
			await expectToScan(draftWith("text", { text }, format, { size: 256 }));
		}
		expect(
			assess(draftWith("text", { text: "x".repeat(asciiLimit + 1) }, format))
				.problems[0].key,
		).toBe("tooManyBytes");
	});

	test.each([
		["CODE_128", ASCII],
		["CODE_128", "0123456789"],
		["CODE_39", CODE_39],
		["CODE_93", CODE_39],
		["CODABAR", "0123456789-$"],
		["ITF", "0123456789"],
	])("%s", async (format, alphabet) => {
		await expectToScan(
			draftWith("text", { text: sample(alphabet, 80) }, format, { size: 256 }),
		);
		expect(
			assess(draftWith("text", { text: sample(alphabet, 82) }, format))
				.problems[0].key,
		).toBe("tooManyCharacters");
	});
});

test.each(FORMATS)(
	"%s is opaque, sharp, and has its quiet zone",
	async (format) => {
		const [draft] = fc.sample(anyDraft(format), seeded(1));
		const figure = await drawFigure(assess(draft).encoding);
		const { width, height, pixels } = rasterise(await svgOf(draft));
		const scale = width / figure.width;
		const y = Math.floor(height * 0.4);
		const row = Array.from(
			{ length: width },
			(_, x) => pixels[(y * width + x) * 4],
		);
		const [left, right] = {
			QR: [4, 4],
			EAN_13: [11, 7],
			EAN_8: [7, 7],
			UPC_A: [9, 9],
			UPC_E: [9, 7],
			DATA_MATRIX: [1, 1],
			AZTEC: [0, 0],
			PDF_417: [2, 2],
		}[format] ?? [10, 10];

		expect(Number.isInteger(scale)).toBe(true);
		expect(new Set(row)).toEqual(new Set([0, 255]));
		expect(row.indexOf(0)).toBeGreaterThanOrEqual(left * scale);
		expect(width - 1 - row.lastIndexOf(0)).toBeGreaterThanOrEqual(
			right * scale,
		);
		expect(pixels.every((byte, at) => at % 4 !== 3 || byte === 255)).toBe(true);
		expect(Boolean(figure.caption?.path)).toBe(
			symbologies[format].shape === "linear",
		);
	},
);

test("a PNG comes as near its size as whole pixels allow, with two a module at least", () => {
	const widths = (modules) =>
		SIZES.map((size) => pixelSize({ width: modules, height: 20 }, size).width);
	expect(widths(29)).toEqual([261, 522, 1015, 2059]);
	expect(widths(185)).toEqual([370, 555, 1110, 2035]);
});
