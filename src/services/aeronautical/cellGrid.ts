import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';

/** Square cells over a box of the plane, numbered row by row. They lie the same whatever the box. */
export interface CellGrid {
  columns: number;
  count: number;
  middleOf(cell: number): Point;
  /** Numbers the square, so many cells across, that a cell is in. */
  squareOf(cell: number, across: number): number;
  /** Those whose middle is inside some rings, by the even-odd rule. */
  cellsIn(rings: Point[][]): number[];
}

export function createCellGrid(box: Box, side: number): CellGrid {
  const left = Math.floor(box.x / side);
  const top = Math.floor(box.y / side);
  const columns = Math.ceil(box.width / side);
  const rows = Math.ceil(box.height / side);

  function cellsIn(rings: Point[][]): number[] {
    const crossings: number[][] = [];
    for (const ring of rings) {
      const worlds = Math.round(box.x + box.width / 2 - ring[0].x);
      for (let at = 1; at < ring.length; at++) {
        const from = ring[at - 1];
        const to = ring[at];
        const first = Math.max(0, Math.ceil(Math.min(from.y, to.y) / side) - top);
        const past = Math.min(rows, Math.ceil(Math.max(from.y, to.y) / side) - top);
        for (let row = first; row < past; row++) {
          const share = ((row + top) * side - from.y) / (to.y - from.y);
          (crossings[row] ??= []).push((from.x + share * (to.x - from.x) + worlds) / side - left);
        }
      }
    }
    const cells: number[] = [];
    crossings.forEach((edges, row) => {
      edges.sort((a, b) => a - b);
      for (let at = 0; at < edges.length; at += 2) {
        const past = Math.min(columns, edges[at + 1]);
        for (let column = Math.max(0, Math.ceil(edges[at])); column < past; column++) {
          cells.push(row * columns + column);
        }
      }
    });
    return cells;
  }

  return {
    columns,
    count: columns * rows,
    middleOf: (cell) => ({
      x: (left + (cell % columns)) * side,
      y: (top + Math.floor(cell / columns)) * side,
    }),
    squareOf: (cell, across) =>
      Math.floor((top + Math.floor(cell / columns)) / across) * columns +
      Math.floor((left + (cell % columns)) / across),
    cellsIn,
  };
}

/** A patch of cells, then what is left as each rim is peeled off it, up to a number of times. */
export function peel({ columns, count }: CellGrid, patch: number[], times: number): number[][] {
  const depths = new Uint8Array(count);
  const cores = [patch];
  for (let depth = 1; depth <= times; depth++) {
    const outer = cores[depth - 1];
    for (const cell of outer) depths[cell] = depth;
    const inner = outer.filter(
      (cell) =>
        depths[cell - 1] === depth &&
        depths[cell + 1] === depth &&
        depths[cell - columns] === depth &&
        depths[cell + columns] === depth,
    );
    if (inner.length === 0) break;
    cores.push(inner);
  }
  return cores;
}

/** The parts of a patch that do not touch each other. */
export function piecesOf({ columns, count }: CellGrid, patch: number[]): number[][] {
  const isLeft = new Uint8Array(count);
  for (const cell of patch) isLeft[cell] = 1;
  const pieces: number[][] = [];
  for (const seed of patch) {
    if (!isLeft[seed]) continue;
    const piece: number[] = [];
    const take = (cell: number): void => {
      if (!isLeft[cell]) return;
      isLeft[cell] = 0;
      piece.push(cell);
    };
    take(seed);
    for (let at = 0; at < piece.length; at++) {
      const cell = piece[at];
      if (cell % columns > 0) take(cell - 1);
      if (cell % columns < columns - 1) take(cell + 1);
      take(cell - columns);
      take(cell + columns);
    }
    pieces.push(piece);
  }
  return pieces;
}
