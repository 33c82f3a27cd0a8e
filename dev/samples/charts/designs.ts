import { METRES_PER_FOOT } from '@/constants/units';
import { JET_ROUTES, VICTOR_AIRWAYS } from '../database/airwayStretches';
import { LAND_BOUNDS } from '../land/grid';
import {
  addIfrAirports,
  addVfrAirports,
  labelVfrAirports,
  publicAirports,
} from './features/airports';
import { addIfrAirspace, addVfrAirspace, labelVfrAirspace } from './features/airspace';
import { addCulture } from './features/culture';
import { addElevationFigures, addGraticule, addWarnings } from './features/graticule';
import {
  addBuiltUpAreas,
  addPeaks,
  addPlaceNames,
  addRoads,
  addWater,
  shoresOf,
} from './features/ground';
import { BLACK, BLUE, WHITE } from './features/inks';
import { addAirways, addNavaids, addWaypoints, labelNavaids } from './features/navaids';
import { addObstacles } from './features/obstacles';
import type { ReliefStyle, Sheet, SheetDesign } from './sheet';

const VFR_RELIEF: ReliefStyle = {
  tints: [
    [0, '#dbe8cb'],
    [1000, '#c5dcb4'],
    [2000, '#f3ecc2'],
    [3000, '#efd9a0'],
    [5000, '#e6bf7c'],
    [7000, '#d9a262'],
    [9000, '#c4834f'],
    [12000, '#a96640'],
  ],
  shading: 0.8,
  contourFt: 500,
  contourInk: ['#6b6545', 0.38],
};

const TOPO_RELIEF: ReliefStyle = {
  tints: [
    [0, '#dff0cd'],
    [4900, '#f7f4ea'],
    [7200, '#ffffff'],
  ],
  shading: 0.35,
  contourFt: 100 / METRES_PER_FOOT,
  contourInk: ['#b9793c', 0.6],
};

function composeVfr(sheet: Sheet, detail: 'full' | 'reduced'): void {
  const isFull = detail === 'full';
  const roseRadius = isFull ? 150 : 85;
  addBuiltUpAreas(sheet, '#fff414');
  addWater(sheet, '#cde3f3');
  addRoads(sheet, '#85857a', '#f4f1d4');
  if (isFull) addCulture(sheet);
  addGraticule(sheet, isFull ? 0.5 : 1, BLACK);
  addVfrAirspace(sheet);
  addNavaids(sheet, BLUE, roseRadius);
  const fields = addVfrAirports(sheet, isFull ? sheet.land.airfields : publicAirports(sheet));
  if (isFull) addObstacles(sheet);
  labelVfrAirports(sheet, fields, 'public');
  labelNavaids(sheet, BLUE);
  addElevationFigures(sheet, isFull ? 0.5 : 1, '#1672a3');
  labelVfrAirspace(sheet);
  addPeaks(sheet);
  if (isFull) addWaypoints(sheet, 'visualWaypoint');
  addPlaceNames(sheet);
  addAirways(sheet, VICTOR_AIRWAYS, {
    line: { stroke: '#2f84b04d', width: 5 },
    type: { size: 9.5, color: BLUE },
    radialsAt: roseRadius + 22,
  });
  addWarnings(sheet);
  labelVfrAirports(sheet, fields, 'private');
}

function composeIfr(sheet: Sheet, level: 'low' | 'high'): void {
  const isLow = level === 'low';
  sheet.rings('water', shoresOf(sheet), { fill: '#e9f3ed', stroke: '#b9d8c5', width: 1.5 });
  addGraticule(sheet, isLow ? 0.5 : 1, '#8f9cd0', 5);
  addNavaids(sheet, BLACK, 52);
  if (isLow) {
    addIfrAirspace(sheet);
    addWaypoints(sheet, 'fix');
  }
  addAirways(sheet, isLow ? VICTOR_AIRWAYS : JET_ROUTES, {
    line: { stroke: BLACK, width: 1.4 },
    type: { size: 9.5, color: BLACK, halo: WHITE },
    plate: { fill: BLACK },
    radialsAt: 72,
  });
  labelNavaids(sheet, BLACK);
  addIfrAirports(sheet, isLow ? 2400 : 5000);
  if (isLow) addElevationFigures(sheet, 0.5, '#c9b08f', 2000);
  addWarnings(sheet);
}

function composeTopo(sheet: Sheet): void {
  addBuiltUpAreas(sheet, '#ffc4c4');
  addWater(sheet, '#c4e6fa');
  addRoads(sheet, '#d2402f', '#f7b24a');
  addGraticule(sheet, 0.25, '#4f9fd0', 5);
  addPeaks(sheet, (feet) => `${Math.round(feet * METRES_PER_FOOT)} m`);
  addPlaceNames(sheet);
  addWarnings(sheet);
}

/** The slowest first. Zoom 11 is sharp where the map opens, which is at the sectional's scale. */
export const DESIGNS: SheetDesign[] = [
  {
    kind: 'sectional',
    region: 'Seattle',
    bounds: { west: -123.55, south: 46.8, east: -121.47, north: 48.45 },
    scale: 2 ** 18.7,
    maxZoom: 11,
    relief: VFR_RELIEF,
    compose: (sheet) => composeVfr(sheet, 'full'),
  },
  {
    kind: 'tac',
    region: 'Seattle',
    bounds: { west: -123.04, south: 47.05, east: -121.82, north: 47.98 },
    scale: 2 ** 19.05,
    maxZoom: 11,
    relief: { ...VFR_RELIEF, contourFt: 250 },
    compose: (sheet) => composeVfr(sheet, 'full'),
  },
  {
    kind: 'ifrLow',
    region: 'L-1',
    bounds: { west: -123.74, south: 46.8, east: -121.3, north: 48.45 },
    scale: 2 ** 18.4,
    maxZoom: 10,
    relief: null,
    compose: (sheet) => composeIfr(sheet, 'low'),
  },
  {
    kind: 'canadaTopo',
    region: 'Salish Sea',
    bounds: { west: -123.74, south: 47.28, east: -122, north: 48.68 },
    scale: 2 ** 18.4,
    maxZoom: 10,
    relief: TOPO_RELIEF,
    compose: composeTopo,
  },
  {
    kind: 'wac',
    region: 'Puget Sound',
    bounds: LAND_BOUNDS,
    scale: 2 ** 17.8,
    maxZoom: 9,
    relief: { ...VFR_RELIEF, contourFt: 1000 },
    compose: (sheet) => composeVfr(sheet, 'reduced'),
  },
  {
    kind: 'ifrHigh',
    region: 'H-1',
    bounds: LAND_BOUNDS,
    scale: 2 ** 17.8,
    maxZoom: 9,
    relief: null,
    compose: (sheet) => composeIfr(sheet, 'high'),
  },
];
