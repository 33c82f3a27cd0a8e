import type { WaypointKind } from './airports';
import type { LatLon } from './geo';

export interface ActivePoint extends LatLon {
  label: string | null;
  /** Set when the point is one of the database's. */
  waypoint: { kind: WaypointKind; ident: string } | null;
}
