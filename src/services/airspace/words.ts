import { AIRSPACE_KIND_NAMES, AIRSPACE_LAYER_NAMES } from '@/constants/airspace';
import {
  AIRSPACE_KINDS,
  type AirspaceKind,
  type AirspaceLayer,
  type AirspaceVolume,
  type Limit,
} from '@/models/airspace';
import { formatWhole } from '@/utils/format';
import type { AirspaceState } from './airspaceService';
import { isSurface } from './stack';

const PART_TIME: AirspaceKind[] = ['restricted', 'moa', 'warning', 'danger', 'alert'];

export function limitWords(limit: Limit): string {
  const { feet, datum } = limit;
  if (feet === null) return 'unlimited';
  if (isSurface(limit)) return 'surface';
  if (datum === 'flightLevel') return `FL${feet / 100}`;
  return datum === 'agl' ? `${formatWhole(feet)} AGL` : formatWhole(feet);
}

export function limitsWords({ kind, floor, ceiling }: AirspaceVolume): string {
  if (kind === 'classE' && ceiling.feet === null) {
    return `from ${isSurface(floor) ? 'the surface' : limitWords(floor)}`;
  }
  const from = `${floor.isIncluded ? '' : 'above '}${limitWords(floor)}`;
  return `${from} to ${ceiling.isIncluded ? '' : 'below '}${limitWords(ceiling)}`;
}

/** A class goes by its letter, and any other area by its own name. */
export const shortName = ({ kind, title }: AirspaceVolume): string =>
  /^(class|modeC)/.test(kind) ? AIRSPACE_KIND_NAMES[kind] : title;

/** "Class B 3,000 to 10,000" */
export const shelfWords = (shelf: AirspaceVolume): string =>
  `${shortName(shelf)} ${limitsWords(shelf)}`;

export function hoursWords({ hours }: AirspaceVolume): string {
  if (hours === null) return 'Hours: see the Chart Supplement';
  return /^CONT(INUOUS)?$/i.test(hours) ? 'Continuous' : hours;
}

/** Whichever of its kind and its own name `shortName` leaves out. */
export function otherName(shelf: AirspaceVolume): string | null {
  if (shelf.kind === 'moa' || shelf.kind === 'modeC') return null;
  return shortName(shelf) === shelf.title ? AIRSPACE_KIND_NAMES[shelf.kind] : shelf.title;
}

/** Names for a kind in a tight place, the fullest first: "Restricted", "R". */
export function kindLabels({ kind, title }: AirspaceVolume): string[] {
  if (kind === 'specialRules') return [/FRZ|SFRA/.exec(title)?.[0] ?? 'Rules'];
  const name = AIRSPACE_KIND_NAMES[kind].replace(' area', '');
  if (/^[A-Z]-\d/.test(title)) return [name, title, title[0]];
  return [name, name.replace('Class ', '')[0]];
}

/** "Class D to 2,500 · Class B 3,000 to 10,000". What outranks the rest is never left to "+1". */
export function stackSummary(stack: AirspaceVolume[]): string {
  const rankOf = ({ kind }: AirspaceVolume): number => AIRSPACE_KINDS.indexOf(kind);
  const gravest = [...stack].sort((a, b) => rankOf(a) - rankOf(b)).slice(0, 2);
  const named = stack
    .filter((shelf) => gravest.includes(shelf))
    .map((shelf) => shelfWords(shelf).replace(/surface |below /g, ''));
  return [...named, ...(stack.length > 2 ? [`+${stack.length - 2}`] : [])].join(' · ');
}

export const NOT_IN_THE_DATA =
  'Not in this data: National Security Areas, TFRs, Class A, and Class E above the surface.';

export function cautionsFor(
  stack: AirspaceVolume[],
  isAbroad: boolean,
  missing: AirspaceLayer[],
): string[] {
  const partTime = new Set(stack.filter(({ kind }) => PART_TIME.includes(kind)).map(shortName));
  return [
    partTime.size > 0 &&
      `The data does not say whether ${[...partTime].join(' or ')} is active. Ask ATC or Flight Service.`,
    isAbroad && 'Airspace outside the United States is unknown.',
    ...missing.map((layer) => `This database has no ${AIRSPACE_LAYER_NAMES[layer]}.`),
  ].filter((caution) => caution !== false);
}

export function unknownWords({ status }: AirspaceState): string {
  if (status === 'noDatabase') return 'Airspace unknown. Download the database.';
  if (status === 'absent') return 'Airspace unknown. Update the database.';
  return 'Airspace unknown. The database could not be read.';
}
