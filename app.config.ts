import type { ExpoConfig } from "expo/config";

const ID = "app.barcodedocumentscanner";
const SLATE = "#1d293d";
const CAMERA =
	"The camera scans codes, documents and text. Pictures stay on this device.";
const ADD_PHOTOS = "Saves a code that you made to your photos.";

/** No certificate has a key that hashes to all zeros, so every connection is refused. */
const REFUSED = {
	NSIncludesSubdomains: true,
	NSPinnedLeafIdentities: [{ "SPKI-SHA256-BASE64": `${"A".repeat(43)}=` }],
};

const config: ExpoConfig = {
	name: "Barcode Document Scanner",
	slug: "barcode-document-scanner",
	version: "1.0.0",
	orientation: "portrait",
	userInterfaceStyle: "dark",
	backgroundColor: "#020617",
	icon: "./assets/icon.png",
	locales: {
		fr: {
			ios: {
				NSCameraUsageDescription:
					"La caméra scanne les codes, les documents et le texte. Les images restent sur cet appareil.",
				NSPhotoLibraryAddUsageDescription:
					"Enregistre dans vos photos un code que vous avez créé.",
			},
		},
	},
	ios: {
		bundleIdentifier: ID,
		infoPlist: {
			// ML Kit's usage reports go to these hosts. Local networking is for Metro.
			NSAppTransportSecurity: {
				NSAllowsArbitraryLoads: false,
				NSAllowsLocalNetworking: true,
				NSPinnedDomains: { "googleapis.com": REFUSED },
			},
		},
	},
	android: {
		package: ID,
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/mark.png",
			backgroundColor: SLATE,
		},
		// WRITE_EXTERNAL_STORAGE stays: up to Android 12, Save to Photos asks for it.
		blockedPermissions: [
			"RECORD_AUDIO",
			"SYSTEM_ALERT_WINDOW",
			"READ_EXTERNAL_STORAGE",
			"READ_MEDIA_IMAGES",
			"READ_MEDIA_VIDEO",
			"READ_MEDIA_AUDIO",
			"READ_MEDIA_VISUAL_USER_SELECTED",
			"ACCESS_MEDIA_LOCATION",
		].map((name) => `android.permission.${name}`),
	},
	web: { output: "single", favicon: "./assets/favicon.png" },
	plugins: [
		[
			"expo-splash-screen",
			{ image: "./assets/mark.png", imageWidth: 220, backgroundColor: SLATE },
		],
		[
			"expo-camera",
			{
				cameraPermission: CAMERA,
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			"expo-image-picker",
			{
				cameraPermission: CAMERA,
				photosPermission: false,
				microphonePermission: false,
			},
		],
		[
			"expo-media-library",
			{
				photosPermission: false,
				savePhotosPermission: ADD_PHOTOS,
				granularPermissions: [],
			},
		],
		["expo-localization", { supportedLocales: ["en", "fr"] }],
		[
			"expo-build-properties",
			{
				android: {
					extraProguardRules: "-keep class com.google.mlkit.** { *; }",
				},
			},
		],
		"./config/withOfflineRelease",
	],
};

export default config;
