import {
	channelLight,
	distance,
	lightRatio,
	luminance,
	type Rgb,
	toHex,
	toRgb,
	towardsGrey,
} from "@/utils/colour";
import type { Notice } from "./notice";

export type Colours = { fgColor: string; bgColor: string };

export const DEFAULT_COLOURS: Colours = {
	fgColor: "#000000",
	bgColor: "#ffffff",
};

/** Each passes all three rules with room to spare. */
export const READY_COLOURS = {
	classic: DEFAULT_COLOURS,
	navy: { fgColor: "#1e3a8a", bgColor: "#ffffff" },
	forest: { fgColor: "#14532d", bgColor: "#dcfce7" },
	plum: { fgColor: "#4c1d95", bgColor: "#fce7f3" },
	sun: { fgColor: "#1c1917", bgColor: "#fde047" },
} satisfies Record<string, Colours>;

const MIN_CONTRAST = 3;
const STEPS = 64;

const whiteLight = (fg: Rgb, bg: Rgb): number =>
	lightRatio(luminance(bg), luminance(fg));

/** Shop scanners shine red, so they see the red channel alone. */
const redLight = (fg: Rgb, bg: Rgb): number =>
	lightRatio(channelLight(bg[0]), channelLight(fg[0]));

const passes = (fg: Rgb, bg: Rgb, linear: boolean): boolean =>
	whiteLight(fg, bg) >= MIN_CONTRAST &&
	(!linear || redLight(fg, bg) >= MIN_CONTRAST);

/** The pair's darker and lighter colour, and whether the code is the lighter one. */
function byLightness({ fgColor, bgColor }: Colours): [Rgb, Rgb, boolean] {
	const fg = toRgb(fgColor);
	const bg = toRgb(bgColor);
	return whiteLight(fg, bg) < 1 ? [bg, fg, true] : [fg, bg, false];
}

/** Rounded down, so that a ratio shown as 3.0 is one that passes. */
export function contrastRatio(colours: Colours): number {
	const [dark, light] = byLightness(colours);
	return Math.floor(whiteLight(dark, light) * 10 + 1e-9) / 10;
}

/**
 * The nearest colours that pass every rule. Light on dark is swapped first; then the
 * code moves towards black and the background towards white, which keeps both hues.
 */
export function mendColours(colours: Colours, linear: boolean): Colours {
	const [dark, light] = byLightness(colours);
	let best = { cost: Number.POSITIVE_INFINITY, fg: dark, bg: light };
	// A lighter background never needs a darker code, so one walk covers every pair.
	let darkening = STEPS;
	const darkened = (step: number): Rgb => towardsGrey(dark, 0, step / STEPS);
	for (let lightening = 0; lightening <= STEPS; lightening++) {
		const bg = towardsGrey(light, 255, lightening / STEPS);
		while (darkening > 0 && passes(darkened(darkening - 1), bg, linear)) {
			darkening--;
		}
		const fg = darkened(darkening);
		const cost = distance(fg, dark) + distance(bg, light);
		if (cost < best.cost && passes(fg, bg, linear)) best = { cost, fg, bg };
	}
	return { fgColor: toHex(best.fg), bgColor: toHex(best.bg) };
}

export function colourWarnings(colours: Colours, linear: boolean): Notice[] {
	const [dark, light, inverted] = byLightness(colours);
	const keys: Notice["key"][] = [];
	if (whiteLight(dark, light) < MIN_CONTRAST) keys.push("lowContrast");
	if (inverted) keys.push("lightOnDark");
	if (linear && redLight(dark, light) < MIN_CONTRAST) keys.push("redLight");
	if (keys.length === 0) return [];
	const change = mendColours(colours, linear);
	return keys.map((key) => ({ key, fix: { key: "colours", change } }));
}
