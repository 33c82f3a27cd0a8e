import type { Route, RoutePoint } from '@/models/flightRoute';
import { distanceNm } from '@/utils/geodesy';
import { pointName } from '../activePoint/pointName';
import { enRoutePoints } from './routePoints';

/** A smaller move is only a better survey of the same point. */
const MOVED_NM = 0.1;
const MOST_NAMED = 4;

function listed(heading: string, points: RoutePoint[]): string[] {
  const more = points.length > MOST_NAMED ? ` and ${points.length - MOST_NAMED} more` : '';
  const names = points.slice(0, MOST_NAMED).map(pointName).join(', ');
  return points.length > 0 ? [`${heading} ${names}${more}.`] : [];
}

/** How a later reading of the same text differs. Null if it does not. */
export function describeChange(former: Route, { points }: Route): string | null {
  const before = enRoutePoints(former);
  const lacking = (others: RoutePoint[]) => (point: RoutePoint) =>
    !others.some(({ word }) => word === point.word);
  const [added, dropped] = [points.filter(lacking(before)), before.filter(lacking(points))];
  const moved = points.filter(
    (point) =>
      !added.includes(point) &&
      !before.some((other) => other.word === point.word && distanceNm(other, point) < MOVED_NM),
  );
  const isSameOrder =
    points.length === before.length &&
    points.every(({ word }, index) => word === before[index].word);
  const newMeas = isSameOrder
    ? points.filter(({ meaFt }, index) => meaFt !== before[index].meaFt)
    : [];
  const changes = [
    ...listed('Now passes', added),
    ...listed('No longer passes', dropped),
    ...listed('New position for', moved),
    ...listed('New MEA to', newMeas),
  ];
  return changes.join(' ') || (isSameOrder ? null : 'Its points come in another order.');
}
