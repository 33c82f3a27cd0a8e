import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Bounds, LatLon } from '@/models/geo';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';
import { mercator } from '@/utils/mercator';
import { withProgress } from '../progress';
import type { AddTile, TileAddress } from '../tileArchive';
import { asPixels } from './pixelBox';
import { encodeTile, growPyramid, MIN_ZOOM, quartersOf } from './pyramid';

const TILE_PATH = /^(\d{1,2})[/\\](\d+)[/\\](\d+)\.(webp|png|jpe?g)$/i;
const DEEPEST_ZOOM = 24;

interface TileFile extends TileAddress {
  path: string;
}

export interface TileFolder {
  bounds: Bounds;
  copy(label: string, addTile: AddTile): Promise<void>;
}

const keyOf = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}`;

async function listTiles(folder: string): Promise<Map<string, TileFile>> {
  const files = new Map<string, TileFile>();
  const names = await readdir(folder, { recursive: true });
  // gdal2tiles writes this file when it counts rows from the south, as it does by default.
  const isFromSouth = names.includes('tilemapresource.xml');
  for (const name of names) {
    const [z, x, y] = TILE_PATH.exec(name)?.slice(1).map(Number) ?? [];
    if (z === undefined) continue;
    const file = { z, x, y: isFromSouth ? 2 ** z - 1 - y : y, path: join(folder, name) };
    if (z > DEEPEST_ZOOM || Math.max(x, y) >= 2 ** z) {
      throw new Error(`${file.path} is not the address of a tile`);
    }
    if (files.has(keyOf(file))) throw new Error(`${folder} has two files for tile ${keyOf(file)}`);
    files.set(keyOf(file), file);
  }
  if (files.size === 0) throw new Error(`${folder} has no z/x/y tiles in WebP, PNG or JPEG`);
  return files;
}

async function decode({ path }: TileFile, sides: number[]): Promise<Int32Array> {
  const { data, info } = await sharp(path, { limitInputPixels: 4096 ** 2 })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((cause: unknown) => {
      throw new Error(`${path} is not a readable tile`, { cause });
    });
  if (info.width !== info.height || !sides.includes(info.width)) {
    throw new Error(`${path} is ${info.width} by ${info.height} px, not ${sides.join(' or ')}`);
  }
  return asPixels(data);
}

/** Two opposite corners of what a tile shows, or none if it is all transparent. */
function shownCorners({ z, x, y }: TileAddress, pixels: Int32Array, side: number): LatLon[] {
  let [left, top, right, bottom] = [side, side, 0, 0];
  for (let row = 0; row < side; row++) {
    const line = pixels.subarray(row * side, (row + 1) * side);
    const first = line.findIndex((pixel) => pixel < 0);
    if (first < 0) continue;
    left = Math.min(left, first);
    right = Math.max(right, line.findLastIndex((pixel) => pixel < 0) + 1);
    top = Math.min(top, row);
    bottom = row + 1;
  }
  const placeAt = (column: number, row: number): LatLon =>
    mercator.toGround({ x: (x + column / side) / 2 ** z, y: (y + row / side) / 2 ** z });
  return bottom === 0 ? [] : [placeAt(left, top), placeAt(right, bottom)];
}

/** Web Mercator tiles of 256 or 512 px. */
export async function openTileFolder(folder: string): Promise<TileFolder> {
  const byKey = await listTiles(folder);
  const files = [...byKey.values()].sort((a, b) => b.z - a.z);
  const side = Math.sqrt((await decode(files[0], [TILE_PIXELS / 2, TILE_PIXELS])).length);

  // Ground that only the coarser zooms show cannot be read, so it does not count as covered.
  const corners: LatLon[] = [];
  for (const file of files.filter(({ z }) => z >= files[0].z - 1)) {
    corners.push(...shownCorners(file, await decode(file, [side]), side));
  }
  if (corners.length === 0) throw new Error(`The tiles in ${folder} are all transparent`);

  // Four 256 px tiles make one of 512 px, a zoom further out.
  const zoomShift = side === TILE_PIXELS ? 0 : 1;
  const reached = new Set<string>();
  for (const { z, x, y } of files) {
    for (let up = zoomShift; up <= z; up++)
      reached.add(keyOf({ z: z - up, x: x >> up, y: y >> up }));
  }

  async function joinQuarters(address: TileAddress, tile: Int32Array | null): Promise<typeof tile> {
    for (const [corner, quarter] of quartersOf(address).entries()) {
      const file = byKey.get(keyOf(quarter));
      if (!file) continue;
      const pixels = await decode(file, [side]);
      tile ??= new Int32Array(TILE_PIXELS ** 2);
      for (let row = 0; row < side; row++) {
        const start = ((corner >> 1) * side + row) * TILE_PIXELS + (corner & 1) * side;
        tile.set(pixels.subarray(row * side, (row + 1) * side), start);
      }
    }
    return tile;
  }

  const copy: TileFolder['copy'] = (label, addTile) =>
    withProgress(label, reached.size - MIN_ZOOM, (advance) =>
      growPyramid({
        reaches: (address) => reached.has(keyOf(address)),
        async make(address, fromBelow) {
          const whole = zoomShift === 0 ? byKey.get(keyOf(address)) : undefined;
          let pixels = whole ? await decode(whole, [side]) : fromBelow;
          if (zoomShift === 1) pixels = await joinQuarters(address, pixels);
          if (!pixels) return null;
          // Encoding a WebP tile again would only blur it.
          const isReady = whole && /\.webp$/i.test(whole.path);
          await addTile(address, await (isReady ? readFile(whole.path) : encodeTile(pixels)));
          advance();
          return pixels;
        },
      }),
    );

  return { bounds: boundsOfPlaces(corners), copy };
}
