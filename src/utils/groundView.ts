import type { Box, Viewport } from '@/models/camera';
import type { Bounds, GroundProjection } from '@/models/geo';
import { trueDeg } from './angles';
import { lonSpan } from './bounds';
import { visibleBox } from './camera';
import { mercator } from './mercator';
import { planeDirection } from './planeDirection';

/** Screen points to the nautical mile, at the middle of the screen. */
export function pointsPerNm(view: Viewport, ground: GroundProjection): number {
  return planeDirection(ground, ground.toGround(view), trueDeg(90)).unitsPerNm * view.scale;
}

/** The ground under a box of the Mercator square. */
export function groundBounds(box: Box): Bounds {
  const { lat: north, lon: west } = mercator.toGround(box);
  const { lat: south, lon: east } = mercator.toGround({
    x: box.x + box.width,
    y: box.y + box.height,
  });
  return box.width >= 1 ? { west: -180, south, east: 180, north } : { west, south, east, north };
}

/** The ground that the map shows, with a margin round the screen. */
export const visibleBounds = (view: Viewport, marginPt: number): Bounds =>
  groundBounds(visibleBox(view, marginPt));

/** Bounds on the Mercator square. Across 180° the box runs on past x = 1. */
export function mercatorBox(bounds: Bounds): Box {
  const corner = mercator.toPlane({ lat: bounds.north, lon: bounds.west });
  const bottom = mercator.toPlane({ lat: bounds.south, lon: bounds.west }).y;
  return { ...corner, width: lonSpan(bounds) / 360, height: bottom - corner.y };
}
