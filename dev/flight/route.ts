import type { LatLon } from '@/models/geo';
import { destination, initialBearing } from '@/utils/geodesy';
import { BFI_APPROACH, BFI_TAXI_ROUTE } from '../samples/plates/flightPath';

export const PHASES = [
  'En route',
  'Obstacles',
  'Mountains',
  'Approach',
  'Landing',
  'Taxi',
] as const;
export type Phase = (typeof PHASES)[number];

export interface RoutePoint extends LatLon {
  altitudeFt: number;
  groundSpeedKt: number;
  /** How far before and after it the turn lasts. */
  turnNm: number;
  begins?: Phase;
}

const [intermediateFix, finalFix, threshold] = BFI_APPROACH;
const [touchdown, runwayExit, ...taxiways] = BFI_TAXI_ROUTE;

const CRUISE = { altitudeFt: 2300, groundSpeedKt: 124, turnNm: 0.7 };
const TAXI = { altitudeFt: 18, groundSpeedKt: 12, turnNm: 0.008 };

const shortOf = (place: LatLon, comingFrom: LatLon, nm: number): LatLon =>
  destination(place, initialBearing(place, comingFrom), nm);

/** From Elliott Bay past Bremerton and Gold Mountain, up Hood Canal, and in to Boeing Field. */
export const ROUTE: RoutePoint[] = [
  { ...CRUISE, lat: 47.605, lon: -122.375, begins: 'En route' },
  { ...CRUISE, lat: 47.548, lon: -122.6 },
  { ...CRUISE, lat: 47.541, lon: -122.735, begins: 'Obstacles' },
  { ...CRUISE, lat: 47.535, lon: -122.87 },
  // It turns away from the foothills here, and from a TFR two points on, each after its caution.
  { ...CRUISE, lat: 47.61, lon: -122.991, begins: 'Mountains' },
  { ...CRUISE, lat: 47.7, lon: -122.86 },
  { ...CRUISE, lat: 47.725, lon: -122.785 },
  { ...CRUISE, lat: 47.815, lon: -122.72 },
  { ...CRUISE, ...shortOf(threshold, finalFix, 19) },
  { ...CRUISE, ...intermediateFix, groundSpeedKt: 110, turnNm: 0, begins: 'Approach' },
  { ...finalFix, groundSpeedKt: 95, turnNm: 0 },
  {
    ...shortOf(threshold, finalFix, 0.8),
    altitudeFt: 318,
    groundSpeedKt: 78,
    turnNm: 0,
    begins: 'Landing',
  },
  { ...threshold, groundSpeedKt: 68, turnNm: 0 },
  { ...TAXI, ...touchdown, groundSpeedKt: 58 },
  { ...TAXI, ...shortOf(runwayExit, touchdown, 0.05), groundSpeedKt: 16, begins: 'Taxi' },
  ...[runwayExit, ...taxiways.slice(0, -1)].map((place) => ({ ...TAXI, ...place })),
  { ...TAXI, ...taxiways[taxiways.length - 1], groundSpeedKt: 0 },
];
