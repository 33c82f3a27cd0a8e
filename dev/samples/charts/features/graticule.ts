import { METRES_PER_FOOT } from '@/constants/units';
import type { Bounds, Point } from '@/models/geo';
import { boundsCentre, boundsContain } from '@/utils/bounds';
import { COLUMNS, toGrid } from '../../land/grid';
import { SAMPLE_OBSTACLES } from '../../obstacles/sampleObstacles';
import { label, write } from '../lettering';
import type { Sheet } from '../sheet';
import { BLACK } from './inks';

const WARNING_RED = '#b3261e';
const WARNING_PITCH = { x: 640, y: 310 };

const multiples = (from: number, to: number, step: number): number[] =>
  Array.from(
    { length: Math.floor(to / step) - Math.ceil(from / step) + 1 },
    (_, index) => (Math.ceil(from / step) + index) * step,
  );

const inDegrees = (value: number): string =>
  `${Math.floor(Math.abs(value))}°${value % 1 ? `${(Math.abs(value) % 1) * 60}'` : ''}`;

export function addGraticule(sheet: Sheet, stepDeg: number, color: string, tickMinutes = 1): void {
  const { west, south, east, north } = sheet.bounds;
  const ticks = (from: number, to: number, tick: (deg: number, reach: number) => Point[]) =>
    multiples(from * 60, to * 60, tickMinutes).map((minute) =>
      tick(minute / 60, minute % 10 === 0 ? 6 : 0),
    );
  const rule = (line: Point[], marks: Point[][]): void => {
    sheet.lines('roads', [line, ...marks], { stroke: color, width: 0.7 });
    sheet.room.discourage(line);
  };
  const type = { size: 10, color };

  for (const lat of multiples(south, north, stepDeg)) {
    const marks = ticks(west, east, (lon, reach) => {
      const { x, y } = sheet.at({ lat, lon });
      return [reach, -(reach || 4)].map((down) => ({ x, y: y + down }));
    });
    rule([sheet.at({ lat, lon: west }), sheet.at({ lat, lon: east })], marks);
  }
  for (const lon of multiples(west, east, stepDeg)) {
    const marks = ticks(south, north, (lat, reach) => {
      const { x, y } = sheet.at({ lat, lon });
      return [reach, -(reach || 4)].map((across) => ({ x: x + across, y }));
    });
    rule([sheet.at({ lat: south, lon }), sheet.at({ lat: north, lon })], marks);
    for (const lat of lon % 1 ? [] : multiples(south, north, stepDeg)) {
      const { x, y } = sheet.at({ lat, lon });
      label(sheet, { x: x + 28, y: y - 12 }, [inDegrees(lat)], type, { gaps: [0] });
      label(sheet, { x: x + 17, y: y + 16 }, [inDegrees(lon)], type, { gaps: [0] });
    }
  }
}

function highestFt({ land }: Sheet, quadrangle: Bounds): number {
  const from = toGrid({ lat: quadrangle.north, lon: quadrangle.west });
  const to = toGrid({ lat: quadrangle.south, lon: quadrangle.east });
  let metres = 0;
  for (let row = Math.ceil(from.y); row < to.y; row++) {
    for (let at = row * COLUMNS + Math.ceil(from.x), end = at + to.x - from.x; at < end; at++) {
      if (land.heights[at] > metres) metres = land.heights[at];
    }
  }
  const towers = SAMPLE_OBSTACLES.filter((obstacle) => boundsContain(quadrangle, obstacle));
  return Math.max(metres / METRES_PER_FOOT + 200, ...towers.map(({ mslFt }) => mslFt));
}

/** Each quadrangle's highest point plus a clearance: large thousands, small hundreds. */
export function addElevationFigures(
  sheet: Sheet,
  stepDeg: number,
  color: string,
  clearanceFt = 100,
): void {
  const { bounds } = sheet;
  for (const south of multiples(bounds.south - stepDeg / 2, bounds.north, stepDeg)) {
    for (const west of multiples(bounds.west - stepDeg / 2, bounds.east, stepDeg)) {
      const quadrangle = { west, south, east: west + stepDeg, north: south + stepDeg };
      const centre = sheet.at(boundsCentre(quadrangle));
      const box = sheet.room.find(centre, { width: 50, height: 32 }, [0, 8, 24, 44]);
      if (!box) continue;
      const hundreds = String(Math.ceil((highestFt(sheet, quadrangle) + clearanceFt) / 100));
      const thousands = hundreds.slice(0, -1) || '0';
      sheet.stamp('lettering', { x: box.x + 28, y: box.y + 16 }, 44, (pen) => {
        write(pen, thousands, { size: 32, color, face: 'bold' }, -9.5 * thousands.length);
        write(pen, hundreds.slice(-1), { size: 21, color, face: 'bold' }, 8, -6);
      });
    }
  }
}

/** Often enough that a phone's screen always shows one. */
export function addWarnings(sheet: Sheet): void {
  const { width, height } = sheet.face;
  const lines = [
    'SAMPLE - NOT FOR NAVIGATION',
    [{ text: 'Coastline © OpenStreetMap contributors', size: 6.5, face: 'plain' as const }],
  ];
  const frame = { fill: '#ffffffd9', stroke: WARNING_RED, width: 0.8 };
  for (let row = 0, y = 90; y < height; row++, y += WARNING_PITCH.y) {
    for (let x = WARNING_PITCH.x * (row % 2 ? 0.7 : 0.2); x < width; x += WARNING_PITCH.x) {
      const type = { size: 8, color: WARNING_RED, face: 'bold' } as const;
      label(sheet, { x, y }, lines, type, { gaps: [0, 10, 30, 50, 80, 110], frame });
    }
  }
  const corners = [0, 1, 3, 2].map((bits) => ({ x: (bits & 1) * width, y: (bits >> 1) * height }));
  sheet.rings('lettering', [corners], { stroke: BLACK, width: 2 });
}
