import type { Figure } from "@/codes/figure";
import type { EcLevel, Format } from "@/codes/formats";
import { drawQr } from "./qr";

/** All that decides a code's modules. Colours and size do not. */
export type Encoding = {
	format: Format;
	value: string;
	ecLevel: EcLevel | null;
};

export const sameEncoding = (a: Encoding, b: Encoding): boolean =>
	a.value === b.value && a.format === b.format && a.ecLevel === b.ecLevel;

async function encode({ format, value, ecLevel }: Encoding): Promise<Figure> {
	if (format === "QR") return drawQr(value, ecLevel ?? "M");
	const { drawBarcode } = await import("./barcode");
	return drawBarcode(format, value);
}

let latest: { encoding: Encoding; figure: Promise<Figure> } | undefined;

/** Remembers the last code, so that its preview, Save and export share one encode. */
export function drawFigure(encoding: Encoding): Promise<Figure> {
	if (latest && sameEncoding(latest.encoding, encoding)) return latest.figure;
	const figure = encode(encoding);
	latest = { encoding, figure };
	figure.catch(() => {
		latest = undefined;
	});
	return figure;
}
