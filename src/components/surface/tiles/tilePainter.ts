import { FilterMode, MipmapMode, type SkImage, type SkPaint } from '@shopify/react-native-skia';
import type { Box, Viewport } from '@/models/camera';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { Own, Painter } from '../painter';
import { recordForView } from '../recording';

/** A box of the Mercator square, in points east and south of the view's middle. */
export const fromMiddle = ({ x, y, scale }: Viewport, box: Box): Box => ({
  x: (box.x - x) * scale,
  y: (box.y - y) * scale,
  width: box.width * scale,
  height: box.height * scale,
});

/** Draws tiles as the pictures that they are, through the paint's filter and opacity. */
export function tilePainter(
  own: Own,
  view: Viewport,
  cells: TileCell<SkImage>[],
  paint: SkPaint,
): Painter {
  return recordForView(own, view, (canvas) => {
    canvas.translate(view.width / 2, view.height / 2);
    canvas.rotate(-view.bearingDeg, 0, 0);
    for (const { image, part, box } of cells) {
      const side = image.width();
      const from = {
        x: part.x * side,
        y: part.y * side,
        width: part.width * side,
        height: part.height * side,
      };
      const to = fromMiddle(view, box);
      canvas.drawImageRectOptions(image, from, to, FilterMode.Linear, MipmapMode.None, paint);
    }
  });
}
