import { clipPolygon } from 'lineclip';
import simplify from 'simplify-js';
import type { Bounds, LatLon, LonLatRing, Point } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { boundsCentre, boundsOverlap } from '@/utils/bounds';
import { formatLatLon } from '@/utils/format';
import { boundsOfPlaces } from '../boundsOfPlaces';
import type { Shape, SheetLayout } from '../catalog/catalog';
import type { Georeference } from './georeference';
import { pixelBox } from './pixelBox';

// A printed neatline can lie 2 px off its coordinates, which would leave a sliver of white collar.
const TRIM_PX = 3;
const EDGE_STEP_PX = 64;
const OUTLINE_TOLERANCE_DEG = 0.002;
const FURTHEST_LATITUDE = 85;

/** How far a face may hang over the paper's edge, as a share of its own size. */
const OVERHANG = 0.03;

/** The part of an image that is a map of the ground there, in its pixels. */
export interface Face {
  edge: Point[];
  insets: Point[][];
  bounds: Bounds;
  outline: LonLatRing;
}

const onPaper = (shape: Shape, image: Georeference): Point[] =>
  'pixels' in shape ? shape.pixels : shape.places.map(image.toPlane);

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

/** A whole sheet must hold its face, and a cutting from one must lie on the face. */
function liesAsCatalogued(image: Georeference, paper: Bounds, layout: SheetLayout): boolean {
  if (!boundsOverlap(paper, layout.bounds)) return false;
  if (!layout.face) return true;
  const face = pixelBox(onPaper(layout.face, image));
  const nests = (start: number, size: number, paperSize: number): boolean =>
    start >= Math.min(0, paperSize - size) - OVERHANG * size &&
    start <= Math.max(0, paperSize - size) + OVERHANG * size;
  return nests(face.left, face.width, image.width) && nests(face.top, face.height, image.height);
}

export function misplaced(bounds: Bounds, layout: SheetLayout): string {
  const [found, expected] = [bounds, layout.bounds].map(boundsCentre).map(formatLatLon);
  return `it lies around ${found}, but the catalog has it around ${expected}`;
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
  const { face, frame, meetsEdgeToEdge } = layout;
  // A frame does not apply to an image too small to be the sheet that it was measured on.
  if (frame?.every(({ x, y }) => x <= image.width && y <= image.height)) return frame;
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

/** Throws unless the image lies where its layout says. With no layout, all of it is face. */
export function findFace(image: Georeference, layout: SheetLayout | undefined): Face {
  const paper = boundsOfPlaces(onGround(paperOf(image), image));
  if (!(paper.north < FURTHEST_LATITUDE && paper.south > -FURTHEST_LATITUDE)) {
    throw new Error(`it reaches past ${FURTHEST_LATITUDE}° of latitude, where the map ends`);
  }
  if (layout && !liesAsCatalogued(image, paper, layout)) {
    throw new Error(misplaced(paper, layout));
  }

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
  };
}
