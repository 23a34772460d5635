const path = require("node:path");
const { createMetroConfig } = require("../metro.base");

const config = createMetroConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
