import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import type { AdvisoryFeed } from '@/models/weather';
import { boundsContain, ringContains } from '@/utils/bounds';

/** The land borders roughly, and the coasts some 30 to 100 nm out. */
// prettier-ignore
const LOWER_48: LonLatRing = [
  [-126, 48.5], [-124.7, 48.5], [-123.3, 48.25], [-123.3, 49.02], [-95.2, 49.02], [-95.2, 49.4],
  [-94.8, 49.4], [-94.6, 48.75], [-92.9, 48.65], [-91.4, 48.1], [-88.4, 48.3], [-84.1, 46.5],
  [-82.5, 45.35], [-82.4, 42.6], [-83.05, 42.3], [-83.1, 41.85], [-82.5, 41.7], [-78.9, 42.85],
  [-79.08, 43.05], [-79.15, 43.5], [-76.8, 43.65], [-76.3, 44.25], [-75, 45.02], [-71.5, 45.02], [-70.4, 45.8],
  [-69.2, 47.5], [-67.75, 47.2], [-67.7, 45.7], [-66.85, 44.9], [-67, 43], [-69, 40], [-73, 38],
  [-74.3, 34.5], [-79.5, 31], [-79.4, 25], [-80.5, 24], [-83.5, 24], [-85, 28], [-95, 27.5],
  [-96, 25.85], [-97.5, 25.85], [-99.15, 26.35], [-99.6, 27.5], [-100.4, 28.3], [-101.4, 29.75],
  [-102.5, 29.7], [-103.15, 28.9], [-104.5, 29.55], [-105, 30.6], [-106.5, 31.72], [-108.2, 31.75],
  [-108.2, 31.3], [-111.1, 31.3], [-114.85, 32.45], [-114.8, 32.68], [-117.1, 32.52], [-119.5, 32],
  [-122, 34], [-126, 40],
];
const ALASKA: Bounds[] = [
  { west: 172, south: 51, east: -141, north: 60 },
  { west: -172, south: 60, east: -141, north: 72 },
  { west: -141, south: 54.6, east: -134, north: 59.6 },
  { west: -134, south: 54.6, east: -130, north: 57.2 },
];

/** Elsewhere the same hazards are issued in other products, which Isogon does not get. */
export function feedCovers(feed: AdvisoryFeed, place: LatLon): boolean {
  return (
    ringContains(LOWER_48, place) ||
    (feed === 'cwas' && ALASKA.some((box) => boundsContain(box, place)))
  );
}
