// The package's encoder, without its component: that one encodes again for each size,
// hides the module count, and cuts its width to whole points, which blurs modules.
import genMatrix from "react-native-qrcode-svg/src/genMatrix";
import type { Figure } from "@/codes/figure";
import type { EcLevel } from "@/codes/formats";
import { symbologies } from "@/codes/symbologies";

export function drawQr(value: string, level: EcLevel): Figure {
	// One segment. Given a string, the encoder's splitter drops U+2028 and U+2029.
	const rows = genMatrix([{ data: value }], level);
	const [quiet] = symbologies.QR.quiet;
	let modules = "";
	rows.forEach((row, y) => {
		for (let x = row.indexOf(1); x >= 0; ) {
			const gap = row.indexOf(0, x);
			const run = (gap < 0 ? row.length : gap) - x;
			modules += `M${x + quiet} ${y + quiet}h${run}v1h-${run}z`;
			x = row.indexOf(1, x + run);
		}
	});
	const side = rows.length + 2 * quiet;
	return { width: side, height: side, modules };
}
