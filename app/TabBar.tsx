import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import type { IconName } from "@/constants/icons";
import { theme } from "@/constants/theme";
import type { TabRoutes } from "./routes";

const ICONS: Record<keyof TabRoutes, IconName> = {
	scan: "ScanLine",
	create: "QrCode",
	documents: "FileText",
	history: "List",
	settings: "Settings",
};

/** Tabs as wide as their labels need, which five equal ones are not at 320 points. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
	const { t } = useTranslation();
	return (
		<View role="tablist" style={styles.bar}>
			{state.routes.map((route, index) => {
				const name = route.name as keyof TabRoutes;
				const chosen = index === state.index;
				const tone = chosen ? "accent" : "hint";
				return (
					<Tap
						key={name}
						testID={`tab-${name}`}
						role="tab"
						aria-selected={chosen}
						aria-label={t(`tab.${name}`)}
						onPress={() => navigation.navigate(name)}
						style={styles.tab}
					>
						<Icon name={ICONS[name]} colour={theme.colour[tone]} />
						<Words
							kind="small"
							tone={tone}
							numberOfLines={1}
							maxFontSizeMultiplier={1.1}
							style={styles.label}
						>
							{t(`tab.${name}`)}
						</Words>
					</Tap>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space }, runtime) => ({
	bar: {
		flexDirection: "row",
		paddingBottom: runtime.insets.bottom,
		borderTopWidth: 1,
		borderColor: colour.divider,
		backgroundColor: colour.card,
	},
	tab: {
		flexGrow: 1,
		minWidth: 56,
		alignItems: "center",
		paddingTop: space.s,
		paddingBottom: space.xs,
	},
	label: { fontSize: 11 },
}));
