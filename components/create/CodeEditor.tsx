import { type ReactElement, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { type CodeDetails, type Draft, detailsOf } from "@/codes/draft";
import { drawFigure } from "@/codes/draw";
import { sharePng } from "@/hooks/codeExport";
import type { CodeDraft } from "@/hooks/useCodeDraft";
import { useLatest } from "@/hooks/useLatest";
import { failingAs } from "@/utils/failure";
import { CodeForm, type CodeFormHandle } from "./CodeForm";
import { Preview } from "./Preview";
import { SaveBar } from "./SaveBar";

type Props = {
	form: CodeDraft;
	/** Throws if the code could not be stored. */
	onSave(details: CodeDetails): void;
	onCancel?(): unknown;
};

/** The preview, the form under it, and Save. */
export function CodeEditor({ form, onSave, onCancel }: Props): ReactElement {
	const { draft, assessment, problems, actions } = form;
	const { encoding, warnings, colourWarnings } = assessment;
	const body = useRef<CodeFormHandle>(null);
	/** The draft as it stood when Save was last refused. */
	const [refused, setRefused] = useState<Draft>();
	const [unsaved, setUnsaved] = useState(false);

	/** Always from the form as it is now, and only once it has really been drawn. */
	async function withCode(
		handle: (details: CodeDetails) => unknown,
	): Promise<boolean> {
		if (!encoding) {
			actions.revealProblems();
			setRefused(draft);
			body.current?.show(assessment.problems[0]);
			return false;
		}
		await failingAs("encoder", () => drawFigure(encoding));
		Keyboard.dismiss();
		await handle(detailsOf(draft, encoding));
		return true;
	}

	const save = useLatest(() =>
		withCode((details) => {
			// It stays set only if the write throws.
			setUnsaved(true);
			onSave(details);
			setUnsaved(false);
		}),
	);
	const share = useLatest(() => withCode(sharePng));
	const showWarning = useLatest(() => body.current?.show(warnings[0]));

	return (
		<>
			<Preview
				encoding={encoding}
				fgColor={draft.fgColor}
				bgColor={draft.bgColor}
				hasProblem={problems.length > 0}
				hasWarning={warnings.length + colourWarnings.length > 0}
				onWarning={showWarning}
			/>
			<CodeForm ref={body} form={form} insisting={refused === draft} />
			<SaveBar
				onSave={save}
				onShare={unsaved ? share : undefined}
				onCancel={onCancel}
			/>
		</>
	);
}
