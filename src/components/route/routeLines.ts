import { Skia, type SkPaint } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { routeInk } from '@/constants/routeInks';
import type { Viewport } from '@/models/camera';
import type { RoutePoint } from '@/models/flightRoute';
import type { GroundProjection, Point } from '@/models/geo';
import { lineThrough } from '@/services/route/routePoints';
import { planeToScreen, pointGap } from '@/utils/camera';
import { consecutivePairs } from '@/utils/legs';
import { greatCircleOnPlane, segmentsOnScreen } from '@/utils/planeLine';
import { squareBox } from '../surface/labels/art';
import { drawSolidLine, traceSegments } from '../surface/longLines';
import type { Own, Painter } from '../surface/painter';
import { fillPaint, strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { makeSprite, stampSprite, type Sprite } from '../surface/sprite';
import { mayShow } from '../surface/wideView';

export const DOT_RADIUS = 4.5;

const DASHES = [4, 10];
const cased = (color: string, width: number, dashes?: number[]): SkPaint[] => [
  strokePaint(ink.dark, width + 2.5, dashes),
  strokePaint(color, width, dashes),
];

/** Bottom first. */
export const LEG_PAINTS = {
  idle: cased(routeInk.idle, 3),
  idleDashed: cased(routeInk.idle, 3, DASHES),
  ahead: cased(routeInk.ahead, 4),
  aheadDashed: cased(routeInk.ahead, 4, DASHES),
  active: cased(ink.course, 5),
  activeDashed: cased(ink.course, 5, DASHES),
};
export type LegLook = keyof typeof LEG_PAINTS;

const DOT_PAINTS = [fillPaint(ink.light), strokePaint(ink.dark, 2)];
const makeDot = (): Sprite =>
  makeSprite(squareBox(DOT_RADIUS + 2), (canvas) =>
    DOT_PAINTS.forEach((paint) => canvas.drawCircle(0, 0, DOT_RADIUS, paint)),
  );
let dotSprite: Sprite | undefined;

/** A point on the plane, with the line that leads to it and how far from it that line strays. */
export interface PlaneLeg {
  end: Point;
  line: Point[];
  reach: number;
}

export function planeLegs(ground: GroundProjection, points: RoutePoint[]): PlaneLeg[] {
  return points.map((point, index) => {
    const end = ground.toPlane(point);
    const places = index > 0 ? [points[index - 1], ...lineThrough([point])] : [];
    const line = consecutivePairs(places).flatMap(([from, to], piece) =>
      greatCircleOnPlane(ground, from, to).slice(piece > 0 ? 1 : 0),
    );
    return { end, line, reach: Math.max(0, ...line.map((other) => pointGap(end, other))) };
  });
}

/** A leg whose look is null is not drawn, since the course line already shows it. */
export function routePainter(
  own: Own,
  wide: Viewport,
  legs: PlaneLeg[],
  looks: (LegLook | null)[],
  dots: number[],
): Painter {
  const near = legs
    .map((leg, index) => ({ leg, index, at: planeToScreen(wide, leg.end) }))
    .filter(({ leg, at }) => mayShow(wide, at, leg.reach));

  return recordForView(own, wide, (canvas) => {
    for (const [look, paints] of Object.entries(LEG_PAINTS)) {
      const segments = near.flatMap(({ leg, index }) =>
        looks[index] === look && index > 0 ? segmentsOnScreen(wide, leg.line) : [],
      );
      if (!look.endsWith('Dashed')) drawSolidLine(canvas, segments, paints);
      else if (segments.length > 0) {
        const builder = own(Skia.PathBuilder.Make());
        traceSegments(builder, segments);
        const path = own(builder.build());
        for (const paint of paints) canvas.drawPath(path, paint);
      }
    }
    const dotted = near.flatMap(({ index, at }) => (dots.includes(index) ? at : []));
    stampSprite(canvas, (dotSprite ??= makeDot()), dotted);
  });
}
