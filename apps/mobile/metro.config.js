const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// SQLite for the browser build.
config.resolver.assetExts.push("wasm");

module.exports = config;
