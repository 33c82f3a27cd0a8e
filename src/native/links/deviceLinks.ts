/* eslint-disable @typescript-eslint/no-require-imports -- each library is loaded on first use */
import { NativeModules, Platform } from 'react-native';
import { LinkError, type DeviceLink } from '@/models/devices';
import { createBleLink } from './bleLink';
import { bluetoothAccess } from './bluetoothAccess';
import { createBluetoothSerialLink } from './bluetoothSerialLink';
import { createTcpLink } from './tcpLink';
import { createUdpLink, type UdpSocket } from './udpLink';

const EVERY_INTERFACE = '0.0.0.0';
const ALL_HOSTS_GROUP = '224.0.0.1';

/**
 * These libraries throw as they load if their native half is missing, and Metro treats that as
 * fatal whatever catches it. So the native half is looked for first.
 */
function library<Library>(nativeName: string, load: () => Library): Library {
  try {
    if (!NativeModules[nativeName]) throw new Error(`${nativeName} is not linked`);
    return load();
  } catch {
    throw new LinkError('unavailable');
  }
}

function createUdpSocket(): UdpSocket {
  const udp: typeof import('react-native-udp').default = require('react-native-udp');
  const socket = udp.createSocket({ type: 'udp4', reusePort: true });
  // Some Android phones drop broadcasts without the multicast lock, which only joining a group takes.
  if (Platform.OS === 'android')
    socket.once('listening', () => socket.addMembership(ALL_HOSTS_GROUP));
  return socket;
}

export function createDeviceLinks(): DeviceLink[] {
  const tcp = (): typeof import('react-native-tcp-socket').default =>
    require('react-native-tcp-socket');
  const ble = (): typeof import('react-native-ble-plx') => require('react-native-ble-plx');
  const serial = (): typeof import('react-native-bluetooth-classic') =>
    require('react-native-bluetooth-classic');

  const links = [
    createUdpLink(() => library('UdpSockets', createUdpSocket), EVERY_INTERFACE),
    createTcpLink((options) => library('TcpSockets', () => new (tcp().Socket)().connect(options))),
    // BleManager's constructor gives the same instance each time.
    createBleLink(() => library('BlePlx', () => new (ble().BleManager)()), bluetoothAccess),
  ];
  if (Platform.OS !== 'android') return links;
  const radio = () => library('RNBluetoothClassic', serial).default;
  return [...links, createBluetoothSerialLink(radio, bluetoothAccess)];
}
