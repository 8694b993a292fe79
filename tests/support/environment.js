const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const startCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

let canvasKit;

/** React Native's environment, with the real Skia in it. */
module.exports = class extends NativeEnvironment {
	async setup() {
		await super.setup();
		canvasKit ??= await startCanvasKit({});
		this.global.CanvasKit = canvasKit;
	}
};
