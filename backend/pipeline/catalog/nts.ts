import type { Bounds } from '@/models/geo';
import { alongParallels, type SheetLayout } from './catalog';

// Canada's National Topographic System: block 041 has areas 041A to 041P, and each area has sheets
// 01 to 16. The grid changes north of 68°, in the blocks whose number ends in 7, 8 or 9.
const AREA_NAME = /^(\d{1,3}) ?([a-p])$/i;
const SHEET_IN_FILE_NAME = /(?<![a-z\d])(\d{3}[a-p])(\d\d)(?!\d)/i;
const LAST_BLOCK = 117;
const LAST_REGULAR_ROW = 6;

export const SHEETS_IN_NTS_AREA = 16;

export interface NtsArea {
  /** As in "041K". */
  name: string;
  bounds: Bounds;
}

/** One of sixteen parts, which are counted to and fro from the south-east corner. */
function partOf({ west, south, east, north }: Bounds, index: number): Bounds {
  const row = index >> 2;
  const fromEast = row % 2 === 0 ? index % 4 : 3 - (index % 4);
  const [width, height] = [(east - west) / 4, (north - south) / 4];
  return {
    west: east - (fromEast + 1) * width,
    south: south + row * height,
    east: east - fromEast * width,
    north: south + (row + 1) * height,
  };
}

/** A 1:250,000 map area south of 68°N. */
export function ntsArea(name: string): NtsArea | undefined {
  const [, digits, letter] = AREA_NAME.exec(name.trim()) ?? [];
  const block = Number(digits);
  if (!letter || block > LAST_BLOCK || block % 10 > LAST_REGULAR_ROW) return undefined;
  const east = -48 - 8 * Math.floor(block / 10);
  const south = 40 + 4 * (block % 10);
  return {
    name: digits.padStart(3, '0') + letter.toUpperCase(),
    bounds: partOf({ west: east - 8, south, east, north: south + 4 }, parseInt(letter, 36) - 10),
  };
}

/** The layout of the 1:50,000 sheet that a file is named for, as in "toporama_042c13_utm.tif". */
export function ntsLayoutOfFile(fileName: string): SheetLayout | undefined {
  const [, areaName = '', digits] = SHEET_IN_FILE_NAME.exec(fileName) ?? [];
  const area = ntsArea(areaName);
  const number = Number(digits);
  if (!area || number < 1 || number > SHEETS_IN_NTS_AREA) return undefined;
  const bounds = partOf(area.bounds, number - 1);
  const { west, south, east, north } = bounds;
  const corners = [
    { lon: west, lat: south },
    { lon: east, lat: south },
    { lon: east, lat: north },
    { lon: west, lat: north },
  ];
  return {
    bounds,
    face: { places: alongParallels(corners, [south, north]) },
    insets: [],
    meetsEdgeToEdge: true,
  };
}
