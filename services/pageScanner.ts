import type { ScanPages } from "./shapes";

/** Rejects where the scanner is missing, or on Android before its first-use download. */
export const scanPages: ScanPages = async (limit) => {
	// Importing it throws where its native module is absent.
	const { default: scanner } = await import(
		"react-native-document-scanner-plugin"
	);
	// iOS ignores the limit.
	const { scannedImages } = await scanner.scanDocument({
		maxNumDocuments: limit,
	});
	return scannedImages ?? [];
};
