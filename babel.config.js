const path = require("node:path");

module.exports = (api) => {
	const isTest = api.env("test");
	return {
		presets: ["babel-preset-expo"],
		plugins: [
			[
				"react-native-unistyles/plugin",
				// The plugin refuses the project root, so the second folder is named apart.
				{ root: "app", autoProcessPaths: [path.join(__dirname, "components")] },
			],
			// Metro turns import() into a lazy require. Jest needs telling.
			...(isTest ? ["@babel/plugin-transform-dynamic-import"] : []),
		],
	};
};
