import { Skia, type SkFont } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { PIN_HEAD_RISE, PIN_OUTLINE } from '@/constants/symbols';
import type { GroundProjection, LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { letterOf } from '@/services/press/pressSession';
import { planeToScreen } from '@/utils/camera';
import { consecutivePairs } from '@/utils/legs';
import { greatCircleOnPlane, segmentsOnScreen } from '@/utils/planeLine';
import { BASELINE_BELOW_MIDDLE, textWidth } from '../../surface/labels/font';
import type { Painter } from '../../surface/painter';
import { fillPaint, strokePaint } from '../../surface/paints';
import { drawSegments } from '../../surface/lines';

export const HANDLE_RADIUS = 14;

const PIN = Skia.Path.MakeFromSVGString(PIN_OUTLINE)!;
const LINE = [strokePaint(ink.dark, 6), strokePaint(ink.light, 3)];
const PIN_EDGE = strokePaint(ink.light, 4);
const HANDLE_RIM = strokePaint(ink.dark, 2.5);
const DARK = fillPaint(ink.dark);
const LIGHT = fillPaint(ink.light);

/** One pressed point: a pin, and a line to it from the airplane. */
export function pinPainter(
  ground: GroundProjection,
  place: LatLon,
  position: Position | null,
): Painter {
  const tip = ground.toPlane(place);
  const onward = position && greatCircleOnPlane(ground, position, place).slice(1);

  return (canvas, frame) => {
    'worklet';
    if (onward && frame.ownship) {
      drawSegments(canvas, segmentsOnScreen(frame, [frame.ownship, ...onward]), LINE);
    }
    const { x, y } = planeToScreen(frame, tip);
    canvas.translate(x, y);
    canvas.drawPath(PIN, PIN_EDGE);
    canvas.drawPath(PIN, DARK);
    canvas.drawCircle(0, -PIN_HEAD_RISE, 4.5, LIGHT);
  };
}

/** Two or more pressed points: lettered handles, joined by great circles. */
export function routePainter(ground: GroundProjection, places: LatLon[], font: SkFont): Painter {
  const lines = consecutivePairs(places).map(([from, to]) => greatCircleOnPlane(ground, from, to));
  const handles = places.map((place, index) => {
    const letter = letterOf(index);
    return { at: ground.toPlane(place), letter, width: textWidth(font, letter) };
  });

  return (canvas, frame) => {
    'worklet';
    drawSegments(
      canvas,
      lines.flatMap((line) => segmentsOnScreen(frame, line)),
      LINE,
    );
    for (const { at, letter, width } of handles) {
      const { x, y } = planeToScreen(frame, at);
      canvas.drawCircle(x, y, HANDLE_RADIUS, LIGHT);
      canvas.drawCircle(x, y, HANDLE_RADIUS, HANDLE_RIM);
      canvas.drawText(letter, x - width / 2, y + BASELINE_BELOW_MIDDLE, DARK, font);
    }
  };
}
