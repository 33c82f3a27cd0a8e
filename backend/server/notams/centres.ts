import type { Bounds } from '@/models/geo';

/** The city of each en route centre outside Alaska, to the degree. */
const CITIES: Record<string, [lat: number, lon: number]> = {
  ZAB: [35, -107],
  ZAU: [42, -88],
  ZBW: [43, -71],
  ZDC: [39, -78],
  ZDV: [40, -105],
  ZFW: [33, -97],
  ZHN: [21, -158],
  ZHU: [30, -95],
  ZID: [40, -86],
  ZJX: [31, -82],
  ZKC: [39, -95],
  ZLA: [35, -118],
  ZLC: [41, -112],
  ZMA: [26, -80],
  ZME: [35, -90],
  ZMP: [45, -93],
  ZNY: [41, -73],
  ZOA: [38, -122],
  ZOB: [41, -82],
  ZSE: [47, -122],
  ZSU: [18, -66],
  ZTL: [33, -84],
  ZUA: [13, 145],
};

/** More than any of them reaches over land. */
const REACH_DEG = 12;

/** A generous box for a centre's notices, which mostly have no position of their own. */
export function centreBounds(location: string): Bounds | null {
  if (!Object.hasOwn(CITIES, location)) return null;
  const [lat, lon] = CITIES[location];
  return {
    west: lon - REACH_DEG,
    south: lat - REACH_DEG,
    east: lon + REACH_DEG,
    north: lat + REACH_DEG,
  };
}
