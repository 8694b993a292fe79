import type { LoadRaster } from "./shapes";

export const loadRaster: LoadRaster = async () => {
	// Skia's module reads its WebAssembly as it is imported, so that comes first.
	const { LoadSkiaWeb } = await import(
		"@shopify/react-native-skia/lib/module/web/LoadSkiaWeb"
	);
	await LoadSkiaWeb({ locateFile: (name) => `/engines/${name}` });
	return import("./raster");
};
