import type { SkCanvas, SkFont } from '@shopify/react-native-skia';
import { ink } from '@/constants/chartInks';
import type { Point } from '@/models/geo';
import { fillPaint, strokePaint } from './paints';

const HALO_WIDTH = 4;
const BY_DAY = [strokePaint(ink.light, HALO_WIDTH), fillPaint(ink.dark)];
const BY_NIGHT = [strokePaint(ink.dark, HALO_WIDTH), fillPaint(ink.halo)];

export interface Lettering {
  font: SkFont;
  isNight: boolean;
}

/** Lettering that reads on any ground. `start` is the left end of its baseline. */
export function drawHaloed(
  canvas: SkCanvas,
  text: string,
  start: Point,
  { font, isNight }: Lettering,
): void {
  for (const paint of isNight ? BY_NIGHT : BY_DAY)
    canvas.drawText(text, start.x, start.y, paint, font);
}
