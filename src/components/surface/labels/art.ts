import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import type { Box } from '@/models/camera';
import type { LabelOf, LabelSpot } from '@/models/labels';
import { boxCentre } from '@/utils/camera';
import { fillPaint, strokePaint } from '../paints';
import { BASELINE_BELOW_MIDDLE, textWidth } from './font';

const GAP_PT = 1;
const PILL = { leading: 17, across: 7, down: 2, corner: 10.5 };
const LETTERING = { leading: 14, halo: 2 };

/** A small drawing round the origin, in screen points. */
export interface Art {
  /** The same for two that look the same, which are then drawn once. */
  key: string;
  box: Box;
  draw(canvas: SkCanvas): void;
}

export type Label = LabelOf<Art>;

/** The color of some letters, and of the pill or halo behind them. Make each once. */
export interface Inks {
  key: string;
  letters: SkPaint;
  pill: SkPaint;
  halo: SkPaint;
}

export const makeInks = (letters: string, behind: string): Inks => ({
  key: `${letters} on ${behind}`,
  letters: fillPaint(letters),
  pill: fillPaint(behind),
  halo: strokePaint(behind, 2 * LETTERING.halo),
});

export const BOLD_INKS = makeInks(ink.light, ink.dark);
const BY_DAY = makeInks(ink.dark, ink.light);
const BY_NIGHT = makeInks(ink.nightPrint, ink.dark);

/** Like the chart's own print. */
export const plainInks = (isNight: boolean): Inks => (isNight ? BY_NIGHT : BY_DAY);

const centred = (width: number, height: number): Box => ({
  x: -width / 2,
  y: -height / 2,
  width,
  height,
});

export const squareBox = (reach: number): Box => centred(2 * reach, 2 * reach);

const widest = (font: SkFont, lines: string[]): number =>
  Math.max(...lines.map((line) => textWidth(font, line)));

/** Centred on the origin. */
export function drawLines(
  canvas: SkCanvas,
  font: SkFont,
  lines: string[],
  paint: SkPaint,
  leading = LETTERING.leading,
): void {
  lines.forEach((line, index) => {
    const y = (index - (lines.length - 1) / 2) * leading + BASELINE_BELOW_MIDDLE;
    canvas.drawText(line, -textWidth(font, line) / 2, y, paint, font);
  });
}

export function pillArt(font: SkFont, lines: string[], inks: Inks): Art {
  const { leading, across, down, corner } = PILL;
  const box = centred(widest(font, lines) + 2 * across, lines.length * leading + 2 * down);
  return {
    key: `pill ${inks.key} ${lines.join('\n')}`,
    box,
    draw(canvas) {
      canvas.drawRRect({ rect: box, rx: corner, ry: corner }, inks.pill);
      drawLines(canvas, font, lines, inks.letters, leading);
    },
  };
}

/** Letters with a halo, which read on any ground. `size` is a share of the font's own. */
export function letteringArt(font: SkFont, lines: string[], inks: Inks, size = 1): Art {
  const { leading, halo } = LETTERING;
  return {
    key: `lettering ${size} ${inks.key} ${lines.join('\n')}`,
    box: centred((widest(font, lines) + 2 * halo) * size, (lines.length * leading + halo) * size),
    draw(canvas) {
      canvas.scale(size, size);
      for (const paint of [inks.halo, inks.letters]) drawLines(canvas, font, lines, paint);
    },
  };
}

export type Side = 'right' | 'left' | 'above' | 'below';

/** The spots at which a text stands next to a symbol. */
export function spotsBeside(
  symbol: Box,
  { box }: Art,
  sides: Side[] = ['right', 'left', 'above', 'below'],
): LabelSpot[] {
  const { x, y } = boxCentre(symbol);
  const across = (symbol.width + box.width) / 2 + GAP_PT;
  const down = (symbol.height + box.height) / 2 + GAP_PT;
  return sides.map((side) => ({
    x: x + (side === 'right' ? across : side === 'left' ? -across : 0),
    y: y + (side === 'below' ? down : side === 'above' ? -down : 0),
  }));
}
