import { HOUR_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { wrap360 } from '@/utils/angles';
import { gribMessages, NO_BITMAP, readSigned, scaling } from '../feeds/gribMessages';

// GRIB2 as NOAA's subsetting service writes it. Offsets count from a section's start.

/** By parameter category and number. Metres, kelvins and metres a second. */
const QUANTITIES = {
  '3.5': 'height',
  '0.0': 'temperature',
  '2.2': 'east',
  '2.3': 'north',
} as const;
export type Quantity = (typeof QUANTITIES)[keyof typeof QUANTITIES];

export interface GribField {
  quantity: Quantity;
  pressureHpa: number;
  runAt: number;
  validAt: number;
  /** Between grid points it is interpolated. NaN off the grid. */
  valueAt(place: LatLon): number;
}

const ISOBARIC_SURFACE = 100;
const LAST_FORECAST_HOUR = 384;
const WEST_TO_EAST_SOUTH_TO_NORTH = 0x40;

/** Values stay packed, since only a few of each grid are ever wanted. */
function unpacker(packing: Buffer, data: Buffer): (index: number) => number {
  const valueOf = scaling(packing);
  const bits = packing[19];
  if ((data.length - 5) * 8 < packing.readUInt32BE(5) * bits) throw new Error('a field is short');
  return (index) => {
    if (bits === 0) return valueOf(0);
    const skipped = (index * bits) % 8;
    const bytes = Math.ceil((skipped + bits) / 8);
    const word = data.readUIntBE(5 + Math.floor((index * bits) / 8), bytes);
    const packed = Math.floor(word / 2 ** (8 * bytes - skipped - bits)) % 2 ** bits;
    return valueOf(packed);
  };
}

function interpolator(grid: Buffer, valueOf: (index: number) => number): GribField['valueAt'] {
  const columns = grid.readUInt32BE(30);
  const rows = grid.readUInt32BE(34);
  const [south, west, lonStep, latStep] = [46, 50, 63, 67].map(
    (at) => readSigned(grid, at, 4) / 1e6,
  );
  return ({ lat, lon }) => {
    const x = wrap360(lon - west) / lonStep;
    const y = (lat - south) / latStep;
    if (x > columns - 1 || y < 0 || y > rows - 1) return NaN;
    const column = Math.min(Math.floor(x), columns - 2);
    const row = Math.min(Math.floor(y), rows - 2);
    const alongRow = (start: number): number =>
      valueOf(start + column) * (column + 1 - x) + valueOf(start + column + 1) * (x - column);
    return alongRow(row * columns) * (row + 1 - y) + alongRow((row + 1) * columns) * (y - row);
  };
}

function readMessage(sections: Buffer[]): GribField | null {
  const [, origin, , grid, product, packing, bitmap, data] = sections;
  const quantity = QUANTITIES[`${product[9]}.${product[10]}` as keyof typeof QUANTITIES];
  if (!quantity || product[22] !== ISOBARIC_SURFACE) return null;

  const isPlainGrid = grid.readUInt16BE(12) === 0 && grid[71] === WEST_TO_EAST_SOUTH_TO_NORTH;
  const fillsGrid = grid.readUInt32BE(30) * grid.readUInt32BE(34) === packing.readUInt32BE(5);
  const isSimplyPacked = packing.readUInt16BE(9) === 0 && bitmap[5] === NO_BITMAP;
  if (!isPlainGrid || !fillsGrid || !isSimplyPacked) throw new Error('its layout is not supported');

  const [year, forecastHour] = [origin.readUInt16BE(12), product.readUInt32BE(18)];
  if (year > 9000 || forecastHour > LAST_FORECAST_HOUR) throw new Error('its time is not valid');
  const runAt = Date.UTC(year, origin[14] - 1, origin[15], origin[16]);
  return {
    quantity,
    pressureHpa: product.readUInt32BE(24) / 100,
    runAt,
    validAt: runAt + forecastHour * HOUR_MS,
    valueAt: interpolator(grid, unpacker(packing, data)),
  };
}

/** The heights, temperatures and winds on pressure levels. Throws unless the file is whole. */
export function readGrib(file: Buffer): GribField[] {
  const fields = gribMessages(file).flatMap((sections) => readMessage(sections) ?? []);
  if (fields.length === 0) throw new Error('it holds no winds');
  return fields;
}
