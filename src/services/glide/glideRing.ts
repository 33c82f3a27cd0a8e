import { METRES_PER_FOOT } from '@/constants/units';
import type { LatLon, Point, TrueDeg } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import { highestMetres, isWhollyKnown } from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import {
  descentAlong,
  GLIDE_CLEARANCE_FT,
  LOWEST_GROUND_FT,
  type Descent,
  type Glider,
} from './descent';
import { gridSpanning, type ReadHeights } from './groundGrid';

const SPOKES = 72;
const SPOKES_PER_RADIAN = SPOKES / (2 * Math.PI);
const GRID = { mostPixels: 44, finestZoom: 10 };
/** A share of the farthest reach. Ground this near is read finely, or a valley's sides would close it. */
const NEAR_SHARE = 0.25;
const GLANCE_GRID = { ...GRID, mostPixels: NEAR_SHARE * GRID.mostPixels };
const HEIGHT_STEP_FT = 250;
// A survey's post stands for the ground this far round it.
const POST_REACH_NM = 0.03;

export interface GlideRing {
  /** Clockwise from north. Empty when the airplane is too low to have one. */
  outline: LatLon[];
  /** It stops short somewhere, at ground whose height is unknown. */
  isCutShort: boolean;
}

interface Spoke extends Pick<Descent, 'rangeNm'> {
  course: TrueDeg;
  reachNm: number;
  endsAtUnknown: boolean;
}

const farthestNm = (spokes: Spoke[]): number => Math.max(...spokes.map(({ reachNm }) => reachNm));

/** The lowest altitude that clears a pixel. None clears unknown ground. */
const clearingFt = (pixel: number): number =>
  (isWhollyKnown(pixel) ? highestMetres(pixel)! / METRES_PER_FOOT : Infinity) + GLIDE_CLEARANCE_FT;

/** How far the glide is above an altitude, whichever way it goes. */
const surelyAboveNm = (spokes: Spoke[], altitudeFt: number): number =>
  Math.min(...spokes.map(({ rangeNm }) => rangeNm(altitudeFt)));

/** How far from its middle a pixel's ground may lie, in pixels. */
const reachOfPixel = (pixelNm: number): number => Math.SQRT1_2 + POST_REACH_NM / pixelNm;

/** The middles of the pixels between two distances from a point, which are in pixels too. */
function pixelsBetween(centre: Point, inner: number, outer: number, side: number): Point[] {
  const [centreX, centreY] = [centre.x * side, centre.y * side];
  const points: Point[] = [];
  for (let y = Math.floor(centreY - outer) + 0.5; y <= centreY + outer; y++) {
    const half = Math.sqrt(outer ** 2 - (y - centreY) ** 2);
    const hole = Math.sqrt(Math.max(0, inner) ** 2 - (y - centreY) ** 2) || 0;
    for (let x = Math.floor(centreX - half) + 0.5; x <= centreX + half; x++) {
      if (x >= centreX + hole || x <= centreX - hole) points.push({ x: x / side, y: y / side });
    }
  }
  return points;
}

/** Whether a few coarse pixels are enough to show that nothing this near can shorten a spoke. */
async function isClearWithin(
  spokes: Spoke[],
  from: LatLon,
  nm: number,
  readHeights: ReadHeights,
): Promise<boolean> {
  const { zoom, side, pixelNm } = gridSpanning(from, nm, GLANCE_GRID);
  const outer = nm / pixelNm + 2 * reachOfPixel(pixelNm);
  const pixels = await readHeights(pixelsBetween(mercator.toPlane(from), 0, outer, side), zoom);
  return surelyAboveNm(spokes, Math.max(...pixels.map(clearingFt))) >= outer * pixelNm;
}

/** Each pixel shortens the spokes on both sides of it, so that no summit can hide between two. */
async function shortenInBand(
  spokes: Spoke[],
  from: LatLon,
  [innerNm, outerNm]: number[],
  readHeights: ReadHeights,
): Promise<void> {
  const { x, y } = mercator.toPlane(from);
  const { zoom, side, pixelNm } = gridSpanning(from, outerNm, GRID);
  const pixelReach = reachOfPixel(pixelNm);
  const outer = Math.min(outerNm, farthestNm(spokes)) / pixelNm + pixelReach;
  const points = pixelsBetween({ x, y }, innerNm / pixelNm - pixelReach, outer, side);
  const pixels = await readHeights(points, zoom);
  const clearNmByStep: number[] = [];

  for (let index = 0; index < points.length; index++) {
    const east = (points[index].x - x) * side;
    const north = (y - points[index].y) * side;
    const away = Math.sqrt(east * east + north * north);
    const farNm = (away + pixelReach) * pixelNm;
    const leastFt = clearingFt(pixels[index]);
    const step = leastFt > 0 ? Math.ceil(leastFt / HEIGHT_STEP_FT) : 0;
    if (farNm <= (clearNmByStep[step] ??= surelyAboveNm(spokes, step * HEIGHT_STEP_FT))) continue;

    const nearNm = Math.max(innerNm, (away - pixelReach) * pixelNm);
    const middle = Math.atan2(east, north) * SPOKES_PER_RADIAN + 2 * SPOKES;
    const spread = (away > pixelReach ? Math.asin(pixelReach / away) : Math.PI) * SPOKES_PER_RADIAN;
    for (let turn = Math.floor(middle - spread); turn < middle + spread + 1; turn++) {
      const spoke = spokes[turn % SPOKES];
      if (nearNm >= spoke.reachNm) continue;
      const tooLowFromNm = spoke.rangeNm(leastFt);
      if (tooLowFromNm >= farNm || tooLowFromNm >= spoke.reachNm) continue;
      spoke.reachNm = Math.max(nearNm, tooLowFromNm);
      spoke.endsAtUnknown = leastFt === Infinity;
    }
  }
}

export async function glideRing(glider: Glider, readHeights: ReadHeights): Promise<GlideRing> {
  const spokes = Array.from({ length: SPOKES }, (_, index): Spoke => {
    const course = trueDeg((360 * index) / SPOKES);
    const { rangeNm } = descentAlong(glider, course);
    const reachNm = rangeNm(LOWEST_GROUND_FT + GLIDE_CLEARANCE_FT);
    return { course, rangeNm, reachNm, endsAtUnknown: false };
  });
  const farNm = farthestNm(spokes);
  const nearNm = NEAR_SHARE * farNm;
  if (!(await isClearWithin(spokes, glider, nearNm, readHeights)))
    await shortenInBand(spokes, glider, [0, nearNm], readHeights);
  await shortenInBand(spokes, glider, [nearNm, farNm], readHeights);
  const outline = spokes.map(({ course, reachNm }) => destination(glider, course, reachNm));
  return {
    outline: farthestNm(spokes) > 0 ? outline : [],
    isCutShort: spokes.some(({ endsAtUnknown }) => endsAtUnknown),
  };
}
