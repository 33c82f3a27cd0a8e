import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Box } from '@/models/camera';

export const SPRITE_PIXELS_PER_PT = Math.max(2, Math.ceil(PixelRatio.get()));

/** What is drawn within a box of points, as an image. A turning path is rasterised every frame. */
export function makeSprite(
  { x, y, width, height }: Box,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(width * SPRITE_PIXELS_PER_PT, height * SPRITE_PIXELS_PER_PT)!;
  const canvas = surface.getCanvas();
  canvas.scale(SPRITE_PIXELS_PER_PT, SPRITE_PIXELS_PER_PT);
  canvas.translate(-x, -y);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
