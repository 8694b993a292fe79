import { t } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Line } from "@/codes/content/shape";
import { Words } from "./ui/Words";

type Props = { lines: Line[]; masked?: boolean; testID?: string };

/** Always the same length, so that it does not give away the password's. */
export const MASK = "••••••••";

export function lineText(line: Line, masked: boolean): string {
	if (line.choice !== undefined) return t(`choice.${line.choice}`);
	return line.secret && masked ? MASK : line.text;
}

/** What a code says, as label-and-value lines. Nothing is cut short. */
export function ContentLines({
	lines,
	masked = false,
	testID,
}: Props): ReactElement {
	return (
		<View testID={testID} style={styles.lines}>
			{lines.map((line, at) => (
				// biome-ignore lint/suspicious/noArrayIndexKey: lines can repeat, and never move
				<View key={at}>
					<Words kind="small" tone="hint">
						{t(`field.${line.label}`)}
					</Words>
					<Words selectable>{lineText(line, masked)}</Words>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create(({ space }) => ({ lines: { gap: space.s } }));
