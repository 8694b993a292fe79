import { memo, type ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export type Tone = "text" | "quiet" | "hint" | "error" | "warning" | "accent";

type Props = TextProps & {
	kind?: "title" | "body" | "strong" | "label" | "small";
	tone?: Tone;
};

export const Words = memo(function Words({
	kind = "body",
	tone = "text",
	style,
	...rest
}: Props): ReactElement {
	return <Text {...rest} style={[styles[kind], styles[tone], style]} />;
});

const styles = StyleSheet.create(({ font, colour }) => ({
	title: { fontFamily: font.bold, fontSize: 24, lineHeight: 28 },
	body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
	strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 24 },
	label: { fontFamily: font.bold, fontSize: 14, lineHeight: 20 },
	small: { fontFamily: font.regular, fontSize: 12, lineHeight: 18 },
	text: { color: colour.text },
	quiet: { color: colour.quiet },
	hint: { color: colour.hint },
	error: { color: colour.error },
	warning: { color: colour.warning },
	accent: { color: colour.accent },
}));
