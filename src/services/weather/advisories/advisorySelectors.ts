import { HOUR_MS } from '@/constants/units';
import { type Advisory, ADVISORY_KINDS, HAZARDS } from '@/models/advisories';
import type { LatLon } from '@/models/geo';
import type { AdvisoryFeed } from '@/models/weather';
import { isAheadOfClock } from '@/utils/age';
import { boundsAround } from '@/utils/bounds';
import { pathEntersRing } from '@/utils/pathEntersRing';
import { type TimedPlace, timedPointsAlong } from '@/utils/timedPath';
import { SNAPSHOT_STEP_MS } from '@/utils/weather/gairmet';
import type { Span } from '@/utils/weather/schedule';
import { checkAreas, type SourceCheck } from '../coverage';
import type { AdvisoryState } from './advisoryCache';
import { feedCovers } from './advisoryReach';

export interface AdvisoryCheck extends SourceCheck {
  /** Why it is unknown, where the product does not reach that place or that far ahead. */
  beyond: 'area' | 'time' | null;
}
export type AdvisoryChecks = Record<AdvisoryFeed, AdvisoryCheck>;

export interface AdvisoriesAlong {
  /** Those that the path is in while they apply, the gravest first. */
  crossed: Advisory[];
  /** Those of that time with no outline, which may be anywhere. */
  notDrawn: Advisory[];
  /** An empty list means none only for a feed whose check `isCurrent`. */
  checks: AdvisoryChecks;
}

const STEP_NM = 10;
/** How far past its confirmation each list is sure to reach. */
const HORIZON_MS = { sigmets: 2 * HOUR_MS, cwas: 2 * HOUR_MS, gairmets: 6 * HOUR_MS };
/** A flight level can lie this far from the same figure above sea level. */
const ALTITUDE_MARGIN_FT = 1000;

export const isHazard = ({ hazard }: Advisory): boolean => hazard !== 'freezingLevel';

/** A G-AIRMET is a snapshot, taken to hold for `reachMs` on either side. */
function spanOf({ kind, issuedAt, startAt, endAt }: Advisory, reachMs: number): Span {
  const start = Date.parse(startAt);
  return kind === 'gairmet'
    ? { from: start - reachMs, to: start + reachMs }
    : { from: Math.min(start, Date.parse(issuedAt)), to: Date.parse(endAt) };
}

/** Of G-AIRMETs, the nearest snapshot is "now". A clock that is a little slow hides no SIGMET. */
export function phaseOf(advisory: Advisory, now: number): 'now' | 'later' | 'over' {
  const { from, to } = spanOf(advisory, SNAPSHOT_STEP_MS / 2);
  if (to <= now || isAheadOfClock(Date.parse(advisory.issuedAt), now)) return 'over';
  return advisory.kind === 'gairmet' && from > now ? 'later' : 'now';
}

const rankOf = ({ kind, hazard }: Advisory): number =>
  ADVISORY_KINDS.indexOf(kind) * 100 + (hazard ? HAZARDS.indexOf(hazard) : -1);

export const gravestFirst = (a: Advisory, b: Advisory): number =>
  rankOf(a) - rankOf(b) || Date.parse(a.startAt) - Date.parse(b.startAt);

/** An unknown altitude or limit counts as within. No altitude is clear of a thunderstorm. */
export function reachesAltitude(
  { hazard, floor, ceiling }: Advisory,
  altitudeFt: number | null,
): boolean {
  if (altitudeFt === null || hazard === 'thunderstorms') return true;
  return (
    altitudeFt >= (floor?.feet ?? 0) - ALTITUDE_MARGIN_FT &&
    altitudeFt <= (ceiling?.feet ?? Infinity) + ALTITUDE_MARGIN_FT
  );
}

export const entersAdvisory = (path: LatLon[], { shape }: Advisory): boolean =>
  shape?.type === 'Polygon' && pathEntersRing(path, shape.coordinates[0]);

export function checkAdvisories(
  { advisories, areas }: AdvisoryState,
  places: LatLon[],
  now: number,
  until = now,
): AdvisoryChecks {
  const spots = places.map((place) => boundsAround(place, 0));
  function check(feed: AdvisoryFeed): AdvisoryCheck {
    if (!places.every((place) => feedCovers(feed, place)))
      return { confirmedAt: null, stale: false, failing: false, beyond: 'area' };
    const found = checkAreas(areas[feed], spots, now);
    const isTooFar =
      !found.stale &&
      until - (found.confirmedAt ?? Infinity) > HORIZON_MS[feed] &&
      !(feed === 'gairmets' && advisories.some(({ startAt }) => Date.parse(startAt) >= until));
    return isTooFar ? { ...found, confirmedAt: null, beyond: 'time' } : { ...found, beyond: null };
  }
  return { sigmets: check('sigmets'), cwas: check('cwas'), gairmets: check('gairmets') };
}

/**
 * `points` are a few miles apart. Between two G-AIRMET snapshots both count.
 * With a null altitude every layer counts, as it should for a climb or a descent.
 */
export function advisoriesMet(
  state: AdvisoryState,
  points: TimedPlace[],
  altitudeFt: number | null,
): Omit<AdvisoriesAlong, 'checks'> {
  /** With the point before and the one after, since a step may straddle the start or the end. */
  function pointsDuring(advisory: Advisory): TimedPlace[] {
    const { from, to } = spanOf(advisory, SNAPSHOT_STEP_MS);
    return points.filter(
      ({ at }, index) =>
        (points[index + 1]?.at ?? at) >= from && (points[index - 1]?.at ?? at) < to,
    );
  }
  const hazards = state.advisories
    .filter((advisory) => isHazard(advisory) && reachesAltitude(advisory, altitudeFt))
    .sort(gravestFirst);
  return {
    crossed: hazards.filter((advisory) => entersAdvisory(pointsDuring(advisory), advisory)),
    notDrawn: hazards.filter((advisory) => !advisory.shape && pointsDuring(advisory).length > 0),
  };
}

/** The same for a path with legs of any length, and how well it is known. */
export function advisoriesAlong(
  state: AdvisoryState,
  path: TimedPlace[],
  altitudeFt: number | null,
  now: number,
): AdvisoriesAlong {
  const points = timedPointsAlong(path, STEP_NM);
  return {
    ...advisoriesMet(state, points, altitudeFt),
    checks: checkAdvisories(state, points, now, path[path.length - 1]?.at),
  };
}
