import { EARTH_RADIUS_NM, RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { LatLon, LonLatRing } from '@/models/geo';
import { wrap180 } from './angles';

const NM_PER_DEGREE = EARTH_RADIUS_NM * RAD;

export type TrackFrame = (lat: number, lon: number) => { aheadNm: number; rightNm: number };

/** Measures places along and across a track, on an Earth that is flat for a few miles. */
export function trackFrame(from: LatLon, trackDeg: number): TrackFrame {
  const [sin, cos] = [Math.sin(trackDeg * RAD), Math.cos(trackDeg * RAD)];
  const nmPerLon = NM_PER_DEGREE * Math.cos(from.lat * RAD);
  return (lat, lon) => {
    const east = wrap180(lon - from.lon) * nmPerLon;
    const north = (lat - from.lat) * NM_PER_DEGREE;
    return { aheadNm: east * sin + north * cos, rightNm: east * cos - north * sin };
  };
}

/** How far ahead a track crosses a closed ring, nearest first. An odd count starts inside. */
export function crossingsNm(ring: LonLatRing, frame: TrackFrame): number[] {
  const crossings: number[] = [];
  let from = frame(ring[0][1], ring[0][0]);
  for (let index = 1; index < ring.length; index++) {
    const to = frame(ring[index][1], ring[index][0]);
    if (from.rightNm > 0 !== to.rightNm > 0) {
      const share = from.rightNm / (from.rightNm - to.rightNm);
      const aheadNm = from.aheadNm + share * (to.aheadNm - from.aheadNm);
      if (aheadNm > 0) crossings.push(aheadNm);
    }
    from = to;
  }
  return crossings.sort((a, b) => a - b);
}
