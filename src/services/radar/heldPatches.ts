import { CLEAR, FIRST_ECHO, RADAR_EXPIRED_MS, SQUARE_DEG, UNKNOWN } from '@/constants/radar';
import { MINUTE_MS } from '@/constants/units';
import type { Bounds } from '@/models/geo';
import type { RadarBlock, RadarPatch, RadarSquare } from '@/models/radar';
import { boundsOverlap } from '@/utils/bounds';
import { keepRecent } from '@/utils/keepRecent';
import { boundsFrom } from '@/utils/radar/pieces';
import { countOf, levelOf, readRuns, toRun } from '@/utils/radar/runs';

/** By place, the patches of one source that have come for it: newest first, then sharpest. */
export type PatchesByPlace = Map<string, RadarPatch[]>;
export type HeldPatches = Record<'mosaic' | RadarBlock['product'], PatchesByPlace>;

/** The national product has about 3,000 blocks, and one station's regional product 1,000. */
const MOST_PLACES = 6000;
/** Anything dated further ahead than clocks differ has no age that can be trusted. */
const MOST_AHEAD_MS = 5 * MINUTE_MS;

export const isDrawable = (observedAt: number, now: number): boolean =>
  now - observedAt < RADAR_EXPIRED_MS && observedAt - now <= MOST_AHEAD_MS;

export const placeKey = ({ north, west }: Bounds): string =>
  `${Math.round(north * 60)},${Math.round(west * 60)}`;

/** Returns whether the patch was new. Older ones for its place that can no longer be drawn are dropped. */
export function addPatch(byPlace: PatchesByPlace, patch: RadarPatch, now: number): boolean {
  const key = placeKey(patch.bounds);
  const held = byPlace.get(key) ?? [];
  const twin = held.find(({ observedAt }) => observedAt === patch.observedAt);
  if (twin && twin.columns >= patch.columns) return false;
  const kept = held.filter((other) => other !== twin && isDrawable(other.observedAt, now));
  const newestFirst = [patch, ...kept].sort((a, b) => b.observedAt - a.observedAt);
  keepRecent(byPlace, key, newestFirst, MOST_PLACES);
  return true;
}

/** What is held for each place in an area. */
export const historiesIn = (byPlace: PatchesByPlace, area: Bounds): RadarPatch[][] =>
  [...byPlace.values()].filter((history) => boundsOverlap(history[0].bounds, area));

/** Brings a product's own levels to the one scale. They differ only below the first echo. */
export function patchOfBlock(block: RadarBlock): RadarPatch {
  const { product, bounds, columns, rows, observedAt } = block;
  const runs = block.runs.map((run) => {
    if (levelOf(run) >= FIRST_ECHO) return run;
    return toRun(countOf(run), product === 'national' && levelOf(run) === 0 ? UNKNOWN : CLEAR);
  });
  return { bounds, columns, rows, runs, observedAt };
}

/** Null if its runs do not fill it. */
export function patchOfSquare(square: RadarSquare, observedAt: number): RadarPatch | null {
  const { side } = square;
  const runs = readRuns(square.runs, side * side);
  const bounds = boundsFrom(square, SQUARE_DEG);
  return runs && { bounds, columns: side, rows: side, runs, observedAt };
}
