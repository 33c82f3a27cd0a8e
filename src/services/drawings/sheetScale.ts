import { SHEET } from '@/constants/notepadSheets';
import type { Stroke } from '@/models/drawings';

/** The largest scale at which a notepad sheet's rows and all of its ink are in sight. */
export function sheetScale(strokes: Stroke[], width: number, height: number): number {
  return strokes
    .flatMap(({ points }) => points)
    .reduce(
      (scale, { x, y }) => Math.min(scale, width / Math.max(x, 1), height / Math.max(y, 1)),
      Math.min(width / SHEET.leastWidth, height / SHEET.height),
    );
}
