import { Camera } from "expo-camera";
import { system } from "./system";

export { CameraView } from "expo-camera";

let hasAsked = false;

/** Asks at most once a launch. Android's "Only this time" comes back as denied, but askable. */
export async function cameraAllowed(mayAsk: boolean): Promise<boolean> {
	await system.prepareDecoder();
	const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
	if (granted || !mayAsk || !canAskAgain || hasAsked) return granted;
	hasAsked = true;
	return (await Camera.requestCameraPermissionsAsync()).granted;
}
