import type { AirportDetails, Frequency, FrequencyType } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { isComFrequency } from '@/utils/airband';
import { measureLeg } from '@/utils/legs';
import { holdsAtAltitude, sectorMisfit } from './sectors';

// Nearer than this to a field's middle, the airplane's side of it does not count.
const ON_THE_FIELD_NM = 0.5;
// The usual radius of a Class C surface area, inside which the tower has the airplane.
const TOWER_AREA_NM = 5;

const AIRSPACE_TYPES: FrequencyType[] = ['Class B', 'Class C'];
const APPROACH_TYPES: FrequencyType[] = [...AIRSPACE_TYPES, 'Approach/Departure', 'Approach'];

/** One use of a frequency. */
export interface Call {
  type: FrequencyType;
  mhz: number;
  /** Who answers: "Deer Valley". Empty where the source does not say. */
  station: string;
  /** Whom it is for: "RWY 14R/32L", "WEST". Empty where it is for everyone. */
  qualifier: string;
}

/** A description is "Station (qualifier)" for each use, or for an airspace its sectors alone. */
function usesOf({ type, mhz, description }: Frequency): Call[] {
  if (AIRSPACE_TYPES.includes(type)) {
    const sectors = description.split(/, (?=\d{3}-\d{3}\b)/);
    return sectors.map((qualifier) => ({ type, mhz, station: '', qualifier }));
  }
  return description.split('), ').map((use) => {
    // Stations are written in mixed case, and qualifiers in one.
    if (!/\(|[A-Z][a-z]/.test(use)) return { type, mhz, station: '', qualifier: use };
    const [, station, qualifier] = /^([^(,]*)[(,]?(.*)/.exec(use.replace(/\)$/, ''))!;
    return { type, mhz, station: station.trim(), qualifier: qualifier.trim() };
  });
}

/** Every use of these types that a civil radio can call on. */
export const callsOf = ({ frequencies }: AirportDetails, types: FrequencyType[]): Call[] =>
  frequencies
    .filter(({ type, mhz }) => types.includes(type) && isComFrequency(mhz))
    .flatMap(usesOf);

function firstCalls(airport: AirportDetails, types: FrequencyType[]): Call[] {
  return callsOf(airport, types).filter(
    ({ qualifier }) =>
      !/secondary|receives only|^FINAL/.test(qualifier) &&
      (airport.type === 'heliport' || !/\bHEL(I|S?\b)/.test(qualifier)),
  );
}

/** The costs apply in order, each breaking the ties of those before. A lone call loses its qualifier. */
function choose(calls: Call[], costs: ((call: Call) => number | boolean)[]): Call | null {
  if (calls.length <= 1) return calls.length === 0 ? null : { ...calls[0], qualifier: '' };
  return costs.reduce((left, costOf) => {
    const each = left.map((call) => Number(costOf(call)));
    return left.filter((_, index) => each[index] === Math.min(...each));
  }, calls)[0];
}

const isLaterContact = ({ qualifier }: Call): boolean => !qualifier.includes('initial contact');

/** Runways are listed longest first, and a frequency that names none serves them all. */
function runwayRank({ runways }: AirportDetails, { qualifier }: Call): number {
  const named: string[] | null = /RWY.*/.exec(qualifier)?.[0].match(/\b\d\d[LRC]?\b/g) ?? null;
  if (!named) return 0;
  const rank = runways.findIndex(({ ids }) => ids.split('/').some((id) => named.includes(id)));
  return rank < 0 ? runways.length : rank;
}

/** Whom to call at a field from a place: its tower, else its CTAF, else its UNICOM. */
export function fieldCall(airport: AirportDetails, from: LatLon | null, now: number): Call | null {
  const leg = from && measureLeg(airport, from, now);
  const side = leg && leg.nm > ON_THE_FIELD_NM ? leg.course : null;
  const common = (type: FrequencyType, mhz: number | null): Call | null =>
    mhz === null ? null : { type, mhz, station: '', qualifier: '' };
  const tower = choose(firstCalls(airport, ['Tower']), [
    ({ qualifier }) => sectorMisfit(qualifier, side),
    isLaterContact,
    (call) => runwayRank(airport, call),
    // The one that is also the CTAF is right at any hour.
    ({ mhz }) => mhz !== airport.ctafMhz,
    ({ qualifier }) => qualifier !== '',
  ]);
  return tower ?? common('CTAF', airport.ctafMhz) ?? common('UNICOM', airport.unicomMhz);
}

/** Approach for the airplane's sector, while it is outside a Class B or C field's own area. */
export function approachCall(
  airport: AirportDetails,
  from: LatLon & Pick<Position, 'altitudeFtMsl'>,
  now: number,
): Call | null {
  const { nm, course } = measureLeg(airport, from, now);
  if (nm <= TOWER_AREA_NM || !/Class [BC] airspace/.test(airport.directoryText)) return null;
  const calls = firstCalls(airport, APPROACH_TYPES);
  const chosen = choose(calls, [
    // With no altitude, the lowest sector is the one that leads to the field.
    ({ qualifier }) => !holdsAtAltitude(qualifier, from.altitudeFtMsl ?? 0),
    ({ qualifier }) => sectorMisfit(qualifier, course),
    // These are the ones that the chart prints for VFR arrivals.
    ({ mhz }) => !calls.some((same) => same.mhz === mhz && AIRSPACE_TYPES.includes(same.type)),
    isLaterContact,
  ]);
  const station = chosen?.station || calls.find((call) => call.station)?.station || '';
  return chosen && { ...chosen, type: 'Approach', station };
}
