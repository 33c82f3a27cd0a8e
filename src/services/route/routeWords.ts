import type { PreferredRoute } from '@/models/airways';
import type { Route, RoutePoint } from '@/models/flightRoute';
import type { DistanceUnit } from '@/models/settings';
import { formatBearing, formatCount, formatDistance, formatWhole } from '@/utils/format';
import { joinKnown, measureLeg, pathLengthNm } from '@/utils/legs';
import { enRoutePoints, lineThrough } from './routePoints';

const PREFERRED_TYPES: Partial<Record<string, string>> = {
  L: 'Low altitude',
  LSD: 'Low altitude',
  SLD: 'Low altitude',
  TEC: 'Tower en route',
  NAR: 'North American route',
};

/** "119.9 nm · 8 legs". */
export function describeLength(route: Route, unit: DistanceUnit): string {
  const points = enRoutePoints(route);
  if (points.length < 2) return 'Direct';
  return joinKnown(
    formatDistance(pathLengthNm(points), unit),
    formatCount(points.length - 1, 'leg'),
  );
}

/** "V23 · 178° · 12.4 nm". A leg that bends has no one course. */
export function describeLegTo(
  points: RoutePoint[],
  index: number,
  unit: DistanceUnit,
  now: number,
): string {
  if (index === 0) return 'Start';
  const [from, to] = [points[index - 1], points[index]];
  const course = to.shape ? null : measureLeg(from, to, now).course;
  const nm = to.isEstimate ? null : pathLengthNm([from, ...lineThrough([to])]);
  return joinKnown(
    describeRole(to) ?? to.via?.name,
    formatBearing(course),
    formatDistance(nm, unit),
    describeLimits(to),
  );
}

/** Whom it is for, in the FAA's own shorthand. */
export function describePreferred({
  type,
  altitude,
  aircraft,
  hours,
  direction,
  area,
}: PreferredRoute): string {
  // The area is mostly a list of the airports that share the route. Only a remark in it limits it.
  const remark = /^(?:\w{2,4}(?:[ ,]+|$))*(\(.*)?$/.exec(area);
  return joinKnown(
    PREFERRED_TYPES[type] ?? 'High altitude',
    altitude && `Altitude ${altitude}`,
    aircraft,
    hours && `${hours}Z`,
    direction,
    remark && /\bTO\b/.test(area) ? remark[1] : area,
  );
}

/** "at or above 2,200 ft". */
export function describeLimits({ altitude }: Pick<RoutePoint, 'altitude'>): string | undefined {
  if (!altitude) return undefined;
  const [min, max] = [altitude.minFt, altitude.maxFt].map(
    (feet) => feet !== null && formatWhole(feet),
  );
  if (min && max) return min === max ? `at ${min} ft` : `${min} to ${max} ft`;
  return min ? `at or above ${min} ft` : `at or below ${max} ft`;
}

const PATH_NAMES: Partial<Record<string, string>> = {
  hold: 'Hold',
  arc: 'Arc',
  procedureTurn: 'PT',
};

/** What an approach's point is, in a word. */
export const describeRole = ({ path, role }: RoutePoint): string | undefined =>
  path === 'hold' || !role ? path && PATH_NAMES[path] : role;
