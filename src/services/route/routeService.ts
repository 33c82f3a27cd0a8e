import { createStore } from 'zustand/vanilla';
import type { ActiveCourse } from '@/models/activePoint';
import {
  MAX_ROUTE_POINTS,
  type LoadedApproach,
  type Route,
  type RoutePoint,
} from '@/models/flightRoute';
import type { Readable } from '@/stores/readable';
import { isSamePlace } from '@/utils/legs';
import { pointName } from '../activePoint/pointName';
import type { ToastService } from '../toasts/toastService';
import {
  cheapestIndex,
  isProcedurePoint,
  progressAfterEdit,
  rearranged,
  reversed,
  withApproach,
  type Arrangement,
} from './edits';
import { createFollower, NO_ROUTE, type FollowerNeeds, type RouteState } from './follower';
import { fitOf } from './legFit';
import { directTo, onwardTo, pickedLeg, progressAt, type Progress } from './progress';
import {
  destinationOf,
  enRoutePoints,
  isApproachPoint,
  routeName,
  withoutApproach,
  withWaiting,
} from './routePoints';

/** Every change offers Undo in a toast. An index is that of a point, and of the leg that ends there. */
export interface RouteService {
  store: Readable<RouteState>;
  history: Readable<{ steps: Step[] }>;
  /** Replaces the route. In flight it is joined on the leg that the airplane is on. */
  fly(route: Route, message?: string): void;
  /** Replaces the route, and goes direct to its first point. */
  flyFromHere(route: Route): void;
  flyLeg(index: number): void;
  goDirect(index: number): void;
  /** After a direct-to elsewhere. */
  resume(): void;
  /** With no index, where it adds the least distance to what is still to fly. */
  insert(point: RoutePoint, index?: number): void;
  remove(index: number): void;
  move(index: number, toIndex: number): void;
  reverse(): void;
  clear(): void;
  undo(): void;
  /** Records that the route reads the same against another database. */
  confirm(databaseId: string): void;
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

interface Step {
  state: RouteState;
  course: ActiveCourse;
}

interface Needs extends FollowerNeeds {
  toasts: Pick<ToastService, 'show' | 'dismiss'>;
}

const UNDO_STEPS = 30;

/** Direct to the airport or to its approach's first fix. Vectors have a course to join instead. */
function startOfEnd(route: Route): Progress {
  const end = enRoutePoints(route).length - 1;
  return route.points[end].path === 'vectors' ? progressAt(end + 1) : directTo(end);
}

export function createRouteService(needs: Needs): RouteService {
  const { activePoint, toasts } = needs;
  const { store, choose, carryOn } = createFollower(needs);
  const history = createStore<{ steps: Step[] }>(() => ({ steps: [] }));
  let isChanging = false;

  function quietly(work: () => void): void {
    isChanging = true;
    work();
    isChanging = false;
  }

  // Undoing an older edit must not also call off a diversion that was begun since.
  activePoint.store.subscribe(({ point, leg }, before) => {
    if (!isChanging && !leg && point !== before.point) history.setState({ steps: [] });
  });

  function undo(): void {
    const [step, ...steps] = history.getState().steps;
    if (!step) return;
    history.setState({ steps });
    toasts.dismiss();
    quietly(() => {
      store.setState(step.state);
      activePoint.restore(step.course);
    });
  }

  function change(message: string, work: () => void): void {
    const step = { state: store.getState(), course: activePoint.store.getState() };
    history.setState(({ steps }) => ({ steps: [step, ...steps].slice(0, UNDO_STEPS) }));
    quietly(work);
    toasts.show({ message, action: { label: 'Undo', onPress: undo } });
  }

  const withRoute =
    <Args extends unknown[]>(act: (route: Route, ...args: Args) => void) =>
    (...args: Args): void => {
      const { route } = store.getState();
      if (route) act(route, ...args);
    };

  const clear = withRoute(() =>
    change('Route cleared', () => {
      const { isFollowed } = store.getState();
      store.setState(NO_ROUTE);
      if (isFollowed) activePoint.restore({ point: null, origin: null });
    }),
  );

  function bestIndexFor(route: Route, point: RoutePoint): number {
    const points = enRoutePoints(route);
    const { progress } = store.getState();
    const next = Math.min(progress.next, points.length - 1);
    const from = (progress.isDirect && activePoint.store.getState().origin) || points[next - 1];
    return from
      ? next - 1 + cheapestIndex([from, ...points.slice(next)], point)
      : cheapestIndex(points, point);
  }

  function edit(route: Route, message: string, arrange: (order: Arrangement) => void): void {
    const order: Arrangement = enRoutePoints(route).map((_, index) => index);
    arrange(order);
    if (order.length === 0) return clear();
    if (order.length > MAX_ROUTE_POINTS) {
      return toasts.show({ message: `A route holds at most ${MAX_ROUTE_POINTS} points` });
    }
    change(message, () => {
      const before = store.getState();
      const edited = rearranged(route, order);
      const { progress, isSameLine } = progressAfterEdit(route, edited, order, before.progress);
      if (!before.isFollowed) store.setState({ route: edited, progress });
      else (isSameLine ? carryOn : choose)(edited, progress);
    });
  }

  /** Changes what follows the en route points, and keeps to the present leg if it is one of them. */
  function replaceEnd(route: Route): void {
    const { progress, isFollowed } = store.getState();
    const end = enRoutePoints(route).length - 1;
    if (isFollowed && progress.next < end) carryOn(route, progress);
    else choose(route, startOfEnd(route));
  }

  return {
    store,
    history,
    undo,
    clear,
    fly: (route, message = `Route: ${routeName(route)}`) => change(message, () => choose(route)),
    flyFromHere: (route) =>
      change(`Route: direct ${route.points.map(pointName).join(', then ')}`, () =>
        choose(route, directTo(0)),
      ),
    confirm: withRoute((route, databaseId) => store.setState({ route: { ...route, databaseId } })),
    flyLeg: withRoute((route, index) =>
      change(`Flying the leg to ${pointName(route.points[index])}`, () =>
        choose(route, pickedLeg(index)),
      ),
    ),
    goDirect: withRoute((route, index) =>
      change(`Direct to ${pointName(route.points[index])}`, () => choose(route, directTo(index))),
    ),
    resume: withRoute((route) =>
      change('Route resumed', () => choose(route, { ...store.getState().progress, pick: null })),
    ),
    insert: withRoute((route, point, index) => {
      const at = index ?? bestIndexFor(route, point);
      const after = enRoutePoints(route)[at - 1];
      const place = after ? `after ${pointName(after)}` : 'at the start';
      edit(route, `Added ${pointName(point)} ${place}`, (order) => order.splice(at, 0, point));
    }),
    remove: withRoute((route, index) =>
      edit(route, `Removed ${pointName(enRoutePoints(route)[index])}`, (order) =>
        order.splice(index, 1),
      ),
    ),
    move: withRoute((route, index, toIndex) =>
      edit(route, `Moved ${pointName(enRoutePoints(route)[index])}`, (order) =>
        order.splice(toIndex, 0, ...order.splice(index, 1)),
      ),
    ),
    reverse: withRoute((route) => {
      const hasProcedures = route.points.some(
        (point) => isProcedurePoint(point) || isApproachPoint(point),
      );
      const message = hasProcedures ? 'Route reversed, without its procedures' : 'Route reversed';
      change(message, () => choose(reversed(route)));
    }),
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
      const { fix } = needs.ownship.store.getState();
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
