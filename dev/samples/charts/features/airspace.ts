import type { LatLon, Point } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import { hasTower, longestRunwayFt } from '../../land/airfields';
import { course } from '../../land/course';
import { label, slantedLabel, write } from '../lettering';
import { paint, type Ink, type Sheet } from '../sheet';
import { publicAirports } from './airports';
import { BLUE, HALO, MAGENTA } from './inks';

const SEATTLE = { lat: 47.45, lon: -122.312 };

// In the manner of Seattle's Class B, outermost first. These are not its real limits.
const CLASS_B = [
  `47.92,-122.44 47.92,-122.16 47.73,-121.95 47.55,-121.87 47.28,-121.87 47.0,-122.14 47.0,-122.48
    47.26,-122.72 47.66,-122.72`,
  '47.79,-122.47 47.79,-122.15 47.6,-122.07 47.2,-122.09 47.12,-122.2 47.12,-122.42 47.3,-122.59 47.66,-122.59',
  '47.56,-122.39 47.56,-122.27 47.45,-122.21 47.34,-122.24 47.34,-122.38 47.45,-122.42',
].map(course);

const FLOORS = {
  SFC: '47.37,-122.31',
  30: '47.70,-122.45 47.26,-122.3 47.73,-122.24 47.40,-122.52 47.42,-122.13',
  50: '47.85,-122.40 47.42,-122.67 47.06,-122.36',
  60: '47.66,-122.0 47.33,-121.97',
};

const circle = (sheet: Sheet, centre: LatLon, radiusNm: number): Point[] =>
  Array.from({ length: 120 }, (_, step) =>
    sheet.at(destination(centre, trueDeg(step * 3), radiusNm)),
  );

function addBoundary(sheet: Sheet, ring: Point[], ink: Ink): void {
  sheet.rings('airspace', [ring], ink);
  sheet.room.discourage([...ring, ring[0]]);
}

export function addVfrAirspace(sheet: Sheet): void {
  for (const ring of CLASS_B) {
    addBoundary(sheet, ring.map(sheet.at), { stroke: '#1672a3a8', width: 4 });
  }
  addBoundary(sheet, circle(sheet, SEATTLE, 30), { stroke: MAGENTA, width: 1.6 });
  for (const field of publicAirports(sheet).filter(({ faaId }) => faaId !== 'SEA')) {
    const dashed = { width: 1.4, dash: [8, 4] };
    if (hasTower(field)) {
      const radiusNm = ['BFI', 'RNT'].includes(field.faaId) ? 3 : 4.3;
      addBoundary(sheet, circle(sheet, field, radiusNm), { ...dashed, stroke: BLUE });
    } else if (longestRunwayFt(field) >= 5000) {
      addBoundary(sheet, circle(sheet, field, 4.1), { ...dashed, stroke: MAGENTA });
      const [middle, [top]] = [sheet.at(field), circle(sheet, field, 6.5)];
      const radius = middle.y - top.y;
      sheet.stamp('airspace', middle, radius, (pen) => {
        const vignette = pen.createRadialGradient(0, 0, radius - 16, 0, 0, radius);
        vignette.addColorStop(0, `${MAGENTA}00`);
        vignette.addColorStop(1, `${MAGENTA}73`);
        pen.beginPath();
        pen.arc(0, 0, radius - 8, 0, 2 * Math.PI);
        Object.assign(pen, { strokeStyle: vignette, lineWidth: 16 }).stroke();
      });
    }
  }
}

function labelVeil(sheet: Sheet, colour: string): void {
  const veil = circle(sheet, SEATTLE, 30);
  for (let at = 5; at < veil.length; at += 12) {
    const heading: [Point, Point] = [veil[at], veil[at + 1]];
    slantedLabel(sheet, heading, 'MODE C & ADS-B OUT 30 NM', { size: 9, colour }, { lift: 10 });
  }
}

export function labelVfrAirspace(sheet: Sheet): void {
  const type = { size: 15, colour: BLUE, face: 'bold', halo: HALO } as const;
  for (const [floor, places] of Object.entries(FLOORS)) {
    for (const place of course(places)) {
      const box = sheet.room.find(sheet.at(place), { width: 34, height: 36 }, [0, 4, 16]);
      if (!box) continue;
      sheet.stamp('lettering', { x: box.x + 17, y: box.y + 18 }, 22, (pen) => {
        write(pen, '100', type, 0, -9);
        paint(pen, 'M-15 0h30', { stroke: BLUE, width: 1.6 });
        write(pen, floor, type, 0, 9);
      });
    }
  }
  for (const field of publicAirports(sheet).filter(hasTower).slice(1)) {
    const ceiling = String(Math.round(25 + (field.elevationFt ?? 0) / 100));
    const placing = { gaps: [0, 6], frame: { stroke: BLUE, width: 1.2, dash: [6, 5] } };
    const spot = sheet.at(destination(field, trueDeg(300), 2));
    label(sheet, spot, [ceiling], { ...type, size: 11 }, placing);
  }
  labelVeil(sheet, MAGENTA);
}

export function addIfrAirspace(sheet: Sheet): void {
  addBoundary(sheet, CLASS_B[0].map(sheet.at), { fill: '#5a6ebe29', stroke: BLUE });
  addBoundary(sheet, circle(sheet, SEATTLE, 30), { stroke: BLUE, width: 0.8 });
  labelVeil(sheet, BLUE);
}
