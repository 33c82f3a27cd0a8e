import { readFileSync } from 'node:fs';
import { altitudeFtMsl } from '@/services/ownship/seaLevel';
import { fixAt } from '../../support/fakePorts';

// Native code cannot run here, so these read the installed source, patches and all.

const source = (path: string) => readFileSync(`node_modules/${path}`, 'utf8');
const java = (library: string, path: string) =>
  source(`${library}/android/src/main/java/${path}.java`);

test('a TCP link ties its own socket to the Wi-Fi, and never the whole process', () => {
  const read = (name) => java('react-native-tcp-socket', `com/asterinet/react/tcpsocket/${name}`);
  expect(read('TcpSocketClient')).toContain('network.bindSocket(socket)');
  expect(read('TcpSocketModule')).not.toContain('bindProcessToNetwork');
});

test('a UDP sender is tied to the Wi-Fi before its reader takes the socket’s lock', () => {
  const read = (name) => java('react-native-udp', `com/tradle/react/${name}`);
  expect(read('UdpSockets')).toContain('client.bind(port, address, port == 0 ? wifi : null)');
  expect(read('UdpSocketClient')).toMatch(/network\.bindSocket\(mSocket\).*new UdpReceiverTask/s);
});

test('Android’s voice outlives the activity, and is built from the patched source', () => {
  const speech = source('expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt');
  expect(speech).not.toContain('OnActivityDestroys');
  const { expo } = JSON.parse(readFileSync('package.json', 'utf8'));
  expect(expo.autolinking.android.buildFromSource).toContain('expo-speech');
});

test('a Bluetooth GPS that talks or drops before it is listened to throws nothing', () => {
  const read = (name) =>
    java('react-native-bluetooth-classic', `kjd/reactnative/bluetooth/${name}`);
  expect(read('conn/ByteArrayDeviceConnectionImpl')).toMatch(
    /remaining\(\) < bytes\.length\) mBuffer\.clear\(\);\s+mBuffer\.put/,
  );
  const [addListener] = read('RNBluetoothClassicModule').match(/void addListener.*?\n {4}}/s);
  expect(addListener).not.toContain('IllegalStateException');
});

test('Reanimated forgets a finished animation once React has it, and never by its age', () => {
  const registry = source(
    'react-native-reanimated/Common/cpp/reanimated/Fabric/updates/AnimatedPropsRegistry.cpp',
  );
  expect(registry).toContain('syncedTags_');
  expect(registry).not.toContain('removeUpdatesOlderThanTimestamp');
});

test('the first fix unpacks four cells of the geoid, and no more', () => {
  const unpack = jest.spyOn(jest.requireActual('rfc4648').base64, 'parse');
  altitudeFtMsl(fixAt(47.5, -122.3, { altitudeDatum: 'ellipsoid' }));
  expect(unpack.mock.calls.map(([text]) => text.length)).toEqual([8, 8, 8, 8]);
});
