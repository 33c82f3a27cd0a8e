import type { Box } from '@/models/camera';

/** Darker than this, of 255, is print and not paper. */
const PAPER_LEVEL = 235;

/** The box round all that is not white in RGBA pixels. Only the margins are read. Null if blank. */
export function inkedBox(rgba: ArrayLike<number>, width: number, height: number): Box | null {
  function hasInk(first: number, step: number, count: number): boolean {
    for (let index = 0; index < count; index++) {
      if (rgba[4 * (first + index * step) + 1] < PAPER_LEVEL) return true;
    }
    return false;
  }
  let [left, top, right, bottom] = [0, 0, width - 1, height - 1];
  while (top <= bottom && !hasInk(top * width, 1, width)) top++;
  if (top > bottom) return null;
  while (!hasInk(bottom * width, 1, width)) bottom--;
  while (!hasInk(left, width, height)) left++;
  while (!hasInk(right, width, height)) right--;
  return { x: left, y: top, width: right + 1 - left, height: bottom + 1 - top };
}
