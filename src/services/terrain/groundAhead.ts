import { TILE_PIXELS } from '@/constants/packageKinds';
import type { LatLon, Point } from '@/models/geo';
import type { Position } from '@/models/position';
import { placeAfter } from '@/utils/deadReckoning';
import { distanceNm } from '@/utils/geodesy';
import { isWhollyKnown } from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import { highestFeet } from './profile';

const STEP_S = 0.5;
const FAR_STEP_S = 5;

/** Seconds ahead at which the ground is read: finely for a minute, then coarsely for another. */
export const AHEAD_S = [
  ...Array.from({ length: 60 / STEP_S }, (_, step) => step * STEP_S),
  ...Array.from({ length: 60 / FAR_STEP_S + 1 }, (_, step) => 60 + step * FAR_STEP_S),
];

export interface GroundAhead {
  from: LatLon;
  /** At each of `AHEAD_S`. Null where it is unknown. */
  elevationsFt: (number | null)[];
  /** Whether all of the first minute is known. */
  isKnown: boolean;
}

/** For a time in the first minute. */
export const samplesWithin = (seconds: number): number => Math.floor(seconds / STEP_S) + 1;

export function groundFrom(from: LatLon, pixels: number[]): GroundAhead {
  const elevationsFt: GroundAhead['elevationsFt'] = [];
  const fineCount = samplesWithin(60);
  let isKnown = true;
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const isRepeat = index > 0 && pixel === pixels[index - 1];
    elevationsFt.push(isRepeat ? elevationsFt[index - 1] : highestFeet(pixel));
    if (!isRepeat && index < fineCount) isKnown &&= isWhollyKnown(pixel);
  }
  return { from, elevationsFt, isKnown };
}

const SAME_GROUND_NM = 0.5;

/** The ground is read a moment after its fix, so after a jump in position it belongs to another place. */
export const groundAheadOf = (place: LatLon, ahead: GroundAhead | null): GroundAhead | null =>
  ahead && distanceNm(ahead.from, place) <= SAME_GROUND_NM ? ahead : null;

/** The track's points at `AHEAD_S`, and the sharpest zoom at which the fine ones skip no pixel. */
export function trackPoints(fix: Position): { points: Point[]; zoom: number } {
  const from = mercator.toPlane(fix);
  const to = mercator.toPlane(placeAfter(fix, 1));
  const east = to.x - from.x - Math.round(to.x - from.x);
  const south = to.y - from.y;
  return {
    points: AHEAD_S.map((seconds) => ({ x: from.x + east * seconds, y: from.y + south * seconds })),
    zoom: Math.floor(-Math.log2(Math.hypot(east, south) * STEP_S * TILE_PIXELS)),
  };
}
