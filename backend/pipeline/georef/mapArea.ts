import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { Placement } from '@/models/plates';
import { pageProjection } from '@/utils/platePlacement';
import { boxAround } from '@/utils/polygon';
import type { Circle, Linework, Stroke } from '../plates/pdf/linework';
import { findDrawnRunways, offStrip } from './drawnRunways';
import type { Transform } from './embedded';
import { measureGrid } from './grid';
import { apart } from './leastSquares';
import { findPanels, type Panel } from './panels';

type MapArea = Pick<Placement, 'outline' | 'insets'>;

// In square points. A plan view covers about 100,000, a profile or an airport sketch over 10,000.
const LEAST_PLAN_VIEW = 45_000;
const LEAST_PROFILE = 6000;
// Rows of minimums are lower than this.
const LOWEST_PROFILE_PT = 50;
// A profile and its minimums take 100 points or more.
const LEAST_ROOM_BENEATH_PT = 70;
// A smaller box holds a frequency or a note, and the airplane may pass over it.
const SMALLEST_INSET_PT = 36;
const NEAR_GRID_PT = 6;
const LONGEST_TICK_PT = 7;
const LEAST_FRAME_SHARE = 0.75;
const SMALLEST_LENS_PT = 25;
const LENS_SIDES = 16;

function mapArea({ outline, holes }: Panel): MapArea {
  const insets = holes.filter((hole) => {
    const { width, height } = boxAround(hole);
    return Math.min(width, height) >= SMALLEST_INSET_PT;
  });
  return { outline, insets };
}

/**
 * The plan view is the largest panel of an approach. The profile and the airport sketch must be
 * found as panels of their own, or else a broken rule has let it run on into one of them.
 */
export function findPlanView(strokes: Stroke[]): MapArea | null {
  const [largest, ...others] = findPanels(strokes, LEAST_PROFILE);
  if (!largest || largest.area < LEAST_PLAN_VIEW) return null;
  const bottomOf = ({ box }: Panel): number => box.y + box.height;
  const beneath = others.filter(
    (panel) => bottomOf(panel) > bottomOf(largest) && panel.box.height >= LOWEST_PROFILE_PT,
  );
  // A helicopter's approach to a point in space has no sketch, and a profile of the full width.
  const isWhole = beneath.length >= 2 || beneath[0]?.box.width >= largest.box.width - 1;
  const leavesRoom = beneath.some(
    (panel) => bottomOf(panel) - bottomOf(largest) >= LEAST_ROOM_BENEATH_PT,
  );
  return isWhole && leavesRoom ? mapArea(largest) : null;
}

const ringOf = ({ centre, radius }: Circle): Point[] =>
  Array.from({ length: LENS_SIDES }, (_, side) => (2 * Math.PI * side) / LENS_SIDES).map(
    (angle) => ({
      x: Math.round(centre.x + radius * Math.cos(angle)),
      y: Math.round(centre.y + radius * Math.sin(angle)),
    }),
  );

function sidesOf({ x, y, width, height }: Box): Stroke[] {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return corners.map((to, index) => ({ from: corners.at(index - 1)!, to, widthPt: 1 }));
}

/** A diagram's frame, less any box or circle within it, such as a magnified crossing. */
export function findDiagramArea(linework: Linework, frame: Box, transform: Transform): MapArea {
  const { strokes, shapes, circles } = linework;
  const lines = strokes.filter(({ from, to }) => apart(from, to) > LONGEST_TICK_PT);
  const grid = measureGrid(lines, pageProjection(transform));
  const onGrid = new Set(
    grid.filter(({ missPt }) => missPt <= NEAR_GRID_PT).map(({ stroke }) => stroke),
  );
  const [panel] = findPanels(
    [...lines.filter((line) => !onGrid.has(line)), ...sidesOf(frame)],
    LEAST_FRAME_SHARE * frame.width * frame.height,
  );
  if (!panel) throw new Error('its frame holds more than one map');

  const runways = findDrawnRunways(shapes);
  const lenses = circles.filter(
    ({ centre, radius }) =>
      radius >= SMALLEST_LENS_PT && runways.every((runway) => offStrip(runway, centre) > radius),
  );
  // A smaller circle rings the true place of what a larger one magnifies.
  const magnified = lenses
    .sort((a, b) => b.radius - a.radius)
    .slice(0, Math.ceil(lenses.length / 2));
  const { outline, insets } = mapArea(panel);
  return { outline, insets: [...insets, ...magnified.map(ringOf)] };
}
