import { z } from 'zod';
import { PIREP_RADIUS_NM } from '@/constants/weather';
import type { LatLon } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { distanceNm } from '@/utils/geodesy';
import { groupBy } from '@/utils/groupBy';
import { modelWindsReport } from '@/utils/weather/windsAloft';
import type { Feeds } from '../feeds/createFeeds';
import { derived } from '../feeds/feed';
import { idList, parseQuery } from '../feeds/query';
import { readModelForecast } from './modelWinds';

const querySchema = z.object({ station: idList('station') });

const NM_PER_DEGREE_OF_LATITUDE = 60;

const isNear = (a: LatLon, b: LatLon): boolean =>
  Math.abs(a.lat - b.lat) * NM_PER_DEGREE_OF_LATITUDE <= PIREP_RADIUS_NM &&
  distanceNm(a, b) <= PIREP_RADIUS_NM;

/** `GET /wx?station=` */
export function answerWeather(feeds: Feeds): (query: unknown) => WeatherReport[] {
  const [metars, tafs] = [feeds.metars, feeds.tafs].map((feed) =>
    derived(feed, (reports) => groupBy(reports, (report) => report.stationId)),
  );
  const forecasts = derived(feeds.winds, (files) =>
    files.map(({ grib }) => readModelForecast(Buffer.from(grib, 'base64'))),
  );

  function windsAt(stationId: string, place: LatLon): WeatherReport[] {
    const confirmedAt = feeds.winds.snapshot().confirmedAt ?? 0;
    return forecasts().flatMap(({ runAt, validAt, windsAt: read }) => {
      const winds = read(place);
      return winds.length === 0
        ? []
        : modelWindsReport({ stationId, place, runAt, validAt, confirmedAt, winds });
    });
  }

  return (query) => {
    const places: LatLon[] = [];
    const reports = parseQuery(querySchema, query).station.flatMap((stationId) => {
      const own = [...(metars().get(stationId) ?? []), ...(tafs().get(stationId) ?? [])];
      const place = own.find((report) => report.place)?.place;
      if (!place) return own;
      places.push(place);
      return [...own, ...windsAt(stationId, place)];
    });
    const pireps = feeds.pireps
      .snapshot()
      .items.filter(({ place }) => place && places.some((station) => isNear(station, place)));
    return [...reports, ...pireps];
  };
}
