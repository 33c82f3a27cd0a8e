import { MOSAIC_BOUNDS, PIECE_SIZES_DEG } from '@/constants/radar';
import type { Viewport } from '@/models/camera';
import { boundsOverlap } from '@/utils/bounds';
import { clamp } from '@/utils/clamp';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { boundsFrom, cornersOver, pieceName } from '@/utils/radar/pieces';
import { boxAlong, keyBounds } from '../weather/coarseAreas';

const LEAST_REACH_NM = 50;
/** Up to 200 nm the sharpest pieces are used, and beyond it a cell is about two points wide. */
const SHARPEST_DOUBLINGS = 2;
/** Leaves out a piece that only shares an edge with the box. */
const INSET_DEG = 0.5;

/**
 * The pieces for a view. They depend only on the 2° square of its middle and on its reach in
 * doublings, so they tell the server no more than a request for TFRs does.
 */
export function wantedPieces(view: Viewport): string[] {
  const radiusNm = Math.hypot(view.width, view.height) / 2 / pointsPerNm(view, mercator);
  const doublings = Math.max(0, Math.ceil(Math.log2(radiusNm / LEAST_REACH_NM)));
  const box = keyBounds(boxAlong([mercator.toGround(view)], LEAST_REACH_NM * 2 ** doublings));
  const sizeDeg =
    PIECE_SIZES_DEG[clamp(doublings - SHARPEST_DOUBLINGS, 0, PIECE_SIZES_DEG.length - 1)];
  return cornersOver(MOSAIC_BOUNDS, sizeDeg)
    .filter(({ west, south }) => {
      const inner = { west: west + INSET_DEG, south: south + INSET_DEG };
      return boundsOverlap(boundsFrom(inner, sizeDeg - 2 * INSET_DEG), box);
    })
    .map((corner) => pieceName(sizeDeg, corner));
}
