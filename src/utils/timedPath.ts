import type { LatLon } from '@/models/geo';
import { pointsAlong } from './pointsAlong';

export interface TimedPlace extends LatLon {
  /** When it is passed, in epoch milliseconds. */
  at: number;
}

/** As `pointsAlong`, with each leg flown at a steady speed. */
export function timedPointsAlong(path: TimedPlace[], stepNm: number): TimedPlace[] {
  return path.flatMap((to, index) => {
    const from = path[index - 1];
    if (!from) return to;
    const places = pointsAlong([from, to], stepNm).slice(1);
    return places.map(({ lat, lon }, step) => ({
      lat,
      lon,
      at: from.at + ((to.at - from.at) * (step + 1)) / places.length,
    }));
  });
}
