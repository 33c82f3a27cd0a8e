import { MINUTE_MS } from '@/constants/units';
import { wrap180 } from '@/utils/angles';
import type { Flight } from '../alerts/rule';
import { lookAheadS } from '../alerts/runwayLeg';

export const LOOK_AHEAD_MINUTES = 2;
const TURN_DEG = 40;
// Longer than a downwind leg.
const PASSING_THROUGH_MS = 2.5 * MINUTE_MS;
const LEVEL_FPM = 200;

/**
 * Minutes to look ahead. A final ends at its runway and a pattern soon turns, so neither is bound for
 * the airspace next door. An airplane that only passes low over a field, straight and level, still is.
 */
export function createLookAhead(): (flight: Flight, now: number) => number {
  let held: { trackDeg: number; since: number } | null = null;
  return (flight, now) => {
    const { leg, trackDeg, climbFpm } = flight;
    if (trackDeg !== null) {
      held ??= { trackDeg, since: -Infinity };
      if (Math.abs(wrap180(trackDeg - held.trackDeg)) > TURN_DEG) held = { trackDeg, since: now };
    }
    const isStraight = held !== null && now - held.since > PASSING_THROUGH_MS;
    const isPassing = isStraight && Math.abs(climbFpm) < LEVEL_FPM;
    const endsSoon = leg?.name === 'final' || (leg?.name === 'pattern' && !isPassing);
    return endsSoon ? lookAheadS(flight) / 60 : LOOK_AHEAD_MINUTES;
  };
}
