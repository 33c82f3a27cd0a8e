import sharp from 'sharp';
import { MOSAIC_CELLS_PER_DEG, UNKNOWN } from '@/constants/radar';
import type { Bounds } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { levelOfDbz } from '@/utils/radar/runs';
import { gribMessages, NO_BITMAP, readSigned, scaling } from '../feeds/gribMessages';

/** One of NOAA's MRMS composites. */
export interface Mosaic {
  observedAt: number;
  bounds: Bounds;
  columns: number;
  rows: number;
  /** The packed value of each cell, north row first, and the level that each value stands for. */
  unpack(): Promise<{ values: Uint16Array; levelByValue: Uint8Array }>;
}

/** As parameter category and number. */
const COMPOSITE_REFLECTIVITY = '10.0';
const WEST_TO_EAST_NORTH_TO_SOUTH = 0;
const PNG_PACKING = 41;
const BITS = 16;
/** The file has 24.5 million. */
const MOST_CELLS = 50e6;
/** No coverage is written as -999, and no echo as -99. */
const NO_COVERAGE_BELOW_DBZ = -100;

// Each file is read once, so libvips would only be holding on to 49 MB for each.
sharp.cache(false);

/** Reads the heading alone, so that a file that is held already costs nothing more. */
export function readMosaic(file: Buffer): Mosaic {
  const [[, origin, , grid, product, packing, bitmap, data] = []] = gribMessages(file);
  if (!data || `${product[9]}.${product[10]}` !== COMPOSITE_REFLECTIVITY)
    throw new Error('it holds no radar');

  const [columns, rows] = [grid.readUInt32BE(30), grid.readUInt32BE(34)];
  const [firstLat, firstLon, ...steps] = [46, 50, 63, 67].map(
    (at) => readSigned(grid, at, 4) / 1e6,
  );
  const isPlainGrid =
    grid.readUInt16BE(12) === 0 &&
    grid[71] === WEST_TO_EAST_NORTH_TO_SOUTH &&
    steps.every((step) => step === 1 / MOSAIC_CELLS_PER_DEG);
  const isPng =
    packing.readUInt16BE(9) === PNG_PACKING && packing[19] === BITS && bitmap[5] === NO_BITMAP;
  if (!isPlainGrid || !isPng) throw new Error('its layout is not supported');

  // The file gives the middle of the first cell. These are its edges, counted in cells.
  const top = Math.round(firstLat * MOSAIC_CELLS_PER_DEG + 0.5);
  const left = Math.round(wrap180(firstLon) * MOSAIC_CELLS_PER_DEG - 0.5);
  const [west, south, east, north] = [left, top - rows, left + columns, top].map(
    (cells) => cells / MOSAIC_CELLS_PER_DEG,
  );
  const [month, day, hour, minute, second] = origin.subarray(14);
  return {
    observedAt: Date.UTC(origin.readUInt16BE(12), month - 1, day, hour, minute, second),
    bounds: { west, south, east, north },
    columns,
    rows,
    async unpack() {
      const { data: raw, info } = await sharp(data.subarray(5), { limitInputPixels: MOST_CELLS })
        .toColourspace('grey16')
        .raw({ depth: 'ushort' })
        .toBuffer({ resolveWithObject: true });
      const values = new Uint16Array(raw.buffer, raw.byteOffset, raw.length / 2);
      if (info.width !== columns || values.length !== columns * rows)
        throw new Error('its picture does not fill its grid');
      const dbzOf = scaling(packing);
      const levelByValue = new Uint8Array(2 ** BITS).map((_, value) =>
        dbzOf(value) >= NO_COVERAGE_BELOW_DBZ ? levelOfDbz(dbzOf(value)) : UNKNOWN,
      );
      return { values, levelByValue };
    },
  };
}
