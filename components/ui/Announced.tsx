import { memo, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** Android and browsers read out changes in here. Left collapsable, Android would drop it. */
export const Announced = memo(function Announced(
	props: ViewProps,
): ReactElement {
	return <View {...props} aria-live="polite" collapsable={false} />;
});
