import { clipPolygon } from 'lineclip';
import simplify from 'simplify-js';
import { METRES_PER_NM } from '@/constants/units';
import type { Bounds, LatLon, LonLatRing, Point } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';
import { distanceNm } from '@/utils/geodesy';
import type { SheetLayout } from '../catalog/catalog';
import { apart, sum } from '../georef/leastSquares';
import { checkPlace, frameOn, onPaper } from './checkPlace';
import type { Georeference } from './georeference';
import { pixelBox } from './pixelBox';
import { placeInset } from './placeInset';

// A printed neatline can lie 2 px off its coordinates, which would leave a sliver of white collar.
const TRIM_PX = 3;
// A frame is measured inside the printed line, and IFR sheets meet only at its outer edge.
const FRAME_LINE_PX = 9;
const EDGE_STEP_PX = 64;
const OUTLINE_TOLERANCE_DEG = 0.002;
const FURTHEST_LATITUDE = 85;

/** The part of an image that is a map of the ground there, in its pixels. */
export interface Face {
  edge: Point[];
  insets: Point[][];
  bounds: Bounds;
  outline: LonLatRing;
  metresPerPixel: number;
}

const paperOf = ({ width, height }: Georeference): Point[] => [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

function onGround(edge: Point[], image: Georeference): LatLon[] {
  return edge.flatMap((from, index) => {
    const to = edge[(index + 1) % edge.length];
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / EDGE_STEP_PX);
    return Array.from({ length: steps }, (_, step) =>
      image.toGround({
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      }),
    );
  });
}

/** Moves each side outwards, whichever way the corners run. */
function widened(corners: Point[]): Point[] {
  const sides = corners.map((from, index) => [from, corners[(index + 1) % corners.length]]);
  const turn = Math.sign(sum(sides, ([from, to]) => from.x * to.y - to.x * from.y));
  const normals = sides.map(([from, to]) => ({
    x: (turn * (to.y - from.y)) / apart(from, to),
    y: (turn * (from.x - to.x)) / apart(from, to),
  }));
  return corners.map(({ x, y }, index) => {
    const [before, after] = [normals[(index || corners.length) - 1], normals[index]];
    const reach = FRAME_LINE_PX / (1 + before.x * after.x + before.y * after.y);
    return { x: x + reach * (before.x + after.x), y: y + reach * (before.y + after.y) };
  });
}

function trimmed(corners: Point[]): Point[] {
  const { left, top, width, height } = pixelBox(corners);
  return corners.map(({ x, y }) => ({
    x: x + TRIM_PX * Math.sign(left + width / 2 - x),
    y: y + TRIM_PX * Math.sign(top + height / 2 - y),
  }));
}

function cornersOf(image: Georeference, layout: SheetLayout | undefined): Point[] {
  if (!layout?.face) return paperOf(image);
  const { face, meetsEdgeToEdge } = layout;
  const frame = frameOn(image, layout);
  if (frame) return widened(frame);
  return meetsEdgeToEdge ? onPaper(face, image) : trimmed(onPaper(face, image));
}

function outlineOf(places: LatLon[]): LonLatRing {
  const origin = places[0].lon;
  const points = places.map(({ lat, lon }) => ({ x: wrap180(lon - origin), y: lat }));
  const rounded = (degrees: number): number => Number(degrees.toFixed(4));
  return simplify([...points, points[0]], OUTLINE_TOLERANCE_DEG, true)
    .slice(0, -1)
    .map(({ x, y }) => [rounded(wrap180(origin + x)), rounded(y)]);
}

/** To two figures, so that the sheets of one series count as equal. */
function scaleOf(edge: Point[], image: Georeference): number {
  const { left, top, width, height } = pixelBox(edge);
  const [here, next] = [0, 1].map((step) =>
    image.toGround({ x: left + width / 2 + step, y: top + height / 2 }),
  );
  return Number((distanceNm(here, next) * METRES_PER_NM).toPrecision(2));
}

function findFace(image: Georeference, layout: SheetLayout | undefined): Face {
  const paper = boundsOfPlaces(onGround(paperOf(image), image));
  if (!(paper.north < FURTHEST_LATITUDE && paper.south > -FURTHEST_LATITUDE)) {
    throw new Error(`it reaches past ${FURTHEST_LATITUDE}° of latitude, where the map ends`);
  }
  if (layout) checkPlace(image, paper, layout);

  const edge = clipPolygon(
    cornersOf(image, layout).map(({ x, y }) => [x, y]),
    [0, 0, image.width, image.height],
  ).map(([x, y]) => ({ x, y }));
  if (edge.length < 3) throw new Error('none of it lies inside the neatline');

  const places = onGround(edge, image);
  return {
    edge,
    insets: layout?.insets.map((inset) => onPaper(inset, image)) ?? [],
    bounds: boundsOfPlaces(places),
    outline: outlineOf(places),
    metresPerPixel: scaleOf(edge, image),
  };
}

/** Throws unless the image lies where its layout says. With no layout, all of it is face. */
export function layOut(
  paper: Georeference,
  layout: SheetLayout | undefined,
): { image: Georeference; face: Face } {
  const inset = layout?.insetOf;
  const image = inset ? placeInset(layOut(paper, inset.sheet).image, inset.ties) : paper;
  return { image, face: findFace(image, layout) };
}
