import type { Point } from '@/models/geo';
import type { Placement } from '@/models/plates';
import { mercator } from '@/utils/mercator';
import { pageProjection } from '@/utils/platePlacement';
import { boxAround } from '@/utils/polygon';

// A plate is a Lambert conic and the map is Mercator. With cells this small they agree within 10 m.
const CELLS = 10;
const ROW = CELLS + 1;

/** A plan view bent onto the Mercator square. Its outline and insets are there too. */
export interface PlanViewMesh {
  onPage: Point[];
  onMap: Point[];
  /** Three indices into the points for each triangle. */
  triangles: number[];
  outline: Point[];
  insets: Point[][];
}

export function planViewMesh(placement: Placement): PlanViewMesh {
  const { toGround } = pageProjection(placement);
  const toMap = (point: Point): Point => mercator.toPlane(toGround(point));
  const box = boxAround(placement.outline);
  const onPage = Array.from({ length: ROW * ROW }, (_, index) => ({
    x: box.x + (box.width * (index % ROW)) / CELLS,
    y: box.y + (box.height * Math.floor(index / ROW)) / CELLS,
  }));
  const triangles = Array.from({ length: CELLS * CELLS }, (_, cell) => {
    const corner = cell + Math.floor(cell / CELLS);
    return [0, 1, ROW, 1, ROW, ROW + 1].map((step) => corner + step);
  }).flat();
  return {
    onPage,
    triangles,
    onMap: onPage.map(toMap),
    outline: placement.outline.map(toMap),
    insets: placement.insets.map((inset) => inset.map(toMap)),
  };
}
