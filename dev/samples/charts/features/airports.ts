import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { Point } from '@/models/geo';
import { hasTower, longestRunwayFt, type Airfield } from '../../land/airfields';
import { CTAF_MARK, label, write, type Phrase } from '../lettering';
import { centredBox, disc, paint, pathOf, type Pen, type Sheet } from '../sheet';
import { BLUE, BROWN, GREEN, HALO, MAGENTA, WHITE } from './inks';

/** A longer runway is drawn as a layout, without the disc. */
const LONGEST_IN_DISC_FT = 8069;
const FEET_PER_DEGREE = 364_600;
const FUEL_TICKS = 'M-12.5 0h4M8.5 0h4M0 -12.5v4M0 8.5v4';
const BEACON = 'M0 -21l1.2 3.3h3.5l-2.8 2.2 1 3.4-2.9-2-2.9 2 1-3.4-2.8-2.2h3.5Z';
const ANCHOR = `${disc(1.6, 0, -6)}M0 -4.4V7M-3.5 -2h7M-6 2Q-5 7 0 7T6 2`;

const isPaved = ({ surfaceType }: Airfield['runways'][number]): boolean =>
  /ASPH|CONC|PEM/.test(surfaceType ?? '');
const isPrivate = (field: Airfield): boolean => field.useType !== 'PUBLIC' && !hasTower(field);
const inkOf = (field: Airfield): string => (hasTower(field) ? BLUE : MAGENTA);
const reachOf = (field: Airfield): number =>
  field.facilityType !== 'AIRPORT' ? 8 : longestRunwayFt(field) > LONGEST_IN_DISC_FT ? 20 : 13;

export const publicAirports = ({ land }: Sheet): Airfield[] =>
  land.airfields.filter((field) => field.facilityType === 'AIRPORT' && !isPrivate(field));

function frequency({ frequencies }: Airfield, use: RegExp): string | undefined {
  const mhz = frequencies.find((each) => use.test(each.use) && each.frequencyMhz < 137);
  return mhz?.frequencyMhz.toFixed(3).replace(/0{1,2}$/, '');
}

function runwayLines(field: Airfield, unitsPerFoot: number): Point[][] {
  return field.runways.filter(isPaved).map(({ ends, lengthFt = 0 }) =>
    ends.map(({ id, lat, lon, trueHeadingDeg = parseInt(id, 10) * 10 + 16 || 0 }) => {
      const [east, north] =
        lat && lon
          ? [(lon - field.lon) * Math.cos(lat * RAD), lat - field.lat].map(
              (deg) => deg * FEET_PER_DEGREE,
            )
          : [Math.sin, Math.cos].map((part) => (-part(trueHeadingDeg * RAD) * lengthFt) / 2);
      return { x: east * unitsPerFoot, y: -north * unitsPerFoot };
    }),
  );
}

function drawVfrSymbol(pen: Pen, field: Airfield): void {
  const ink = inkOf(field);
  if (field.facilityType !== 'AIRPORT') return paint(pen, ANCHOR, { stroke: ink, width: 1.6 });
  if (longestRunwayFt(field) > LONGEST_IN_DISC_FT) {
    const layout = pathOf(runwayLines(field, 1 / 300), false);
    pen.lineCap = 'square';
    paint(pen, layout, { stroke: ink, width: 5.6 });
    return paint(pen, layout, { stroke: WHITE, width: 1.6 });
  }
  if (field.fuelTypes && !isPrivate(field)) paint(pen, FUEL_TICKS, { stroke: ink, width: 4 });
  if (field.beaconColor) paint(pen, BEACON, { fill: ink });
  if (isPrivate(field) || !field.runways.some(isPaved)) {
    paint(pen, disc(7.8), { stroke: ink, width: isPrivate(field) ? 1.3 : 2.4 });
    if (isPrivate(field)) write(pen, 'R', { size: 11, color: ink, face: 'bold' });
    return;
  }
  const strips = runwayLines(field, 15 / Math.max(4000, longestRunwayFt(field)));
  paint(pen, disc(9.5), { fill: ink });
  paint(pen, pathOf(strips, false), { stroke: WHITE, width: 2.2 });
}

export function addVfrAirports(sheet: Sheet, fields: Airfield[]): Airfield[] {
  return fields.filter((field) => {
    const spot = sheet.at(field);
    const box = centredBox(spot, 2 * reachOf(field));
    const isMinor = isPrivate(field) || field.facilityType !== 'AIRPORT';
    if (isMinor && !sheet.room.isFree(box)) return false;
    sheet.room.take(box);
    if (field.beaconColor) sheet.room.take(centredBox({ x: spot.x, y: spot.y - 16 }, 8));
    sheet.stamp('symbols', spot, 32, (pen) => drawVfrSymbol(pen, field));
    return true;
  });
}

function nameLines(name: string): string[] {
  return name.match(/\S.{0,21}(?=\s|$)|\S+/g) ?? [];
}

const fieldFacts = (field: Airfield): [elevation: string, lightsAndLength: string] => [
  String(Math.round(field.elevationFt ?? 0)).padStart(2, '0'),
  ` ${field.runways.some(({ lighting }) => lighting) ? 'L' : '-'} ${Math.floor((longestRunwayFt(field) + 30) / 100)} `,
];

function vfrBlock(field: Airfield): Phrase[] {
  const [tower, ctaf, unicom] = [/^LCL/, /^CTAF/, /^UNICOM/].map((use) => frequency(field, use));
  const weather = ['ATIS', 'ASOS', 'AWOS'].flatMap((name) => {
    const text = frequency(field, new RegExp(name));
    return text ? [[`${name} `, { text, face: 'bold' as const }]] : [];
  });
  const [elevation, runway] = fieldFacts(field);
  const advisory = ctaf ? [' ', CTAF_MARK] : [];
  return [
    ...nameLines(`${field.name} (${isPrivate(field) ? 'Pvt' : field.faaId})`),
    ...(tower ? [['CT - ', { text: tower, face: 'bold' as const }, ...advisory]] : []),
    ...weather.slice(0, 1),
    [
      { text: elevation, face: 'italic' },
      runway,
      { text: (tower ? unicom : ctaf) ?? '', face: 'boldItalic' },
      ...(tower ? [] : advisory),
    ],
  ];
}

export function labelVfrAirports(
  sheet: Sheet,
  fields: Airfield[],
  which: 'public' | 'private',
): void {
  for (const field of fields.filter((each) => isPrivate(each) === (which === 'private'))) {
    const reach = reachOf(field);
    const size = isPrivate(field) || field.facilityType !== 'AIRPORT' ? 8.5 : 10.5;
    const gaps = (isPrivate(field) ? [3] : [3, 10, 20, 34, 50]).map((gap) => reach + gap);
    const type = { size, color: inkOf(field), halo: HALO };
    label(sheet, sheet.at(field), vfrBlock(field), type, { gaps, leaderFrom: reach + 15 });
  }
}

/** Green stands for a field with an instrument approach: here, any with a long runway. */
export function addIfrAirports(sheet: Sheet, shortestFt: number): void {
  const fields = publicAirports(sheet).filter((field) => longestRunwayFt(field) >= shortestFt);
  for (const field of fields) sheet.room.take(centredBox(sheet.at(field), 14));
  for (const field of fields) {
    const color = longestRunwayFt(field) > 3400 ? GREEN : BROWN;
    const symbol = `${disc(5)}M-8 0h3M5 0h3M0 -8v3M0 5v3`;
    sheet.stamp('symbols', sheet.at(field), 9, (pen) =>
      paint(pen, symbol, { stroke: color, width: 1.4 }),
    );
    const name = field.name.toLowerCase().replace(/\b\w/g, (first) => first.toUpperCase());
    const atis = frequency(field, /ATIS/);
    const lines = [...nameLines(`${name} (${field.faaId})`), fieldFacts(field).join('')];
    if (atis) lines.push(`(A) ${atis}`);
    const placing = { gaps: [11, 18, 34, 50], leaderFrom: 24 };
    label(sheet, sheet.at(field), lines, { size: 9, color, halo: HALO }, placing);
  }
}
