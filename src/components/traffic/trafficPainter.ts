import type { SkImage } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { TRAFFIC_FADE_AFTER_MS, TRAFFIC_LIFETIME_MS } from '@/constants/traffic';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { Target } from '@/models/traffic';
import { planeToScreen } from '@/utils/camera';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import type { Own, Painter } from '../surface/painter';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import {
  drawSymbols,
  drawTrendLines,
  FADE_OPACITIES,
  LONGEST_LINE_PT,
  type Mark,
} from './trafficSprites';

const TREND_MINUTES = 1;
/** More than this many only hatch the chart. */
const MOST_TREND_LINES = 40;
const CHOSEN_RADIUS = 18;
const CHOSEN_RING = [strokePaint(ink.casing, 5), strokePaint(ink.light, 2.5)];

export interface TargetMark extends Mark {
  target: Target;
  plane: Point;
}

export interface MarksInView {
  view: Viewport;
  /** The most urgent first. */
  marks: TargetMark[];
}

export function isInSight({ x, y }: Point, view: Viewport, marginPt: number): boolean {
  return x > -marginPt && y > -marginPt && x < view.width + marginPt && y < view.height + marginPt;
}

function fadeStep(ageMs: number): number {
  const lateness = (ageMs - TRAFFIC_FADE_AFTER_MS) / (TRAFFIC_LIFETIME_MS - TRAFFIC_FADE_AFTER_MS);
  return Math.max(0, Math.ceil(lateness * (FADE_OPACITIES.length - 1)));
}

/** The targets on the screen or within a margin of it, in the order given. */
export function marksInView(targets: Target[], view: Viewport, marginPt: number): TargetMark[] {
  const linePtPerKt = (pointsPerNm(view, mercator) * TREND_MINUTES) / 60;
  const marks: TargetMark[] = [];
  for (const target of targets) {
    const plane = mercator.toPlane(target.report);
    const screen = planeToScreen(view, plane);
    if (!isInSight(screen, view, marginPt)) continue;
    const { trackDeg, speedKt, airborne } = target.report;
    marks.push({
      target,
      plane,
      x: screen.x,
      y: screen.y,
      look: airborne ? target.threat : 'onGround',
      fade: fadeStep(target.ageMs),
      angleDeg: trackDeg === null ? null : trackDeg - view.bearingDeg,
      linePt: trackDeg === null ? 0 : Math.min((speedKt ?? 0) * linePtPerKt, LONGEST_LINE_PT),
    });
  }
  return marks;
}

/** The most urgent targets' lines ahead, and a ring round the chosen one. */
export function trendPainter(
  own: Own,
  { view, marks }: MarksInView,
  atlas: SkImage,
  chosenId: string | null,
): Painter {
  const inSight = marks.filter((mark) => isInSight(mark, view, mark.linePt));
  const chosen = marks.find(({ target }) => target.id === chosenId);
  return recordForView(own, view, (canvas) => {
    drawTrendLines(canvas, atlas, inSight.slice(0, MOST_TREND_LINES).reverse());
    if (!chosen) return;
    for (const paint of CHOSEN_RING) canvas.drawCircle(chosen.x, chosen.y, CHOSEN_RADIUS, paint);
  });
}

/** Symbols turn with the chart, so they are recorded once. */
export function symbolPainter(own: Own, { view, marks }: MarksInView, atlas: SkImage): Painter {
  return recordForView(own, view, (canvas) => drawSymbols(canvas, atlas, [...marks].reverse()));
}
