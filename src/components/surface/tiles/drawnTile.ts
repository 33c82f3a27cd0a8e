import {
  FillType,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPath,
} from '@shopify/react-native-skia';
import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { TileAddress } from '@/services/charts/visibleTiles';
import { growBox } from '@/utils/boxes';
import { scaleAtZoom } from '@/utils/mercator';
import type { Own, SkiaResource } from '../painter';

/** No line or band is wider than twice this. */
const BLEED_PT = 16;
const FINEST_STEP_PT = 0.6;

/** A tile's place on the Mercator square, and the zoom at which it is shown at its true size. */
export interface TileGround {
  address: TileAddress;
  box: Box;
  zoom: number;
}

/** A tile being drawn, in screen points from its corner. */
export interface TileCanvas extends TileGround {
  canvas: SkCanvas;
  own: Own;
  /** From lines on the Mercator square. Keep them `whole` for dashes and curves to run on from tile to tile. */
  pathOf(lines: Point[][], options?: { closed?: boolean; whole?: boolean }): SkPath;
}

/** All that can leave a mark on a tile. */
export const reachOf = ({ box, zoom }: TileGround): Box =>
  growBox(box, BLEED_PT / scaleAtZoom(zoom));

/** Drops the corners that are too close to tell apart, and those that only wander past one side. */
function cornersOn({ box, zoom }: TileGround, line: Point[], whole: boolean): Point[] {
  const scale = scaleAtZoom(zoom);
  const far = box.width * scale + BLEED_PT;
  const left = box.x - Math.round(box.x + box.width / 2 - line[0].x);
  const corners: Point[] = [];
  let last = { x: Infinity, y: Infinity };
  let [lastSides, sharedSides, sidesOfAll] = [0, 0, 15];
  for (let index = 0; index < line.length; index++) {
    const x = (line[index].x - left) * scale;
    const y = (line[index].y - box.y) * scale;
    const isNear = Math.abs(x - last.x) + Math.abs(y - last.y) < FINEST_STEP_PT;
    if (isNear && index < line.length - 1) continue;
    const sides = (x < -BLEED_PT ? 1 : x > far ? 2 : 0) | (y < -BLEED_PT ? 4 : y > far ? 8 : 0);
    if (!whole && sharedSides & sides) {
      corners.pop();
      sharedSides &= sides;
    } else sharedSides = lastSides & sides;
    lastSides = sides;
    sidesOfAll &= sides;
    corners.push((last = { x, y }));
  }
  return sidesOfAll ? [] : corners;
}

/** Draws a tile once, into an image, so that a frame costs no more than a printed chart's. */
export function drawTile(ground: TileGround, draw: (tile: TileCanvas) => void): SkImage {
  const owned: SkiaResource[] = [];
  const own: Own = (resource) => (owned.push(resource), resource);
  const pathOf: TileCanvas['pathOf'] = (lines, { closed = false, whole = false } = {}) => {
    const builder = own(Skia.PathBuilder.Make()).setFillType(FillType.EvenOdd);
    for (const line of lines) {
      const corners = cornersOn(ground, line, whole);
      if (corners.length > 1) builder.addPoly(corners, closed);
    }
    return own(builder.build());
  };
  try {
    const surface = own(Skia.Surface.Make(TILE_PIXELS, TILE_PIXELS)!);
    const canvas = surface.getCanvas();
    const pixelsPerPt = TILE_PIXELS / (ground.box.width * scaleAtZoom(ground.zoom));
    canvas.scale(pixelsPerPt, pixelsPerPt);
    draw({ ...ground, canvas, own, pathOf });
    return surface.makeImageSnapshot();
  } finally {
    owned.forEach((resource) => resource.dispose());
  }
}
