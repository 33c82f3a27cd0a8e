import type { LatLon } from './geo';

export interface PublishedPoint extends LatLon {
  ident: string;
  kind: 'navaid' | 'fix';
}

/** A point of an airway, and the segment from it to the next. */
export interface AirwayPoint extends PublishedPoint {
  /** At a `gap` the airway does not run on, as at its last point. Charts zigzag an `unusable` one. */
  onward: 'open' | 'unusable' | 'gap';
  /** The minimum en route altitude toward the next point, and back from it. Null where unpublished. */
  meaFt: number | null;
  reverseMeaFt: number | null;
}

/** Several may share a name, as V2 does in Hawaii and on the mainland. */
export interface Airway {
  name: string;
  points: AirwayPoint[];
}

/** A published departure or arrival. Every path is listed from the airport outward, for both kinds. */
export interface TerminalRoute<Point = PublishedPoint> {
  /** As filed: SUMMA2. */
  name: string;
  kind: 'departure' | 'arrival';
  airports: string[];
  /** `serves` has "SEA/16L" for one runway and "SEA" for all. Empty means every airport. */
  bodies: { serves: string[]; path: Point[] }[];
  transitions: Point[][];
}

export interface PreferredRoute {
  /** The FAA's code: L, H, TEC and so on. */
  type: string;
  /** Without the two airports. */
  text: string;
  /** These are as the FAA words them, and often empty. */
  altitude: string;
  aircraft: string;
  hours: string;
  direction: string;
  area: string;
}

/** How the database holds points, as JSON. */
export type PackedPoint = [ident: string, isNavaid: 0 | 1, lat: number, lon: number];
export type PackedAirwayPoint = [
  ...PackedPoint,
  onward: number,
  meaFt: number | null,
  reverseMeaFt?: number | null,
];
/** A packed `onward` is an index into this. */
export const ONWARD: AirwayPoint['onward'][] = ['open', 'unusable', 'gap'];
