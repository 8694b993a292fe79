import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Colours } from "@/codes/colours";
import type { Encoding } from "@/codes/draw";
import { symbologies } from "@/codes/symbologies";
import { CodeImage, scaleToFit } from "@/components/CodeImage";
import { Icon } from "@/components/ui/Icon";
import { Words } from "@/components/ui/Words";
import { theme } from "@/constants/theme";
import { type Drawn, useFigure } from "@/hooks/useFigure";
import { ScansAs } from "./ScansAs";

type Shared = Colours & {
	hasProblem: boolean;
	hasWarning: boolean;
	onWarning(): void;
};

/** Encoding waits for this pause, so typing never waits for encoding. */
const TYPING_PAUSE_MS = 100;
const SHORT_SCREEN = 700;
const GAP = theme.space.m;

const Panel = memo(function Panel({
	drawn,
	stale,
	hasProblem,
	hasWarning,
	onWarning,
	...colours
}: Shared & { drawn: Drawn | null; stale: boolean }): ReactElement {
	const { t } = useTranslation();
	const window = useWindowDimensions();
	// The height never depends on the content, so nothing below it moves.
	const height = window.height < SHORT_SCREEN ? 112 : 172;
	const width = window.width - 2 * theme.space.l;

	if (!drawn?.figure) {
		const refused = drawn !== null && !stale;
		return (
			<View style={[styles.panel(height), styles.beside]}>
				<View style={styles.blank(height)}>
					<Icon name="QrCode" size={40} colour={theme.colour.outline} />
				</View>
				<View style={styles.words}>
					<Words kind="label" role="heading">
						{t("create.title")}
					</Words>
					<Words
						testID={refused ? "problem" : undefined}
						kind="small"
						tone={refused ? "error" : "hint"}
					>
						{t(
							refused
								? "failure.encoder"
								: hasProblem
									? "create.noCodeYet"
									: "create.previewHere",
						)}
					</Words>
				</View>
			</View>
		);
	}

	const { figure, encoding } = drawn;
	const beside = scaleToFit(figure, { width: width * 0.55, height });
	const above = scaleToFit(figure, { width, height: height - theme.touch });
	const isWide = above > beside;
	return (
		<View style={[styles.panel(height), isWide ? styles.above : styles.beside]}>
			<View style={isWide && styles.centred}>
				<CodeImage
					testID={stale ? "stale-preview" : "preview"}
					aria-label={t("create.preview", {
						format: symbologies[encoding.format].label,
					})}
					figure={figure}
					scale={Math.max(above, beside)}
					{...colours}
				/>
			</View>
			<ScansAs
				value={encoding.value}
				lineCount={isWide ? 0 : Math.floor((height - theme.touch - 20) / 18)}
				onWarning={hasWarning ? onWarning : undefined}
			/>
		</View>
	);
});

export function Preview({
	encoding,
	...shared
}: Shared & { encoding: Encoding | null }): ReactElement {
	const { drawn, stale } = useFigure(encoding, TYPING_PAUSE_MS);
	return <Panel drawn={drawn} stale={stale} {...shared} />;
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	panel: (height: number) => ({
		height: height + 2 * space.s,
		paddingVertical: space.s,
		paddingHorizontal: space.l,
		backgroundColor: colour.card,
	}),
	beside: { flexDirection: "row", alignItems: "center", gap: GAP },
	above: { paddingBottom: 0 },
	centred: { flex: 1, alignItems: "center", justifyContent: "center" },
	blank: (side: number) => ({
		width: side,
		height: side,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colour.outline,
	}),
	words: { flex: 1, gap: space.xs },
}));
