const { getDefaultConfig } = require("expo/metro-config");
const { dependencies } = require("./package.json");

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve("./config/shake");
// The shaken file holds bwip-js's code, so an upgrade must not meet a cached copy.
config.cacheVersion = `bwip-js ${dependencies["bwip-js"]}`;

module.exports = config;
