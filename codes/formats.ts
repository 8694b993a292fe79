export const FORMATS = [
	"QR",
	"DATA_MATRIX",
	"AZTEC",
	"PDF_417",
	"CODE_128",
	"CODE_39",
	"CODE_93",
	"CODABAR",
	"EAN_13",
	"EAN_8",
	"UPC_A",
	"UPC_E",
	"ITF",
] as const;

export type Format = (typeof FORMATS)[number];

export const RETAIL_FORMATS = ["EAN_13", "EAN_8", "UPC_A", "UPC_E"] as const;

export const EC_LEVELS = ["L", "M", "Q", "H"] as const;

export type EcLevel = (typeof EC_LEVELS)[number];

/** PNG sizes on offer, in pixels on the long side. */
export const SIZES = [256, 512, 1024, 2048] as const;
