import { createCanvas } from '@napi-rs/canvas';
import type { Box } from '@/models/camera';
import type { LatLon, Point } from '@/models/geo';
import type { Placement, PlatePage } from '@/models/plates';
import type { Validity } from '@/models/time';
import type { Transform } from '../../../backend/pipeline/georef/embedded';
import { lambertAt } from '../../../backend/pipeline/georef/placeDiagram';
import { encodePage } from '../../../backend/pipeline/plates/pageImage';
import { PIXELS_PER_POINT } from '../../../backend/pipeline/plates/pdf/pdfium';
import type { AddImage } from '../../../backend/pipeline/plates/writePlateArchive';
import type { Field } from './field';
import { at, cornersOf, fill, text, turned, WHITE, type Pen } from './pen';

const PAPER = { widthPt: 387.36, heightPt: 594 };
export const FRAME: Box = { x: 18, y: 45, width: 351, height: 508 };
export const RIGHT = FRAME.x + FRAME.width;
export const BOTTOM = FRAME.y + FRAME.height;

export type Drawing = (pen: Pen) => Placement | void;

/** Puts a place at a point of the page, with north up or to the left. */
export function mapTransform(
  place: LatLon,
  { x, y }: Point,
  metresPerPt: number,
  sideways = false,
): Transform {
  const [cos, sin] = sideways ? [0, -1 / metresPerPt] : [1 / metresPerPt, 0];
  return { lambert: lambertAt(place), toPage: { a: cos, b: sin, c: x, d: sin, e: -cos, f: y } };
}

/** The titles of a diagram, a departure or an arrival. */
export function drawTitles(pen: Pen, title: string, { name, faaId, city }: Field): void {
  const names = [`${name} (${faaId})`, `${city}, WASHINGTON`];
  for (const y of [FRAME.y - 9, BOTTOM + 10]) {
    text(pen, title, at(FRAME.x, y), { size: 12.5, align: 'left' });
    text(pen, names.join('\n'), at(RIGHT, y), { size: 7.4, align: 'right' });
    names.reverse();
  }
}

const dayOf = (instant: string | null): string =>
  new Date(instant ?? 0).toUTCString().slice(5, 16).toUpperCase();

export function createPress(edition: Validity, addImage: AddImage): (draw: Drawing) => PlatePage {
  const [width, height] = [PAPER.widthPt, PAPER.heightPt].map((side) =>
    Math.round(side * PIXELS_PER_POINT),
  );
  const dates = `SAMPLE,  ${dayOf(edition.effectiveAt)}  to  ${dayOf(edition.expiresAt)}`;
  return (draw) => {
    const canvas = createCanvas(width, height);
    const pen = canvas.getContext('2d');
    fill(pen, cornersOf({ x: 0, y: 0, width, height }), WHITE);
    pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    const placement = draw(pen) ?? null;

    for (const way of [1, -1]) {
      const margin = at(PAPER.widthPt / 2 - way * 185, PAPER.heightPt / 2);
      turned(pen, margin, (way * Math.PI) / 2, () => text(pen, dates, at(0, 0), { face: 'book' }));
      text(pen, '*SAMPLE - NOT FOR NAVIGATION*', at(PAPER.widthPt / 2, 301 + way * 284));
    }
    const { png, revision } = encodePage({ pixels: canvas.data(), width, height });
    return { ...PAPER, imagePath: addImage(png), revision, placement };
  };
}
