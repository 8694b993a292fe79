// Tree shaking drops the hundred bwip-js encoders that the app never calls. It is
// switched on here so that Gradle and Xcode builds get it as `expo export` does.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= "1";
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= "1";

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

module.exports = config;
