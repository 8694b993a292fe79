import type { CardFields } from "@/types";
import { contact } from "./content/contact";
import type { FieldSpec } from "./content/shape";

/** A business card as a vCard. Its last word is taken for the family name. */
export function cardVCard({
	fullName,
	phones,
	emails,
	...rest
}: CardFields): string {
	const names = fullName.trim().split(/\s+/);
	const lastName = names.length > 1 ? (names.pop() ?? "") : "";
	return contact.write({
		...rest,
		firstName: names.join(" "),
		lastName,
		phone: phones,
		email: emails,
	});
}

export const cardTitle = ({
	fullName,
	company,
	emails,
	phones,
}: CardFields): string => fullName || company || emails[0] || phones[0] || "";

export const CARD_FORM: readonly FieldSpec[] = [
	{ name: "fullName", label: "name", input: "name" },
	{ name: "company", label: "company", input: "name" },
	{ name: "jobTitle", label: "jobTitle", input: "sentence" },
	{ name: "phones", label: "phone", input: "phone" },
	{ name: "emails", label: "email", input: "email" },
	{ name: "website", label: "website", input: "url" },
	{ name: "address", label: "address", input: "prose" },
];

/** The card's own fields, trimmed, and without empty rows. */
export function tidyCard(card: CardFields): CardFields {
	const rows = (list: string[]): string[] =>
		list.map((row) => row.trim()).filter(Boolean);
	return {
		fullName: card.fullName.trim(),
		company: card.company.trim(),
		jobTitle: card.jobTitle.trim(),
		phones: rows(card.phones),
		emails: rows(card.emails),
		website: card.website.trim(),
		address: card.address.trim(),
	};
}
