import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import type { Notam, TfrArea } from '@/models/weather';
import { trueDeg, wrap180 } from '../angles';
import { boundsOverlap } from '../bounds';
import { destination } from '../geodesy';

const CIRCLE_SIDES = 72;
/** The FAA measures on the ellipsoid, where a mile spans up to this much more arc than on our sphere. */
const ELLIPSOID_ALLOWANCE = 1.0057;

/** Its sides touch the circle from outside, so no part of the circle is left undrawn. */
export function circleRing(centre: LatLon, radiusNm: number): LonLatRing {
  const cornerNm = (radiusNm * ELLIPSOID_ALLOWANCE) / Math.cos(Math.PI / CIRCLE_SIDES);
  return Array.from({ length: CIRCLE_SIDES }, (_, side) => {
    const { lat, lon } = destination(centre, trueDeg((-side * 360) / CIRCLE_SIDES), cornerNm);
    return [lon, lat];
  });
}

// Five decimals are about a metre.
const rounded = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

/** Closes the ring if it is open. Null for one with under three corners. */
export function polygonOf(ring: LonLatRing): TfrArea['geometry'] {
  const closed: LonLatRing = ring.map(([lon, lat]) => [rounded(lon), rounded(lat)]);
  if (String(closed[0]) !== String(closed[closed.length - 1])) closed.push(closed[0]);
  return closed.length < 4 ? null : { type: 'Polygon', coordinates: [closed] };
}

export function tfrArea(ring: LonLatRing, properties: TfrArea['properties']): TfrArea {
  return { type: 'Feature', geometry: polygonOf(ring), properties };
}

export function shapeOf(areas: TfrArea[]): Notam['shape'] {
  return areas.some((area) => area.geometry)
    ? { type: 'FeatureCollection', features: areas }
    : null;
}

export function ringsOf({ shape }: Notam): LonLatRing[] {
  return shape?.features.flatMap(({ geometry }) => geometry?.coordinates ?? []) ?? [];
}

/** For rings less than 180° wide, which may cross 180°. */
export function ringBounds(ring: LonLatRing): Bounds {
  const origin = ring[0][0];
  const offsets = ring.map(([lon]) => wrap180(lon - origin));
  const lats = ring.map(([, lat]) => lat);
  return {
    west: wrap180(origin + Math.min(...offsets)),
    south: Math.min(...lats),
    east: wrap180(origin + Math.max(...offsets)),
    north: Math.max(...lats),
  };
}

/** A TFR with no shape could be anywhere. */
export function mayTouch(tfr: Notam, ...boxes: Bounds[]): boolean {
  return (
    !tfr.shape ||
    ringsOf(tfr)
      .map(ringBounds)
      .some((own) => boxes.some((box) => boundsOverlap(own, box)))
  );
}
