import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	type Colours,
	contrastRatio,
	DEFAULT_COLOURS,
	READY_COLOURS,
} from "@/codes/colours";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Pills } from "@/components/ui/Pills";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import { ColourPanel } from "./ColourPanel";
import { HexField } from "./HexField";

type Props = Colours & { onChange(colours: Partial<Colours>): void };

const PARTS = ["fgColor", "bgColor"] as const;
const READY_NAMES = Object.keys(
	READY_COLOURS,
) as (keyof typeof READY_COLOURS)[];

export function ColourOptions({ onChange, ...colours }: Props): ReactElement {
	const { t } = useTranslation();
	const [part, setPart] = useState<keyof Colours>("fgColor");
	const { fgColor, bgColor } = colours;

	return (
		<View style={styles.stack}>
			<Words kind="label">{t("colours.title")}</Words>
			<View
				role="radiogroup"
				aria-label={t("colours.ready")}
				style={styles.ready}
			>
				{READY_NAMES.map((name) => {
					const pair = READY_COLOURS[name];
					const chosen = pair.fgColor === fgColor && pair.bgColor === bgColor;
					return (
						<Tap
							key={name}
							testID={`colours-${name}`}
							role="radio"
							aria-checked={chosen}
							aria-label={t(`colours.pair.${name}`)}
							onPress={() => onChange(pair)}
							style={[styles.pair, { backgroundColor: pair.bgColor }]}
						>
							<Icon name={chosen ? "Check" : "QrCode"} colour={pair.fgColor} />
						</Tap>
					);
				})}
			</View>
			<Pills
				id="pick"
				label={t("colours.picking")}
				values={PARTS}
				chosen={part}
				labelOf={(each) => t(`colours.${each}`)}
				onChoose={setPart}
			/>
			<ColourPanel
				colour={colours[part]}
				onChange={(colour) => onChange({ [part]: colour })}
			/>
			<View>
				<View style={styles.row}>
					<HexField
						testID="colour-fg"
						label={t("colours.fgColor")}
						colour={fgColor}
						onChange={(colour) => onChange({ fgColor: colour })}
					/>
					<HexField
						testID="colour-bg"
						label={t("colours.bgColor")}
						colour={bgColor}
						onChange={(colour) => onChange({ bgColor: colour })}
					/>
				</View>
				<View style={[styles.row, styles.last]}>
					<Words testID="contrast" kind="label" style={styles.ratio}>
						{t("colours.contrast", { ratio: contrastRatio(colours) })}
					</Words>
					<IconButton
						testID="colours-swap"
						icon="ArrowLeftRight"
						label={t("colours.swap")}
						onPress={() => onChange({ fgColor: bgColor, bgColor: fgColor })}
					/>
					<IconButton
						testID="colours-reset"
						icon="RotateCcw"
						label={t("colours.reset")}
						onPress={() => onChange(DEFAULT_COLOURS)}
					/>
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create(({ space, radius }) => ({
	stack: { gap: space.m },
	ready: {
		flexDirection: "row",
		justifyContent: "space-between",
		marginTop: -space.s,
	},
	pair: {
		width: 48,
		height: 48,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius,
	},
	row: { flexDirection: "row", gap: space.s },
	last: { alignItems: "center" },
	ratio: { flex: 1 },
}));
