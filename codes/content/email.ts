import { z } from "zod/v3";
import { characterNotice, findCharacter } from "@/codes/notice";
import { afterPrefix, percentDecode, splitOnce } from "@/utils/text";
import { firstValue, readKeyed } from "./escaped";
import { type Check, type Content, checked, REQUIRED } from "./shape";

type Email = { to: string; subject: string; body: string };

export const checkAddress: Check = (typed) => {
	const address = typed.trim();
	if (address === "") return REQUIRED;
	const [name, domain, ...others] = address.split("@");
	if (others.length > 0) return { key: "emailMany" };
	const character =
		findCharacter(address, /[\s,;:<>()[\]\\"\u200b-\u200f\u202a-\u202e]/) ??
		findCharacter(domain ?? "", /[^\w.\u00a1-\uffff-]/);
	if (character) return characterNotice(character);
	if (domain === undefined) return { key: "emailAt", unfinished: true };
	return name && /^[^.]+(\.[^.]+)+$/.test(domain)
		? null
		: { key: "emailParts", unfinished: true };
};

function readMailto(rest: string): Email {
	const [to, query] = splitOnce(rest, "?");
	const pairs = query.split("&").map((pair) => splitOnce(pair, "="));
	// Not URLSearchParams: in a mailto, a plus is a plus and not a space.
	const header = (name: string): string =>
		percentDecode(pairs.find(([key]) => key.toLowerCase() === name)?.[1] ?? "");
	return {
		to: percentDecode(to).trim() || header("to"),
		subject: header("subject"),
		body: header("body").replace(/\r\n/g, "\n"),
	};
}

function readMatmsg(raw: string): Email | null {
	const lookup = readKeyed(raw, "matmsg:");
	return (
		lookup && {
			to: firstValue(lookup, "TO"),
			subject: firstValue(lookup, "SUB"),
			body: firstValue(lookup, "BODY"),
		}
	);
}

export const email: Content<Email> = {
	icon: "Mail",
	fields: [
		{ name: "to", label: "to", input: "email", example: "hello@example.com" },
		{ name: "subject", label: "subject", input: "sentence" },
		{ name: "body", label: "message", input: "prose" },
	],
	blank: { to: "", subject: "", body: "" },
	schema: z.object({
		to: checked(checkAddress),
		subject: z.string(),
		body: z.string(),
	}),
	write({ to, subject, body }) {
		const address = encodeURIComponent(to.trim())
			.replaceAll("%40", "@")
			.replaceAll("%2B", "+");
		const query = [
			subject && `subject=${encodeURIComponent(subject)}`,
			body && `body=${encodeURIComponent(body.replace(/\r\n?|\n/g, "\r\n"))}`,
		]
			.filter(Boolean)
			.join("&");
		return `mailto:${address}${query && `?${query}`}`;
	},
	read(raw) {
		const rest = afterPrefix(raw, "mailto:");
		const mail = rest === null ? readMatmsg(raw) : readMailto(rest);
		return mail && (mail.to || mail.subject || mail.body) ? mail : null;
	},
	title: (fields) => fields.to || fields.subject || fields.body,
};
