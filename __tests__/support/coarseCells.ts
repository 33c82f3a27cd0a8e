import { writeArrayBuffer } from 'geotiff';
import { hgtBytes } from './elevation';

/**
 * A degree of terrain by its file name, with posts laid out as in a .hgt cell. It is a GeoTIFF, which
 * may have far fewer posts than the 1201 a side of a .hgt and so is much quicker to cut.
 */
export function coarseCell([south, west]: number[], side: number, metresAt) {
  const [bytes, step] = [hgtBytes(side, metresAt), 1 / (side - 1)];
  const heights = Float32Array.from({ length: side * side }, (_, at) => bytes.readInt16BE(2 * at));
  const tiff = writeArrayBuffer(heights, {
    width: side,
    height: side,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [step, step, 0],
    ModelTiepoint: [0, 0, 0, west - step / 2, south + 1 + step / 2, 0],
  });
  return { [`cell ${south} ${west}.tif`]: new Uint8Array(tiff) };
}
