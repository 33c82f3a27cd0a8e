import type { LatLon } from './geo';

/** The version of the database file's layout. */
export const DATABASE_FORMAT = 1;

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
  /** As filed. Only in `AirportDetails` has it been checked against the remarks. */
  patternAltitudeFtMsl: number | null;
  /** Null where the source does not say. */
  fuel: string[] | null;
}

/** A field with what a list shows of it. */
export interface AirportListing extends Airport {
  isMilitary: boolean;
  /** Of the runways that suit its type: a landplane field's water lanes and helipads do not count. */
  longestRunwayFt: number | null;
  longestRunwaySurface: string | null;
  /** Any one of the tower's. Show `fieldCall`, which chooses the one for the pilot. */
  towerMhz: number | null;
  ctafMhz: number | null;
  unicomMhz: number | null;
}

export interface RunwayEnd {
  id: string;
  surveyed: LatLon | null;
  rightTraffic: boolean | null;
  displacedThresholdFt: number | null;
  /** Approach and visual aids: "ILS, PAPI, REIL". */
  aids: string | null;
}

export interface Runway {
  airportIdent: string;
  ids: string;
  lengthFt: number | null;
  widthFt: number | null;
  /** In words: "Asphalt", "Turf/gravel". */
  surface: string | null;
  condition: string | null;
  lighted: boolean | null;
  /** In words: "Medium intensity". */
  lights: string | null;
  ends: RunwayEnd[];
}

/** In the order in which a flight uses them. */
export const FREQUENCY_TYPES = [
  'ATIS',
  'ASOS',
  'AWOS',
  'Clearance',
  'Ground',
  'Ramp',
  'Tower',
  'CTAF',
  'UNICOM',
  'Approach/Departure',
  'Departure',
  'Approach',
  'Center',
  'Class B',
  'Class C',
  'TRSA',
  'Flight Service',
  'Emergency',
  'Departure procedures',
  'Arrival procedures',
  'Other',
] as const;
export type FrequencyType = (typeof FREQUENCY_TYPES)[number];

export interface Frequency {
  airportIdent: string;
  type: FrequencyType;
  /** The sector, runway or purpose. Often empty. */
  description: string;
  mhz: number;
}

export type NoteTopic =
  | 'attendance'
  | 'towerHours'
  | 'lighting'
  | 'pattern'
  | 'fuel'
  | 'services'
  | 'contacts'
  | 'runways'
  | 'frequencies'
  | 'general';

export type AirportNotes = Partial<Record<NoteTopic, string[]>>;

export interface AirportDetails extends AirportListing {
  directoryText: string;
  notes: AirportNotes;
  runways: Runway[];
  frequencies: Frequency[];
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

/** A navaid or a fix, with what a list shows of it. */
export interface WaypointListing extends Waypoint {
  state: string | null;
  /** As tuned: MHz, or kHz for an NDB. */
  frequency: number | null;
}
