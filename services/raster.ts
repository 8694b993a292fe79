/** Offscreen pixel work on Skia. Reach it through `loadRaster`, never by import. */
import {
	AlphaType,
	ColorType,
	FilterMode,
	ImageFormat,
	MipmapMode,
	type SkCanvas,
	type SkImage,
	Skia,
	type SkShader,
	TileMode,
} from "@shopify/react-native-skia";
import type { GreyImage } from "@/codes/decode";
import { JPEG_QUALITY } from "@/constants/limits";
import type { Corners, PageFilter } from "@/types";
import { Failure } from "@/utils/failure";
import {
	flatSize,
	flattening,
	inPixels,
	type Size,
	shrunkTo,
} from "@/utils/geometry";

/** Marks a Skia object for disposal when the work ends, and gives it back. */
type Own = <T extends { dispose(): void }>(object: T | null) => T;

function withSkia<T>(
	bytes: Uint8Array,
	work: (image: SkImage, own: Own) => T,
): T {
	const owned: { dispose(): void }[] = [];
	const own: Own = (object) => {
		if (!object) throw new Failure("unreadable");
		owned.push(object);
		return object;
	};
	try {
		return work(
			own(Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes)))),
			own,
		);
	} finally {
		for (const object of owned.reverse()) object.dispose();
	}
}

/** A new image, white wherever `draw` leaves it clear. */
function paint(
	{ width, height }: Size,
	own: Own,
	draw: (canvas: SkCanvas) => void,
): SkImage {
	const surface = own(Skia.Surface.Make(width, height));
	const canvas = surface.getCanvas();
	canvas.clear(Skia.Color("white"));
	draw(canvas);
	return own(surface.makeImageSnapshot());
}

const sizeOf = (image: SkImage): Size => ({
	width: image.width(),
	height: image.height(),
});

/** The image as a shader, stretched over `size`. */
function stretched(image: SkImage, size: Size, own: Own): SkShader {
	const matrix = own(Skia.Matrix()).scale(
		size.width / image.width(),
		size.height / image.height(),
	);
	return own(
		image.makeShaderOptions(
			TileMode.Clamp,
			TileMode.Clamp,
			FilterMode.Linear,
			MipmapMode.Nearest,
			matrix,
		),
	);
}

/** The long side at which the paper's brightness is judged, and the widest ink there. */
const PAPER_SIDE = 320;
const INK_RADIUS = 5;

/** How bright the paper is at each place: the page with its ink closed over. */
function paperOf(page: SkImage, own: Own): SkImage {
	const size = shrunkTo(sizeOf(page), PAPER_SIDE);
	const brush = own(Skia.Paint());
	const spread = own(Skia.ImageFilter.MakeDilate(INK_RADIUS, INK_RADIUS, null));
	brush.setShader(stretched(page, size, own));
	brush.setImageFilter(
		own(Skia.ImageFilter.MakeErode(INK_RADIUS, INK_RADIUS, spread)),
	);
	return paint(size, own, (canvas) => canvas.drawPaint(brush));
}

// Both divide by the paper, which takes shadows out. The floor keeps a dark card dark.
const SHADERS: Record<Exclude<PageFilter, "original">, string> = {
	enhanced: `
		uniform shader page; uniform shader paper;
		half4 main(float2 at) {
			half3 light = paper.eval(at).rgb;
			half level = max(max(max(light.r, light.g), light.b), 0.35);
			return half4(saturate((page.eval(at).rgb / level - 0.2) / 0.72), 1);
		}`,
	bw: `
		uniform shader page; uniform shader paper;
		half4 main(float2 at) {
			half3 weights = half3(0.299, 0.587, 0.114);
			half share = dot(page.eval(at).rgb, weights) / max(dot(paper.eval(at).rgb, weights), 0.22);
			return half4(half3(saturate((share - 0.66) / 0.14)), 1);
		}`,
};

function filtered(page: SkImage, filter: PageFilter, own: Own): SkImage {
	if (filter === "original") return page;
	const size = sizeOf(page);
	const inputs = [
		own(
			page.makeShaderOptions(
				TileMode.Clamp,
				TileMode.Clamp,
				FilterMode.Nearest,
				MipmapMode.None,
			),
		),
		stretched(paperOf(page, own), size, own),
	];
	const brush = own(Skia.Paint());
	brush.setShader(
		own(
			own(Skia.RuntimeEffect.Make(SHADERS[filter])).makeShaderWithChildren(
				[],
				inputs,
			),
		),
	);
	return paint(size, own, (canvas) => canvas.drawPaint(brush));
}

/** What lies within the corners, flattened and filtered, as a JPEG no longer than `side`. */
export const flattenPage = (
	bytes: Uint8Array,
	corners: Corners,
	filter: PageFilter,
	side: number,
): Size & { jpeg: Uint8Array } =>
	withSkia(bytes, (image, own) => {
		const quad = inPixels(corners, sizeOf(image));
		const size = shrunkTo(flatSize(quad), side);
		const page = paint(size, own, (canvas) => {
			// As the shader's matrix: the canvas's would have to project the whole picture,
			// part of which can lie beyond the horizon.
			const matrix = own(Skia.Matrix(flattening(quad, size)));
			const brush = own(Skia.Paint());
			brush.setShader(
				own(
					image.makeShaderOptions(
						TileMode.Clamp,
						TileMode.Clamp,
						FilterMode.Linear,
						MipmapMode.None,
						matrix,
					),
				),
			);
			canvas.drawPaint(brush);
		});
		const jpeg = filtered(page, filter, own).encodeToBytes(
			ImageFormat.JPEG,
			JPEG_QUALITY * 100,
		);
		return { ...size, jpeg };
	});

/** A white border, which a tightly cropped code lacks. */
const BORDER = 24;

/** The picture in grey, `scale` times its size, on a border and turned a quarter if asked. */
export const greyImage = (
	bytes: Uint8Array,
	scale: number,
	turned: boolean,
): GreyImage =>
	withSkia(bytes, (image, own) => {
		const inner = {
			width: Math.ceil(image.width() * scale),
			height: Math.ceil(image.height() * scale),
		};
		const [across, down] = turned
			? [inner.height, inner.width]
			: [inner.width, inner.height];
		const size = { width: across + 2 * BORDER, height: down + 2 * BORDER };
		const brush = own(Skia.Paint());
		brush.setShader(stretched(image, inner, own));
		const rgba = paint(size, own, (canvas) => {
			canvas.translate(turned ? BORDER + across : BORDER, BORDER);
			if (turned) canvas.rotate(90, 0, 0);
			canvas.drawRect({ x: 0, y: 0, ...inner }, brush);
		}).readPixels(0, 0, {
			...size,
			colorType: ColorType.RGBA_8888,
			alphaType: AlphaType.Unpremul,
		});
		if (!rgba) throw new Failure("unreadable");
		const pixels = new Uint8ClampedArray(size.width * size.height);
		for (let at = 0, from = 0; at < pixels.length; at++, from += 4) {
			pixels[at] =
				((rgba[from] as number) +
					2 * (rgba[from + 1] as number) +
					(rgba[from + 2] as number)) >>
				2;
		}
		return { ...size, pixels };
	});
