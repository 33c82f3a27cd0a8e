import { applyAffine, invertAffine } from '@/utils/affine';
import type { InsetTie } from '../catalog/catalog';
import { fitAffine } from '../georef/leastSquares';
import type { Georeference } from './georeference';

/**
 * A sheet's image, placed so that one of its insets lies on the ground that it shows. The ties are
 * in degrees on both sides, since the paper's margins move from one edition to the next.
 */
export function placeInset(sheet: Georeference, ties: InsetTie[]): Georeference {
  const toInset = fitAffine(
    ties.map(({ shows, printedAt }) => [sheet.toPlane(shows), sheet.toPlane(printedAt)]),
  );
  const fromInset = invertAffine(toInset);
  return {
    ...sheet,
    toPlane: (place) => applyAffine(toInset, sheet.toPlane(place)),
    toGround: (point) => sheet.toGround(applyAffine(fromInset, point)),
  };
}
