const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...['src', 'app', 'assets'].map((folder) => path.resolve(__dirname, '..', folder)),
);
// The browser build of expo-sqlite.
config.resolver.assetExts.push('wasm');

module.exports = config;
