import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { METRES_PER_FOOT } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { longestRunwayFt, type Airfield } from './airfields';
import * as grid from './grid';
import * as noise from './noise';
import { PEAKS, RANGES } from './peaks';
import { LAKES, RIVERS } from './waters';

// Bound once: through tsx, each use of an import is a getter's call, and these run per cell.
const { COLUMNS, ROWS, CELL_M, toGrid } = grid;
const { swell } = noise;

const CELLS_PER_KM = 1000 / CELL_M;

function ease(share: number): number {
  return share <= 0 ? 0 : share >= 1 ? 1 : share * share * (3 - 2 * share);
}

/** Each cell's distance, in cells, from what `paint` makes of the lines. */
function distancesFrom(lines: LatLon[][], paint: (pen: SKRSContext2D) => void): Float32Array {
  const canvas = createCanvas(COLUMNS, ROWS);
  const pen = canvas.getContext('2d');
  for (const line of lines) {
    line.map(toGrid).forEach(({ x, y }, index) => (index ? pen.lineTo(x, y) : pen.moveTo(x, y)));
  }
  paint(pen);
  const pixels = canvas.data();
  const far = new Float32Array(COLUMNS * ROWS);
  for (let at = 0; at < far.length; at++) far[at] = pixels[at * 4 + 3] > 127 ? 0 : COLUMNS;

  for (const step of [1, -1]) {
    for (let row = step > 0 ? 1 : ROWS - 2; row >= 0 && row < ROWS; row += step) {
      for (let count = 0; count < COLUMNS; count++) {
        const at = row * COLUMNS + (step > 0 ? count : COLUMNS - 1 - count);
        const above = at - step * COLUMNS;
        const behind = count === 0 ? 0 : step;
        const ahead = count === COLUMNS - 1 ? 0 : step;
        const straight = Math.min(far[at - behind], far[above]) + 1;
        const slanted = Math.min(far[above - behind], far[above + ahead]) + Math.SQRT2;
        far[at] = Math.min(far[at], straight, slanted);
      }
    }
  }
  return far;
}

/** Visits the cells of an oval, with how far out each lies: 0 in the middle and 1 at the rim. */
function withinOval(
  centre: LatLon,
  [eastKm, northKm]: [number, number],
  visit: (at: number, out: number) => void,
): void {
  const middle = toGrid(centre);
  const [x, y] = [Math.floor(middle.x), Math.floor(middle.y)];
  const [across, down] = [Math.ceil(eastKm * CELLS_PER_KM), Math.ceil(northKm * CELLS_PER_KM)];
  for (let row = Math.max(0, y - down); row < Math.min(ROWS, y + down); row++) {
    for (let column = Math.max(0, x - across); column < Math.min(COLUMNS, x + across); column++) {
      const out = Math.sqrt(((column - x) / across) ** 2 + ((row - y) / down) ** 2);
      if (out < 1) visit(row * COLUMNS + column, out);
    }
  }
}

/** Branching crests, from 0 in a valley to 1 on a summit. */
function ridges(at: number): number {
  const column = at % COLUMNS;
  const row = (at - column) / COLUMNS;
  let x = column / 92 + 0.2 * swell(column / 70, row / 70 + 40);
  let y = row / 92 + 0.2 * swell(column / 70 + 60, row / 70);
  let sum = 0;
  let weight = 1;
  for (let share = 0.48; share > 0.03; share *= 0.55) {
    const crest = (1 - Math.abs(swell(x, y))) ** 2 * weight;
    sum += crest * share;
    weight = Math.min(1, 0.5 + crest);
    const turned = 1.6 * x + 1.2 * y;
    y = 1.6 * y - 1.2 * x;
    x = turned;
  }
  return sum;
}

/** The lowland's hills run north and south, as the ice left them. */
function lowlandM(at: number): number {
  const x = at % COLUMNS;
  const y = (at - x) / COLUMNS;
  return (
    122 + 60 * swell(x / 60, y / 105) + 28 * swell(x / 17, y / 42) + 8 * swell(x / 6.5, y / 14)
  );
}

/** Made-up ground, in metres, that meets the real coast, summits and airport elevations. */
export function shapeHeights(seas: LatLon[][], airfields: Airfield[]): Float32Array {
  const toShore = distancesFrom([...seas, ...LAKES], (pen) => pen.fill('evenodd'));
  const toRiver = distancesFrom(
    RIVERS.map(({ places }) => places),
    (pen) => Object.assign(pen, { lineWidth: 2 }).stroke(),
  );
  const heights = new Float32Array(new SharedArrayBuffer(COLUMNS * ROWS * 4));

  for (const { eastKm, northKm, crestM, ...centre } of RANGES) {
    withinOval(centre, [eastKm, northKm], (at, out) => {
      heights[at] = Math.max(heights[at], crestM * ease((1 - out) / 0.5));
    });
  }
  for (let at = 0; at < heights.length; at++) {
    if (toShore[at] === 0) {
      heights[at] = 0;
      continue;
    }
    const inland = ease(toShore[at] / 45);
    const crest = heights[at] && ridges(at);
    // Spurs run down to the river where a crest meets its valley.
    const valley = 1 - Math.exp((-toRiver[at] * (0.25 + crest)) / 13);
    const mountains = heights[at] * (0.1 + valley * (0.06 + 0.9 * crest));
    const bluffs = ease(0.12 + toShore[at] / 11) * (0.06 + 0.94 * ease((toRiver[at] - 4) / 16));
    heights[at] = 2 + lowlandM(at) * bluffs + mountains * inland;
  }
  for (const { elevationFt, reachKm, ...summit } of PEAKS) {
    withinOval(summit, [reachKm, reachKm], (at, out) => {
      const gullies = 1 - Math.min(1, out * 4) * 0.6 * (1 - Math.min(1, ridges(at)));
      const form = elevationFt < 4000 ? ease(1 - out) : (1 - out) ** 1.7;
      const share = form * gullies * ease(toShore[at] / 8);
      heights[at] += (elevationFt * METRES_PER_FOOT - heights[at]) * share;
    });
  }
  for (const field of [...airfields].reverse()) {
    if (field.facilityType !== 'AIRPORT' || field.useType !== 'PUBLIC') continue;
    const reachKm = 1 + (longestRunwayFt(field) * METRES_PER_FOOT) / 1400;
    const fieldM = Math.max(1, (field.elevationFt ?? 0) * METRES_PER_FOOT);
    withinOval(field, [reachKm, reachKm], (at, out) => {
      const levelled = ease((1 - out) * (2 + 2 * ridges(at)));
      if (toShore[at] > 0) heights[at] += (fieldM - heights[at]) * levelled;
    });
  }
  return heights;
}
