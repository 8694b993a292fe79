/**
 * UPC-E and Codabar from the widths along one row. The library's UPC-E reader never
 * succeeds, and its Codabar reader needs a row with nothing else on it.
 * Bars are at the odd places of `runs`.
 */
import { upcECheckDigit } from "@/codes/checkDigit";

const total = (widths: number[]): number =>
	widths.reduce((sum, width) => sum + width, 0);

/** Module widths of the digits in odd parity. Even parity is the same, reversed. */
const ODD_DIGITS = [
	"3211",
	"2221",
	"2122",
	"1411",
	"1132",
	"1231",
	"1114",
	"1312",
	"1213",
	"3112",
];
const UPC_PATTERNS = [
	...ODD_DIGITS.map((digit) => Array.from(digit, Number)),
	...ODD_DIGITS.map((digit) => Array.from(digit, Number).reverse()),
];
/** The parities of the six digits spell the check digit. System 1 inverts them. */
const UPC_E_PARITIES = [
	"EEEOOO",
	"EEOEOO",
	"EEOOEO",
	"EEOOOE",
	"EOEEOO",
	"EOOEEO",
	"EOOOEE",
	"EOEOEO",
	"EOEOOE",
	"EOOEOE",
];
const UPC_E_RUNS = 33;
const UPC_E_MODULES = 51;

/** The place in `UPC_PATTERNS` of the nearest pattern, or -1 if none is near. */
function nearestDigit(widths: number[], module: number): number {
	const unit = total(widths) / 7;
	if (Math.abs(unit / module - 1) > 0.25) return -1;
	const errors = UPC_PATTERNS.map((pattern) =>
		total(
			pattern.map((modules, at) =>
				Math.abs((widths[at] ?? 0) / unit - modules),
			),
		),
	);
	const least = Math.min(...errors);
	return least < 1.6 ? errors.indexOf(least) : -1;
}

export function readUpcE(runs: number[]): string | null {
	for (let start = 1; start + UPC_E_RUNS < runs.length; start += 2) {
		const margin = Math.min(
			runs[start - 1] ?? 0,
			runs[start + UPC_E_RUNS] ?? 0,
		);
		if (margin < 3 * (runs[start] ?? 0)) continue;
		const symbol = runs.slice(start, start + UPC_E_RUNS);
		const module = total(symbol) / UPC_E_MODULES;
		const guards = [...symbol.slice(0, 3), ...symbol.slice(-6)];
		// Five clear modules: more than any space inside a longer code.
		if (margin < 5 * module || guards.some((width) => width > 1.8 * module))
			continue;
		const found = [3, 7, 11, 15, 19, 23].map((at) =>
			nearestDigit(symbol.slice(at, at + 4), module),
		);
		if (found.includes(-1)) continue;
		for (const system of [0, 1]) {
			const parities = found.map((place) =>
				place >= 10 === (system === 0) ? "E" : "O",
			);
			const body = system + found.map((place) => place % 10).join("");
			const check = upcECheckDigit(body);
			if (UPC_E_PARITIES[Number(check)] === parities.join(""))
				return body + check;
		}
	}
	return null;
}

/** Which of a character's seven bars and spaces are wide. */
const CODABAR: Record<string, string> = {
	"0000011": "0",
	"0000110": "1",
	"0001001": "2",
	"1100000": "3",
	"0010010": "4",
	"1000010": "5",
	"0100001": "6",
	"0100100": "7",
	"0110000": "8",
	"1001000": "9",
	"0001100": "-",
	"0011000": "$",
	"1000101": ":",
	"1010001": "/",
	"1010100": ".",
	"0010101": "+",
	"0011010": "A",
	"0101001": "B",
	"0001011": "C",
	"0001110": "D",
};

function codabarCharacter(widths: number[]): string | undefined {
	// Ink spreads, so bars are compared with bars and spaces with spaces.
	const limits = [0, 1].map((kind) => {
		const alike = widths.filter((_, at) => at % 2 === kind);
		const [narrow, wide] = [Math.min(...alike), Math.max(...alike)];
		return wide >= 1.6 * narrow && wide <= 5 * narrow
			? (narrow + wide) / 2
			: wide;
	});
	return CODABAR[
		widths.map((width, at) => Number(width > (limits[at % 2] ?? 0))).join("")
	];
}

export function readCodabar(runs: number[]): string | null {
	for (let start = 1; start + 7 < runs.length; start += 2) {
		const pitch = total(runs.slice(start, start + 7));
		if ((runs[start - 1] ?? 0) < pitch / 2) continue;
		let text = "";
		for (let at = start; at + 7 < runs.length; at += 8) {
			const widths = runs.slice(at, at + 7);
			const character = codabarCharacter(widths);
			if (!character || Math.abs(total(widths) / pitch - 1) > 0.4) break;
			text += character;
			if ((runs[at + 7] ?? 0) < pitch / 2) continue;
			if (/^[A-D][^A-D]{2,}[A-D]$/.test(text)) return text;
			break;
		}
	}
	return null;
}
