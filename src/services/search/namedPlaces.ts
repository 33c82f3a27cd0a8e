import type { AirportListing, Waypoint, WaypointListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { SearchResult } from '@/models/search';
import { distanceNm } from '@/utils/geodesy';
import { searchWords } from '@/utils/searchWords';
import { selectAirports, selectWaypoints } from '../airports/airportRows';
import { nearestFirst } from '../airports/nearestQuery';
import type { Query } from '../database/databaseService';
import { after, allOf, bestAirports, limitsOf } from './airportMatches';
import { guessesOf, identsOf, readingsOf, type Reading } from './readings';
import { airportResult, waypointResult } from './results';

const MOST_AIRPORTS = 20;
const MOST_WAYPOINTS = 5;
const MOST_WORDS = 8;
const MOST_READINGS = 32;
const BESIDE_NM = 10;
// A fix's `type` lists the charts that print it.
const NAVAID_TYPE = "iif(kind = 'navaid', coalesce(type, ''), '')";

const waypointTypeOf = ({ kind }: Reading): string | null =>
  kind && 'waypoints' in kind ? kind.waypoints : null;

async function airportsByIdent(
  query: Query,
  reading: Reading,
  idents: string[],
): Promise<AirportListing[]> {
  if (idents.length === 0) return [];
  const list = `(${idents.map(() => '?').join()})`;
  const { sql, values } = allOf([
    {
      sql: `(ident IN ${list} OR icaoId IN ${list} OR weatherStationId IN ${list})`,
      values: [...idents, ...idents, ...idents],
    },
    ...limitsOf(reading),
  ]);
  return selectAirports(query, `${sql} ORDER BY ident = ? DESC`, [...values, idents[0]]);
}

/** Public fields, and then the rest while there is room. */
async function airportsByName(
  query: Query,
  readings: Reading[],
  from: LatLon,
): Promise<AirportListing[][]> {
  const best = (
    tried: Reading[],
    isOpenToPublic: 0 | 1,
    count: number,
  ): Promise<AirportListing[]> =>
    bestAirports(query, count > 0 ? tried.slice(0, MOST_READINGS) : [], {
      from,
      isOpenToPublic,
      count,
    });
  const open = await best(readings, 1, MOST_AIRPORTS);
  const rest = await best(readings, 0, MOST_AIRPORTS - open.length);
  if (open.some(({ faaId, icaoId }) => faaId ?? icaoId)) return [open, rest];
  return [
    [...(await best(readings.flatMap(guessesOf), 1, MOST_AIRPORTS - open.length)), ...open],
    rest,
  ];
}

/** Those whose identifier or name begins with the words, nearest first. */
async function waypointsOf(
  query: Query,
  reading: Reading,
  from: LatLon,
): Promise<WaypointListing[]> {
  const code = reading.words.join(' ');
  const values = [code, after(code), waypointTypeOf(reading) ?? '%', MOST_WAYPOINTS];
  const by = (column: string): Promise<WaypointListing[]> =>
    selectWaypoints(
      query,
      `${column} >= ? AND ${column} < ? AND ${NAVAID_TYPE} LIKE ? ORDER BY ${column} LIMIT ?`,
      values,
    );
  const found = await Promise.all([
    reading.words.length === 1 ? by('ident') : [],
    by('name COLLATE NOCASE'),
  ]);
  return nearestFirst(from, found.flat()).sort(
    (a, b) => Number(b.ident === code) - Number(a.ident === code),
  );
}

/** "Maui" is no airport's name or town, but it is the name of the VOR at Kahului. */
async function airportsBeside(query: Query, waypoints: Waypoint[]): Promise<AirportListing[]> {
  const navaids = waypoints.filter(({ kind }) => kind === 'navaid');
  const namesakes = await airportsByIdent(
    query,
    { words: [] },
    navaids.map(({ ident }) => ident),
  );
  return namesakes.filter((airport) =>
    navaids.some((navaid) => distanceNm(airport, navaid) <= BESIDE_NM),
  );
}

/** Exact identifiers and the kind asked for, then public fields, similar waypoints and the rest. */
export async function findNamedPlaces(
  query: Query,
  text: string,
  from: LatLon,
): Promise<SearchResult[]> {
  const words = searchWords(text).slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const [typed, ...others] = readingsOf(words);
  const ofFields = others.filter((reading) => waypointTypeOf(reading) === null);
  const ofWaypoints = others.filter((reading) => !ofFields.includes(reading));
  const [exact, exactOfKind, [open, rest], waypoints, waypointsOfKind] = await Promise.all([
    // Some foreign identifiers have a hyphen.
    airportsByIdent(query, typed, [text.trim().toUpperCase(), ...identsOf(typed)]),
    Promise.all(
      ofFields.map((each) => airportsByIdent(query, each, each.kind ? identsOf(each) : [])),
    ),
    airportsByName(query, [typed, ...ofFields], from),
    waypointsOf(query, typed, from),
    Promise.all(ofWaypoints.map((reading) => waypointsOf(query, reading, from))),
  ]);
  const code = words.join(' ');
  // MIAMI is also a fix, but few who type it mean that.
  const isTown = open.length > 0 && searchWords(`${open[0].name} ${open[0].city}`).includes(code);
  const named = waypoints.filter(
    ({ ident, kind }) => ident === code && !(isTown && kind === 'fix'),
  );
  const fields = open.length > 0 ? open : await airportsBeside(query, waypoints);
  const results = [
    ...exact.concat(...exactOfKind).map(airportResult),
    ...waypointsOfKind.flat().concat(named).map(waypointResult),
    ...fields.map(airportResult),
    ...waypoints.map(waypointResult),
    ...rest.map(airportResult),
  ];
  // Drops duplicates. Each result keeps the place where it first came.
  return [...new Map(results.map((result) => [result.title + result.detail, result])).values()];
}

/** One result, or none if it is no longer listed. Navaids share identifiers, hence `near`. */
export async function findAgain(
  query: Query,
  { kind, ident }: Pick<Waypoint, 'kind' | 'ident'>,
  near: LatLon,
): Promise<SearchResult[]> {
  if (kind === 'airport')
    return (await selectAirports(query, 'ident = ?', [ident])).map(airportResult);
  const namesakes = await selectWaypoints(query, 'ident = ? AND kind = ?', [ident, kind]);
  return nearestFirst(near, namesakes).slice(0, 1).map(waypointResult);
}
