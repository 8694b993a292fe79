import type { Format } from "./formats";
import {
	codabarRule,
	code39Rule,
	code93Rule,
	code128Rule,
	itfRule,
} from "./rules/linear";
import { QR_BYTES, qrRule, withinBytes } from "./rules/matrix";
import { ean13Rule, gs1Rule, upcERule } from "./rules/retail";
import type { Candidate, Rule } from "./rules/verdict";

type CameraName =
	| "qr"
	| "datamatrix"
	| "aztec"
	| "pdf417"
	| "codabar"
	| "itf14"
	| `code${128 | 39 | 93}`
	| `ean${13 | 8}`
	| `upc_${"a" | "e"}`;

export type Symbology = {
	label: string;
	/** Linear and stacked codes are wide; the rest are square. */
	shape: "square" | "stacked" | "linear";
	/** expo-camera's name for it. */
	camera: CameraName;
	/** Other names under which a platform reports it. */
	aliases: readonly (string | number)[];
	/** Clear modules to the left and right. A 2D code has as many above and below. */
	quiet: readonly [number, number];
	/** Options for bwip-js, beside the text. */
	options?: Record<string, boolean | number>;
	byteLimit?: (candidate: Candidate) => number;
	rule: Rule;
};

/** Text beyond ASCII also needs room for its ECI mark. */
function holding(
	ascii: number,
	other = ascii,
): Pick<Symbology, "byteLimit" | "rule"> {
	const byteLimit = ({ text, bytes }: Candidate): number =>
		bytes === text.length ? ascii : other;
	return {
		byteLimit,
		rule: (candidate, label) =>
			withinBytes(byteLimit(candidate))(candidate, label),
	};
}

// Numeric aliases are ML Kit's, from Android's gallery. Dotted ones are AVFoundation's.
// Byte limits are the most that reads back whatever the content.
export const symbologies: Record<Format, Symbology> = {
	QR: {
		label: "QR",
		shape: "square",
		camera: "qr",
		aliases: [256, "org.iso.QRCode"],
		quiet: [4, 4],
		byteLimit: ({ ecLevel }) => QR_BYTES[ecLevel],
		rule: qrRule,
	},
	DATA_MATRIX: {
		label: "Data Matrix",
		shape: "square",
		camera: "datamatrix",
		aliases: [16],
		quiet: [2, 2],
		...holding(1555, 1550),
	},
	AZTEC: {
		label: "Aztec",
		shape: "square",
		camera: "aztec",
		aliases: [4096, "aztec_code"],
		quiet: [2, 2],
		...holding(1800),
	},
	PDF_417: {
		label: "PDF417",
		shape: "stacked",
		camera: "pdf417",
		aliases: [2048, "org.iso.PDF417", "compact_pdf417"],
		quiet: [2, 2],
		...holding(1000),
	},
	CODE_128: {
		label: "Code 128",
		shape: "linear",
		camera: "code128",
		aliases: [1],
		quiet: [10, 10],
		options: { textsize: 8 },
		rule: code128Rule,
	},
	CODE_39: {
		label: "Code 39",
		shape: "linear",
		camera: "code39",
		aliases: [
			2,
			"org.iso.Code39",
			"org.iso.Code39Mod43",
			"code_39_standard",
			"code_39_extended",
		],
		quiet: [10, 10],
		options: { hidestars: true },
		rule: code39Rule,
	},
	CODE_93: {
		label: "Code 93",
		shape: "linear",
		camera: "code93",
		aliases: [4],
		quiet: [10, 10],
		// Its two check characters are mandatory. On Code 39 and ITF this changes the value.
		options: { includecheck: true },
		rule: code93Rule,
	},
	CODABAR: {
		label: "Codabar",
		shape: "linear",
		camera: "codabar",
		aliases: [8, "Codabar"],
		quiet: [10, 10],
		rule: codabarRule,
	},
	EAN_13: {
		label: "EAN-13",
		shape: "linear",
		camera: "ean13",
		aliases: [32, "isbn"],
		quiet: [11, 7],
		rule: ean13Rule,
	},
	EAN_8: {
		label: "EAN-8",
		shape: "linear",
		camera: "ean8",
		aliases: [64],
		quiet: [7, 7],
		rule: gs1Rule(8),
	},
	UPC_A: {
		label: "UPC-A",
		shape: "linear",
		camera: "upc_a",
		aliases: [512],
		quiet: [9, 9],
		rule: gs1Rule(12),
	},
	UPC_E: {
		label: "UPC-E",
		shape: "linear",
		camera: "upc_e",
		aliases: [1024],
		quiet: [9, 7],
		rule: upcERule,
	},
	ITF: {
		label: "ITF",
		shape: "linear",
		camera: "itf14",
		aliases: [128, "itf_14"],
		quiet: [10, 10],
		rule: itfRule,
	},
};
