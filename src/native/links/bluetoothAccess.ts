import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { LinkError } from '@/models/devices';

const ANDROID_12 = 31;

/** Each rejects without the permission. */
export interface BluetoothAccess {
  check(): Promise<void>;
  request(): Promise<void>;
}

/** iOS has none to ask for: it prompts by itself, and the radio's state gives the answer. */
function permissionsTo(job: 'scan' | 'connect'): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  if (Platform.Version >= ANDROID_12) return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  return job === 'scan' ? [ACCESS_FINE_LOCATION] : [];
}

export const bluetoothAccess: BluetoothAccess = {
  async check() {
    for (const permission of permissionsTo('connect')) {
      if (!(await PermissionsAndroid.check(permission))) throw new LinkError('denied');
    }
  },
  async request() {
    for (const permission of permissionsTo('scan')) {
      if ((await PermissionsAndroid.request(permission)) !== 'granted')
        throw new LinkError('denied');
    }
  },
};
