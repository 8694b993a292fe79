import { useForm, useStore } from "@tanstack/react-form";
import { useMemo } from "react";
import { type Assessment, assess } from "@/codes/assess";
import { contents } from "@/codes/content";
import type { FieldValue } from "@/codes/content/shape";
import { type Draft, type Entry, withEntry, withFix } from "@/codes/draft";
import type { Notice } from "@/codes/notice";

export type DraftActions = {
	change(options: Partial<Draft>): void;
	changeEntry(entry: Partial<Entry>): void;
	changeField(name: string, value: FieldValue): void;
	applyFix(notice: Notice): void;
	/** Lets the problems of fields that were never touched show too. */
	revealProblems(): void;
	/** Empties the current type's fields and label, and keeps the choices. */
	clearEntry(): void;
};

export type CodeDraft = {
	draft: Draft;
	assessment: Assessment;
	/** The problems to show: none for a field that is empty and untouched. */
	problems: Notice[];
	/** These keep their identity, so that typing redraws only what it changes. */
	actions: DraftActions;
};

/** `initial` must keep its identity between renders. */
export function useCodeDraft(initial: Draft): CodeDraft {
	const form = useForm({ defaultValues: initial });
	const draft = useStore(form.store, (state) => state.values);
	const assessment = useMemo(() => assess(draft), [draft]);

	const { actions, isTouched } = useMemo(() => {
		const current = (): Draft => form.state.values;
		const pathOf = (name: string) =>
			`entries.${current().type}.fields.${name}` as const;
		function change(options: Partial<Draft>): void {
			for (const key of Object.keys(options) as (keyof Draft)[]) {
				const value = options[key];
				if (value !== undefined && value !== current()[key])
					form.setFieldValue(key, value);
			}
		}
		function touchAll(touched: boolean): void {
			for (const { name } of contents[current().type].fields) {
				form.setFieldMeta(pathOf(name), (meta) => ({
					...meta,
					isTouched: touched,
				}));
			}
		}
		const draftActions: DraftActions = {
			change,
			changeEntry: (entry) => change(withEntry(current(), entry)),
			changeField: (name, value) => form.setFieldValue(pathOf(name), value),
			applyFix: (notice) => change(withFix(current(), notice)),
			revealProblems: () => touchAll(true),
			clearEntry() {
				change(
					withEntry(current(), {
						fields: contents[current().type].blank,
						label: "",
					}),
				);
				touchAll(false);
			},
		};
		return {
			actions: draftActions,
			isTouched: (name: string): boolean =>
				form.getFieldMeta(pathOf(name))?.isTouched ?? false,
		};
	}, [form]);

	// Joined, so that the form's frequent meta updates redraw only when the set changes.
	const touched = useStore(form.store, () =>
		contents[form.state.values.type].fields
			.map(({ name }) => (isTouched(name) ? name : ""))
			.join(" "),
	).split(" ");
	const { fields } = draft.entries[draft.type];
	const problems = assessment.problems.filter(
		({ field }) => !field || touched.includes(field) || fields[field] !== "",
	);

	return { draft, assessment, problems, actions };
}
