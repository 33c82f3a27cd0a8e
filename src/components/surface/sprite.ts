import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { shiftBox } from '@/utils/boxes';
import { imagePaint } from './paints';

export const SPRITE_PIXELS_PER_PT = Math.max(2, Math.ceil(PixelRatio.get()));

const PLAIN = imagePaint();

export interface Sprite {
  image: SkImage;
  pixels: Box;
  /** In points. */
  box: Box;
}

/** What is drawn within a box of points, as an image. A turning path is rasterized every frame. */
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

/** Any number of pieces of an image in one draw. Each four points go round a piece. */
export function drawQuads(
  canvas: SkCanvas,
  image: SkImage,
  onScreen: Point[],
  onImage: Point[],
): void {
  if (onScreen.length === 0) return;
  const indices: number[] = [];
  for (let at = 0; at < onScreen.length; at += 4)
    indices.push(at, at + 1, at + 2, at, at + 2, at + 3);
  const { Clamp } = TileMode;
  const mesh = Skia.MakeVertices(
    VertexMode.Triangles,
    onScreen,
    onImage,
    undefined,
    indices,
    false,
  );
  const shader = image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None);
  const paint = imagePaint();
  paint.setShader(shader);
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  for (const spent of [mesh, shader, paint]) spent.dispose();
}

const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

/** One sprite at any number of points, in one draw. */
export function stampSprite(
  canvas: SkCanvas,
  { image, pixels, box }: Sprite,
  points: Point[],
): void {
  const onScreen = points.flatMap((point) => cornersOf(shiftBox(box, point)));
  const onImage = points.flatMap(() => cornersOf(pixels));
  drawQuads(canvas, image, onScreen, onImage);
}
