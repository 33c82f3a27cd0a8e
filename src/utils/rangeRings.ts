import type { Viewport } from '@/models/camera';
import type { LatLon } from '@/models/geo';
import type { DistanceUnit } from '@/models/settings';
import { trueDeg } from './angles';
import { nmToUnit } from './format';
import { destination } from './geodesy';
import { mercator } from './mercator';
import { planeDirection } from './planeDirection';
import { roundFigureBelow } from './roundFigure';

/** The inner ring's greatest radius, as a share of the screen's shorter side. */
const INNER_SHARE = 0.42;
// Beyond this a circle on the ground is visibly egg-shaped on the map.
const LARGEST_RING = 200;

export interface RangeRing {
  label: string;
  /** On the Mercator square, which stretches northward: a ring's centre is not quite the airplane. */
  radius: number;
  centreDrop: number;
}

/** Two rings at round distances that suit the zoom. */
export function rangeRings(centre: LatLon, view: Viewport, unit: DistanceUnit): RangeRing[] {
  const nmPerUnit = 1 / nmToUnit(1, unit);
  const ptPerNm = planeDirection(mercator, centre, trueDeg(90)).unitsPerNm * view.scale;
  const innerPt = INNER_SHARE * Math.min(view.width, view.height);
  const inner = roundFigureBelow(innerPt / (ptPerNm * nmPerUnit));

  return [inner, roundFigureBelow(3 * inner)]
    .filter((distance) => distance <= LARGEST_RING)
    .map((distance) => {
      const [top, bottom] = [0, 180].map(
        (bearing) =>
          mercator.toPlane(destination(centre, trueDeg(bearing), distance * nmPerUnit)).y,
      );
      return {
        label: `${distance} ${unit}`,
        radius: (bottom - top) / 2,
        centreDrop: (top + bottom) / 2 - mercator.toPlane(centre).y,
      };
    });
}
