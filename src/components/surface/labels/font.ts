import type { SkFont } from '@shopify/react-native-skia';
import { createContext, useContext } from 'react';

export const LABEL_FONT_SIZE = 13;
export const BASELINE_BELOW_MIDDLE = 4.7;

export const LabelFontContext = createContext<SkFont | null>(null);

/** The 13/700 face of labels on the chart. Null until it has loaded. */
export function useLabelFont(): SkFont | null {
  return useContext(LabelFontContext);
}

// Hundreds of labels are measured for each view, so Skia is asked once for each letter.
const letterWidths = new WeakMap<SkFont, Record<string, number>>();

export function textWidth(font: SkFont, text: string): number {
  if (!letterWidths.has(font)) {
    // Widths that are rounded to whole points would space small print unevenly.
    font.setLinearMetrics(true);
    letterWidths.set(font, {});
  }
  const widths = letterWidths.get(font)!;
  let sum = 0;
  for (const letter of text) {
    sum += widths[letter] ??= font.getGlyphWidths(font.getGlyphIDs(letter))[0];
  }
  return sum;
}
