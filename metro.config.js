const { getDefaultConfig } = require('expo/metro-config');

// Xcode, Gradle and EAS all bundle a release through this file, after Expo has read .env.
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/]\S*$/i.test(apiUrl)) {
  throw new Error(
    'A release could never get a chart without its backend. Set EXPO_PUBLIC_API_URL to an https:// address; see docs/phone.md.',
  );
}

// The address is compiled in, so what was compiled for another must not be used again.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: `api:${apiUrl}` };
