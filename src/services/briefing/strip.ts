import type { Airport } from '@/models/airports';
import type { WeatherReport } from '@/models/weather';
import { groupBy } from '@/utils/groupBy';
import type { Reports } from '../weather/reportCache';
import { stationReport } from '../weather/selectors';
import { dangersOf, lownessOf, type Outlook, outlookAt, worstReading } from './outlook';
import type { Abeam } from './survey';
import { timeAlong, type Trip } from './trip';

/** An airport's weather at the time that it is passed. */
export interface Passing {
  airport: Airport;
  at: number;
  outlook: Outlook;
  /** The latest, whatever its age. */
  metar: WeatherReport | undefined;
}

export type StationPassing = Passing & Omit<Abeam, 'station'>;

const STRETCH_NM = 20;
const MOST_STRETCHES = 12;

/** Every station along the way that has a report. */
export function passStations(
  stations: Abeam[],
  reports: Reports,
  { points, now }: Trip,
): StationPassing[] {
  return stations.flatMap(({ station: airport, ...place }) => {
    const taf = stationReport(reports, airport.weatherStationId, 'taf');
    const metar = stationReport(reports, airport.weatherStationId, 'metar');
    if (!taf && !metar) return [];
    const at = timeAlong(points, place.alongNm);
    return { ...place, airport, at, metar, outlook: outlookAt(taf, metar, at, now) };
  });
}

/** Low weather first, then dangerous weather, then a known category, then a forecast. */
function interestOf({ outlook }: Passing): number {
  const worst = worstReading(outlook);
  if (!worst) return -1;
  const marks = [
    outlook.flatMap(dangersOf).length > 0,
    worst.category !== null,
    outlook[0].kind !== 'observed',
  ];
  return marks.reduce((rank, mark) => 2 * rank + Number(mark), Math.floor(lownessOf(worst)));
}

/** One station for each stretch of the way: its worst, and of several alike the nearest. */
export function thinStations(stations: StationPassing[], lengthNm: number): StationPassing[] {
  const count = Math.min(MOST_STRETCHES, Math.ceil(lengthNm / STRETCH_NM));
  const stretches = groupBy(stations, ({ alongNm }) =>
    Math.min(count - 1, Math.floor((count * alongNm) / lengthNm)),
  );
  return [...stretches.values()].map(
    (stretch) => stretch.sort((a, b) => interestOf(b) - interestOf(a) || a.offNm - b.offNm)[0],
  );
}
