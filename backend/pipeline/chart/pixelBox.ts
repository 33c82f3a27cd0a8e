import type { Point } from '@/models/geo';

export interface PixelBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Part of an image. */
export interface Patch extends PixelBox {
  pixels: Int32Array;
}

/** The whole pixels that hold the points, with a margin round them. */
export function pixelBox(points: Point[], margin = 0): PixelBox {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const left = Math.floor(Math.min(...xs)) - margin;
  const top = Math.floor(Math.min(...ys)) - margin;
  return {
    left,
    top,
    width: Math.ceil(Math.max(...xs)) + margin - left,
    height: Math.ceil(Math.max(...ys)) + margin - top,
  };
}

/** One word a pixel, red lowest and alpha highest, so a pixel of half alpha or more is negative. */
export const asPixels = (rgba: Uint8Array): Int32Array =>
  new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
