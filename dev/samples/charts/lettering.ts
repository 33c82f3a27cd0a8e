import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { clamp } from '@/utils/clamp';
import { centredBox, disc, paint, type Ink, type Pen, type Sheet } from './sheet';

const FACES = {
  plain: '500Medium',
  bold: '700Bold',
  italic: '500Medium_Italic',
  boldItalic: '700Bold_Italic',
};
for (const [face, file] of Object.entries(FACES)) {
  const path = require.resolve(`@expo-google-fonts/inter/${file}/Inter_${file}.ttf`);
  GlobalFonts.registerFromPath(path, `chart-${face}`);
}

const LINE_HEIGHT = 1.16;
const ruler = createCanvas(1, 1).getContext('2d');

/** Stands for the white C on a disc that marks a common traffic advisory frequency. */
export const CTAF_MARK = '©';

export interface Type {
  size: number;
  color: string;
  face?: keyof typeof FACES;
  spacing?: number;
  halo?: string;
}

/** One line. In a list, each part may depart from the line's type. */
export type Phrase = string | (string | ({ text: string } & Partial<Type>))[];

function setType(pen: Pen, { size, face = 'plain', spacing = 0 }: Type): void {
  pen.font = `${size}px chart-${face}`;
  pen.letterSpacing = `${spacing}px`;
}

function runsOf(phrase: Phrase, type: Type): (Type & { text: string; width: number })[] {
  return [phrase].flat().map((part) => {
    const run = { ...type, ...(typeof part === 'string' ? { text: part } : part) };
    setType(ruler, run);
    return { ...run, width: run.text === CTAF_MARK ? run.size : ruler.measureText(run.text).width };
  });
}

export const widthOf = (phrase: Phrase, type: Type): number =>
  runsOf(phrase, type).reduce((sum, { width }) => sum + width, 0);

/** Centred on x, y. */
export function write(pen: Pen, phrase: Phrase, type: Type, x = 0, y = 0): void {
  let left = x - widthOf(phrase, type) / 2;
  const baseline = y + type.size * 0.36;
  for (const run of runsOf(phrase, type)) {
    if (run.text === CTAF_MARK) {
      const middle = left + run.width / 2;
      paint(pen, disc(run.size * 0.52, middle, y), { fill: run.color });
      write(pen, 'C', { size: run.size * 0.8, color: '#fff', face: 'bold' }, middle, y);
    } else {
      setType(pen, run);
      if (run.halo) {
        Object.assign(pen, { strokeStyle: run.halo, lineWidth: 2.4 }).setLineDash([]);
        pen.strokeText(run.text, left, baseline);
      }
      pen.fillStyle = run.color;
      pen.fillText(run.text, left, baseline);
    }
    left += run.width;
  }
}

interface Placing {
  gaps: number[];
  frame?: Ink;
  /** A block further from its anchor than this is tied to it by a line. */
  leaderFrom?: number;
}

function addLeader(sheet: Sheet, anchor: Point, box: Box, stroke: string, from: number): void {
  const x = clamp(anchor.x, box.x, box.x + box.width);
  const y = clamp(anchor.y, box.y, box.y + box.height);
  const length = Math.hypot(x - anchor.x, y - anchor.y);
  if (length <= from) return;
  const clear = 12 / length;
  const start = { x: anchor.x + (x - anchor.x) * clear, y: anchor.y + (y - anchor.y) * clear };
  sheet.lines('symbols', [[start, { x, y }]], { stroke, width: 0.9 });
}

/** Sets centred lines near an anchor, clear of all other lettering. With no room, sets nothing. */
export function label(
  sheet: Sheet,
  anchor: Point,
  lines: Phrase[],
  type: Type,
  { gaps, frame, leaderFrom = Infinity }: Placing,
): Box | null {
  const pad = frame ? 5 : 1;
  const pitch = type.size * LINE_HEIGHT;
  const width = Math.max(...lines.map((line) => widthOf(line, type))) + 2 * pad + 2;
  const height = lines.length * pitch + 2 * pad;
  const box = sheet.room.find(anchor, { width, height }, gaps);
  if (!box) return null;
  addLeader(sheet, anchor, box, type.color, leaderFrom);
  const middle = { x: box.x + width / 2, y: box.y + height / 2 };
  sheet.stamp('lettering', middle, Math.max(width, height) / 2 + 2, (pen) => {
    if (frame) paint(pen, `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}Z`, frame);
    lines.forEach((line, row) => write(pen, line, type, 0, (row - (lines.length - 1) / 2) * pitch));
  });
  return box;
}

/** Sets one line along a heading, the right way up, if there is room. */
export function slantedLabel(
  sheet: Sheet,
  [centre, toward]: [Point, Point],
  phrase: Phrase,
  type: Type,
  { lift = 0, plate }: { lift?: number; plate?: Ink } = {},
): boolean {
  const angle = Math.atan((toward.y - centre.y) / (toward.x - centre.x));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const middle = { x: centre.x + lift * sin, y: centre.y - lift * cos };
  const width = widthOf(phrase, type) + 6;
  const count = Math.ceil(width / type.size);
  const boxes = Array.from({ length: count }, (_, index) => {
    const along = ((index + 0.5) / count - 0.5) * width;
    return centredBox({ x: middle.x + along * cos, y: middle.y + along * sin }, type.size);
  });
  if (!boxes.every(sheet.room.isFree)) return false;
  boxes.forEach(sheet.room.take);
  sheet.stamp('lettering', middle, width / 2 + type.size, (pen) => {
    const height = type.size * 1.3;
    pen.rotate(angle);
    if (plate) paint(pen, `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}Z`, plate);
    write(pen, phrase, type);
  });
  return true;
}
