import { type RefinementCtx, z } from "zod/v3";
import type { Format } from "@/codes/formats";
import type { Notice } from "@/codes/notice";
import type { IconName } from "@/constants/icons";
import type { Texts } from "@/i18n/en";

export type FieldValue = string | boolean | string[];
export type Fields = Record<string, FieldValue>;
type FieldLabel = keyof Texts["field"];

/** Decides a text field's keyboard, capitalisation and autocorrect. */
export type InputKind =
	| "exact"
	| "exactLines"
	| "secret"
	| "name"
	| "sentence"
	| "prose"
	| "url"
	| "email"
	| "phone"
	| "digits";

/** A field holding a list is drawn as rows, and one holding a boolean as a switch. */
export type FieldSpec<F extends Fields = Fields> = {
	name: string;
	label: FieldLabel;
	input?: InputKind;
	choices?: readonly (keyof Texts["choice"])[];
	example?: string;
	shownWhen?(fields: F): boolean;
};

/** One line of what a code says, as a reader would show it. */
export type Line = { label: FieldLabel; secret?: boolean } & (
	| { text: string; choice?: undefined }
	| { choice: keyof Texts["choice"] }
);

/** What Code Result offers beside Copy and Share. */
export type Offer =
	| { kind: "openLink" | "searchProduct"; href: string; host: string }
	| { kind: "copyPassword"; password: string }
	| { kind: "addContact"; vCard: string };

/** All that the app knows of one content type. */
export type Content<F extends Fields = Fields> = {
	icon: IconName;
	/** The formats on offer, the default first. Without it, all but EAN and UPC. */
	formats?: readonly [Format, ...Format[]];
	fields: readonly FieldSpec<F>[];
	blank: F;
	schema: z.ZodType<Fields>;
	write(fields: F): string;
	/** Null if the text is not of this type, or is malformed. */
	read(raw: string): F | null;
	/** A short name for lists and default labels. Never a secret. */
	title(fields: F): string;
	/** Without it, one line for each field that is filled in. */
	lines?(fields: F): Line[];
	warnings?(fields: F): Notice[];
	/** What the code holds that the form does not make plain. */
	notes?(fields: F): Notice[];
	offer?(fields: F, raw: string): Offer | null;
};

export type Check = (text: string) => Notice | null;

export const REQUIRED: Notice = { key: "required", unfinished: true };

/** Carries a notice through zod, under the path of the value being checked. */
export function report(
	context: RefinementCtx,
	notice: Notice | null,
	field?: string,
): void {
	if (!notice) return;
	context.addIssue({
		code: "custom",
		params: notice,
		path: field ? [field] : [],
	});
}

export const checked = (check: Check): z.ZodType<string> =>
	z.string().superRefine((text, context) => report(context, check(text)));

export const unlessBlank =
	(check: Check): Check =>
	(text) =>
		text.trim() === "" ? null : check(text);

/** The notices that a type's schema raises, each with its field and row. */
export function fieldProblems(content: Content, fields: Fields): Notice[] {
	const issues = content.schema.safeParse(fields).error?.issues ?? [];
	return issues.map((issue) => ({
		...(issue.code === "custom" ? (issue.params as Notice) : REQUIRED),
		field: String(issue.path[0]),
		row: Number(issue.path[1] ?? 0),
	}));
}
