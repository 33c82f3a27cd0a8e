/* eslint-disable @typescript-eslint/no-require-imports -- each library is loaded on first use */
import NetInfo from '@react-native-community/netinfo';
import { NativeModules, Platform } from 'react-native';
import { LinkError, type DeviceLink } from '@/models/devices';
import { createBleLink } from './bleLink';
import { bluetoothAccess } from './bluetoothAccess';
import { createBluetoothSerialLink } from './bluetoothSerialLink';
import { createTcpLink } from './tcpLink';
import { createUdpLink, type UdpJob, type UdpSocket } from './udpLink';

const EVERY_INTERFACE = '0.0.0.0';
const EVERY_HOST = '255.255.255.255';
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

function createUdpSocket(job: UdpJob): UdpSocket {
  const udp: typeof import('react-native-udp').default = require('react-native-udp');
  const socket = udp.createSocket({ type: 'udp4', reusePort: true });
  // Some Android phones drop broadcasts without the multicast lock, which only joining a group takes.
  if (Platform.OS === 'android' && job === 'listen')
    socket.once('listening', () => socket.addMembership(ALL_HOSTS_GROUP));
  // Android's sockets may broadcast already, and there the call would wait on the socket's reader.
  if (Platform.OS === 'ios' && job === 'send')
    socket.once('listening', () => socket.setBroadcast(true));
  return socket;
}

/** Asked for by name, since a Wi-Fi with no internet is not the phone's main connection. */
async function isOnWifi(): Promise<boolean> {
  const { details } = await NetInfo.fetch('wifi');
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  return Boolean(address) && address !== EVERY_INTERFACE;
}

export function createDeviceLinks(): DeviceLink[] {
  const tcp = (): typeof import('react-native-tcp-socket').default =>
    require('react-native-tcp-socket');
  const ble = (): typeof import('react-native-ble-plx') => require('react-native-ble-plx');
  const serial = (): typeof import('react-native-bluetooth-classic') =>
    require('react-native-bluetooth-classic');

  const links = [
    createUdpLink({
      createSocket: (job) => library('UdpSockets', () => createUdpSocket(job)),
      localAddress: EVERY_INTERFACE,
      broadcastAddress: EVERY_HOST,
      isOnWifi,
    }),
    createTcpLink((options) => library('TcpSockets', () => new (tcp().Socket)().connect(options))),
    // BleManager's constructor gives the same instance each time.
    createBleLink(() => library('BlePlx', () => new (ble().BleManager)()), bluetoothAccess),
  ];
  if (Platform.OS !== 'android') return links;
  const radio = () => library('RNBluetoothClassic', serial).default;
  return [...links, createBluetoothSerialLink(radio, bluetoothAccess)];
}
