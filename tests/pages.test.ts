import fc from "fast-check";
import { flattenPage } from "@/services/raster";
import { FULL_FRAME, flattening, isPageShape } from "@/utils/geometry";
import { seeded } from "./support/drafts";
import { rasterise } from "./support/zxing";

const picture = (width, height, body) =>
	new Uint8Array(
		rasterise(
			`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
		).asPng(),
	);

/** Gives the grey level at a place, in fractions of the page. */
function greys({ jpeg, width, height }) {
	const pixels = CanvasKit.MakeImageFromEncoded(jpeg).readPixels(0, 0, {
		width,
		height,
		colorType: CanvasKit.ColorType.RGBA_8888,
		alphaType: CanvasKit.AlphaType.Unpremul,
		colorSpace: CanvasKit.ColorSpace.SRGB,
	});
	return (x, y) =>
		pixels[(Math.floor(y * height) * width + Math.floor(x * width)) * 4 + 1];
}

test("any page shape's corners land on the page's corners", () => {
	const share = fc
		.integer({ min: 0, max: 100 })
		.map((percent) => percent / 100);
	const point = fc.record({ x: share, y: share });
	fc.assert(
		fc.property(
			fc.tuple(point, point, point, point).filter(isPageShape),
			(corners) => {
				const [a, b, c, d, e, f, g, h, i] = flattening(corners, {
					width: 1,
					height: 1,
				});
				corners.forEach(({ x, y }, at) => {
					const depth = g * x + h * y + i;
					expect((a * x + b * y + c) / depth).toBeCloseTo(FULL_FRAME[at].x);
					expect((d * x + e * y + f) / depth).toBeCloseTo(FULL_FRAME[at].y);
				});
			},
		),
		seeded(100),
	);
});

test("crossed, mirrored and collapsed corners are no page", () => {
	const [a, b, c, d] = FULL_FRAME;
	expect(
		[
			[a, b, c, d],
			[a, c, b, d],
			[b, a, d, c],
			[a, a, c, d],
		].map(isPageShape),
	).toEqual([true, false, false, false]);
});

test("the warp is a perspective one: the diagonals cross at the page's centre", () => {
	// They cross at y = 260. A warp that only stretched would put the centre at 400.
	const photo = picture(
		1000,
		800,
		'<rect width="1000" height="800"/><path d="M350 140H650L1000 660H0z" fill="#fff"/><circle cx="500" cy="260" r="12"/>',
	);
	const corners = [
		{ x: 0.35, y: 0.175 },
		{ x: 0.65, y: 0.175 },
		{ x: 1, y: 0.825 },
		{ x: 0, y: 0.825 },
	];
	const grey = greys(flattenPage(photo, corners, "original", 2000));
	expect(grey(0.5, 0.5)).toBeLessThan(40);
	for (const [x, y] of [
		[0.02, 0.02],
		[0.98, 0.02],
		[0.98, 0.98],
		[0.02, 0.98],
		[0.5, 0.3],
	])
		expect(grey(x, y)).toBeGreaterThan(215);
});

test.each(["bw", "enhanced"])(
	"%s keeps ink and paper apart under a hard shadow",
	(filter) => {
		// The shadowed paper is darker than the lit ink, so no single threshold could do it.
		const photo = picture(
			1000,
			1000,
			'<rect width="1000" height="1000" fill="#f0f0f0"/><path d="M100 495h800v10H100z" fill="#707070"/><rect x="500" width="500" height="1000" opacity="0.6"/>',
		);
		const grey = greys(flattenPage(photo, FULL_FRAME, filter, 2000));
		for (const x of [0.2, 0.48, 0.52, 0.8]) {
			expect(grey(x, 0.3)).toBeGreaterThan(235);
			expect(grey(x, 0.5)).toBeLessThan(filter === "bw" ? 30 : 110);
		}
	},
);

test("a page is a JPEG of at most 2,000 px, and what was clear is white", () => {
	const page = flattenPage(
		picture(2500, 500, ""),
		FULL_FRAME,
		"original",
		2000,
	);
	expect(page).toMatchObject({ width: 2000, height: 400 });
	expect([...page.jpeg.slice(0, 2)]).toEqual([0xff, 0xd8]);
	expect(greys(page)(0.5, 0.5)).toBe(255);
});
