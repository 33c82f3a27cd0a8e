import { createStore } from 'zustand/vanilla';
import {
  AIRSPACE_LAYERS,
  type AirspaceCrossing,
  type AirspaceKind,
  type AirspaceLayer,
  type OutlinedVolume,
} from '@/models/airspace';
import type { Bounds, LatLon } from '@/models/geo';
import type { Readable } from '@/stores/readable';
import type { AirportService } from '../airports/airportService';
import type { DatabaseService, Query } from '../database/databaseService';
import { createAirspaceFinder, type AirspaceFinder } from './airspaceFinder';
import { createVolumeReader } from './volumeReader';

export interface AirspaceState {
  /** `absent`: the database has none, as those of release 1.0 have not. */
  status: 'noDatabase' | 'loading' | 'ready' | 'absent' | 'unreadable';
  /** What a `ready` database was built without, and no answer can speak for. */
  missing: AirspaceLayer[];
  /** Rises when another edition takes over, which is the time to ask again. */
  revision: number;
}

interface BoxOptions {
  /** Outlines good to 250 m in place of 10 m, with far fewer corners. */
  isCoarse?: boolean;
  kinds?: readonly AirspaceKind[];
}

/** Each query gives null when the airspace is unknown, which is never the same as none. */
export interface AirspaceService {
  store: Readable<AirspaceState>;
  /** Every volume over a place, at any height. */
  at(place: LatLon): Promise<OutlinedVolume[] | null>;
  /** Every stretch of some great-circle legs that is within an outline, the nearest first. */
  along(path: LatLon[]): Promise<AirspaceCrossing[] | null>;
  /** Every volume whose bounds meet a box. */
  within(bounds: Bounds, options?: BoxOptions): Promise<OutlinedVolume[] | null>;
  /** The nearest airport is not the FAA's, so there may be airspace that the data lacks. */
  isAbroad(place: LatLon): Promise<boolean>;
  /** What the pilot has touched, to see it on the map. */
  outlined: Readable<{ volume: OutlinedVolume | null }>;
  outline(volume: OutlinedVolume | null): void;
}

interface Source extends AirspaceFinder {
  within(bounds: Bounds, options?: BoxOptions): Promise<OutlinedVolume[]>;
}

interface Needs {
  airports: Pick<AirportService, 'nearest'>;
  database: Pick<DatabaseService, 'store' | 'read'>;
}

const FINE_KEPT = 600;

async function layersIn(query: Query): Promise<AirspaceLayer[]> {
  const tables = await query("SELECT 1 FROM sqlite_master WHERE name = 'airspaceLayers'");
  if (tables.length === 0) return [];
  const rows = await query<{ layer: AirspaceLayer }>('SELECT layer FROM airspaceLayers');
  return rows.map(({ layer }) => layer);
}

export function createAirspaceService({ airports, database }: Needs): AirspaceService {
  const store = createStore<AirspaceState>(() => ({ status: 'loading', missing: [], revision: 0 }));
  const outlined = createStore<{ volume: OutlinedVolume | null }>(() => ({ volume: null }));
  let source: Source | null = null;

  function createSource(): Source {
    const fine = createVolumeReader('rings', FINE_KEPT);
    const coarse = createVolumeReader('coarseRings', Infinity);
    const within: Source['within'] = (bounds, { isCoarse, kinds } = {}) =>
      database.read((query) => (isCoarse ? coarse : fine)(query, bounds, kinds));
    return { ...createAirspaceFinder(within), within };
  }

  async function open(): Promise<Source | null> {
    const { revision, status } = store.getState();
    if (status === 'noDatabase' || status === 'absent') return null;
    const layers = await database.read(layersIn);
    if (revision !== store.getState().revision) return null;
    if (layers.length > 0) source ??= createSource();
    store.setState({
      status: source ? 'ready' : 'absent',
      missing: AIRSPACE_LAYERS.filter((layer) => !layers.includes(layer)),
    });
    return source;
  }

  async function answer<Answer>(ask: (from: Source) => Promise<Answer>): Promise<Answer | null> {
    const { revision } = store.getState();
    let found: Answer | null = null;
    let hasFailed = false;
    try {
      const opened = source ?? (await open());
      found = opened && (await ask(opened));
    } catch {
      hasFailed = true;
    }
    const state = store.getState();
    if (state.revision !== revision) return answer(ask);
    const status = hasFailed ? 'unreadable' : found ? 'ready' : state.status;
    if (status !== state.status) store.setState({ status });
    return found;
  }

  function changeEdition(): void {
    source = null;
    store.setState(({ revision }) => ({
      status: database.store.getState().edition ? 'loading' : 'noDatabase',
      missing: [],
      revision: revision + 1,
    }));
    void answer(async () => null);
  }
  database.store.subscribe(changeEdition);
  changeEdition();

  return {
    store,
    at: (place) => answer((from) => from.at(place)),
    along: (path) => answer((from) => from.along(path)),
    within: (bounds, options) => answer((from) => from.within(bounds, options)),
    async isAbroad(place) {
      const [nearest] = await airports.nearest(place, 1).catch(() => []);
      return nearest !== undefined && nearest.country !== 'US';
    },
    outlined,
    outline: (volume) => outlined.setState({ volume }),
  };
}
