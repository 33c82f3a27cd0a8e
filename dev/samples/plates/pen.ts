import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';

/** Draws in PDF points from the page's top left. */
export type Pen = SKRSContext2D;

export const BLACK = '#000';
export const WHITE = '#fff';
export const GRAY = '#ccc';
export const BROWN = '#964b00';

const FACES = {
  plain: '@expo-google-fonts/jost/400Regular/Jost_400Regular.ttf',
  book: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};
for (const [face, file] of Object.entries(FACES)) {
  GlobalFonts.registerFromPath(require.resolve(file), `plate-${face}`);
}

export interface Lettering {
  size?: number;
  align?: 'left' | 'center' | 'right';
  face?: keyof typeof FACES;
  color?: string;
  underline?: boolean;
  /** Cleared behind the letters. */
  ground?: string;
}

export const at = (x: number, y: number): Point => ({ x, y });

export const shifted = ({ x, y }: Point, right: number, down: number): Point =>
  at(x + right, y + down);

export const angleOf = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);

export const towards = (from: Point, angle: number, length: number): Point =>
  shifted(from, length * Math.cos(angle), length * Math.sin(angle));

export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  at(x, y),
  at(x + width, y),
  at(x + width, y + height),
  at(x, y + height),
];

export const boxAbout = ({ x, y }: Point, width: number, height: number): Box => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

export const middleOf = (box: Box): Point => shifted(box, box.width / 2, box.height / 2);

export function trace(pen: Pen, lines: Point[][]): void {
  pen.beginPath();
  for (const points of lines) {
    points.forEach(({ x, y }, index) => (index ? pen.lineTo(x, y) : pen.moveTo(x, y)));
  }
}

export function line(
  pen: Pen,
  points: Point[],
  width = 0.4,
  color = BLACK,
  dashes: number[] = [],
): void {
  trace(pen, [points]);
  Object.assign(pen, { lineWidth: width, strokeStyle: color });
  pen.setLineDash(dashes);
  pen.stroke();
}

export function fill(pen: Pen, points: Point[], color = BLACK): void {
  trace(pen, [points]);
  pen.fillStyle = color;
  pen.fill();
}

export function outline(pen: Pen, points: Point[], width?: number, color?: string): void {
  line(pen, [...points, points[0], points[1]], width, color);
}

export function panel(pen: Pen, box: Box, width?: number, color?: string): void {
  fill(pen, cornersOf(box), WHITE);
  outline(pen, cornersOf(box), width, color);
}

/** A regular polygon with a corner at the top. With the default number of sides it is a circle. */
export const ring = (centre: Point, radius: number, sides = 48): Point[] =>
  Array.from({ length: sides }, (_, side) =>
    towards(centre, Math.PI * ((2 * side) / sides - 0.5), radius),
  );

export function turned(pen: Pen, origin: Point, angle: number, draw: () => void): void {
  pen.save();
  pen.translate(origin.x, origin.y);
  pen.rotate(angle);
  draw();
  pen.restore();
}

export function clipped(pen: Pen, points: Point[], draw: () => void): void {
  pen.save();
  trace(pen, [points]);
  pen.clip();
  draw();
  pen.restore();
}

/** Words between asterisks are bold. */
function runsOf(
  pen: Pen,
  row: string,
  { size = 7, face = 'plain' }: Lettering,
): { words: string; font: string; width: number }[] {
  return row.split('*').map((words, index) => {
    const font = `${size}px plate-${index % 2 ? 'bold' : face}, plate-book`;
    pen.font = font;
    return { words, font, width: words ? pen.measureText(words).width : 0 };
  });
}

const widthOf = (runs: { width: number }[]): number =>
  runs.reduce((total, { width }) => total + width, 0);

/** The middle of the rows lies at the point's height. */
export function text(pen: Pen, words: string, point: Point, lettering: Lettering = {}): void {
  const { size = 7, align = 'center', color = BLACK, underline, ground } = lettering;
  const rows = words.split('\n');
  rows.forEach((row, index) => {
    const runs = runsOf(pen, row, lettering);
    const width = widthOf(runs);
    let x = point.x - width * { left: 0, center: 0.5, right: 1 }[align];
    const y = point.y + size * (0.35 + 1.1 * (index - (rows.length - 1) / 2));
    if (ground)
      fill(
        pen,
        cornersOf({ x: x - 1, y: y - 0.85 * size, width: width + 2, height: size }),
        ground,
      );
    if (underline) line(pen, [at(x, y + 1.2), at(x + width, y + 1.2)], 0.5);
    for (const run of runs) {
      Object.assign(pen, { font: run.font, fillStyle: color });
      pen.fillText(run.words, x, y);
      x += run.width;
    }
  });
}

/** Along a direction, or its opposite if that is the way up that can be read. */
export function textAlong(
  pen: Pen,
  words: string,
  point: Point,
  angle: number,
  lettering?: Lettering,
): void {
  turned(pen, point, Math.cos(angle) < 0 ? angle + Math.PI : angle, () =>
    text(pen, words, at(0, 0), lettering),
  );
}

/** Wraps words to a width, downwards from a corner. Returns the height at which they end. */
export function paragraph(
  pen: Pen,
  words: string,
  corner: Point,
  width: number,
  lettering: Lettering = {},
): number {
  const rows = words.split('\n').flatMap((sentence) => {
    const wrapped: string[] = [];
    for (const word of sentence.match(/(\*[^*]*\*|\S)+/g) ?? ['']) {
      const longer = `${wrapped.at(-1)} ${word}`;
      if (wrapped.length > 0 && widthOf(runsOf(pen, longer, lettering)) <= width)
        wrapped.splice(-1, 1, longer);
      else wrapped.push(word);
    }
    return wrapped;
  });
  const leading = (lettering.size ?? 7) * (lettering.face === 'book' ? 1.35 : 1.1);
  rows.forEach((row, index) =>
    text(pen, row, shifted(corner, 0, (index + 0.5) * leading), { ...lettering, align: 'left' }),
  );
  return corner.y + rows.length * leading;
}
