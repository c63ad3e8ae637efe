const { dirname } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
config.resolver.blockList.push(
  /\/(\.cache|bench|test-results)\/(web|node_modules|browser)/,
);
config.watchFolders = [dirname(__dirname)];
// An export has the address compiled in, and Metro's cache does not know that.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
