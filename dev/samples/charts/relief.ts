import { ImageData } from '@napi-rs/canvas';
import { TILE_PIXELS } from '@/constants/packageKinds';
import { METRES_PER_FOOT } from '@/constants/units';
import type { TileAddress } from '../../../backend/pipeline/tileArchive';
import { CELL_M, COLUMNS, GRID_ORIGIN, GRID_SCALE, ROWS } from '../land/grid';
import type { ReliefStyle } from './sheet';

const TINT_STEP_FT = 100;
const HIGHEST_FT = 15000;

const channels = (color: string): number[] =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

/** How bright each cell is under a light from the north-west. Level ground is 1. */
function lighting(heights: Float32Array, strength: number): Float32Array {
  const light = new Float32Array(heights.length).fill(1);
  const [diagonal, run] = [COLUMNS + 1, 2 * Math.SQRT2 * CELL_M];
  for (let at = diagonal; at < heights.length - diagonal; at++) {
    const rise = (heights[at + diagonal] - heights[at - diagonal]) / run;
    const facing = rise / (Math.abs(rise) + 0.35);
    light[at] = 1 + strength * facing * (facing > 0 ? 0.16 : 0.55);
  }
  return light;
}

/** Paints tints, hill shading and contours, pixel by pixel so that they are sharp at any zoom. */
export function reliefPainter(
  heights: Float32Array,
  { tints, shading, contourFt, contourInk }: ReliefStyle,
): (tile: TileAddress) => ImageData {
  const [side, columns, rows, feetPerMetre] = [TILE_PIXELS, COLUMNS, ROWS, 1 / METRES_PER_FOOT];
  const light = lighting(heights, shading);
  const palette = Uint8Array.from(
    Array.from({ length: HIGHEST_FT / TINT_STEP_FT }, (_, step) =>
      channels(tints.filter(([fromFt]) => fromFt <= step * TINT_STEP_FT).pop()![1]),
    ).flat(),
  );
  const [inkRed, inkGreen, inkBlue] = channels(contourInk[0]);
  const inkOpacity = contourInk[1];

  return (tile) => {
    const pixels = new Uint8ClampedArray(side * side * 4).fill(255);
    const step = GRID_SCALE / 2 ** tile.z / side;
    const left = (tile.x * side + 0.5) * step - GRID_ORIGIN.x - 0.5;
    const top = (tile.y * side + 0.5) * step - GRID_ORIGIN.y - 0.5;
    for (let y = 0, out = 0; y < side; y++) {
      const row = Math.max(0, Math.min(rows - 1.001, top + y * step));
      const down = row - Math.floor(row);
      for (let x = 0; x < side; x++, out += 4) {
        const column = Math.max(0, Math.min(columns - 1.001, left + x * step));
        const across = column - Math.floor(column);
        const at = Math.floor(row) * columns + Math.floor(column);
        const under = at + columns;

        const upperRise = heights[at + 1] - heights[at];
        const lowerRise = heights[under + 1] - heights[under];
        const upper = heights[at] + upperRise * across;
        const southRise = heights[under] + lowerRise * across - upper;
        const eastRise = upperRise + (lowerRise - upperRise) * down;
        const feet = (upper + southRise * down) * feetPerMetre;

        const level = Math.max(1, Math.round(feet / contourFt)) * contourFt;
        const feetPerPixel = Math.sqrt(eastRise ** 2 + southRise ** 2) * step * feetPerMetre + 1e-6;
        const ink = Math.max(0, 1 - Math.abs(feet - level) / feetPerPixel / 1.3) * inkOpacity;

        const lit =
          (light[at] + (light[at + 1] - light[at]) * across) * (1 - down) +
          (light[under] + (light[under + 1] - light[under]) * across) * down;
        const tint = 3 * Math.floor(Math.max(0, feet) / TINT_STEP_FT);
        const paper = lit * (1 - ink);
        pixels[out] = palette[tint] * paper + inkRed * ink;
        pixels[out + 1] = palette[tint + 1] * paper + inkGreen * ink;
        pixels[out + 2] = palette[tint + 2] * paper + inkBlue * ink;
      }
    }
    return new ImageData(pixels, side, side);
  };
}
