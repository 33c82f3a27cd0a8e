import type { SkCanvas } from '@shopify/react-native-skia';
import { growBox } from '@/utils/boxes';
import { drawLines, type Art } from '../surface/labels/art';
import { LABEL_FONT_SIZE, textWidth } from '../surface/labels/font';
import { fill, stroke, type Print } from './pens';

const HALO_PT = 1.5;
const LEADING = 1.12;

export type Line = [text: string, sizePt: number, color: string];

/** Centred lines, each of its own size and ink, with a halo. */
export function linesArt({ font, inks }: Print, lines: Line[]): Art {
  const widths = lines.map(([text, sizePt]) => (textWidth(font, text) * sizePt) / LABEL_FONT_SIZE);
  const width = Math.max(...widths) + 2 * HALO_PT;
  const height = lines.reduce((sum, [, sizePt]) => sum + sizePt * LEADING, 0);

  function drawAll(canvas: SkCanvas, asHalo: boolean): void {
    let top = -height / 2;
    for (const [text, sizePt, color] of lines) {
      const size = sizePt / LABEL_FONT_SIZE;
      canvas.save();
      canvas.translate(0, top + (sizePt * LEADING) / 2);
      canvas.scale(size, size);
      const paint = asHalo ? stroke(inks.halo, (2 * HALO_PT) / size) : fill(color);
      drawLines(canvas, font, [text], paint);
      canvas.restore();
      top += sizePt * LEADING;
    }
  }

  return {
    key: `lines ${lines.join('\n')}`,
    box: { x: -width / 2, y: -height / 2, width, height },
    draw(canvas) {
      drawAll(canvas, true);
      drawAll(canvas, false);
    },
  };
}

/** Ceilings over floors, the highest shelf on top. */
export function fractionsArt(print: Print, fractions: string[][], color: string): Art {
  const sizePt = print.zoom < 9 ? 10.5 : 12.5;
  const figures = linesArt(
    print,
    fractions.flat().map((text) => [text, sizePt, color]),
  );
  const { x, y, width } = figures.box;
  return {
    key: `fractions ${figures.key}`,
    box: figures.box,
    draw(canvas) {
      figures.draw(canvas);
      fractions.forEach((_, index) => {
        const rule = y + (2 * index + 1) * sizePt * LEADING;
        canvas.drawLine(x + HALO_PT, rule, x + width - HALO_PT, rule, stroke(color, 1));
      });
    },
  };
}

/** One line in a frame, which may be dashed. */
export function plaqueArt(print: Print, line: Line, dashes?: number[]): Art {
  const letters = linesArt(print, [line]);
  const box = growBox(letters.box, 2);
  return {
    key: `plaque ${dashes} ${letters.key}`,
    box,
    draw(canvas) {
      const frame = { rect: box, rx: 3.5, ry: 3.5 };
      canvas.drawRRect(frame, fill(print.inks.halo));
      canvas.drawRRect(frame, stroke(line[2], 1, dashes));
      letters.draw(canvas);
    },
  };
}
