import { act, fireEvent, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import * as qr from "@/codes/draw/qr";
import { codes } from "@/stores/codes";
import { disk, filesIn } from "./support/disk";
import { find, install, paint, see, tap, type, until } from "./support/phone";
import {
	lastShared,
	mediaLibrary,
	sharing,
	viewShot,
} from "./support/standIns";
import { decode, decodeSvg, pngSize } from "./support/zxing";

const HOME = "WIFI:S:Home;T:WPA;P:secret99;;";

beforeEach(() => install("create"));
afterEach(() => jest.restoreAllMocks());

async function fillWifi() {
	await tap("type-wifi");
	await type("field-ssid", "Home");
	await type("field-password", "secret99");
}

async function share(testId) {
	sharing.shareAsync.mockClear();
	await tap(testId);
	await until(() => expect(sharing.shareAsync).toHaveBeenCalled());
	return lastShared();
}

test("a Wi-Fi code scans from the preview, the PNG at any density, and the SVG", async () => {
	await fillWifi();
	await find("preview");
	expect(await decode(paint("preview"), "QR")).toBe(HOME);
	await tap("save");
	await find("saved-code");
	for (const density of [2, 2.625, 3]) {
		jest.spyOn(PixelRatio, "get").mockReturnValue(density);
		const png = await share("share-png");
		expect(png).toMatchObject({
			name: "Home.png",
			mimeType: "image/png",
			UTI: "public.png",
		});
		expect(pngSize(png.bytes)).toEqual({ width: 1036, height: 1036 });
		expect(await decode(png.bytes, "QR")).toBe(HOME);
	}
	expect(viewShot.captureRef.mock.lastCall[1]).toEqual({
		format: "png",
		result: "tmpfile",
	});
	expect(
		await decodeSvg((await share("share-svg")).bytes.toString(), "QR"),
	).toBe(HOME);
	expect([...filesIn("tmp"), ...filesIn("cache")]).toEqual([]);
});

test("a barcode scans from the phone's views", async () => {
	await tap("type-product");
	expect((await find("field-digits")).props).toMatchObject({
		inputMode: "numeric",
		autoCorrect: false,
	});
	await type("field-digits", "400638133393");
	await find("preview");
	expect(await decode(paint("preview"), "EAN_13")).toBe("4006381333931");
});

test("a burst of typing is one encode, and colours and Save are none", async () => {
	const encode = jest.spyOn(qr, "drawQr");
	const field = await find("field-url");
	jest.useFakeTimers();
	for (const url of ["a.co", "a.com", "a.com/b"]) {
		fireEvent.changeText(field, url);
		await act(() => jest.advanceTimersByTimeAsync(60));
	}
	expect(encode).not.toHaveBeenCalled();
	await act(() => jest.advanceTimersByTimeAsync(90));
	jest.useRealTimers();
	await tap("options", "colours-navy", "size-512", "save");
	await find("saved-code");
	expect(encode.mock.calls).toEqual([["https://a.com/b", "M"]]);
});

test("Save to Photos asks to add only, and offers Share if refused", async () => {
	await fillWifi();
	await type("field-label", "Zoë’s café, 2");
	await tap("save", "save-photo");
	await see("Image saved");
	expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
	expect(mediaLibrary.Asset.create).toHaveBeenCalledWith(
		"file:///documents/exports/zoe-s-cafe-2.png",
	);

	mediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({
		granted: false,
	});
	await tap("save-photo");
	expect((await share("confirm")).name).toBe("Zoë’s café, 2.png");
	expect(mediaLibrary.Asset.create).toHaveBeenCalledTimes(1);
});

test("a double tap that lands on another control presses only the first", async () => {
	const touch = { nativeEvent: { pageX: 100, pageY: 300 } };
	const [first, second] = [await find("type-wifi"), await find("type-sms")];
	await act(async () => {
		fireEvent.press(first, touch);
		fireEvent.press(second, touch);
	});
	expect(await find("type-wifi")).toBeChecked();
});

test("a failed write keeps the code on screen to share", async () => {
	await fillWifi();
	disk.failAt = disk.changes;
	await tap("save");
	await see("Not enough storage");
	expect(codes.all()).toEqual([]);
	expect(await decode((await share("share-png")).bytes, "QR")).toBe(HOME);
});

test("deleting a code removes its exported copies", async () => {
	await fillWifi();
	await tap("save");
	await share("share-svg");
	await tap("delete", "confirm");
	await until(() => expect(screen.queryByTestId("saved-code")).toBeNull());
	expect(codes.all()).toEqual([]);
	expect(filesIn("documents")).toEqual([]);
});

test("a screen that throws shows a way back", async () => {
	await fillWifi();
	jest.spyOn(console, "error").mockImplementation(() => {});
	jest.spyOn(require("@/codes/figure"), "pixelSize").mockImplementation(() => {
		throw new Error("Broken");
	});
	await tap("save", "recover");
	expect(await find("field-ssid")).toBeOnTheScreen();
	expect(codes.all()).toHaveLength(1);
});
