import { TILE_PIXELS } from '@/constants/packageKinds';
import { METRES_PER_FOOT } from '@/constants/units';
import type { LatLon, Point } from '@/models/geo';
import { distanceNm, greatCirclePoints } from '@/utils/geodesy';
import { highestMetres, isWhollyKnown } from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';

const COLUMNS = 96;
const SAMPLES_PER_COLUMN = 24;
const SAMPLES = COLUMNS * SAMPLES_PER_COLUMN;
// A longer line is read at a coarser zoom, whose pixels hold the highest ground of a wider strip.
const SAMPLES_PER_PIXEL = 3;
// Over this distance a great circle is straight on the map.
const STRAIGHT_NM = 10;

export interface GroundProfile {
  lengthNm: number;
  /** The highest ground in each of some equal stretches. Null where any of one is unknown. */
  columnsFt: (number | null)[];
  /** The highest of what is known. */
  highest: { elevationFt: number; alongNm: number } | null;
}

export interface Traverse {
  lengthNm: number;
  /** At equal distances, on the Mercator square. */
  points: Point[];
  /** The sharpest zoom at which the points skip no pixel. */
  zoom: number;
}

export function highestFeet(pixel: number): number | null {
  const metres = highestMetres(pixel);
  return metres === null ? null : metres / METRES_PER_FOOT;
}

export function traverse(route: LatLon[]): Traverse {
  const places = route.flatMap((to, index) => {
    const from = route[Math.max(0, index - 1)];
    return greatCirclePoints(from, to, Math.ceil(distanceNm(from, to) / STRAIGHT_NM) || 1);
  });
  let lengthNm = 0;
  const knots = places.map((place, index) => {
    lengthNm += distanceNm(places[Math.max(0, index - 1)], place);
    return { ...mercator.toPlane(place), alongNm: lengthNm };
  });

  const points: Point[] = [];
  let unitsPerNm = 0;
  for (let sample = 0, next = 1; sample < SAMPLES; sample++) {
    const alongNm = (lengthNm * sample) / (SAMPLES - 1);
    while (next < knots.length - 1 && knots[next].alongNm <= alongNm) next++;
    const from = knots[next - 1];
    const to = knots[next];
    const spanNm = to.alongNm - from.alongNm || Infinity;
    const share = (alongNm - from.alongNm) / spanNm;
    const east = to.x - from.x - Math.round(to.x - from.x);
    points.push({ x: from.x + east * share, y: from.y + (to.y - from.y) * share });
    unitsPerNm = Math.max(unitsPerNm, Math.hypot(east, to.y - from.y) / spanNm);
  }
  const pixel = (SAMPLES_PER_PIXEL * unitsPerNm * lengthNm) / SAMPLES;
  return { lengthNm, points, zoom: Math.floor(-Math.log2(pixel * TILE_PIXELS)) };
}

export function profileOf({ lengthNm }: Traverse, pixels: number[]): GroundProfile {
  const columnsFt = Array.from({ length: COLUMNS }, (_, column) => {
    const stretch = pixels.slice(column * SAMPLES_PER_COLUMN, (column + 1) * SAMPLES_PER_COLUMN);
    return stretch.every(isWhollyKnown) ? highestFeet(Math.max(...stretch)) : null;
  });
  const summit = Math.max(...pixels);
  const elevationFt = highestFeet(summit);
  const alongNm = (lengthNm * pixels.indexOf(summit)) / (SAMPLES - 1);
  return { lengthNm, columnsFt, highest: elevationFt === null ? null : { elevationFt, alongNm } };
}
