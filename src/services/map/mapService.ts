import EventEmitter from 'eventemitter3';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Bounds, LatLon } from '@/models/geo';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { cameraSchema, type Camera } from '@/models/camera';
import { mercator } from '@/utils/mercator';

/** The card that has taken the dock's place. Its owner knows what the id names. */
export interface MapCardRef {
  kind:
    'press' | 'tfr' | 'stadium' | 'advisory' | 'radar' | 'pirep' | 'station' | 'traffic' | 'plate';
  id: string;
  /** What was tapped, which the card must not cover. */
  place?: LatLon;
}

export interface BrokenPart {
  name: string;
  retry: () => void;
}

interface MapState {
  drawing: boolean;
  card: MapCardRef | null;
  broken: BrokenPart[];
}

/**
 * `withAirplane` follows the airplane, and zooms out until the place shows too. `closeUp` first
 * zooms in to reading size.
 */
export type MapFocus =
  { place: LatLon; withAirplane?: boolean; closeUp?: boolean } | { bounds: Bounds };

export interface MapService {
  /** Where the map was left. It survives a restart. */
  view: Readable<{ camera: Camera; following: boolean }>;
  store: Readable<MapState>;
  saveCamera(camera: Camera): void;
  setFollowing(following: boolean): void;
  setDrawing(drawing: boolean): void;
  openCard(card: MapCardRef): void;
  closeCard(): void;
  reportBroken(part: BrokenPart): Cancel;
  /** Shows a place or an area clear of every control and card, until the pilot moves the map. */
  focusOn(focus: MapFocus): void;
  /** A null focus means that the pilot wants to see only the airplane again. */
  onFocus(listener: (focus: MapFocus | null) => void): Cancel;
}

const VIEW_FORMAT = {
  key: 'map.view',
  version: 1,
  schema: z.object({ camera: cameraSchema, following: z.boolean() }),
};

const LOWER_48: Camera = { ...mercator.toPlane({ lat: 39, lon: -97 }), scale: 2400, bearingDeg: 0 };

export function createMapService({ keyValues }: Pick<Ports, 'keyValues'>): MapService {
  const view = createStoredStore(keyValues, VIEW_FORMAT, { camera: LOWER_48, following: true });
  const store = createStore<MapState>(() => ({
    drawing: false,
    card: null,
    broken: [],
  }));
  const events = new EventEmitter<{ focus: [MapFocus | null] }>();

  return {
    view,
    store,
    saveCamera: ({ x, y, scale, bearingDeg }) =>
      view.setState({ camera: { x, y, scale, bearingDeg } }),
    setFollowing(following) {
      view.setState({ following });
      if (following) events.emit('focus', null);
    },
    setDrawing: (drawing) => store.setState({ drawing }),
    openCard: (card) => store.setState({ card }),
    closeCard: () => store.setState({ card: null }),
    reportBroken(part) {
      store.setState(({ broken }) => ({ broken: [...broken, part] }));
      return () =>
        store.setState(({ broken }) => ({ broken: broken.filter((other) => other !== part) }));
    },
    focusOn(focus) {
      view.setState({ following: 'place' in focus && focus.withAirplane === true });
      events.emit('focus', focus);
    },
    onFocus(listener) {
      events.on('focus', listener);
      return () => void events.off('focus', listener);
    },
  };
}
