import { createStore } from 'zustand/vanilla';
import type { Waypoint } from '@/models/airports';
import type { Route } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import type { Readable } from '@/stores/readable';
import { errorMessage } from '@/utils/errorMessage';
import { isSamePlace, offLegNm } from '@/utils/legs';
import type { AirportService } from '../airports/airportService';
import { isApproachPoint } from '../route/routePoints';
import type { RouteService } from '../route/routeService';
import type { RouteReader } from '../routeReader/routeReader';
import type { SettingsService } from '../settings/settingsService';
import type { ToastService } from '../toasts/toastService';
import { rankCandidates, snapLayer } from './candidates';
import { LONGEST_REACH_NM } from './pressSession';

export interface Bend {
  from: LatLon;
  to: LatLon;
  /** Under the finger, and what it would snap to. */
  place: LatLon;
  waypoint: Waypoint | null;
}

/** A leg of the route that a finger pulls onto another point. */
export interface LegBend {
  store: Readable<{ bend: Bend | null }>;
  /** False if no leg is within reach. */
  grab(place: LatLon, reachNm: number): boolean;
  drag(place: LatLon, reachNm: number): Promise<void>;
  drop(place: LatLon, reachNm: number): Promise<void>;
}

interface Needs {
  airports: Pick<AirportService, 'waypointsNear'>;
  route: Pick<RouteService, 'store' | 'insert'>;
  routeReader: Pick<RouteReader, 'fromPlaces'>;
  settings: Pick<SettingsService, 'store'>;
  toasts: Pick<ToastService, 'show'>;
}

export function createLegBend({ airports, route, routeReader, settings, toasts }: Needs): LegBend {
  const store = createStore<{ bend: Bend | null }>(() => ({ bend: null }));
  let held: { points: Route['points']; index: number } | null = null;
  let isLooking = false;

  async function snap(place: LatLon, reachNm: number): Promise<Waypoint | null> {
    const reach = Math.min(reachNm, LONGEST_REACH_NM);
    // With no database, the bare position is still a point to fly to.
    const nearby = await airports.waypointsNear(place, reach).catch(() => []);
    return rankCandidates(nearby, place, reach, snapLayer(settings.store.getState())).waypoint;
  }

  return {
    store,
    grab(place, reachNm) {
      const { route: planned, progress } = route.store.getState();
      const points = planned?.points ?? [];
      const offNm = points.map((to, index) =>
        index < Math.max(progress.next, 1) || isApproachPoint(to)
          ? Infinity
          : offLegNm(points[index - 1], to, place),
      );
      const index = offNm.indexOf(Math.min(reachNm, ...offNm));
      held = index > 0 ? { points, index } : null;
      return held !== null;
    },

    async drag(place, reachNm) {
      if (!held) return;
      const [from, to] = held.points.slice(held.index - 1);
      store.setState(({ bend }) => ({
        bend: { from, to, place, waypoint: bend?.waypoint ?? null },
      }));
      if (isLooking) return;
      isLooking = true;
      for (let asked = null, bend; (bend = store.getState().bend) && bend.place !== asked;) {
        const waypoint = await snap((asked = bend.place), reachNm);
        store.setState((state) => ({ bend: state.bend && { ...state.bend, waypoint } }));
      }
      isLooking = false;
    },

    async drop(place, reachNm) {
      if (!held) return;
      const { points, index } = held;
      const [from, to] = points.slice(index - 1);
      held = null;
      try {
        const waypoint = await snap(place, reachNm);
        const { lat, lon } = waypoint ?? place;
        const added = await routeReader.fromPlaces([{ lat, lon, name: waypoint?.ident ?? null }]);
        const isPutBack = waypoint
          ? isSamePlace(waypoint, from) || isSamePlace(waypoint, to)
          : offLegNm(from, to, place) <= reachNm;
        if (!isPutBack && points === route.store.getState().route?.points)
          route.insert(added.points[0], index);
      } catch (error) {
        toasts.show({ message: errorMessage(error) });
      } finally {
        store.setState({ bend: null });
      }
    },
  };
}
