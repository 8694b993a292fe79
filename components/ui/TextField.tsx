import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { InputKind } from "@/codes/content/shape";
import { MAX_FIELD_LENGTH } from "@/constants/limits";
import { theme } from "@/constants/theme";
import { Announced } from "./Announced";
import { IconButton } from "./IconButton";
import { Message, type MessageProps } from "./Message";
import { Words } from "./Words";

// With spell checking off, iOS also leaves quotes and dashes as they were typed.
const VERBATIM: TextInputProps = {
	autoCapitalize: "none",
	autoCorrect: false,
	spellCheck: false,
};

const KEYBOARDS: Record<InputKind, TextInputProps> = {
	exact: VERBATIM,
	exactLines: { ...VERBATIM, multiline: true },
	secret: VERBATIM,
	name: { ...VERBATIM, autoCapitalize: "words" },
	sentence: { autoCapitalize: "sentences" },
	prose: { autoCapitalize: "sentences", multiline: true },
	url: { ...VERBATIM, inputMode: "url" },
	email: { ...VERBATIM, inputMode: "email" },
	phone: { ...VERBATIM, inputMode: "tel" },
	digits: { ...VERBATIM, inputMode: "numeric" },
};

type Props = Pick<
	TextInputProps,
	"autoFocus" | "placeholder" | "onBlur" | "onSubmitEditing" | "testID"
> & {
	ref?: Ref<TextInput>;
	label: string;
	/** Keeps the label for screen readers only. */
	bare?: boolean;
	input: InputKind;
	value: string;
	/** Longer text is refused whole, never cut. */
	limit?: number;
	message?: MessageProps;
	/** The height kept for messages, so that one appearing moves nothing. */
	room?: number;
	/** The height of a field of several lines. */
	height?: number;
	/** Inside the outline, before and after the text. */
	leading?: ReactNode;
	trailing?: ReactNode;
	/** Shown in the room while there is no message. */
	footnote?: ReactNode;
	onChange(value: string): void;
};

export function TextField({
	label,
	bare,
	input,
	limit = MAX_FIELD_LENGTH,
	message,
	room = 42,
	height = 96,
	leading,
	trailing,
	footnote,
	onChange,
	onBlur,
	...rest
}: Props): ReactElement {
	const { t } = useTranslation();
	const [focused, setFocused] = useState(false);
	const [revealed, setRevealed] = useState(false);
	const [refused, setRefused] = useState<{
		length: number;
		kept: string;
	} | null>(null);
	const keyboard = KEYBOARDS[input];
	const shown: MessageProps | undefined =
		refused?.kept === rest.value
			? {
					kind: "problem",
					text: t("common.tooLong", { length: refused.length, limit }),
				}
			: message && { ...message, calm: message.calm && focused };
	const invalid = shown?.kind === "problem" && !shown.calm;

	function accept(text: string): void {
		const fits = text.length <= limit;
		setRefused(fits ? null : { length: text.length, kept: rest.value });
		if (fits) onChange(text);
	}

	return (
		<>
			{!bare && (
				<Words kind="label" aria-hidden style={styles.label}>
					{label}
				</Words>
			)}
			<View
				style={[
					styles.outline,
					focused && styles.focused,
					invalid && styles.invalid,
				]}
			>
				{leading}
				<TextInput
					{...keyboard}
					{...rest}
					aria-label={label}
					aria-invalid={invalid}
					autoComplete="off"
					keyboardAppearance="dark"
					placeholderTextColor={theme.colour.hint}
					secureTextEntry={input === "secret" && !revealed}
					onChangeText={accept}
					onFocus={() => setFocused(true)}
					onBlur={(event) => {
						setFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, keyboard.multiline && styles.lines(height)]}
				/>
				{input === "secret" && (
					<IconButton
						testID="reveal"
						icon={revealed ? "EyeOff" : "Eye"}
						label={t(revealed ? "common.hidePassword" : "common.showPassword")}
						onPress={() => setRevealed(!revealed)}
						style={styles.reveal}
					/>
				)}
				{trailing}
			</View>
			<View style={styles.room(room)}>
				<Announced>{shown && <Message {...shown} />}</Announced>
				{(!shown || shown.kind === "note") && footnote}
			</View>
		</>
	);
}

const styles = StyleSheet.create(({ colour, space, radius, font }) => ({
	label: { marginBottom: space.s },
	outline: {
		flexDirection: "row",
		alignItems: "center",
		borderWidth: 1,
		borderColor: colour.outline,
		borderRadius: radius,
	},
	focused: { borderColor: colour.accent },
	invalid: { borderColor: colour.error },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 46,
		paddingHorizontal: space.m,
		color: colour.text,
		fontFamily: font.regular,
		fontSize: 16,
		_web: { outlineStyle: "none" },
	},
	lines: (height: number) => ({
		height,
		paddingVertical: 12,
		textAlignVertical: "top",
	}),
	reveal: { marginRight: space.xs },
	room: (minHeight: number) => ({ minHeight }),
}));
