import type { Viewport } from '@/models/camera';
import { planeToScreen, visibleBox } from '@/utils/camera';

/** Near 180°, x runs on below 0 or past the last column, so that neighbors stay neighbors. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The tiles under the turned screen and a margin round it, nearest the middle first. */
export function visibleTiles(view: Viewport, z: number, marginPt: number): TileAddress[] {
  const count = 2 ** z;
  const box = visibleBox(view, marginPt * Math.SQRT2);
  const flatView = { ...view, wraps: false };
  const reach = ((Math.abs(view.cos) + Math.abs(view.sin)) * view.scale) / count / 2 + marginPt;
  const lastRow = Math.min(count - 1, Math.floor((box.y + box.height) * count));
  const found: { address: TileAddress; distance: number }[] = [];

  for (let y = Math.max(0, Math.floor(box.y * count)); y <= lastRow; y++) {
    for (let x = Math.floor(box.x * count); x < (box.x + box.width) * count; x++) {
      const centre = planeToScreen(flatView, { x: (x + 0.5) / count, y: (y + 0.5) / count });
      const dx = Math.abs(centre.x - view.width / 2);
      const dy = Math.abs(centre.y - view.height / 2);
      if (dx < view.width / 2 + reach && dy < view.height / 2 + reach) {
        found.push({ address: { z, x, y }, distance: Math.hypot(dx, dy) });
      }
    }
  }
  return found.sort((a, b) => a.distance - b.distance).map(({ address }) => address);
}

export function ancestorAt({ z, x, y }: TileAddress, zoom: number): TileAddress {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

export function childrenOf({ z, x, y }: TileAddress): TileAddress[] {
  return [0, 1, 2, 3].map((corner) => ({
    z: z + 1,
    x: 2 * x + (corner & 1),
    y: 2 * y + (corner >> 1),
  }));
}

/** The column as an archive numbers it. */
export function wrappedColumn({ z, x }: TileAddress): number {
  return x & (2 ** z - 1);
}
