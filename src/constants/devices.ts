import type { DeviceKind, Endpoint, Transport } from '@/models/devices';

export const DEVICE_LOST_MS = 5000;

export const DEVICE_NAMES: Record<DeviceKind, string> = {
  adsb: 'ADS-B receiver',
  gps: 'External GPS',
  autopilot: 'Autopilot output',
  sim: 'Flight simulator',
};

/** Stratux, Stratus and uAvionix send to 4000, iLevil to 43211, and simulators to 49002. */
export const DEFAULT_ENDPOINTS: Record<DeviceKind, Endpoint | null> = {
  adsb: { transport: 'udp', address: '4000, 43211', name: null },
  gps: null,
  autopilot: null,
  sim: { transport: 'udp', address: '49002', name: null },
};

export const TRANSPORT_NAMES: Record<Transport, string> = {
  udp: 'UDP',
  tcp: 'TCP',
  ble: 'Bluetooth LE',
  bluetoothSerial: 'Bluetooth serial',
};
