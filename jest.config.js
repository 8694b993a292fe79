const compiled = [
	"(jest-)?react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@rn-primitives",
	"@gorhom",
	"@shopify",
	"@zxing",
	"bwip-js",
	"lucide-react-native",
	"reanimated-color-picker",
];

/** Every test runs under both phones' presets. */
const project = (platform) => {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
		testEnvironment: "<rootDir>/tests/support/environment.js",
		resolver: "react-native-worklets/jest/resolver",
		setupFiles: ["<rootDir>/tests/support/setup.ts"],
		transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
		transformIgnorePatterns: [`node_modules/(?!${compiled.join("|")})`],
		moduleNameMapper: {
			"^@/(.*)$": "<rootDir>/$1",
			"^bwip-js/generic$":
				"<rootDir>/node_modules/bwip-js/dist/bwip-js-gen.mjs",
		},
	};
};

module.exports = {
	projects: ["ios", "android"].map(project),
	testTimeout: 120_000,
};
