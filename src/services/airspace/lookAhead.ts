import { MINUTE_MS } from '@/constants/units';
import { wrap180 } from '@/utils/angles';
import { clamp } from '@/utils/clamp';
import type { Flight } from '../alerts/rule';

export const LOOK_AHEAD_MINUTES = 2;
const IN_PATTERN_MINUTES = 1 / 3;
const CORNER_DEG = 70;
// Longer than a downwind leg.
const LEG_MS = 2.5 * MINUTE_MS;
const LEVEL_FPM = 200;
const FIRST_TURN_FT = 900;
const OVER_RUNWAY_NM = 0.2;

/**
 * Minutes to look ahead. A pattern soon turns and a descent to a field ends there, so neither is bound
 * for the airspace next door. An airplane that only passes low over a field still is.
 */
export function createLookAhead(): (flight: Flight, now: number) => number {
  let held: { trackDeg: number; since: number } | null = null;
  return ({ leg, trackDeg, climbFpm, altitudeFtMsl }, now) => {
    if (!leg || trackDeg === null || altitudeFtMsl === null) {
      held = null;
      return LOOK_AHEAD_MINUTES;
    }
    held ??= { trackDeg, since: -Infinity };
    if (Math.abs(wrap180(trackDeg - held.trackDeg)) > CORNER_DEG) held = { trackDeg, since: now };

    const heightFt = altitudeFtMsl - leg.fieldFt;
    const isUpwind =
      heightFt < FIRST_TURN_FT && (climbFpm > LEVEL_FPM || leg.runwayNm < OVER_RUNWAY_NM);
    if (leg.name === 'pattern' && (isUpwind || now - held.since < LEG_MS))
      return IN_PATTERN_MINUTES;
    if (climbFpm > -LEVEL_FPM) return LOOK_AHEAD_MINUTES;
    return clamp(heightFt / -climbFpm, IN_PATTERN_MINUTES, LOOK_AHEAD_MINUTES);
  };
}
