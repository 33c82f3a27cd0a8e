import { z } from 'zod';
import { LONGEST_QUERY } from '@/constants/search';
import { ApiError } from '@/models/apiError';
import type { LatLon } from '@/models/geo';
import type { GeocodeApi } from '@/models/geocode';
import type { Ports } from '@/models/ports';
import { searchResultSchema, type SearchAnswer, type SearchResult } from '@/models/search';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { formatLatLon } from '@/utils/format';
import { mercator } from '@/utils/mercator';
import type { ActivePointService } from '../activePoint/activePointService';
import type { DatabaseService } from '../database/databaseService';
import type { MapService } from '../map/mapService';
import type { OwnshipService } from '../ownship/ownshipService';
import { parseCoordinates } from './coordinates';
import { findAgain, findNamedPlaces } from './namedPlaces';
import { findRadialFix } from './radial';
import { placeResult } from './results';

const MOST_RECENTS = 12;

const NOT_A_COORDINATE = {
  title: 'Not a valid coordinate',
  advice:
    'Latitude goes to 90, longitude to 180 and minutes to 59.99. Try 37.62, -122.37 or N37 37.1 W122 22.5.',
};
const TOO_LONG = {
  title: 'That is too long',
  advice: `Search takes up to ${LONGEST_QUERY} characters.`,
};

export interface SearchService {
  recents: Readable<{ results: SearchResult[] }>;
  /** As the database has them today, since a field may have closed or a fix moved. */
  refresh(results: SearchResult[]): Promise<SearchResult[]>;
  /** Offline. Rejects if the text needs the database and that cannot be read. */
  find(text: string): Promise<SearchAnswer>;
  /** Sends the text to our backend. Rejects with a message fit to show. */
  findAddress(text: string): Promise<SearchResult[]>;
  remember(result: SearchResult): void;
  forgetRecents(): void;
  /** Centres the map on it and makes it the active point. */
  goTo(result: SearchResult): void;
}

interface Needs extends Pick<Ports, 'keyValues'> {
  api: GeocodeApi;
  database: Pick<DatabaseService, 'read'>;
  ownship: Pick<OwnshipService, 'store'>;
  map: Pick<MapService, 'view' | 'focusOn' | 'closeCard'>;
  activePoint: Pick<ActivePointService, 'set'>;
}

const FORMAT = {
  key: 'search.recents',
  version: 1,
  schema: z.object({ results: z.array(searchResultSchema) }),
};

export function createSearchService({
  keyValues,
  api,
  database,
  ownship,
  map,
  activePoint,
}: Needs): SearchService {
  const recents = createStoredStore(keyValues, FORMAT, { results: [] });
  const here = (): LatLon =>
    ownship.store.getState().position ?? mercator.toGround(map.view.getState().camera);

  async function asOfToday(result: SearchResult): Promise<SearchResult[]> {
    const { waypoint } = result.point;
    return waypoint ? database.read((query) => findAgain(query, waypoint, result.point)) : [result];
  }

  function remember(result: SearchResult): void {
    const others = recents
      .getState()
      .results.filter(({ kind, title }) => kind !== result.kind || title !== result.title);
    recents.setState({ results: [result, ...others].slice(0, MOST_RECENTS) });
  }

  return {
    recents,
    remember,
    refresh: async (results) => (await Promise.all(results.map(asOfToday))).flat(),
    forgetRecents: () => recents.setState({ results: [] }),

    async find(text) {
      if (text.length > LONGEST_QUERY) return { results: [], problem: TOO_LONG };
      const place = parseCoordinates(text);
      if (place === 'invalid') return { results: [], problem: NOT_A_COORDINATE };
      if (place) {
        const decimal = `${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`;
        return {
          results: [placeResult('position', place, formatLatLon(place), decimal)],
          problem: null,
        };
      }
      return database.read(
        async (query) =>
          (await findRadialFix(query, text, here())) ?? {
            results: await findNamedPlaces(query, text, here()),
            problem: null,
          },
      );
    },

    async findAddress(text) {
      const found = await api.geocode(text.trim()).catch((error: unknown) => {
        const hasNoIndex = error instanceof ApiError && error.status === 503;
        throw hasNoIndex ? new Error('The server is not offering address search') : error;
      });
      return found.map((place) => placeResult('address', place, place.label, formatLatLon(place)));
    },

    goTo(result) {
      remember(result);
      activePoint.set(result.point);
      map.closeCard();
      map.focusOn({ place: result.point });
    },
  };
}
