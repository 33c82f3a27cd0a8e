import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'us-atlas/states-10m.json';
import { PLATE_REGIONS } from '@/constants/plateRegions';
import type { Bounds } from '@/models/geo';
import { wrap180, wrap360 } from '@/utils/angles';

/** A TFR reaches past its state's line by up to its radius, which is seldom over 30 nm. */
const MARGIN_DEG = 1;

function boundsOf({ coordinates }: Polygon | MultiPolygon): Bounds {
  const degrees = coordinates.flat(3);
  // From 0 to 360, so that Alaska is in one piece.
  const lons = degrees.filter((_, index) => index % 2 === 0).map(wrap360);
  const lats = degrees.filter((_, index) => index % 2 === 1);
  return {
    west: wrap180(Math.min(...lons) - MARGIN_DEG),
    south: Math.min(...lats) - MARGIN_DEG,
    east: wrap180(Math.max(...lons) + MARGIN_DEG),
    north: Math.max(...lats) + MARGIN_DEG,
  };
}

const topology = atlas as unknown as Topology<{ states: GeometryCollection<{ name: string }> }>;
const boundsByName = new Map(
  feature(topology, topology.objects.states).features.map(({ properties, geometry }) => [
    properties.name,
    boundsOf(geometry as Polygon | MultiPolygon),
  ]),
);

/** A box for the TFRs that are listed under a postal code. */
export function stateBounds(code: string): Bounds | null {
  return boundsByName.get(PLATE_REGIONS[code] ?? '') ?? null;
}
