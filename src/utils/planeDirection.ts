import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { GroundProjection, LatLon, Point, TrueDeg } from '@/models/geo';
import { wrap180 } from './angles';
import { destination } from './geodesy';

const PROBE_NM = 0.01;

export interface PlaneDirection {
  /** The step on the plane that one nautical mile makes. */
  perNm: Point;
  unitsPerNm: number;
  /** Clockwise from the plane's top. */
  angleDeg: number;
}

/** How a true bearing lies on a chart or plate, whose top need not be north. */
export function planeDirection(
  ground: GroundProjection,
  place: LatLon,
  bearing: TrueDeg,
): PlaneDirection {
  const ahead = destination(place, bearing, PROBE_NM);
  const from = ground.toPlane(place);
  const to = ground.toPlane({ lat: ahead.lat, lon: place.lon + wrap180(ahead.lon - place.lon) });
  const perNm = { x: (to.x - from.x) / PROBE_NM, y: (to.y - from.y) / PROBE_NM };
  return {
    perNm,
    unitsPerNm: Math.hypot(perNm.x, perNm.y),
    angleDeg: Math.atan2(perNm.x, -perNm.y) / RADIANS_PER_DEGREE,
  };
}
