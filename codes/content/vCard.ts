import { percentDecode, splitOnce } from "@/utils/text";
import { type Lookup, splitEscaped } from "./escaped";

export const escapeVCard = (value: string): string =>
	value.replace(/[\\;,]/g, "\\$&").replace(/\r\n?|\n/g, "\\n");

export const unescapeVCard = (value: string): string =>
	value.replace(/\\([\s\S])/g, (_, letter: string) =>
		letter === "n" || letter === "N" ? "\n" : letter,
	);

/** The components of a structured value such as N or ADR. */
export const components = (value: string): string[] =>
	splitEscaped(value, ";").map((part) => unescapeVCard(part).trim());

const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

function decodeQuotedPrintable(value: string, parameters: string): string {
	if (/CHARSET=(ISO-8859-1|WINDOWS-1252)/i.test(parameters)) {
		return value.replace(/=([0-9a-f]{2})/gi, (_, hex: string) =>
			String.fromCharCode(Number.parseInt(hex, 16)),
		);
	}
	return percentDecode(
		value.replaceAll("%", "%25").replace(/=(?=[0-9a-f]{2})/gi, "%"),
	);
}

/** Joins folded lines, and the soft breaks of vCard 2.1's quoted-printable. */
function unfold(raw: string): string[] {
	const lines: string[] = [];
	let current = "";
	let quoted = false;
	for (const line of raw.split(/\r\n?|\n/)) {
		if (quoted && current.endsWith("=")) current = current.slice(0, -1) + line;
		else if (/^[ \t]/.test(line)) current += line.slice(1);
		else {
			lines.push(current);
			current = line;
			quoted = QUOTED_PRINTABLE.test(line);
		}
	}
	return [...lines, current];
}

/**
 * The properties of the first card, in version 2.1, 3.0 or 4.0. None of ical.js, vcf
 * and vcard4 reads the quoted-printable names that Android's contacts still export.
 */
export function readVCard(raw: string): Lookup | null {
	if (!/^\s*BEGIN:VCARD/i.test(raw)) return null;
	const values = new Map<string, string[]>();
	for (const line of unfold(raw)) {
		// A quoted parameter may hold a colon.
		const head = /^(?:[^:"]|"[^"]*")*/.exec(line)?.[0] ?? "";
		const [path, parameters] = splitOnce(head, ";");
		const name = path.slice(path.lastIndexOf(".") + 1).toUpperCase();
		if (name === "END") break;
		const value = line.slice(head.length + 1);
		const list = values.get(name) ?? [];
		list.push(
			QUOTED_PRINTABLE.test(parameters)
				? decodeQuotedPrintable(value, parameters)
				: value,
		);
		values.set(name, list);
	}
	return (key) => values.get(key) ?? [];
}
