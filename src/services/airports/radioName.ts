import type { AirportDetails } from '@/models/airports';
import { callsOf } from './calling';

const MOST_WORDS = 3;

const SPOKEN: Record<string, string> = {
  exec: 'Executive',
  fld: 'Field',
  intcntl: 'Intercontinental',
  intl: 'International',
  meml: 'Memorial',
  muni: 'Municipal',
  ntl: 'National',
  rgnl: 'Regional',
  trml: 'Terminal',
};
const CONTRACTION = new RegExp(`\\b(${Object.keys(SPOKEN).join('|')})\\b`, 'gi');
const UNSPOKEN_ENDING = /( (Municipal|Regional|International|National|Memorial|Airport))+$/;

export const spellOut = (name: string): string =>
  name
    .replace(CONTRACTION, (word) => SPOKEN[word.toLowerCase()])
    .replace(/\bMc /g, 'Mc')
    .replace(/^O (?=[A-Z][a-z])/, "O'");

// Outside the FAA's tables a tower's description is free text, and may be its hours.
function towerName(airport: AirportDetails): string | undefined {
  if (airport.faaId === null) return undefined;
  const named = callsOf(airport, ['Tower']).find(({ station }) => station);
  return named?.station.replace(/ (Tower|Twr)$/i, '');
}

/** "Pittsburgh/Butler Rgnl" is Butler. A public field with a long name goes by its town's. */
function shortName({ name, city, isPublic, type }: AirportDetails): string {
  const towns = city ? spellOut(city).split('/') : [];
  const names = spellOut(name)
    .split(/ ?[/()] ?/)
    .filter(Boolean);
  const local = names.filter((each) => towns.some((town) => each.includes(town))).pop();
  const short = (local ?? names[0]).replace(UNSPOKEN_ENDING, '');
  const isUnwieldy = short.split(/[ -]+/).length > MOST_WORDS || (!local && names.length > 2);
  return isUnwieldy && isPublic && type === 'airport' ? (towns.pop() ?? short) : short;
}

/** What a field is called on the radio: its tower's name, or else its own, cut short. */
export const radioName = (airport: AirportDetails): string =>
  spellOut(towerName(airport) ?? shortName(airport));
