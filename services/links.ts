import NetInfo from "@react-native-community/netinfo";
import { Linking } from "react-native";
import { Failure, failingAs } from "@/utils/failure";

// Left alone, NetInfo polls a Google address to learn whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function requireConnection(): Promise<void> {
	if ((await NetInfo.refresh()).isConnected === false)
		throw new Failure("offline");
}

/** `canOpenURL` is no safe check on Android, so this opens and catches. */
export const openInBrowser = (href: string): Promise<void> =>
	failingAs("noBrowser", () => Linking.openURL(href));
