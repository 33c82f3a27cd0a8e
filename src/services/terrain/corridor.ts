import { TILE_PIXELS } from '@/constants/packageKinds';
import type { LatLon, Point } from '@/models/geo';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { isWhollyKnown, UNCOVERED } from '@/utils/heightPixel';
import { consecutivePairs } from '@/utils/legs';
import { mercator } from '@/utils/mercator';
import { paced } from '@/utils/paced';
import { planeDirection } from '@/utils/planeDirection';
import { pointsAlong } from '@/utils/pointsAlong';
import { highestFeet } from './profile';

// Each pixel holds the highest ground in it, so samples half a pixel apart miss none at any angle.
const LEAST_PIXEL_NM = 0.5;
const STEP_NM = LEAST_PIXEL_NM / 2;
const STRAIGHT_NM = 10;
const READ_AT_ONCE_NM = 100;

export interface HighestGround {
  /** The highest of the ground that is known. */
  elevationFt: number | null;
  isWhole: boolean;
}

/** A grid on the Mercator square that covers a strip on both sides of a path, and the zoom to read it at. */
export function corridor(path: LatLon[], reachNm: number): { points: Point[]; zoom: number } {
  const points: Point[] = [];
  let mostUnitsPerNm = 0;
  for (const [from, to] of consecutivePairs(pointsAlong(path, STRAIGHT_NM))) {
    const { x, y } = mercator.toPlane(from);
    const { perNm, unitsPerNm } = planeDirection(mercator, from, initialBearing(from, to));
    mostUnitsPerNm = Math.max(mostUnitsPerNm, unitsPerNm);
    const endNm = distanceNm(from, to) + STEP_NM;
    for (let along = 0; along < endNm; along += STEP_NM) {
      for (let aside = -reachNm; aside <= reachNm; aside += STEP_NM) {
        points.push({
          x: x + along * perNm.x - aside * perNm.y,
          y: y + along * perNm.y + aside * perNm.x,
        });
      }
    }
  }
  return { points, zoom: Math.floor(-Math.log2(LEAST_PIXEL_NM * mostUnitsPerNm * TILE_PIXELS)) };
}

export async function highestBeside(
  path: LatLon[],
  reachNm: number,
  readHeights: (points: Point[], zoom: number) => Promise<number[]>,
): Promise<HighestGround> {
  let highest = UNCOVERED;
  let isWhole = path.length > 1;
  for (const stretch of consecutivePairs(pointsAlong(path, READ_AT_ONCE_NM))) {
    const { points, zoom } = await paced(() => corridor(stretch, reachNm));
    const pixels = [...new Set(await readHeights(points, zoom))];
    highest = Math.max(highest, ...pixels);
    isWhole &&= pixels.every(isWhollyKnown);
  }
  return { elevationFt: highestFeet(highest), isWhole };
}
