import type { LatLon } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { trueDeg } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import { variationDeg } from '@/utils/magnetic';
import { decodePirep, pirepLocation } from '@/utils/weather/pirep';
import { selectAirports, selectWaypoints } from '../airports/airportRows';
import type { Query } from '../database/databaseService';

type NamedPoint = LatLon & { stationVariationDeg?: number | null };

/** A VOR comes before an airport of the same name, as radials are measured from it. */
async function findPoint(query: Query, ident: string): Promise<NamedPoint | undefined> {
  const [vor] = await selectWaypoints(query, "ident = ? AND type LIKE 'VOR%'", [ident]);
  return vor ?? (await selectAirports(query, 'ident = ? OR icaoId = ?', [ident, ident]))[0];
}

/** ADS-B gives a PIREP or winds aloft no position, so the database is asked. Null if it cannot tell. */
export async function placeOf(query: Query, report: WeatherReport): Promise<LatLon | null> {
  const over = report.kind === 'pirep' ? decodePirep(report.raw).fields.OV : report.stationId;
  const location = pirepLocation(over ?? '');
  if (!location || 'lat' in location) return location;

  const point = await findPoint(query, location.ident);
  if (!point) return null;
  const variation = point.stationVariationDeg ?? variationDeg(point, Date.parse(report.fetchedAt));
  return destination(point, trueDeg(location.bearingDeg + variation), location.distanceNm);
}
