import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TextField } from "@/components/ui/TextField";
import { parseHex } from "@/utils/colour";

type Props = {
	label: string;
	colour: string;
	testID: string;
	onChange(colour: string): void;
};

export function HexField({
	label,
	colour,
	testID,
	onChange,
}: Props): ReactElement {
	const { t } = useTranslation();
	// What was typed stands until the colour is changed some other way.
	const [typed, setTyped] = useState<{
		text: string;
		colour: string;
		before: string;
	} | null>(null);
	if (typed && typed.colour !== colour) setTyped(null);
	const text = typed?.text ?? colour;
	const isValid = parseHex(text) !== null;

	return (
		<View style={styles.half}>
			<TextField
				testID={testID}
				label={label}
				input="exact"
				value={text}
				message={
					isValid
						? undefined
						: {
								kind: "problem",
								text: t("colours.badHex"),
								calm: /^#?[0-9a-f]{0,5}$/i.test(text),
							}
				}
				onChange={(next) => {
					// "#1a73e" passes through "#1a7", a colour that was never meant.
					const before = typed?.before ?? colour;
					const meant = parseHex(next) ?? before;
					setTyped({ text: next, colour: meant, before });
					onChange(meant);
				}}
				onBlur={() => isValid && setTyped(null)}
				leading={<View style={[styles.dot, { backgroundColor: colour }]} />}
			/>
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	half: { flex: 1 },
	dot: {
		width: 16,
		height: 16,
		marginLeft: 10,
		marginRight: -10,
		borderRadius: radius,
		borderWidth: 1,
		borderColor: colour.outline,
		marginVertical: space.s,
	},
}));
