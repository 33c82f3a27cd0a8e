import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Box } from '@/models/camera';
import { imagePaint } from './paints';

export const SPRITE_PIXELS_PER_PT = Math.max(2, Math.ceil(PixelRatio.get()));

const PLAIN = imagePaint();

export interface Sprite {
  image: SkImage;
  pixels: Box;
  /** In points. */
  box: Box;
}

/** What is drawn within a box of points, as an image. A turning path is rasterised every frame. */
export function makeSprite(box: Box, draw: (canvas: SkCanvas) => void): Sprite {
  const width = box.width * SPRITE_PIXELS_PER_PT;
  const height = box.height * SPRITE_PIXELS_PER_PT;
  const surface = Skia.Surface.Make(Math.ceil(width), Math.ceil(height))!;
  const canvas = surface.getCanvas();
  canvas.scale(SPRITE_PIXELS_PER_PT, SPRITE_PIXELS_PER_PT);
  canvas.translate(-box.x, -box.y);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return { image, pixels: { x: 0, y: 0, width, height }, box };
}

export function drawSprite(canvas: SkCanvas, { image, pixels, box }: Sprite): void {
  'worklet';
  canvas.drawImageRectOptions(image, pixels, box, FilterMode.Linear, MipmapMode.None, PLAIN);
}
