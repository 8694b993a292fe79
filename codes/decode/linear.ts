import type BinaryBitmap from "@zxing/library/es2015/core/BinaryBitmap";
import BitArray from "@zxing/library/es2015/core/common/BitArray";
import Code39Reader from "@zxing/library/es2015/core/oned/Code39Reader";
import Code93Reader from "@zxing/library/es2015/core/oned/Code93Reader";
import Code128Reader from "@zxing/library/es2015/core/oned/Code128Reader";
import EAN8Reader from "@zxing/library/es2015/core/oned/EAN8Reader";
import EAN13Reader from "@zxing/library/es2015/core/oned/EAN13Reader";
import ITFReader from "@zxing/library/es2015/core/oned/ITFReader";
import type OneDReader from "@zxing/library/es2015/core/oned/OneDReader";
import type { Format } from "@/codes/formats";
import { type Sighting, toSighting } from "@/codes/sighting";
import { symbologies } from "@/codes/symbologies";
import { orNull } from "./orNull";
import { readCodabar, readUpcE } from "./runs";

type RowReader = (row: BitArray, runs: number[]) => string | null;

const through =
	(reader: OneDReader): RowReader =>
	(row) =>
		orNull(() => reader.decodeRow(0, row).getText());

// UPC-A is read as EAN-13 with a leading zero.
const readers: [Format, RowReader][] = [
	["EAN_13", through(new EAN13Reader())],
	["EAN_8", through(new EAN8Reader())],
	["CODE_128", through(new Code128Reader())],
	["CODE_39", through(new Code39Reader())],
	["CODE_93", through(new Code93Reader())],
	["ITF", through(new ITFReader())],
	["UPC_E", (_, runs) => readUpcE(runs)],
	["CODABAR", (_, runs) => readCodabar(runs)],
];

const ROWS = 96;
/** The shortest code, Codabar with two characters, has 31 bars and spaces. */
const MIN_RUNS = 25;

/** Widths of alternating spaces and bars, starting with a space that may be empty. */
function runsOf(row: BitArray): number[] {
	const runs: number[] = [];
	for (let at = 0; at < row.getSize(); ) {
		const next =
			runs.length % 2 === 0 ? row.getNextSet(at) : row.getNextUnset(at);
		runs.push(next - at);
		at = next;
	}
	return runs;
}

/** Reads rows from the middle outwards. Two must agree: some formats have no checksum. */
export function readLinear(bitmap: BinaryBitmap): Sighting | null {
	const height = bitmap.getHeight();
	const step = Math.max(1, Math.floor(height / ROWS));
	const seen = new Set<string>();
	for (let turn = 0; ; turn++) {
		const y =
			(height >> 1) + step * Math.ceil(turn / 2) * (turn % 2 === 0 ? 1 : -1);
		if (y < 0 || y >= height) return null;
		const row = orNull(() =>
			bitmap.getBlackRow(y, new BitArray(bitmap.getWidth())),
		);
		for (let side = 0; row && side < 2; side++) {
			const runs = runsOf(row);
			if (runs.length < MIN_RUNS) break;
			for (const [format, read] of readers) {
				const data = read(row, runs);
				if (!data) continue;
				const key = `${format} ${data}`;
				if (seen.has(key))
					return toSighting({ type: symbologies[format].camera, data });
				seen.add(key);
				break;
			}
			row.reverse();
		}
	}
}
