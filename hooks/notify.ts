import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { MAX_MEGAPIXELS, MAX_PAGES } from "@/constants/limits";
import { system } from "@/services/system";
import { ask } from "@/stores/question";
import { Failure } from "@/utils/failure";

export function notify(
	text: string,
	type: "success" | "error" = "success",
): void {
	Toast.show({
		type,
		text1: text,
		visibilityTime: type === "error" ? 5000 : 2000,
	});
	AccessibilityInfo.announceForAccessibility(text);
}

export async function openSettings(): Promise<void> {
	if (!(await system.openSettings()))
		notify(t("scan.browserSettings"), "error");
}

/** Words for any error. A library's own text never reaches the screen. */
export const failureText = (error: unknown): string =>
	t(`failure.${error instanceof Failure ? error.key : "unknown"}`, {
		pages: MAX_PAGES,
		megapixels: MAX_MEGAPIXELS,
	});

export async function notifyFailure(error: unknown): Promise<void> {
	const text = failureText(error);
	if (!(error instanceof Failure && error.key === "photosDenied")) {
		notify(text, "error");
		return;
	}
	const action = t("scan.openSettings");
	if (await ask({ title: t("scan.photosDenied"), body: text, action }))
		await openSettings();
}

/** Runs the work and tells the user if it fails. True if it did not. */
export async function attempt(work: () => unknown): Promise<boolean> {
	try {
		await work();
		return true;
	} catch (error) {
		notifyFailure(error);
		return false;
	}
}

export const confirmDiscard = (): Promise<boolean> =>
	ask({
		title: t("common.discardTitle"),
		body: t("common.discardBody"),
		action: t("common.discard"),
		danger: true,
	});
