import { MINUTE_MS } from '@/constants/units';
import { TFR_RADIUS_NM } from '@/constants/weather';
import type { AdvisoryApi } from '@/models/advisories';
import type { Airport } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Ports } from '@/models/ports';
import { ADVISORY_FEEDS, REPORT_FEEDS, type WeatherApi } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { boundsAround } from '@/utils/bounds';
import { pointsAlong } from '@/utils/pointsAlong';
import type { TimedPlace } from '@/utils/timedPath';
import type { DatabaseService } from '../database/databaseService';
import { createAdsbIntake, type WeatherIntake } from './adsbIntake';
import { type AdsbState, createAdsbReception } from './adsbReception';
import { type AdvisoryState, createAdvisoryCache } from './advisories/advisoryCache';
import { type AdvisoriesAlong, advisoriesAlong } from './advisories/advisorySelectors';
import { boxAlong, cellsAlong, keyBounds, NOTAM_GRID, WEATHER_GRID } from './coarseAreas';
import { feedState } from './coverage';
import { createFetcher, type Fetcher } from './fetcher';
import { createNotamCache, type NotamLists } from './notamCache';
import { createNotamFetcher, type NotamFetcher } from './notamFetcher';
import { airportsAlong, followFlight, type PrefetchNeeds } from './prefetch';
import { createReportCache, type Reports } from './reportCache';
import { checkTfrs, type TfrCheck } from './selectors';
import { type AreasByFeed, createSourceAreas } from './sourceAreas';
import { createTfrCache, type TfrState } from './tfrCache';

export type { TfrCheck };

/** The one key of the advisories' fetcher, since the whole country comes at once. */
export const EVERYWHERE = 'everywhere';

export interface WeatherService extends WeatherIntake {
  reportStore: Readable<Reports>;
  /** Where each of `REPORT_FEEDS` has been checked, for `checkAreas`. */
  sourceStore: Readable<AreasByFeed>;
  notamStore: Readable<NotamLists>;
  tfrStore: Readable<TfrState>;
  advisoryStore: Readable<AdvisoryState>;
  adsbStore: Readable<AdsbState>;
  /** Their keys are coarse areas. */
  fetchers: { stations: Fetcher; notams: NotamFetcher; tfrs: Fetcher; advisories: Fetcher };
  tfrsAlong(route: LatLon[]): TfrCheck;
  /** What a path meets at the times that it gives. A null altitude is any. */
  advisoriesAlong(path: TimedPlace[], altitudeFt: number | null): AdvisoriesAlong;
  /** Fetches TFRs, weather, advisories and NOTAMs for the way. It never rejects. */
  refreshAlong(route: LatLon[]): Promise<void>;
}

interface Needs extends PrefetchNeeds, Pick<Ports, 'clock' | 'handset' | 'keyValues' | 'network'> {
  api: WeatherApi & AdvisoryApi;
  database: Pick<DatabaseService, 'store' | 'all'>;
}

const CORRIDOR_NM = 25;

export function createWeatherService(needs: Needs): WeatherService {
  const { api, airports, clock } = needs;
  const reports = createReportCache(needs);
  const sources = createSourceAreas(needs);
  const notams = createNotamCache(needs);
  const tfrs = createTfrCache(needs);
  const advisories = createAdvisoryCache(needs);
  const reception = createAdsbReception(clock);

  const fetchers = {
    stations: createFetcher(needs, {
      refreshMs: 5 * MINUTE_MS,
      fetch: (key) => api.fetchWeather(keyBounds(key)),
      keep(answers) {
        reports.add(answers.flatMap(([, { items }]) => items));
        sources.add(REPORT_FEEDS, answers);
      },
      isWhole: (answer) => !REPORT_FEEDS.some((feed) => feedState(answer, feed).failing),
    }),
    notams: createNotamFetcher(needs, notams),
    tfrs: createFetcher(needs, {
      refreshMs: 5 * MINUTE_MS,
      fetch: (key) => api.fetchTfrs(keyBounds(key)),
      keep: (answers) => answers.forEach(([key, answer]) => tfrs.addAnswer(keyBounds(key), answer)),
      isWhole: (answer) => !feedState(answer, 'tfrs').failing,
    }),
    advisories: createFetcher(needs, {
      refreshMs: 5 * MINUTE_MS,
      fetch: () => api.fetchAdvisories(),
      keep: ([[, answer]]) => advisories.addAnswer(answer),
      isWhole: (answer) => !ADVISORY_FEEDS.some((feed) => feedState(answer, feed).failing),
    }),
  };

  /** With no airports there is no database, and stations cannot be shown. */
  const keysAlong = (route: LatLon[], found: Airport[]): [Fetcher, string[]][] => [
    [fetchers.stations, found.length > 0 ? cellsAlong(WEATHER_GRID, route) : []],
    [fetchers.notams, found.length > 0 ? cellsAlong(NOTAM_GRID, route) : []],
    [fetchers.tfrs, [boxAlong(route, TFR_RADIUS_NM)]],
    [fetchers.advisories, [EVERYWHERE]],
  ];

  followFlight(needs, (route, found) => {
    const subscriptions = keysAlong(route, found).map(([fetcher, keys]) => fetcher.want(keys));
    subscriptions.push(fetchers.notams.keepFor(found));
    return () => subscriptions.forEach((cancel) => cancel());
  });

  return {
    ...createAdsbIntake(needs, { reports, notams, tfrs, advisories, reception }),
    reportStore: reports.store,
    sourceStore: sources.store,
    notamStore: notams.store,
    tfrStore: tfrs.store,
    advisoryStore: advisories.store,
    adsbStore: reception.store,
    fetchers,

    advisoriesAlong: (path, altitudeFt) =>
      advisoriesAlong(advisories.store.getState(), path, altitudeFt, clock.now()),
    tfrsAlong(route) {
      const boxes = pointsAlong(route, CORRIDOR_NM).map((point) =>
        boundsAround(point, CORRIDOR_NM),
      );
      return checkTfrs(tfrs.store.getState(), boxes, clock.now());
    },
    async refreshAlong(route) {
      if (route.length === 0) return;
      const found = await airportsAlong(airports, route);
      const letGo = fetchers.notams.keepFor(found);
      await Promise.all(keysAlong(route, found).map(([fetcher, keys]) => fetcher.refresh(keys)));
      letGo();
    },
  };
}
