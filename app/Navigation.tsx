import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
	DarkTheme,
	NavigationContainer,
	type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenGuard } from "@/components/ScreenGuard";
import { theme } from "@/constants/theme";
import { CaptureScreen } from "./details/CaptureScreen";
import { CardReview } from "./details/CardReview";
import { CodeDetail } from "./details/CodeDetail";
import { DocumentDetail } from "./details/DocumentDetail";
import { TextResult } from "./details/TextResult";
import type { StackRoutes, TabRoutes } from "./routes";
import { TabBar } from "./TabBar";
import { CreateTab } from "./tabs/CreateTab";
import { DocumentsTab } from "./tabs/DocumentsTab";
import { HistoryTab } from "./tabs/HistoryTab";
import { ScanTab } from "./tabs/ScanTab";
import { SettingsTab } from "./tabs/SettingsTab";

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

const THEME: Theme = {
	...DarkTheme,
	colors: { ...DarkTheme.colors, background: theme.colour.page },
};

function MainTabs(): ReactElement {
	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} />}
			screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
		>
			<Tabs.Screen name="scan" component={ScanTab} />
			<Tabs.Screen name="create" component={CreateTab} />
			<Tabs.Screen name="documents" component={DocumentsTab} />
			<Tabs.Screen name="history" component={HistoryTab} />
			<Tabs.Screen name="settings" component={SettingsTab} />
		</Tabs.Navigator>
	);
}

export const Navigation = memo(function Navigation(): ReactElement {
	const { t } = useTranslation();
	return (
		<NavigationContainer
			theme={THEME}
			documentTitle={{ formatter: () => t("appName") }}
		>
			<Stack.Navigator
				screenOptions={{ headerShown: false }}
				screenLayout={({ children, navigation, route }) => (
					<ScreenGuard
						onLeave={route.name === "tabs" ? undefined : navigation.goBack}
					>
						{children}
					</ScreenGuard>
				)}
			>
				<Stack.Screen name="tabs" component={MainTabs} />
				<Stack.Screen name="code" component={CodeDetail} />
				{/* The back swipe would take the left corners' drags. */}
				<Stack.Screen
					name="capture"
					component={CaptureScreen}
					options={{ gestureEnabled: false }}
				/>
				<Stack.Screen name="document" component={DocumentDetail} />
				<Stack.Screen name="card" component={CardReview} />
				<Stack.Screen name="text" component={TextResult} />
			</Stack.Navigator>
		</NavigationContainer>
	);
});
