import type { LatLon } from './geo';

export type FacilityType =
  'airport' | 'heliport' | 'seaplaneBase' | 'ultralight' | 'gliderport' | 'balloonport';

/** One field's identifiers, which often differ: LIH, PHLI and PHLI; 42J, none and K42J. */
export interface AirportIds {
  /** Unique in the database: the FAA id where there is one. */
  ident: string;
  faaId: string | null;
  icaoId: string | null;
  weatherStationId: string | null;
}

export interface Airport extends AirportIds, LatLon {
  name: string;
  type: FacilityType;
  city: string | null;
  /** Two-letter postal code. */
  state: string | null;
  country: string;
  isPublic: boolean;
  isOpen: boolean;
  elevationFt: number | null;
  patternAltitudeFtMsl: number | null;
  /** Null where the source does not say. */
  fuel: string[] | null;
}

export interface RunwayEnd {
  id: string;
  surveyed: LatLon | null;
  rightTraffic: boolean | null;
}

export interface Runway {
  airportIdent: string;
  ids: string;
  lengthFt: number | null;
  widthFt: number | null;
  surface: string | null;
  lighted: boolean | null;
  ends: RunwayEnd[];
}

export interface Frequency {
  airportIdent: string;
  type: string;
  description: string;
  mhz: number;
}

export interface AirportDetails extends Airport {
  directoryText: string;
  runways: Runway[];
  frequencies: Frequency[];
  /** The frequency on which to call the field: its tower, else its CTAF. */
  contact: Frequency | null;
}

export type WaypointKind = 'airport' | 'navaid' | 'visualWaypoint' | 'fix';

/** Any named point of the database. */
export interface Waypoint extends LatLon {
  kind: WaypointKind;
  ident: string;
  name: string | null;
  /** A FacilityType for an airport; "VORTAC", "NDB" and so on for a navaid. */
  type: string | null;
  /** False for a private or closed field. */
  isPublic: boolean;
  /** A VOR's declared variation, east positive. */
  stationVariationDeg: number | null;
}
