import { CLEAR, MOSAIC_CELLS_PER_DEG, SQUARE_DEG, UNKNOWN } from '@/constants/radar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { Bounds, LatLon } from '@/models/geo';
import type { RadarSquare } from '@/models/radar';
import { boundsOverlap } from '@/utils/bounds';
import { coarsen } from '@/utils/radar/coarsen';
import { boundsFrom, cornersOver } from '@/utils/radar/pieces';
import { levelOfDbz, runsOf, toRun, writeRuns } from '@/utils/radar/runs';
import { ringBounds } from '@/utils/weather/tfrAreas';
import { swell } from '../../samples/land/noise';
import { STORM_AREA } from './advisories';
import { latest } from './reports';

const STORM_BOUNDS = ringBounds(STORM_AREA);

/** The middle of the storm's area, its half length and half width, and the way that it lies. */
const LINE = { lat: 47.41, lon: -123.62, alongNm: 30, acrossNm: 9.5, east: 0.38, north: 0.925 };
const NM_PER_DEG = { east: 40.6, north: 60 };
/** From 240° at 20 kt, as the SIGMET says. */
const DRIFT_KT = { east: 17.3, north: 10 };
/** The sample radars reach no further out to sea. */
const COVERED_EAST_OF = -125;

const FRAME_MS = 2 * MINUTE_MS;
const FRAME_COUNT = 12;

/** Cells grow on the line's upwind side, drift through it, and die out on the other. */
function showerDbz({ lat, lon }: LatLon, at: number): number {
  const [east, north] = [(lon - LINE.lon) * NM_PER_DEG.east, (lat - LINE.lat) * NM_PER_DEG.north];
  const along = (east * LINE.east + north * LINE.north) / LINE.alongNm;
  const across = (east * LINE.north - north * LINE.east) / LINE.acrossNm;
  const within = 1 - along ** 6 - across ** 2;
  if (within <= 0) return 0;
  const hours = (at % (30 * DAY_MS)) / HOUR_MS;
  const [x, y] = [east - DRIFT_KT.east * hours, north - DRIFT_KT.north * hours];
  return within ** 0.7 * (37 + 22 * swell(x / 9, y / 9) + 7 * swell(x / 2.7, y / 2.7));
}

export function showerLevels(
  bounds: Bounds,
  { columns, rows }: { columns: number; rows: number },
  at: number,
): Uint8Array {
  const { west, south, east, north } = bounds;
  const levels = new Uint8Array(columns * rows).fill(CLEAR);
  if (!boundsOverlap(bounds, STORM_BOUNDS)) return levels;
  return levels.map((_, index) => {
    const lat = north - ((north - south) * (Math.floor(index / columns) + 0.5)) / rows;
    const lon = west + ((east - west) * ((index % columns) + 0.5)) / columns;
    const dbz = showerDbz({ lat, lon }, at);
    return dbz > 0 ? levelOfDbz(dbz) : CLEAR;
  });
}

/** Oldest first. The newest is 2 to 4 minutes old, as the real one is. */
export const sampleRadarTimes = (now: number): number[] =>
  Array.from(
    { length: FRAME_COUNT },
    (_, index) => latest(now, FRAME_MS) - (FRAME_COUNT - index) * FRAME_MS,
  );

export function sampleRadarPiece(at: number, piece: string): RadarSquare[] {
  const [sizeDeg, west, south] = piece.split('/').map(Number);
  const fullSide = SQUARE_DEG * MOSAIC_CELLS_PER_DEG;
  const side = (fullSide * SQUARE_DEG) / sizeDeg;
  return cornersOver(boundsFrom({ west, south }, sizeDeg), SQUARE_DEG).map((corner) => {
    const bounds = boundsFrom(corner, SQUARE_DEG);
    const grid = { columns: fullSide, rows: fullSide };
    const runs = boundsOverlap(bounds, STORM_BOUNDS)
      ? coarsen(runsOf(showerLevels(bounds, grid, at)), fullSide, fullSide / side)
      : [toRun(side * side, corner.west < COVERED_EAST_OF ? UNKNOWN : CLEAR)];
    return { ...corner, side, runs: writeRuns(runs) };
  });
}
