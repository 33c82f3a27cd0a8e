import { METRES_PER_NM } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { LAYOUTS, RAMP_ENTRANCE_M, runwayFrame, type Spot } from './layouts';

/** The same for every sample approach: a 3° path from the final approach fix. */
export const FINAL = { intermediateNm: 9, finalNm: 4.9, finalHeightFt: 1600, stepUpFt: 600 };

const onField = runwayFrame(
  { lat: 47.54054283, lon: -122.31135427 },
  { lat: 47.51673663, lon: -122.29122772 },
);
const onFinal = (nm: number): LatLon => onField([-nm * METRES_PER_NM, 0]);

/** The sample ILS RWY 14R at Boeing Field: intermediate fix, final approach fix and threshold. */
export const BFI_APPROACH = [
  { ...onFinal(FINAL.intermediateNm), altitudeFt: FINAL.finalHeightFt + FINAL.stepUpFt },
  { ...onFinal(FINAL.finalNm), altitudeFt: FINAL.finalHeightFt },
  { ...onFinal(0), altitudeFt: 68 },
];

const { right, links } = LAYOUTS.BFI.taxiways[1];
const entrance = LAYOUTS.BFI.ramps[4].along[1] - RAMP_ENTRANCE_M;
const TAXI_SPOTS: Spot[] = [
  [300, 0],
  [links[2], 0],
  [links[2], right],
  [entrance, right],
  [entrance, -290],
  [entrance - 120, -290],
];

/** From touchdown, off at A3, across the short runway, and along A to the terminal. */
export const BFI_TAXI_ROUTE = TAXI_SPOTS.map(onField);
