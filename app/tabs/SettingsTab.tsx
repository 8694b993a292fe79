import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/Icon";
import { Pills } from "@/components/ui/Pills";
import { Screen } from "@/components/ui/Screen";
import { Scroller } from "@/components/ui/Scroller";
import { Toggle } from "@/components/ui/Toggle";
import { Words } from "@/components/ui/Words";
import { attempt } from "@/hooks/notify";
import { changeSettings, useSetting } from "@/stores/settings";

const SWITCHES = [
	"vibrate",
	"autoOpenLinks",
	"confirmLinks",
	"keepHistory",
] as const;
const EXPORTS = ["pdf", "images"] as const;
const PRIVACY = ["stays", "leaves", "system"] as const;

function Setting({ name }: { name: (typeof SWITCHES)[number] }): ReactElement {
	const { t } = useTranslation();
	return (
		<Toggle
			testID={`setting-${name}`}
			label={t(`settings.${name}`)}
			hint={t(`settings.${name}Hint`)}
			value={useSetting(name)}
			onChange={(value) => attempt(() => changeSettings({ [name]: value }))}
		/>
	);
}

export function SettingsTab(): ReactElement {
	const { t } = useTranslation();
	const docExport = useSetting("docExport");
	return (
		<Screen title={t("tab.settings")}>
			<Scroller>
				{SWITCHES.map((name) => (
					<Setting key={name} name={name} />
				))}
				<View style={styles.section}>
					<Words kind="label">{t("settings.docExport")}</Words>
					<Pills
						id="doc-export"
						label={t("settings.docExport")}
						values={EXPORTS}
						chosen={docExport}
						labelOf={(kind) => t(`settings.${kind}`)}
						onChoose={(kind) =>
							attempt(() => changeSettings({ docExport: kind }))
						}
					/>
				</View>
				<View testID="privacy" style={[styles.section, styles.card]}>
					<View style={styles.heading}>
						<Icon name="ShieldCheck" />
						<Words kind="strong" role="heading">
							{t("privacy.title")}
						</Words>
					</View>
					{PRIVACY.map((part) => (
						<Words
							key={part}
							tone={part === "stays" ? "text" : "hint"}
							kind={part === "stays" ? "body" : "small"}
						>
							{t(`privacy.${part}`)}
						</Words>
					))}
				</View>
			</Scroller>
		</Screen>
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	section: { gap: space.s, marginTop: space.l },
	card: {
		padding: space.l,
		borderRadius: radius,
		backgroundColor: colour.card,
	},
	heading: { flexDirection: "row", alignItems: "center", gap: space.s },
}));
