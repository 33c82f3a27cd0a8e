import type { LatLon } from '@/models/geo';
import type { SearchAnswer } from '@/models/search';
import { trueDeg } from '@/utils/angles';
import { formatBearing } from '@/utils/format';
import { destination } from '@/utils/geodesy';
import { selectWaypoints } from '../airports/airportRows';
import { nearestFirst } from '../airports/nearestQuery';
import type { Query } from '../database/databaseService';
import { placeResult } from './results';

// As filed, "SEA270010", or with the parts set off: "SEA 270/10", "SEA R-270 10.5 nm".
const FILED = /^([A-Z]{3}) ?(\d{3})(\d{3}(?:\.\d)?)$/;
const SET_OFF = /^([A-Z]{3})[ /]*(?:R-?)?(\d{1,3})[°/ @]+(\d{1,3}(?:\.\d)?) ?(?:NM|DME)?$/;

/** Null for text that is not a radial and distance from a known VOR. */
export async function findRadialFix(
  query: Query,
  typed: string,
  from: LatLon,
): Promise<SearchAnswer | null> {
  const text = typed.trim().toUpperCase();
  const match = FILED.exec(text) ?? SET_OFF.exec(text);
  if (!match) return null;
  const stations = await selectWaypoints(query, 'ident = ? AND stationVariationDeg IS NOT NULL', [
    match[1],
  ]);
  if (stations.length === 0) return null;

  const [radial, nm] = [Number(match[2]), Number(match[3])];
  if (radial > 360) {
    const advice = 'A radial is from 001 to 360, as in SEA270010 for 10 nm out on the 270 radial.';
    return { results: [], problem: { title: 'Not a valid radial', advice } };
  }
  const results = nearestFirst(from, stations).map((station) =>
    placeResult(
      'position',
      destination(station, trueDeg(radial + station.stationVariationDeg!), nm),
      `${station.ident} ${formatBearing(radial)}/${nm}`,
      `${nm} nm out on that radial of ${station.name} ${station.type}`,
    ),
  );
  return { results, problem: null };
}
