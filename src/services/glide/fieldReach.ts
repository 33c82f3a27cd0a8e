import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { Airport } from '@/models/airports';
import type { Point } from '@/models/geo';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { isWhollyKnown } from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import { highestFeet } from '../terrain/profile';
import { descentAlong, GLIDE_CLEARANCE_FT, LOWEST_GROUND_FT, type Glider } from './descent';
import { gridSpanning, type ReadHeights } from './groundGrid';

export type FieldReach =
  /** `unchecked` is within range, over ground that is not all known. */
  | { verdict: 'inReach' | 'unchecked'; aboveFieldFt: number }
  | { verdict: 'outOfReach' | 'ridge' | 'noElevation' };

// A finer pixel would be narrower than a course can be flown.
const GRID = { mostPixels: 256, finestZoom: 8 };
// Three lines of samples this far apart miss no pixel that the course touches.
const STEP_PIXELS = 0.7;
const ACROSS = [-STEP_PIXELS, 0, STEP_PIXELS];
// Lower ground than this, in the way of a glide, is only the field's own surroundings.
const RIDGE_FT = 200;

/** How a straight glide to a field would end. */
export async function fieldReach(
  glider: Glider,
  field: Pick<Airport, 'lat' | 'lon' | 'elevationFt'>,
  readHeights: ReadHeights,
): Promise<FieldReach> {
  const lengthNm = distanceNm(glider, field);
  const course = initialBearing(glider, field);
  const descent = descentAlong(glider, course);
  const fieldFt = field.elevationFt ?? LOWEST_GROUND_FT;
  const aboveFieldFt = descent.altitudeFt(lengthNm) - fieldFt;
  if (aboveFieldFt < GLIDE_CLEARANCE_FT) return { verdict: 'outOfReach' };
  if (field.elevationFt === null) return { verdict: 'noElevation' };

  const { zoom, side, pixelNm } = gridSpanning(glider, lengthNm, GRID);
  const steps = Math.ceil(lengthNm / pixelNm / STEP_PIXELS) || 1;
  const [from, to] = [mercator.toPlane(glider), mercator.toPlane(field)];
  const east = to.x - from.x - Math.round(to.x - from.x);
  const right = { x: Math.cos(course * RAD) / side, y: Math.sin(course * RAD) / side };
  const points: Point[] = [];
  for (let step = 0; step <= steps; step++) {
    const x = from.x + (east * step) / steps;
    const y = from.y + ((to.y - from.y) * step) / steps;
    for (const aside of ACROSS) points.push({ x: x + aside * right.x, y: y + aside * right.y });
  }
  const pixels = await readHeights(points, zoom);

  let inTheWayFt = -Infinity;
  pixels.forEach((pixel, index) => {
    const groundFt = highestFeet(pixel);
    if (groundFt === null || groundFt + GLIDE_CLEARANCE_FT <= fieldFt + aboveFieldFt) return;
    const farNm = (lengthNm * Math.floor(index / ACROSS.length)) / steps + pixelNm;
    if (descent.rangeNm(groundFt + GLIDE_CLEARANCE_FT) < farNm) {
      inTheWayFt = Math.max(inTheWayFt, groundFt);
    }
  });
  if (inTheWayFt > fieldFt + RIDGE_FT) return { verdict: 'ridge' };
  if (inTheWayFt > -Infinity) return { verdict: 'outOfReach' };
  return { verdict: pixels.every(isWhollyKnown) ? 'inReach' : 'unchecked', aboveFieldFt };
}
