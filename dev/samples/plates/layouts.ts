import { METRES_PER_NM } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { destination, initialBearing } from '@/utils/geodesy';

/** Metres along the main runway from its first end, and metres to the right of its centerline. */
export type Spot = [along: number, right: number];

/** Runways are the surveyed ones. Everything here is invented, after the manner of the real field. */
export interface Layout {
  mainRunway: string;
  metresPerPt: number;
  /** Printed with north to the left, as a quarter of real diagrams are. */
  sideways?: boolean;
  /** Each runs beside the main runway, with numbered links across to `linksTo`. */
  taxiways: { name: string; right: number; linksTo: number; links: number[] }[];
  /** Buildings line a ramp's outer edge. */
  ramps: { name: string; along: [number, number]; right: [inner: number, outer: number] }[];
  tower: Spot;
  hotSpot: Spot;
}

export const LAYOUTS: Record<string, Layout> = {
  BFI: {
    mainRunway: '14R/32L',
    metresPerPt: 8.2,
    taxiways: [
      { name: 'B', right: 115, linksTo: 0, links: [12, 430, 880, 1330, 1800, 2350, 3038] },
      { name: 'A', right: -200, linksTo: 0, links: [12, 400, 950, 1510, 2100, 2780] },
    ],
    ramps: [
      { name: 'WEST\nRAMP', along: [60, 560], right: [150, 330] },
      { name: 'TRANSIENT\nPARKING', along: [660, 1080], right: [150, 280] },
      { name: 'GENERAL\nAVIATION', along: [1900, 2400], right: [150, 230] },
      { name: 'GENERAL\nAVIATION', along: [-60, 380], right: [-235, -320] },
      { name: 'TERMINAL', along: [620, 1150], right: [-235, -350] },
      { name: 'CARGO\nRAMP', along: [1700, 2500], right: [-235, -320] },
    ],
    tower: [1520, 230],
    hotSpot: [1800, 95],
  },
  SEA: {
    mainRunway: '16L/34R',
    metresPerPt: 9.4,
    taxiways: [
      { name: 'B', right: -125, linksTo: 0, links: [12, 520, 1150, 1750, 2300, 2860, 3615] },
      { name: 'T', right: 610, linksTo: 762, links: [12, 700, 1400, 2100, 2578] },
      { name: 'C', right: 610, linksTo: 0, links: [12, 700, 1400, 2100, 2860] },
    ],
    ramps: [
      { name: 'CARGO\nRAMP', along: [100, 900], right: [-170, -370] },
      { name: 'NORTH\nSATELLITE', along: [1250, 1750], right: [-170, -480] },
      { name: 'MAIN\nTERMINAL', along: [1750, 2750], right: [-170, -600] },
    ],
    tower: [1060, -420],
    hotSpot: [700, 120],
  },
  RNT: {
    mainRunway: '16/34',
    metresPerPt: 4.8,
    taxiways: [
      { name: 'A', right: 100, linksTo: 0, links: [10, 420, 820, 1230, 1630] },
      { name: 'B', right: -100, linksTo: 0, links: [220, 620, 1030, 1630] },
    ],
    ramps: [
      { name: 'GENERAL\nAVIATION', along: [150, 600], right: [125, 195] },
      { name: 'FBO', along: [1000, 1400], right: [125, 200] },
      { name: 'EAST\nRAMP', along: [660, 1450], right: [-125, -190] },
    ],
    tower: [760, 170],
    hotSpot: [220, -75],
  },
  TIW: {
    mainRunway: '17/35',
    metresPerPt: 6.3,
    sideways: true,
    taxiways: [{ name: 'A', right: -120, linksTo: 0, links: [10, 400, 770, 1150, 1515] }],
    ramps: [
      { name: 'HANGARS', along: [120, 480], right: [-150, -230] },
      { name: 'TERMINAL', along: [600, 1300], right: [-150, -260] },
    ],
    tower: [900, 190],
    hotSpot: [540, -120],
  },
};

/** How far within a ramp's ends its two entrances lie. */
export const RAMP_ENTRANCE_M = 70;

export function runwayFrame(from: LatLon, to: LatLon): (spot: Spot) => LatLon {
  const course = initialBearing(from, to);
  return ([along, right]) =>
    destination(
      destination(from, course, along / METRES_PER_NM),
      trueDeg(course + 90),
      right / METRES_PER_NM,
    );
}
