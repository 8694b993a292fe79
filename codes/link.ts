import { toASCII } from "punycode/punycode.js";

export type WebLink = { href: string; host: string };

/**
 * An http or https address with the host that it opens, or null. The phone's `URL`
 * leaves a host in Unicode, so it is put in punycode here, and `href` is rebuilt
 * around it: the host that is shown is then the host that opens.
 */
export function parseWebLink(text: string): WebLink | null {
	if (!/^https?:\/\/[^\s/\\]\S*$/i.test(text)) return null;
	try {
		const url = new URL(text);
		const name = url.hostname.normalize("NFKC").toLowerCase();
		if (/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u206f]/.test(name))
			return null;
		const host = toASCII(name);
		if (!/^([a-z0-9_.-]+|\[[0-9a-f:]+\])$/.test(host)) return null;
		if (/^\.|\.\./.test(host)) return null;
		url.hostname = host;
		return { href: url.href, host: url.hostname };
	} catch {
		return null;
	}
}
