import { MINUTE_MS } from '@/constants/units';
import type { Airport } from '@/models/airports';
import type { Cancel } from '@/models/ports';
import { type Answer, MAX_IDS_PER_REQUEST, type Notam, type WeatherApi } from '@/models/weather';
import { inBatches } from '@/utils/inBatches';
import { keepRecent } from '@/utils/keepRecent';
import { withinBands } from '@/utils/spatialIndex';
import type { DatabaseService } from '../database/databaseService';
import { areaKey, cellAt, keyBounds, NOTAM_GRID } from './coarseAreas';
import { feedState } from './coverage';
import { createFetcher, type Fetcher, type FetcherNeeds } from './fetcher';
import type { AnsweredLists, NotamCache } from './notamCache';

/**
 * Asks for all the airports of a cell together, so that the server cannot tell which is wanted.
 * They go by name because a NOTAM's own position can be missing, or far from its airport.
 */
export interface NotamFetcher extends Fetcher {
  /** Stores these airports' lists from their cells' answers. The rest would not fit. */
  keepFor(airports: Airport[]): Cancel;
}

interface Needs extends FetcherNeeds {
  api: Pick<WeatherApi, 'fetchNotams'>;
  database: Pick<DatabaseService, 'all'>;
}

/** Private fields outnumber public ones three to one, so they are asked for only when one is opened. */
const PRIVATE = ',private';
const CELLS_IN_MEMORY = 24;

/** The FAA's id for a field's NOTAMs. Null abroad, where the backend's list is not known to be whole. */
export function notamLocation({ faaId, country }: Airport): string | null {
  return country === 'US' ? faaId : null;
}

export function notamCell(airport: Airport): string | null {
  if (!notamLocation(airport)) return null;
  return areaKey(cellAt(NOTAM_GRID, airport)) + (airport.isPublic ? '' : PRIVATE);
}

export function createNotamFetcher(needs: Needs, cache: NotamCache): NotamFetcher {
  const { api, database } = needs;
  const subscriptions = new Set<Airport[]>();
  const cells = new Map<string, AnsweredLists[]>();

  async function locationsIn(key: string): Promise<string[]> {
    const bounds = keyBounds(key);
    const box = withinBands(bounds);
    const rows = await database.all<{ faaId: string }>(
      `SELECT DISTINCT faaId FROM airports WHERE ${box.sql} AND lat <= ? AND isPublic = ?
         AND country = 'US' AND faaId IS NOT NULL ORDER BY faaId`,
      [...box.values, bounds.north, Number(!key.endsWith(PRIVATE))],
    );
    return rows.map(({ faaId }) => faaId);
  }

  function store(airports: Airport[], answers: AnsweredLists[]): void {
    const wanted = new Set(airports.map(notamLocation));
    cache.addAnswers(
      answers.map(({ locations, answer }) => ({
        locations: locations.filter((location) => wanted.has(location)),
        answer,
      })),
    );
  }

  const isWhole = (answer: Answer<Notam>): boolean => !feedState(answer, 'notams').failing;
  const fetcher = createFetcher<AnsweredLists[]>(needs, {
    refreshMs: 10 * MINUTE_MS,
    fetch: async (key) =>
      Promise.all(
        inBatches(await locationsIn(key), MAX_IDS_PER_REQUEST).map(async (locations) => ({
          locations,
          answer: await api.fetchNotams(locations),
        })),
      ),
    keep(answers) {
      for (const [key, lists] of answers) keepRecent(cells, key, lists, CELLS_IN_MEMORY);
      store(
        [...subscriptions].flat(),
        answers.flatMap(([, lists]) => lists),
      );
    },
    isWhole: (lists) => lists.every(({ answer }) => isWhole(answer)),
  });

  return {
    ...fetcher,
    keepFor(airports) {
      const subscription = [...airports];
      subscriptions.add(subscription);
      const keys = [...new Set(airports.flatMap((airport) => notamCell(airport) ?? []))];
      store(
        airports,
        keys.flatMap((key) => cells.get(key) ?? []),
      );
      const lists = cache.store.getState();
      const unlisted = airports.filter((airport) => !lists.has(notamLocation(airport) ?? ''));
      fetcher.expire(
        unlisted.flatMap((airport) => notamCell(airport) ?? []).filter((key) => !cells.has(key)),
      );
      return () => void subscriptions.delete(subscription);
    },
  };
}
