import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/units';
import type { Fix } from '@/models/position';
import { trueDeg } from '@/utils/angles';
import { destination, distanceNm } from '@/utils/geodesy';
import type { Reported } from './gdl90Frames';

const SCENE_MS = 5 * MINUTE_MS;
const SCENE_RADIUS_NM = 15;
const LOWEST_FT = 1100;
// After the first scene, the one that crosses ahead is too high to raise an alert.
const LATER_CROSSING_FT = 900;

/** Where each is, from the airplane, `atS` seconds into a scene. Angles are from its track. */
// prettier-ignore
const CAST = [
  { callsign: 'N512ZS', emitter: 1, atS: 150, side: 0, nm: 0.2, aboveFt: 500, turn: -100, speedKt: 105, climbFpm: 0 },
  { callsign: 'N48QZ', emitter: 1, atS: 0, side: -50, nm: 3.2, aboveFt: 200, turn: -25, speedKt: 135, climbFpm: 0 },
  { callsign: 'ZZA412', emitter: 3, atS: 0, side: -120, nm: 4.5, aboveFt: 2600, turn: 35, speedKt: 240, climbFpm: 1400 },
  { callsign: 'N907ZH', emitter: 7, atS: 0, side: 150, nm: 3.4, aboveFt: -1700, turn: 110, speedKt: 85, climbFpm: 0 },
  { callsign: 'ZZB2207', emitter: 2, atS: 0, side: 5, nm: 8, aboveFt: 5200, turn: 165, speedKt: 210, climbFpm: -700 },
  { callsign: null, emitter: 0, atS: 0, side: 85, nm: 3.5, aboveFt: -1200, turn: 15, speedKt: 95, climbFpm: 0 },
];

/** Gives the other aircraft, with altitudes above sea level. A new scene starts every five minutes. */
export function createSampleTraffic(): (aircraft: Fix) => Reported[] {
  let opening: Fix | null = null;
  let scene = 0;

  return (aircraft) => {
    if (
      !opening ||
      Math.abs(aircraft.at - opening.at) > SCENE_MS ||
      distanceNm(opening, aircraft) > SCENE_RADIUS_NM
    ) {
      opening = aircraft;
      scene++;
    }
    const start = opening;
    const elapsedMs = aircraft.at - start.at;
    const ownTrack = start.trackDeg ?? trueDeg(0);
    return CAST.map(({ atS, side, nm, aboveFt, turn, ...performance }, index) => {
      const ownPlace = destination(
        start,
        ownTrack,
        ((start.groundSpeedKt ?? 0) * atS * SECOND_MS) / HOUR_MS,
      );
      const mark = destination(ownPlace, trueDeg(ownTrack + side), nm);
      const trackDeg = trueDeg(ownTrack + turn);
      const liftFt = atS > 0 && scene > 1 ? LATER_CROSSING_FT : 0;
      const climbedFt = liftFt + (performance.climbFpm * elapsedMs) / MINUTE_MS;
      return {
        ...performance,
        ...destination(
          mark,
          trackDeg,
          (performance.speedKt * (elapsedMs - atS * SECOND_MS)) / HOUR_MS,
        ),
        address: (0xa10000 + (scene % 256) * 16 + index).toString(16).toUpperCase(),
        source: performance.callsign ? 'adsb' : 'radarTrack',
        altitudeFt: Math.max(LOWEST_FT, (start.altitudeFt ?? 0) + aboveFt + climbedFt),
        trackDeg,
        airborne: true,
      };
    });
  };
}
