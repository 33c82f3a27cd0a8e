import { INK_REACH_PT } from '@/constants/pens';
import type { Box, Viewport } from '@/models/camera';
import type { Stroke } from '@/models/drawings';
import type { Point } from '@/models/geo';
import { visibleBox } from '@/utils/camera';

export const INK_TILE_PT = 256;

/** A square of the plane, with the strokes that may reach into it in the order of drawing. */
export interface InkTile {
  /** Equal for two tiles only if they look the same. */
  key: string;
  corner: Point;
  strokes: Stroke[];
}

/** The way from one x to another. Where the plane wraps, that is the shorter way round. */
export function stepAcross(from: number, to: number, wraps: boolean): number {
  return wraps ? to - from - Math.round(to - from) : to - from;
}

const boxes = new WeakMap<Stroke, Box>();

function boxOf(stroke: Stroke, wraps: boolean): Box {
  const known = boxes.get(stroke);
  if (known) return known;
  const [first] = stroke.points;
  const xs = stroke.points.map(({ x }) => first.x + stepAcross(first.x, x, wraps));
  const ys = stroke.points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  const box = { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
  boxes.set(stroke, box);
  return box;
}

/** The tiles with ink on them in and around a view, on the grid of one scale. */
export function inkTiles(
  strokes: Stroke[],
  view: Viewport,
  scale: number,
  marginPt: number,
): InkTile[] {
  const seen = visibleBox(view, marginPt);
  const side = INK_TILE_PT / scale;
  const reach = INK_REACH_PT / scale;
  const cell = (at: number): number => Math.floor(at / side);
  const tiles = new Map<string, InkTile>();

  for (const stroke of strokes) {
    const { x: left, y, width, height } = boxOf(stroke, view.wraps);
    const x = view.x + stepAcross(view.x, left + width / 2, view.wraps) - width / 2;
    const lastColumn = cell(Math.min(x + width + reach, seen.x + seen.width));
    const lastRow = cell(Math.min(y + height + reach, seen.y + seen.height));
    for (let column = cell(Math.max(x - reach, seen.x)); column <= lastColumn; column++) {
      for (let row = cell(Math.max(y - reach, seen.y)); row <= lastRow; row++) {
        const address = `${column}/${row}`;
        const tile = tiles.get(address) ?? {
          key: `${scale}/${address}`,
          corner: { x: column * side, y: row * side },
          strokes: [],
        };
        tile.key += `,${stroke.id}`;
        tile.strokes.push(stroke);
        tiles.set(address, tile);
      }
    }
  }
  return [...tiles.values()];
}
