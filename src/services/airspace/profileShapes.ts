import type { AirspaceKind } from '@/models/airspace';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { boxesOverlap } from '@/utils/boxes';
import { clamp } from '@/utils/clamp';
import { ceilingFt, floorFt, isSurface, needsGround, type Shelf, type ShelfStretch } from './stack';
import { shortName } from './words';

// Shelves higher than this over the ground would flatten it to nothing.
const HIGHEST_SHOWN_FT = 9000;
const LETTER = { width: 6.2, height: 12 };

export interface ProfileScale {
  width: number;
  height: number;
  lengthNm: number;
  /** The ground in equal stretches, which limits above the ground follow. */
  columnsFt: (number | null)[];
  yOf(feet: number): number;
}

/** `area` and `edges` are SVG paths. */
export interface ProfileShape {
  kind: AirspaceKind;
  area: string;
  edges: string;
  label: (Point & { text: string }) | null;
}

/** The height that shows every low floor, and the top of whatever stands on the ground. */
export function heightToShowFt(stretches: ShelfStretch[], groundFt: number): number {
  const heights = stretches.map(({ shelf }) =>
    isSurface(shelf.floor)
      ? Math.min(ceilingFt(shelf, groundFt), groundFt + 3000)
      : floorFt(shelf, groundFt),
  );
  return Math.max(groundFt, ...heights.filter((feet) => feet <= groundFt + HIGHEST_SHOWN_FT));
}

/** The fullest first. A class's floor is in hundreds of feet, as on the sectional. */
function labelsOf(shelf: Shelf): string[] {
  const name = shelf.kind === 'moa' ? 'MOA' : shortName(shelf).replace('Class ', '');
  if (name.length > 1 || shelf.floor.datum !== 'msl') return [name];
  const hundreds = Math.round((shelf.floor.feet ?? 0) / 100);
  return [`${name} ${hundreds}`, String(hundreds)];
}

export function profileShapes(stretches: ShelfStretch[], scale: ProfileScale): ProfileShape[] {
  const { width, height, lengthNm, columnsFt } = scale;
  const xOf = (nm: number): number => (width * nm) / (lengthNm || 1);
  const yOf = (feet: number): number => clamp(scale.yOf(feet), -2, height + 2);
  const pitch = width / columnsFt.length;
  const groundAt = (x: number): number | null =>
    columnsFt[clamp(Math.floor(x / pitch), 0, columnsFt.length - 1)];
  const spanAt = (shelf: Shelf, x: number): number[] =>
    [ceilingFt, floorFt].map((limit) => yOf(limit(shelf, groundAt(x))));
  const labelled: Box[] = [];

  /** Only the part that the next shelf of the same airspace leaves bare. */
  function wall(shelf: Shelf, nm: number, neighborEnd: 'fromNm' | 'toNm'): string {
    const x = xOf(nm);
    if (x < 0.5 || x > width - 0.5) return '';
    const [top, bottom] = spanAt(shelf, x);
    const neighbor = stretches.find(
      (other) => other[neighborEnd] === nm && other.shelf.airspaceKey === shelf.airspaceKey,
    );
    if (!neighbor) return `M${x} ${top}V${bottom}`;
    const [from, to] = spanAt(neighbor.shelf, x).map((y) => clamp(y, top, bottom));
    return (
      (from > top ? `M${x} ${top}V${from}` : '') + (to < bottom ? `M${x} ${to}V${bottom}` : '')
    );
  }

  function labelFor(shelf: Shelf, left: number, right: number): ProfileShape['label'] {
    const x = (left + right) / 2;
    const [top, bottom] = spanAt(shelf, x);
    const text = labelsOf(shelf).find(({ length }) => length * LETTER.width < right - left);
    if (!text || bottom - top < LETTER.height) return null;
    const y = isSurface(shelf.floor) ? (top > 0 ? top + LETTER.height : height / 2) : bottom - 4;
    const across = text.length * LETTER.width;
    const box = { x: x - across / 2, y: y - LETTER.height, width: across, height: LETTER.height };
    if (labelled.some((other) => boxesOverlap(other, box))) return null;
    labelled.push(box);
    return { x, y, text };
  }

  return stretches.map(({ shelf, fromNm, toNm }) => {
    const [left, right] = [xOf(fromNm), xOf(toNm)];
    const steps = (needsGround(shelf) && Math.ceil((right - left) / pitch)) || 1;
    const xs = Array.from({ length: steps + 1 }, (_, at) => left + ((right - left) * at) / steps);
    const [roof, floor] = [0, 1].map((end) => xs.map((x) => `${x} ${spanAt(shelf, x)[end]}`));
    const walls = wall(shelf, fromNm, 'toNm') + wall(shelf, toNm, 'fromNm');
    return {
      kind: shelf.kind,
      edges: `M${roof.join('L')}M${floor.join('L')}${walls}`,
      area: `M${[...roof, ...floor.reverse()].join('L')}Z`,
      label: labelFor(shelf, left, right),
    };
  });
}
