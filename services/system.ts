import { BackHandler, Linking } from "react-native";
import type { System } from "./shapes";

export const system: System = {
	async openSettings() {
		await Linking.openSettings();
		return true;
	},
	onDismiss(listener) {
		const subscription = BackHandler.addEventListener(
			"hardwareBackPress",
			() => {
				listener();
				return true;
			},
		);
		return () => subscription.remove();
	},
	// A phone runs one copy of the app, with the decoder built in, in the system's language.
	onOutsideWrite() {},
	async prepareDecoder() {},
	setLanguage() {},
};
