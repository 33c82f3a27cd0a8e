import type { Bounds, Point } from '@/models/geo';
import { boundsCentre, boundsOverlap } from '@/utils/bounds';
import { formatLatLon } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import type { Shape, SheetLayout } from '../catalog/catalog';
import { apart } from '../georef/leastSquares';
import type { Georeference } from './georeference';
import { pixelBox } from './pixelBox';

/** How far a face may hang over the paper's edge, as a share of its size. Kodiak's does by 0.3%. */
const OVERHANG = 0.01;
/** A cutting may take in some of the collar. */
const CUTTING_OVERHANG = 0.03;
/** How far a frame may lie from its exact corners: a tenth of an inch. */
const FRAME_SLACK_PX = 40;

export const onPaper = (shape: Shape, image: Georeference): Point[] =>
  'pixels' in shape ? shape.pixels : shape.places.map(image.toPlane);

/** A frame does not apply to an image too small to be the sheet that it was measured on. */
export const frameOn = ({ width, height }: Georeference, { frame }: SheetLayout): Point[] | null =>
  frame?.every(({ x, y }) => x <= width && y <= height) ? frame : null;

export function misplaced(bounds: Bounds, layout: SheetLayout): string {
  const [found, expected] = [bounds, layout.bounds].map(boundsCentre).map(formatLatLon);
  return `it lies around ${found}, but the catalog has it around ${expected}`;
}

/** A whole sheet must hold its face, and a cutting from one must lie on the face. */
function holdsFace(image: Georeference, shape: Shape): boolean {
  const face = pixelBox(onPaper(shape, image));
  const nests = (start: number, size: number, paperSize: number): boolean => {
    const slack = size * (paperSize < size ? CUTTING_OVERHANG : OVERHANG);
    const room = paperSize - size;
    return start >= Math.min(0, room) - slack && start <= Math.max(0, room) + slack;
  };
  return nests(face.left, face.width, image.width) && nests(face.top, face.height, image.height);
}

/** Throws unless the image lies where its layout says. `paper` is the box of all of it. */
export function checkPlace(image: Georeference, paper: Bounds, layout: SheetLayout): void {
  const { bounds, face, exactCorners = [] } = layout;
  const frame = frameOn(image, layout);
  for (const [index, corner] of exactCorners.entries()) {
    if (!frame || apart(image.toPlane(corner), frame[index]) <= FRAME_SLACK_PX) continue;
    const offNm = distanceNm(image.toGround(frame[index]), corner).toFixed(1);
    throw new Error(`a corner of it lies ${offNm} nm from where the catalog has it`);
  }
  if (!boundsOverlap(paper, bounds) || (face && !holdsFace(image, face))) {
    throw new Error(misplaced(paper, layout));
  }
}
