import { shortenUpcA } from "./checkDigit";
import { FORMATS, type Format } from "./formats";
import { symbologies } from "./symbologies";

/** A result as expo-camera gives it, which differs from its declared type by platform. */
export type CameraResult = {
	type: string | number;
	data?: string | null;
	raw?: string | null;
};

export type Sighting = { format: Format; value: string };

export const CAMERA_TYPES = FORMATS.map((format) => symbologies[format].camera);

/** Our format and value for any platform's result. Null if it holds nothing usable. */
export function toSighting({ type, data, raw }: CameraResult): Sighting | null {
	const format = FORMATS.find(
		(each) =>
			symbologies[each].camera === type ||
			symbologies[each].aliases.includes(type),
	);
	// Android's `data` is display text, without a Wi-Fi code's syntax. Its live results,
	// the ones with both a named type and `raw`, spell a missing value "null".
	const rawIsMissing = raw === "null" && typeof type === "string";
	const value = rawIsMissing ? (data === "null" ? null : data) : (raw ?? data);
	if (!format || !value) return null;

	// UPC-A is EAN-13 with a leading zero, which iOS drops and the web's decoder keeps.
	if ((format === "EAN_13" || format === "UPC_A") && /^0?\d{12}$/.test(value)) {
		return { format: "UPC_A", value: value.slice(-12) };
	}
	// The web's decoder expands UPC-E.
	if (format === "UPC_E" && value.length >= 12) {
		return { format, value: shortenUpcA(value.slice(-12)) ?? value };
	}
	return { format, value };
}
