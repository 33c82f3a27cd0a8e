import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { FLYING_KT } from '@/constants/terrain';
import { routeSchema, type Route } from '@/models/flightRoute';
import type { Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import { createStoredStore } from '@/stores/storedStore';
import { distanceNm } from '@/utils/geodesy';
import { isSamePlace } from '@/utils/legs';
import type { ActivePointService } from '../activePoint/activePointService';
import type { MotionService } from '../motion/motionService';
import type { OwnshipService } from '../ownship/ownshipService';
import { directTo, progressAt, progressSchema, type Progress } from './progress';
import { isApproachPoint, pieceOf, toActivePoint, withWaiting } from './routePoints';
import { createSequencer, firstProgress } from './sequencing';

const stateSchema = z
  .object({
    route: routeSchema.nullable(),
    progress: progressSchema,
    /** False while the active point is another, or none. The route then waits to be resumed. */
    isFollowed: z.boolean(),
  })
  .refine(({ route, progress }) => !route || progress.next < route.points.length);
export type RouteState = z.infer<typeof stateSchema>;

export const NO_ROUTE: RouteState = { route: null, progress: progressAt(0), isFollowed: false };

const FORMAT = { key: 'route', version: 1, schema: stateSchema };
const AT_FIELD_NM = 2;

export interface FollowerNeeds extends Pick<Ports, 'keyValues'> {
  activePoint: Pick<ActivePointService, 'store' | 'followLeg' | 'restore' | 'restartCourse'>;
  motion: MotionService;
  ownship: Pick<OwnshipService, 'store'>;
}

export interface Follower {
  store: StoreApi<RouteState>;
  /** Flies a line that the pilot has just chosen. With no progress, from where the airplane is. */
  choose(route: Route, progress?: Progress): void;
  /** Goes on along the line that was chosen before, so the autopilot does not ask again. */
  carryOn(route: Route, progress: Progress): void;
}

/** Keeps the route and the active point in step, as the airplane moves and as either is changed. */
export function createFollower({
  keyValues,
  activePoint,
  motion,
  ownship,
}: FollowerNeeds): Follower {
  const store = createStoredStore(keyValues, FORMAT, NO_ROUTE);
  const sequence = createSequencer();
  const isAirborne = (): boolean => motion.store.getState().phase === 'airborne';
  let lastChoice = activePoint.store.getState().leg?.choice ?? 0;

  function follow(route: Route, progress: Progress, choice: number): void {
    const before = store.getState();
    const point = route.points[progress.next];
    const isSamePoint = before.isFollowed && before.route?.points[before.progress.next] === point;
    store.setState({ route, progress, isFollowed: true });
    activePoint.followLeg(
      (isSamePoint && activePoint.store.getState().point) || toActivePoint(point),
      {
        ...pieceOf(route.points, progress),
        index: progress.next,
        choice,
        isApproach: isApproachPoint(point),
      },
    );
  }

  const startOf = ({ points }: Route): Progress =>
    firstProgress(points, ownship.store.getState().position, isAirborne());
  const choose = (route: Route, progress = startOf(route)): void =>
    follow(withWaiting(route, true), progress, ++lastChoice);
  const carryOn = (route: Route, progress: Progress): void =>
    follow(route, progress, activePoint.store.getState().leg?.choice ?? ++lastChoice);

  function progressAfter(route: Route, progress: Progress, fix: Position): Progress {
    const { origin } = activePoint.store.getState();
    if (isAirborne()) return sequence(route.points, progress, origin ?? fix, fix);
    if ((fix.groundSpeedKt ?? 0) >= FLYING_KT || progress.pick) return progress;
    const { points } = route;
    const { next } = progress;
    const isAt = (index: number): boolean => distanceNm(fix, points[index]) <= AT_FIELD_NM;
    const isAtStop = (index: number): boolean =>
      index > 0 &&
      index < points.length - 1 &&
      points[index].waypoint?.kind === 'airport' &&
      isAt(index) &&
      !isAt(index - 1);
    if (isAtStop(next)) return progressAt(next + 1);
    // The drive to the airport, or a rehearsal in a simulator, may have used up legs.
    const isWaitingToLeave =
      motion.store.getState().phase === 'parked' && isAt(0) && !isAtStop(next - 1);
    return isWaitingToLeave && next > 1 ? startOf(route) : progress;
  }

  // The two are stored apart, and either may have been lost or written last.
  const stored = store.getState();
  const { leg: storedLeg, ...course } = activePoint.store.getState();
  if (stored.route && stored.isFollowed) {
    if (storedLeg?.index !== stored.progress.next) carryOn(stored.route, stored.progress);
  } else if (storedLeg) activePoint.restore(course);

  ownship.store.subscribe(({ fix }, before) => {
    const { route, progress, isFollowed } = store.getState();
    if (!route || !isFollowed || !fix || fix === before.fix) return;
    const after = progressAfter(route, progress, fix);
    if (after !== progress) carryOn(route, after);
    // The course of an approach's direct leg starts where the turn towards its fix ends.
    if (after.pick && after.isDirect && route.points[after.next].path === 'direct')
      activePoint.restartCourse();
  });

  activePoint.store.subscribe(({ point, leg }, before) => {
    const { route, progress, isFollowed } = store.getState();
    if (!route || (point === before.point && leg === before.leg)) return;
    if (leg) {
      // The active point's own Undo has brought a leg back.
      const isDirect = leg.from === null;
      if (leg.index === progress.next && isDirect === progress.isDirect) {
        if (!isFollowed) store.setState({ isFollowed: true });
      } else if (leg.index < route.points.length) {
        store.setState({ isFollowed: true, progress: { ...progressAt(leg.index), isDirect } });
      }
      return;
    }
    // "Direct BTG" from Search or a card goes on along the route, if BTG is still to come.
    const ahead = route.points.findIndex(
      (other, index) => point !== null && index >= progress.next && isSamePlace(other, point),
    );
    if (ahead >= 0) choose(route, directTo(ahead));
    else if (isFollowed) store.setState({ isFollowed: false });
  });

  return { store, choose, carryOn };
}
