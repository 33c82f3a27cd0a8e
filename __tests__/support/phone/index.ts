/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot import */

// Import this first in a native test. Each library's own JavaScript then runs over a stand-in for
// the native half that jest-expo leaves out, or over the stand-in that the library ships.

export { speaker } from './nativeAudio';
export { FIELD, gps } from './nativeLocation';
export { system } from './nativeSystem';

jest.mock('expo-location/build/ExpoLocation', () => require('./nativeLocation').ExpoLocation);
jest.mock(
  'expo-task-manager/build/ExpoTaskManager',
  () => require('./nativeLocation').ExpoTaskManager,
);
jest.mock(
  '../../../node_modules/expo-keep-awake/src/ExpoKeepAwake',
  () => require('./nativeSystem').ExpoKeepAwake,
);
jest.mock('expo-audio/build/AudioModule', () => require('./nativeAudio').ExpoAudio);
jest.mock('expo-speech/build/ExponentSpeech', () => require('./nativeAudio').ExpoSpeech);
jest.mock(
  'expo-document-picker/build/ExpoDocumentPicker',
  () => require('./nativeDocuments').ExpoDocumentPicker,
);
jest.mock('expo-sharing/build/SharingNativeModule', () => require('./nativeDocuments').ExpoSharing);
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
}));
// jest-expo poses as Expo Go, which has no background location.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
// It needs the Jest environment that Skia ships.
jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/commonjs/mock').Mock(globalThis.CanvasKit),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// It takes a global Buffer as a sign of Node's full TextDecoder. A phone has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});
// Skia's Jest environment would resolve these two to their Node builds.
jest.mock('@exodus/bytes/utf16.js', () =>
  jest.requireActual('../../../node_modules/@exodus/bytes/utf16.native.js'),
);
jest.mock('@exodus/bytes/utf8.js', () =>
  jest.requireActual('../../../node_modules/@exodus/bytes/utf8.js'),
);
// MMKV keeps its values in memory under Jest, but still imports this.
jest.mock('react-native-nitro-modules', () => ({}));
