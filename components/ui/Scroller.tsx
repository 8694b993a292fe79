import type { ReactElement, ReactNode, Ref } from "react";
import { Platform } from "react-native";
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { theme } from "@/constants/theme";

type Props = { ref?: Ref<KeyboardAwareScrollViewRef>; children: ReactNode };

const CONTENT = {
	paddingHorizontal: theme.space.l,
	paddingBottom: theme.space.l,
};
/** Keeps the focused field and the message under it above the keyboard. */
const ABOVE_KEYBOARD = 76;

/** A screen's scrolling body, inside the page gutter and clear of the keyboard. */
export function Scroller({ ref, children }: Props): ReactElement {
	return (
		<KeyboardAwareScrollView
			ref={ref}
			bottomOffset={ABOVE_KEYBOARD}
			keyboardShouldPersistTaps="handled"
			// A number pad has no return key. On the web any scroll would drop the focus.
			keyboardDismissMode={Platform.OS === "ios" ? "on-drag" : "none"}
			contentContainerStyle={CONTENT}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}
