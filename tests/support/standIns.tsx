/** Native modules, answering as the installed versions' sources do on each platform. */
import { Component } from "react";
import { Platform, View } from "react-native";
import { disk, leaveFile } from "./disk";

const ios = Platform.OS === "ios";
const coded = (code) =>
	Object.assign(new Error("A library's own words"), { code });

const decodeImage = (uri) => {
	const image =
		disk.files.has(uri) && CanvasKit.MakeImageFromEncoded(disk.files.get(uri));
	if (!image) throw coded("ERR_IMAGE_LOADING");
	return image;
};

export const takePicture = jest.fn();

export const camera = {
	Camera: {
		getCameraPermissionsAsync: jest.fn(async () => ({
			granted: true,
			status: "granted",
		})),
		requestCameraPermissionsAsync: jest.fn(async () => ({
			granted: true,
			status: "granted",
		})),
	},
	/** iOS finds only QR codes, and Android without the Play Store rejects. */
	scanFromURLAsync: jest.fn(async () => {
		if (ios) return [];
		throw coded("ERR_MLKIT_UNAVAILABLE");
	}),
	CameraView: class extends Component {
		takePictureAsync = takePicture;
		componentDidMount() {
			this.props.onCameraReady?.();
		}
		render() {
			return <View testID="camera" {...this.props} />;
		}
	},
};

export const manipulator = {
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
	ImageManipulator: {
		manipulate(uri) {
			let wanted = null;
			const context = {
				release() {},
				resize(size) {
					wanted = size;
					return context;
				},
				async renderAsync() {
					const image = decodeImage(uri);
					const whole = CanvasKit.XYWHRect(0, 0, image.width(), image.height());
					const { width, height } = wanted ?? {
						width: image.width(),
						height: image.height(),
					};
					async function saveAsync({ format, compress = 1 }) {
						const surface = CanvasKit.MakeSurface(width, height);
						const target = CanvasKit.XYWHRect(0, 0, width, height);
						surface.getCanvas().clear(CanvasKit.TRANSPARENT);
						surface
							.getCanvas()
							.drawImageRectCubic(image, whole, target, 1 / 3, 1 / 3, null);
						const bytes = surface
							.makeImageSnapshot()
							.encodeToBytes(
								CanvasKit.ImageFormat[format.toUpperCase()],
								compress * 100,
							);
						surface.dispose();
						return {
							uri: leaveFile("cache/ImageManipulator", bytes, format),
							width,
							height,
						};
					}
					return { width, height, saveAsync, release: () => image.delete() };
				},
			};
			return context;
		},
	},
};

export const picker = {
	launchImageLibraryAsync: jest.fn(async () => ({
		canceled: true,
		assets: null,
	})),
};

export function willPick(bytes, asset = {}) {
	picker.launchImageLibraryAsync.mockImplementationOnce(async () => ({
		canceled: false,
		assets: [
			{
				uri: leaveFile("cache/ImagePicker", bytes),
				width: 100,
				height: 100,
				mimeType: "image/png",
				...asset,
			},
		],
	}));
}

export const sharing = {
	shareAsync: jest.fn(async (uri) => {
		if (!disk.files.has(uri)) throw coded("ERR_FILE_PERMISSION");
	}),
};

export function lastShared() {
	const [uri, options] = sharing.shareAsync.mock.lastCall;
	return { name: uri.split("/").pop(), bytes: disk.files.get(uri), ...options };
}

export const mediaLibrary = {
	requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
	Asset: { create: jest.fn(async () => ({ id: "asset" })) },
};

/** Draws the staged view at the screen's density. iOS gives a bare path. */
export const viewShot = {
	captureRef: jest.fn(async () => {
		const uri = leaveFile("tmp", require("./phone").paint("png-stage"), "png");
		return ios ? uri.replace("file://", "") : uri;
	}),
};

export const print = {
	printToFileAsync: jest.fn(async ({ html }) => ({
		uri: leaveFile("cache/Print", html, "pdf"),
	})),
};

/** Cancel resolves with no list. */
export const scanner = {
	scanDocument: jest.fn(async () => ({ status: "cancel" })),
};

export function willScan(images) {
	const folder = ios ? "documents" : "cache/mlkit_docscan_ui_client";
	scanner.scanDocument.mockImplementationOnce(async () => ({
		status: "success",
		scannedImages: images.map((bytes) => leaveFile(folder, bytes)),
	}));
}

/** A blank page: iOS rejects, and Android gives no blocks. */
export const recogniser = {
	recognize: jest.fn(async () => {
		if (ios) throw coded("Text Recognition");
		return { text: "", blocks: [] };
	}),
};

export function willRecognise(lines) {
	const text = lines.map((line) => line.text).join("\n");
	recogniser.recognize.mockResolvedValueOnce({
		text,
		blocks: [{ text, lines }],
	});
}

export const clipboard = { setStringAsync: jest.fn(async () => true) };
export const haptics = {
	NotificationFeedbackType: { Success: "success" },
	notificationAsync: jest.fn(async () => {}),
};
