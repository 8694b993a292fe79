import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { linesOf, readContent } from "@/codes/content";
import { CodeContents } from "@/components/CodeContents";
import { lineText } from "@/components/ContentLines";
import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import { theme } from "@/constants/theme";
import { headline } from "@/utils/text";

type Props = {
	value: string;
	/** Lines that fit beside the code. With none, it is one row under a wide code. */
	lineCount: number;
	/** Given while there is a warning, to bring it into view. */
	onWarning?(): void;
};

/** The drawn value, read back by the parser that reads scans. */
export const ScansAs = memo(function ScansAs({
	value,
	lineCount,
	onWarning,
}: Props): ReactElement {
	const { t } = useTranslation();
	const [open, setOpen] = useState(false);
	const reading = readContent(value);
	const lines = linesOf(reading).slice(0, lineCount || 1);
	const heading = t("create.scansAs", { type: t(`type.${reading.type}`) });

	return (
		<View style={lineCount ? styles.column : styles.row}>
			<View testID="scans-as" style={!lineCount && styles.grow}>
				<Words
					kind="small"
					tone="hint"
					numberOfLines={lineCount > 3 ? 2 : 1}
					maxFontSizeMultiplier={1.2}
				>
					{heading}
				</Words>
				{lines.map((line, at) => (
					<Words
						// biome-ignore lint/suspicious/noArrayIndexKey: lines can repeat, and never move
						key={at}
						kind="small"
						numberOfLines={lines.length === 1 ? Math.max(1, lineCount - 1) : 1}
						maxFontSizeMultiplier={1.2}
						style={at === 0 && styles.first}
					>
						{line.choice === "yes"
							? t(`field.${line.label}`)
							: headline(lineText(line, true), 120)}
					</Words>
				))}
			</View>
			<View style={styles.tools}>
				<Tap
					testID="show-raw"
					aria-label={t("common.rawValue")}
					onPress={() => setOpen(true)}
					style={styles.tool}
				>
					<Words
						kind="small"
						tone="accent"
						maxFontSizeMultiplier={1.2}
						style={styles.first}
					>
						{t("common.rawValue")}
					</Words>
				</Tap>
				{onWarning && (
					<Tap
						testID="see-warning"
						aria-label={t("create.seeWarning")}
						onPress={onWarning}
						style={[styles.tool, styles.alarm]}
					>
						<Icon name="TriangleAlert" colour={theme.colour.warning} />
					</Tap>
				)}
			</View>
			{open && (
				<Dialog
					title={heading}
					cancel={t("common.close")}
					onCancel={() => setOpen(false)}
				>
					<CodeContents value={value} withRaw />
				</Dialog>
			)}
		</View>
	);
});

const styles = StyleSheet.create(({ space, font }) => ({
	column: { flex: 1, paddingTop: space.s },
	row: { flexDirection: "row", alignItems: "center", gap: space.s },
	grow: { flex: 1 },
	first: { fontFamily: font.bold },
	tools: { flexDirection: "row", justifyContent: "space-between" },
	tool: { flexShrink: 1, justifyContent: "center" },
	alarm: { alignItems: "flex-end" },
}));
