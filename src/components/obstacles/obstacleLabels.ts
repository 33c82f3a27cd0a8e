import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { createLabelSpace } from '@/utils/labelSpace';

const SYMBOL: Box = { x: -9, y: -20, width: 18, height: 22 };
const LABEL_TOP = -26;
const LABEL_HEIGHT = 36;
const LABEL_GAP = 10;

/**
 * Where each symbol's label goes, relative to its foot: to its right, else its left, else nowhere.
 * No label covers a symbol or an earlier label, unless it is the first of a crowd.
 */
export function placeLabels(feet: Point[], width: number): (Box | null)[] {
  const symbolsAndLabels = createLabelSpace();
  const neighbourhoods = createLabelSpace();
  for (const { x, y } of feet)
    symbolsAndLabels.take({ ...SYMBOL, x: x + SYMBOL.x, y: y + SYMBOL.y });

  return feet.map(({ x, y }) => {
    const sides = [LABEL_GAP, -LABEL_GAP - width].map((left) => ({
      x: x + left,
      y: y + LABEL_TOP,
      width,
      height: LABEL_HEIGHT,
    }));
    const box =
      symbolsAndLabels.takeFirstFree(sides) ?? neighbourhoods.takeFirstFree(sides.slice(0, 1));
    if (!box) return null;
    symbolsAndLabels.take(box);
    neighbourhoods.take({
      x: box.x - width,
      y: box.y - width,
      width: 3 * width,
      height: LABEL_HEIGHT + 2 * width,
    });
    return { ...box, x: box.x - x, y: LABEL_TOP };
  });
}
