import { z } from 'zod';

export const cameraSchema = z.object({
  /** The point of the plane at the middle of the screen. */
  x: z.number(),
  y: z.number(),
  /** Screen points per unit of the plane. */
  scale: z.number().positive(),
  /** The direction on the plane that points up the screen, clockwise from the plane's top. */
  bearingDeg: z.number(),
});
export type Camera = z.infer<typeof cameraSchema>;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A camera on a screen. Drawing, tile choice and hit tests all share this one value. */
export interface Viewport extends Camera {
  width: number;
  height: number;
  /** The plane repeats every unit of x, as the world does at 180°. */
  wraps: boolean;
  cos: number;
  sin: number;
}
