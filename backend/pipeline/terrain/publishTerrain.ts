import sharp from 'sharp';
import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Bounds } from '@/models/geo';
import type { PackageListing } from '@/models/packages';
import { boundsOverlap } from '@/utils/bounds';
import { editionInEffect } from '@/utils/cycles';
import { VOID } from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import { MIN_ZOOM, quartersOf } from '../chart/pyramid';
import { withProgress, type Advance } from '../progress';
import { publishTiles, type AddTile, type TileAddress } from '../tileArchive';
import { boundsRound, footprintOf, fullDetailZoom } from './footprint';
import { drawSurvey, emptyTile, reduceInto, type HeightTile } from './resample';
import { floodSeaFloor } from './seaFloor';
import type { Survey } from './survey';

const WORLD: TileAddress = { z: 0, x: 0, y: 0 };
const CACHED_POSTS = 200_000_000;
// A tile can straddle four surveys, which must all stay read however large they are.
const LEAST_CACHED_SURVEYS = 4;
const PARALLEL_ENCODES = 4;

// Lossless, so these set only how hard it tries. Effort 0 is 2.6 times the size; more gains 1%.
// `exact` skips the search for transparent pixels to tidy, which is half of the time.
export const TERRAIN_WEBP = { lossless: true, effort: 1, quality: 1, exact: true };

export interface TerrainEdition {
  region: string;
  credit?: string;
  out: string;
  now: number;
}

type Placed = Survey & { bounds: Bounds };

function surveysUnder({ z, x, y }: TileAddress, surveys: Placed[]): Placed[] {
  const { lat: north, lon: west } = mercator.toGround({ x: x / 2 ** z, y: y / 2 ** z });
  const south = mercator.toGround({ x: 0, y: (y + 1) / 2 ** z }).lat;
  const tile = { west, south, east: west + 360 / 2 ** z, north };
  return surveys.filter(({ bounds }) => boundsOverlap(tile, bounds));
}

function countTiles(address: TileAddress, candidates: Placed[], maxZoom: number): number {
  const surveys = surveysUnder(address, candidates);
  if (surveys.length === 0 || address.z === maxZoom) return Math.min(1, surveys.length);
  return quartersOf(address).reduce((sum, child) => sum + countTiles(child, surveys, maxZoom), 0);
}

/** Tiles are cut in quadtree order, so the surveys read last are the ones needed next. */
function recentPosts(): (survey: Survey) => Promise<Int16Array> {
  const cache = new Map<Survey, Int16Array>();
  let held = 0;
  return async (survey) => {
    let posts = cache.get(survey);
    if (!posts) {
      posts = await survey.read();
      floodSeaFloor(survey, posts);
      held += posts.length;
    }
    cache.delete(survey);
    cache.set(survey, posts);
    for (const [oldest, { length }] of cache) {
      if (held <= CACHED_POSTS || cache.size <= LEAST_CACHED_SURVEYS) break;
      cache.delete(oldest);
      held -= length;
    }
    return posts;
  };
}

function encode(tile: HeightTile): Promise<Buffer> {
  // Each pixel is written as four bytes, of which the next pixel overwrites the last.
  const rgb = new DataView(new ArrayBuffer(3 * tile.length + 1));
  for (let at = 0; at < tile.length; at++) rgb.setInt32(3 * at, tile[at] << 8);
  const raw = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 3 } as const;
  return sharp(new Uint8Array(rgb.buffer, 0, 3 * tile.length), { raw })
    .webp(TERRAIN_WEBP)
    .toBuffer();
}

async function cutPyramid(
  all: Placed[],
  maxZoom: number,
  addTile: AddTile,
  advance: Advance,
): Promise<void> {
  const postsOf = recentPosts();
  const writes: Promise<unknown>[] = [];
  const failures: unknown[] = [];

  async function cut(address: TileAddress, candidates: Placed[]): Promise<HeightTile | null> {
    const surveys = surveysUnder(address, candidates);
    if (surveys.length === 0 || failures.length > 0) return null;
    const tile = emptyTile();
    if (address.z === maxZoom) {
      for (const survey of surveys) drawSurvey(tile, address, survey, await postsOf(survey));
      advance();
    } else {
      for (const childAddress of quartersOf(address)) {
        const child = await cut(childAddress, surveys);
        if (child) reduceInto(tile, child, childAddress);
      }
    }
    if (address.z >= MIN_ZOOM) {
      const written = encode(tile).then((bytes) => addTile(address, bytes));
      writes.push(written.catch((error: unknown) => failures.push(error)));
      if (writes.length >= PARALLEL_ENCODES) await writes.shift();
    }
    return tile;
  }

  const world = await cut(WORLD, all).finally(() => Promise.all(writes));
  if (failures.length > 0) throw failures[0];
  if (!world?.some((pixel) => pixel > VOID)) {
    throw new Error('The input has no heights between 85°S and 85°N');
  }
}

/** Cuts surveys into lossless height tiles, and lists them in the folder's manifest. */
export function publishTerrain(
  surveys: Survey[],
  { region, credit, out, now }: TerrainEdition,
): Promise<PackageListing> {
  const placed = surveys.map((survey) => ({ ...survey, bounds: footprintOf(survey) }));
  const bounds = boundsRound(placed.map((survey) => survey.bounds));
  const maxZoom = Math.max(...surveys.map(fullDetailZoom));
  const edition = editionInEffect('terrain', now);
  return publishTiles(out, { kind: 'terrain', region, credit, bounds, ...edition }, (addTile) =>
    withProgress(`${region} terrain`, countTiles(WORLD, placed, maxZoom), (advance) =>
      cutPyramid(placed, maxZoom, addTile, advance),
    ),
  );
}
