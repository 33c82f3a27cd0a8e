import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildTerrain } from '../../backend/pipeline/terrain/buildTerrain';
import { nodeImageReader } from '../../dev/node/images';
import { openPhone } from '../../dev/node/phone';
import { realData } from './realData';
import { chartPixels } from './tileArchives';

export const VOID_M = -32768;
export const CUT_AT = '2027-01-07T18:00:00Z';

export const realCell = (name: string) => realData('raster/terrain', `${name}.hgt`);

/** A .hgt file's bytes. A post's place is given in degrees from the south-west corner. */
export function hgtBytes(side: number, metresAt: (north: number, east: number) => number) {
  const bytes = Buffer.alloc(2 * side * side);
  for (let at = 0; at < side * side; at++) {
    const [row, column] = [Math.floor(at / side), at % side];
    const metres = metresAt((side - 1 - row) / (side - 1), column / (side - 1));
    bytes.writeInt16BE(Math.round(metres), 2 * at);
  }
  return bytes;
}

/** Writes the files, keyed by name, into a new folder under this one, and gives their paths. */
export function writeInputs(folder: string, files: Record<string, Uint8Array | string>) {
  const inputs = mkdtempSync(join(folder, 'inputs-'));
  return Object.entries(files).map(([name, bytes]) => {
    writeFileSync(join(inputs, name), bytes);
    return join(inputs, name);
  });
}

/** Cuts a package, and reads it back by the Terrarium formula. Unknown ground is null. */
export async function cutTerrain(out: string, inputs: string[], more = {}) {
  const now = Date.parse(CUT_AT);
  const listing = await buildTerrain({ inputs, region: 'Test', out, now, ...more });
  const pixels = chartPixels(out, listing);
  async function groundAt(lat: number, lon: number, zoom?: number) {
    const [red, green, blue] = await pixels.at({ lat, lon }, zoom);
    return { metres: red + green === 0 ? null : red * 256 + green - 32768, hasVoid: blue === 1 };
  }
  const metresAt = async (lat, lon, zoom?) => (await groundAt(lat, lon, zoom)).metres;
  const { min, max } = listing.zooms!;
  const zooms = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return { listing, zooms, groundAt, metresAt };
}

/** A phone that has installed a built folder, and counts the tiles that it decodes. */
export async function openTerrain(builtFolder: string) {
  const images = {
    decodes: 0,
    pixels(encoded: Uint8Array) {
      images.decodes++;
      return nodeImageReader.pixels(encoded);
    },
  };
  return { ...(await openPhone({ packagesDir: builtFolder, images })), images };
}
