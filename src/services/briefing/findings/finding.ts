import type { AlertLead } from '../../alerts/rule';

/** What can be found, the worst first. */
const KINDS = {
  tfr: 'warning',
  sigmet: 'warning',
  fieldClosed: 'warning',
  dangerousWeather: 'warning',
  LIFR: 'warning',
  IFR: 'warning',
  centerAdvisory: 'caution',
  urgentPirep: 'caution',
  tfrNearby: 'caution',
  airmet: 'caution',
  runwayClosed: 'caution',
  MVFR: 'caution',
  wind: 'caution',
  densityAltitude: 'caution',
  aside: 'aside',
} as const;
export type FindingKind = keyof typeof KINDS;

export interface Note {
  title: string;
  detail: string;
  leadsTo?: AlertLead;
}

export interface Finding extends Note {
  kind: FindingKind;
}

/** An `aside` is on the way, but not at that altitude or time, or not for airplanes. */
export const levelOf = ({ kind }: Finding) => KINDS[kind];

const ORDER = Object.keys(KINDS);

export const worstFirst = (a: Finding, b: Finding): number =>
  ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind);
