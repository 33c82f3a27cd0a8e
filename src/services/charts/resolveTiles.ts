import type { Box } from '@/models/camera';
import { ancestorAt, childrenOf } from './visibleTiles';
import { tileBox, type SheetTile } from './wantedTiles';

/** Part of an image, as fractions of its side, and where that goes on the Mercator square. */
export interface TileCell<Image> {
  image: Image;
  part: Box;
  box: Box;
  /** All that its package covers. */
  extent: Box;
}

const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** What to draw for the wanted tiles. Loaded children, then an ancestor, stand in for a gap. */
export function resolveTiles<Image>(
  wanted: SheetTile[],
  loaded: (tile: SheetTile) => Image | undefined,
): TileCell<Image>[] {
  function fromSelfOrAncestor(tile: SheetTile): TileCell<Image>[] {
    for (let z = tile.z; z >= tile.sheet.minZoom; z--) {
      const ancestor = ancestorAt(tile, z);
      const image = loaded({ ...ancestor, sheet: tile.sheet });
      if (image === undefined) continue;
      const size = 1 / 2 ** (tile.z - z);
      const x = tile.x * size - ancestor.x;
      const y = tile.y * size - ancestor.y;
      return [
        {
          image,
          part: { x, y, width: size, height: size },
          box: tileBox(tile),
          extent: tile.sheet.box,
        },
      ];
    }
    return [];
  }

  return wanted.flatMap((tile) => {
    const image = loaded(tile);
    if (image !== undefined)
      return { image, part: WHOLE, box: tileBox(tile), extent: tile.sheet.box };
    const children = childrenOf(tile).map((child) => ({ ...child, sheet: tile.sheet }));
    const hasChild = children.some((child) => loaded(child) !== undefined);
    return (hasChild ? children : [tile]).flatMap(fromSelfOrAncestor);
  });
}
