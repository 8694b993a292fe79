import { z } from "zod/v3";
import { parseWebLink } from "@/codes/link";
import { characterNotice, findCharacter, type Notice } from "@/codes/notice";
import { type Check, type Content, checked, REQUIRED } from "./shape";

/** The scheme as typed, if any. In `example.com:8080` the colon starts a port. */
const schemeOf = (link: string): string | undefined =>
	/^([a-z][a-z0-9+.-]*):(?!\d+(?:[/?#]|$))/i.exec(link)?.[1];

/** The link without surrounding whitespace, and with `https://` if it had no scheme. */
export function completeLink(typed: string): string {
	const link = typed.trim();
	return link === "" || schemeOf(link) ? link : `https://${link}`;
}

export const checkLink: Check = (typed) => {
	const link = typed.trim();
	if (link === "") return REQUIRED;
	// A link pasted after another's start would open a host named "https".
	const pasted = /^(?:https?:\/\/)?[^/?#]*?(https?:\/\/.*)$/i.exec(link)?.[1];
	if (pasted && pasted !== link) {
		return {
			key: "linkTwice",
			fix: { key: "lastLink", change: { text: pasted } },
		};
	}
	const scheme = schemeOf(link);
	if (scheme && !/^https?$/i.test(scheme)) {
		return { key: "linkScheme", values: { scheme: scheme.slice(0, 20) } };
	}
	const character = findCharacter(
		link,
		/[\s\\\u200b-\u200f\u202a-\u202e]|[^ -\uffff]/,
	);
	if (character) return characterNotice(character);
	if (!scheme && /^[^/?#]*@/.test(link)) return { key: "linkIsEmail" };
	const host = parseWebLink(completeLink(link))?.host;
	// Without a scheme, a bare word or number is more likely unfinished than a host.
	const isHost = scheme || /^(localhost\b|\[|[^/?#]*\.[^/?#:])/i.test(link);
	return host && isHost ? null : { key: "linkHost", unfinished: true };
};

export const schemeNotes = (typed: string, field: string): Notice[] =>
	completeLink(typed) === typed.trim() ? [] : [{ key: "schemeAdded", field }];

export const url: Content<{ url: string }> = {
	icon: "Link",
	fields: [
		{ name: "url", label: "url", input: "url", example: "example.com/menu" },
	],
	blank: { url: "" },
	schema: z.object({ url: checked(checkLink) }),
	write: (fields) => completeLink(fields.url),
	read: (raw) => (parseWebLink(raw.trim()) ? { url: raw.trim() } : null),
	// Without `user:password@`, which is a secret, or a host in disguise.
	title: (fields) => fields.url.replace(/^(https?:\/\/)[^/\\?#]*@/i, "$1"),
	lines: (fields) => [
		{ label: "host", text: parseWebLink(fields.url)?.host ?? "" },
		{ label: "url", text: fields.url },
	],
	notes: (fields) => schemeNotes(fields.url, "url"),
	offer(fields) {
		const link = parseWebLink(fields.url);
		return link && { kind: "openLink", ...link };
	},
};
