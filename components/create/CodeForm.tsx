import {
	createContext,
	memo,
	type ReactElement,
	type Ref,
	type RefObject,
	use,
	useCallback,
	useImperativeHandle,
	useRef,
} from "react";
import { type TextInput, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { contents, formatsOf } from "@/codes/content";
import type { Notice } from "@/codes/notice";
import { ContentFields } from "@/components/ContentFields";
import { noticeMessage } from "@/components/noticeMessage";
import { Announced } from "@/components/ui/Announced";
import { Message, type MessageProps } from "@/components/ui/Message";
import { Scroller } from "@/components/ui/Scroller";
import type { CodeDraft } from "@/hooks/useCodeDraft";
import { Footnote } from "./Footnote";
import { LabelField } from "./LabelField";
import { Options } from "./Options";
import { SymbologyPicker } from "./SymbologyPicker";
import { TypeGrid } from "./TypeGrid";

export type CodeFormHandle = {
	/** Brings a notice into view. Without one, the colour warnings. */
	show(notice?: Notice): void;
};

type Props = {
	ref: Ref<CodeFormHandle>;
	form: CodeDraft;
	/** True after a refused Save, when no problem is shown calmly. */
	insisting: boolean;
};

type ScrollerProps = { scroller: RefObject<KeyboardAwareScrollViewRef | null> };

// The form reaches the body by context, so that a keystroke does not redraw the scroll view.
const FormContext = createContext<Props | null>(null);

function Body({ scroller }: ScrollerProps): ReactElement {
	const { ref, form, insisting } = use(FormContext) as Props;
	const { draft, assessment, problems, actions } = form;
	const { warnings, colourWarnings, notes, misfits } = assessment;
	const { type } = draft;
	const { fields, format, label } = draft.entries[type];
	const specs = contents[type].fields;

	const top = useRef<View>(null);
	const picker = useRef<View>(null);
	const inputs = useRef(new Map<string, TextInput | null>());
	const keepInput = useCallback(
		(name: string, row: number, input: TextInput | null): void => {
			inputs.current.set(`${name} ${row}`, input);
		},
		[],
	);

	useImperativeHandle(
		ref,
		() => ({
			show(notice) {
				if (!notice) scroller.current?.scrollToEnd();
				else if (notice.field)
					inputs.current.get(`${notice.field} ${notice.row ?? 0}`)?.focus();
				else if (top.current)
					picker.current?.measureLayout(top.current, (_, y) =>
						scroller.current?.scrollTo({ y }),
					);
			},
		}),
		[scroller],
	);

	function messageFor(field?: string, row = 0): MessageProps | undefined {
		const here = (notice: Notice): boolean =>
			notice.field === field && (notice.row ?? 0) === row;
		const problem = problems.find(here);
		if (problem) {
			const message = noticeMessage("problem", problem, actions.applyFix);
			return insisting ? { ...message, calm: false } : message;
		}
		const warning = warnings.find(here);
		const note = notes.find(here);
		return warning
			? noticeMessage("warning", warning, actions.applyFix)
			: note && noticeMessage("note", note);
	}

	const footnote = <Footnote assessment={assessment} />;

	return (
		<View ref={top} collapsable={false}>
			<TypeGrid chosen={type} actions={actions} />
			<ContentFields
				key={`fields ${type}`}
				id="field"
				specs={specs}
				values={fields}
				footnote={footnote}
				messageFor={messageFor}
				onInput={keepInput}
				onChange={actions.changeField}
			/>
			<SymbologyPicker
				key={`formats ${type}`}
				ref={picker}
				formats={formatsOf(type)}
				chosen={format}
				misfits={misfits}
				message={messageFor()}
				footnote={specs.length > 1 && footnote}
				actions={actions}
			/>
			<LabelField value={label} actions={actions} />
			<Options
				ecLevel={format === "QR" ? draft.ecLevel : null}
				size={draft.size}
				fgColor={draft.fgColor}
				bgColor={draft.bgColor}
				actions={actions}
			/>
			{/* Outside the options, so that closing them hides no warning. */}
			<Announced style={styles.warnings}>
				{colourWarnings.length > 0 &&
					colourWarnings.map((warning) => (
						<Message
							key={warning.key}
							{...noticeMessage("warning", warning, actions.applyFix)}
						/>
					))}
			</Announced>
		</View>
	);
}

const ScrollingBody = memo(function ScrollingBody(): ReactElement {
	const scroller = useRef<KeyboardAwareScrollViewRef>(null);
	return (
		<Scroller ref={scroller}>
			<Body scroller={scroller} />
		</Scroller>
	);
});

/** All that scrolls under the preview. */
export function CodeForm(props: Props): ReactElement {
	return (
		<FormContext value={props}>
			<ScrollingBody />
		</FormContext>
	);
}

const styles = StyleSheet.create({
	// Room for one warning, so that mending it does not pull the page down.
	warnings: { minHeight: 76 },
});
