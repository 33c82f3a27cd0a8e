import type { WaypointListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { SearchAnswer, SearchResult } from '@/models/search';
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

export interface Radial {
  ident: string;
  degrees: number;
  nm: number;
}

/** For text in capitals. */
export function parseRadial(text: string): Radial | null {
  const match = FILED.exec(text) ?? SET_OFF.exec(text);
  return match && { ident: match[1], degrees: Number(match[2]), nm: Number(match[3]) };
}

export function radialResult(station: WaypointListing, { degrees, nm }: Radial): SearchResult {
  return placeResult(
    'position',
    destination(station, trueDeg(degrees + station.stationVariationDeg!), nm),
    `${station.ident} ${formatBearing(degrees)}/${nm}`,
    `${nm} nm out on that radial of ${station.name} ${station.type}`,
  );
}

/** Null for text that is not a radial and distance from a known VOR. */
export async function findRadialFix(
  query: Query,
  typed: string,
  from: LatLon,
): Promise<SearchAnswer | null> {
  const radial = parseRadial(typed.trim().toUpperCase());
  if (!radial) return null;
  const stations = await selectWaypoints(query, 'ident = ? AND stationVariationDeg IS NOT NULL', [
    radial.ident,
  ]);
  if (stations.length === 0) return null;

  if (radial.degrees > 360) {
    const advice = 'A radial is from 001 to 360, as in SEA270010 for 10 nm out on the 270 radial.';
    return { results: [], problem: { title: 'Not a valid radial', advice } };
  }
  const results = nearestFirst(from, stations).map((station) => radialResult(station, radial));
  return { results, problem: null };
}
