import Flatbush from 'flatbush';
import type { Point } from '@/models/geo';
import { pointGap } from '@/utils/camera';
import { pointAlong } from '@/utils/planeLine';

/** A kilometre on the Mercator square, at middle latitudes. */
export const KM = 1 / 31_000;
const PULLS_KM = [2, 1, 0.6];
/** The weight that holds a point where it is, so that a stray pond cannot move it. */
const INERTIA = 0.01 * KM ** 2;

export const areaOf = (ring: Point[]): number =>
  Math.abs(
    ring.reduce(
      (sum, { x, y }, at) => sum + (x - ring.at(at - 1)!.x) * (y + ring.at(at - 1)!.y),
      0,
    ),
  ) / 2;

const everyKm = (line: Point[]): Point[] =>
  line.flatMap((from, at) => {
    const to = line[at + 1] ?? from;
    const steps = Math.max(1, Math.round(pointGap(from, to) / KM));
    return Array.from({ length: steps }, (_, step) => pointAlong(from, to, step / steps));
  });

/**
 * Natural Earth's rivers are whole but up to two miles out, and OpenStreetMap's beds are in place but
 * in scraps. This pulls the first onto the second.
 */
export function layInBeds(rivers: Point[][], beds: Point[][]): Point[][] {
  const banks = beds.flatMap((ring) => {
    const weight = areaOf(ring) / ring.length;
    return ring.slice(1).map((corner) => ({ ...corner, weight }));
  });
  const index = new Flatbush(banks.length);
  for (const { x, y } of banks) index.add(x, y);
  index.finish();

  function pull(point: Point, reachKm: number): Point {
    let [east, south, total] = [0, 0, INERTIA];
    for (const found of index.neighbors(point.x, point.y, 200, 3 * reachKm * KM)) {
      const bank = banks[found];
      const weight = bank.weight * Math.exp(-((pointGap(bank, point) / reachKm / KM) ** 2) / 2);
      east += weight * (bank.x - point.x);
      south += weight * (bank.y - point.y);
      total += weight;
    }
    return { x: point.x + east / total, y: point.y + south / total };
  }

  return rivers.map((river) =>
    everyKm(river)
      .map((point) => PULLS_KM.reduce(pull, point))
      .map((point, at, line) =>
        line[at - 1] && line[at + 1]
          ? pointAlong(point, pointAlong(line[at - 1], line[at + 1], 0.5), 0.6)
          : point,
      ),
  );
}
