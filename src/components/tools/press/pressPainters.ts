import { Skia, type SkFont } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { PIN_HEAD_RISE, PIN_OUTLINE } from '@/constants/symbols';
import type { GroundProjection, LatLon, Point } from '@/models/geo';
import type { Position } from '@/models/position';
import { letterOf } from '@/services/press/pressSession';
import { planeToScreen } from '@/utils/camera';
import { clamp } from '@/utils/clamp';
import { formatTimeEnRoute } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { consecutivePairs, describeLeg, joinKnown, type LegTerms } from '@/utils/legs';
import {
  greatCircleOnPlane,
  halfwayAlong,
  segmentsOnScreen,
  type Segment,
} from '@/utils/planeLine';
import { drawPill, makePill } from '../../surface/labels';
import type { Painter } from '../../surface/painter';
import { fillPaint, strokePaint } from '../../surface/paints';
import { drawSegments } from '../lines';

const HANDLE_RADIUS = 14;
const LABEL_GAP = 4;
const LABEL_HEIGHT = 42;
const LABEL_CORNER = 11;
const LABEL_LEADING = 17;
const PIN_LABEL_RISE = 52;

const PIN = Skia.Path.MakeFromSVGString(PIN_OUTLINE)!;
const LINE = [strokePaint(ink.dark, 6), strokePaint(ink.light, 3)];
const PIN_EDGE = strokePaint(ink.light, 4);
const HANDLE_RIM = strokePaint(ink.dark, 2.5);
const DARK = fillPaint(ink.dark);
const LIGHT = fillPaint(ink.light);

interface Sheet {
  ground: GroundProjection;
  font: SkFont;
}

/** One pressed point: a pin, and a line to it from the airplane. */
export function pinPainter(
  { ground, font }: Sheet,
  place: LatLon,
  name: string | undefined,
  position: Position | null,
): Painter {
  const tip = ground.toPlane(place);
  const onward = position && greatCircleOnPlane(ground, position, place).slice(1);
  const nm = position && distanceNm(position, place);
  const label = joinKnown(name, formatTimeEnRoute(nm, position?.groundSpeedKt ?? null));
  const pill = label ? makePill(font, label) : null;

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
    if (pill) drawPill(canvas, pill, { x: 0, y: -PIN_LABEL_RISE });
  };
}

/** In the middle of as much of the leg as is in sight, or above a leg too short to carry it. */
function labelSpot(segments: Segment[], width: number, screenWidth: number): Point | null {
  'worklet';
  const middle = halfwayAlong(segments);
  if (!middle) return null;
  const [end] = segments[0];
  const across = width / 2 + LABEL_GAP;
  const down = LABEL_HEIGHT / 2 + HANDLE_RADIUS + LABEL_GAP;
  const rise = Math.abs(end.y - middle.y);
  const fits = Math.abs(end.x - middle.x) > across + HANDLE_RADIUS || rise > down;
  return {
    x: clamp(middle.x, across, screenWidth - across),
    y: fits ? middle.y : middle.y - rise - down,
  };
}

/** Two or more pressed points: lettered handles, joined by labelled great circles. */
export function routePainter({ ground, font }: Sheet, places: LatLon[], terms: LegTerms): Painter {
  const legs = consecutivePairs(places).map(([from, to]) => {
    const pills = describeLeg(from, to, terms).map((text) => makePill(font, text));
    const width = Math.max(...pills.map((pill) => pill.width));
    return { line: greatCircleOnPlane(ground, from, to), pills, width };
  });
  const handles = places.map((place, index) => ({
    at: ground.toPlane(place),
    letter: makePill(font, letterOf(index), LIGHT, DARK),
  }));

  return (canvas, frame) => {
    'worklet';
    const inSight = legs.map(({ line }) => segmentsOnScreen(frame, line));
    drawSegments(canvas, inSight.flat(), LINE);
    for (const { at, letter } of handles) {
      const centre = planeToScreen(frame, at);
      canvas.drawCircle(centre.x, centre.y, HANDLE_RADIUS, LIGHT);
      drawPill(canvas, letter, centre);
      canvas.drawCircle(centre.x, centre.y, HANDLE_RADIUS, HANDLE_RIM);
    }
    legs.forEach(({ pills, width }, index) => {
      const spot = labelSpot(inSight[index], width, frame.width);
      if (!spot) return;
      const { x, y } = spot;
      const rect = { x: x - width / 2, y: y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
      canvas.drawRRect({ rect, rx: LABEL_CORNER, ry: LABEL_CORNER }, DARK);
      drawPill(canvas, pills[0], { x, y: y - LABEL_LEADING / 2 });
      drawPill(canvas, pills[1], { x, y: y + LABEL_LEADING / 2 });
    });
  };
}
