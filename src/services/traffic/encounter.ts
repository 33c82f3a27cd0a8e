import { NM_PER_DEGREE_OF_LATITUDE, RADIANS_PER_DEGREE as RAD, SECOND_MS } from '@/constants/units';
import type { Position } from '@/models/position';
import type { RelativeHeight, Threat, Traffic } from '@/models/traffic';
import { wrap180 } from '@/utils/angles';

const SECONDS_PER_HOUR = 3600;

// Receivers say "airborne" while parked, so speed decides. A slow airplane in a headwind does 35.
const FLYING_MIN_KT = 30;

// How far pressure altitude may lie from GPS altitude on an ordinary day.
const APPROXIMATE_MARGIN_FT = 300;

/** A cylinder round the airplane, and how far ahead to look for a target entering it. */
interface Zone {
  radiusNm: number;
  heightFt: number;
  lookAheadS: number;
}

const CAUTION: Zone = { radiusNm: 1.5, heightFt: 800, lookAheadS: 45 };
const DANGER: Zone = { radiusNm: 0.5, heightFt: 400, lookAheadS: 25 };

// Nothing further off can reach the caution zone in time, even closing at 1,000 kt.
export const ENCOUNTER_RANGE_NM = 15;

export interface OwnState {
  fix: Position | null;
  pressureAltitudeFt: number | null;
  climbFpm: number;
}

export function relativeHeight(report: Traffic, own: OwnState): RelativeHeight | null {
  const isPressure = report.source !== 'simulator';
  const ownFt = (isPressure ? own.pressureAltitudeFt : null) ?? own.fix?.altitudeFtMsl ?? null;
  if (report.altitudeFt === null || ownFt === null) return null;
  return {
    aboveFt: report.altitudeFt - ownFt,
    approximate: isPressure && own.pressureAltitudeFt === null,
  };
}

/** East and north, in nautical miles a second. */
function velocity(trackDeg: number | null, speedKt: number | null): [number, number] {
  if (trackDeg === null || speedKt === null) return [0, 0];
  const speed = speedKt / SECONDS_PER_HOUR;
  return [speed * Math.sin(trackDeg * RAD), speed * Math.cos(trackDeg * RAD)];
}

const dot = (a: number[], b: number[]): number => a.reduce((sum, x, i) => sum + x * b[i], 0);

/** The span of seconds from now in which a steadily changing gap is within a limit. */
function timeWithin(gap: number[], rate: number[], limit: number): [from: number, to: number] {
  const speedSquared = dot(rate, rate);
  const excess = dot(gap, gap) - limit ** 2;
  if (speedSquared === 0) return excess <= 0 ? [-Infinity, Infinity] : [Infinity, -Infinity];
  const closestAt = -dot(gap, rate) / speedSquared;
  const halfSpanSquared = closestAt ** 2 - excess / speedSquared;
  if (halfSpanSquared < 0) return [Infinity, -Infinity];
  return [closestAt - Math.sqrt(halfSpanSquared), closestAt + Math.sqrt(halfSpanSquared)];
}

/** A target of unknown height is taken to be level with us, but is never more than a caution. */
export function assessThreat(report: Traffic, ageMs: number, own: OwnState): Threat {
  const { fix } = own;
  if (!fix || !report.airborne || (fix.groundSpeedKt ?? Infinity) < FLYING_MIN_KT) return 'none';

  const ageS = ageMs / SECOND_MS;
  const theirs = velocity(report.trackDeg, report.speedKt);
  const ours = velocity(fix.trackDeg, fix.groundSpeedKt);
  const gap = [
    wrap180(report.lon - fix.lon) * NM_PER_DEGREE_OF_LATITUDE * Math.cos(fix.lat * RAD) +
      theirs[0] * ageS,
    (report.lat - fix.lat) * NM_PER_DEGREE_OF_LATITUDE + theirs[1] * ageS,
  ];
  const drift = [theirs[0] - ours[0], theirs[1] - ours[1]];
  const height = relativeHeight(report, own);
  const theirClimbFps = (report.climbFpm ?? 0) / 60;
  const rise = [height ? height.aboveFt + theirClimbFps * ageS : 0];
  const riseRate = [height ? theirClimbFps - own.climbFpm / 60 : 0];

  function secondsToEnter({ radiusNm, heightFt }: Zone): number {
    const marginFt = height?.approximate ? APPROXIMATE_MARGIN_FT : 0;
    const across = timeWithin(gap, drift, radiusNm);
    const upright = timeWithin(rise, riseRate, heightFt + marginFt);
    const entry = Math.max(0, across[0], upright[0]);
    return entry <= Math.min(across[1], upright[1]) ? entry : Infinity;
  }

  if (secondsToEnter(DANGER) <= DANGER.lookAheadS) return height ? 'danger' : 'caution';
  const cautionIn = secondsToEnter(CAUTION);
  const mayBeClosing =
    cautionIn > 0 || dot(gap, drift) < 0 || report.trackDeg === null || report.speedKt === null;
  return cautionIn <= CAUTION.lookAheadS && mayBeClosing ? 'caution' : 'none';
}
