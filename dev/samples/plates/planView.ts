import type { Box } from '@/models/camera';
import type { GroundProjection, LatLon, Point } from '@/models/geo';
import type { Placement } from '@/models/plates';
import { destination, distanceNm, initialBearing } from '@/utils/geodesy';
import { isOnPlanView, pageProjection } from '@/utils/platePlacement';
import { apart } from '../../../backend/pipeline/georef/leastSquares';
import { between, rounded } from '../land/course';
import { LAKES } from '../land/waters';
import { SAMPLE_OBSTACLES } from '../obstacles/sampleObstacles';
import { FEEDER_ABOVE_FT, MISSED, type Approach } from './approaches';
import { waypointNamed } from './field';
import { BOTTOM, FRAME, mapTransform, RIGHT } from './page';
import {
  angleOf,
  at,
  boxAbout,
  clipped,
  cornersOf,
  GRAY,
  line,
  middleOf,
  outline,
  panel,
  ring,
  shifted,
  text,
  textAlong,
  towards,
  trace,
  turned,
  type Pen,
} from './pen';
import {
  arrow,
  COURSE_PT,
  feather,
  hold,
  MISSED_DASHES,
  navaidBox,
  obstacle,
  vortac,
  waypoint,
} from './symbols';

export const PLAN_TOP = 132;
export const SKETCH: Box = { x: FRAME.x, y: 357, width: 112, height: BOTTOM - 357 };
export const PROFILE: Box = { x: 130, y: 381, width: RIGHT - 130, height: 111 };

const INSET: Box = { x: RIGHT - 76, y: PROFILE.y - 62, width: 76, height: 62 };
const SAFE_ALTITUDES = at(RIGHT - 42, PLAN_TOP + 45);
// 1:500,000.
const METRES_PER_PT = 176.39;
const QUARTER = Math.PI / 2;

function drawSafeAltitudes(pen: Pen): void {
  turned(pen, SAFE_ALTITUDES, 0, () => {
    const centre = at(0, 0);
    outline(pen, ring(centre, 31));
    [...'MSA SEA 25 NM'].forEach((letter, index) =>
      turned(pen, centre, (index - 6) * 0.135, () => text(pen, letter, at(0, -35.5))),
    );
    for (const angle of [-1.25, QUARTER, Math.PI])
      arrow(
        pen,
        [31, 5].map((away) => towards(centre, angle, away)),
      );
    vortac(pen, centre);
    for (const [feet, x, y] of [
      [3400, -11, -13],
      [6400, 17, 2],
      [2200, -13, 12],
    ]) {
      panel(pen, boxAbout(at(x, y), 19, 8.5));
      text(pen, String(feet), at(x, y));
    }
  });
}

function drawMissedInset(pen: Pen, { missedTo, isIls }: Approach): void {
  panel(pen, INSET);
  const fix = shifted(middleOf(INSET), -13, 8);
  text(pen, 'MISSED APCH FIX', at(middleOf(INSET).x, INSET.y + 6));
  hold(pen, fix, Math.PI + 0.5, `${MISSED.outboundDeg}°`, MISSED_DASHES);
  if (isIls) outline(pen, ring(fix, 3.6, 3), 0.6);
  else waypoint(pen, fix);
  text(pen, missedTo, shifted(fix, -7, 13));
}

/** Returns the points that obstacles must keep clear of. */
function drawFeeder(
  pen: Pen,
  { feeder, fixes: [fix], field }: Approach,
  { toPlane }: GroundProjection,
): Point[] {
  const start = waypointNamed(feeder);
  const [real, to] = [start, fix].map(toPlane);
  const angle = angleOf(real, to);
  // As on a real plate, a distant start is drawn nearer, with a break in its line.
  const length = apart(real, to) < 75 ? apart(real, to) : 56;
  const on = (back: number, aside = 0): Point =>
    towards(towards(to, angle, -back), angle + QUARTER, aside);
  const from = on(length);
  const zigzag = length === 56 ? [on(48), on(47, 3), on(45, -3), on(44)] : [];
  arrow(pen, [on(length - 6), ...zigzag, on(7)], 0.9);
  const leg = `${fix.altitudeFt + FEEDER_ABOVE_FT} ${field.magnetic(initialBearing(start, fix))}\n(${distanceNm(start, fix).toFixed(1)})`;
  textAlong(pen, leg, on(length / 2 - 2), angle, { size: 6.5 });
  if (start.name && start.frequency) {
    const box = shifted(from, from.x > to.x ? 42 : -42, 0);
    line(pen, [from, box]);
    navaidBox(pen, box, { name: start.name, ident: feeder, mhz: start.frequency }, false);
    vortac(pen, from);
    return [from, on(length / 2), box, shifted(box, -20, 0), shifted(box, 20, 0)];
  }
  waypoint(pen, from);
  text(pen, `(IAF)\n${feeder}`, shifted(from, from.x > to.x ? 20 : -20, -2));
  return [from, on(length / 2), on(length + 20)];
}

function drawProcedure(pen: Pen, approach: Approach, { toPlane }: GroundProjection): Point[] {
  const { end, fixes, field, isIls, inbound, outbound } = approach;
  const [start, final, threshold] = [...fixes, end].map(toPlane);
  const angle = angleOf(start, threshold);
  const on = (points: number): Point => towards(threshold, angle, points);
  // The holding pattern takes the right of the course.
  const left = angle - QUARTER;
  const taken = [-120, -100, -80, -60, -40, -20, 0, 20, 40, 60].map(on);

  if (isIls) {
    feather(pen, on(-3), angle, 138);
    const box = shifted(on(8), -68, 10);
    line(pen, [box, on(18)]);
    const { identifier = '', localizerFrequencyMhz = 0 } = end.ils ?? {};
    navaidBox(pen, box, { name: 'Localizer', ident: identifier, mhz: localizerFrequencyMhz }, true);
    taken.push(shifted(box, -24, 0), box, shifted(box, 20, 0));
  }
  for (const { ends } of field.runways) line(pen, ends.map(toPlane), 1);
  hold(pen, start, angle, outbound);
  arrow(pen, [start, on(-3)], COURSE_PT);
  textAlong(pen, inbound, towards(between(start, final, 0.55), left, -11), angle, { size: 9.5 });

  const turn = Math.sign(
    Math.sin(angleOf(on(45), toPlane(waypointNamed(approach.missedTo))) - angle),
  );
  const missed = [on(21), on(42)];
  for (let step = 1; step <= 6; step++)
    missed.push(towards(missed[step], angle + turn * step * 0.13, step < 6 ? 3 : 13));
  arrow(pen, missed, COURSE_PT, MISSED_DASHES);

  fixes.forEach(({ name, nm, ...place }, index) => {
    const point = toPlane(place);
    const label = towards(towards(point, angle, index ? 2 : 11), left, 30);
    if (isIls)
      line(
        pen,
        [-7, 7].map((side) => towards(point, left, side)),
      );
    else waypoint(pen, point);
    text(
      pen,
      `${index ? '(FAF)' : '(IF/IAF)'}\n${name}${isIls ? `\n${end.ils?.identifier} ${(nm + 1.7).toFixed(1)}` : ''}`,
      label,
    );
    taken.push(label, towards(point, left, -15));
  });
  return [...taken, ...missed];
}

export function drawPlanView(pen: Pen, approach: Approach, seas: LatLon[][]): Placement {
  const transform = mapTransform(
    destination(approach.end, approach.course, -3.4),
    at(196, approach.fixes[0].lat > approach.end.lat ? 256 : 240),
    METRES_PER_PT,
  );
  const projection = pageProjection(transform);
  const placement = {
    ...transform,
    outline: [
      at(FRAME.x, PLAN_TOP),
      at(RIGHT, PLAN_TOP),
      at(RIGHT, INSET.y),
      at(INSET.x, INSET.y),
      at(INSET.x, PROFILE.y),
      at(PROFILE.x, PROFILE.y),
      at(PROFILE.x, SKETCH.y),
      at(FRAME.x, SKETCH.y),
    ],
    insets: [],
  };
  clipped(pen, placement.outline, () => {
    pen.fillStyle = GRAY;
    for (const shores of [seas, LAKES]) {
      trace(
        pen,
        shores.map((shore) =>
          rounded(shore.map(projection.toPlane), true, shores === seas ? 0 : 2),
        ),
      );
      pen.fill('evenodd');
    }
    const taken = [
      ...drawProcedure(pen, approach, projection),
      ...drawFeeder(pen, approach, projection),
      ...ring(SAFE_ALTITUDES, 24, 8),
    ];
    for (const tower of SAMPLE_OBSTACLES) {
      const foot = projection.toPlane(tower);
      const middle = shifted(foot, 8, -2);
      const fits = cornersOf(boxAbout(middle, 26, 10)).every((corner) =>
        isOnPlanView(placement, corner),
      );
      if (!fits || taken.some((point) => apart(point, middle) < 25)) continue;
      obstacle(pen, foot, tower.mslFt);
      taken.push(middle);
    }
    drawSafeAltitudes(pen);
  });
  drawMissedInset(pen, approach);
  return placement;
}
