import type { Corners, Point } from "@/types";

export type Size = { width: number; height: number };

export const FULL_FRAME: Corners = [
	{ x: 0, y: 0 },
	{ x: 1, y: 0 },
	{ x: 1, y: 1 },
	{ x: 0, y: 1 },
];

/** The same shape in whole pixels, with a long side of at most `side`. */
export function shrunkTo({ width, height }: Size, side: number): Size {
	const scale = Math.min(1, side / Math.max(width, height));
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}

export const isFullFrame = (corners: Corners): boolean =>
	corners.every(
		({ x, y }, at) => x === FULL_FRAME[at]?.x && y === FULL_FRAME[at]?.y,
	);

/** True if the corners run clockwise around a convex shape that has some area. */
export function isPageShape([a, b, c, d]: Corners): boolean {
	const turn = (from: Point, via: Point, to: Point): number =>
		(via.x - from.x) * (to.y - via.y) - (via.y - from.y) * (to.x - via.x);
	return (
		Math.min(turn(a, b, c), turn(b, c, d), turn(c, d, a), turn(d, a, b)) > 0.001
	);
}

export function inPixels(
	[a, b, c, d]: Corners,
	{ width, height }: Size,
): Corners {
	const place = ({ x, y }: Point): Point => ({ x: x * width, y: y * height });
	return [place(a), place(b), place(c), place(d)];
}

/** The size of the flattened page: the longer of each pair of opposite edges. */
export function flatSize([a, b, c, d]: Corners): Size {
	const length = (from: Point, to: Point): number =>
		Math.hypot(to.x - from.x, to.y - from.y);
	return {
		width: Math.max(length(a, b), length(d, c)),
		height: Math.max(length(a, d), length(b, c)),
	};
}

/** The row-major 3×3 perspective matrix that takes the corners to those of `size`. */
export function flattening(
	[p0, p1, p2, p3]: Corners,
	{ width, height }: Size,
): number[] {
	// First the map from the unit square to the corners: (a b c; d e f; g h 1).
	const skewX = p0.x - p1.x + p2.x - p3.x;
	const skewY = p0.y - p1.y + p2.y - p3.y;
	const area = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
	const g = (skewX * (p3.y - p2.y) - (p3.x - p2.x) * skewY) / area;
	const h = ((p1.x - p2.x) * skewY - skewX * (p1.y - p2.y)) / area;
	const [a, b, c] = [p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x];
	const [d, e, f] = [p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y];
	// Then its inverse, stretched to the size.
	const determinant = a * (e - f * h) - b * (d - f * g) + c * (d * h - e * g);
	return [
		...[e - f * h, c * h - b, b * f - c * e].map((cell) => cell * width),
		...[f * g - d, a - c * g, c * d - a * f].map((cell) => cell * height),
		...[d * h - e * g, b * g - a * h, a * e - b * d],
	].map((cell) => cell / determinant);
}
