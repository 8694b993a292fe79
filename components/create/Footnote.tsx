import { t } from "i18next";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { Assessment } from "@/codes/assess";
import { Words } from "@/components/ui/Words";

type Props = { assessment: Assessment };

/** The computed check digit, set apart from the typed digits, or the bytes in use. */
export function Footnote({
	assessment: { encoding, addedDigit, usage },
}: Props): ReactElement | null {
	if (encoding && addedDigit) {
		return (
			<Words
				testID="check-digit"
				kind="small"
				tone="hint"
				aria-live="polite"
				style={styles.line}
			>
				{t("create.checkDigit")} {encoding.value.slice(0, -1)}{" "}
				<Words kind="strong" tone="accent">
					{addedDigit}
				</Words>
			</Words>
		);
	}
	if (!usage) return null;
	return (
		<Words testID="usage" kind="small" tone="hint" style={styles.line}>
			{t("create.usage", usage)}
		</Words>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	line: { paddingTop: space.xs },
}));
