import type { AdvisoryApi } from '@/models/advisories';
import { ApiError } from '@/models/apiError';
import type { RadarApi } from '@/models/radar';
import {
  ADVISORY_FEEDS,
  type Answer,
  type FeedName,
  REPORT_FEEDS,
  type WeatherApi,
} from '@/models/weather';
import type { AirportService } from '@/services/airports/airportService';
import { boundsCentre, boundsContain } from '@/utils/bounds';
import { toInstant } from '@/utils/weather/reportTime';
import { mayTouch } from '@/utils/weather/tfrAreas';
import { phaseStartMs, SCRIPT_MS } from '../flight/scriptedFlight';
import type { DevWorld } from '../world';
import { sampleAdvisories } from './weather/advisories';
import { sampleNotams } from './weather/notams';
import { sampleReports } from './weather/reports';
import { sampleRadarPiece, sampleRadarTimes } from './weather/showers';
import { sampleTfrs } from './weather/tfrs';

const LATENCY_MS = 150;

/** More than any cell has. */
const MOST_STATIONS = 150;

/** Samples dated from the dev clock. The airports give them real places and runways. */
export function createFakeWeatherApi(
  { clock, controls, scriptMs }: Pick<DevWorld, 'clock' | 'controls' | 'scriptMs'>,
  airports: () => Pick<AirportService, 'details' | 'nearest'>,
): WeatherApi & AdvisoryApi & RadarApi {
  async function answer<Item>(
    feeds: readonly FeedName[],
    itemsAt: (now: number) => Item[] | Promise<Item[]>,
  ): Promise<Answer<Item>> {
    await new Promise<void>((resolve) => clock.after(LATENCY_MS, resolve));
    if (!controls.getState().online) throw new ApiError('unreachable');
    const now = clock.now();
    const confirmedAt = Object.fromEntries(feeds.map((feed) => [feed, toInstant(now)]));
    return { items: await itemsAt(now), confirmedAt, failing: [] };
  }

  return {
    fetchWeather: (bounds) =>
      answer(REPORT_FEEDS, async (now) => {
        const near = await airports().nearest(boundsCentre(bounds), MOST_STATIONS, {
          withWeather: true,
        });
        const hasFrontCome = scriptMs() % SCRIPT_MS >= phaseStartMs('Mountains');
        return near
          .filter((airport) => boundsContain(bounds, airport))
          .flatMap((airport) => sampleReports(airport, now, hasFrontCome));
      }),
    fetchAdvisories: () => answer(ADVISORY_FEEDS, sampleAdvisories),
    fetchRadarTimes: () => answer(['radar'], (now) => sampleRadarTimes(now).map(toInstant)),
    fetchRadarPiece: async (at, piece) =>
      (await answer([], () => sampleRadarPiece(Date.parse(at), piece))).items,
    fetchTfrs: (bounds) =>
      answer(['tfrs', 'notams'], (now) => sampleTfrs(now).filter((tfr) => mayTouch(tfr, bounds))),
    fetchNotams: (locations) =>
      answer(['tfrs', 'notams'], async (now) => {
        const found = await Promise.all(locations.map(airports().details));
        return found.flatMap((airport) => (airport ? sampleNotams(airport, now) : []));
      }),
  };
}
