import { FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { AIRPLANE_OUTLINE } from '@/constants/symbols';
import { ink } from '@/constants/chartInks';
import type { Position } from '@/models/position';
import { planeToScreen } from '@/utils/camera';
import { toPlaneFix } from '@/utils/glide';
import { clipToRegion, type Region } from './clipToRegion';
import { drawPill, makePill, useLabelFont } from './labels';
import type { Own, Painter } from './painter';
import { fillPaint, imagePaint, strokePaint } from './paints';
import { makeSprite } from './sprite';
import { usePainter, useSurface } from './surfaceHooks';

const AIRPLANE = Skia.Path.MakeFromSVGString(AIRPLANE_OUTLINE)!;
const SYMBOL_RADIUS = 20;
const SYMBOL_BOX = { x: -25, y: -25, width: 50, height: 50 };
const TICK_REACH = 6;
const NOTE_DROP = 36;

const PLAIN = imagePaint();
const LIVE = fillPaint(ink.ownship);
const STALE = fillPaint(ink.ownshipStale);
const OUTLINE = strokePaint(ink.light, 4);
const SHADOW = strokePaint(ink.shadow, 7);
const ACCURACY = [fillPaint(ink.accuracy), strokePaint(ink.accuracyRim, 1)];
const TRACK_LINE = [strokePaint(ink.halo, 4), strokePaint(ink.dark, 1.5)];
const CROSSHAIR = [strokePaint(ink.casing, 6), strokePaint(ink.placed, 3)];

interface OwnshipLayerProps {
  /** Null draws nothing. */
  position: Position | null;
  /** Marks the position as old: it is drawn gray and still, over this note. */
  staleNote?: string | null;
  /** How many minutes of flight the track line shows. */
  trackMinutes: number;
  /** The only part of the plane that may be drawn on. */
  within?: Region | null;
}

function drawCrosshair(canvas: SkCanvas): void {
  'worklet';
  for (const paint of CROSSHAIR) {
    canvas.drawCircle(0, 0, 13, paint);
    for (const side of [-1, 1]) {
      canvas.drawLine(6 * side, 0, SYMBOL_RADIUS * side, 0, paint);
      canvas.drawLine(0, 6 * side, 0, SYMBOL_RADIUS * side, paint);
    }
  }
}

function drawTrackLine(canvas: SkCanvas, minutePt: number, minutes: number): void {
  'worklet';
  if (minutePt * minutes <= SYMBOL_RADIUS) return;
  for (const paint of TRACK_LINE) {
    canvas.drawLine(0, 0, 0, -minutePt * minutes, paint);
    for (let minute = 1; minute <= minutes; minute++) {
      canvas.drawLine(-TICK_REACH, -minutePt * minute, TICK_REACH, -minutePt * minute, paint);
    }
  }
}

/** The airplane, gliding between fixes, on the map or on a georeferenced plate. */
export function OwnshipLayer({
  position,
  staleNote = null,
  trackMinutes,
  within = null,
}: OwnshipLayerProps): null {
  const { surface, ground } = useSurface();
  const font = useLabelFont();
  const isLive = staleNote === null;
  const isPlaced = position?.source === 'manual';

  useEffect(() => {
    const shown =
      position && (isLive ? position : { ...position, groundSpeedKt: null, accuracyM: null });
    surface.setFix(shown && ground && toPlaneFix(ground, shown));
  }, [surface, ground, position, isLive]);
  useEffect(() => () => surface.setFix(null), [surface]);

  const makePainter = useCallback(
    (own: Own): Painter => {
      const body = [SHADOW, OUTLINE, isLive ? LIVE : STALE];
      const note = font && staleNote !== null ? makePill(font, staleNote) : null;
      const airplane = own(
        makeSprite(SYMBOL_BOX, (canvas) =>
          body.forEach((paint) => canvas.drawPath(AIRPLANE, paint)),
        ),
      );
      const whole = { x: 0, y: 0, width: airplane.width(), height: airplane.height() };

      return (canvas, frame) => {
        'worklet';
        if (!frame.ownship) return;
        const { x, y } = planeToScreen(frame, frame.ownship);
        const { angleDeg, accuracy, minuteReach } = frame.ownship;
        if (within) clipToRegion(canvas, within, frame);
        canvas.translate(x, y);
        if (isPlaced) return drawCrosshair(canvas);
        if (note) drawPill(canvas, note, { x: 0, y: NOTE_DROP });
        if (accuracy * frame.scale > 4) {
          for (const paint of ACCURACY) canvas.drawCircle(0, 0, accuracy * frame.scale, paint);
        }
        // With no track, an airplane would point somewhere that nobody measured.
        if (angleDeg === null) return body.forEach((paint) => canvas.drawCircle(0, 0, 9, paint));
        canvas.rotate(angleDeg - frame.bearingDeg, 0, 0);
        drawTrackLine(canvas, minuteReach * frame.scale, trackMinutes);
        canvas.drawImageRectOptions(
          airplane,
          whole,
          SYMBOL_BOX,
          FilterMode.Linear,
          MipmapMode.None,
          PLAIN,
        );
      };
    },
    [isPlaced, font, staleNote, isLive, trackMinutes, within],
  );
  usePainter('ownship', makePainter);

  return null;
}
