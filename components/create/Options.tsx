import * as Collapsible from "@rn-primitives/collapsible";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Colours } from "@/codes/colours";
import { EC_LEVELS, type EcLevel, SIZES } from "@/codes/formats";
import { Icon } from "@/components/ui/Icon";
import { Pills } from "@/components/ui/Pills";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import type { DraftActions } from "@/hooks/useCodeDraft";
import { ColourOptions } from "./ColourOptions";

type Props = Colours & {
	/** Null for formats that have no such choice. */
	ecLevel: EcLevel | null;
	size: number;
	actions: DraftActions;
};

export const Options = memo(function Options({
	ecLevel,
	size,
	actions,
	...colours
}: Props): ReactElement {
	const { t } = useTranslation();
	const [open, setOpen] = useState(false);
	return (
		<Collapsible.Root open={open}>
			<Tap
				testID="options"
				aria-label={t("create.options")}
				aria-expanded={open}
				onPress={() => setOpen(!open)}
				style={styles.trigger}
			>
				<Icon name="Settings" size={18} />
				<Words kind="strong" style={styles.title}>
					{t("create.options")}
				</Words>
				<Icon name={open ? "ChevronUp" : "ChevronDown"} />
			</Tap>
			<Collapsible.Content>
				<View style={styles.body}>
					{ecLevel && (
						<View style={styles.option}>
							<Words kind="label">{t("create.level")}</Words>
							<Pills
								id="ec"
								label={t("create.level")}
								values={EC_LEVELS}
								chosen={ecLevel}
								labelOf={String}
								hintOf={(level) => t(`level.${level}`)}
								onChoose={(level) => actions.change({ ecLevel: level })}
							/>
							<Words kind="small" tone="hint">
								{t(`level.${ecLevel}`)}
							</Words>
						</View>
					)}
					<View style={styles.option}>
						<Words kind="label">{t("create.size")}</Words>
						<Pills<number>
							id="size"
							label={t("create.size")}
							values={SIZES}
							chosen={size}
							labelOf={String}
							onChoose={(pixels) => actions.change({ size: pixels })}
						/>
					</View>
					<ColourOptions {...colours} onChange={actions.change} />
				</View>
			</Collapsible.Content>
		</Collapsible.Root>
	);
});

const styles = StyleSheet.create(({ colour, space }) => ({
	trigger: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: space.s,
		borderTopWidth: 1,
		borderBottomWidth: 1,
		borderColor: colour.divider,
	},
	title: { flex: 1 },
	body: { gap: space.l, paddingTop: space.m },
	option: { gap: space.s },
}));
