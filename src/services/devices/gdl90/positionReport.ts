import type { TrueDeg } from '@/models/geo';
import type { Traffic, TrafficSource } from '@/models/traffic';
import { trueDeg } from '@/utils/angles';
import { variationDeg } from '@/utils/magnetic';
import { isRealPlace } from '@/utils/isRealPlace';

/** By address type. The rest are reserved. */
export const ADDRESS_TYPES: TrafficSource[] = [
  'adsb',
  'anonymous',
  'tisb',
  'radarTrack',
  'vehicle',
  'beacon',
];

/** By NACp, the accuracy category. */
const ACCURACY_M = [null, 18520, 7408, 3704, 1852, 926, 556, 185, 93, 30, 10, 3];

const DEGREES_PER_STEP = 180 / 2 ** 23;
const UNKNOWN = 0xfff;
const UNKNOWN_CLIMB = 0x800;
const NO_TRACK = 0;
const MAGNETIC_HEADING = 2;

function angleAt(message: Uint8Array, at: number): number {
  return (
    (((message[at] << 24) | (message[at + 1] << 16) | (message[at + 2] << 8)) >> 8) *
    DEGREES_PER_STEP
  );
}

function callsignOf(message: Uint8Array): string | null {
  let callsign = '';
  for (let at = 19; at < 27 && message[at] !== 0; at++) {
    if (message[at] >= 0x20 && message[at] < 0x7f) callsign += String.fromCharCode(message[at]);
  }
  return callsign.trim() || null;
}

export const accuracyOf = (message: Uint8Array): number | null =>
  ACCURACY_M[message[13] & 0x0f] ?? null;

/** Ownship and traffic reports share one layout (GDL 90 ICD, section 3.5.1). */
export function readPositionReport(message: Uint8Array, receivedAt: number): Traffic {
  const address = (1 << 24) | (message[2] << 16) | (message[3] << 8) | message[4];
  const lat = angleAt(message, 5);
  const lon = angleAt(message, 8);
  const altitude = (message[11] << 4) | (message[12] >> 4);
  const speed = (message[14] << 4) | (message[15] >> 4);
  const climb = ((message[15] & 0x0f) << 8) | message[16];
  const trackType = message[12] & 0x03;
  let trackDeg = ((message[17] * 360) / 256) as TrueDeg;
  if (trackType === MAGNETIC_HEADING && isRealPlace(lat, lon)) {
    trackDeg = trueDeg(trackDeg + variationDeg({ lat, lon }, receivedAt));
  }
  return {
    address: address.toString(16).slice(1).toUpperCase(),
    source: ADDRESS_TYPES[message[1] & 0x0f] ?? 'anonymous',
    callsign: callsignOf(message),
    lat,
    lon,
    altitudeFt: altitude === UNKNOWN ? null : altitude * 25 - 1000,
    trackDeg: trackType === NO_TRACK ? null : trackDeg,
    speedKt: speed === UNKNOWN ? null : speed,
    climbFpm: climb === UNKNOWN_CLIMB ? null : ((climb << 20) >> 20) * 64,
    airborne: (message[12] & 0x08) !== 0,
    emitter: message[18],
    receivedAt,
  };
}
