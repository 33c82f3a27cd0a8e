import { readFileSync } from 'node:fs';
import { mesh } from 'topojson-client';
import type { LatLon } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { VOID_POST, type Survey } from './survey';

// The atlas's coast can be some kilometres out, and lacks narrow inlets.
const COAST_DOUBT_DEG = 0.1;
// Polders and deltas lie no lower than this.
const LOWEST_COASTAL_LAND_M = -20;
const BLOCK_POSTS = 16;

let coasts: number[][][] | undefined;
const crossingsByMeridian = new Map<number, number[]>();

/** The latitudes at which a meridian meets Natural Earth's coast. */
function coastCrossings(step: number): number[] {
  const known = crossingsByMeridian.get(step);
  if (known) return known;
  coasts ??= mesh(
    JSON.parse(readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8')),
  ).coordinates;
  const lon = wrap180((step + 0.5) * COAST_DOUBT_DEG);
  const crossings: number[] = [];
  for (const line of coasts) {
    for (let at = 1; at < line.length; at++) {
      const from = line[at - 1];
      const to = line[at];
      if (from[0] < lon === to[0] < lon || Math.abs(to[0] - from[0]) > 180) continue;
      crossings.push(from[1] + ((to[1] - from[1]) * (lon - from[0])) / (to[0] - from[0]));
    }
  }
  crossingsByMeridian.set(step, crossings);
  return crossings;
}

/** The North Pole is at sea, so land has an odd number of coasts to its north. */
function isWellInland({ lat, lon }: LatLon): boolean {
  return [-1, 0, 1].every((aside) => {
    const crossings = coastCrossings(Math.floor(lon / COAST_DOUBT_DEG) + aside);
    return (
      crossings.filter((coast) => coast > lat).length % 2 === 1 &&
      crossings.every((coast) => Math.abs(coast - lat) > COAST_DOUBT_DEG)
    );
  });
}

/**
 * Some surveys give the sea's floor, but what an aircraft would hit is its surface. This raises
 * such depths to 0, and leaves land that lies below sea level as it is.
 */
export function floodSeaFloor({ width, toGround }: Survey, posts: Int16Array): void {
  const unsurveyed = VOID_POST;
  const inlandBlocks = new Map<number, boolean>();

  function mayBeSea(at: number): boolean {
    if (posts[at] === unsurveyed) return false;
    const x = Math.floor((at % width) / BLOCK_POSTS) * BLOCK_POSTS;
    const y = Math.floor(at / width / BLOCK_POSTS) * BLOCK_POSTS;
    let isInland = inlandBlocks.get(y * width + x);
    if (isInland === undefined) {
      isInland = [x, Math.min(width, x + BLOCK_POSTS)].every((cornerX) =>
        [y, Math.min(posts.length / width, y + BLOCK_POSTS)].every((cornerY) =>
          isWellInland(toGround({ x: cornerX, y: cornerY })),
        ),
      );
      inlandBlocks.set(y * width + x, isInland);
    }
    return !isInland;
  }

  if (!posts.some((metres, at) => metres < LOWEST_COASTAL_LAND_M && mayBeSea(at))) return;
  for (let at = 0; at < posts.length; at++) if (posts[at] < 0 && mayBeSea(at)) posts[at] = 0;
}
