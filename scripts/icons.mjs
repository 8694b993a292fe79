// Draws the app's icons from assets/icon.svg. Run it after changing that file.
import { readFileSync, writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";

const mark = readFileSync("assets/icon.svg", "utf8");

function draw(name, pixels, { margin = 0, background } = {}) {
	const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
	const svg = mark.replace("0 0 100 100", box);
	const image = new Resvg(svg, {
		background,
		fitTo: { mode: "width", value: pixels },
	});
	writeFileSync(`assets/${name}.png`, image.render().asPng());
}

draw("icon", 1024, { background: "#1d293d" });
draw("favicon", 48, { margin: -10, background: "#1d293d" });
// Android masks all but the middle of an adaptive icon and of a splash image.
draw("mark", 1024, { margin: 18 });
