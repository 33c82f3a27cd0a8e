import type { SkCanvas, SkPaint, SkPathBuilder } from '@shopify/react-native-skia';
import simplify from 'simplify-js';
import type { Point } from '@/models/geo';
import { pointGap } from '@/utils/camera';
import type { Segment } from '@/utils/planeLine';
import { drawQuads, makeSprite, type Sprite } from './sprite';

const UNSEEN_CORNER_PT = 0.5;
// A mesh counts its corners in 16 bits.
const MOST_CORNERS = 60_000;

const dots = new WeakMap<SkPaint, Sprite>();

/** The dot that a paint with round caps makes. */
function dotOf(paint: SkPaint): Sprite {
  const half = Math.ceil(paint.getStrokeWidth() / 2) + 1;
  const box = { x: -half, y: -half, width: 2 * half, height: 2 * half };
  const dot = dots.get(paint) ?? makeSprite(box, (canvas) => canvas.drawLine(0, 0, 0.01, 0, paint));
  dots.set(paint, dot);
  return dot;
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

/** The dot at each corner, and its middle column stretched from each corner to the next. */
function drawMesh(canvas: SkCanvas, lines: Point[][], { image, pixels, box }: Sprite): void {
  const [half, side] = [box.width / 2, pixels.width];
  const across = (left: number, right: number): Point[] => [
    { x: left, y: 0 },
    { x: right, y: 0 },
    { x: right, y: side },
    { x: left, y: side },
  ];
  const [whole, middle] = [across(0, side), across(side / 2 - 0.5, side / 2 + 0.5)];
  const onScreen: Point[] = [];
  const onImage: Point[] = [];
  for (const line of lines) {
    line.forEach(({ x, y }, index) => {
      onScreen.push(
        { x: x - half, y: y - half },
        { x: x + half, y: y - half },
        { x: x + half, y: y + half },
        { x: x - half, y: y + half },
      );
      onImage.push(...whole);
      const to = line[index + 1];
      if (!to) return;
      const share = half / (pointGap(line[index], to) || 1);
      const [dx, dy] = [(y - to.y) * share, (to.x - x) * share];
      onScreen.push(
        { x: x - dx, y: y - dy },
        { x: to.x - dx, y: to.y - dy },
        { x: to.x + dx, y: to.y + dy },
        { x: x + dx, y: y + dy },
      );
      onImage.push(...middle);
    });
  }
  for (let start = 0; start < onScreen.length; start += MOST_CORNERS) {
    const end = start + MOST_CORNERS;
    drawQuads(canvas, image, onScreen.slice(start, end), onImage.slice(start, end));
  }
}

/** One mesh for each paint, which must be opaque. Skia would outline a stroke again for each frame. */
export function drawSolidLine(canvas: SkCanvas, segments: Segment[], paints: SkPaint[]): void {
  if (segments.length === 0) return;
  const lines = joinSegments(segments).map((line) => simplify(line, UNSEEN_CORNER_PT));
  for (const paint of paints) drawMesh(canvas, lines, dotOf(paint));
}
