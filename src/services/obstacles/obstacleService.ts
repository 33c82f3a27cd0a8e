import { createStore } from 'zustand/vanilla';
import type { Bounds } from '@/models/geo';
import type { Obstacle } from '@/models/obstacles';
import type { Readable } from '@/stores/readable';
import { boundsContain } from '@/utils/bounds';
import { groupBy } from '@/utils/groupBy';
import { latitudeBand } from '@/utils/spatialIndex';
import type { DatabaseService } from '../database/databaseService';
import type { OwnshipService } from '../ownship/ownshipService';
import type { SettingsService } from '../settings/settingsService';
import { isMarked } from './rules';

export interface ObstacleState {
  status: 'noDatabase' | 'loading' | 'ready' | 'unavailable';
  /** The altitude that obstacles are marked for. Null while none are. */
  markingFt: number | null;
}

export interface ObstacleService {
  store: Readable<ObstacleState>;
  within(bounds: Bounds, wanted: (obstacle: Obstacle) => boolean): Obstacle[];
  /** What the map marks now, the highest first. */
  markedWithin(bounds: Bounds): Obstacle[];
}

interface Needs {
  database: Pick<DatabaseService, 'store' | 'all'>;
  ownship: Pick<OwnshipService, 'store'>;
  settings: Pick<SettingsService, 'store'>;
}

export function createObstacleService({ database, ownship, settings }: Needs): ObstacleService {
  const store = createStore<ObstacleState>(() => ({
    status: 'noDatabase',
    markingFt: null,
  }));
  let byBand = new Map<number, Obstacle[]>();

  function within(bounds: Bounds, wanted: (obstacle: Obstacle) => boolean): Obstacle[] {
    const found: Obstacle[] = [];
    const { west, east } = bounds;
    const isUnbroken = -180 < west && west <= east && east < 180;
    for (let band = latitudeBand(bounds.south); band <= latitudeBand(bounds.north); band++) {
      for (const obstacle of byBand.get(band) ?? []) {
        // A band runs from coast to coast, and is searched at every fix.
        if (isUnbroken && (obstacle.lon < west || obstacle.lon > east)) continue;
        if (boundsContain(bounds, obstacle) && wanted(obstacle)) found.push(obstacle);
      }
    }
    return found;
  }

  function review(status = store.getState().status): void {
    const { fix } = ownship.store.getState();
    const { showObstacles } = settings.store.getState();
    const markingFt = showObstacles ? (fix?.altitudeFtMsl ?? null) : null;
    const before = store.getState();
    if (status !== before.status || markingFt !== before.markingFt) {
      store.setState({ status, markingFt });
    }
  }

  /** The last edition's obstacles stay in use until the next one's have been read. */
  async function load(): Promise<void> {
    const { edition } = database.store.getState();
    if (edition) review('loading');
    const rows = await database.all<Obstacle>('SELECT * FROM obstacles').catch(() => []);
    if (edition !== database.store.getState().edition) return;
    byBand = groupBy(rows, ({ lat }) => latitudeBand(lat));
    review(rows.length > 0 ? 'ready' : edition ? 'unavailable' : 'noDatabase');
  }

  database.store.subscribe(() => void load());
  ownship.store.subscribe(() => review());
  settings.store.subscribe(() => review());
  void load();

  return {
    store,
    within,
    markedWithin(bounds) {
      const { markingFt } = store.getState();
      if (markingFt === null) return [];
      return within(bounds, (obstacle) => isMarked(obstacle, markingFt)).sort(
        (a, b) => b.mslFt - a.mslFt,
      );
    },
  };
}
