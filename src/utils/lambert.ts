import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { GroundProjection } from '@/models/geo';
import type { Lambert } from '@/models/plates';
import { wrap180 } from './angles';

// GRS 80, the ellipsoid of NAD 83.
const EQUATOR_RADIUS_M = 6378137;
const ECCENTRICITY = 0.08181919104281579;

// Each round gains two digits.
const LATITUDE_ROUNDS = 6;

const ellipsoidTerm = (lat: number): number =>
  ECCENTRICITY * Math.atanh(ECCENTRICITY * Math.sin(lat));

const isometricLatitude = (lat: number): number => Math.atanh(Math.sin(lat)) - ellipsoidTerm(lat);

const parallelRadiusM = (lat: number): number =>
  (EQUATOR_RADIUS_M * Math.cos(lat)) / Math.sqrt(1 - (ECCENTRICITY * Math.sin(lat)) ** 2);

/** Metres east (x) and north (y) of the origin. */
export function lambertProjection({ originLat, originLon, parallels }: Lambert): GroundProjection {
  const [first, second] = parallels.map((degrees) => degrees * RAD);
  const cone =
    Math.abs(first - second) < 1e-7
      ? Math.sin(first)
      : Math.log(parallelRadiusM(first) / parallelRadiusM(second)) /
        (isometricLatitude(second) - isometricLatitude(first));
  // Radii are measured from the cone's apex, and are negative in the southern hemisphere.
  const firstRadius = parallelRadiusM(first) / cone;
  const firstIsometric = isometricLatitude(first);
  const radiusAt = (lat: number): number =>
    firstRadius * Math.exp(cone * (firstIsometric - isometricLatitude(lat * RAD)));
  const originRadius = radiusAt(originLat);

  return {
    toPlane({ lat, lon }) {
      const radius = radiusAt(lat);
      const angle = cone * wrap180(lon - originLon) * RAD;
      return { x: radius * Math.sin(angle), y: originRadius - radius * Math.cos(angle) };
    },
    toGround({ x, y }) {
      const across = x / firstRadius;
      const down = (originRadius - y) / firstRadius;
      const isometric = firstIsometric - Math.log(Math.hypot(across, down)) / cone;
      let lat = 0;
      for (let round = 0; round < LATITUDE_ROUNDS; round++) {
        lat = Math.atan(Math.sinh(isometric + ellipsoidTerm(lat)));
      }
      return { lat: lat / RAD, lon: wrap180(originLon + Math.atan2(across, down) / cone / RAD) };
    },
  };
}
