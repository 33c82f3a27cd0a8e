const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...['src', 'app', 'assets'].map((folder) => path.resolve(__dirname, '..', folder)),
);
// The browser build of expo-sqlite.
config.resolver.assetExts.push('wasm');
// app.json is compiled into the browser build of expo-constants, which Metro would keep as it was.
config.cacheVersion = JSON.stringify(require('../app.json'));

module.exports = config;
