import type { Airport } from '@/models/airports';
import type { WeatherReport } from '@/models/weather';
import { isReportStale } from '@/utils/weather/age';

/** Weather from further away says too little about a field to be shown for it. */
export const BORROW_WITHIN_NM = 30;

/**
 * Whose weather a field shows, of itself and then its neighbors, nearest first: the first with a
 * current METAR, else with any, else the first that has a station at all.
 */
export function reportingField(
  field: Airport,
  neighbors: Airport[],
  metarOf: (stationId: string | null) => WeatherReport | undefined,
  now: number,
): Airport | undefined {
  const stations = [field, ...neighbors].filter(({ weatherStationId }) => weatherStationId);
  const metars = stations.map(({ weatherStationId }) => metarOf(weatherStationId));
  const current = metars.findIndex((metar) => metar && !isReportStale(metar, now));
  return stations[current] ?? stations[metars.findIndex(Boolean)] ?? stations[0];
}
