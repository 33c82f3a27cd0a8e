import type { Database } from 'better-sqlite3';
import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import type { GeocodeResult } from '@/models/geocode';
import { boundsAround } from '@/utils/bounds';
import { destination, distanceNm, initialBearing } from '@/utils/geodesy';
import type { AddressRange, Town } from '../../formats/addressIndex';
import {
  houseNumber,
  streetOf,
  streetWord,
  wordsOf,
  type StreetWord,
} from '../../formats/addressWords';
import { readQuery, type AddressQuery, type Reading } from './readQuery';

const MOST_RESULTS = 5;
const MOST_CANDIDATES = 200;
const EVERYWHERE: Bounds = { west: -180, south: -90, east: 180, north: 90 };

/** A rural address takes the name of a post town that can be this far away. */
const POSTAL_REACH_NM = 25;

/** A town is no circle, so its streets lie up to this many radii from its centre. */
const TOWN_RADII = 1.5;

const TOWNS = `
  SELECT * FROM towns WHERE words = @town AND @state IN ('', state) ORDER BY radiusNm DESC`;
const RANGES = `
  SELECT * FROM ranges
  WHERE name = @name AND lat BETWEEN @south AND @north AND lon BETWEEN @west AND @east
    AND @number BETWEEN low AND high AND @state IN ('', state) AND @zip IN ('', zip)
    AND (parity IS NULL OR parity = @number % 2)
    AND @type IN ('', type) AND @direction IN ('', direction)
  LIMIT ${MOST_CANDIDATES}`;

const spelling = (words: StreetWord[]): string => words.map(({ text }) => text).join(' ');

function placeOf({ line, low, high }: AddressRange, number: number): LatLon {
  const points = (JSON.parse(line) as LonLatRing).map(([lon, lat]) => ({ lat, lon }));
  const legs = points.slice(1).map((point, leg) => distanceNm(points[leg], point));
  const share = high === low ? 0.5 : (number - low) / (high - low);
  let left = share * legs.reduce((sum, nm) => sum + nm, 0);
  for (const [leg, nm] of legs.entries()) {
    if (left < nm)
      return destination(points[leg], initialBearing(points[leg], points[leg + 1]), left);
    left -= nm;
  }
  return points[points.length - 1];
}

function findHouses(
  index: Database,
  query: AddressQuery,
  reading: Reading,
  towns: Town[],
): GeocodeResult[] {
  const number = houseNumber(query.house);
  const isPlaced = reading.town ? towns.length > 0 : query.zip || !reading.hasUnknownWords;
  if (number === null || !isPlaced) return [];

  const words = reading.street.map(streetWord);
  const select = index.prepare<object, AddressRange>(RANGES);
  const findNear = (town: Town | undefined): (GeocodeResult & { rank: number })[] => {
    const bounds = town ? boundsAround(town, town.radiusNm + POSTAL_REACH_NM) : EVERYWHERE;
    return [streetOf(words), streetOf(words, false)].flatMap((street) =>
      select
        .all({ ...street, ...bounds, number, state: reading.state, zip: query.zip })
        .map((range) => {
          const place = placeOf(range, number);
          const beyondNm = town ? distanceNm(town, place) - TOWN_RADII * town.radiusNm : 0;
          const parts = [
            `${query.house} ${range.label}`,
            beyondNm <= 0 && town?.label,
            `${range.state} ${range.zip}`.trim(),
          ];
          const isAsTyped = spelling(wordsOf(range.label).map(streetWord)) === spelling(words);
          const rank = Math.max(0, beyondNm) + (isAsTyped ? 0 : 1);
          return { ...place, label: parts.filter(Boolean).join(', '), rank };
        }),
    );
  };
  return (reading.town ? towns : [undefined])
    .flatMap(findNear)
    .sort((a, b) => a.rank - b.rank)
    .map(({ lat, lon, label }) => ({ lat, lon, label }));
}

function firstDistinct(results: GeocodeResult[]): GeocodeResult[] {
  const byLabel = new Map<string, GeocodeResult>();
  for (const result of results) if (!byLabel.has(result.label)) byLabel.set(result.label, result);
  return [...byLabel.values()].slice(0, MOST_RESULTS);
}

/** Houses if any is found, or else the town that the text ends in. */
export function geocode(index: Database, text: string): GeocodeResult[] {
  const query = readQuery(text);
  const selectTowns = index.prepare<object, Town>(TOWNS);
  let namedTowns: Town[] = [];
  for (const reading of query.readings) {
    const towns = selectTowns.all({ town: reading.town, state: reading.state });
    let houses = findHouses(index, query, reading, towns);
    // Many rural ranges have no ZIP code, and then the town alone places them.
    if (houses.length === 0 && query.zip && reading.town) {
      houses = findHouses(index, { ...query, zip: '' }, reading, towns);
    }
    if (houses.length > 0) return firstDistinct(houses);
    if (namedTowns.length === 0) namedTowns = towns;
  }
  return firstDistinct(
    namedTowns.map(({ lat, lon, label, state }) => ({
      lat,
      lon,
      label: `${label}, ${state} (town only)`,
    })),
  );
}
