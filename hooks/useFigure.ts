import { useEffect, useRef, useState } from "react";
import { drawFigure, type Encoding, sameEncoding } from "@/codes/draw";
import type { Figure } from "@/codes/figure";

/** A null figure means that the encoder refused. */
export type Drawn = { encoding: Encoding; figure: Figure | null };

/**
 * Draws once the encoding has been still for `delay` ms. Until then it gives the code
 * before, marked stale, so that the preview does not blink between keystrokes.
 */
export function useFigure(
	encoding: Encoding | null,
	delay = 0,
): { drawn: Drawn | null; stale: boolean } {
	const [drawn, setDrawn] = useState<Drawn | null>(null);
	const steady = useRef(encoding);
	if (!encoding || !steady.current || !sameEncoding(encoding, steady.current)) {
		steady.current = encoding;
	}
	const wanted = steady.current;

	useEffect(() => {
		if (!wanted) {
			setDrawn(null);
			return;
		}
		let current = true;
		const timer = setTimeout(async () => {
			const figure = await drawFigure(wanted).catch(() => null);
			if (current) setDrawn({ encoding: wanted, figure });
		}, delay);
		return () => {
			current = false;
			clearTimeout(timer);
		};
	}, [wanted, delay]);

	return { drawn: wanted && drawn, stale: drawn?.encoding !== wanted };
}
