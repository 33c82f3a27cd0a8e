import { CLEAR } from '@/constants/radar';
import { countOf, levelOf, runsOf, toRun } from './runs';

/** Merges a square's cells, `factor` each way into one, which takes the highest level of them. */
export function coarsen(runs: number[], side: number, factor: number): number[] {
  if (factor === 1) return runs;
  const coarseSide = side / factor;
  if (runs.length === 1) return [toRun(coarseSide ** 2, levelOf(runs[0]))];
  const coarse = new Uint8Array(coarseSide ** 2).fill(CLEAR);
  let end = 0;
  for (const run of runs) {
    const level = levelOf(run);
    const start = end;
    end += countOf(run);
    if (level === CLEAR) continue;
    for (let at = start - (start % factor); at < end; at += factor) {
      const to = Math.floor(at / side / factor) * coarseSide + (at % side) / factor;
      if (level > coarse[to]) coarse[to] = level;
    }
  }
  return runsOf(coarse);
}
