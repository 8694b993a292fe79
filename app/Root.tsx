import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { PortalHost } from "@rn-primitives/portal";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { PngStage } from "@/components/PngStage";
import { QuestionDialog } from "@/components/QuestionDialog";
import { ScreenGuard } from "@/components/ScreenGuard";
import { StorageNotice } from "@/components/StorageNotice";
import { ResultSheet } from "@/components/scan/ResultSheet";
import { Toasts } from "@/components/ui/Toasts";
import { closeResult } from "@/hooks/scanIntake";
import { splash } from "@/services/device";
import { useOpenScan } from "@/stores/openScan";
import { sweep } from "@/stores/upkeep";
import { Navigation } from "./Navigation";

splash.hold();

export function Root(): ReactElement | null {
	const [fontsLoaded, fontError] = useFonts({
		Inter_400Regular,
		Inter_700Bold,
	});
	const ready = fontsLoaded || fontError !== null;
	const covered = useOpenScan((state) => state.scan !== null);

	useEffect(() => {
		if (!ready) return;
		splash.hide();
		sweep();
	}, [ready]);

	if (!ready) return null;
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<StatusBar style="light" />
					<PngStage />
					{/* Flattened, it would remount the native screens at each change. `inert` keeps
					    a browser's keyboard out from behind the sheet. */}
					<View
						collapsable={false}
						aria-hidden={covered}
						{...{ inert: covered }}
						style={styles.screens}
					>
						<Navigation />
					</View>
					{covered && (
						<View style={styles.cover}>
							<ScreenGuard onLeave={closeResult}>
								<ResultSheet />
							</ScreenGuard>
						</View>
					)}
					<StorageNotice />
					<QuestionDialog />
					<PortalHost />
					<Toasts />
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create(({ colour }) => ({
	screens: { flex: 1, backgroundColor: colour.page },
	cover: { position: "absolute", width: "100%", height: "100%" },
}));
