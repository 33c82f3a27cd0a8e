import { createStore } from 'zustand/vanilla';
import type { ActivePoint } from '@/models/activePoint';
import type { LatLon } from '@/models/geo';
import type { Readable } from '@/stores/readable';
import type { ActivePointService } from '../activePoint/activePointService';
import type { MotionService } from '../motion/motionService';
import { destinationOf, lineThrough } from './routePoints';
import type { RouteService } from './routeService';

/** What is still to be flown: the rest of the route, or else the way to a lone active point. */
export interface WayAhead {
  /** The route's first point until the airplane has left it. Null means from the airplane. */
  start: ActivePoint | null;
  /** The next point and all after it, but for a missed approach that has not been taken. */
  points: ActivePoint[];
  /** The route's end, never its next fix. With an approach loaded, the airport. */
  destination: ActivePoint | null;
}

interface Needs {
  activePoint: Pick<ActivePointService, 'store'>;
  motion: MotionService;
  route: Pick<RouteService, 'store'>;
}

const NOWHERE: WayAhead = { start: null, points: [], destination: null };

/** The way as one path. It is `here` alone with nowhere to go, and empty with neither. */
export function pathAhead({ start, points }: WayAhead, here: LatLon | null): LatLon[] {
  const first = start ?? here;
  return lineThrough(first ? [first, ...points] : points);
}

/** Its identifier, if the way ends at an airport. */
export function destinationAirport({ destination }: WayAhead): string | null {
  return destination?.waypoint?.kind === 'airport' ? destination.waypoint.ident : null;
}

/** It changes when a point is passed or the plan changes, not with each fix. */
export function createWayAhead({ activePoint, motion, route }: Needs): Readable<WayAhead> {
  function survey(): WayAhead {
    const { route: planned, progress, isFollowed } = route.store.getState();
    const { point } = activePoint.store.getState();
    if (point && !isFollowed) return { start: null, points: [point], destination: point };
    if (!planned) return NOWHERE;
    const hasLeft =
      progress.next !== 1 || progress.isDirect || motion.store.getState().phase === 'airborne';
    const ahead = planned.points.slice(progress.next);
    const missedAt = ahead.findIndex(({ waits }) => waits);
    return {
      start: hasLeft ? null : planned.points[0],
      points: missedAt < 0 ? ahead : ahead.slice(0, missedAt + 1),
      destination: destinationOf(planned),
    };
  }

  const store = createStore(survey);

  function update(): void {
    const [way, shown] = [survey(), store.getState()];
    const isSame =
      way.start === shown.start &&
      way.points.length === shown.points.length &&
      way.points.every((point, index) => point === shown.points[index]);
    if (!isSame) store.setState(way);
  }
  for (const source of [route, activePoint, motion]) source.store.subscribe(update);
  return store;
}
