import { Skia, type SkCanvas, type SkPaint, type SkPath } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { PEN_HALO_PT, PEN_LOOKS } from '@/constants/pens';
import type { Pen } from '@/models/drawings';
import type { Point } from '@/models/geo';
import { strokePaint } from '../../surface/paints';

// A dot no wider than the pen would be lost in a chart's print.
const DOT_SWELL_PT = 1;

interface PenPaints {
  halo: SkPaint | null;
  line: SkPaint;
}

export type PenSet = Record<Pen, PenPaints>;

function makePens(theme: 'day' | 'night', haloColor?: string): PenSet {
  function make(pen: Pen): PenPaints {
    const { widthPt, opacity, [theme]: color } = PEN_LOOKS[pen];
    const line = strokePaint(color, widthPt);
    line.setAlphaf(opacity);
    return {
      line,
      halo: opacity < 1 || !haloColor ? null : strokePaint(haloColor, widthPt + 2 * PEN_HALO_PT),
    };
  }
  return { red: make('red'), blue: make('blue'), highlighter: make('highlighter') };
}

export const CHART_PENS = { day: makePens('day', ink.halo), night: makePens('night', ink.casing) };
/** On plain paper a halo would do nothing but wipe out the print beside a stroke. */
export const PAPER_PENS = { day: makePens('day'), night: makePens('night') };

/** Curves through the middle of each step, which irons out a shaking finger. */
function smoothPath(points: Point[]): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make().moveTo(points[0].x, points[0].y);
  const last = points.length - 1;
  for (let index = 1; index < last; index++) {
    const { x, y } = points[index];
    builder.quadTo(x, y, (x + points[index + 1].x) / 2, (y + points[index + 1].y) / 2);
  }
  if (last === 0) builder.addCircle(points[0].x, points[0].y, DOT_SWELL_PT);
  else builder.lineTo(points[last].x, points[last].y);
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Every halo goes down first, so that the strokes of one letter do not cut into each other. */
export function drawStrokes(
  canvas: SkCanvas,
  strokes: { points: Point[]; paints: PenPaints }[],
): void {
  'worklet';
  const paths = strokes.map(({ points }) => smoothPath(points));
  strokes.forEach(({ paints }, index) => paints.halo && canvas.drawPath(paths[index], paints.halo));
  strokes.forEach(({ paints }, index) => canvas.drawPath(paths[index], paints.line));
  for (const path of paths) path.dispose();
}
