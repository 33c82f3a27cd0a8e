import type { Box } from '@/models/camera';
import type { Tile } from './tileSource';
import { ancestorAt, childrenOf } from './visibleTiles';
import { tileBox } from './wantedTiles';

/** Part of an image, as fractions of its side, and where that goes on the Mercator square. */
export interface TileCell<Image> {
  image: Image;
  part: Box;
  box: Box;
  /** All that its source covers. */
  extent: Box;
}

const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** What to draw for the wanted tiles. Loaded children, then an ancestor, stand in for a gap. */
export function resolveTiles<Image>(
  wanted: Tile[],
  loaded: (tile: Tile) => Image | undefined,
): TileCell<Image>[] {
  function fromSelfOrAncestor(tile: Tile): TileCell<Image>[] {
    for (let z = tile.z; z >= tile.source.minZoom; z--) {
      const ancestor = ancestorAt(tile, z);
      const image = loaded({ ...ancestor, source: tile.source });
      if (image === undefined) continue;
      const size = 1 / 2 ** (tile.z - z);
      const x = tile.x * size - ancestor.x;
      const y = tile.y * size - ancestor.y;
      return [
        {
          image,
          part: { x, y, width: size, height: size },
          box: tileBox(tile),
          extent: tile.source.box,
        },
      ];
    }
    return [];
  }

  return wanted.flatMap((tile) => {
    const image = loaded(tile);
    if (image !== undefined)
      return { image, part: WHOLE, box: tileBox(tile), extent: tile.source.box };
    const children = childrenOf(tile).map((child) => ({ ...child, source: tile.source }));
    const hasChild = children.some((child) => loaded(child) !== undefined);
    return (hasChild ? children : [tile]).flatMap(fromSelfOrAncestor);
  });
}
