import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { ink, ownshipDiscInk } from '@/constants/chartInks';
import { AIRPLANE_OUTLINE } from '@/constants/symbols';
import { squareBox } from './labels/art';
import type { Own } from './painter';
import { fillPaint, strokePaint } from './paints';
import { makeSprite, type Sprite } from './sprite';

export const WINGSPAN_PT = 40;
export const DISC_RADIUS_PT = 28;
/** Faint rings that add up to a glow, at a fraction of a blur's cost to the launch. */
const GLOW = { widthsPt: [9, 7.1, 6.1, 5.4, 4.8, 4.4, 4, 3.6], share: 1 / 40 };
const DOT_RADIUS_PT = 9;

const AIRPLANE = Skia.Path.MakeFromSVGString(AIRPLANE_OUTLINE)!;
const EDGES = [strokePaint(ink.shadow, 7), strokePaint(ink.light, 4)];
const LIVE = fillPaint(ink.ownship);
const STALE = fillPaint(ink.ownshipStale);
const CROSSHAIR = [strokePaint(ink.casing, 6), strokePaint(ink.placed, 3)];

export interface OwnshipSprites {
  airplane: Sprite;
  /** Drawn when there is no track, since an airplane symbol would show a direction that is unknown. */
  dot: Sprite;
}

function ownedSprite(own: Own, reach: number, draw: (canvas: SkCanvas) => void): Sprite {
  const sprite = makeSprite(squareBox(reach), draw);
  own(sprite.image);
  return sprite;
}

export function makeOwnshipSprites(own: Own, isLive: boolean): OwnshipSprites {
  const paints = [...EDGES, isLive ? LIVE : STALE];
  return {
    airplane: ownedSprite(own, WINGSPAN_PT / 2 + 5, (canvas) =>
      paints.forEach((paint) => canvas.drawPath(AIRPLANE, paint)),
    ),
    dot: ownedSprite(own, DOT_RADIUS_PT + 5, (canvas) =>
      paints.forEach((paint) => canvas.drawCircle(0, 0, DOT_RADIUS_PT, paint)),
    ),
  };
}

/** The rim of the disc that the airplane stands on. No chart has the like, so the eye goes to it. */
export function makeRim(own: Own, isNight: boolean): Sprite {
  const { rim, edge, glow } = ownshipDiscInk[isNight ? 'night' : 'day'];
  const glows = GLOW.widthsPt.map((width) => own(strokePaint(glow, width)));
  for (const paint of glows) paint.setAlphaf(paint.getAlphaf() * GLOW.share);
  const paints = [own(strokePaint(edge, 7)), own(strokePaint(rim, 4))];
  return ownedSprite(own, DISC_RADIUS_PT + GLOW.widthsPt[0] + 1, (canvas) => {
    for (const paint of glows)
      canvas.drawCircle(0, 0, DISC_RADIUS_PT + paint.getStrokeWidth() / 2, paint);
    for (const paint of paints) canvas.drawCircle(0, 0, DISC_RADIUS_PT, paint);
  });
}

export function drawCrosshair(canvas: SkCanvas): void {
  'worklet';
  const reach = WINGSPAN_PT / 2;
  for (const paint of CROSSHAIR) {
    canvas.drawCircle(0, 0, 13, paint);
    for (const side of [-1, 1]) {
      canvas.drawLine(6 * side, 0, reach * side, 0, paint);
      canvas.drawLine(0, 6 * side, 0, reach * side, paint);
    }
  }
}
