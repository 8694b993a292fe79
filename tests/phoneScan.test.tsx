import NetInfo from "@react-native-community/netinfo";
import { act, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { scans } from "@/stores/scans";
import { changeSettings } from "@/stores/settings";
import { disk, filesIn } from "./support/disk";
import { find, install, see, skipAhead, tap, until } from "./support/phone";
import {
	camera,
	clipboard,
	haptics,
	lastShared,
	picker,
	sharing,
	willPick,
} from "./support/standIns";
import { foreignCode } from "./support/zxing";

const [[netInfoSettings]] = NetInfo.configure.mock.calls;

beforeEach(() => install());

async function point(value) {
	const result =
		Platform.OS === "ios"
			? { type: "qr", data: value }
			: { type: "qr", data: "display text", raw: value };
	const view =
		screen.queryByTestId("camera", { includeHiddenElements: true }) ??
		(await find("camera"));
	await act(async () => view.props.onBarcodeScanned(result));
}

test("a Wi-Fi code is stored, felt, and its password copied", async () => {
	expect(
		(await find("camera")).props.barcodeScannerSettings.barcodeTypes,
	).toHaveLength(13);
	await point("WIFI:S:Cafe;T:WPA;P:latte123;;");
	await tap("copy-password");
	expect(clipboard.setStringAsync).toHaveBeenCalledWith("latte123");
	expect(haptics.notificationAsync).toHaveBeenCalledTimes(1);
	expect(scans.all()).toMatchObject([
		{
			format: "QR",
			contentType: "wifi",
			source: "camera",
			parsed: { ssid: "Cafe" },
		},
	]);
});

test("a code makes one record in three seconds, and none while its result is open", async () => {
	await point("one");
	skipAhead(60_000);
	await point("one");
	await tap("close");
	await point("one");
	expect(scans.all()).toHaveLength(1);
	skipAhead(3000);
	await point("one");
	expect(scans.all()).toHaveLength(2);
});

test("with history and vibration off, nothing is written or felt", async () => {
	act(() => changeSettings({ keepHistory: false, vibrate: false }));
	willPick(await foreignCode("private", "AZTEC"));
	await tap("gallery");
	expect(await find("result-raw")).toHaveTextContent("private");
	expect([...disk.values.keys(), ...disk.files.keys()]).toEqual(["settings"]);
	expect(haptics.notificationAsync).not.toHaveBeenCalled();
});

test("the torch works, and the camera is off behind other tabs", async () => {
	await tap("torch");
	expect((await find("camera")).props.enableTorch).toBe(true);
	await tap("tab-history");
	expect(
		screen.queryByTestId("camera", { includeHiddenElements: true }),
	).toBeNull();
});

test("an expired one-time grant is asked for again, and a refusal offers Settings", async () => {
	await tap("tab-history");
	camera.Camera.getCameraPermissionsAsync.mockResolvedValueOnce({
		granted: false,
		status: "denied",
		canAskAgain: true,
	});
	camera.Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({
		granted: false,
		status: "denied",
	});
	await tap("tab-scan", "open-settings");
	expect(camera.Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
	expect(Linking.openSettings).toHaveBeenCalled();
});

test("a link opens by its punycode host after a tap, and never offline", async () => {
	act(() => changeSettings({ autoOpenLinks: true, confirmLinks: false }));
	NetInfo.refresh.mockResolvedValue({ isConnected: true });
	await point("https://bаnk.example/pay");
	expect(await find("dialog")).toHaveTextContent(/xn--bnk-6cd\.example/);
	expect(Linking.openURL).not.toHaveBeenCalled();
	await tap("confirm");
	NetInfo.refresh.mockResolvedValue({ isConnected: false });
	await tap("open-link");
	await see("You're offline");
	expect(Linking.openURL.mock.calls).toEqual([
		["https://xn--bnk-6cd.example/pay"],
	]);
	expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test("Add contact shares a MECARD as a vCard", async () => {
	await point("MECARD:N:Quill,Ada;TEL:+12025550143;;");
	await tap("add-contact");
	await until(() => expect(sharing.shareAsync).toHaveBeenCalled());
	expect(lastShared()).toMatchObject({
		name: "Ada Quill.vcf",
		UTI: "public.vcard",
	});
	expect(lastShared().bytes.toString()).toContain(
		"\r\nN:Quill;Ada;;;\r\nFN:Ada Quill\r\nTEL:+12025550143\r\n",
	);
});

test("the gallery refuses a huge picture unopened, and explains a denial", async () => {
	willPick("never opened", { width: 20_000, height: 20_000 });
	await tap("gallery");
	await see(/250 megapixels/);
	expect(camera.scanFromURLAsync).not.toHaveBeenCalled();
	expect(filesIn("cache")).toEqual([]);

	picker.launchImageLibraryAsync.mockRejectedValueOnce({
		code: "ERR_USER_REJECTED_PERMISSIONS",
	});
	await tap("gallery", "confirm");
	expect(Linking.openSettings).toHaveBeenCalled();
});
