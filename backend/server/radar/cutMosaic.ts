import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  MOSAIC_BOUNDS,
  MOSAIC_CELLS_PER_DEG,
  PIECE_SIZES_DEG,
  SQUARE_DEG,
  UNKNOWN,
} from '@/constants/radar';
import type { RadarFrame } from '@/models/radar';
import { boundsOverlap } from '@/utils/bounds';
import { coarsen } from '@/utils/radar/coarsen';
import { boundsFrom, type Corner, cornersOver, pieceName } from '@/utils/radar/pieces';
import { runsOf, toRun, writeRuns } from '@/utils/radar/runs';
import { toInstant } from '@/utils/weather/reportTime';
import type { Mosaic } from './mosaic';

const SIDE = SQUARE_DEG * MOSAIC_CELLS_PER_DEG;

/** Whatever of the square lies off the mosaic is unknown. */
function runsOfSquare(
  { bounds, columns, rows }: Mosaic,
  { values, levelByValue }: Awaited<ReturnType<Mosaic['unpack']>>,
  { west, south }: Corner,
): number[] {
  if (!boundsOverlap(bounds, boundsFrom({ west, south }, SQUARE_DEG)))
    return [toRun(SIDE * SIDE, UNKNOWN)];
  const levels = new Uint8Array(SIDE * SIDE).fill(UNKNOWN);
  const top = Math.round((bounds.north - south - SQUARE_DEG) * MOSAIC_CELLS_PER_DEG);
  const left = Math.round((west - bounds.west) * MOSAIC_CELLS_PER_DEG);
  const [firstX, endX] = [Math.max(0, -left), Math.min(SIDE, columns - left)];
  for (let y = Math.max(0, -top); y < Math.min(SIDE, rows - top); y++) {
    const from = (top + y) * columns + left;
    const to = y * SIDE;
    for (let x = firstX; x < endX; x++) levels[to + x] = levelByValue[values[from + x]];
  }
  return runsOf(levels);
}

/** Cuts every piece of every size. Requests are answered between one square and the next. */
export async function cutMosaic(mosaic: Mosaic): Promise<RadarFrame> {
  const cells = await mosaic.unpack();
  const pieces: RadarFrame['pieces'] = {};
  for (const corner of cornersOver(MOSAIC_BOUNDS, SQUARE_DEG)) {
    let runs = runsOfSquare(mosaic, cells, corner);
    let finerSide = SIDE;
    for (const sizeDeg of PIECE_SIZES_DEG) {
      const side = (SIDE * SQUARE_DEG) / sizeDeg;
      runs = coarsen(runs, finerSide, finerSide / side);
      finerSide = side;
      (pieces[pieceName(sizeDeg, corner)] ??= []).push({ ...corner, side, runs: writeRuns(runs) });
    }
    await nextTurn();
  }
  return { observedAt: toInstant(mosaic.observedAt), pieces };
}
