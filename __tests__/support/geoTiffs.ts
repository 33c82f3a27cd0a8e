import { writeFileSync } from 'node:fs';

const [SHORT, LONG, DOUBLE] = [3, 4, 12];
const ARRAYS = { [SHORT]: Uint16Array, [LONG]: Uint32Array, [DOUBLE]: Float64Array };

/** GeoKeys by number. A value in brackets is a double. */
export const lambertKeys = ({ parallels, lat, lon }) => ({
  1024: 1,
  2048: 4269,
  3072: 32767,
  3075: 8,
  3076: 9001,
  3078: [parallels[0]],
  3079: [parallels[1]],
  3084: [lon],
  3085: [lat],
});
export const epsgKeys = (code) => ({ 1024: 1, 3072: code });
export const LAT_LON_KEYS = { 1024: 2, 2048: 4269 };

function keyTags(keys) {
  const doubles = [0];
  const entries = Object.entries(keys).flatMap(([key, value]) =>
    Array.isArray(value) ? [+key, 34736, 1, doubles.push(value[0]) - 1] : [+key, 0, 1, value],
  );
  return [
    [34735, SHORT, [1, 1, 0, entries.length / 4, ...entries]],
    [34736, DOUBLE, doubles],
  ];
}

/**
 * An uncompressed RGB GeoTIFF, written from the TIFF specification with no library of the
 * pipeline's. `geoTransform` is in GDAL's order.
 */
export function geoTiff({ size: [width, height], geoTransform, keys, colorAt }) {
  const pixels = Buffer.alloc(width * height * 3 + ((width * height) % 2));
  for (let at = 0; at < width * height; at++) {
    const color = colorAt((at % width) + 0.5, Math.floor(at / width) + 0.5);
    for (let band = 0; band < 3; band++) pixels[at * 3 + band] = color[band];
  }
  const [c, a, b, f, d, e] = geoTransform;
  const tags = [
    [256, LONG, [width]],
    [257, LONG, [height]],
    [258, SHORT, [8, 8, 8]],
    [259, SHORT, [1]],
    [262, SHORT, [2]],
    [273, LONG, [8]],
    [277, SHORT, [3]],
    [278, LONG, [height]],
    [279, LONG, [width * height * 3]],
    [34264, DOUBLE, [a, b, 0, c, d, e, 0, f, 0, 0, 0, 0, 0, 0, 0, 1]],
    ...keyTags(keys),
  ];

  const header = Buffer.from('II*\0....', 'latin1');
  header.writeUInt32LE(8 + pixels.length, 4);
  const directory = Buffer.alloc(2 + tags.length * 12 + 4);
  directory.writeUInt16LE(tags.length);
  const parts = [header, pixels, directory];
  tags.forEach(([tag, type, values], index) => {
    const entry = directory.subarray(2 + index * 12);
    const bytes = Buffer.from(ARRAYS[type].from(values).buffer);
    entry.writeUInt16LE(tag);
    entry.writeUInt16LE(type, 2);
    entry.writeUInt32LE(values.length, 4);
    if (bytes.length <= 4) return void bytes.copy(entry, 8);
    entry.writeUInt32LE(
      parts.reduce((sum, part) => sum + part.length, 0),
      8,
    );
    parts.push(bytes);
  });
  return Buffer.concat(parts);
}

export function writeGeoTiff(path, picture) {
  writeFileSync(path, geoTiff(picture));
  return path;
}

/** The lines of an FAA `.htm` that date a sheet, with days as YYYYMMDD. */
export const faaMetadata = (first, last) =>
  `<meta name="dc.coverage.t.min" content="${first}"/>\n<meta name="dc.coverage.t.max" content="${last}"/>`;
