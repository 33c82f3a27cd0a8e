import type { AirspaceKind } from '@/models/airspace';
import type { Point } from '@/models/geo';
import { boxAround } from '@/utils/polygon';
import {
  CLASS_B_EDGE,
  sampleAirspace,
  VEIL,
  type SampleVolume,
} from '../../airspace/sampleAirspace';
import { label, slantedLabel, write } from '../lettering';
import { paint, type Ink, type Sheet } from '../sheet';
import { BLUE, HALO, MAGENTA } from './inks';

const DASHED = { width: 1.4, dash: [8, 4] };
const hatched = (stroke: string): Ink[] => [
  { stroke, width: 1.2 },
  { stroke, width: 7, dash: [1, 3] },
];

const INKS: Partial<Record<AirspaceKind, Ink[]>> = {
  classB: [{ stroke: '#1672a3a8', width: 4 }],
  classD: [{ ...DASHED, stroke: BLUE }],
  classE: [{ ...DASHED, stroke: MAGENTA }],
  modeC: [{ stroke: MAGENTA, width: 1.6 }],
  prohibited: hatched(BLUE),
  restricted: hatched(BLUE),
  moa: hatched(MAGENTA),
};

const TYPE = { size: 15, color: BLUE, face: 'bold', halo: HALO } as const;

function addBoundary(sheet: Sheet, ring: Point[], ink: Ink): void {
  sheet.rings('airspace', [ring], ink);
  sheet.room.discourage([...ring, ring[0]]);
}

/** Class E from 700 ft, round a surface area. */
function addVignette(sheet: Sheet, surfaceArea: Point[]): void {
  const { x, y, width, height } = boxAround(surfaceArea);
  const radius = 0.8 * width;
  sheet.stamp('airspace', { x: x + width / 2, y: y + height / 2 }, radius, (pen) => {
    const vignette = pen.createRadialGradient(0, 0, radius - 16, 0, 0, radius);
    vignette.addColorStop(0, `${MAGENTA}00`);
    vignette.addColorStop(1, `${MAGENTA}73`);
    pen.beginPath();
    pen.arc(0, 0, radius - 8, 0, 2 * Math.PI);
    Object.assign(pen, { strokeStyle: vignette, lineWidth: 16 }).stroke();
  });
}

export function addVfrAirspace(sheet: Sheet): void {
  for (const { kind, ring } of sampleAirspace(sheet.land.airfields)) {
    for (const ink of INKS[kind] ?? []) addBoundary(sheet, ring.map(sheet.at), ink);
    if (kind === 'classE') addVignette(sheet, ring.map(sheet.at));
  }
}

function labelVeil(sheet: Sheet, color: string): void {
  const veil = VEIL.ring.map(sheet.at);
  for (let at = 5; at < veil.length; at += 12) {
    const heading: [Point, Point] = [veil[at], veil[at + 1]];
    slantedLabel(sheet, heading, 'MODE C & ADS-B OUT 30 NM', { size: 9, color }, { lift: 10 });
  }
}

const inHundreds = (feet: number | null): string => (feet ? String(feet / 100) : 'SFC');

function labelShelf(sheet: Sheet, spot: Point, { floorFt, ceilingFt }: SampleVolume): void {
  const box = sheet.room.find(spot, { width: 34, height: 36 }, [0, 4, 16]);
  if (!box) return;
  sheet.stamp('lettering', { x: box.x + 17, y: box.y + 18 }, 22, (pen) => {
    write(pen, inHundreds(ceilingFt), TYPE, 0, -9);
    paint(pen, 'M-15 0h30', { stroke: BLUE, width: 1.6 });
    write(pen, inHundreds(floorFt), TYPE, 0, 9);
  });
}

export function labelVfrAirspace(sheet: Sheet): void {
  for (const volume of sampleAirspace(sheet.land.airfields)) {
    const { kind, name, ceilingFt, labelsAt = [] } = volume;
    const type = { ...TYPE, size: 11, color: kind === 'moa' ? MAGENTA : BLUE };
    for (const spot of labelsAt.map(sheet.at)) {
      if (kind === 'classB') labelShelf(sheet, spot, volume);
      else if (kind === 'classD') {
        const frame = { stroke: BLUE, width: 1.2, dash: [6, 5] };
        label(sheet, spot, [inHundreds(ceilingFt)], type, { gaps: [0, 6], frame });
      } else label(sheet, spot, [name], type, { gaps: [0, 6, 16] });
    }
  }
  labelVeil(sheet, MAGENTA);
}

export function addIfrAirspace(sheet: Sheet): void {
  addBoundary(sheet, CLASS_B_EDGE.map(sheet.at), { fill: '#5a6ebe29', stroke: BLUE });
  addBoundary(sheet, VEIL.ring.map(sheet.at), { stroke: BLUE, width: 0.8 });
  labelVeil(sheet, BLUE);
}
