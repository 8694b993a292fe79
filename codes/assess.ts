import { hasBrokenCharacter, utf8Length } from "@/utils/text";
import { colourWarnings } from "./colours";
import { contents, formatsOf } from "./content";
import { type Content, type Fields, fieldProblems } from "./content/shape";
import type { Draft } from "./draft";
import type { Encoding } from "./draw";
import type { Format } from "./formats";
import type { Notice } from "./notice";
import { isbnProblem } from "./rules/retail";
import type { Verdict } from "./rules/verdict";
import { symbologies } from "./symbologies";

export type Assessment = {
	/** The code to draw. Null while there is any problem. */
	encoding: Encoding | null;
	problems: Notice[];
	warnings: Notice[];
	colourWarnings: Notice[];
	notes: Notice[];
	/** Why each of the type's formats that cannot hold the content cannot. */
	misfits: Partial<Record<Format, Notice>>;
	/** The check digit at the end of the value, if it was computed. */
	addedDigit?: string;
	/** For 2D formats. */
	usage?: { bytes: number; limit: number };
};

/** Beyond this, bars are too fine to read from a phone's screen or a small label. */
const WIDE_LENGTH = 32;

/** Each piece of typed text, with its field and row. */
const typedTexts = (
	content: Content,
	fields: Fields,
): { field: string; row: number; text: string }[] =>
	content.fields
		.filter((spec) => spec.input && (spec.shownWhen?.(fields) ?? true))
		.flatMap(({ name }) =>
			[fields[name]]
				.flat()
				.map((text, row) => ({ field: name, row, text: String(text) })),
		);

/** Adds a way out to a product number that the chosen format cannot take. */
function withProductFix(
	problem: Notice,
	text: string,
	verdicts: Map<Format, Verdict>,
): Notice {
	const isbn = isbnProblem(text);
	if (isbn) return isbn;
	// Digits that start as an ISBN does are one that is not yet finished.
	if (problem.fix || (/^97[89]/.test(text) && text.length < 12)) return problem;
	const others = [...verdicts].flatMap(([format, verdict]) =>
		verdict.problem ||
		verdict.warning ||
		(format === "ITF" && text.length !== 14)
			? []
			: [{ format, whole: !verdict.addedDigit }],
	);
	// A number whose check digit is already right is the better evidence.
	const format = (others.find((other) => other.whole) ?? others[0])?.format;
	if (!format) return problem;
	const values = { label: symbologies[format].label };
	return { ...problem, fix: { key: "format", values, change: { format } } };
}

/** Turns the form into a drawable code, with all that there is to say about it. */
export function assess(draft: Draft): Assessment {
	const { type, ecLevel } = draft;
	const { fields, format } = draft.entries[type];
	const content = contents[type];
	const { shape, byteLimit } = symbologies[format];
	const typed = typedTexts(content, fields);
	const broken = typed
		.filter(({ text }) => hasBrokenCharacter(text))
		.map(({ field, row }): Notice => ({ key: "brokenCharacter", field, row }));
	const result: Assessment = {
		encoding: null,
		problems: broken.length > 0 ? broken : fieldProblems(content, fields),
		warnings: [],
		colourWarnings: colourWarnings(draft, shape === "linear"),
		notes: [],
		misfits: {},
	};

	const isBlank = broken.length > 0 || typed.every(({ text }) => text === "");
	const text = isBlank ? "" : content.write(fields);
	const bytes = utf8Length(text);
	const candidate = { text, bytes, ecLevel };
	if (byteLimit) result.usage = { bytes, limit: byteLimit(candidate) };
	if (text === "") return result;

	// With one field, what a format has to say is about that field.
	const field =
		content.fields.length === 1 ? content.fields[0]?.name : undefined;
	const verdicts = new Map<Format, Verdict>();
	for (const other of formatsOf(type)) {
		const { rule, label } = symbologies[other];
		const verdict = rule(candidate, label);
		verdicts.set(other, verdict);
		if (verdict.problem) result.misfits[other] = { ...verdict.problem, field };
	}

	const verdict = verdicts.get(format);
	if (verdict?.problem) {
		const problem =
			type === "product"
				? withProductFix(verdict.problem, text, verdicts)
				: verdict.problem;
		if (!result.problems.some((other) => other.field === field)) {
			result.problems.push({ ...problem, field });
		}
	} else if (verdict && result.problems.length === 0) {
		const { value, addedDigit, warning, note } = verdict;
		result.encoding = {
			format,
			value,
			ecLevel: format === "QR" ? ecLevel : null,
		};
		result.addedDigit = addedDigit;
		result.warnings = content.warnings?.(fields) ?? [];
		result.notes = content.notes?.(fields) ?? [];
		if (warning) result.warnings.push({ ...warning, field });
		if (shape === "linear" && value.length > WIDE_LENGTH)
			result.notes.push({ key: "wide", field });
		if (note) result.notes.push({ ...note, field });
	}
	return result;
}
