import type { SkCanvas } from '@shopify/react-native-skia';
import { ink, ownshipDiscInk } from '@/constants/chartInks';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { planeToScreen } from '@/utils/camera';
import { clipToRegion, type Region } from './clipToRegion';
import {
  DISC_RADIUS_PT,
  drawCrosshair,
  makeOwnshipSprites,
  makeRim,
  WINGSPAN_PT,
} from './ownshipArt';
import type { Own, Painter } from './painter';
import { fillPaint, strokePaint } from './paints';
import { drawSprite } from './sprite';

const TICK_REACH = 6;

const ACCURACY = [fillPaint(ink.accuracy), strokePaint(ink.accuracyRim, 1)];
const LINE_BY_DAY = [strokePaint(ink.halo, 4), strokePaint(ink.dark, 1.5)];
const LINE_BY_NIGHT = [strokePaint(ink.casing, 4), strokePaint(ink.nightPrint, 1.5)];

export interface OwnshipLook {
  /** Wingspan in points. */
  size: number;
  isLive: boolean;
  isNight: boolean;
  trackMinutes: number;
  within: Region | null;
}

function moveTo(canvas: SkCanvas, view: Viewport, airplane: Point, within: Region | null): void {
  'worklet';
  const { x, y } = planeToScreen(view, airplane);
  if (within) clipToRegion(canvas, within, view);
  canvas.translate(x, y);
}

export function crosshairPainter({ within }: OwnshipLook): Painter {
  return (canvas, frame) => {
    'worklet';
    if (!frame.ownship) return;
    moveTo(canvas, frame, frame.ownship, within);
    drawCrosshair(canvas);
  };
}

/** The fix's accuracy, and the line ahead with a tick for each minute. */
export function trackPainter({ size, isNight, trackMinutes, within }: OwnshipLook): Painter {
  const paints = isNight ? LINE_BY_NIGHT : LINE_BY_DAY;
  return (canvas, frame) => {
    'worklet';
    if (!frame.ownship || frame.ownship.isOverdue) return;
    const { angleDeg, accuracy, minuteReach } = frame.ownship;
    moveTo(canvas, frame, frame.ownship, within);
    if (accuracy * frame.scale > 4) {
      for (const paint of ACCURACY) canvas.drawCircle(0, 0, accuracy * frame.scale, paint);
    }
    const minutePt = minuteReach * frame.scale;
    if (angleDeg === null || minutePt * trackMinutes <= size / 2) return;
    canvas.rotate(angleDeg - frame.bearingDeg, 0, 0);
    for (const paint of paints) {
      canvas.drawLine(0, 0, 0, -minutePt * trackMinutes, paint);
      for (let minute = 1; minute <= trackMinutes; minute++) {
        canvas.drawLine(-TICK_REACH, -minutePt * minute, TICK_REACH, -minutePt * minute, paint);
      }
    }
  };
}

/** Fades the print under the airplane. Draw it next above the chart, so that it hides no warning. */
export function clearingPainter(own: Own, isNight: boolean): Painter {
  const paint = own(fillPaint(ownshipDiscInk[isNight ? 'night' : 'day'].clearing));
  return (canvas, frame) => {
    'worklet';
    if (!frame.ownship || frame.ownship.isOverdue) return;
    moveTo(canvas, frame, frame.ownship, null);
    canvas.drawCircle(0, 0, DISC_RADIUS_PT, paint);
  };
}

export function rimPainter(own: Own, isNight: boolean): Painter {
  const rim = makeRim(own, isNight);
  return (canvas, frame) => {
    'worklet';
    if (!frame.ownship || frame.ownship.isOverdue) return;
    moveTo(canvas, frame, frame.ownship, null);
    drawSprite(canvas, rim);
  };
}

export function airplanePainter(own: Own, { size, isLive, within }: OwnshipLook): Painter {
  const stale = makeOwnshipSprites(own, false);
  const live = isLive ? makeOwnshipSprites(own, true) : stale;
  return (canvas, frame) => {
    'worklet';
    if (!frame.ownship) return;
    const { angleDeg, isOverdue } = frame.ownship;
    const sprites = isOverdue ? stale : live;
    moveTo(canvas, frame, frame.ownship, within);
    if (size !== WINGSPAN_PT) canvas.scale(size / WINGSPAN_PT, size / WINGSPAN_PT);
    if (angleDeg === null) return drawSprite(canvas, sprites.dot);
    canvas.rotate(angleDeg - frame.bearingDeg, 0, 0);
    drawSprite(canvas, sprites.airplane);
  };
}
