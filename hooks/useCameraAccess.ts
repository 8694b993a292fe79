import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { cameraAllowed } from "@/services/camera";

export type CameraAccess = "checking" | "allowed" | "denied";

/** Asks once the camera is wanted, and looks again on the way back from Settings. */
export function useCameraAccess(wanted: boolean): CameraAccess {
	const [access, setAccess] = useState<CameraAccess>("checking");

	useEffect(() => {
		if (!wanted) return;
		async function check(mayAsk: boolean): Promise<void> {
			const allowed = await cameraAllowed(mayAsk).catch(() => false);
			setAccess(allowed ? "allowed" : "denied");
		}
		check(true);
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") check(false);
		});
		return () => subscription.remove();
	}, [wanted]);

	return access;
}
