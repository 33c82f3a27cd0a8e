import type { AirspaceKind } from '@/models/airspace';
import type { LatLon } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import { hasTower, longestRunwayFt, type Airfield } from '../land/airfields';
import { course } from '../land/course';

/** What the sample charts print and the sample database holds. None of it is at its real limits. */
export interface SampleVolume {
  kind: AirspaceKind;
  name: string;
  faaId?: string;
  /** Above sea level, but 0 is the surface. */
  floorFt: number;
  ceilingFt: number | null;
  ring: LatLon[];
  /** Where a chart prints its limits or its name. */
  labelsAt?: LatLon[];
  hours?: string;
}

const circle = (centre: LatLon, radiusNm: number): LatLon[] =>
  Array.from({ length: 120 }, (_, step) => destination(centre, trueDeg(step * 3), radiusNm));

export const VEIL: SampleVolume = {
  kind: 'modeC',
  name: 'SEATTLE MODE C',
  floorFt: 0,
  ceilingFt: 10_000,
  ring: circle({ lat: 47.45, lon: -122.312 }, 30),
};

export const CLASS_B_EDGE = course(`47.92,-122.44 47.92,-122.16 47.73,-121.95 47.55,-121.87
  47.28,-121.87 47.0,-122.14 47.0,-122.48 47.26,-122.72 47.66,-122.72`);

const shelf = (floorFt: number, ring: LatLon[], labelsAt: string): SampleVolume => ({
  kind: 'classB',
  name: 'SEATTLE CLASS B',
  faaId: 'SEA',
  floorFt,
  ceilingFt: 10_000,
  ring,
  labelsAt: course(labelsAt),
});

// Each shelf also covers those inside it, as many of the FAA's do.
const CLASS_B = [
  shelf(6000, CLASS_B_EDGE, '47.66,-122.0 47.33,-121.97'),
  shelf(
    5000,
    course(`47.92,-122.44 47.92,-122.16 47.79,-122.15 47.6,-122.07 47.2,-122.09 47.12,-122.2
      47.0,-122.14 47.0,-122.48 47.26,-122.72 47.66,-122.72`),
    '47.85,-122.40 47.42,-122.67 47.06,-122.36',
  ),
  shelf(
    3000,
    course(`47.79,-122.47 47.79,-122.15 47.6,-122.07 47.2,-122.09 47.12,-122.2 47.12,-122.42
      47.3,-122.59 47.66,-122.59`),
    '47.70,-122.45 47.26,-122.3 47.73,-122.24 47.40,-122.52 47.42,-122.13',
  ),
  shelf(
    0,
    course('47.5,-122.39 47.5,-122.27 47.45,-122.21 47.34,-122.24 47.34,-122.38 47.45,-122.42'),
    '47.37,-122.31',
  ),
];

const SPECIAL_USE: SampleVolume[] = [
  {
    kind: 'prohibited',
    name: 'P-51',
    floorFt: 0,
    ceilingFt: 2500,
    ring: course('47.755,-122.74 47.755,-122.68 47.68,-122.68 47.68,-122.77 47.72,-122.77'),
    labelsAt: course('47.71,-122.72'),
    hours: 'CONTINUOUS',
  },
  {
    kind: 'restricted',
    name: 'R-6703',
    floorFt: 0,
    ceilingFt: 14_000,
    ring: course('47.0,-122.72 47.0,-122.56 46.93,-122.52 46.89,-122.62 46.92,-122.73'),
    labelsAt: course('46.95,-122.64'),
    hours: '0700 - 2300, MON - FRI; OTHER TIMES BY NOTAM',
  },
  {
    kind: 'moa',
    name: 'OLYMPIC MOA',
    floorFt: 6000,
    ceilingFt: 17_999,
    ring: course('47.9,-123.5 47.9,-123.2 47.7,-123.1 47.52,-123.25 47.52,-123.5'),
    labelsAt: course('47.72,-123.33'),
    hours: 'BY NOTAM',
  },
];

function surfaceArea(field: Airfield): SampleVolume[] {
  const { faaId, name, facilityType, useType, elevationFt = 0 } = field;
  if (facilityType !== 'AIRPORT' || faaId === 'SEA') return [];
  if (hasTower(field)) {
    const ring = circle(field, ['BFI', 'RNT'].includes(faaId) ? 3 : 4.3);
    const ceilingFt = 100 * Math.round(25 + elevationFt / 100);
    const labelsAt = [destination(field, trueDeg(300), 2)];
    return [
      { kind: 'classD', name: `${name} CLASS D`, faaId, floorFt: 0, ceilingFt, ring, labelsAt },
    ];
  }
  if (useType !== 'PUBLIC' || longestRunwayFt(field) < 5000) return [];
  const ring = circle(field, 4.1);
  return [{ kind: 'classE', name: `${name} CLASS E2`, faaId, floorFt: 0, ceilingFt: null, ring }];
}

export const sampleAirspace = (airfields: Airfield[]): SampleVolume[] => [
  ...CLASS_B,
  VEIL,
  ...SPECIAL_USE,
  ...airfields.flatMap(surfaceArea),
];
