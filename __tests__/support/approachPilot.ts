import { wrap180 } from '@/utils/angles';
import { clamp } from '@/utils/clamp';
import { crossTrackNm, destination, distanceNm, initialBearing } from '@/utils/geodesy';

const STEP_NM = 0.1;
const STEP_TURN_DEG = 9;

/**
 * Flies a route rig by the needle alone, at 120 knots and the standard rate, climbing only when a
 * leg asks for it. Says whether `until` came true within so many miles.
 */
export function needlePilot(rig, place, track, altitudeFt = 0) {
  return (until, mostNm = 250) => {
    for (let nm = 0; nm < mostNm; nm += STEP_NM) {
      rig.report(place, 120, (track + 3600) % 360, altitudeFt);
      const { leg, origin } = rig.activePoint.store.getState();
      const point = rig.route.store.getState().route.points[leg.index];
      if (until({ point, place, toGoNm: distanceNm(place, point) })) return true;
      const from = leg.from ?? origin;
      const cut = clamp(90 * crossTrackNm(from, leg.to, place), -45, 45);
      const wanted = leg.from ? initialBearing(from, leg.to) - cut : initialBearing(place, leg.to);
      track += clamp(wrap180(wanted - track), -STEP_TURN_DEG, STEP_TURN_DEG);
      place = destination(place, track, STEP_NM);
      if (point.endsAtAltitudeFt !== undefined) altitudeFt += 50;
    }
    return false;
  };
}
