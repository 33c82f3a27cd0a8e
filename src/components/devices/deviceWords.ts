import { TRANSPORT_NAMES } from '@/constants/devices';
import { SECOND_MS } from '@/constants/units';
import type { Device, DeviceKind, Endpoint } from '@/models/devices';
import { formatAge } from '@/utils/age';

const WIFI_HINTS: Record<DeviceKind, string> = {
  adsb: 'Join the receiver’s Wi-Fi',
  gps: 'Join the unit’s Wi-Fi',
  autopilot: 'Join the adapter’s Wi-Fi',
  sim: 'Join the simulator’s Wi-Fi and switch on its output for mapping apps',
};

/** What to do about a device that is on and is not working. */
export function deviceHint({
  kind,
  state,
  error,
  endpoint,
  hearsBytes,
  hasFix,
  messagesPerSecond,
}: Device): string | null {
  if (error) return error.message;
  if (state === 'connected') {
    if (hasFix || messagesPerSecond === null) return null;
    if (kind === 'gps') return 'It is talking but has no fix yet. Give it a clear view of the sky.';
    return kind === 'sim' ? 'It is talking but gives no position. Start a flight.' : null;
  }
  if (state !== 'lost') return null;
  if (hearsBytes) {
    const format = { adsb: 'GDL90', gps: 'NMEA', autopilot: 'NMEA', sim: 'XGPS or NMEA' }[kind];
    return `Data is arriving, but Isogon cannot read it. Set it to send ${format}.`;
  }
  return endpoint?.transport === 'udp'
    ? `Nothing is arriving. ${WIFI_HINTS[kind]}. On an iPhone or iPad, allow Local Network for Isogon.`
    : 'Nothing is arriving. Check that it is switched on and that no other app is using it.';
}

export function endpointName({ transport, address, name }: Endpoint): string {
  return name ?? `${TRANSPORT_NAMES[transport]} ${address}`;
}

/** The page's clock ticks once a second, so anything newer than two reads as now. */
export function formatLastHeard(at: number | null, now: number): string {
  return at === null ? 'None yet' : formatAge(at, now, 2 * SECOND_MS);
}
