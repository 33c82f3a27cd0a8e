import type { PreferredRoute } from '@/models/airways';
import type { Route, RoutePoint } from '@/models/flightRoute';
import type { DistanceUnit } from '@/models/settings';
import { formatBearing, formatCount, formatDistance } from '@/utils/format';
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
  const nm = to.endsAtAltitudeFt === undefined ? pathLengthNm([from, ...lineThrough([to])]) : null;
  return joinKnown(to.via?.name, formatBearing(course), formatDistance(nm, unit));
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
