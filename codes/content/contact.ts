import { z } from "zod/v3";
import { checkAddress } from "./email";
import {
	dropEscapes,
	firstValue,
	type Lookup,
	readKeyed,
	splitEscaped,
} from "./escaped";
import { checkDigits } from "./phone";
import {
	type Content,
	checked,
	type Line,
	type Offer,
	report,
	unlessBlank,
} from "./shape";
import { checkLink, completeLink, schemeNotes } from "./url";
import { components, escapeVCard, readVCard, unescapeVCard } from "./vCard";

type Contact = {
	firstName: string;
	lastName: string;
	company: string;
	jobTitle: string;
	phone: string[];
	email: string[];
	website: string;
	address: string;
};

const joined = (parts: (string | undefined)[], glue: string): string =>
	parts
		.map((part) => part?.trim())
		.filter(Boolean)
		.join(glue);

const fullName = (card: Contact): string =>
	joined([card.firstName, card.lastName], " ");

const title = (card: Contact): string =>
	fullName(card) || card.company.trim() || card.phone[0] || card.email[0] || "";

function write(card: Contact): string {
	const text = (value: string): string => escapeVCard(value.trim());
	const property = (head: string, value: string, tail = ""): string[] =>
		value ? [head + value + tail] : [];
	// A URL is not a text value, so RFC 2426 leaves its commas and semicolons bare.
	const website = checkLink(card.website)
		? text(card.website)
		: completeLink(card.website);
	return [
		"BEGIN:VCARD",
		"VERSION:3.0",
		`N:${text(card.lastName)};${text(card.firstName)};;;`,
		`FN:${text(title(card))}`,
		...property("ORG:", text(card.company)),
		...property("TITLE:", text(card.jobTitle)),
		...card.phone.flatMap((number) => property("TEL:", text(number))),
		...card.email.flatMap((address) => property("EMAIL:", text(address))),
		...property("URL:", website),
		...property("ADR:;;", text(card.address), ";;;;"),
		"END:VCARD",
		"",
	].join("\r\n");
}

function fromVCard(lookup: Lookup): Contact {
	const all = (key: string): string[] =>
		lookup(key)
			.map((value) => unescapeVCard(value).trim())
			.filter(Boolean);
	const parts = (key: string): string[] => components(lookup(key)[0] ?? "");
	const [family = "", given, middle] = parts("N");
	const firstName = joined([given, middle], " ");
	const [shown] = all("FN");
	// FN wins where it says more than N, or orders the names another way.
	const split = !shown || shown === joined([firstName, family], " ");
	return {
		firstName: split ? firstName : shown,
		lastName: split ? family : "",
		company: joined(parts("ORG"), ", "),
		jobTitle: all("TITLE")[0] ?? "",
		phone: all("TEL").map((number) => number.replace(/^tel:/i, "")),
		email: all("EMAIL"),
		website: all("URL")[0] ?? "",
		address: joined(parts("ADR"), ", "),
	};
}

function fromMecard(lookup: Lookup): Contact {
	const parts = (key: string): string[] =>
		splitEscaped(lookup(key)[0] ?? "", ",").map(dropEscapes);
	const [family = "", ...given] = parts("N");
	return {
		firstName: joined(given, " "),
		lastName: family.trim(),
		company: firstValue(lookup, "ORG"),
		jobTitle: firstValue(lookup, "TITLE"),
		phone: lookup("TEL").map(dropEscapes).filter(Boolean),
		email: lookup("EMAIL").map(dropEscapes).filter(Boolean),
		website: firstValue(lookup, "URL"),
		address: joined(parts("ADR"), ", "),
	};
}

export const contact: Content<Contact> = {
	icon: "Contact",
	fields: [
		{ name: "firstName", label: "firstName", input: "name" },
		{ name: "lastName", label: "lastName", input: "name" },
		{ name: "company", label: "company", input: "name" },
		{ name: "jobTitle", label: "jobTitle", input: "sentence" },
		{ name: "phone", label: "phone", input: "phone" },
		{ name: "email", label: "email", input: "email" },
		{ name: "website", label: "website", input: "url" },
		{ name: "address", label: "address", input: "prose" },
	],
	blank: {
		firstName: "",
		lastName: "",
		company: "",
		jobTitle: "",
		phone: [],
		email: [],
		website: "",
		address: "",
	},
	schema: z
		.object({
			firstName: z.string(),
			lastName: z.string(),
			company: z.string(),
			jobTitle: z.string(),
			// A card's number is read, not dialled: it is kept as typed, extension and all.
			phone: z.array(
				checked(
					unlessBlank((number) =>
						checkDigits(number.replace(/ext|poste|[x,;/]/gi, " ")),
					),
				),
			),
			email: z.array(checked(unlessBlank(checkAddress))),
			website: checked(unlessBlank(checkLink)),
			address: z.string(),
		})
		.superRefine((card, context) => {
			if (fullName(card)) return;
			report(context, { key: "contactName", unfinished: true }, "firstName");
		}),
	write,
	read(raw) {
		const vCard = readVCard(raw);
		const mecard = readKeyed(raw, "mecard:");
		const card = vCard ? fromVCard(vCard) : mecard && fromMecard(mecard);
		return card && title(card) ? card : null;
	},
	title,
	lines: (card) => [
		{ label: "name", text: fullName(card) },
		...card.phone.map((text): Line => ({ label: "phone", text })),
		...card.email.map((text): Line => ({ label: "email", text })),
		{ label: "company", text: card.company },
		{ label: "jobTitle", text: card.jobTitle },
		{ label: "website", text: card.website },
		{ label: "address", text: card.address },
	],
	notes: (card) => schemeNotes(card.website, "website"),
	// A scanned vCard is passed on whole, with the properties that the app does not show.
	offer: (card, raw): Offer => ({
		kind: "addContact",
		vCard: /^BEGIN:VCARD[\s\S]*END:VCARD$/i.test(raw.trim())
			? `${raw.trim()}\r\n`
			: write(card),
	}),
};
