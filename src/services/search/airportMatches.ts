import { EARTH_RADIUS_NM } from '@/constants/units';
import type { AirportListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { SqlValue } from '@/models/ports';
import { unitVector, type SqlCondition } from '@/utils/spatialIndex';
import { selectAirports } from '../airports/airportRows';
import { selectNearest } from '../airports/nearestQuery';
import type { Query } from '../database/databaseService';
import type { Reading } from './readings';

/** A prefix with this many fields is quicker to find by looking outward than through its index. */
const COMMON = 1000;
const WORD_RANGE = 'airportWords WHERE isOpenToPublic = ? AND word >= ? AND word < ?';

// A field scores up to about 4 for its size, up to 3 for its name, and loses up to 3 for distance.
const SIZE = `coalesce(longestRunwayFt, 0) / 1e4 * (type = 'airport') - (type <> 'airport')
  - 2 * (coalesce(faaId, icaoId) IS NULL)
  + CASE WHEN towerMhz IS NULL THEN 0 ELSE (
      SELECT 1 + (instr(directoryText, 'Class C') > 0) + 2 * (instr(directoryText, 'Class B') > 0)
      FROM directory WHERE airportId = id) END`;
// Spaces and punctuation sort below the letters.
const startOf = (column: string): string =>
  `CASE WHEN ${column} LIKE ? THEN 1 + 2 * (substr(${column}, ?, 1) < 'A') ELSE 0 END`;
const HALF_LOST_AT_NM = 150;
const HALF_LOST = 1 - Math.cos(HALF_LOST_AT_NM / EARTH_RADIUS_NM);
const SCORE = `${SIZE} + max(${startOf('name')}, ${startOf('city')})
  + ${3 * HALF_LOST} / (${1 + HALF_LOST} - x * ? - y * ? - z * ?) - 3`;

// The last character of ASCII, so that every word that begins with the prefix sorts below it.
export const after = (prefix: string): string => `${prefix}~`;

/** The state and the kind of field. The FAA gives no province for the Canadian fields it lists. */
export function limitsOf({ regions, kind }: Reading): SqlCondition[] {
  const limits: SqlCondition[] = [];
  if (kind && 'fields' in kind) limits.push({ sql: 'type = ?', values: [kind.fields] });
  if (!regions) return limits;
  return limits.concat({
    sql: `(${regions.map(() => 'country = ? AND (state = ?) IS NOT 0').join(' OR ')})`,
    values: regions.flatMap(({ country, state }) => [country, state]),
  });
}

export const allOf = (conditions: SqlCondition[]): SqlCondition => ({
  sql: conditions.map(({ sql }) => sql).join(' AND '),
  values: conditions.flatMap(({ values }) => values),
});

function conditionOf(reading: Reading): SqlCondition {
  const inOrder = `%${reading.words.join('%_')}%`;
  return allOf([
    ...reading.words.map((word) => ({ sql: 'instr(words, ?)', values: [` ${word}`] })),
    ...limitsOf(reading),
    ...(reading.wasJoined
      ? [{ sql: '(name LIKE ? OR city LIKE ?)', values: [inOrder, inOrder] }]
      : []),
  ]);
}

export interface Wanted {
  from: LatLon;
  isOpenToPublic: 0 | 1;
  count: number;
}

interface Match {
  ident: string;
  score: number;
  airport?: AirportListing;
}

/** The best fields that have a word beginning with each of the reading's. */
async function matchesOf(
  query: Query,
  reading: Reading,
  { from, isOpenToPublic, count }: Wanted,
): Promise<Match[]> {
  const [region, another] = reading.regions ?? [];
  // A US field is indexed under its state's code too, which may be rarer than any typed word.
  const words = reading.words.concat((!another && region?.country === 'US' && region.state) || []);
  const range = (word: string): SqlValue[] => [isOpenToPublic, word, after(word)];
  const [rarest] = await query<{ word: string; uses: number }>(
    `${words.map(() => `SELECT ? AS word, count(*) AS uses FROM (SELECT 1 FROM ${WORD_RANGE} LIMIT ${COMMON})`).join(' UNION ALL ')} ORDER BY uses LIMIT 1`,
    words.flatMap((word) => [word, ...range(word)]),
  );
  if (rarest.uses === 0) return [];

  const matching = conditionOf(reading);
  // A state may be far off, and looking outward would pass every field on the way.
  if (rarest.uses === COMMON && !region) {
    const use = { sql: '(isOpen AND isPublic) = ?', values: [isOpenToPublic] };
    const nearest = await selectNearest(query, from, count, allOf([use, matching]));
    return nearest.map((airport, place) => ({ ident: airport.ident, score: -place, airport }));
  }
  const phrase = reading.words.join('_');
  const start = [`${phrase}%`, phrase.length + 1];
  return query<Match>(
    `SELECT ident, ${SCORE} AS score FROM airports
     WHERE id IN (SELECT airportId FROM ${WORD_RANGE}) AND ${matching.sql} ORDER BY score DESC LIMIT ?`,
    [...start, ...start, ...unitVector(from), ...range(rarest.word), ...matching.values, count],
  );
}

/** The best fields by any of the readings. */
export async function bestAirports(
  query: Query,
  readings: Reading[],
  wanted: Wanted,
): Promise<AirportListing[]> {
  const found = await Promise.all(readings.map((reading) => matchesOf(query, reading, wanted)));
  const matches = found.flat().sort((a, b) => b.score - a.score);
  const idents = [...new Set(matches.map(({ ident }) => ident))].slice(0, wanted.count);
  const airports = matches.every(({ airport }) => airport)
    ? matches.flatMap(({ airport }) => airport ?? [])
    : await selectAirports(query, `ident IN (${idents.map(() => '?').join()})`, idents);
  const byIdent = new Map(airports.map((airport) => [airport.ident, airport]));
  return idents.flatMap((ident) => byIdent.get(ident) ?? []);
}
