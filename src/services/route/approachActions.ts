import type { LoadedApproach, Route, RoutePoint } from '@/models/flightRoute';
import { isSamePlace } from '@/utils/legs';
import { pointName } from '../activePoint/pointName';
import { withApproach } from './edits';
import type { FollowerNeeds } from './follower';
import { fitOf } from './legFit';
import { directTo, onwardTo, progressAt, type Progress } from './progress';
import type { RouteEditor } from './routeEditor';
import { destinationOf, enRoutePoints, withoutApproach, withWaiting } from './routePoints';

export interface ApproachActions {
  /**
   * Puts the legs in place of the airport at the route's end, or of its approach. A route to
   * anywhere else gives way to them. They begin at once if asked, or with no other point to fly.
   */
  loadApproach(approach: LoadedApproach, legs: RoutePoint[], atOnce?: boolean): void;
  startApproach(): void;
  /** Lets the legs go on past the missed approach point, which is still flown to if it lies ahead. */
  missApproach(): void;
  removeApproach(message?: string): void;
}

/** Direct to the airport or to its approach's first fix. Vectors have a course to join instead. */
function startOfEnd(route: Route): Progress {
  const end = enRoutePoints(route).length - 1;
  return route.points[end].path === 'vectors' ? progressAt(end + 1) : directTo(end);
}

export function createApproachActions(
  { store, change, withRoute, choose, carryOn }: RouteEditor,
  { ownship }: Pick<FollowerNeeds, 'ownship'>,
): ApproachActions {
  /** Changes what follows the en route points, and keeps to the present leg if it is one of them. */
  function replaceEnd(route: Route): void {
    const { progress, isFollowed } = store.getState();
    const end = enRoutePoints(route).length - 1;
    if (isFollowed && progress.next < end) carryOn(route, progress);
    else choose(route, startOfEnd(route));
  }

  return {
    loadApproach(approach, legs, atOnce) {
      const { route } = store.getState();
      const { airport } = approach;
      const leadIn =
        route && isSamePlace(destinationOf(route), airport)
          ? route
          : { text: airport.word, points: [airport], databaseId: null };
      const loaded = withApproach(leadIn, approach, legs);
      change(`${approach.name} loaded`, () =>
        atOnce ? choose(loaded, startOfEnd(loaded)) : replaceEnd(loaded),
      );
    },
    startApproach: withRoute((route) =>
      change('Approach started', () => choose(route, startOfEnd(route))),
    ),
    missApproach: withRoute((route) => {
      const at = route.points.findIndex(({ waits }) => waits);
      if (at < 1 || at === route.points.length - 1) return;
      const { points } = route;
      const { progress } = store.getState();
      const { fix } = ownship.store.getState();
      const isAhead =
        progress.next < at || (fix && fitOf(at, points[at - 1], points[at], fix).isAlong);
      change(isAhead ? `Missed approach, from ${pointName(points[at])}` : 'Missed approach', () =>
        carryOn(withWaiting(route, false), isAhead ? progress : onwardTo(points, at + 1)),
      );
    }),
    removeApproach: withRoute((route, message) => {
      if (!route.approach) return;
      change(message ?? `${route.approach.name} removed`, () => replaceEnd(withoutApproach(route)));
    }),
  };
}
