import { CLEAR, ECHOES, FIRST_ECHO } from '@/constants/radar';
import type { LatLon } from '@/models/geo';
import type { RadarPatch } from '@/models/radar';
import { clamp } from '../clamp';

// A run is so many cells of one level, packed in one number as ADS-B packs it in a byte.
export const toRun = (count: number, level: number): number => ((count - 1) << 3) | level;
export const countOf = (run: number): number => (run >> 3) + 1;
export const levelOf = (run: number): number => run & 7;

const LEVEL_LETTERS = 'abcdefgh';

export function levelOfDbz(dbz: number): number {
  const reached = ECHOES.filter(({ minDbz }) => dbz >= minDbz).length;
  return reached === 0 ? CLEAR : FIRST_ECHO + reached - 1;
}

export function levelsOf({ runs, columns, rows }: RadarPatch): Uint8Array {
  const levels = new Uint8Array(columns * rows);
  for (let index = 0, at = 0; index < runs.length; index++) {
    levels.fill(levelOf(runs[index]), at, (at += countOf(runs[index])));
  }
  return levels;
}

export function levelAt(patch: RadarPatch, { lat, lon }: LatLon): number {
  const { bounds, columns, rows } = patch;
  const cell = (share: number, count: number): number =>
    clamp(Math.floor(share * count), 0, count - 1);
  const row = cell((bounds.north - lat) / (bounds.north - bounds.south), rows);
  const column = cell((lon - bounds.west) / (bounds.east - bounds.west), columns);
  return levelsOf(patch)[row * columns + column];
}

export function runsOf(levels: Uint8Array): number[] {
  const runs: number[] = [];
  for (let start = 0, end = 0; start < levels.length; start = end) {
    const level = levels[start];
    while (end < levels.length && levels[end] === level) end++;
    runs.push(toRun(end - start, level));
  }
  return runs;
}

/** Each run as its count and a letter: "398a2c" is 398 cells of level 0, then 2 of level 2. */
export const writeRuns = (runs: number[]): string =>
  runs.map((run) => countOf(run) + LEVEL_LETTERS[levelOf(run)]).join('');

/** Null unless the text is runs of exactly so many cells. */
export function readRuns(text: string, cellCount: number): number[] | null {
  const parts = text.split(/([a-h])/);
  const runs: number[] = [];
  let left = cellCount;
  for (let at = 1; at < parts.length; at += 2) {
    const count = Number(parts[at - 1]);
    if (!Number.isInteger(count) || count < 1) return null;
    runs.push(toRun(count, LEVEL_LETTERS.indexOf(parts[at])));
    left -= count;
  }
  return left === 0 && parts[parts.length - 1] === '' ? runs : null;
}
