import { type GestureResponderEvent, Platform } from "react-native";

const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 16;

let last = { control: "", time: 0, x: 0, y: 0 };

/**
 * True for the second half of a double tap that lands on another control than the first
 * did, as when Save's place is taken by the next screen's Delete.
 */
export function isStrayTap(
	control: string,
	event: GestureResponderEvent | undefined,
): boolean {
	// A key press has no place, and in a browser it comes as a bare DOM event.
	if (!event?.nativeEvent) return false;
	const {
		pageX: x,
		pageY: y,
		detail = 0,
	} = event.nativeEvent as typeof event.nativeEvent & { detail?: number };
	const time = Date.now();
	// Browsers count the clicks themselves.
	const isSecond =
		Platform.OS === "web"
			? detail > 1
			: time - last.time < DOUBLE_TAP_MS &&
				Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
	if (isSecond && control !== last.control) return true;
	last = { control, time, x, y };
	return false;
}
