import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { between } from '../land/course';

const CELL = 3;
const CROSSED = 1;
const TAKEN = 2;
const DIRECTIONS = [0, 4, 6, 2, 7, 1, 5, 3].map((eighth) => ({
  x: Math.round(Math.cos((eighth * Math.PI) / 4)),
  y: Math.round(Math.sin((eighth * Math.PI) / 4)),
}));

/** Keeps track of where a sheet still has room for lettering. */
export interface Room {
  take(box: Box): void;
  /** Lettering may cross this line, but would rather not. */
  discourage(line: Point[]): void;
  isFree(box: Box): boolean;
  /** Takes the clearest free spot at one of these gaps from the anchor. A gap of 0 is on it. */
  find(anchor: Point, size: Pick<Box, 'width' | 'height'>, gaps: number[]): Box | null;
}

export function createRoom(face: Box): Room {
  const columns = Math.ceil(face.width / CELL);
  const cells = new Uint8Array(columns * Math.ceil(face.height / CELL));

  const isOnFace = ({ x, y, width, height }: Box): boolean =>
    x >= 0 && y >= 0 && x + width < face.width && y + height < face.height;

  function eachCell(box: Box, visit: (at: number) => void): void {
    if (!isOnFace(box)) return;
    for (let row = Math.floor(box.y / CELL); row * CELL < box.y + box.height; row++) {
      for (let column = Math.floor(box.x / CELL); column * CELL < box.x + box.width; column++) {
        visit(row * columns + column);
      }
    }
  }

  function clutter(box: Box): number {
    let sum = isOnFace(box) ? 0 : Infinity;
    eachCell(box, (at) => (sum += cells[at] === TAKEN ? Infinity : cells[at]));
    return sum;
  }

  const take = (box: Box): void => eachCell(box, (at) => (cells[at] = TAKEN));

  return {
    take,
    isFree: (box) => clutter(box) < Infinity,
    discourage(line) {
      line.slice(1).forEach((to, index) => {
        const steps = Math.ceil(Math.hypot(to.x - line[index].x, to.y - line[index].y) / CELL);
        for (let step = 0; step < steps; step++) {
          const spot = { ...between(line[index], to, step / steps), width: 1, height: 1 };
          eachCell(spot, (at) => (cells[at] ||= CROSSED));
        }
      });
    },
    find(anchor, { width, height }, gaps) {
      let best = { box: null as Box | null, cost: Infinity };
      for (const gap of gaps) {
        for (const way of gap === 0 ? [{ x: 0, y: 0 }] : DIRECTIONS) {
          const out = way.x && way.y ? gap * Math.SQRT1_2 : gap;
          const x = anchor.x + way.x * (out + width / 2) - width / 2;
          const y = anchor.y + way.y * (out + height / 2) - height / 2;
          const box = { x, y, width, height };
          const cost = clutter(box) + 1.5 * gap + (way.x && way.y ? 6 : 0);
          if (cost < best.cost) best = { box, cost };
        }
      }
      if (best.box) take(best.box);
      return best.box;
    },
  };
}
