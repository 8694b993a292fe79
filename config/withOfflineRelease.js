// ML Kit reports usage to Google and has no switch for it, so release builds on Android
// get no network at all. `blockedPermissions` would cut development builds off from Metro.
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
	withDangerousMod(config, [
		"android",
		(project) => {
			const folder = path.join(
				project.modRequest.platformProjectRoot,
				"app/src/release",
			);
			mkdirSync(folder, { recursive: true });
			writeFileSync(path.join(folder, "AndroidManifest.xml"), MANIFEST);
			return project;
		},
	]);
