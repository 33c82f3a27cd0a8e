import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { createLabelSpace } from '@/utils/labelSpace';

const SYMBOL: Box = { x: -9, y: -20, width: 18, height: 22 };
const LABEL_HEIGHT = 32;
const BESIDE_TOP = -24;

const shifted = (box: Box, x: number, y: number): Box => ({ ...box, x: box.x + x, y: box.y + y });

/**
 * Where each symbol's label goes, relative to its foot: right, left, above, below, or nowhere.
 * No label covers a symbol or an earlier label, so a wind farm is labelled round its rim.
 */
export function placeLabels(feet: Point[], width: number): (Box | null)[] {
  const sides = [
    { x: SYMBOL.x + SYMBOL.width, y: BESIDE_TOP },
    { x: SYMBOL.x - width, y: BESIDE_TOP },
    { x: -width / 2, y: SYMBOL.y - LABEL_HEIGHT },
    { x: -width / 2, y: SYMBOL.y + SYMBOL.height },
  ].map((corner) => ({ ...corner, width, height: LABEL_HEIGHT }));
  const space = createLabelSpace();
  for (const { x, y } of feet) space.take(shifted(SYMBOL, x, y));

  return feet.map(({ x, y }) => {
    const box = space.takeFirstFree(sides.map((side) => shifted(side, x, y)));
    return box ? shifted(box, -x, -y) : null;
  });
}
