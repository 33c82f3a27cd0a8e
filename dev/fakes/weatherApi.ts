import type { AirportDetails } from '@/models/airports';
import { ApiError } from '@/models/apiError';
import type { WeatherApi } from '@/models/weather';
import { toInstant } from '@/utils/weather/reportTime';
import { mayTouch } from '@/utils/weather/tfrAreas';
import type { DevWorld } from '../world';
import { sampleNotams } from './weather/notams';
import { sampleReports } from './weather/reports';
import { sampleTfrs } from './weather/tfrs';

const LATENCY_MS = 150;

/** Samples dated from the dev clock. `findAirport` gives them real places and runways. */
export function createFakeWeatherApi(
  { clock, controls }: Pick<DevWorld, 'clock' | 'controls'>,
  findAirport: (id: string) => Promise<AirportDetails | null>,
): WeatherApi {
  async function connect(
    ids: string[] = [],
  ): Promise<{ now: number; at: string; airports: AirportDetails[] }> {
    await new Promise<void>((resolve) => clock.after(LATENCY_MS, resolve));
    if (!controls.getState().online) throw new ApiError('unreachable');
    const airports = (await Promise.all(ids.map(findAirport))).filter(
      (airport) => airport !== null,
    );
    return { now: clock.now(), at: toInstant(clock.now()), airports };
  }

  return {
    async fetchWeather(stationIds) {
      const { now, at, airports } = await connect(stationIds);
      return {
        items: airports.flatMap((airport) => sampleReports(airport, now)),
        confirmedAt: { metars: at, tafs: at, pireps: at, winds: at },
      };
    },
    async fetchTfrs(bounds) {
      const { now, at } = await connect();
      return {
        items: sampleTfrs(now).filter((tfr) => mayTouch(tfr, bounds)),
        confirmedAt: { tfrs: at, notams: at },
      };
    },
    async fetchNotams(locations) {
      const { now, at, airports } = await connect(locations);
      return {
        items: airports.flatMap((airport) => sampleNotams(airport, now)),
        confirmedAt: { tfrs: at, notams: at },
      };
    },
  };
}
