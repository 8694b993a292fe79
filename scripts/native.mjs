// Exports and prebuilds both phone apps, and checks what a release may do. Needs no SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
	cpSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	symlinkSync,
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { exportPhone, SIZE_GOAL } from "./exportPhone.mjs";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const plist = createRequire(require.resolve("expo"))("@expo/plist").default;

exportPhone("ios");
const bytes = exportPhone("android");
assert.ok(
	bytes <= SIZE_GOAL,
	`Android bytecode and assets come to ${bytes} bytes`,
);

// In a copy, so that a developer's own ios/ and android/ are left alone.
const copy = mkdtempSync(path.join(tmpdir(), "prebuild-"));
try {
	for (const name of ["package.json", "app.config.ts", "assets", "config"]) {
		cpSync(name, path.join(copy, name), { recursive: true });
	}
	symlinkSync(
		path.resolve("node_modules"),
		path.join(copy, "node_modules"),
		"junction",
	);
	execFileSync(
		process.execPath,
		["scripts/expo.mjs", "prebuild", copy, "--no-install"],
		{ stdio: "inherit" },
	);
	await checkAndroid(path.join(copy, "android/app"));
	checkIos(path.join(copy, "ios"));
} finally {
	rmSync(copy, { recursive: true });
}
console.log(
	"Both phone apps export and prebuild, and their privacy settings hold.",
);

async function checkAndroid(folder) {
	const read = async (variant) =>
		(
			await AndroidConfig.Manifest.readAndroidManifestAsync(
				path.join(folder, "src", variant, "AndroidManifest.xml"),
			)
		).manifest;
	const permissions = (manifest, removed) =>
		(manifest["uses-permission"] ?? [])
			.filter(({ $ }) => ($["tools:node"] === "remove") === removed)
			.map(({ $ }) => $["android:name"].replace("android.permission.", ""))
			.sort();

	const main = await read("main");
	assert.deepEqual(permissions(main, false), [
		"CAMERA",
		"INTERNET",
		"VIBRATE",
		"WRITE_EXTERNAL_STORAGE",
	]);
	// Libraries' own manifests ask for these, so leaving them out is not enough.
	for (const name of [
		"RECORD_AUDIO",
		"READ_EXTERNAL_STORAGE",
		"READ_MEDIA_IMAGES",
		"READ_MEDIA_VISUAL_USER_SELECTED",
	]) {
		assert.ok(permissions(main, true).includes(name), `${name} is not removed`);
	}
	assert.equal(main.application[0].$["android:allowBackup"], "false");
	assert.deepEqual(permissions(await read("release"), true), ["INTERNET"]);
	assert.deepEqual(permissions(await read("debug"), true), []);
	assert.match(
		readFileSync(path.join(folder, "proguard-rules.pro"), "utf8"),
		/-keep class com\.google\.mlkit\.\*\*/,
	);
}

function checkIos(folder) {
	const file = readdirSync(folder, { recursive: true }).find(
		(name) => path.basename(name) === "Info.plist",
	);
	const info = plist.parse(readFileSync(path.join(folder, file), "utf8"));
	const security = info.NSAppTransportSecurity;
	const pin = security.NSPinnedDomains["googleapis.com"];
	assert.equal(security.NSAllowsArbitraryLoads, false);
	assert.equal(security.NSAllowsLocalNetworking, true);
	assert.equal(pin.NSIncludesSubdomains, true);
	assert.deepEqual(
		pin.NSPinnedLeafIdentities.map((identity) =>
			Buffer.from(identity["SPKI-SHA256-BASE64"], "base64"),
		),
		[Buffer.alloc(32)],
	);
	// The development client's local network key is stripped from release builds.
	assert.deepEqual(
		Object.keys(info)
			.filter(
				(key) =>
					key.endsWith("UsageDescription") && !key.includes("LocalNetwork"),
			)
			.sort(),
		["NSCameraUsageDescription", "NSPhotoLibraryAddUsageDescription"],
	);
}
