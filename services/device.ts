import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { bestEffort, Failure } from "@/utils/failure";

export const newId = (): string => randomUUID();

export async function copyText(text: string): Promise<void> {
	if (!(await setStringAsync(text))) throw new Failure("copy");
}

export const buzz = (): Promise<void> =>
	bestEffort(() => notificationAsync(NotificationFeedbackType.Success));

/** Language codes in the user's order of preference. */
export const deviceLanguages = (): string[] =>
	getLocales().flatMap((locale) => locale.languageCode ?? []);

export const splash = { hold: preventAutoHideAsync, hide: hideAsync };
