import { EARTH_RADIUS_NM } from '@/constants/units';
import type { AirportListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import { boundsAround } from '@/utils/bounds';
import { clamp } from '@/utils/clamp';
import { distanceNm } from '@/utils/geodesy';
import { unitVector, withinBands, type SqlCondition } from '@/utils/spatialIndex';
import type { Query } from '../database/databaseService';
import { selectAirports } from './airportRows';

const FIRST_RADIUS_NM = 35;
const HALF_THE_EARTH_NM = Math.PI * EARTH_RADIUS_NM;

export function nearestFirst<Place extends LatLon>(from: LatLon, places: Place[]): Place[] {
  return places
    .map((place) => ({ place, nm: distanceNm(from, place) }))
    .sort((a, b) => a.nm - b.nm)
    .map(({ place }) => place);
}

/** Widens a circle until it holds enough, so the cost follows the count and not the table's size. */
export async function selectNearest(
  query: Query,
  place: LatLon,
  count: number,
  wanted: SqlCondition,
): Promise<AirportListing[]> {
  for (let radiusNm = FIRST_RADIUS_NM; ;) {
    const isEverywhere = radiusNm >= HALF_THE_EARTH_NM;
    const box = withinBands(boundsAround(place, radiusNm));
    const leastCloseness = isEverywhere ? -2 : Math.cos(radiusNm / EARTH_RADIUS_NM);
    const [{ found, ids }] = await query<{ found: number; ids: string | null }>(
      `SELECT count(*) AS found, group_concat(id) AS ids FROM (
         SELECT id, x * ? + y * ? + z * ? AS closeness FROM airports INDEXED BY airportsByPlace
         WHERE ${box.sql} AND closeness >= ? AND ${wanted.sql} ORDER BY closeness DESC LIMIT ?)`,
      [...unitVector(place), ...box.values, leastCloseness, ...wanted.values, count],
    );
    if (found >= count || isEverywhere) {
      return nearestFirst(place, await selectAirports(query, `id IN (${ids ?? ''})`));
    }
    // The count grows with the area. A fifth more makes one further try usually enough.
    radiusNm *= clamp(1.2 * Math.sqrt(count / found), 1.3, 3);
  }
}
