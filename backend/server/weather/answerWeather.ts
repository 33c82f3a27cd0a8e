import { z } from 'zod';
import { NM_PER_DEGREE_OF_LATITUDE } from '@/constants/units';
import { PIREP_RADIUS_NM } from '@/constants/weather';
import type { Bounds, LatLon } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { boundsAround, boundsContain, boundsOverlap } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
import { groupBy } from '@/utils/groupBy';
import { modelWindsReport } from '@/utils/weather/windsAloft';
import type { Feeds } from '../feeds/createFeeds';
import { derived } from '../feeds/feed';
import type { FeedAnswer } from '../feeds/feedRoute';
import { bboxSchema, idList, parseQuery } from '../feeds/query';
import { readModelForecast } from './modelWinds';

const querySchema = z
  .object({ station: idList('station').optional(), bbox: bboxSchema.optional() })
  .refine(({ station, bbox }) => !station !== !bbox, 'Give either station or bbox');

interface Station {
  id: string;
  place: LatLon | null;
  /** Its METAR and its TAF. */
  reports: WeatherReport[];
}

/** NOAA places a station up to 11 nm from its airport, which may lie across the edge of a box. */
const STATION_SLACK_NM = 15;

const isNear = (a: LatLon, b: LatLon): boolean =>
  Math.abs(a.lat - b.lat) * NM_PER_DEGREE_OF_LATITUDE <= PIREP_RADIUS_NM &&
  distanceNm(a, b) <= PIREP_RADIUS_NM;

/** The station nearest to the middle of each degree square, as winds aloft vary little within one. */
function onePerDegree(stations: Station[], bounds: Bounds): Station[] {
  const inside = stations.flatMap((station) => {
    const { place } = station;
    if (!place || !boundsContain(bounds, place)) return [];
    const middle = { lat: Math.floor(place.lat) + 0.5, lon: Math.floor(place.lon) + 0.5 };
    return { station, square: `${middle.lat} ${middle.lon}`, offNm: distanceNm(middle, place) };
  });
  inside.sort((a, b) => a.offNm - b.offNm);
  return [...groupBy(inside, ({ square }) => square).values()].map(([{ station }]) => station);
}

/** `GET /wx?station=` and `GET /wx?bbox=` */
export function answerWeather(feeds: Feeds): (query: unknown) => FeedAnswer<WeatherReport> {
  const [metars, tafs] = [feeds.metars, feeds.tafs].map((feed) =>
    derived(feed, (reports) => groupBy(reports, (report) => report.stationId)),
  );
  const forecasts = derived(feeds.winds, (files) =>
    files.map(({ grib }) => readModelForecast(Buffer.from(grib, 'base64'))),
  );

  function stationOf(id: string): Station {
    const reports = [...(metars().get(id) ?? []), ...(tafs().get(id) ?? [])];
    return { id, reports, place: reports.find((report) => report.place)?.place ?? null };
  }

  function windsAt({ id: stationId, place }: Station): WeatherReport[] {
    if (!place) return [];
    const confirmedAt = feeds.winds.snapshot().confirmedAt ?? 0;
    return forecasts().flatMap(({ runAt, validAt, windsAt: read }) => {
      const winds = read(place);
      return winds.length === 0
        ? []
        : modelWindsReport({ stationId, place, runAt, validAt, confirmedAt, winds });
    });
  }

  const pirepsWhere = (isWanted: (place: LatLon) => boolean): WeatherReport[] =>
    feeds.pireps.snapshot().items.filter(({ place }) => place && isWanted(place));

  function reportsOf(ids: string[]): WeatherReport[] {
    const stations = ids.map(stationOf);
    return [
      ...stations.flatMap((station) => [...station.reports, ...windsAt(station)]),
      ...pirepsWhere((spot) => stations.some(({ place }) => place && isNear(place, spot))),
    ];
  }

  /** A station that NOAA does not place is in every box. */
  function reportsIn(bounds: Bounds): WeatherReport[] {
    const isInside = ([, [{ place }]]: [string, WeatherReport[]]): boolean =>
      !place ||
      (place.lat > bounds.south - 1 &&
        place.lat < bounds.north + 1 &&
        boundsOverlap(bounds, boundsAround(place, STATION_SLACK_NM)));
    const tafsAlone = [...tafs()].filter(([id]) => !metars().has(id));
    const stations = [...metars(), ...tafsAlone].filter(isInside).map(([id]) => stationOf(id));
    return [
      ...stations.flatMap(({ reports }) => reports),
      ...onePerDegree(stations, bounds).flatMap(windsAt),
      ...pirepsWhere((place) => boundsContain(bounds, place)),
    ];
  }

  return (query) => {
    const { bbox, station = [] } = parseQuery(querySchema, query);
    return { items: bbox ? reportsIn(bbox) : reportsOf(station) };
  };
}
