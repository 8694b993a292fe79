import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { linesOf, readContent } from "@/codes/content";
import { ContentLines, MASK } from "./ContentLines";
import { Toggle } from "./ui/Toggle";
import { Words } from "./ui/Words";

type Props = { value: string; withRaw?: boolean };

/** A made code's value, read back. A password is masked, in the raw value too, until shown. */
export function CodeContents({ value, withRaw }: Props): ReactElement {
	const { t } = useTranslation();
	const [revealed, setRevealed] = useState(false);
	const lines = linesOf(readContent(value));
	const hasSecret = lines.some((line) => line.secret);
	const raw =
		hasSecret && !revealed
			? value.replace(/([:;]\s*P:)(?:\\[\s\S]|[^;])*/gi, `$1${MASK}`)
			: value;
	return (
		<View style={styles.stack}>
			<ContentLines testID="code-contents" lines={lines} masked={!revealed} />
			{withRaw && (
				<View>
					<Words kind="small" tone="hint">
						{t("common.rawValue")}
					</Words>
					<Words testID="raw-value" selectable>
						{raw}
					</Words>
				</View>
			)}
			{hasSecret && (
				<Toggle
					testID="show-password"
					label={t("common.showPassword")}
					value={revealed}
					onChange={setRevealed}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create(({ space }) => ({ stack: { gap: space.s } }));
