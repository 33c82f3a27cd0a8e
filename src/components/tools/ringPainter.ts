import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { planeToScreen } from '@/utils/camera';
import type { RangeRing } from '@/utils/rangeRings';
import { squareBox } from '../surface/labels/art';
import type { Own, Painter } from '../surface/painter';
import { recordPicture } from '../surface/recording';
import { drawQuads, makeSprite, type Sprite } from '../surface/sprite';

// Enough that a ring as wide as a tablet is within a fifth of a point of round.
const SIDES = 120;
const HALF_WIDTH_PT = 2.5;

/** A thin band of quads. For a stroked circle, Skia shades a sixth of all that lies inside it. */
function drawRing(canvas: SkCanvas, radiusPt: number, { image, pixels }: Sprite): void {
  const onScreen: Point[] = [];
  const onImage: Point[] = [];
  function addCorner(side: number, outward: -1 | 1): void {
    const [turn, reach] = [(2 * Math.PI * side) / SIDES, radiusPt + outward * HALF_WIDTH_PT];
    onScreen.push({ x: reach * Math.cos(turn), y: reach * Math.sin(turn) });
    onImage.push({ x: outward > 0 ? pixels.width : 0, y: (side % 2) * pixels.height });
  }
  for (let side = 0; side < SIDES; side++) {
    addCorner(side, -1);
    addCorner(side, 1);
    addCorner(side + 1, 1);
    addCorner(side + 1, -1);
  }
  drawQuads(canvas, image, onScreen, onImage);
}

/** The rings round the airplane. Their lines are of true width only at the view's scale. */
export function ringPainter(
  own: Own,
  { scale }: Viewport,
  rings: RangeRing[],
  strokes: SkPaint[],
): Painter {
  const crossSection = makeSprite(squareBox(HALF_WIDTH_PT), (canvas) =>
    strokes.forEach((paint) => canvas.drawLine(0, -HALF_WIDTH_PT, 0, HALF_WIDTH_PT, paint)),
  );
  own(crossSection.image);
  const drawn = rings.map(({ radius, centreDrop }) => ({
    centreDrop,
    picture: own(
      recordPicture(squareBox(radius * scale + HALF_WIDTH_PT), (canvas) =>
        drawRing(canvas, radius * scale, crossSection),
      ),
    ),
  }));

  return (canvas, frame) => {
    'worklet';
    const { ownship } = frame;
    if (!ownship) return;
    for (const { picture, centreDrop } of drawn) {
      const { x, y } = planeToScreen(frame, { x: ownship.x, y: ownship.y + centreDrop });
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(frame.scale / scale, frame.scale / scale);
      canvas.drawPicture(picture);
      canvas.restore();
    }
  };
}
