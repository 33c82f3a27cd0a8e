import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { scratchFolder } from '../../support/commands';

const project = scratchFolder();
const read = (path) => readFileSync(join(project.path, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'index.ts', 'assets']) {
    cpSync(name, join(project.path, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project.path, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project.path,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});
afterAll(project.remove);

test('iOS asks only for location in use, Bluetooth and the local network, in our own words', () => {
  const prompts = [
    ...read('ios/Isogon/Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g,
    ),
  ];
  expect(prompts.map(([, name]) => name).sort()).toEqual([
    'BluetoothAlways',
    'LocalNetwork',
    'LocationWhenInUse',
  ]);
  for (const [, , words] of prompts) expect(words).toMatch(/^Isogon /);
  expect(read('ios/Isogon/Isogon.entitlements')).toContain('networking.multicast');
});

test('Android asks for nothing in the background or on shared storage, and backs nothing up', () => {
  const { manifest } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
    read('android/app/src/main/AndroidManifest.xml'),
  );
  const asked = manifest['uses-permission']
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest.application['android:allowBackup']).toBe('false');
});
