import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import { TFR_RADIUS_NM } from '@/constants/weather';
import type { Airport } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Ports } from '@/models/ports';
import { type Notam, REPORT_FEEDS, type WeatherApi, type WeatherReport } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { boundsAround } from '@/utils/bounds';
import { pointsAlong } from '@/utils/pointsAlong';
import { reportKey } from '@/utils/weather/merge';
import type { DatabaseService } from '../database/databaseService';
import { boxAlong, cellsAlong, keyBounds, NOTAM_GRID, WEATHER_GRID } from './coarseAreas';
import { feedState } from './coverage';
import { createFetcher, type Fetcher } from './fetcher';
import { hold } from './heldNotam';
import { createNotamCache, type NotamLists } from './notamCache';
import { createNotamFetcher, type NotamFetcher } from './notamFetcher';
import { placeOf } from './placeReports';
import { airportsAlong, followFlight, type PrefetchNeeds } from './prefetch';
import { createReportCache, type Reports } from './reportCache';
import { checkTfrs, type TfrCheck } from './selectors';
import { type AreasByFeed, createSourceAreas } from './sourceAreas';
import { createTfrCache, type TfrState } from './tfrCache';

export type { TfrCheck };

/** Where ADS-B hands in what it hears. Repeats are cheap, and confirm what is held. */
export interface WeatherIntake {
  receiveReport(report: WeatherReport): void;
  receiveNotam(notam: Notam): void;
  cancelNotam(id: string): void;
}

export interface WeatherService extends WeatherIntake {
  reportStore: Readable<Reports>;
  /** Where each of `REPORT_FEEDS` has been checked, for `checkAreas`. */
  sourceStore: Readable<AreasByFeed>;
  notamStore: Readable<NotamLists>;
  tfrStore: Readable<TfrState>;
  /** When ADS-B last brought anything, since launch. */
  adsbStore: Readable<{ heardAt: number | null }>;
  /** Their keys are coarse areas. */
  fetchers: { stations: Fetcher; notams: NotamFetcher; tfrs: Fetcher };
  tfrsAlong(route: LatLon[]): TfrCheck;
  /** Fetches TFRs, weather and NOTAMs for the way. It never rejects. */
  refreshAlong(route: LatLon[]): Promise<void>;
}

interface Needs extends PrefetchNeeds, Pick<Ports, 'clock' | 'handset' | 'keyValues' | 'network'> {
  api: WeatherApi;
  database: Pick<DatabaseService, 'store' | 'all'>;
}

const CORRIDOR_NM = 25;
const HEARD_STEP_MS = 20 * SECOND_MS;

export function createWeatherService(needs: Needs): WeatherService {
  const { api, airports, clock, database } = needs;
  const reports = createReportCache(needs);
  const sources = createSourceAreas(needs);
  const notams = createNotamCache(needs);
  const tfrs = createTfrCache(needs);
  const adsbStore = createStore<{ heardAt: number | null }>(() => ({ heardAt: null }));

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
  };

  /** With no airports there is no database, and only TFRs can be shown. */
  const keysAlong = (route: LatLon[], found: Airport[]): [Fetcher, string[]][] => [
    [fetchers.stations, found.length > 0 ? cellsAlong(WEATHER_GRID, route) : []],
    [fetchers.notams, found.length > 0 ? cellsAlong(NOTAM_GRID, route) : []],
    [fetchers.tfrs, [boxAlong(route, TFR_RADIUS_NM)]],
  ];

  followFlight(needs, (route, found) => {
    const wishes = keysAlong(route, found).map(([fetcher, keys]) => fetcher.want(keys));
    wishes.push(fetchers.notams.keepFor(found));
    return () => wishes.forEach((letGo) => letGo());
  });

  function noteHeard(): void {
    const now = clock.now();
    if (Math.abs(now - (adsbStore.getState().heardAt ?? 0)) >= HEARD_STEP_MS)
      adsbStore.setState({ heardAt: now });
  }

  return {
    reportStore: reports.store,
    sourceStore: sources.store,
    notamStore: notams.store,
    tfrStore: tfrs.store,
    adsbStore,
    fetchers,

    receiveReport(report) {
      noteHeard();
      const needsPlace = (report.kind === 'pirep' || report.kind === 'winds') && !report.place;
      if (!needsPlace || reports.store.getState().get(reportKey(report))?.place)
        return reports.hear(report);
      placeOf(database.all, report).then(
        (place) => reports.hear({ ...report, place }),
        () => reports.hear(report),
      );
    },
    receiveNotam(notam) {
      noteHeard();
      (notam.isTfr ? tfrs : notams).hear(hold(notam, clock.now()));
    },
    cancelNotam(id) {
      tfrs.cancel(id);
      notams.cancel(id);
    },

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
