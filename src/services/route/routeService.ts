import { MAX_ROUTE_POINTS, type Route, type RoutePoint } from '@/models/flightRoute';
import type { Readable } from '@/stores/readable';
import { pointName } from '../activePoint/pointName';
import { createApproachActions, type ApproachActions } from './approachActions';
import {
  cheapestIndex,
  isProcedurePoint,
  progressAfterEdit,
  rearranged,
  reversed,
  type Arrangement,
} from './edits';
import { NO_ROUTE, type RouteState } from './follower';
import { directTo, pickedLeg } from './progress';
import { createRouteEditor, type EditorNeeds, type Step } from './routeEditor';
import { enRoutePoints, isApproachPoint, routeName } from './routePoints';

/** Every change offers Undo in a toast. An index is that of a point, and of the leg that ends there. */
export interface RouteService extends ApproachActions {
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
}

export function createRouteService(needs: EditorNeeds): RouteService {
  const { activePoint, toasts } = needs;
  const editor = createRouteEditor(needs);
  const { store, history, undo, change, withRoute, choose, carryOn } = editor;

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

  return {
    ...createApproachActions(editor, needs),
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
  };
}
