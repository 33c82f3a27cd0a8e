import { Skia, StrokeCap, type SkPaint } from '@shopify/react-native-skia';
import { backdropInk } from '@/constants/chartInks';
import { backdropUnder } from '@/services/charts/backdrop';
import { clamp } from '@/utils/clamp';
import { scaleAtZoom } from '@/utils/mercator';
import { fillPaint, strokePaint } from './paints';
import type { TileCanvas } from './tiles/drawnTile';

/** Corners are rounded off over these shares of the world's width: about 250 m, and 1 km. */
const ROUNDING = { coast: 8e-6, inland: 3e-5 };
// These lines can be a mile out, so they are left off where that would mislead.
const LAST_STATE_ZOOM = 7;
const RIVER_ZOOMS = { first: 4, last: 10 };

function rounded({ own, zoom }: TileCanvas, paint: SkPaint, share = ROUNDING.inland): SkPaint {
  const radiusPt = share * scaleAtZoom(zoom);
  if (radiusPt > 1) paint.setPathEffect(own(Skia.PathEffect.MakeCorner(radiusPt)!));
  return own(paint);
}

export function drawLandAndSea(tile: TileCanvas, isNight: boolean): void {
  const { canvas, pathOf, address } = tile;
  const inks = backdropInk[isNight ? 'night' : 'day'];
  const shore = pathOf(backdropUnder(address).seas, { closed: true, whole: true });
  canvas.drawColor(Skia.Color(inks.land));
  canvas.drawPath(shore, rounded(tile, fillPaint(inks.sea), ROUNDING.coast));
}

/** Lakes, rivers and borders. */
export function drawInland(tile: TileCanvas, isNight: boolean): void {
  const { canvas, pathOf, own, address, zoom } = tile;
  const inks = backdropInk[isNight ? 'night' : 'day'];
  const { lakes, rivers, countries, states } = backdropUnder(address);
  const borderPt = clamp(zoom / 6, 0.5, 1);
  if (zoom <= LAST_STATE_ZOOM)
    canvas.drawPath(pathOf(states), own(strokePaint(inks.border, borderPt)));
  if (zoom >= RIVER_ZOOMS.first && zoom <= RIVER_ZOOMS.last) {
    const river = strokePaint(inks.sea, 0.8 * 1.45 ** (zoom - RIVER_ZOOMS.first));
    // With round caps, rounding an empty path leaves a dot.
    river.setStrokeCap(StrokeCap.Butt);
    canvas.drawPath(pathOf(rivers, { whole: true }), rounded(tile, river));
  }
  canvas.drawPath(pathOf(lakes, { closed: true, whole: true }), rounded(tile, fillPaint(inks.sea)));
  canvas.drawPath(pathOf(countries), own(strokePaint(inks.border, 2 * borderPt)));
}
