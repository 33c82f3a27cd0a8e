import type { Point } from '@/models/geo';
import { between, rounded } from '../../land/course';
import { chance, meandering } from '../../land/noise';
import { PEAKS } from '../../land/peaks';
import { LAKES, RIVERS } from '../../land/waters';
import { label, slantedLabel } from '../lettering';
import { centredBox, disc, paint, type Ink, type Sheet } from '../sheet';
import { scatter } from './culture';
import { BLACK, HALO, WATER_LINE } from './inks';
import { CITY_LIMITS, HIGHWAYS, ROADS, SETTLEMENTS } from './places';

const WATER_NAMES = [
  ['PUGET SOUND', 47.76, -122.44, 47.86, -122.41],
  ['HOOD CANAL', 47.585, -122.995, 47.65, -122.9],
  ['STRAIT OF JUAN DE FUCA', 48.24, -123.35, 48.24, -123.2],
  ['ADMIRALTY INLET', 48.04, -122.64, 48.12, -122.66],
  ['Lake Washington', 47.645, -122.258, 47.7, -122.235],
] as const;

export const shoresOf = (sheet: Sheet): Point[][] =>
  [...sheet.land.seas, ...LAKES].map((ring) => rounded(ring.map(sheet.at), true, 1));

export function addWater(sheet: Sheet, fill: string): void {
  for (const { places } of RIVERS) {
    sheet.lines('water', [rounded(places.map(sheet.at), false, 1)], { stroke: WATER_LINE });
  }
  for (const { x, y } of scatter(sheet, 0.3, 300)) {
    const pond = [0, 1, 2, 3, 4, 5].map((turn) => ({
      x: x + (1 + 3 * chance(x, turn)) * Math.sin(turn),
      y: y + (2 + 7 * chance(y, turn)) * Math.cos(turn),
    }));
    sheet.rings('water', [rounded(pond, true)], { fill, stroke: WATER_LINE, width: 0.7 });
  }
  sheet.rings('water', shoresOf(sheet), { fill, stroke: WATER_LINE, width: 0.8 });
}

/** Steps an outline along the streets of a grid. */
function blocky(ring: Point[], block: number): Point[] {
  const corners = ring.flatMap((from, side) => {
    const to = ring[(side + 1) % ring.length];
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / block);
    return Array.from({ length: steps }, (_, step) => {
      const { x, y } = between(from, to, step / steps);
      return { x: x + block * (chance(x, y) - 0.5), y: y + block * (chance(y, x) - 0.5) };
    });
  });
  return corners.flatMap((corner, index) => [
    corner,
    { x: corners[(index + 1) % corners.length].x, y: corner.y },
  ]);
}

export function addBuiltUpAreas(sheet: Sheet, fill: string): void {
  const block = sheet.at({ lat: 0, lon: 0.009 }).x - sheet.at({ lat: 0, lon: 0 }).x;
  const patches = SETTLEMENTS.filter(({ rank }) => rank === 'town').map(({ lat, lon }) =>
    [0, 1, 2, 3, 4, 5].map((turn) => ({
      lat: lat + 0.009 * Math.cos(turn),
      lon: lon + 0.014 * Math.sin(turn),
    })),
  );
  for (const ring of [...CITY_LIMITS, ...patches]) {
    const ink = { fill, stroke: '#55552d', width: 0.5 };
    sheet.rings('towns', [blocky(ring.map(sheet.at), block)], ink);
  }
}

export function addRoads(sheet: Sheet, road: string, median: string): void {
  const add = (roads: typeof ROADS, ink: Ink): void => {
    for (const places of roads) {
      const line = [
        ...meandering(places, 0.0015).filter((_, index) => index % 3 === 1),
        ...places.slice(-1),
      ];
      line.unshift(places[0]);
      sheet.lines('roads', [rounded(line.map(sheet.at), false)], ink);
    }
  };
  add(ROADS, { stroke: road, width: 1.1 });
  add(HIGHWAYS, { stroke: road, width: 2.8 });
  add(HIGHWAYS, { stroke: median, width: 0.8 });
}

export function addPeaks(sheet: Sheet, figure: (feet: number) => string = String): void {
  for (const peak of PEAKS) {
    const spot = sheet.at(peak);
    if (!sheet.room.isFree(centredBox(spot, 4))) continue;
    sheet.room.take(centredBox(spot, 4));
    sheet.stamp('symbols', spot, 3, (pen) => paint(pen, disc(2), { fill: BLACK }));
    const lines = [figure(peak.elevationFt), [{ text: peak.name, size: 8.5 }]];
    label(sheet, spot, lines, { size: 10, color: BLACK, face: 'italic' }, { gaps: [6, 10] });
  }
}

export function addPlaceNames(sheet: Sheet): void {
  for (const { rank, name, ...place } of SETTLEMENTS) {
    const spot = sheet.at(place);
    const type = { size: rank === 'city' ? 11 : 10, color: BLACK, halo: HALO };
    if (rank === 'city') label(sheet, spot, [name.toUpperCase()], type, { gaps: [0, 4, 14, 26] });
    else if (label(sheet, spot, [name], type, { gaps: [5, 11] }) && rank === 'village') {
      sheet.stamp('symbols', spot, 4, (pen) => paint(pen, disc(2.3), { stroke: BLACK }));
    }
  }
  const type = { size: 9, color: WATER_LINE, face: 'italic' } as const;
  for (const [name, lat, lon, toLat, toLon] of WATER_NAMES) {
    const [from, to] = [sheet.at({ lat, lon }), sheet.at({ lat: toLat, lon: toLon })];
    const spaced = { ...type, spacing: name === name.toUpperCase() ? 2.5 : 0 };
    [0, 0.25, -0.25, 0.5, -0.5].some((share) =>
      slantedLabel(sheet, [between(from, to, share), to], name, spaced),
    );
  }
  for (const { name, places } of RIVERS) {
    const [from, to] = [-8, 8].map((step) => sheet.at(places[(places.length >> 1) + step]));
    slantedLabel(sheet, [between(from, to, 0.5), to], name, type, { lift: 11 });
  }
}
