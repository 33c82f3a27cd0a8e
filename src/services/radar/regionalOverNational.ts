import { CLEAR, RADAR_OLD_MS, UNKNOWN } from '@/constants/radar';
import type { RadarPatch } from '@/models/radar';
import { levelOf, levelsOf, runsOf } from '@/utils/radar/runs';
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

const withGapsByBlock = new WeakMap<RadarPatch, { part: RadarPatch | null; patch: RadarPatch }>();

/**
 * The regional product has no level for "no coverage", so it borrows the national one's gaps.
 * With no national part beneath it, only its echoes are known.
 */
function withGapsOf(part: RadarPatch | null, block: RadarPatch): RadarPatch {
  const known = withGapsByBlock.get(block);
  if (known?.part === part) return known.patch;
  let patch = block;
  if (!part || Array.from(part.runs, levelOf).includes(UNKNOWN)) {
    const beneath = part && levelsOf(part);
    const levels = levelsOf(block).map((level, at) =>
      level === CLEAR && (!beneath || beneath[at] === UNKNOWN) ? UNKNOWN : level,
    );
    patch = { ...block, runs: runsOf(levels) };
  }
  withGapsByBlock.set(block, { part, patch });
  return patch;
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
  const joined: RadarPatch[] = [];
  for (const block of national) {
    if (!shared.has(nationalKey(block))) {
      joined.push(block);
      continue;
    }
    if (!partsByBlock.has(block)) partsByBlock.set(block, split(block));
    for (const part of partsByBlock.get(block)!) {
      const key = placeKey(part.bounds);
      const over = fine.get(key);
      const stands =
        over && (at - over.observedAt < RADAR_OLD_MS || over.observedAt >= part.observedAt);
      joined.push(stands ? withGapsOf(part, over) : part);
      fine.delete(key);
    }
  }
  return [...joined, ...Array.from(fine.values(), (alone) => withGapsOf(null, alone))];
}
