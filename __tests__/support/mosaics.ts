import { crc32, deflateSync, gzipSync } from 'node:zlib';
import { realData } from './realData';

export const REAL_MOSAIC = {
  path: realData(
    'feeds/weather/radar/MRMS_MergedReflectivityQCComposite_00.50_20260924-202439.grib2.gz',
  ),
  observedAt: '2026-09-24T20:24:39.000Z',
  /** What another GRIB reader finds in the file, and the step of the scale that it falls in. */
  checks: [
    { lat: 39.195, lon: -96.815, dbz: 39, covered: true, minDbz: 30 },
    { lat: 35.665, lon: -99.405, dbz: 42, covered: true, minDbz: 40 },
    { lat: 47.535, lon: -122.305, dbz: 8.5, covered: true, minDbz: null },
    { lat: 32.045, lon: -110.755, dbz: 65.5, covered: true, minDbz: 55 },
    { lat: 38.745, lon: -90.365, dbz: -99, covered: true, minDbz: null },
    { lat: 25.005, lon: -125.005, dbz: -999, covered: false, minDbz: null },
  ],
};

const word = (value: number) => Buffer.from(new Uint32Array([value]).buffer).reverse();

function grayPng(side: number, valueAt: (column: number, row: number) => number) {
  const lines = Buffer.alloc(side * (1 + 2 * side));
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++)
      lines.writeUInt16BE(valueAt(column, row), row * (1 + 2 * side) + 1 + 2 * column);
  }
  const chunks = {
    IHDR: Buffer.concat([word(side), word(side), Buffer.from([16, 0, 0, 0, 0])]),
    IDAT: deflateSync(lines),
    IEND: Buffer.alloc(0),
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...Object.entries(chunks).flatMap(([name, body]) => {
      const named = Buffer.concat([Buffer.from(name), body]);
      return [word(body.length), named, word(crc32(named))];
    }),
  ]);
}

function section(number: number, length: number, fill: (bytes: Buffer) => unknown) {
  const bytes = Buffer.concat([word(length), Buffer.from([number])], length);
  fill(bytes);
  return bytes;
}

/** An MRMS file of the degree west of Seattle, with one cell of rain at 47.495 N 122.495 W. */
export function mosaicFile(at: string, { dbz = 47, category = 10, rows = 100 } = {}) {
  const png = grayPng(100, (column, row) => 9990 + 10 * (column === 50 && row === 50 ? dbz : -99));
  const [year, ...clock] = at.match(/\d+/g)!.slice(0, 6).map(Number);
  const body = Buffer.concat([
    section(1, 21, (origin) => origin.set([year >> 8, year, ...clock], 12)),
    section(3, 72, (grid) => {
      const fields = { 30: 100, 34: rows, 46: 47_995_000, 50: 237_005_000, 63: 1e4, 67: 1e4 };
      for (const [offset, value] of Object.entries(fields)) grid.set(word(value), Number(offset));
    }),
    section(4, 34, (product) => (product[9] = category)),
    section(5, 21, (packing) => packing.write('0029c61c18000000000110', 9, 'hex')),
    section(6, 6, (bitmap) => (bitmap[5] = 255)),
    section(7, 5 + png.length, (data) => data.set(png, 5)),
    Buffer.from('7777'),
  ]);
  return gzipSync(
    Buffer.concat([Buffer.from('GRIB'), word(0xd102), word(0), word(16 + body.length), body]),
  );
}
