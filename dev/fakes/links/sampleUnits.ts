import { DEFAULT_ENDPOINTS } from '@/constants/devices';
import type { DeviceKind, Endpoint, Transport } from '@/models/devices';

interface SampleUnit {
  kind: DeviceKind;
  endpoint: Endpoint;
}

const unit = (
  kind: DeviceKind,
  transport: Transport,
  address: string,
  name: string | null = null,
): SampleUnit => ({
  kind,
  endpoint: { transport, address, name },
});

/** What is in the pretend cockpit. */
export const SAMPLE_UNITS: SampleUnit[] = [
  { kind: 'adsb', endpoint: DEFAULT_ENDPOINTS.adsb! },
  { kind: 'sim', endpoint: DEFAULT_ENDPOINTS.sim! },
  unit('gps', 'ble', '02:00:00:00:00:01', 'Sample GPS'),
  unit('gps', 'bluetoothSerial', '02:00:00:00:00:02', 'Sample serial GPS'),
  unit('gps', 'tcp', '192.168.10.1:2000'),
  unit('adsb', 'bluetoothSerial', '02:00:00:00:00:03', 'Sample receiver'),
  unit('autopilot', 'bluetoothSerial', '02:00:00:00:00:04', 'Sample autopilot'),
];

/** A list of ports finds the unit that sends to any of them. */
export function sampleUnitAt(transport: Transport, address: string): SampleUnit | undefined {
  const wanted = address.split(', ');
  return SAMPLE_UNITS.find(
    ({ endpoint }) =>
      endpoint.transport === transport &&
      endpoint.address.split(', ').some((each) => wanted.includes(each)),
  );
}
