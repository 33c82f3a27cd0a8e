import { z } from 'zod';

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

/** West is greater than east when the box crosses 180°. */
export const boundsSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

/** Longitude first, as in GeoJSON. */
export type LonLatRing = [lon: number, lat: number][];

/** A place on a flat surface: the screen, the Mercator square or a printed page. */
export interface Point {
  x: number;
  y: number;
}

/** Ties a flat surface to the ground. */
export interface GroundProjection {
  toPlane(place: LatLon): Point;
  toGround(point: Point): LatLon;
}

export type TrueDeg = number & { readonly north: 'true' };
export type MagneticDeg = number & { readonly north: 'magnetic' };
