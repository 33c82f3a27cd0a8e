import type { Box } from '@/models/camera';
import type { Placement } from '@/models/plates';
import { pageProjection } from '@/utils/platePlacement';
import type { Stroke } from '../plates/pdf/linework';
import type { Transform } from './embedded';
import { measureGrid } from './grid';
import { apart } from './leastSquares';
import { boxAround, findPanels, type Panel } from './panels';

type MapArea = Pick<Placement, 'outline' | 'insets'>;

// In square points. A plan view covers about 100,000, a profile or an airport sketch over 10,000.
const LEAST_PLAN_VIEW = 45_000;
const LEAST_PROFILE = 6000;
// Rows of minimums are lower than this.
const LOWEST_PROFILE_PT = 50;
// A smaller box holds a frequency or a note, and the airplane may pass over it.
const SMALLEST_INSET_PT = 36;
const NEAR_GRID_PT = 6;
const LONGEST_TICK_PT = 7;
const LEAST_FRAME_SHARE = 0.6;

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
  return beneath.length >= 2 ? mapArea(largest) : null;
}

function sidesOf({ x, y, width, height }: Box): Stroke[] {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return corners.map((to, index) => ({ from: corners.at(index - 1)!, to, widthPt: 1 }));
}

/** A diagram's frame, less any box within it, such as a magnified part of the ramp. */
export function findDiagramArea(strokes: Stroke[], frame: Box, transform: Transform): MapArea {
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
  return mapArea(panel);
}
