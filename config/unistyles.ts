import { StyleSheet } from "react-native-unistyles";
import { theme } from "@/constants/theme";

declare module "react-native-unistyles" {
	interface UnistylesThemes {
		dark: typeof theme;
	}
}

StyleSheet.configure({
	themes: { dark: theme },
	settings: { initialTheme: "dark" },
});
