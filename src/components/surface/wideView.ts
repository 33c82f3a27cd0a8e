import type { SkCanvas, SkPaint, SkPathBuilder } from '@shopify/react-native-skia';
import simplify from 'simplify-js';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { Cancel } from '@/models/ports';
import { pointGap, viewShift } from '@/utils/camera';
import { consecutivePairs } from '@/utils/legs';
import type { Segment } from '@/utils/planeLine';
import type { SurfaceHandle } from './createSurface';
import { drawSegments } from './lines';
import { watchView } from './surfaceHooks';

/** How far past the screen a long line is drawn, so that the view can move without drawing it again. */
const MARGIN_PT = 400;
/** A drawing is scaled with the map, lines and all, until the zoom has changed by this much. */
const MOST_STRETCH = 0.1;
const UNSEEN_CORNER_PT = 0.75;

const stillServes = (drawn: Viewport, view: Viewport): boolean =>
  drawn.width === view.width &&
  drawn.height === view.height &&
  viewShift(drawn, view) < MARGIN_PT / 2 &&
  Math.abs(Math.log(view.scale / drawn.scale)) < MOST_STRETCH;

/** Calls back with the view and a margin round it, now and whenever the last no longer serves. */
export function watchWideView(surface: SurfaceHandle, onView: (wide: Viewport) => void): Cancel {
  let drawn: Viewport | undefined;
  return watchView(surface, (view) => {
    if (drawn && stillServes(drawn, view)) return;
    drawn = view;
    onView({ ...view, width: view.width + 2 * MARGIN_PT, height: view.height + 2 * MARGIN_PT });
  });
}

/** Whether anything within `reach`, in the plane's units, of a screen point can be in the view. */
export function mayShow({ width, height, scale }: Viewport, at: Point, reach: number): boolean {
  return (
    pointGap(at, { x: width / 2, y: height / 2 }) <= Math.hypot(width, height) / 2 + reach * scale
  );
}

/** Segments that meet become one line. */
function joinSegments(segments: Segment[]): Point[][] {
  const lines: Point[][] = [];
  segments.forEach(([from, to], index) => {
    if (index === 0 || pointGap(segments[index - 1][1], from) > 0.5) lines.push([from]);
    lines[lines.length - 1].push(to);
  });
  return lines;
}

export function traceSegments(path: SkPathBuilder, segments: Segment[]): void {
  for (const line of joinSegments(segments)) path.addPoly(line, false);
}

/** As separate strokes, which the GPU draws directly. Skia would outline a path again for each frame. */
export function drawSolidLine(canvas: SkCanvas, segments: Segment[], paints: SkPaint[]): void {
  const fewer = joinSegments(segments).flatMap((line) =>
    consecutivePairs(simplify(line, UNSEEN_CORNER_PT)),
  );
  drawSegments(canvas, fewer, paints);
}
