import { type ReactElement, useCallback, useRef, useState } from "react";
import { Keyboard, type TextInput, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { contents, formatsOf } from "@/codes/content";
import { type CodeDetails, detailsOf } from "@/codes/draft";
import { drawFigure } from "@/codes/draw";
import type { Notice } from "@/codes/notice";
import { ContentFields } from "@/components/ContentFields";
import { noticeMessage } from "@/components/noticeMessage";
import { Announced } from "@/components/ui/Announced";
import { Message, type MessageProps } from "@/components/ui/Message";
import { Scroller } from "@/components/ui/Scroller";
import { sharePng } from "@/hooks/codeExport";
import type { CodeDraft } from "@/hooks/useCodeDraft";
import { useLatest } from "@/hooks/useLatest";
import { failingAs } from "@/utils/failure";
import { Footnote } from "./Footnote";
import { LabelField } from "./LabelField";
import { Options } from "./Options";
import { Preview } from "./Preview";
import { SaveBar } from "./SaveBar";
import { SymbologyPicker } from "./SymbologyPicker";
import { TypeGrid } from "./TypeGrid";

type Props = {
	form: CodeDraft;
	/** Throws if the code could not be stored. */
	onSave(details: CodeDetails): void;
	onCancel?(): unknown;
};

export function CodeEditor({ form, onSave, onCancel }: Props): ReactElement {
	const { draft, assessment, problems, actions } = form;
	const { type, fgColor, bgColor } = draft;
	const { fields, format, label } = draft.entries[type];
	const { encoding, warnings, colourWarnings, notes } = assessment;
	const specs = contents[type].fields;

	const scroller = useRef<KeyboardAwareScrollViewRef>(null);
	const picker = useRef<View>(null);
	const top = useRef<View>(null);
	const inputs = useRef(new Map<string, TextInput | null>());
	/** The draft as it stood when Save was refused, and when it could not be stored. */
	const [refused, setRefused] = useState<object>();
	const [unsaved, setUnsaved] = useState(false);

	function messageFor(field?: string, row = 0): MessageProps | undefined {
		const here = (notice: Notice): boolean =>
			notice.field === field && (notice.row ?? 0) === row;
		const problem = problems.find(here);
		if (problem) {
			const message = noticeMessage("problem", problem, actions.applyFix);
			return refused === draft ? { ...message, calm: false } : message;
		}
		const warning = warnings.find(here);
		const note = notes.find(here);
		return warning
			? noticeMessage("warning", warning, actions.applyFix)
			: note && noticeMessage("note", note);
	}

	function bringIntoView({ field, row = 0 }: Notice): void {
		if (field) inputs.current.get(`${field} ${row}`)?.focus();
		else if (top.current) {
			picker.current?.measureLayout(top.current, (_, y) =>
				scroller.current?.scrollTo({ y }),
			);
		}
	}

	/** Always from the form as it is now, and only once it has really been drawn. */
	async function withCode(
		use: (details: CodeDetails) => unknown,
	): Promise<boolean> {
		if (!encoding) {
			actions.revealProblems();
			setRefused(draft);
			if (assessment.problems[0]) bringIntoView(assessment.problems[0]);
			return false;
		}
		await failingAs("encoder", () => drawFigure(encoding));
		Keyboard.dismiss();
		await use(detailsOf(draft, encoding));
		return true;
	}

	const save = useLatest(() =>
		withCode((details) => {
			setUnsaved(true);
			onSave(details);
			setUnsaved(false);
		}),
	);
	const share = useLatest(() => withCode(sharePng));
	const showWarning = useLatest(() =>
		warnings[0] ? bringIntoView(warnings[0]) : scroller.current?.scrollToEnd(),
	);
	const keepInput = useCallback(
		(name: string, row: number, input: TextInput | null): void => {
			inputs.current.set(`${name} ${row}`, input);
		},
		[],
	);
	const footnote = <Footnote assessment={assessment} />;

	return (
		<>
			<Preview
				encoding={encoding}
				fgColor={fgColor}
				bgColor={bgColor}
				hasProblem={problems.length > 0}
				hasWarning={warnings.length + colourWarnings.length > 0}
				onWarning={showWarning}
			/>
			<Scroller ref={scroller}>
				<View ref={top} collapsable={false}>
					<TypeGrid chosen={type} actions={actions} />
					<ContentFields
						key={type}
						id="field"
						specs={specs}
						values={fields}
						footnote={footnote}
						messageFor={messageFor}
						onInput={keepInput}
						onChange={actions.changeField}
					/>
					<View ref={picker} collapsable={false}>
						<SymbologyPicker
							key={type}
							formats={formatsOf(type)}
							chosen={format}
							misfits={assessment.misfits}
							message={messageFor()}
							footnote={specs.length > 1 && footnote}
							actions={actions}
						/>
					</View>
					<LabelField value={label} actions={actions} />
					<Options
						ecLevel={format === "QR" ? draft.ecLevel : null}
						size={draft.size}
						fgColor={fgColor}
						bgColor={bgColor}
						actions={actions}
					/>
					{/* Outside the options, so that closing them hides no warning. */}
					<Announced style={styles.warnings}>
						{colourWarnings.map((warning) => (
							<Message
								key={warning.key}
								{...noticeMessage("warning", warning, actions.applyFix)}
							/>
						))}
					</Announced>
				</View>
			</Scroller>
			<SaveBar
				onSave={save}
				onShare={unsaved ? share : undefined}
				onCancel={onCancel}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	// Room for one warning, so that mending it does not pull the page down.
	warnings: { minHeight: 76 },
});
