import type { AirportTab } from '@/models/routes';
import { formatFeet } from '@/utils/format';
import { formatWind } from '@/utils/weather/wording';
import type { AlertLead } from '../../alerts/rule';
import { describeClosures } from '../../runways/closures';
import type { FieldBriefing } from '../fields';
import { type FieldWind, hardWind, STRONG_CROSSWIND_KT } from '../fieldWinds';
import type { Passing } from '../strip';
import { formatBothTimes, formatDensityAltitude, readingName } from '../words';
import type { Finding } from './finding';

/** This much thinner air lengthens a take-off by about a quarter. */
const THIN_AIR_FT = 2500;

export const airportLead = ({ airport }: Passing, tab: AirportTab): AlertLead => ({
  page: 'AirportInfo',
  params: { airportIdent: airport.ident, tab },
});

function closure(field: FieldBriefing): Finding | [] {
  const { airport, closed, isClosed, at } = field;
  if (!isClosed && closed.length === 0) return [];
  const some = closed.some(({ isCertain }) => isCertain) ? 'closed' : 'may be closed';
  return {
    kind: isClosed ? 'fieldClosed' : 'runwayClosed',
    title: isClosed ? `${airport.ident} is closed` : `Runway ${some} at ${airport.ident}`,
    detail: airport.isOpen
      ? `${describeClosures(closed)} around ${formatBothTimes(at)}`
      : 'The FAA lists it as closed',
    leadsTo: airportLead(field, 'notams'),
  };
}

function describeWind(
  { reading, wind, endId, crossKt }: FieldWind,
  field: Passing,
): [name: string, detail: string] {
  const told = `${readingName(reading, field)}: ${formatWind(wind)}`;
  if (crossKt < STRONG_CROSSWIND_KT) return ['Strong wind', told];
  if (!endId) return [`Up to ${crossKt} kt crosswind`, told];
  return [`${crossKt} kt crosswind`, `${told}. Least on runway ${endId}`];
}

function wind(field: FieldBriefing): Finding[] {
  const hard = hardWind(field.winds);
  const shear = field.outlook.find(({ hasWindShear }) => hasWindShear);
  const found = hard && !field.isClosed ? [describeWind(hard, field)] : [];
  if (shear) found.unshift(['Wind shear', `${readingName(shear, field)}: shear near the ground`]);
  return found.map(([name, detail]) => ({
    kind: 'wind',
    title: `${name} at ${field.airport.ident}`,
    detail,
    leadsTo: airportLead(field, 'weather'),
  }));
}

function thinAir(field: FieldBriefing): Finding | [] {
  const { airport, densityAltitudeFt: densityFt, outlook } = field;
  const { ident, elevationFt } = airport;
  if (densityFt === null || densityFt - (elevationFt ?? 0) < THIN_AIR_FT) return [];
  if (!outlook.some(({ kind }) => kind === 'observed')) return [];
  return {
    kind: 'densityAltitude',
    title: `High density altitude at ${ident}`,
    detail: `${formatDensityAltitude(densityFt)} now, on a field at ${formatFeet(elevationFt)}`,
    leadsTo: airportLead(field, 'weather'),
  };
}

/** What matters only where the airplane takes off or lands. */
export const fieldFindings = (field: FieldBriefing): Finding[] =>
  [closure(field), wind(field), thinAir(field)].flat();
