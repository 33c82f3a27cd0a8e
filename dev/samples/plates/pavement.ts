import { METRES_PER_FOOT } from '@/constants/units';
import type { Box } from '@/models/camera';
import type { GroundProjection, Point } from '@/models/geo';
import { pageProjection } from '@/utils/platePlacement';
import { boxAround } from '@/utils/polygon';
import type { Transform } from '../../../backend/pipeline/georef/embedded';
import type { Field } from './field';
import { RAMP_ENTRANCE_M, type Spot } from './layouts';
import { mapTransform } from './page';
import { angleOf, at, fill, GRAY, line, middleOf, text, towards, turned, type Pen } from './pen';

export interface FieldMap extends GroundProjection {
  field: Field;
  transform: Transform;
  metresPerPt: number;
  onPage(spot: Spot): Point;
}

const TAXIWAY_M = 24;

/** With the runways in the middle of a box. */
export function fieldMap(
  field: Field,
  box: Box,
  metresPerPt: number,
  sideways?: boolean,
): FieldMap {
  const ends = field.runways.flatMap((runway) => runway.ends);
  const { x: lon, y: lat } = middleOf(boxAround(ends.map((end) => at(end.lon, end.lat))));
  const transform = mapTransform({ lat, lon }, middleOf(box), metresPerPt, sideways);
  const projection = pageProjection(transform);
  return {
    ...projection,
    field,
    transform,
    metresPerPt,
    onPage: (spot) => projection.toPlane(field.onField(spot)),
  };
}

export function drawPavement(pen: Pen, { field, onPage, toPlane, metresPerPt }: FieldMap): void {
  const pave = (spots: Spot[]): void =>
    line(pen, spots.map(onPage), Math.max(1, TAXIWAY_M / metresPerPt), GRAY);
  const patch = (spots: Spot[]): void => fill(pen, spots.map(onPage), GRAY);

  pen.lineJoin = 'round';
  for (const { right, linksTo, links } of field.taxiways) {
    const [first, last] = [links[0], links[links.length - 1]];
    pave([
      [first, linksTo],
      [first, right],
      [last, right],
      [last, linksTo],
    ]);
    for (const along of links.slice(1, -1)) {
      pave([
        [along, right],
        [along, linksTo],
      ]);
      const fillet = 48 * Math.sign(linksTo - right);
      patch([
        [along - 38, right],
        [along + 38, right],
        [along, right + fillet],
      ]);
      patch([
        [along - 50, linksTo],
        [along + 50, linksTo],
        [along, linksTo - 1.4 * fillet],
      ]);
    }
  }
  for (const {
    along: [from, to],
    right: [inner, outer],
  } of field.ramps) {
    const bevel = 18 * Math.sign(outer);
    patch([
      [from + 18, inner],
      [to - 18, inner],
      [to, inner + bevel],
      [to, outer],
      [from, outer],
      [from, inner + bevel],
    ]);
    const [{ right }] = [...field.taxiways].sort(
      (a, b) => Math.abs(a.right - inner) - Math.abs(b.right - inner),
    );
    for (const along of [from + RAMP_ENTRANCE_M, to - RAMP_ENTRANCE_M])
      pave([
        [along, right],
        [along, outer],
      ]);
  }
  pen.lineJoin = 'miter';

  for (const { ends, widthFt } of field.runways) {
    const points = ends.map(toPlane);
    line(pen, points, Math.max(2, (widthFt * METRES_PER_FOOT) / metresPerPt));
    ends.forEach(({ id }, index) => {
      const angle = angleOf(points[index], points[1 - index]);
      turned(pen, towards(points[index], angle, -6), angle + Math.PI / 2, () =>
        text(pen, id, at(0, 0), { size: metresPerPt > 25 ? 5 : 7 }),
      );
    });
  }
}
