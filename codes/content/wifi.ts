import { z } from "zod/v3";
import type { Notice } from "@/codes/notice";
import { characterCount, utf8Length } from "@/utils/text";
import { firstValue, readKeyed } from "./escaped";
import { type Content, checked, type Line, REQUIRED, report } from "./shape";

const SECURITIES = ["WPA", "WEP", "nopass"] as const;
const MAX_NAME = 32;
/** 40, 104, 128 and 232 bits, as characters or as hex digits. */
const WEP_KEY =
	/^([ -~]{5}|[ -~]{13}|[ -~]{16}|[ -~]{29}|[\da-f]{10}|[\da-f]{26}|[\da-f]{32}|[\da-f]{58})$/i;

type Wifi = {
	ssid: string;
	security: (typeof SECURITIES)[number];
	password: string;
	hidden: boolean;
};

const escapeValue = (value: string): string =>
	value.replace(/[\\;,:"]/g, "\\$&");

function checkName(name: string): Notice | null {
	const length = characterCount(name);
	if (length === 0) return REQUIRED;
	return length > MAX_NAME ? { key: "ssidLength", values: { length } } : null;
}

function checkPassword({ security, password }: Wifi): Notice | null {
	if (security === "nopass") return null;
	const length = characterCount(password);
	if (security === "WEP") return length === 0 ? REQUIRED : null;
	if (length >= 8 && length <= 63) return null;
	return { key: "wpaLength", values: { length }, unfinished: length < 8 };
}

/** WPA2, WPA3 and SAE all count as WPA. A password without a type does too. */
function securityOf(type: string, password: string): Wifi["security"] {
	if (/^wep$/i.test(type)) return "WEP";
	if (/^(nopass|none|open)$/i.test(type)) return "nopass";
	return type || password ? "WPA" : "nopass";
}

export const wifi: Content<Wifi> = {
	icon: "Wifi",
	fields: [
		{ name: "ssid", label: "ssid", input: "exact" },
		{ name: "security", label: "security", choices: SECURITIES },
		{
			name: "password",
			label: "password",
			input: "secret",
			shownWhen: (fields) => fields.security !== "nopass",
		},
		{ name: "hidden", label: "hidden" },
	],
	blank: { ssid: "", security: "WPA", password: "", hidden: false },
	schema: z
		.object({
			ssid: checked(checkName),
			security: z.enum(SECURITIES),
			password: z.string(),
			hidden: z.boolean(),
		})
		.superRefine((fields, context) =>
			report(context, checkPassword(fields), "password"),
		),
	write({ ssid, security, password, hidden }) {
		const secret = security === "nopass" ? "" : `P:${escapeValue(password)};`;
		return `WIFI:S:${escapeValue(ssid)};T:${security};${secret}${hidden ? "H:true;" : ""};`;
	},
	read(raw) {
		const lookup = readKeyed(raw, "wifi:");
		const ssid = lookup && firstValue(lookup, "S");
		if (!lookup || !ssid) return null;
		const password = firstValue(lookup, "P");
		const security = securityOf(firstValue(lookup, "T"), password);
		return {
			ssid,
			security,
			password: security === "nopass" ? "" : password,
			hidden: /^true$/i.test(firstValue(lookup, "H")),
		};
	},
	title: (fields) => fields.ssid,
	lines({ ssid, security, password, hidden }) {
		const lines: Line[] = [
			{ label: "ssid", text: ssid },
			{ label: "password", text: password, secret: true },
			{ label: "security", choice: security },
		];
		return hidden ? [...lines, { label: "hidden", choice: "yes" }] : lines;
	},
	warnings({ ssid, security, password }) {
		const warnings: Notice[] = [];
		const bytes = utf8Length(ssid);
		if (bytes > MAX_NAME) {
			warnings.push({ key: "ssidBytes", values: { bytes }, field: "ssid" });
		}
		if (security === "WEP" && !WEP_KEY.test(password)) {
			const values = { length: characterCount(password) };
			warnings.push({ key: "wepLength", values, field: "password" });
		}
		return warnings;
	},
	// Nothing is trimmed, and a space at either end cannot be seen.
	notes: (fields) =>
		(["ssid", "password"] as const)
			.filter((field) => fields[field] !== fields[field].trim())
			.map((field): Notice => ({ key: "edgeSpace", field })),
	offer: ({ password }) =>
		password ? { kind: "copyPassword", password } : null,
};
