import type { Box } from '@/models/camera';

const CELL_PT = 8;

export interface LabelSpace {
  take(box: Box): void;
  /** Takes the first of the boxes that touches nothing taken. */
  takeFirstFree(boxes: Box[]): Box | undefined;
}

function cellsUnder({ x, y, width, height }: Box): number[] {
  const cells: number[] = [];
  for (let row = Math.round(y / CELL_PT); row < Math.round((y + height) / CELL_PT); row++) {
    for (
      let column = Math.round(x / CELL_PT);
      column < Math.round((x + width) / CELL_PT);
      column++
    ) {
      cells.push(row * 4096 + column);
    }
  }
  return cells;
}

/** Keeps labels on a screen apart, at a cost that does not grow with how many there are. */
export function createLabelSpace(): LabelSpace {
  const taken = new Set<number>();
  const take = (box: Box): void => cellsUnder(box).forEach((cell) => taken.add(cell));
  return {
    take,
    takeFirstFree(boxes) {
      const free = boxes.find((box) => !cellsUnder(box).some((cell) => taken.has(cell)));
      if (free) take(free);
      return free;
    },
  };
}
