import { MINUTE_MS } from '@/constants/units';
import { wrap180 } from '@/utils/angles';
import { clamp } from '@/utils/clamp';
import type { Flight } from '../alerts/rule';
import type { Motion } from './entry';

export const LOOK_AHEAD_MINUTES = 2;
const MINUTES = { climbOut: 1, upwind: 1 / 3, pattern: 1 / 6 };
const CORNER_DEG = 70;
// Longer than a downwind leg.
const LEG_MS = 2.5 * MINUTE_MS;
const LEVEL_FPM = 200;
const FIRST_TURN_FT = 900;
const OVER_PATTERN_FT = 1050;
const OVER_RUNWAY_NM = 0.2;

type Outlook = Pick<Motion, 'forMinutes' | 'climbFpm'>;

/**
 * How far ahead to project the track and the climb. It is short in a pattern, which soon turns and
 * levels off, and in a descent, which ends at the field, so that neither alerts for the airspace
 * next door. An airplane that only passes low over the field still gets its alerts.
 */
export function createLookAhead(): (flight: Flight, trendFpm: number, now: number) => Outlook {
  let held: { trackDeg: number; since: number } | null = null;
  return ({ leg, trackDeg, climbFpm, altitudeFtMsl }, trendFpm, now) => {
    const lasting = (forMinutes: number): Outlook => ({ forMinutes, climbFpm: trendFpm });
    if (!leg || trackDeg === null || altitudeFtMsl === null) {
      held = null;
      return lasting(LOOK_AHEAD_MINUTES);
    }
    held ??= { trackDeg, since: -Infinity };
    if (Math.abs(wrap180(trackDeg - held.trackDeg)) > CORNER_DEG) held = { trackDeg, since: now };

    const heightFt = altitudeFtMsl - leg.fieldFt;
    const isClimbing = climbFpm > LEVEL_FPM;
    if (leg.name === 'pattern' && now - held.since < LEG_MS) {
      return { forMinutes: MINUTES.pattern, climbFpm: heightFt > OVER_PATTERN_FT ? trendFpm : 0 };
    }
    const isUpwind = heightFt < FIRST_TURN_FT && (isClimbing || leg.runwayNm < OVER_RUNWAY_NM);
    if (leg.name === 'pattern' && isUpwind) return lasting(MINUTES.upwind);
    if (isClimbing) return lasting(MINUTES.climbOut);
    const toField = climbFpm < -LEVEL_FPM ? heightFt / -climbFpm : Infinity;
    return lasting(clamp(toField, MINUTES.pattern, LOOK_AHEAD_MINUTES));
  };
}
