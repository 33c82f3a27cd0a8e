import type { LoadedApproach, Route, RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';
import { progressAt, type Progress } from './progress';
import { enRoutePoints, isApproachPoint, withoutLeg } from './routePoints';
import { routeText } from './routeText';

/** A new list of en route points: each is the index of one that was there, or a new point. */
export type Arrangement = (number | RoutePoint)[];

export const isProcedurePoint = ({ via }: RoutePoint): boolean =>
  via?.kind === 'departure' || via?.kind === 'arrival';

/** A leg whose start has changed is direct, and a procedure with any such leg is no longer named. */
export function rearranged(route: Route, order: Arrangement): Route {
  const before = enRoutePoints(route);
  const keptLegs = new Set(
    order.filter((item, at) => typeof item === 'number' && order[at - 1] === item - 1),
  );
  const broken = before.filter((point, index) => isProcedurePoint(point) && !keptLegs.has(index));
  const points = order.map((item) => {
    if (typeof item !== 'number') return item;
    const point = before[item];
    const isWhole = keptLegs.has(item) && !broken.some(({ via }) => via?.name === point.via?.name);
    return isWhole ? point : withoutLeg(point);
  });
  const edited = { text: routeText(points), points, databaseId: route.databaseId };
  return route.approach && order.at(-1) === before.length - 1
    ? withApproach(edited, route.approach, route.points.filter(isApproachPoint))
    : edited;
}

/** For a route that ends at the approach's airport. */
export function withApproach(route: Route, approach: LoadedApproach, legs: RoutePoint[]): Route {
  const enRoute = enRoutePoints(route);
  const via = { kind: 'approach', name: approach.name } as const;
  return {
    ...route,
    approach: { ...approach, airport: enRoute[enRoute.length - 1] },
    points: [...enRoute.slice(0, -1), ...legs.map((point) => ({ ...point, via }))],
  };
}

/** Procedures run one way, so of each only its two ends remain. */
export function reversed(route: Route): Route {
  const kept = enRoutePoints(route).filter(
    (point, index, all) =>
      !isProcedurePoint(point) || all[index + 1]?.via?.name !== point.via?.name,
  );
  const points = kept
    .map((point, index) => {
      const { via, meaFt, reverseMeaFt } = kept[index + 1] ?? {};
      const airway = via?.kind === 'airway' && { via, meaFt: reverseMeaFt, reverseMeaFt: meaFt };
      return { ...withoutLeg(point), ...airway };
    })
    .reverse();
  return { text: routeText(points), points, databaseId: route.databaseId };
}

/** Where a new point adds the least distance. It may be the end. */
export function cheapestIndex(points: LatLon[], place: LatLon): number {
  const addedNm = points.map((from, index) => {
    const to = points[index + 1];
    return distanceNm(from, place) + (to ? distanceNm(place, to) - distanceNm(from, to) : 0);
  });
  return addedNm.indexOf(Math.min(...addedNm)) + 1;
}

/** The same leg if the edit left it alone, else the one that now leaves the last point passed. */
export function progressAfterEdit(
  route: Route,
  edited: Route,
  order: Arrangement,
  before: Progress,
): { progress: Progress; isSameLine: boolean } {
  const end = enRoutePoints(route).length - 1;
  function movedTo(index: number): number {
    if (!route.approach || index < end) return order.indexOf(index);
    return edited.approach ? index + edited.points.length - route.points.length : -1;
  }
  const next = movedTo(before.next);
  const gainedPoint = typeof order[next - 1] === 'object';
  const keepsStart = next > 0 && movedTo(before.next - 1) === next - 1;
  // Until its first point is passed, a route is flown from its start, even if the edit changed that.
  const isUnbegun = before.next <= 1 && !before.pick;
  const isSameLine =
    next >= 0 &&
    (before.isDirect ? !gainedPoint : keepsStart) &&
    (!isUnbegun || next === before.next);
  if (isSameLine)
    return { progress: { ...before, next, earliest: Math.min(before.earliest, next) }, isSameLine };

  let passed = before.next - 1;
  while (passed >= 0 && movedTo(passed) < 0) passed--;
  const onward = isUnbegun ? before.next : movedTo(passed) + 1;
  const progress = progressAt(Math.min(onward, edited.points.length - 1));
  return { progress: { ...progress, isDirect: progress.isDirect || before.isDirect }, isSameLine };
}
