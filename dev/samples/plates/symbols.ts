import type { Point } from '@/models/geo';
import {
  angleOf,
  at,
  BLACK,
  boxAbout,
  cornersOf,
  fill,
  line,
  outline,
  panel,
  ring,
  shifted,
  text,
  textAlong,
  towards,
  turned,
  WHITE,
  type Pen,
} from './pen';

const MORSE =
  '.- -... -.-. -.. . ..-. --. .... .. .--- -.- .-.. -- -. --- .--. --.- .-. ... - ..- ...- .-- -..- -.-- --..'.split(
    ' ',
  );

export const COURSE_PT = 1.5;
export const MISSED_DASHES = [0.7, 1.4];

export function arrowhead(pen: Pen, tip: Point, angle: number, length: number): void {
  turned(pen, tip, angle, () =>
    fill(pen, [at(0, 0), at(-length, length / 3.6), at(-length, -length / 3.6)]),
  );
}

export function arrow(pen: Pen, points: Point[], width = 0.4, dashes?: number[]): void {
  const [before, tip] = points.slice(-2);
  const [angle, length] = [angleOf(before, tip), 3.2 + 2.4 * width];
  line(pen, [...points.slice(0, -1), towards(tip, angle, 1 - length)], width, BLACK, dashes);
  arrowhead(pen, tip, angle, length);
}

export function star(centre: Point, points: number, outer: number, inner: number): Point[] {
  const [tips, notches] = [outer, inner].map((radius) => ring(centre, radius, 2 * points));
  return tips.map((tip, index) => (index % 2 ? notches[index] : tip));
}

export function waypoint(pen: Pen, centre: Point): void {
  fill(pen, star(centre, 4, 6.2, 2.7));
  fill(pen, ring(centre, 2.1), WHITE);
}

export function vortac(pen: Pen, centre: Point): void {
  turned(pen, centre, Math.PI / 6, () => {
    const corners = ring(at(0, 0), 3.8, 6);
    fill(pen, corners, WHITE);
    outline(pen, corners, 0.5);
    for (const side of [0, 2, 4]) line(pen, ring(at(0, 0), 4.6, 6).slice(side, side + 2), 1.6);
  });
  fill(pen, ring(centre, 0.5));
}

export function obstacle(pen: Pen, foot: Point, heightFt: number): void {
  line(pen, [shifted(foot, -2.3, 0.5), shifted(foot, 0, -5), shifted(foot, 2.3, 0.5)], 0.8);
  fill(pen, ring(foot, 0.55));
  text(pen, String(heightFt), shifted(foot, 3.6, -2.4), { align: 'left' });
}

/** A white letter on a black square or triangle. */
export function mark(pen: Pen, letter: string, centre: Point): void {
  const flip = { T: -1, A: 1 }[letter];
  const triangle = (way: number): Point[] =>
    [at(0, -5.2), at(4.6, 3), at(-4.6, 3)].map(({ x, y }) => shifted(centre, x, y * way));
  fill(pen, flip ? triangle(flip) : cornersOf(boxAbout(centre, 7.5, 7.5)));
  text(pen, `*${letter}*`, centre, { size: flip ? 5.2 : 6.5, color: WHITE });
}

export function navaidBox(
  pen: Pen,
  centre: Point,
  station: { name: string; ident: string; mhz: number },
  primary: boolean,
): void {
  panel(pen, boxAbout(centre, 62, 24), primary ? 1 : 0.4);
  text(pen, station.name.toUpperCase(), shifted(centre, 0, -7));
  text(pen, `${station.mhz}  ${station.ident}`, shifted(centre, -28, 4), { align: 'left' });
  [...station.ident.replace('-', '')].forEach((letter, row, letters) => {
    let start = shifted(centre, 15, 4.4 + 2.9 * (row - (letters.length - 1) / 2));
    for (const sign of MORSE[letter.charCodeAt(0) - 65]) {
      const end = shifted(start, sign === '.' ? 1.1 : 2.8, 0);
      line(pen, [start, end], 1.1);
      start = shifted(end, 1.1, 0);
    }
  });
}

/** A holding pattern of right turns, flown inbound along `angle`. */
export function hold(
  pen: Pen,
  fix: Point,
  angle: number,
  outbound: string,
  dashes?: number[],
): void {
  const [leg, radius] = [24, 7.5];
  const [first, second] = [0, -leg].map((x) => ring(at(x, radius), radius));
  turned(pen, fix, angle, () => {
    line(
      pen,
      [...first.slice(0, 25), ...second.slice(24), at(-leg, 0), at(0, 0)],
      COURSE_PT,
      BLACK,
      dashes,
    );
    arrowhead(pen, at(-leg + 3, 2 * radius), Math.PI, 7);
  });
  const beside = towards(towards(fix, angle, -leg / 2), angle + Math.PI / 2, 2 * radius + 5.5);
  textAlong(pen, outbound, beside, angle, { size: 8 });
}

/** A localizer's feather, shaded on the right of the inbound course. */
export function feather(pen: Pen, tip: Point, angle: number, length: number): void {
  const half = length * 0.055;
  turned(pen, tip, angle, () => {
    for (let x = 8, row = 0; x < length - 5; x += 1.1, row++) {
      for (let y = 1 + (row % 2) * 0.9; y < (x / length) * half; y += 1.8) {
        fill(pen, cornersOf(boxAbout(at(-x, y), 0.42, 0.42)));
      }
    }
    outline(pen, [at(0, 0), at(-length, half), at(7 - length, 0), at(-length, -half)]);
  });
}
