import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PMTiles } from 'pmtiles';
import sharp from 'sharp';

/** A published tile package, read by the format's reference library. */
export function openArchive(folder: string, { url }: { url: string }) {
  const bytes = new Uint8Array(readFileSync(join(folder, url)));
  return new PMTiles({
    getKey: () => url,
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });
}

/** Where a place falls in the whole world's pixels at a zoom, by the formula of EPSG:3857. */
export function worldPixel({ lat, lon }, zoom: number) {
  const side = 512 * 2 ** zoom;
  const northing = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return { x: (side * (lon + 180)) / 360, y: side * (0.5 - northing / (2 * Math.PI)) };
}

/** Reads [red, green, blue, alpha] from a chart package. Where it has no tile, all are zero. */
export function chartPixels(folder: string, listing) {
  const archive = openArchive(folder, listing);
  const tiles = new Map();
  async function decode(z, x, y) {
    const tile = await archive.getZxy(z, x, y);
    return tile && sharp(Buffer.from(tile.data)).ensureAlpha().raw().toBuffer();
  }
  async function atPixel({ x, y }, zoom = listing.zooms.max) {
    const address = [zoom, (x >> 9) % 2 ** zoom, y >> 9];
    if (!tiles.has(String(address))) tiles.set(String(address), decode(...address));
    const rgba = await tiles.get(String(address));
    const start = ((y & 511) * 512 + (x & 511)) * 4;
    return rgba ? [...rgba.subarray(start, start + 4)] : [0, 0, 0, 0];
  }
  const at = (place, zoom = listing.zooms.max) => atPixel(worldPixel(place, zoom), zoom);
  const isDrawn = async (place, zoom?) => (await at(place, zoom))[3] === 255;
  return { at, atPixel, isDrawn };
}
