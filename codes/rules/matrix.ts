import { EC_LEVELS, type EcLevel } from "@/codes/formats";
import type { Rule } from "./verdict";

export const QR_BYTES: Record<EcLevel, number> = {
	L: 2953,
	M: 2331,
	Q: 1663,
	H: 1273,
};

export const withinBytes =
	(limit: number): Rule =>
	({ text, bytes }, label) =>
		bytes <= limit
			? { value: text }
			: { problem: { key: "tooManyBytes", values: { label, limit, bytes } } };

export const qrRule: Rule = (candidate, label) => {
	const { bytes, ecLevel } = candidate;
	const best = EC_LEVELS.filter((level) => bytes <= QR_BYTES[level]).pop();
	if (!best || bytes <= QR_BYTES[ecLevel]) {
		return withinBytes(QR_BYTES.L)(candidate, label);
	}
	return {
		problem: {
			key: "tooManyBytesAtLevel",
			values: { level: ecLevel, limit: QR_BYTES[ecLevel], bytes },
			fix: {
				key: "level",
				values: { level: best },
				change: { format: "QR", ecLevel: best },
			},
		},
	};
};
