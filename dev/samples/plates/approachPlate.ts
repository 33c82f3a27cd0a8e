import { METRES_PER_FOOT } from '@/constants/units';
import type { Box } from '@/models/camera';
import type { LatLon } from '@/models/geo';
import type { Placement } from '@/models/plates';
import { between } from '../land/course';
import { MISSED, type Approach } from './approaches';
import { BOTTOM, FRAME, RIGHT } from './page';
import { drawPavement, fieldMap } from './pavement';
import {
  angleOf,
  at,
  BLACK,
  clipped,
  cornersOf,
  fill,
  GRAY,
  line,
  middleOf,
  outline,
  panel,
  paragraph,
  shifted,
  text,
  textAlong,
  towards,
  WHITE,
  type Pen,
} from './pen';
import { drawPlanView, PLAN_TOP, PROFILE, SKETCH } from './planView';
import { arrow, arrowhead, COURSE_PT, mark, MISSED_DASHES, star } from './symbols';

export const AMENDMENT = '3A';

const channelOf = (mhz: number): number => 17 + Math.round(10 * (mhz - 108));

/** A row of boxes, each with its words in the middle. */
function cells(
  pen: Pen,
  row: Omit<Box, 'width'>,
  contents: [width: number, words: string][],
): void {
  let { x } = row;
  for (const [width, words] of contents) {
    const box = { ...row, x, width };
    outline(pen, cornersOf(box), words.includes('TOWER') ? 1.4 : 0.4);
    text(pen, words, middleOf(box));
    x += width;
  }
}

function drawBriefing(pen: Pen, approach: Approach): void {
  const { field, end, runway, isIls, title, inbound, touchdownFt, missedTo } = approach;
  const aid = isIls
    ? `LOC/DME ${end.ils?.identifier}\n*${end.ils?.localizerFrequencyMhz}*\nChan *${channelOf(end.ils?.localizerFrequencyMhz ?? 108)}*`
    : `WAAS\nCH *${58000 + runway.lengthFt}*\n*W${parseInt(end.id)}A*`;
  cells(pen, { x: FRAME.x, y: 37, height: 26.5 }, [
    [54, aid],
    [32, `APP CRS\n*${inbound}*`],
    [55, ''],
  ]);
  text(pen, 'Rwy Idg\nTDZE\nApt Elev', at(106, 50.5), { align: 'left' });
  const figures = [
    runway.lengthFt - (end.displacedThresholdFt ?? 0),
    touchdownFt,
    field.elevationFt,
  ];
  text(pen, figures.join('\n'), at(157, 50.5), { align: 'right', face: 'bold' });
  outline(pen, cornersOf({ x: FRAME.x, y: 37, width: 141, height: 26.5 }), 0.8);

  const [name, city] = [`${field.name} (${field.faaId})`, `${field.city}, WASHINGTON`];
  for (const y of [44, BOTTOM + 20]) text(pen, title, at(RIGHT, y), { size: 14, align: 'right' });
  for (const y of [57, BOTTOM + 7]) text(pen, name, at(RIGHT, y), { size: 8.2, align: 'right' });
  text(pen, city, at(FRAME.x, 31), { align: 'left' });
  text(pen, `${city}\nAmdt ${AMENDMENT}`, at(FRAME.x, BOTTOM + 10), { align: 'left' });

  cells(pen, { x: FRAME.x, y: 63.5, height: 44 }, [
    [186, ''],
    [28, `${end.approachLights ?? 'REIL'}\n\n`],
    [137, ''],
  ]);
  [3, 3, 8, 3, 3].forEach((width, bar) =>
    line(
      pen,
      [-1, 1].map((side) => at(218 + (side * width) / 2, 86 + 2.4 * bar)),
      0.8,
    ),
  );
  ['T', 'A'].forEach((letter, row) => mark(pen, letter, at(24.5, 70 + 12 * row)));
  const needs = isIls
    ? 'DME or RADAR required.'
    : 'RNP APCH. For uncompensated Baro-VNAV systems, LNAV/VNAV NA below -8°C.';
  paragraph(
    pen,
    `${needs} This procedure is invented: its fixes, altitudes and minimums must not be flown. Only the runways are where the FAA surveyed them.`,
    at(31, 67),
    170,
  );
  const track = isIls ? `on heading ${inbound}, then direct` : `on track ${inbound}, then direct`;
  paragraph(
    pen,
    `MISSED APPROACH: Climb to ${MISSED.turnFt} ${track} ${missedTo} and hold, continue climb-in-hold to ${MISSED.holdFt}.`,
    at(237, 69),
    127,
  );
  cells(
    pen,
    { x: FRAME.x, y: 107.5, height: PLAN_TOP - 107.5 },
    field.radios.map(([use, mhz]) => [FRAME.width / field.radios.length, `${use}\n*${mhz}*`]),
  );
}

function drawProfile(pen: Pen, { fixes, inbound, outbound, missedTo, isIls }: Approach): void {
  outline(pen, cornersOf(PROFILE), 0.8);
  cells(pen, { x: RIGHT - 84, y: PROFILE.y, height: 30 }, [
    [24, `${MISSED.turnFt}\n\n`],
    [28, `${MISSED.holdFt}\n\n`],
    [32, `${missedTo}\n\n`],
  ]);
  arrow(pen, [at(297, 408), at(297, 394)], COURSE_PT);
  arrow(pen, [at(323, 408), at(323, 394)], COURSE_PT);
  outline(pen, isIls ? star(at(353, 402), 3, 4, 2) : star(at(353, 401), 4, 6, 2.4), 0.6);

  const ground = 484;
  const [start, final, threshold] = [at(200, 444), at(258, 456), at(333, ground)];
  const decision = between(final, threshold, 0.86);
  fill(pen, [at(330, 482.6), at(246, 446), at(249, 452.5), at(243, 457)], GRAY);
  line(pen, [at(156, start.y), start, final, decision], COURSE_PT);
  arrow(
    pen,
    [decision, at(332, 479), at(340, 474), at(345, 466), at(348, 458)],
    COURSE_PT,
    MISSED_DASHES,
  );
  for (const quarter of [1, 3, 5, 7]) arrowhead(pen, final, (quarter * Math.PI) / 4, 4.4);
  textAlong(pen, inbound, between(start, final, 0.4), angleOf(start, final), {
    size: 9,
    ground: WHITE,
  });
  text(pen, `${outbound}\n${inbound}`, at(178, start.y), { size: 9 });
  arrow(pen, [at(168, 439), at(156, 439)]);
  arrow(pen, [at(188, 449), at(199, 449)]);
  text(pen, 'One Minute\nHolding Pattern', at(158, 420));
  text(pen, `${isIls ? 'GS' : 'GP'} 3.00°\nTCH 50`, at(134, 474), { align: 'left' });
  text(pen, 'VGSI and glidepath not coincident\n(VGSI Angle 3.00/TCH 55).', at(133, 391), {
    align: 'left',
  });

  [start, final].forEach((point, index) => {
    const { name, nm, altitudeFt } = fixes[index];
    const next = index ? threshold : final;
    line(pen, [shifted(point, 0, -20), at(point.x, ground + 8)], 0.4, BLACK, [7, 2]);
    text(pen, name, shifted(point, 0, -25));
    text(pen, String(altitudeFt), index ? shifted(point, -16, 11) : at(143, point.y), {
      size: 9,
      underline: true,
    });
    const middle = at((point.x + next.x) / 2, ground + 4);
    for (const { x } of [point, next]) arrow(pen, [middle, at(x, middle.y)], 0.25);
    text(pen, `${(nm - (fixes[index + 1]?.nm ?? 0)).toFixed(1)} NM`, middle, {
      size: 5.5,
      ground: WHITE,
    });
  });
  line(pen, [at(PROFILE.x, ground), at(RIGHT, ground)]);
  line(pen, [shifted(threshold, 0, 1.3), shifted(threshold, 22, 1.3)], 2.6);
}

function drawMinimums(pen: Pen, { isIls, end, touchdownFt }: Approach): void {
  const [title, column] = [43, (PROFILE.width - 43) / 4];
  const minimum = (aboveFt: number, miles: string, gap = '   '): string => {
    const altitude =
      aboveFt <= 250 ? touchdownFt + aboveFt : 20 * Math.ceil((touchdownFt + aboveFt) / 20);
    const height = altitude - touchdownFt;
    return `${altitude}-${miles}${gap}${height} (${100 * Math.ceil(height / 100)}-${miles})`;
  };
  const circling = ['1', '1¼', '2¾', '3'].map((miles, index) =>
    minimum(730 + 70 * index, miles, '\n'),
  );
  const rows: [number, string, string[]][] = [
    [9.5, 'CATEGORY', [...'ABCD']],
    [16.5, isIls ? `S-ILS ${end.id}` : 'LPV   DA', [minimum(isIls ? 200 : 250, '¾')]],
    [16.5, isIls ? `S-LOC ${end.id}` : 'LNAV MDA', [minimum(550, '1'), minimum(550, '1½')]],
    [18.5, 'CIRCLING', circling],
  ];
  let y = PROFILE.y + PROFILE.height;
  for (const [height, name, values] of rows) {
    const spans = values.map((value): [number, string] => [(4 * column) / values.length, value]);
    cells(pen, { x: PROFILE.x, y, height }, [[title, name], ...spans]);
    y += height;
  }
}

function drawSketch(
  pen: Pen,
  { field, end, fixes: [, final], inbound, touchdownFt }: Approach,
): void {
  panel(pen, SKETCH, 0.8);
  cells(pen, { ...SKETCH, height: 10 }, [
    [49, `ELEV   ${field.elevationFt}`],
    [13, ''],
    [50, `TDZE   ${touchdownFt}`],
  ]);
  mark(pen, 'D', shifted(SKETCH, 55.5, 5));
  const longestM = Math.max(...field.runways.map(({ lengthFt }) => lengthFt)) * METRES_PER_FOOT;
  const map = fieldMap(field, SKETCH, Math.max(18, longestM / 104));
  clipped(pen, cornersOf(SKETCH), () => drawPavement(pen, map));
  outline(pen, star(map.onPage(field.tower), 5, 2.6, 1.1), 0.7);
  const threshold = map.toPlane(end);
  const angle = angleOf(map.toPlane(final), threshold);
  arrow(
    pen,
    [-30, -10].map((away) => towards(threshold, angle, away)),
  );
  text(
    pen,
    `${inbound} ${final.nm} NM\nfrom FAF`,
    at(SKETCH.x + 91, Math.sin(angle) > 0 ? SKETCH.y + 20 : BOTTOM - 12),
    { size: 6.5 },
  );
  const lights = field.runways.map(
    ({ id, lengthFt }) => `${lengthFt > 6000 ? 'H' : 'M'}IRL Rwy ${id.replace('/', '-')}`,
  );
  text(pen, lights.join('\n'), at(SKETCH.x + 3, BOTTOM - 3 - 3.9 * lights.length), {
    size: 6.5,
    align: 'left',
  });
}

export function drawApproach(pen: Pen, approach: Approach, seas: LatLon[][]): Placement {
  const placement = drawPlanView(pen, approach, seas);
  for (const draw of [drawBriefing, drawProfile, drawMinimums, drawSketch]) draw(pen, approach);
  outline(pen, [at(FRAME.x, 63.5), at(RIGHT, 63.5), at(RIGHT, BOTTOM), at(FRAME.x, BOTTOM)], 0.8);
  line(pen, [at(FRAME.x, PLAN_TOP), at(RIGHT, PLAN_TOP)], 0.8);
  return placement;
}
