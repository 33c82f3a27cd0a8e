import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import { ARROWHEAD_OUTLINE } from '@/constants/symbols';
import { trafficInk } from '@/constants/traffic';
import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { Point } from '@/models/geo';
import { fillPaint, strokePaint } from '../surface/paints';
import { drawQuads, makeSprite, SPRITE_PIXELS_PER_PT } from '../surface/sprite';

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
const LINE_WIDTH = 4;
/** Just inside the smallest symbol's nose. */
const LINE_START = 7;
export const LONGEST_LINE_PT = 240;

// Four corners that fit each shape closely. Drawing its whole cell would cost twice as much.
const ARROWHEAD_HULL = [
  { x: -1.6, y: -13.8 },
  { x: 1.6, y: -13.8 },
  { x: 13.2, y: 12.8 },
  { x: -13.2, y: 12.8 },
];
const DIAMOND_HULL = [
  { x: 0, y: -13 },
  { x: 13, y: 0 },
  { x: 0, y: 13 },
  { x: -13, y: 0 },
];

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

/** A piece of a mark's column: four corners round the mark's position, which is this far down it. */
interface Cut {
  corners: Point[];
  size: number;
  down: number;
}

function drawCuts(
  canvas: SkCanvas,
  atlas: SkImage,
  marks: Mark[],
  cutOf: (mark: Mark) => Cut,
): void {
  const onScreen: Point[] = [];
  const onAtlas: Point[] = [];
  for (const mark of marks) {
    const { corners, size, down } = cutOf(mark);
    const across = (LOOK_NAMES.indexOf(mark.look) * FADE_OPACITIES.length + mark.fade + 0.5) * CELL;
    const cos = size * Math.cos((mark.angleDeg ?? 0) * RADIANS_PER_DEGREE);
    const sin = size * Math.sin((mark.angleDeg ?? 0) * RADIANS_PER_DEGREE);
    for (const { x, y } of corners) {
      onScreen.push({ x: mark.x + cos * x - sin * y, y: mark.y + sin * x + cos * y });
      onAtlas.push({
        x: (across + size * x) * SPRITE_PIXELS_PER_PT,
        y: (down + size * y) * SPRITE_PIXELS_PER_PT,
      });
    }
  }
  drawQuads(canvas, atlas, onScreen, onAtlas);
}

export function drawSymbols(canvas: SkCanvas, atlas: SkImage, marks: Mark[]): void {
  drawCuts(canvas, atlas, marks, ({ angleDeg, look }) => ({
    corners: angleDeg === null ? DIAMOND_HULL : ARROWHEAD_HULL,
    size: LOOKS[look].size,
    down: (angleDeg === null ? 1.5 : 0.5) * CELL,
  }));
}

export function drawTrendLines(canvas: SkCanvas, atlas: SkImage, marks: Mark[]): void {
  const moving = marks.filter(({ linePt }) => linePt > CELL / 3);
  const x = LINE_WIDTH / 2;
  drawCuts(canvas, atlas, moving, ({ linePt }) => ({
    corners: [
      { x: -x, y: -linePt },
      { x, y: -linePt },
      { x, y: -LINE_START },
      { x: -x, y: -LINE_START },
    ],
    size: 1,
    down: 3 * CELL + linePt,
  }));
}
