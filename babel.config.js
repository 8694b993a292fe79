const path = require("node:path");

module.exports = (api) => {
	api.cache(true);
	return {
		presets: ["babel-preset-expo"],
		plugins: [
			[
				"react-native-unistyles/plugin",
				// The plugin refuses the project root, so the second folder is named apart.
				{ root: "app", autoProcessPaths: [path.join(__dirname, "components")] },
			],
		],
	};
};
