import type { SkFont, SkImage } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { TRAFFIC_FADE_AFTER_MS, TRAFFIC_LIFETIME_MS } from '@/constants/traffic';
import type { Viewport } from '@/models/camera';
import type { LatLon, Point } from '@/models/geo';
import type { Target } from '@/models/traffic';
import { planeToScreen } from '@/utils/camera';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import type { Own, Painter } from '../surface/painter';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { recordLabel, withRoomForLabel } from './trafficLabels';
import {
  drawSymbols,
  drawTrendLines,
  FADE_OPACITIES,
  LONGEST_LINE_PT,
  type Mark,
} from './trafficSprites';

const TREND_MINUTES = 1;
const CHOSEN_RADIUS = 18;
const CHOSEN_RING = [strokePaint(ink.casing, 5), strokePaint(ink.light, 2.5)];

interface TargetMark extends Mark {
  target: Target;
  plane: Point;
}

interface TrafficArt {
  sheet: SkImage;
  font: SkFont | null;
  chosenId: string | null;
  isNight: boolean;
  ownPlace: LatLon | null;
}

function isInSight({ x, y }: Point, view: Viewport, marginPt: number): boolean {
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

/** Symbols turn with the chart, so they are recorded once. Only labels are placed in each frame. */
export function makeTrafficPainter(
  own: Own,
  view: Viewport,
  marks: TargetMark[],
  { sheet, font, chosenId, isNight, ownPlace }: TrafficArt,
): Painter {
  const urgentLast = [...marks].reverse();
  const chosen = marks.find(({ target }) => target.id === chosenId);
  const paintLines = recordForView(own, view, (canvas) => {
    drawTrendLines(canvas, sheet, urgentLast);
    if (!chosen) return;
    for (const paint of CHOSEN_RING) canvas.drawCircle(chosen.x, chosen.y, CHOSEN_RADIUS, paint);
  });
  const paintSymbols = recordForView(own, view, (canvas) => drawSymbols(canvas, sheet, urgentLast));
  const ownship = ownPlace && planeToScreen(view, mercator.toPlane(ownPlace));
  const labels = font
    ? withRoomForLabel(marks.filter((mark) => isInSight(mark, view, 0)))
        .reverse()
        .map((mark) => ({
          plane: mark.plane,
          picture: own(recordLabel(mark, { font, isNight, ownship })),
        }))
    : [];

  return (canvas, frame) => {
    'worklet';
    canvas.save();
    paintLines(canvas, frame);
    canvas.restore();
    for (const { plane, picture } of labels) {
      const { x, y } = planeToScreen(frame, plane);
      canvas.translate(x, y);
      canvas.drawPicture(picture);
      canvas.translate(-x, -y);
    }
    paintSymbols(canvas, frame);
  };
}
