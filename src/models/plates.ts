import type { Point } from './geo';

export type ProcedureType = 'approach' | 'departure' | 'arrival' | 'diagram' | 'other';

/** The headings of an airport's list, in the order shown. */
export const PLATE_CATEGORIES = [
  'diagram',
  'approach',
  'arrival',
  'departure',
  'obstacleDeparture',
  'takeoffMinimums',
  'alternateMinimums',
  'radarMinimums',
  'hotSpots',
  'landAndHoldShort',
  'supplement',
  'other',
] as const;
export type PlateCategory = (typeof PLATE_CATEGORIES)[number];

/** Takes (x, y) to (a·x + b·y + c, d·x + e·y + f). */
export interface Affine {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}

/** PDF points from the bottom left to (lon, lat). On an approach it can be 500 m out. */
export type GeoRef = Affine;

/** A Lambert conformal conic projection of the GRS 80 ellipsoid, in degrees. */
export interface Lambert {
  originLat: number;
  originLon: number;
  parallels: [number, number];
}

/** Where a page lies on the ground, exactly. Page positions are PDF points from the top left. */
export interface Placement {
  lambert: Lambert;
  /** From the projection's metres east and north. */
  toPage: Affine;
  /** The part of the page that is a map: an approach's plan view, or a diagram's frame. */
  outline: Point[];
  /** Boxes within the outline that show something else, or another scale. */
  insets: Point[][];
}

export interface PlatePage {
  /** Where the image lies within its package. */
  imagePath: string;
  widthPt: number;
  heightPt: number;
  /** Changes when what is drawn changes, and not with the dates in the margins. */
  revision: string;
  /** Null where no position may be shown. */
  placement: Placement | null;
}

export interface Plate {
  /** Unique in the country, and the same from one cycle or amendment to the next. */
  id: string;
  /** The FAA id. */
  airportIdent: string;
  name: string;
  procType: ProcedureType;
  category: PlateCategory;
  /** As printed, with no leading zero: "8R", "16L/R". Null for circling and the rest. */
  runway: string | null;
  /** "Orig", "Orig-A", "8A"; for a departure or an arrival, its number. */
  amendment: string | null;
  /** YYYY-MM-DD. */
  amendedOn: string | null;
  /** Continuation pages included. The library hands out no plate without any. */
  pages: PlatePage[];
  /** The index of the page to show first. Null in a file of many airports that names this one nowhere. */
  openAt: number | null;
  /** How many of the procedure's files the package lacks. A pilot must be told of any. */
  missingFiles: number;
  /** The image of the page that is shown first. */
  imagePath: string;
  /** For the page that is shown first. The app draws by `placement`, which is exact. */
  geoRef: GeoRef | null;
}

export const PLATE_PACKAGE_KINDS = ['plates', 'diagrams'] as const;
export type PlatePackageKind = (typeof PLATE_PACKAGE_KINDS)[number];
