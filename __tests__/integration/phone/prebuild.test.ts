import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { scratchFolder } from '../../support/commands';

const SOURCES = ['app.json', 'package.json', 'metro.config.js', 'index.ts', 'assets', 'plugins'];

const project = scratchFolder();
const read = (path) => readFileSync(resolve(project.path, path), 'utf8');

const run = (program: string, words: string, settings = {}) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...words.split(' ')], {
    cwd: project.path,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    stdio: 'pipe',
    encoding: 'utf8',
  });

beforeAll(() => {
  for (const name of SOURCES) cpSync(name, join(project.path, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project.path, 'node_modules'), 'junction');
  run('cli', 'prebuild --no-install');
});
afterAll(project.remove);

describe('the iOS project', () => {
  const info = () => plist.parse(read('ios/Isogon/Info.plist'));

  // Apple refuses an upload with no Motion text, since expo-location links Core Motion.
  test('explains location in use, Bluetooth, the local network and motion, in our own words', () => {
    const prompts = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(prompts.map(([key]) => key.replace(/^NS|UsageDescription/g, '')).sort()).toEqual([
      'BluetoothAlways',
      'LocalNetwork',
      'LocationWhenInUse',
      'Motion',
    ]);
    for (const [, words] of prompts) expect(words).toMatch(/^Isogon /);
  });

  test('has only the audio and location background modes, and the multicast entitlement', () => {
    expect(info().UIBackgroundModes).toEqual(['audio', 'location']);
    expect(Object.keys(plist.parse(read('ios/Isogon/Isogon.entitlements')))).toEqual([
      'com.apple.developer.networking.multicast',
    ]);
  });

  test('starts from a scene, without which iOS 27 ends it at launch', () => {
    expect(info().UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    expect(read('ios/Isogon/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });
});

describe('the Android project', () => {
  const APP = 'android/app/src/main/AndroidManifest.xml';
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const manifestAt = (path) => parser.parse(read(path)).manifest;

  /** Gradle merges each linked library's manifest into the app's. */
  function libraryManifests() {
    const linked = (verb) => JSON.parse(run('autolinking', `${verb} --platform android --json`));
    return [
      ...linked('resolve').modules.flatMap(({ projects }) => projects),
      ...Object.values(linked('react-native-config').dependencies).map(
        ({ platforms }) => platforms.android,
      ),
    ]
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
  }

  test('asks for these permissions and no others, counting what its libraries add', () => {
    const entries = [APP, ...libraryManifests()]
      .map(manifestAt)
      .flatMap((manifest) => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
      .flatMap((entry) => entry ?? []);
    const nameOf = (entry) => entry['android:name'].replace('android.permission.', '');
    const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);
    const asked = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
    expect([...asked].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CHANGE_NETWORK_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      // expo-task-manager hands each fix over in a persisted job, which throws without this.
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('backs nothing up', () => {
    expect(manifestAt(APP).application['android:allowBackup']).toBe('false');
  });
});

test.each(['apple', 'android'])(
  'the file picker and the share sheet are linked for %s',
  (platform) => {
    const { modules } = JSON.parse(run('autolinking', `resolve --platform ${platform} --json`));
    expect(modules.map(({ packageName }) => packageName)).toEqual(
      expect.arrayContaining(['expo-document-picker', 'expo-sharing']),
    );
  },
);

test.each([
  ['ios', ''],
  ['android', 'http://127.0.0.1:8787'],
])('a release for %s is refused when the backend’s address is “%s”', (platform, address) => {
  // The command that Xcode and Gradle run.
  const words = `export:embed --platform ${platform} --dev false --entry-file index.ts --bundle-output main.js`;
  expect(() => run('cli', words, { EXPO_PUBLIC_API_URL: address, NODE_ENV: undefined })).toThrow(
    'Set EXPO_PUBLIC_API_URL to an https:// address',
  );
});
