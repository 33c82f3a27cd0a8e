import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { wrap180 } from '@/utils/angles';
import { initialBearing } from '@/utils/geodesy';
import { alongToGoNm, offLegNm } from '@/utils/legs';

export const ALONG_DEG = 30;
export const ON_LEG_NM = 1;

export const degreesApart = (bearing: number, other: number): number =>
  Math.abs(wrap180(bearing - other));

export interface Fit {
  index: number;
  offNm: number;
  /** Whether the track runs along the leg, or at its end. */
  isAlong: boolean;
}

export function fitOf(index: number, from: LatLon, to: LatLon, fix: Position): Fit {
  const { trackDeg } = fix;
  const isAlong =
    trackDeg !== null &&
    alongToGoNm(from, to, fix) > 0 &&
    [fix, from].some((start) => degreesApart(trackDeg, initialBearing(start, to)) <= ALONG_DEG);
  return { index, offNm: offLegNm(from, to, fix), isAlong };
}

/** Of legs that lie over each other, the earliest. */
export function nearest(fits: Fit[]): Fit | undefined {
  const leastNm = Math.min(...fits.map(({ offNm }) => offNm));
  return fits.find(({ offNm }) => offNm <= leastNm + ON_LEG_NM / 2);
}
