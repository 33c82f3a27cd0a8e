import type { Position } from '@/models/position';
import type { Target } from '@/models/traffic';
import { wrap180 } from '@/utils/angles';

/**
 * Ground radar sees us too, and TIS-B sends that track back with no identity. `following` holds the
 * time at which a track began to fly with us. `apart` is final: it has been somewhere else.
 */
export type EchoVerdict = 'unjudged' | 'near' | { following: number } | 'echo' | 'apart';

const MATCH = { nm: 0.3, ft: 200, kt: 30, deg: 45 };
// Radar lags in a turn, so a known echo is given more room.
const KEEP = { nm: 0.5, ft: 300 };
const APART_NM = 1;
const APPROXIMATE_MARGIN_FT = 400;
const FOLLOWING_MS = 10_000;

export const couldBeOwn = ({ distanceNm }: Pick<Target, 'distanceNm'>): boolean =>
  distanceNm !== null && distanceNm <= KEEP.nm;

/** For the identity that the pilot has claimed. A rented airplane may be someone else's today. */
export const judgeClaimed = (before: EchoVerdict, target: Target): EchoVerdict =>
  before !== 'apart' && couldBeOwn(target) ? 'echo' : 'apart';

export function judgeEcho(
  before: EchoVerdict,
  { report, distanceNm, height }: Pick<Target, 'report' | 'distanceNm' | 'height'>,
  { groundSpeedKt, trackDeg }: Position,
  now: number,
): EchoVerdict {
  const isAnonymous = report.source === 'radarTrack' && report.callsign === null;
  if (before === 'apart' || !isAnonymous || distanceNm === null || distanceNm > APART_NM) {
    return 'apart';
  }
  const offFt = height
    ? Math.abs(height.aboveFt) - (height.approximate ? APPROXIMATE_MARGIN_FT : 0)
    : Infinity;
  if (before === 'echo' && distanceNm <= KEEP.nm && offFt <= KEEP.ft) return 'echo';

  // An unknown speed or track is NaN here, and so matches nothing.
  const matches =
    distanceNm <= MATCH.nm &&
    offFt <= MATCH.ft &&
    Math.abs((report.speedKt ?? NaN) - (groundSpeedKt ?? NaN)) <= MATCH.kt &&
    Math.abs(wrap180((report.trackDeg ?? NaN) - (trackDeg ?? NaN))) <= MATCH.deg;
  if (!matches) return 'near';
  // A real airplane would have approached from somewhere. A track that first appears on us is our echo.
  if (before === 'unjudged') return 'echo';
  if (typeof before === 'string') return { following: now };
  return now - before.following >= FOLLOWING_MS ? 'echo' : before;
}
