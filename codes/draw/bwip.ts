// The build replaces this file with just the code that these need: see config/shake.js.
export {
	azteccode,
	code39,
	code93,
	code128,
	datamatrix,
	drawingSVG,
	ean8,
	ean13,
	interleaved2of5,
	pdf417,
	rationalizedCodabar,
	upca,
	upce,
} from "bwip-js/generic";
