import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { createContext, useContext } from 'react';
import { ink } from '@/constants/chartInks';
import type { Point } from '@/models/geo';
import { fillPaint } from './paints';

export const LABEL_FONT_SIZE = 13;
export const PILL_HEIGHT = 22;
const PILL_PADDING = 8;
const BASELINE_BELOW_MIDDLE = 4.7;

const DARK_PILL = fillPaint(ink.dark);
const LIGHT_TEXT = fillPaint(ink.light);

export const LabelFontContext = createContext<SkFont | null>(null);

/** The 13/700 face of labels on the chart. Null until it has loaded. */
export function useLabelFont(): SkFont | null {
  return useContext(LabelFontContext);
}

export interface Pill {
  text: string;
  width: number;
  font: SkFont;
  fill: SkPaint;
  textPaint: SkPaint;
}

export function textWidth(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

export function makePill(
  font: SkFont,
  text: string,
  fill = DARK_PILL,
  textPaint = LIGHT_TEXT,
): Pill {
  return { text, width: textWidth(font, text) + 2 * PILL_PADDING, font, fill, textPaint };
}

export function drawPill(canvas: SkCanvas, pill: Pill, centre: Point): void {
  'worklet';
  const { width } = pill;
  const rect = {
    x: centre.x - width / 2,
    y: centre.y - PILL_HEIGHT / 2,
    width,
    height: PILL_HEIGHT,
  };
  canvas.drawRRect({ rect, rx: PILL_HEIGHT / 2, ry: PILL_HEIGHT / 2 }, pill.fill);
  canvas.drawText(
    pill.text,
    rect.x + PILL_PADDING,
    centre.y + BASELINE_BELOW_MIDDLE,
    pill.textPaint,
    pill.font,
  );
}
