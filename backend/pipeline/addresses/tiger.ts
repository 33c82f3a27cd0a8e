import type { Feature } from 'geojson';
import { open } from 'shapefile';
import { errorMessage } from '@/utils/errorMessage';
import { findInput, readInput, withInputs } from '../inputs';
import type { AddressRange } from '../../formats/addressIndex';
import {
  houseNumber,
  streetOf,
  streetWord,
  wordsOf,
  type StreetWord,
} from '../../formats/addressWords';

const SHAPEFILE = /_(\d{5})_addrfeat\.shp$/i;

type Side = Omit<AddressRange, 'county' | 'state'>;

function sidesOf({ properties, geometry }: Feature, readWord: typeof streetWord): Side[] {
  if (!properties?.FULLNAME || geometry?.type !== 'LineString') return [];
  const label: string = properties.FULLNAME;
  if (label.includes('\uFFFD')) throw new Error(`the street "${label}" is not in UTF-8`);
  const street = streetOf(wordsOf(label).map(readWord));
  const points = geometry.coordinates.map((point) =>
    point.map((value) => Math.round(value * 1e6) / 1e6),
  );
  return ['L', 'R'].flatMap((side) => {
    const from = houseNumber(properties[`${side}FROMHN`] ?? '');
    const to = houseNumber(properties[`${side}TOHN`] ?? '');
    if (from === null || to === null) return [];
    return {
      ...street,
      label,
      zip: properties[`ZIP${side}`] ?? '',
      low: Math.min(from, to),
      high: Math.max(from, to),
      parity: properties[`PARITY${side}`] === 'B' || from % 2 !== to % 2 ? null : from % 2,
      lon: points[0][0],
      lat: points[0][1],
      line: JSON.stringify(from <= to ? points : [...points].reverse()),
    };
  });
}

/** The library reads a file that is cut short as a shorter one, though each header gives its length. */
function checkWhole(shp: Buffer, dbf: Buffer): void {
  if (shp.length < 100 || shp.length < 2 * shp.readUInt32BE(24)) {
    throw new Error('its .shp is cut short');
  }
  // The header's own size, then the number of records and the size of one.
  if (
    dbf.length < 32 ||
    dbf.length < dbf.readUInt16LE(8) + dbf.readUInt32LE(4) * dbf.readUInt16LE(10)
  ) {
    throw new Error('its .dbf is cut short');
  }
}

/** One county's TIGER/Line address ranges, with its FIPS code. */
export function readTiger(path: string): Promise<{ county: string; sides: Side[] }> {
  return withInputs(path, async (files) => {
    const [shapes, table] = [findInput(files, SHAPEFILE), findInput(files, /_addrfeat\.dbf$/i)];
    const county = shapes && SHAPEFILE.exec(shapes.name)?.[1];
    if (!county || !table) throw new Error(`${path} is not a TIGER/Line ADDRFEAT zip`);

    const known = new Map<string, StreetWord>();
    function readWord(word: string): StreetWord {
      const read = known.get(word) ?? streetWord(word);
      known.set(word, read);
      return read;
    }
    const sides: Side[] = [];
    try {
      const [shp, dbf] = [await readInput(shapes), await readInput(table)];
      checkWhole(shp, dbf);
      const source = await open(shp, dbf, { encoding: 'utf-8' });
      for (let next = await source.read(); !next.done; next = await source.read()) {
        sides.push(...sidesOf(next.value, readWord));
      }
    } catch (cause) {
      throw new Error(`${path} cannot be read: ${errorMessage(cause)}`, { cause });
    }
    return { county, sides };
  });
}
