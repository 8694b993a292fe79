import AztecReader from "@zxing/library/es2015/core/aztec/AztecReader";
import AztecDecoder from "@zxing/library/es2015/core/aztec/decoder/Decoder";
import type BinaryBitmap from "@zxing/library/es2015/core/BinaryBitmap";
import DecodeHintType from "@zxing/library/es2015/core/DecodeHintType";
import DataMatrixReader from "@zxing/library/es2015/core/datamatrix/DataMatrixReader";
import PDF417Reader from "@zxing/library/es2015/core/pdf417/PDF417Reader";
import QRCodeReader from "@zxing/library/es2015/core/qrcode/QRCodeReader";
import type Reader from "@zxing/library/es2015/core/Reader";
import StringEncoding from "@zxing/library/es2015/core/util/StringEncoding";
import type { Format } from "@/codes/formats";
import type { Sighting } from "@/codes/sighting";
import { orNull } from "./orNull";

// The library ignores ECI outside QR, and asks TextDecoder for character sets that
// phones lack. So it is made to give one character a byte, and `asText` does the rest.
StringEncoding.customDecoder = (bytes, name) => {
	if (!/^(ISO-?8859[-_]1|UTF-?8|(US-)?ASCII)$/i.test(name))
		throw new Error("Character set");
	return Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
};

// Its Aztec reader loses its place at an ECI mark: ten zero bits, a digit count, digits.
const aztec = AztecDecoder as unknown as {
	getEncodedData(bits: boolean[]): string;
};
const readAztecBits = aztec.getEncodedData;
aztec.getEncodedData = (bits) => {
	if (bits.slice(0, 10).some(Boolean)) return readAztecBits(bits);
	const digits = bits
		.slice(10, 13)
		.reduce((sum, bit) => sum * 2 + Number(bit), 0);
	return readAztecBits(bits.slice(13 + 4 * digits));
};

/** UTF-8 where the bytes are that; otherwise Latin-1, which is the formats' default. */
function asText(bytes: string, format: Format): string {
	// Its Data Matrix reader passes on the number of ECI 26 as a character.
	const body =
		format === "DATA_MATRIX" && bytes.startsWith("\u001a")
			? bytes.slice(1)
			: bytes;
	const codes = Uint8Array.from(body, (byte) => byte.charCodeAt(0));
	return (
		orNull(() => new TextDecoder("utf-8", { fatal: true }).decode(codes)) ??
		body
	);
}

const readers: [Format, Reader][] = [
	["QR", new QRCodeReader()],
	["DATA_MATRIX", new DataMatrixReader()],
	["AZTEC", new AztecReader()],
	["PDF_417", new PDF417Reader()],
];

const common: [DecodeHintType, unknown][] = [
	[DecodeHintType.TRY_HARDER, true],
	[DecodeHintType.CHARACTER_SET, "ISO-8859-1"],
];
/** For photographs, then for files that hold a code and nothing else. */
const attempts = [
	new Map(common),
	new Map([...common, [DecodeHintType.PURE_BARCODE, true]]),
];

export function readMatrix(bitmap: BinaryBitmap): Sighting | null {
	for (const hints of attempts) {
		for (const [format, reader] of readers) {
			const bytes = orNull(() => reader.decode(bitmap, hints).getText());
			if (bytes) return { format, value: asText(bytes, format) };
		}
	}
	return null;
}
