import type { AirportListing, Waypoint } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { SearchResult } from '@/models/search';
import { searchWords } from '@/utils/searchWords';
import { unitVector } from '@/utils/spatialIndex';
import { selectAirports, selectWaypoints } from '../airports/airportRows';
import { nearestFirst, selectNearest } from '../airports/nearestQuery';
import type { Query } from '../database/databaseService';
import { airportResult, waypointResult } from './results';

const MOST_AIRPORTS = 20;
const MOST_WAYPOINTS = 5;
const MOST_WORDS = 8;
/** A prefix with this many fields is quicker to find by looking outward than through its index. */
const COMMON = 1000;

// The last character of ASCII, so that every word that begins with the prefix sorts below it.
const after = (prefix: string): string => `${prefix}~`;

const WORD_RANGE = 'airportWords WHERE isOpenToPublic = ? AND word >= ? AND word < ?';

/** The nearest fields that have a word beginning with each of those typed. */
async function airportsWith(
  query: Query,
  words: string[],
  isOpenToPublic: 0 | 1,
  from: LatLon,
  count: number,
): Promise<AirportListing[]> {
  const range = (word: string): (string | number)[] => [isOpenToPublic, word, after(word)];
  const [rarest] = await query<{ word: string; uses: number }>(
    `${words.map(() => `SELECT ? AS word, count(*) AS uses FROM (SELECT 1 FROM ${WORD_RANGE} LIMIT ${COMMON})`).join(' UNION ALL ')} ORDER BY uses LIMIT 1`,
    words.flatMap((word) => [word, ...range(word)]),
  );
  if (rarest.uses === 0) return [];

  const hasAll = words.map(() => 'instr(words, ?)').join(' AND ');
  const prefixes = words.map((word) => ` ${word}`);
  if (rarest.uses === COMMON) {
    const sql = `(isOpen AND isPublic) = ? AND ${hasAll}`;
    return selectNearest(query, from, count, { sql, values: [isOpenToPublic, ...prefixes] });
  }
  const nearest = await selectAirports(
    query,
    `id IN (SELECT id FROM airports WHERE id IN (SELECT airportId FROM ${WORD_RANGE}) AND ${hasAll}
       ORDER BY x * ? + y * ? + z * ? DESC LIMIT ?)`,
    [...range(rarest.word), ...prefixes, ...unitVector(from), count],
  );
  return nearestFirst(from, nearest);
}

/** An exact identifier first, then public fields and then the rest, each nearest first. */
async function findAirports(
  query: Query,
  text: string,
  from: LatLon,
): Promise<{ exact: AirportListing[]; others: AirportListing[] }> {
  const words = searchWords(text).slice(0, MOST_WORDS);
  if (words.length === 0) return { exact: [], others: [] };
  const code = words.join(' ');
  const exact = await selectAirports(
    query,
    'ident IN (?, ?) OR icaoId = ? OR weatherStationId = ? ORDER BY ident = ? DESC',
    [text.trim().toUpperCase(), code, code, code, code],
  );
  // Few names have the word itself, but "Renton airport" is how people ask.
  const named = words.filter(
    (word, index) => index === 0 || !'AIRPORT'.startsWith(word) || word.length < 5,
  );
  const found = await airportsWith(query, named, 1, from, MOST_AIRPORTS);
  if (found.length < MOST_AIRPORTS)
    found.push(...(await airportsWith(query, named, 0, from, MOST_AIRPORTS - found.length)));
  return {
    exact,
    others: found.filter(({ ident }) => !exact.some((same) => same.ident === ident)),
  };
}

export async function findNamedPlaces(
  query: Query,
  text: string,
  from: LatLon,
): Promise<SearchResult[]> {
  const code = searchWords(text).join(' ');
  if (code === '') return [];
  const range = [code, after(code), MOST_WAYPOINTS];
  const [airports, byIdent, byName] = await Promise.all([
    findAirports(query, text, from),
    selectWaypoints(query, 'ident >= ? AND ident < ? ORDER BY ident LIMIT ?', range),
    selectWaypoints(query, 'name COLLATE NOCASE >= ? AND name COLLATE NOCASE < ? LIMIT ?', range),
  ]);
  const exact = byIdent.filter(({ ident }) => ident === code);
  const similar = [
    ...byName.filter(({ ident }) => !byIdent.some((same) => same.ident === ident)),
    ...byIdent.filter(({ ident }) => ident !== code),
  ];
  const isPublic = (airport: AirportListing): boolean => airport.isOpen && airport.isPublic;
  // "Renton" means its airport, even from nearer to its seaplane base.
  const others = airports.others.sort(
    (a, b) => Number(b.type === 'airport') - Number(a.type === 'airport'),
  );
  return [
    ...airports.exact.map(airportResult),
    ...nearestFirst(from, exact).map(waypointResult),
    ...others.filter(isPublic).map(airportResult),
    ...nearestFirst(from, similar).map(waypointResult),
    ...others.filter((airport) => !isPublic(airport)).map(airportResult),
  ];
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
