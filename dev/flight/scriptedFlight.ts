import { HOUR_MS } from '@/constants/units';
import { trueDeg } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import type { Aircraft } from '../world';

export function scriptedFlight(elapsedMs: number): Aircraft {
  const trackDeg = trueDeg(150);
  const groundSpeedKt = 118;
  const place = destination(
    { lat: 47.82, lon: -122.55 },
    trackDeg,
    (groundSpeedKt * elapsedMs) / HOUR_MS,
  );
  return {
    ...place,
    trackDeg,
    groundSpeedKt,
    altitudeFt: 3500,
    altitudeDatum: 'msl',
    accuracyM: 6,
  };
}
