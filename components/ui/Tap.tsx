import { type ReactElement, type ReactNode, type Ref, useId } from "react";
import {
	Platform,
	Pressable,
	type PressableProps,
	type StyleProp,
	type View,
	type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { isStrayTap } from "./doubleTap";

export type TapProps = Omit<
	PressableProps,
	"style" | "children" | "onPress"
> & {
	ref?: Ref<View>;
	onPress?(): void;
	style?: StyleProp<ViewStyle>;
	pressedStyle?: StyleProp<ViewStyle>;
	/** Announced as disabled, but still pressable, so that it can say why. */
	unavailable?: boolean;
	children?: ReactNode;
};

type KeyEvent = { key: string; preventDefault(): void };

/** Whatever can be pressed: a role, a target large enough for a thumb, and feedback. */
export function Tap({
	role = "button",
	style,
	pressedStyle = styles.pressed,
	unavailable,
	onPress,
	...rest
}: TapProps): ReactElement {
	const control = useId();
	// react-native-web overwrites aria-disabled, and gives Space to buttons alone.
	const platformProps =
		Platform.OS === "web"
			? {
					accessibilityDisabled: unavailable || undefined,
					onKeyDown(event: KeyEvent) {
						if (event.key !== " " || role === "button") return;
						event.preventDefault();
						onPress?.();
					},
				}
			: { "aria-disabled": unavailable };
	return (
		<Pressable
			{...rest}
			{...platformProps}
			role={role}
			onPress={(event) => isStrayTap(control, event) || onPress?.()}
			style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
		/>
	);
}

const styles = StyleSheet.create(({ touch }) => ({
	target: { minHeight: touch, minWidth: touch },
	pressed: { opacity: 0.6 },
}));
