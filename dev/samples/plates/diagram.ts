import { METRES_PER_FOOT, RADIANS_PER_DEGREE } from '@/constants/units';
import type { Point } from '@/models/geo';
import type { Placement } from '@/models/plates';
import { initialBearing } from '@/utils/geodesy';
import { variationDeg } from '@/utils/magnetic';
import { between } from '../land/course';
import type { Field } from './field';
import type { Spot } from './layouts';
import { BOTTOM, drawTitles, FRAME, RIGHT } from './page';
import { drawPavement, fieldMap, type FieldMap } from './pavement';
import {
  angleOf,
  at,
  boxAbout,
  BROWN,
  clipped,
  cornersOf,
  fill,
  line,
  outline,
  panel,
  ring,
  text,
  textAlong,
  towards,
  turned,
  WHITE,
  type Lettering,
  type Pen,
} from './pen';
import { arrow, mark, star } from './symbols';

const TICKS_PER_DEGREE = 600;
const TICKS_PER_LINE = 5;
const ORIGIN = at(0, 0);

/** Draws at a point so that it reads rightly with north up. */
type Upright = (point: Point, draw: () => void) => void;

function drawGrid(pen: Pen, { field, toPlane, toGround }: FieldMap, upright: Upright): void {
  const corners = cornersOf(FRAME).map(toGround);
  const span = (axis: 'lat' | 'lon'): number[] =>
    [Math.min, Math.max].map((pick) => pick(...corners.map((corner) => corner[axis])));
  const ticks = (axis: 'lat' | 'lon'): number[] => {
    const [first, last] = span(axis).map((degrees) => Math.ceil(degrees * TICKS_PER_DEGREE));
    return Array.from({ length: last - first }, (_, index) => first + index);
  };
  for (const [axis, other, hemisphere] of [
    ['lat', 'lon', 'N'],
    ['lon', 'lat', 'W'],
  ] as const) {
    for (const tick of ticks(axis).filter((value) => value % TICKS_PER_LINE === 0)) {
      const pointAt = (degrees: number): Point =>
        toPlane({ ...corners[0], [axis]: tick / TICKS_PER_DEGREE, [other]: degrees });
      const [from, to] = span(other).map(pointAt);
      const angle = angleOf(from, to);
      line(pen, [from, to], 0.25);
      for (const foot of ticks(other).map((value) => pointAt(value / TICKS_PER_DEGREE))) {
        line(pen, [foot, towards(foot, angle - Math.PI / 2, 3)], 0.25);
      }
      const minutes = ((Math.abs(tick) % TICKS_PER_DEGREE) / 10).toFixed(1);
      const label = `${Math.floor(Math.abs(tick) / TICKS_PER_DEGREE)}°${minutes}'${hemisphere}`;
      const place = axis === 'lat' ? towards(to, angle, -22) : towards(from, angle, 13);
      const isClear =
        place.x > FRAME.x + 20 &&
        place.y > FRAME.y + 20 &&
        (field.sideways || place.x < RIGHT - 20);
      if (isClear) upright(place, () => text(pen, label, ORIGIN, { ground: WHITE }));
    }
  }
}

function drawBuildings(pen: Pen, { field, onPage }: FieldMap): void {
  for (const {
    along: [from, to],
    right: [, outer],
  } of field.ramps) {
    for (let along = from + 15, count = Math.abs(from); along < to - 75; count++) {
      const length = 38 + ((count * 29) % 52);
      const [front, back] = [-18 - ((count * 7) % 16), 8 + ((count * 13) % 22)].map(
        (depth) => outer + depth * Math.sign(outer),
      );
      const spots: Spot[] = [
        [along, front],
        [along + length, front],
        [along + length, back],
        [along, back],
      ];
      fill(pen, spots.map(onPage));
      along += length + 14 + ((count * 11) % 30);
    }
  }
}

function letterRunways(pen: Pen, { field, toPlane, metresPerPt }: FieldMap): void {
  for (const { ends, lengthFt, widthFt } of field.runways) {
    const [first, last] = ends.map(toPlane);
    const angle = angleOf(first, last);
    const clear = (widthFt * METRES_PER_FOOT) / metresPerPt / 2 + 4;
    const beside = [first, last].map((end) =>
      towards(end, angle + Math.PI / 2, lengthFt < 4000 ? -clear : clear),
    );
    textAlong(pen, `${lengthFt} X ${widthFt}`, between(beside[0], beside[1], 0.68), angle, {
      size: 6.5,
    });
    if (lengthFt < 4000) continue;
    ends.forEach((end, index) => {
      const on = (points: number): Point => towards(beside[index], angle + index * Math.PI, points);
      textAlong(pen, field.magnetic(initialBearing(end, ends[1 - index])), on(20), angle, {
        size: 6.5,
      });
      arrow(pen, [on(29), on(42)]);
    });
  }
}

function letterField(pen: Pen, { field, onPage, metresPerPt }: FieldMap, upright: Upright): void {
  const label = (words: string, spot: Spot, lettering?: Lettering): void =>
    upright(onPage(spot), () => text(pen, words, ORIGIN, lettering));
  for (const { name, right, linksTo, links } of field.taxiways) {
    const owner = field.taxiways.find((other) => other.right === right);
    links.forEach((along, index) => {
      label(`${name}${index + 1}`, [along, right + 42 * Math.sign(linksTo - right)], { size: 6 });
      if (index % 2 && name === owner?.name)
        label(name, [(along + links[index - 1]) / 2, right], { size: 6.5 });
    });
  }
  for (const {
    name,
    along,
    right: [, outer],
  } of field.ramps) {
    label(name, [(along[0] + along[1]) / 2, outer + Math.sign(outer) * (30 + 23 * metresPerPt)]);
  }
  upright(onPage(field.tower), () => {
    outline(pen, star(ORIGIN, 5, 3.4, 1.4), 0.8);
    text(pen, `TWR\n${field.elevationFt + 90}`, at(0, 12));
  });

  const [along, right] = field.hotSpot;
  const [spot, tag] = [0, 48].map((away) =>
    onPage([along, right + Math.sign(right) * away * metresPerPt]),
  );
  outline(pen, ring(spot, 7), 0.8, BROWN);
  line(pen, [towards(spot, angleOf(spot, tag), 7), tag], 0.8, BROWN);
  upright(tag, () => {
    panel(pen, boxAbout(ORIGIN, 19, 10), 1.5, BROWN);
    text(pen, 'HS 1', ORIGIN, { color: BROWN });
  });
}

function drawNotes(pen: Pen, field: Field, upright: Upright, now: number): void {
  const [radios, north, elevation, caution] = field.sideways
    ? [at(FRAME.x + 5, BOTTOM - 4), at(40, 130), at(300, 120), at(334, 300)]
    : [at(FRAME.x + 4, FRAME.y + 5), at(RIGHT - 74, 49), at(52, 450), at(194, 519)];
  upright(radios, () => {
    const rows = field.radios.filter(([name]) => !name.includes('APP')).flat();
    text(pen, rows.join('\n'), at(0, 3.85 * rows.length), { align: 'left', ground: WHITE });
    mark(pen, 'D', at(4, 7.7 * rows.length + 6));
  });
  upright(north, () => {
    const variation = variationDeg(field, now);
    const [foot, angle] = [at(0, 48), variation * RADIANS_PER_DEGREE - Math.PI / 2];
    arrow(pen, [foot, ORIGIN], 0.5);
    arrow(pen, [foot, towards(foot, angle, 48)]);
    textAlong(pen, `VAR ${variation.toFixed(1)}° E`, towards(foot, angle, 26), angle, {
      size: 5.5,
      ground: WHITE,
    });
    text(pen, 'ANNUAL RATE OF CHANGE\n0.1° W', at(0, 58), { size: 6.5, ground: WHITE });
  });
  upright(elevation, () => {
    panel(pen, boxAbout(ORIGIN, 24, 27));
    text(pen, `FIELD\nELEV\n${field.elevationFt}`, ORIGIN);
  });
  upright(caution, () => {
    text(pen, 'CAUTION: BE ALERT TO RUNWAY CROSSING CLEARANCES.', ORIGIN, { ground: WHITE });
    text(pen, 'READBACK OF ALL RUNWAY HOLDING INSTRUCTIONS IS REQUIRED.', at(0, 8), {
      ground: WHITE,
      underline: true,
    });
  });
}

export function drawDiagram(pen: Pen, field: Field, now: number): Placement {
  const map = fieldMap(field, FRAME, field.metresPerPt, field.sideways);
  const upright: Upright = (point, draw) =>
    turned(pen, point, field.sideways ? -Math.PI / 2 : 0, draw);
  clipped(pen, cornersOf(FRAME), () => drawGrid(pen, map, upright));
  drawPavement(pen, map);
  drawBuildings(pen, map);
  letterRunways(pen, map);
  letterField(pen, map, upright);
  drawNotes(pen, field, upright, now);
  outline(pen, cornersOf(FRAME), 0.6);
  drawTitles(pen, 'AIRPORT DIAGRAM', field);
  return { ...map.transform, outline: cornersOf(FRAME), insets: [] };
}
