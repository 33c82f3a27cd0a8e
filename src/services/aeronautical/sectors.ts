import type { AirspaceKind, OutlinedVolume } from '@/models/airspace';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { boxCentre, pointGap } from '@/utils/camera';
import { groupBy } from '@/utils/groupBy';
import { zoomOfScale } from '@/utils/mercator';
import { paced } from '@/utils/paced';
import { stackOf, type Shelf } from '../airspace/stack';
import { ringsOnPlane } from './airspaceShapes';
import { createCellGrid, peel, piecesOf, type CellGrid } from './cellGrid';

// Close in, sectors are wide and many fill the screen, so coarser cells do as well for less.
const cellPt = (scale: number): number => (zoomOfScale(scale) < 10 ? 10 : 18);
const DEEPEST = 5;
/** A sector offers one spot in each square of this many cells. */
const SPOT_CELLS = 5;
const MOST_SPOTS = 16;
/** A spot one cell further from every edge is worth being this much further from the middle. */
const PT_PER_DEPTH = 60;

// In cells from an edge. Two figures need less room than a name and a line of heights.
const LEAST_DEPTH: Partial<Record<AirspaceKind, number>> = { classB: 1, classC: 1, classD: 1 };
const LEAST_DEPTH_FOR_WORDS = 3;

/** Unbroken ground over which one airspace has one set of floors and ceilings. */
export interface Sector {
  id: string;
  /** Lowest first. There are two where a corridor runs through. */
  shelves: Shelf[];
  /** Points well inside it, the best first. */
  spots: Point[];
}

/** Splits an airspace's cells by which of its volumes lie over them. */
function patchesOf(grid: CellGrid, volumes: OutlinedVolume[]): Map<OutlinedVolume[], number[]> {
  if (volumes.length === 1) return new Map([[volumes, grid.cellsIn(ringsOnPlane(volumes[0]))]]);
  const over = new Map<number, OutlinedVolume[]>();
  for (const volume of volumes) {
    const joined = new Map<OutlinedVolume[] | undefined, OutlinedVolume[]>();
    for (const cell of grid.cellsIn(ringsOnPlane(volume))) {
      const before = over.get(cell);
      if (!joined.has(before)) joined.set(before, [...(before ?? []), volume]);
      over.set(cell, joined.get(before)!);
    }
  }
  return groupBy(over.keys(), (cell) => over.get(cell)!);
}

/** The sectors in a box that have room for a label at a scale. */
export async function sectorsIn(
  volumes: OutlinedVolume[],
  box: Box,
  scale: number,
): Promise<Sector[]> {
  const grid = createCellGrid(box, cellPt(scale) / scale);
  const middle = boxCentre(box);

  function spotsIn(cells: number[], leastDepth: number): Point[] {
    const spots = new Map<number, { at: Point; cost: number }>();
    const cores = peel(grid, cells, DEEPEST);
    for (let depth = cores.length - 1; depth >= leastDepth; depth--) {
      if (spots.size >= MOST_SPOTS) break;
      for (const cell of cores[depth]) {
        const square = grid.squareOf(cell, SPOT_CELLS);
        if (spots.has(square)) continue;
        const at = grid.middleOf(cell);
        spots.set(square, { at, cost: pointGap(at, middle) * scale - depth * PT_PER_DEPTH });
      }
    }
    const best = [...spots.values()].sort((a, b) => a.cost - b.cost);
    return best.slice(0, MOST_SPOTS).map(({ at }) => at);
  }

  function sectorsOf(key: string, own: OutlinedVolume[]): Sector[] {
    const patches = [...patchesOf(grid, own)].map(([over, cells]) => ({
      shelves: stackOf(over),
      cells,
    }));
    const alike = groupBy(patches, ({ shelves }) =>
      JSON.stringify(shelves.map(({ floor, ceiling }) => [floor, ceiling])),
    );
    const leastDepth = LEAST_DEPTH[own[0].kind] ?? LEAST_DEPTH_FOR_WORDS;
    return [...alike].flatMap(([limits, same]) => {
      const { shelves } = same[0];
      const cells = ([] as number[]).concat(...same.map((patch) => patch.cells));
      return piecesOf(grid, shelves.length > 0 ? cells : [])
        .map((piece) => spotsIn(piece, leastDepth))
        .filter((spots) => spots.length > 0)
        .map((spots, index) => ({ id: `${key} ${limits} ${index}`, shelves, spots }));
    });
  }

  const airspaces = [...groupBy(volumes, ({ airspaceKey }) => airspaceKey)];
  return (
    await Promise.all(airspaces.map(([key, own]) => paced(() => sectorsOf(key, own))))
  ).flat();
}
