import { distanceNm, initialBearing } from '@/utils/geodesy';
import { between } from '../land/course';
import { waypointNamed, type Field } from './field';
import { BOTTOM, drawTitles, FRAME, RIGHT } from './page';
import {
  angleOf,
  at,
  boxAbout,
  cornersOf,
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
import { arrow, COURSE_PT, navaidBox, vortac, waypoint } from './symbols';

export interface Route {
  name: string;
  number: string;
  category: 'departure' | 'arrival';
  /** Where each fix is printed. Like the FAA's, these charts are not to scale. */
  points: Record<string, [x: number, y: number]>;
  trunk: string[];
  transitions: string[][];
}

export const AIRPORTS_WITH_ROUTES = ['BFI', 'SEA'];

export const ROUTES: Route[] = [
  {
    name: 'PUGET TWO',
    number: '2',
    category: 'departure',
    points: {
      SEA: [275, 410],
      PERLL: [165, 350],
      LOFAL: [150, 255],
      JAWBN: [85, 190],
      CVV: [175, 140],
      HQM: [70, 470],
    },
    trunk: ['SEA', 'PERLL'],
    transitions: [
      ['PERLL', 'LOFAL', 'JAWBN'],
      ['PERLL', 'LOFAL', 'CVV'],
      ['PERLL', 'HQM'],
    ],
  },
  {
    name: 'NARROWS ONE',
    number: '1',
    category: 'arrival',
    points: {
      HQM: [62, 440],
      OLM: [170, 430],
      CARRO: [180, 290],
      SEA: [300, 180],
      CIDUG: [300, 400],
    },
    trunk: ['CARRO', 'SEA'],
    transitions: [
      ['HQM', 'OLM', 'CARRO'],
      ['CIDUG', 'CARRO'],
    ],
  },
];

function drawFrame(pen: Pen, { name, category }: Route, field: Field): void {
  outline(pen, cornersOf(FRAME), 0.6);
  drawTitles(pen, `${name} ${category.toUpperCase()}`, field);
}

const courseOf = (field: Field, from: string, to: string): string =>
  field.magnetic(initialBearing(waypointNamed(from), waypointNamed(to)));

export function drawRoute(pen: Pen, route: Route, field: Field): void {
  drawFrame(pen, route, field);
  paragraph(pen, field.radios.flat().join('\n'), shifted(FRAME, 4, 4), 100);
  if (route.category === 'departure') {
    panel(pen, boxAbout(at(RIGHT - 48, 66), 76, 24), 1);
    text(pen, 'TOP ALTITUDE:\n9000', at(RIGHT - 48, 66), { face: 'bold', size: 8 });
  }
  const legs = [route.trunk, ...route.transitions].flatMap((fixes) =>
    fixes.slice(1).map((to, index) => `${fixes[index]} ${to}`),
  );
  [...new Set(legs)].forEach((leg, index) => {
    const [first, second] = leg.split(' ');
    const [from, to] = [first, second].map((ident) => at(...route.points[ident]));
    const angle = angleOf(from, to);
    arrow(pen, [towards(from, angle, 8), towards(to, angle, -8)], index ? 0.8 : COURSE_PT);
    const nm = Math.round(distanceNm(waypointNamed(first), waypointNamed(second)));
    textAlong(
      pen,
      `${index ? 7000 : 4000}\n${courseOf(field, first, second)}\n(${nm})`,
      between(from, to, 0.48),
      angle,
      { size: 8, ground: WHITE },
    );
  });
  for (const [ident, [x, y]] of Object.entries(route.points)) {
    const { name, frequency } = waypointNamed(ident);
    if (name && frequency) {
      navaidBox(pen, at(x, y + (y < 300 ? -24 : 24)), { name, ident, mhz: frequency }, false);
      vortac(pen, at(x, y));
    } else {
      waypoint(pen, at(x, y));
      text(pen, ident, at(x - 21, y + 3), { size: 8 });
    }
  }
  text(
    pen,
    'NOTE: RADAR and DME required.\nNOTE: Chart not to scale.',
    at(FRAME.x + 4, BOTTOM - 12),
    { align: 'left' },
  );
  text(pen, '(NARRATIVE ON FOLLOWING PAGE)', at(RIGHT - 4, BOTTOM - 8), {
    size: 9,
    align: 'right',
  });
}

export function drawNarrative(pen: Pen, route: Route, field: Field): void {
  drawFrame(pen, route, field);
  const departs = route.category === 'departure';
  const words = ([first, ...rest]: string[]): string =>
    `From over ${first} ${rest.map((to, index) => `on track ${courseOf(field, rest[index - 1] ?? first, to)} to ${to}`).join(', then ')}.`;
  const trunk = departs
    ? `TAKEOFF ALL RUNWAYS: Climb on runway heading to 2000, then direct SEA VORTAC. ${words(route.trunk)} Maintain 9000, expect filed altitude ten minutes after departure.`
    : `${words(route.trunk)} Expect RADAR vectors to the final approach course.`;
  const transitions = route.transitions.map(
    (fixes) => `${fixes.at(departs ? -1 : 0)} TRANSITION: ${words(fixes)}`,
  );
  text(pen, `${route.category.toUpperCase()} ROUTE DESCRIPTION`, at(194, 80), { size: 9 });
  paragraph(
    pen,
    (departs ? [trunk, ...transitions] : [...transitions, trunk]).join('\n\n'),
    at(36, 100),
    315,
    { size: 9 },
  );
}
