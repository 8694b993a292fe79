// Metro bundles all 110 of bwip-js's encoders whichever are imported, which costs 1.4 MB.
// Expo's own tree shaking is experimental and would rewrite every native library too, so
// esbuild shakes this one file, which is plain JavaScript with no native side.
const path = require("node:path");
const { buildSync } = require("esbuild");
const { getDefaultConfig } = require("expo/metro-config");

const root = path.join(__dirname, "..");
const shaken = path.join(root, "codes/draw/bwip.ts");
const upstream = require(
	getDefaultConfig(root).transformer.babelTransformerPath,
);

module.exports = {
	...upstream,
	transform(file) {
		if (path.resolve(root, file.filename) !== shaken)
			return upstream.transform(file);
		const { outputFiles } = buildSync({
			entryPoints: [shaken],
			bundle: true,
			format: "esm",
			write: false,
		});
		return upstream.transform({ ...file, src: outputFiles[0].text });
	},
};
