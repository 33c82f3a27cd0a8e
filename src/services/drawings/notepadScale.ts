import { PAGE_SIZE } from '@/constants/notepadPages';
import type { Stroke } from '@/models/drawings';

/** The largest scale at which a notepad page's rows and all of its ink are in sight. */
export function notepadScale(strokes: Stroke[], width: number, height: number): number {
  return strokes
    .flatMap(({ points }) => points)
    .reduce(
      (scale, { x, y }) => Math.min(scale, width / Math.max(x, 1), height / Math.max(y, 1)),
      Math.min(width / PAGE_SIZE.leastWidth, height / PAGE_SIZE.height),
    );
}
