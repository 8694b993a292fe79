export type Rgb = readonly [number, number, number];

/** `#rrggbb` from 3 or 6 hex digits in any case, with or without `#`; else null. */
export function parseHex(typed: string): string | null {
	const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(
		typed.trim().toLowerCase(),
	)?.[1];
	if (!digits) return null;
	return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

export function toRgb(hex: string): Rgb {
	const value = Number.parseInt(hex.slice(1), 16);
	return [value >> 16, (value >> 8) & 255, value & 255];
}

export const toHex = (rgb: Rgb): string =>
	`#${rgb.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;

/** The light that one sRGB channel gives off, from 0 to 1. */
export function channelLight(channel: number): number {
	const share = channel / 255;
	return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
}

/** WCAG relative luminance. */
export const luminance = ([red, green, blue]: Rgb): number =>
	0.2126 * channelLight(red) +
	0.7152 * channelLight(green) +
	0.0722 * channelLight(blue);

/** WCAG contrast, below 1 when `light` is in fact the darker of the two. */
export const lightRatio = (light: number, dark: number): number =>
	(light + 0.05) / (dark + 0.05);

/** The colour moved `share` of the way to a grey, which keeps its hue. */
export function towardsGrey(rgb: Rgb, grey: number, share: number): Rgb {
	const mix = (channel: number): number =>
		Math.round(channel + (grey - channel) * share);
	return [mix(rgb[0]), mix(rgb[1]), mix(rgb[2])];
}

export const distance = (a: Rgb, b: Rgb): number =>
	Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
