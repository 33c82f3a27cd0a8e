import { MINUTE_MS } from '@/constants/units';
import type { Bounds, LatLon } from '@/models/geo';
import type { Ports } from '@/models/ports';
import {
  MAX_IDS_PER_REQUEST,
  type Notam,
  type WeatherApi,
  type WeatherReport,
} from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { boundsAround } from '@/utils/bounds';
import { reportKey } from '@/utils/weather/merge';
import type { DatabaseService } from '../database/databaseService';
import { createFetcher, type Fetcher } from './fetcher';
import { hold } from './heldNotam';
import { createNotamCache, type NotamLists } from './notamCache';
import { placeOf } from './placeReports';
import { followFlight, planBriefing, type PrefetchNeeds } from './prefetch';
import { createReportCache, type Reports } from './reportCache';
import { checkTfrs, type TfrCheck } from './selectors';
import { createTfrCache, type TfrState } from './tfrCache';
import { pointsAlong, wholeDegrees } from './tfrCoverage';

export type { TfrCheck };

/** Where ADS-B hands in what it hears. Repeats are cheap, and confirm what is held. */
export interface WeatherIntake {
  receiveReport(report: WeatherReport): void;
  receiveNotam(notam: Notam): void;
  cancelNotam(id: string): void;
}

export interface WeatherService extends WeatherIntake {
  reportStore: Readable<Reports>;
  notamStore: Readable<NotamLists>;
  tfrStore: Readable<TfrState>;
  /** Their keys are station ids, NOTAM locations and `areaKey`s. */
  fetchers: Record<'stations' | 'notams' | 'tfrs', Fetcher>;
  tfrsAlong(route: LatLon[]): TfrCheck;
  /** Fetches TFRs, weather and NOTAMs for the way. It never rejects. */
  refreshAlong(route: LatLon[]): Promise<void>;
}

interface Needs extends PrefetchNeeds, Pick<Ports, 'clock' | 'handset' | 'keyValues' | 'network'> {
  api: WeatherApi;
  database: Pick<DatabaseService, 'store' | 'all'>;
}

const CORRIDOR_NM = 25;

export const areaKey = (bounds: Bounds): string => JSON.stringify(wholeDegrees(bounds));

export function createWeatherService(needs: Needs): WeatherService {
  const { api, airports, clock, database } = needs;
  const reports = createReportCache(needs);
  const notams = createNotamCache(needs);
  const tfrs = createTfrCache(needs);

  const fetchers = {
    stations: createFetcher(needs, {
      refreshMs: 5 * MINUTE_MS,
      keysPerRequest: MAX_IDS_PER_REQUEST,
      async request(ids) {
        const { items, confirmedAt } = await api.fetchWeather(ids);
        reports.add(items);
        if (items.length === 0 && !confirmedAt.metars)
          throw new Error('Weather is unavailable from the server');
      },
    }),
    notams: createFetcher(needs, {
      refreshMs: 10 * MINUTE_MS,
      keysPerRequest: MAX_IDS_PER_REQUEST,
      async request(locations) {
        const answer = await api.fetchNotams(locations);
        if (answer.confirmedAt.notams || answer.items.length > 0)
          notams.addAnswer(locations, answer);
        if (!answer.confirmedAt.notams) throw new Error('NOTAMs are unavailable from the server');
      },
    }),
    tfrs: createFetcher(needs, {
      refreshMs: 5 * MINUTE_MS,
      keysPerRequest: 1,
      async request([key]) {
        const bounds: Bounds = JSON.parse(key);
        const answer = await api.fetchTfrs(bounds);
        tfrs.addAnswer(bounds, answer);
        if (!answer.confirmedAt.tfrs) throw new Error('TFRs are unavailable from the server');
      },
    }),
  };

  followFlight(needs, ({ stations, locations, area }) => {
    const wishes = [
      fetchers.stations.want(stations),
      fetchers.notams.want(locations),
      fetchers.tfrs.want([areaKey(area)]),
    ];
    return () => wishes.forEach((letGo) => letGo());
  });

  return {
    reportStore: reports.store,
    notamStore: notams.store,
    tfrStore: tfrs.store,
    fetchers,

    receiveReport(report) {
      const needsPlace = (report.kind === 'pirep' || report.kind === 'winds') && !report.place;
      if (!needsPlace || reports.store.getState().get(reportKey(report))?.place)
        return reports.hear(report);
      placeOf(database.all, report).then(
        (place) => reports.hear({ ...report, place }),
        () => reports.hear(report),
      );
    },
    receiveNotam: (notam) => (notam.isTfr ? tfrs : notams).hear(hold(notam, clock.now())),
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
      const { stations, locations, area } = await planBriefing(airports, route);
      await Promise.all([
        fetchers.stations.refresh(stations),
        fetchers.notams.refresh(locations),
        fetchers.tfrs.refresh([areaKey(area)]),
      ]);
    },
  };
}
