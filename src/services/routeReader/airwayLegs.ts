import type { Airway, PublishedPoint } from '@/models/airways';
import type { RoutePoint } from '@/models/flightRoute';
import { distanceNm } from '@/utils/geodesy';
import { offLegNm } from '@/utils/legs';
import { waypointPoint } from './lookUp';

/** A filed radial fix is rounded to a degree and a mile. */
const ON_AIRWAY_NM = 1;

/** Navaids far apart may share an identifier. */
export const isPublishedAs = (point: RoutePoint, published: PublishedPoint): boolean =>
  point.word === published.ident &&
  point.waypoint?.kind !== 'airport' &&
  distanceNm(point, published) < ON_AIRWAY_NM / 10;

/** Its index on the airway, or -1. A position between two of the points is a half. */
export function indexOn({ points }: Airway, point: RoutePoint): number {
  if (point.waypoint) return points.findIndex((other) => isPublishedAs(point, other));
  const offNm = points.map((from, index) =>
    from.onward === 'gap' ? Infinity : offLegNm(from, points[index + 1], point),
  );
  const leastNm = Math.min(...offNm);
  return leastNm <= ON_AIRWAY_NM ? offNm.indexOf(leastNm) + 0.5 : -1;
}

export interface Stretch {
  /** After the entry, up to and with the exit. */
  legs: RoutePoint[];
  /** Each reads "between MMB and ICT". */
  gap?: string;
  unusable?: string;
}

export function stretchOf(airway: Airway, entry: RoutePoint, exit: RoutePoint): Stretch {
  const { name, points } = airway;
  const [from, to] = [indexOn(airway, entry), indexOn(airway, exit)];
  const isForward = to > from;
  const via = { kind: 'airway', name } as const;
  const stretch: Stretch = { legs: [] };
  let firstUnusable: string | undefined;
  for (let at = Math.floor(Math.min(from, to)); at < Math.max(from, to); at++) {
    const { ident, onward, meaFt, reverseMeaFt } = points[at];
    if (onward === 'gap') stretch.gap = `between ${ident} and ${points[at + 1].ident}`;
    if (onward === 'unusable') {
      stretch.unusable = `between ${(firstUnusable ??= ident)} and ${points[at + 1].ident}`;
    }
    const end = at + 0.5 === to ? { ...exit } : waypointPoint(points[isForward ? at + 1 : at]);
    end.via = via;
    end.meaFt = (isForward ? meaFt : reverseMeaFt) ?? undefined;
    end.reverseMeaFt = (isForward ? reverseMeaFt : meaFt) ?? undefined;
    stretch.legs.push(end);
  }
  if (!isForward) stretch.legs.reverse();
  return stretch;
}
