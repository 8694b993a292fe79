import { Camera } from "expo-camera";
import { system } from "./system";

export { CameraView } from "expo-camera";

/** Asks for the camera only if `mayAsk`, and only where the user has not yet refused. */
export async function cameraAllowed(mayAsk: boolean): Promise<boolean> {
	await system.prepareDecoder();
	const { granted, status } = await Camera.getCameraPermissionsAsync();
	if (granted || !mayAsk || status !== "undetermined") return granted;
	return (await Camera.requestCameraPermissionsAsync()).granted;
}
