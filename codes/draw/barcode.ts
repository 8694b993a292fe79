import type { DrawingContext, RenderOptions } from "bwip-js/generic";
import type { Figure } from "@/codes/figure";
import type { Format } from "@/codes/formats";
import { symbologies } from "@/codes/symbologies";
import { isAscii } from "@/utils/text";
import * as bwip from "./bwip";

type BarcodeFormat = Exclude<Format, "QR">;
type Encoder = (
	options: RenderOptions,
	drawing: DrawingContext<string>,
) => string;

const encoders: Record<BarcodeFormat, Encoder> = {
	DATA_MATRIX: bwip.datamatrix,
	AZTEC: bwip.azteccode,
	PDF_417: bwip.pdf417,
	CODE_128: bwip.code128,
	CODE_39: bwip.code39,
	CODE_93: bwip.code93,
	CODABAR: bwip.rationalizedCodabar,
	EAN_13: bwip.ean13,
	EAN_8: bwip.ean8,
	UPC_A: bwip.upca,
	UPC_E: bwip.upce,
	ITF: bwip.interleaved2of5,
};

/** bwip-js units a bar module. Its lettering snaps to whole units, so 1 is too coarse. */
const SCALE = 4;
/** Clear modules above the bars and below the caption. */
const LINEAR_MARGIN = 6;

function drawMatrix(format: BarcodeFormat, value: string): Figure {
	const { quiet, shape } = symbologies[format];
	const [margin] = quiet;
	const unit = shape === "square" ? 2 : 1;
	const place = (length: number): number => length / unit + margin;
	const figure: Figure = { width: 0, height: 0, modules: "" };
	// ECI 26 declares UTF-8. With `parsefnc` on, a literal caret has to be doubled.
	const content = isAscii(value)
		? { text: value }
		: { text: `^ECI000026${value.replaceAll("^", "^^")}`, parsefnc: true };
	encoders[format](
		{ bcid: format, scale: 1, ...content },
		{
			...bwip.drawingSVG(),
			init(width, height) {
				figure.width = place(width) + margin;
				figure.height = place(height) + margin;
			},
			polygon(points) {
				const corners = points.map(([x, y]) => `${place(x)} ${place(y)}`);
				figure.modules += `M${corners.join("L")}z`;
			},
		},
	);
	return figure;
}

function drawLinear(format: BarcodeFormat, value: string): Figure {
	const { quiet, options } = symbologies[format];
	const bars: { x: number; width: number; top: number; bottom: number }[] = [];
	const whole = { width: 0, height: 0 };
	const lettering = bwip.drawingSVG();
	// Millimetres at 72 modules an inch: long codes stay about a sixth as tall as wide.
	const height = Math.max(22, value.length * 0.8);
	const svg = encoders[format](
		{
			bcid: format,
			text: value,
			scale: SCALE,
			includetext: true,
			height,
			...options,
		},
		{
			...lettering,
			init(width, tall) {
				Object.assign(whole, { width: width / SCALE, height: tall / SCALE });
				lettering.init(width, tall);
			},
			line(x, y0, _x, y1, width) {
				bars.push({
					x: (x - width / 2) / SCALE,
					width: width / SCALE,
					top: Math.round(Math.min(y0, y1) / SCALE) + LINEAR_MARGIN,
					bottom: Math.round(Math.max(y0, y1) / SCALE) + LINEAR_MARGIN,
				});
			},
		},
	);
	const first = Math.min(...bars.map((bar) => bar.x));
	const last = Math.max(...bars.map((bar) => bar.x + bar.width));
	// A caption may reach past the bars, and past their quiet zone.
	const left = Math.max(quiet[0], Math.ceil(first) + 2);
	const right = Math.max(quiet[1], Math.ceil(whole.width - last) + 2);
	const glyphs = svg.match(/ d="[^"]*/g) ?? [];
	return {
		width: left + Math.round(last - first) + right,
		height: Math.ceil(whole.height) + 2 * LINEAR_MARGIN,
		modules: bars
			.map(({ x, width, top, bottom }) => {
				return `M${Math.round(x - first) + left} ${top}h${width}V${bottom}h-${width}z`;
			})
			.join(""),
		caption: {
			path: glyphs.map((glyph) => glyph.slice(4)).join(""),
			transform: `translate(${left - first} ${LINEAR_MARGIN}) scale(${1 / SCALE})`,
		},
	};
}

export const drawBarcode = (format: BarcodeFormat, value: string): Figure =>
	symbologies[format].shape === "linear"
		? drawLinear(format, value)
		: drawMatrix(format, value);
