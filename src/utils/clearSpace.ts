import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { growBox } from './boxes';
import { pointGap } from './camera';
import { clamp } from './clamp';
import { boxAround } from './polygon';

/** What floats over a chart or a plate, in screen points. */
export interface ControlLayout {
  /** The part of the screen that shows the chart. */
  area: Box;
  controls: Box[];
}

/** Where on the screen an anchor goes, and the scale of the chart round it. */
export interface Framing {
  spot: Point;
  scale: number;
}

/** Room from a control, in points: for a pin's head, then less on a screen that has no more. */
const CLEARANCES = [38, 28, 20, 10, 0];
const ZOOM_STEP = 0.9;

// Rounding must not put a point that was placed on a box's edge inside it.
const holds = (box: Box, { x, y }: Point): boolean =>
  Math.min(x - box.x, box.x + box.width - x, y - box.y, box.y + box.height - y) > 0.01;

/** Boxes of the area that touch no control. Every one that could grow no larger is among them. */
function clearBoxes({ area, controls }: ControlLayout): Box[] {
  const [right, bottom] = [area.x + area.width, area.y + area.height];
  const topFirst = [...controls].sort((a, b) => a.y - b.y);
  const lefts = new Set([area.x, ...controls.map(({ x, width }) => Math.max(area.x, x + width))]);
  const rights = new Set([right, ...controls.map(({ x }) => Math.min(right, x))]);
  const boxes: Box[] = [];
  for (const x of lefts) {
    for (const end of [...rights].filter((edge) => edge > x)) {
      const inTheWay = topFirst.filter((box) => box.x < end && box.x + box.width > x);
      let y = area.y;
      for (const next of [...inTheWay, { y: bottom, height: 0 }]) {
        const height = Math.min(next.y, bottom) - y;
        if (height > 0) boxes.push({ x, y, width: end - x, height });
        y = Math.max(y, next.y + next.height);
      }
    }
  }
  return boxes;
}

export function largestClearBox(layout: ControlLayout): Box {
  const size = ({ width, height }: Box): number => width * height;
  return clearBoxes(layout).sort((a, b) => size(b) - size(a))[0] ?? layout.area;
}

export function hasClearSquare(layout: ControlLayout, side: number): boolean {
  return clearBoxes(layout).some(({ width, height }) => Math.min(width, height) >= side);
}

function roomyBoxes({ area, controls }: ControlLayout): Box[] {
  for (const clearance of CLEARANCES) {
    const boxes = clearBoxes({
      area: growBox(area, -clearance / 2),
      controls: controls.map((box) => growBox(box, clearance)),
    }).filter(({ width, height }) => Math.min(width, height) >= clearance);
    if (boxes.length > 0) return boxes;
  }
  return [area];
}

/** `offsets` lead from the anchor to each thing to show, in screen points at a scale of 1. */
export function showsAll(
  { area, controls }: ControlLayout,
  offsets: Point[],
  { spot, scale }: Framing,
): boolean {
  return offsets.every(({ x, y }) => {
    const at = { x: spot.x + x * scale, y: spot.y + y * scale };
    return holds(area, at) && !controls.some((box) => holds(growBox(box, CLEARANCES[0]), at));
  });
}

/** The framing nearest to the wanted one that hides nothing. It slides before it zooms out. */
export function frameClear(layout: ControlLayout, offsets: Point[], wanted: Framing): Framing {
  if (showsAll(layout, offsets, wanted)) return wanted;
  const all = boxAround(offsets);
  const framings = roomyBoxes(layout).map(({ x, y, width, height }) => {
    const scale = Math.min(wanted.scale, width / all.width, height / all.height);
    const [left, top] = [x - all.x * scale, y - all.y * scale];
    const spot = {
      x: clamp(wanted.spot.x, left, left + width - all.width * scale),
      y: clamp(wanted.spot.y, top, top + height - all.height * scale),
    };
    return { spot, scale };
  });
  const slide = ({ spot }: Framing): number => pointGap(spot, wanted.spot);
  return framings.sort((a, b) => b.scale - a.scale || slide(a) - slide(b))[0];
}

export function nearestClearSpot(layout: ControlLayout, wanted: Point): Point {
  return frameClear(layout, [{ x: 0, y: 0 }], { spot: wanted, scale: 1 }).spot;
}

/** Zooms out about the anchor until nothing is hidden. Null if that would pass the least scale. */
export function zoomClear(
  layout: ControlLayout,
  offsets: Point[],
  { spot, scale: from }: Framing,
  leastScale: number,
): Framing | null {
  for (let scale = from; scale >= leastScale; scale *= ZOOM_STEP) {
    if (showsAll(layout, offsets, { spot, scale })) return { spot, scale };
  }
  return null;
}
