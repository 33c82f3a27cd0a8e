import type { ActivePoint, RouteLeg } from '@/models/activePoint';
import type { Route, RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { pointName } from '../activePoint/pointName';
import type { Progress } from './progress';

export const isApproachPoint = ({ via }: RoutePoint): boolean => via?.kind === 'approach';

/** One straight line to a known place. */
export const isPlainLeg = (point?: RoutePoint): boolean =>
  !point?.shape && point?.endsAtAltitudeFt === undefined;

export const toActivePoint = ({ lat, lon, label, waypoint }: ActivePoint): ActivePoint => ({
  lat,
  lon,
  label,
  waypoint,
});

/** The point alone, reached by a direct leg. */
export const withoutLeg = (point: RoutePoint): RoutePoint => ({
  ...toActivePoint(point),
  word: point.word,
});

/** The points that the text names: with the airport at the end, and without its approach. */
export function enRoutePoints({ points, approach }: Route): RoutePoint[] {
  return approach
    ? [...points.filter((point) => !isApproachPoint(point)), approach.airport]
    : points;
}

export const withoutApproach = (route: Route): Route => ({
  text: route.text,
  points: enRoutePoints(route),
  databaseId: route.databaseId,
});

export const destinationOf = ({ points, approach }: Route): RoutePoint =>
  approach?.airport ?? points[points.length - 1];

/** "BFI to PDX". */
export function routeName(route: Route): string {
  const end = pointName(destinationOf(route));
  const points = enRoutePoints(route);
  return points.length > 1 ? `${pointName(points[0])} to ${end}` : `To ${end}`;
}

const placeOf = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

/** The points with every bend that leads to them. */
export const lineThrough = (points: (LatLon & Pick<RoutePoint, 'shape'>)[]): LatLon[] =>
  points.flatMap((point) => [...(point.shape ?? []), placeOf(point)]);

/** The straight piece that is being flown. */
export function pieceOf(
  points: RoutePoint[],
  { next, piece, isDirect }: Progress,
): Pick<RouteLeg, 'from' | 'to'> {
  if (isDirect) return { from: null, to: placeOf(points[next]) };
  const line = [placeOf(points[next - 1]), ...lineThrough([points[next]])];
  return { from: line[piece], to: line[piece + 1] };
}

/** Whether the legs stop at the missed approach point. The same route if nothing changes. */
export function withWaiting(route: Route, waits: boolean): Route {
  const changes = (point: RoutePoint): boolean => point.role === 'MAP' && point.waits !== waits;
  if (!route.points.some(changes)) return route;
  return {
    ...route,
    points: route.points.map((point) => (changes(point) ? { ...point, waits } : point)),
  };
}
