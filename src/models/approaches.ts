import type { LatLon, TrueDeg } from './geo';

/** The ARINC 424 path terminators that the FAA codes approaches with. docs/approaches.md names each. */
export const LEG_TYPES = [
  ...['IF', 'TF', 'CF', 'DF', 'AF', 'RF', 'HF', 'HM', 'PI', 'FC'],
  ...['CA', 'FA', 'VA', 'CD', 'VD', 'VR', 'CI', 'VI', 'VM'],
] as const;
export type LegType = (typeof LEG_TYPES)[number];

export const FIX_ROLES = ['IAF', 'IF', 'FAF', 'MAP'] as const;
export type FixRole = (typeof FIX_ROLES)[number];

export type Turn = 'L' | 'R';

export interface CodedFix extends LatLon {
  ident: string;
}

export interface CodedLeg {
  type: LegType;
  /** Where it ends. An FA, FC or PI leg starts there. */
  fix?: CodedFix;
  role?: FixRole;
  minFt?: number;
  maxFt?: number;
  isFlyOver?: boolean;
  turn?: Turn;
  /** A hold's is inbound, and a procedure turn's is that of its 45° leg outbound. */
  course?: TrueDeg;
  /** Its length, a procedure turn's limit, or the DME reading at which it ends. */
  nm?: number;
  minutes?: number;
  /** An arc's centre, or the navaid whose distance or radial ends the leg. */
  centre?: CodedFix;
  radial?: TrueDeg;
}

export interface ApproachLegs<Leg = CodedLeg> {
  transitions: { name: string; legs: Leg[] }[];
  /** Up to and including the missed approach point. */
  final: Leg[];
  missed: Leg[];
}

/** A row of the database's `approaches`. It has either packed legs or the reason for having none. */
export interface ApproachRow {
  /** The FAA id. */
  airport: string;
  /** As the CIFP has it: I14R, R14RY, VOR-A. */
  id: string;
  cycle: string;
  problem: string | null;
  legs: string | null;
}
