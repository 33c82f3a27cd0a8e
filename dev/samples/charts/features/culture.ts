import type { Point } from '@/models/geo';
import { between, course, rounded } from '../../land/course';
import { COLUMNS, fromGrid, ROWS } from '../../land/grid';
import { chance, meandering } from '../../land/noise';
import { paint, type Sheet } from '../sheet';
import { BLACK } from './inks';

const SCATTER_CELLS = 44;
const LOWEST_UPLAND_M = 95;
const PYLON = 'M-2.6 4L0 -6L2.6 4M-3 -3h6M-1.8 1h3.6';
const PYLON_PITCH = 70;

const RAILWAYS = [
  '47.59,-122.33 47.55,-122.305 47.47,-122.24 47.30,-122.23 47.20,-122.24 47.19,-122.30 47.24,-122.41',
  '47.72,-122.71 47.60,-122.73 47.53,-122.72 47.46,-122.79 47.33,-122.90 47.24,-123.08',
  '47.98,-122.19 47.90,-122.10 47.85,-121.97 47.85,-121.70 47.80,-121.56',
  '47.22,-122.48 47.10,-122.50 46.99,-122.55 46.85,-122.84',
].map(course);

const POWER_LINES = [
  '47.25,-123.05 47.42,-122.76 47.44,-122.68 47.50,-122.58',
  '47.35,-123.20 47.60,-123.03 47.83,-122.92 48.02,-122.82',
  '47.22,-122.10 47.48,-122.08 47.62,-121.99 47.92,-122.04 48.30,-122.16',
  '47.34,-122.12 47.33,-121.80 47.28,-121.50',
].map(course);

const FERRIES = [
  '47.602,-122.345 47.607,-122.48 47.62,-122.50',
  '47.813,-122.39 47.795,-122.49',
  '47.523,-122.40 47.516,-122.46 47.514,-122.49',
  '47.95,-122.305 47.974,-122.345',
].map(course);

/** Made-up spots on the uplands, for ponds. `share` is how many of a coarse grid's squares get one. */
export function scatter(sheet: Sheet, share: number, belowM: number): Point[] {
  const spots: Point[] = [];
  for (let row = 0; row < ROWS - SCATTER_CELLS; row += SCATTER_CELLS) {
    for (let column = 0; column < COLUMNS - SCATTER_CELLS; column += SCATTER_CELLS) {
      const x = column + Math.floor(chance(column, row + 1) * SCATTER_CELLS);
      const y = row + Math.floor(chance(column + 1, row) * SCATTER_CELLS);
      const metres = sheet.land.heights[y * COLUMNS + x];
      if (chance(column, row) < share && metres > LOWEST_UPLAND_M && metres < belowM) {
        spots.push(sheet.at(fromGrid({ x, y })));
      }
    }
  }
  return spots;
}

/** Railways, ferries and power lines, all sketched by eye. */
export function addCulture(sheet: Sheet): void {
  const ink = { stroke: BLACK, width: 0.7 };
  for (const places of RAILWAYS) {
    const line = rounded(meandering(places, 0.001).map(sheet.at), false, 1);
    sheet.lines('roads', [line], ink);
    sheet.lines('roads', [line], { ...ink, width: 5, dash: [0.7, 22] });
  }
  for (const places of FERRIES)
    sheet.lines('roads', [places.map(sheet.at)], { ...ink, dash: [4, 3] });
  for (const line of POWER_LINES.map((places) => places.map(sheet.at))) {
    sheet.lines('roads', [line], ink);
    line.slice(1).forEach((to, index) => {
      const count = Math.ceil(Math.hypot(to.x - line[index].x, to.y - line[index].y) / PYLON_PITCH);
      for (let step = 0.5; step < count; step++) {
        sheet.stamp('roads', between(line[index], to, step / count), 7, (pen) =>
          paint(pen, PYLON, ink),
        );
      }
    });
  }
}
