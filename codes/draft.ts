import { MAX_TITLE_LENGTH } from "@/constants/limits";
import type { GeneratedCode } from "@/types";
import { headline } from "@/utils/text";
import { type Colours, DEFAULT_COLOURS } from "./colours";
import {
	CONTENT_TYPES,
	type ContentType,
	contents,
	readContent,
	titleOf,
} from "./content";
import type { Fields, FieldValue } from "./content/shape";
import type { Encoding } from "./draw";
import type { EcLevel, Format } from "./formats";
import type { Notice } from "./notice";

/** What has been typed and chosen under one content type. */
export type Entry = { fields: Fields; format: Format; label: string };

/** The whole Create form. Each type keeps its own entry, so switching loses nothing. */
export type Draft = Colours & {
	type: ContentType;
	entries: Record<ContentType, Entry>;
	ecLevel: EcLevel;
	size: number;
};

export type CodeDetails = Omit<
	GeneratedCode,
	"id" | "favourite" | "createdAt" | "updatedAt"
>;

export function blankDraft(): Draft {
	const entries = CONTENT_TYPES.map((type): [ContentType, Entry] => {
		const { blank, formats } = contents[type];
		return [type, { fields: blank, format: formats?.[0] ?? "QR", label: "" }];
	});
	return {
		type: "url",
		entries: Object.fromEntries(entries) as Draft["entries"],
		...DEFAULT_COLOURS,
		ecLevel: "M",
		size: 1024,
	};
}

export const withEntry = (draft: Draft, change: Partial<Entry>): Draft => ({
	...draft,
	entries: {
		...draft.entries,
		[draft.type]: { ...draft.entries[draft.type], ...change },
	},
});

export const withField = (
	draft: Draft,
	name: string,
	value: FieldValue,
): Draft =>
	withEntry(draft, {
		fields: { ...draft.entries[draft.type].fields, [name]: value },
	});

export function withFix(draft: Draft, { field, fix }: Notice): Draft {
	const { text, format, ...options } = fix?.change ?? {};
	const mended = withEntry({ ...draft, ...options }, format ? { format } : {});
	return field && text !== undefined ? withField(mended, field, text) : mended;
}

/** Named after what the code scans as, so Wi-Fi text typed as Text hides its password too. */
const defaultLabel = (value: string): string =>
	headline(titleOf(readContent(value.trimStart())), MAX_TITLE_LENGTH);

/** The form as it stood when the code was saved. A default label follows the content. */
export function draftOf(code: CodeDetails): Draft {
	const { contentType, fields, format, fgColor, bgColor, ecLevel, size } = code;
	const blank = blankDraft();
	return withEntry(
		{
			...blank,
			type: contentType,
			fgColor,
			bgColor,
			size,
			ecLevel: ecLevel ?? blank.ecLevel,
		},
		{
			fields: { ...contents[contentType].blank, ...fields },
			format,
			label: code.label === defaultLabel(code.encodedValue) ? "" : code.label,
		},
	);
}

/** What Save stores. A field that is not shown, such as an open network's password, is left out. */
export function detailsOf(
	draft: Draft,
	{ format, value, ecLevel }: Encoding,
): CodeDetails {
	const { type, fgColor, bgColor, size } = draft;
	const entry = draft.entries[type];
	const fields = { ...contents[type].blank };
	for (const { name, shownWhen } of contents[type].fields) {
		const typed = entry.fields[name];
		if (typed !== undefined && (shownWhen?.(entry.fields) ?? true))
			fields[name] = typed;
	}
	return {
		contentType: type,
		fields,
		encodedValue: value,
		format,
		fgColor,
		bgColor,
		ecLevel,
		size,
		label: entry.label.trim() || defaultLabel(value),
	};
}
