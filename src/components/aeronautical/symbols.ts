import type { SkCanvas, SkFont } from '@shopify/react-native-skia';
import * as paths from '@/constants/chartSymbols';
import type { FacilityType } from '@/models/airports';
import type { ChartedField } from '@/services/aeronautical/fields';
import { drawLines, squareBox, type Art } from '../surface/labels/art';
import { fill, shape, stroke, type Print } from './pens';

const DISC_PT = 6.5;
const LETTERS: Partial<Record<FacilityType, string>> = {
  heliport: 'H',
  gliderport: 'G',
  ultralight: 'U',
  balloonport: 'B',
};
const DRAWN_MARKS: Record<string, string> = {
  paved: paths.RUNWAY_BAR,
  closed: paths.CLOSED_CROSS,
  water: paths.ANCHOR,
};

function markOf({ isOpen, type, isPublic, isMilitary, isPaved }: ChartedField): string {
  if (!isOpen) return 'closed';
  if (type !== 'airport') return LETTERS[type] ?? 'water';
  if (!isPublic) return isMilitary ? 'military' : 'R';
  return isPaved ? 'paved' : 'soft';
}

function drawMark(canvas: SkCanvas, font: SkFont, mark: string, color: string): void {
  if (mark in DRAWN_MARKS) {
    canvas.drawPath(shape(DRAWN_MARKS[mark]), stroke(color, mark === 'paved' ? 2.2 : 1.2));
  } else if (mark === 'military') canvas.drawCircle(0, 0, 3, stroke(color, 1.4));
  else if (mark !== 'soft') {
    canvas.scale(0.66, 0.66);
    drawLines(canvas, font, [mark], fill(color));
  }
}

export const fieldColor = ({ inks }: Print, { isOpen, isTowered }: ChartedField): string =>
  isOpen ? inks[isTowered ? 'blue' : 'magenta'] : inks.quiet;

export function fieldSymbol(print: Print, field: ChartedField): Art {
  const { halo } = print.inks;
  const color = fieldColor(print, field);
  const mark = markOf(field);
  const hasTicks = field.hasFuel && field.isPublic && field.isOpen;
  return {
    key: `field ${color} ${mark} ${hasTicks}`,
    box: squareBox(hasTicks ? 9 : 7.5),
    draw(canvas) {
      for (const paint of [stroke(halo, 3), fill(color)]) {
        if (hasTicks) canvas.drawPath(shape(paths.FUEL_TICKS), paint);
        canvas.drawCircle(0, 0, DISC_PT, paint);
      }
      if (mark !== 'paved') canvas.drawCircle(0, 0, mark === 'soft' ? 4 : 5.2, fill(halo));
      drawMark(canvas, print.font, mark, mark === 'paved' ? halo : color);
    },
  };
}

/** An airport from afar. */
export const dotSymbol = ({ inks }: Print, color: string, radiusPt: number): Art => ({
  key: `dot ${color} ${radiusPt}`,
  box: squareBox(radiusPt + 1),
  draw(canvas) {
    canvas.drawCircle(0, 0, radiusPt + 1.5, fill(inks.halo));
    canvas.drawCircle(0, 0, radiusPt, fill(color));
  },
});

function drawOutlined(canvas: SkCanvas, outlines: string[], color: string, halo: string): void {
  for (const paint of [stroke(halo, 3.5), fill(halo), stroke(color, 1.2)]) {
    for (const outline of outlines) canvas.drawPath(shape(outline), paint);
  }
}

/** `type` is the FAA's: "VORTAC", "NDB/DME" and so on. */
export const navaidSymbol = ({ inks }: Print, type: string): Art => ({
  key: `navaid ${inks.navaid} ${type}`,
  box: squareBox(8),
  draw(canvas) {
    const { navaid, halo } = inks;
    const outlines = [
      /VOR|TAC/.test(type) && paths.VOR_HEXAGON,
      type.includes('DME') && paths.DME_FRAME,
      type.includes('TAC') && paths.TACAN_LOBES,
    ].filter((outline) => outline !== false);
    canvas.scale(0.9, 0.9);
    drawOutlined(canvas, outlines, navaid, halo);
    if (type === 'VORTAC') canvas.drawPath(shape(paths.TACAN_LOBES), fill(navaid));
    if (type.includes('NDB')) {
      for (const radius of [4.2, 7]) canvas.drawCircle(0, 0, radius, stroke(navaid, 1.3, [0, 2.2]));
    }
    canvas.drawCircle(0, 0, 1.5, fill(navaid));
  },
});

export const pointSymbol = ({ inks }: Print, outline: string, color: string): Art => ({
  key: `point ${color} ${outline}`,
  box: squareBox(5.5),
  draw: (canvas) => drawOutlined(canvas, [outline], color, inks.halo),
});
