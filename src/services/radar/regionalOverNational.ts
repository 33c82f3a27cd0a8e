import { RADAR_OLD_MS } from '@/constants/radar';
import type { RadarPatch } from '@/models/radar';
import { levelsOf, runsOf } from '@/utils/radar/runs';
import { placeKey } from './heldPatches';

/** A national block, of 4° by 20', covers exactly this many regional ones each way. */
const SPAN = 5;

const nationalKey = ({ bounds: { west, south, east, north } }: RadarPatch): string =>
  `${Math.floor(((south + north) / 2) * 3)},${Math.floor((west + east) / 2 / 4)}`;

const partsByBlock = new WeakMap<RadarPatch, RadarPatch[]>();

/** The same levels, as blocks of the regional size. */
function split(block: RadarPatch): RadarPatch[] {
  const { bounds, columns, rows } = block;
  const levels = levelsOf(block);
  const lonAt = (across: number): number =>
    bounds.west + ((bounds.east - bounds.west) * across) / SPAN;
  const latAt = (down: number): number =>
    bounds.north - ((bounds.north - bounds.south) * down) / SPAN;
  return Array.from({ length: SPAN * SPAN }, (_, index) => {
    const [across, down] = [index % SPAN, Math.floor(index / SPAN)];
    const part = levels.map((_level, at) => {
      const row = Math.floor((down * rows + Math.floor(at / columns)) / SPAN);
      return levels[row * columns + Math.floor((across * columns + (at % columns)) / SPAN)];
    });
    const [west, east] = [lonAt(across), lonAt(across + 1)];
    const [north, south] = [latAt(down), latAt(down + 1)];
    return { ...block, bounds: { west, south, east, north }, runs: runsOf(part) };
  });
}

/**
 * Joins the two products into patches that do not overlap. A regional block gives way only once it
 * is old and the national one is newer, as happens behind an airplane that has left its station.
 */
export function regionalOverNational(
  regional: RadarPatch[],
  national: RadarPatch[],
  at: number,
): RadarPatch[] {
  const shared = new Set(regional.map(nationalKey));
  const fine = new Map(regional.map((patch) => [placeKey(patch.bounds), patch]));
  const whole: RadarPatch[] = [];
  for (const block of national) {
    if (!shared.has(nationalKey(block))) {
      whole.push(block);
      continue;
    }
    if (!partsByBlock.has(block)) partsByBlock.set(block, split(block));
    for (const part of partsByBlock.get(block)!) {
      const key = placeKey(part.bounds);
      const overAt = fine.get(key)?.observedAt ?? -Infinity;
      if (at - overAt >= RADAR_OLD_MS && part.observedAt > overAt) fine.set(key, part);
    }
  }
  return [...whole, ...fine.values()];
}
