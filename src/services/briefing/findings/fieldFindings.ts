import type { AirportTab } from '@/models/routes';
import { formatFeet } from '@/utils/format';
import { formatWind } from '@/utils/weather/wording';
import type { AlertLead } from '../../alerts/rule';
import { describeClosures } from '../../runways/closures';
import type { FieldBriefing, FieldWind } from '../fields';
import type { Passing } from '../strip';
import { formatBothTimes, readingName } from '../words';
import type { Finding } from './finding';

/** Most trainers are demonstrated to 15 or 17 kt. */
export const STRONG_CROSSWIND_KT = 12;
const STRONG_WIND_KT = 25;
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

const describeWind = ({ reading, wind }: FieldWind): string =>
  `${readingName(reading)}: ${formatWind(wind)}`;

function wind(field: FieldBriefing): Finding[] {
  const { airport, winds, outlook, isClosed } = field;
  const found = (what: string, detail: string): Finding => ({
    kind: 'wind',
    title: `${what} at ${airport.ident}`,
    detail,
    leadsTo: airportLead(field, 'weather'),
  });
  const across = !isClosed && winds.find(({ crossKt }) => crossKt >= STRONG_CROSSWIND_KT);
  const strong = winds.find((one) => (one.wind.gustKt ?? one.wind.speedKt) >= STRONG_WIND_KT);
  const shear = outlook.find(({ hasWindShear }) => hasWindShear);
  const findings = shear ? [found('Wind shear', `${readingName(shear)}: low-level shear`)] : [];
  if (across && across.endId) {
    const detail = `${describeWind(across)}. The best open runway is ${across.endId}`;
    findings.push(found(`${across.crossKt} kt crosswind`, detail));
  } else if (across) {
    findings.push(found(`Up to ${across.crossKt} kt crosswind`, describeWind(across)));
  } else if (strong) findings.push(found('Strong wind', describeWind(strong)));
  return findings;
}

/** To the nearest hundred, which is all that a whole-degree temperature can tell. */
export const formatDensityAltitude = (feet: number | null): string =>
  formatFeet(feet && Math.round(feet / 100) * 100).replace('-', '−');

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
