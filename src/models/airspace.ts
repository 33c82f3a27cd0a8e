import type { Bounds } from './geo';

/** In the order that one outranks another. */
export const AIRSPACE_KINDS = [
  'prohibited',
  'restricted',
  'specialRules',
  'classB',
  'classC',
  'classD',
  'moa',
  'warning',
  'danger',
  'alert',
  'classE',
  'modeC',
] as const;
export type AirspaceKind = (typeof AIRSPACE_KINDS)[number];

/** The FAA publishes these apart, so a database can have one without another. */
export const AIRSPACE_LAYERS = ['class', 'specialUse', 'specialRules'] as const;
export type AirspaceLayer = (typeof AIRSPACE_LAYERS)[number];

export interface Limit {
  /** A flight level times 100. Null for a ceiling that is unlimited or, in Class E, not stated. */
  feet: number | null;
  /** The surface is 0 ft `agl`. */
  datum: 'msl' | 'agl' | 'flightLevel';
  /** False for "to but not including" and "above but not including". */
  isIncluded: boolean;
}

/** One outline with one floor and one ceiling, such as a shelf. Those of one airspace may overlap. */
export interface AirspaceVolume {
  /** Within one edition of the database. */
  id: number;
  /** Shared by all the shelves of one airspace, in every edition. */
  airspaceKey: string;
  kind: AirspaceKind;
  /** As the FAA gives it: "SEATTLE CLASS B". */
  name: string;
  /** As it is shown: "Seattle Class B", "R-6703A", "DC FRZ". */
  title: string;
  floor: Limit;
  ceiling: Limit;
  /** A pocket in a special-use area, such as round an airfield, with the limits that remain there. */
  isPocket: boolean;
  /** As published. Null where none are. */
  hours: string | null;
  remarks: string | null;
  /** The airports that a class is built round. Their frequencies are the ones to call. */
  airportIdents: string[];
  /** Who controls any other kind, and their nearest outlet: "Seattle Center". */
  agency: string | null;
  agencyMhz: number | null;
  /** Never crosses 180°. */
  bounds: Bounds;
}

/** Longitude, latitude, longitude... ending where it began. Edges are straight in those degrees. */
export type FlatRing = number[];

export interface OutlinedVolume extends AirspaceVolume {
  /** Outer rings and holes alike: fill by the even-odd rule. */
  rings: FlatRing[];
}

/** A stretch of a path that is over, under or in a volume, measured from the path's start. */
export interface AirspaceCrossing {
  volume: OutlinedVolume;
  fromNm: number;
  toNm: number;
}
