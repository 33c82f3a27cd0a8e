import type { LocationObject } from 'expo-location';
import { METRES_PER_FOOT, METRES_PER_NM } from '@/constants/units';
import type { Fix } from '@/models/position';
import { trueDeg } from '@/utils/angles';

const KT_PER_METRE_PER_SECOND = 3600 / METRES_PER_NM;

// Worse than this is a guess from cell towers, not a GPS fix.
const MAX_ACCURACY_M = 500;

/** iOS marks a missing value with a negative number. Android gives exactly 0. */
export function toFix(
  { coords, timestamp }: LocationObject,
  system: 'ios' | 'android',
): Fix | null {
  const { latitude, longitude, altitude, altitudeAccuracy, accuracy, speed, heading } = coords;
  if (accuracy !== null && (accuracy < 0 || accuracy > MAX_ACCURACY_M)) return null;

  const isAndroid = system === 'android';
  const hasAltitude =
    altitude !== null && (isAndroid ? altitude !== 0 : (altitudeAccuracy ?? 0) > 0);
  // On Android a zero speed is believed only from a fix that has an altitude too.
  const hasSpeed = speed !== null && speed >= 0 && (!isAndroid || speed > 0 || hasAltitude);
  const hasTrack =
    heading !== null && heading >= 0 && (!isAndroid || heading > 0 || (speed ?? 0) > 1);

  return {
    lat: latitude,
    lon: longitude,
    altitudeFt: hasAltitude ? altitude / METRES_PER_FOOT : null,
    altitudeDatum: isAndroid ? 'ellipsoid' : 'msl',
    groundSpeedKt: hasSpeed ? speed * KT_PER_METRE_PER_SECOND : null,
    trackDeg: hasTrack ? trueDeg(heading) : null,
    accuracyM: accuracy || null,
    at: timestamp,
  };
}
