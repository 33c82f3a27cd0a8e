import { createStore } from 'zustand/vanilla';
import type { ActivePoint } from '@/models/activePoint';
import type { Waypoint } from '@/models/airports';
import type { NamedPlace } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import type { ChartLayer } from '@/models/packages';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { errorMessage } from '@/utils/errorMessage';
import type { AirportService } from '../airports/airportService';
import type { ToastService } from '../toasts/toastService';
import { rankCandidates, type Candidates } from './candidates';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// Zoomed far out, a fingertip covers whole states, and no field under it can be told from another.
export const LONGEST_REACH_NM = 15;
// Zoomed far in, a press on a runway is more than a fingertip from its airport's reference point.
const SHORTEST_OFFER_NM = 1;

export interface PressedPoint extends Candidates {
  /** The ground under the finger. */
  exact: LatLon;
  /** What the exact point is called, where it has a name such as an address. */
  label: string | null;
  /** Why the database could not say what is here. */
  failure: string | null;
}

export interface PressState {
  /** One point is measured from the airplane. Two or more are measured from each other. */
  points: PressedPoint[];
  /** Kept apart from `points`, so that a finger on the move renders no card. */
  dragged: { index: number; place: LatLon } | null;
}

/** The long-presses made on one surface. `reachNm` is how far a press may snap. */
export interface PressSession {
  store: Readable<PressState>;
  press(place: LatLon, reachNm: number): Promise<void>;
  drag(index: number, place: LatLon): void;
  /** Leaves the dragged point where it has got to. */
  drop(reachNm: number): Promise<void>;
  /** Starts afresh from a point that is already known. */
  show(point: ActivePoint): Promise<void>;
  /** Null chooses the exact point. */
  choose(index: number, waypoint: Waypoint | null): void;
  removeLast(): void;
  keepOnlyLast(): void;
  clear(): void;
  /** Clears it for another card, and offers to bring a measurement back. */
  giveWay(): void;
}

export interface PressNeeds extends Pick<Ports, 'handset'> {
  airports: Pick<AirportService, 'waypointsNear'>;
  toasts: Pick<ToastService, 'show'>;
}

export const placeOf = ({ waypoint, exact }: PressedPoint): LatLon => waypoint ?? exact;
export function namedPlaceOf(point: PressedPoint): NamedPlace {
  const { lat, lon } = placeOf(point);
  return { lat, lon, name: point.waypoint?.ident ?? point.label };
}
export const letterOf = (index: number): string => LETTERS[index];

function isSame(one: ActivePoint['waypoint'], other?: ActivePoint['waypoint']): boolean {
  return one !== null && one.kind === other?.kind && one.ident === other.ident;
}

function unnamed({ lat, lon }: LatLon): PressedPoint {
  return { exact: { lat, lon }, label: null, waypoint: null, candidates: [], failure: null };
}

/** `layerOnShow` decides what a press snaps to. */
export function createPressSession(
  { airports, handset, toasts }: PressNeeds,
  layerOnShow: () => ChartLayer | null = () => null,
): PressSession {
  const store = createStore<PressState>(() => ({ points: [], dragged: null }));
  const points = (): PressedPoint[] => store.getState().points;
  const setPoints = (next: PressedPoint[]): void => store.setState({ points: next, dragged: null });

  function replace(point: PressedPoint, next: PressedPoint): void {
    if (!points().includes(point)) return;
    store.setState({ points: points().map((other) => (other === point ? next : other)) });
  }

  async function identify(
    point: PressedPoint,
    reachNm: number,
    known: ActivePoint['waypoint'] = null,
  ): Promise<void> {
    const reach = Math.min(reachNm, LONGEST_REACH_NM);
    try {
      const nearby = await airports.waypointsNear(point.exact, Math.max(reach, SHORTEST_OFFER_NM));
      const { waypoint, candidates } = rankCandidates(nearby, point.exact, reach, layerOnShow());
      // A leg from a waypoint to itself would measure nothing.
      const index = points().indexOf(point);
      const isTaken = [index - 1, index + 1].some((at) => isSame(waypoint, points()[at]?.waypoint));
      const named = nearby.find((other) => isSame(other, known));
      replace(point, { ...point, candidates, waypoint: named ?? (isTaken ? null : waypoint) });
    } catch (error) {
      replace(point, { ...point, failure: errorMessage(error) });
    }
  }

  return {
    store,
    async press(place, reachNm) {
      if (points().length === LETTERS.length) {
        return toasts.show({ message: `A measurement holds up to ${LETTERS.length} points` });
      }
      const point = unnamed(place);
      handset.haptic('tap');
      setPoints([...points(), point]);
      await identify(point, reachNm);
    },
    drag(index, place) {
      if (index < points().length) store.setState({ dragged: { index, place } });
    },
    async drop(reachNm) {
      const { dragged } = store.getState();
      if (!dragged) return;
      const point = unnamed(dragged.place);
      setPoints(points().map((other, index) => (index === dragged.index ? point : other)));
      await identify(point, reachNm);
    },
    async show(known) {
      const point = { ...unnamed(known), label: known.label };
      setPoints([point]);
      await identify(point, 0, known.waypoint);
    },
    choose: (index, waypoint) => replace(points()[index], { ...points()[index], waypoint }),
    removeLast: () => setPoints(points().slice(0, -1)),
    keepOnlyLast: () => setPoints(points().slice(-1)),
    clear: () => setPoints([]),
    giveWay() {
      const cleared = points();
      setPoints([]);
      const action = { label: 'Undo', onPress: () => setPoints(cleared) };
      if (cleared.length > 1) toasts.show({ message: 'Measurement closed', action });
    },
  };
}
