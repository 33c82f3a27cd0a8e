import { clamp } from '@/utils/clamp';
import { ceilingFt, floorFt, isSurface, type Shelf } from './stack';
import { limitWords } from './words';

/** Heights are in steps up from the ground, one step to each limit, so that no two labels meet. */
export interface SideView {
  steps: number;
  levels: { step: number; label: string }[];
  /** `left` and `right` are shares of the width. */
  blocks: { shelf: Shelf; bottom: number; top: number; left: number; right: number }[];
  stepOf(feet: number): number;
}

// Room for what is above the last limit.
const HEADROOM = 0.7;

/** Takes a stack, lowest first. Unknown ground is put at sea level. */
export function sideViewOf(stack: Shelf[], groundFt: number | null): SideView {
  const ground = groundFt ?? 0;
  const labels = new Map<number, string>();
  for (const shelf of stack) {
    if (!isSurface(shelf.floor)) labels.set(floorFt(shelf, ground), limitWords(shelf.floor));
    if (shelf.ceiling.feet !== null)
      labels.set(ceilingFt(shelf, ground), limitWords(shelf.ceiling));
  }
  const heights = [ground, ...[...labels.keys()].filter((feet) => feet > ground)];
  heights.sort((a, b) => a - b);
  const last = heights.length - 1;
  const steps = last + (stack.some(({ ceiling }) => ceiling.feet === null) ? 1 : HEADROOM);

  function stepOf(feet: number): number {
    if (feet === Infinity) return steps;
    const over = heights.findIndex((height) => height >= feet);
    if (over < 0) return last + HEADROOM / 2;
    if (over === 0) return 0;
    return over - clamp((heights[over] - feet) / (heights[over] - heights[over - 1]), 0, 1);
  }

  // Shelves that share a height stand side by side.
  const laneTops: number[] = [];
  const placed = stack.map((shelf) => {
    const [bottom, top] = [stepOf(floorFt(shelf, ground)), stepOf(ceilingFt(shelf, ground))];
    const free = laneTops.findIndex((laneTop) => laneTop <= bottom);
    const lane = free < 0 ? laneTops.length : free;
    laneTops[lane] = top;
    return { shelf, bottom, top, lane };
  });

  return {
    steps,
    levels: heights.slice(1).map((feet, index) => ({ step: index + 1, label: labels.get(feet)! })),
    blocks: placed.map(({ lane, ...block }) => ({
      ...block,
      left: lane / laneTops.length,
      right: (lane + 1) / laneTops.length,
    })),
    stepOf,
  };
}
