import {
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkRSXform,
} from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { ARROWHEAD_OUTLINE } from '@/constants/symbols';
import { trafficInk } from '@/constants/traffic';
import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { Point } from '@/models/geo';
import { fillPaint, strokePaint } from '../surface/paints';
import { makeSprite, SPRITE_PIXELS_PER_PT } from '../surface/sprite';

const DIAMOND_OUTLINE = 'M0-9L9 0L0 9L-9 0Z';
const THREAT_GROWTH = 28 / 22;

const LOOKS = {
  none: { color: trafficInk.airborne, size: 1 },
  onGround: { color: trafficInk.onGround, size: 0.7 },
  caution: { color: ink.caution, size: 1 },
  danger: { color: ink.danger, size: THREAT_GROWTH },
};
type Look = keyof typeof LOOKS;
const LOOK_NAMES = Object.keys(LOOKS) as Look[];

/** From fresh to nearly gone. */
export const FADE_OPACITIES = [1, 0.62, 0.38];

// The atlas has a column for each look and fade: an arrowhead, a diamond, then a long line.
const CELL = 36;
// The part of a cell that has ink. Blending the clear rest would double the cost of a symbol.
const INKED = { width: 24, height: 28 };
const LINE_WIDTH = 4.5;
export const LONGEST_LINE_PT = 240;

const PLAIN = Skia.Paint();

export interface Mark extends Point {
  look: Look;
  fade: number;
  /** Clockwise from the top of the screen. Null where the track is unknown. */
  angleDeg: number | null;
  linePt: number;
}

function drawColumn(canvas: SkCanvas, look: Look): void {
  const { color, size } = LOOKS[look];
  for (const paint of [strokePaint(ink.casing, 3.5), strokePaint(color, 1.75)]) {
    canvas.drawLine(0, 2.5 * CELL, 0, 3 * CELL + LONGEST_LINE_PT, paint);
  }
  [ARROWHEAD_OUTLINE, DIAMOND_OUTLINE].forEach((outline, row) => {
    const path = Skia.Path.MakeFromSVGString(outline)!;
    canvas.save();
    canvas.translate(0, (row + 0.5) * CELL);
    canvas.scale(size, size);
    for (const paint of [strokePaint(ink.halo, 5), strokePaint(ink.dark, 3), fillPaint(color)]) {
      canvas.drawPath(path, paint);
    }
    canvas.restore();
  });
}

/** Every symbol on one image, so that any number of targets is one draw. */
export function makeAtlas(): SkImage {
  const width = LOOK_NAMES.length * FADE_OPACITIES.length * CELL;
  const height = 3 * CELL + LONGEST_LINE_PT;
  const veil = Skia.Paint();
  // On a phone, `saveLayer` frees its copy of a plain rectangle before it reads it.
  const column = Skia.XYWHRect(-CELL / 2, 0, CELL, height);
  return makeSprite({ x: -CELL / 2, y: 0, width, height }, (canvas) => {
    for (const look of LOOK_NAMES) {
      for (const opacity of FADE_OPACITIES) {
        veil.setAlphaf(opacity);
        canvas.saveLayer(veil, column);
        drawColumn(canvas, look);
        canvas.restore();
        canvas.translate(CELL, 0);
      }
    }
  }).image;
}

/** A piece of a mark's column, and how far down it the mark's own position lies. */
interface Cut {
  top: number;
  width: number;
  height: number;
  pivot: number;
}

function drawCuts(
  canvas: SkCanvas,
  atlas: SkImage,
  marks: Mark[],
  cutOf: (mark: Mark) => Cut,
): void {
  const sources: SkRect[] = [];
  const placings: Omit<SkRSXform, 'set' | 'dispose' | '__typename__' | symbol>[] = [];
  for (const mark of marks) {
    const { top, width, height, pivot } = cutOf(mark);
    const column = LOOK_NAMES.indexOf(mark.look) * FADE_OPACITIES.length + mark.fade;
    const cos = Math.cos((mark.angleDeg ?? 0) * RADIANS_PER_DEGREE);
    const sin = Math.sin((mark.angleDeg ?? 0) * RADIANS_PER_DEGREE);
    sources.push({
      x: ((column + 0.5) * CELL - width / 2) * SPRITE_PIXELS_PER_PT,
      y: top * SPRITE_PIXELS_PER_PT,
      width: width * SPRITE_PIXELS_PER_PT,
      height: height * SPRITE_PIXELS_PER_PT,
    });
    placings.push({
      scos: cos / SPRITE_PIXELS_PER_PT,
      ssin: sin / SPRITE_PIXELS_PER_PT,
      tx: mark.x - (cos * width) / 2 + sin * pivot,
      ty: mark.y - (sin * width) / 2 - cos * pivot,
    });
  }
  // Skia reads these four numbers from any object, which spares a native object for each symbol.
  if (marks.length > 0) canvas.drawAtlas(atlas, sources, placings as SkRSXform[], PLAIN);
}

export function drawSymbols(canvas: SkCanvas, atlas: SkImage, marks: Mark[]): void {
  drawCuts(canvas, atlas, marks, ({ angleDeg, look }) => {
    const { size } = LOOKS[look];
    const pivot = (INKED.height * size) / 2;
    const top = (angleDeg === null ? 1.5 : 0.5) * CELL - pivot;
    return { top, width: INKED.width * size, height: 2 * pivot, pivot };
  });
}

export function drawTrendLines(canvas: SkCanvas, atlas: SkImage, marks: Mark[]): void {
  const moving = marks.filter(({ linePt }) => linePt > CELL / 3);
  drawCuts(canvas, atlas, moving, ({ linePt }) => ({
    top: 3 * CELL,
    width: LINE_WIDTH,
    height: linePt,
    pivot: linePt,
  }));
}
