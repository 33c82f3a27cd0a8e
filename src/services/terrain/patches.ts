import type { Box } from '@/models/camera';
import type { TileCell } from '../charts/resolveTiles';
import { childrenOf, type TileAddress } from '../charts/visibleTiles';
import { overlap, tileBox } from '../charts/wantedTiles';

// Four packages meet at a corner. Any GPU can read eight textures at once.
const USUAL_MOST_CELLS = 4;
const MOST_CELLS = 8;
// Narrower than a degree, and so than a package.
const FINEST_ZOOM = 9;

/** A piece of the Mercator square, with each package's cell that covers the whole of it. */
export interface Patch<Image> {
  box: Box;
  cells: TileCell<Image>[];
}

function intersection(a: Box, b: Box): Box | null {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Cuts an area into patches that fill it and do not overlap, so that each pixel is colored once. */
export function patchesOf<Image>(area: Box, all: TileCell<Image>[]): Patch<Image>[] {
  function split(address: TileAddress, candidates: TileCell<Image>[]): Patch<Image>[] {
    const square = tileBox(address);
    const box = intersection(square, area);
    if (!box) return [];
    const cells = candidates.filter(
      (cell) => intersection(cell.box, square) && overlap(cell.extent, square),
    );
    const isCrowded = cells.length > USUAL_MOST_CELLS && address.z < FINEST_ZOOM;
    return isCrowded || cells.some((cell) => cell.box.width < square.width)
      ? childrenOf(address).flatMap((child) => split(child, cells))
      : [{ box, cells: cells.slice(0, MOST_CELLS) }];
  }

  const firstWorld = Math.floor(area.x);
  return Array.from({ length: Math.ceil(area.x + area.width) - firstWorld }, (_, world) =>
    split({ z: 0, x: firstWorld + world, y: 0 }, all),
  ).flat();
}
