export type DeviceKind = 'gps' | 'adsb' | 'autopilot' | 'sim';
export type Transport = 'udp' | 'tcp' | 'ble' | 'bluetoothSerial';

export interface Device {
  id: string;
  kind: DeviceKind;
  address: string;
  enabled: boolean;
  state: 'off' | 'connecting' | 'connected' | 'lost';
  lastMessageAt: number | null;
}

/** Moves bytes to and from one kind of transport. It decodes nothing. */
export interface DeviceLink {
  transport: Transport;
}
