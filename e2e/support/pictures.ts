/** Pictures for the camera and the gallery, drawn here so that none need be committed. */
import { writeFileSync } from "node:fs";
import { rasterise } from "../../tests/support/zxing";

const font = {
	loadSystemFonts: false,
	fontFiles: [
		require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
	],
	defaultFontFamily: "Inter",
};

export const picture = (width, height, body) =>
	rasterise(
		`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#fafafa"/>${body}</svg>`,
		{ font },
	);

/** Each line is its text, or its text and its size. */
export function textLines(lines, x = 80, top = 80) {
	let y = top;
	return lines
		.map((line) => {
			const [text, size = 40] = [line].flat();
			y += size * 1.7;
			return `<text x="${x}" y="${y}" font-size="${size}" fill="#222">${text}</text>`;
		})
		.join("");
}

export const printedPage = (lines, width = 1200, height = 1600) =>
	picture(width, height, textLines(lines)).asPng();

export const CARD = [
	["Ada Quill", 84],
	"Senior Designer",
	"Northtown Books Ltd",
	"Tel: +1 202 555 0143",
	"ada@example.com",
	"www.example.com",
	"12 Harbour Street, Northtown",
];

export const embedded = (png, x, y, width, height) =>
	`<image x="${x}" y="${y}" width="${width}" height="${height}" href="data:image/png;base64,${png.toString("base64")}"/>`;

/** Writes a grey video that shows the picture for ever. */
export function writeVideo(file, { width, height, pixels }) {
	const frame = Buffer.alloc(width * height * 1.5, 128);
	for (let at = 0; at < width * height; at++)
		frame[at] = 16 + (pixels[at * 4 + 1] * 219) / 255;
	const head = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
	writeFileSync(file, Buffer.concat([Buffer.from(head), frame]));
}
