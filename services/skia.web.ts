export async function startSkia(): Promise<void> {
	const { LoadSkiaWeb } = await import(
		"@shopify/react-native-skia/lib/module/web/LoadSkiaWeb"
	);
	await LoadSkiaWeb({ locateFile: (name) => `/engines/${name}` });
}
