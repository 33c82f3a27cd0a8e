import { FEED_LABELS } from '@/constants/weather';
import type { Advisory } from '@/models/advisories';
import type { LatLon } from '@/models/geo';
import { ADVISORY_FEEDS } from '@/models/weather';
import { formatAge } from '@/utils/age';
import { boundsAround, boundsOverlap } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
import { groupBy } from '@/utils/groupBy';
import { pointsAlong } from '@/utils/pointsAlong';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { ringBounds } from '@/utils/weather/tfrAreas';
import { isCurrent } from '../coverage';
import { nearestPartOf } from '../selectors';
import {
  type AdvisoryCheck,
  type AdvisoryChecks,
  entersAdvisory,
  gravestFirst,
  isHazard,
} from './advisorySelectors';

export interface NearAdvisory {
  advisory: Advisory;
  isOnTheWay: boolean;
  /** Its point that is nearest to the start of the way. Null when it has no outline. */
  edge: LatLon | null;
}

/** The hazards of any hour within reach of the way, and those with no outline. The gravest first. */
export function advisoriesNear(
  advisories: Advisory[],
  route: LatLon[],
  reachNm: number,
): NearAdvisory[] {
  const points = pointsAlong(route, reachNm / 4);
  return advisories
    .filter(isHazard)
    .sort(gravestFirst)
    .flatMap((advisory): NearAdvisory | [] => {
      if (!advisory.shape) return { advisory, isOnTheWay: false, edge: null };
      const ring = pointsOf(advisory);
      const bounds = ringBounds(ring);
      const isNear = (point: LatLon): boolean =>
        boundsOverlap(bounds, boundsAround(point, reachNm)) &&
        distanceNm(point, nearestPartOf([ring], point)) <= reachNm;
      if (!points.some(isNear)) return [];
      return {
        advisory,
        isOnTheWay: entersAdvisory(points, advisory),
        edge: nearestPartOf([ring], route[0]),
      };
    });
}

function doubtOf({ beyond, confirmedAt, stale }: AdvisoryCheck, now: number): string {
  if (beyond)
    return beyond === 'area'
      ? 'unknown, as they do not cover all of this area'
      : 'not issued that far ahead';
  if (confirmedAt === null) return 'unknown';
  return stale ? `stale, confirmed ${formatAge(confirmedAt, now)}` : 'not up to date';
}

/** A sentence for each way in which the lists are not current. Empty when they all are. */
export function describeDoubts(checks: AdvisoryChecks, now: number): string {
  const doubted = ADVISORY_FEEDS.filter((feed) => !isCurrent(checks[feed]));
  return [...groupBy(doubted, (feed) => doubtOf(checks[feed], now))]
    .map(
      ([doubt, feeds]) =>
        `${feeds
          .map((feed) => FEED_LABELS[feed])
          .join(', ')
          .replace(', C', ', c')}: ${doubt}.`,
    )
    .join(' ');
}
