import { advisoryInk } from '@/constants/chartInks';
import type { Advisory, AdvisoryKind, Hazard } from '@/models/advisories';
import { formatLimit, formatLimits } from './noticeWording';
import { formatWhen } from './wording';

const KIND_NAMES: Record<AdvisoryKind, [name: string, code: string]> = {
  convective: ['Convective SIGMET', 'SIGMET'],
  sigmet: ['SIGMET', 'SIGMET'],
  cwa: ['Center advisory', 'CWA'],
  gairmet: ['G-AIRMET', ''],
  airmet: ['AIRMET', ''],
};

const HAZARD_NAMES: Record<Hazard, [name: string, code: string]> = {
  thunderstorms: ['Thunderstorms', 'TS'],
  ash: ['Volcanic ash', 'ASH'],
  dust: ['Dust or sand', 'DUST'],
  icing: ['Icing', 'ICE'],
  turbulence: ['Turbulence', 'TURB'],
  windShear: ['Wind shear', 'LLWS'],
  ifr: ['IFR conditions', 'IFR'],
  mountains: ['Mountains obscured', 'MTN OBSC'],
  surfaceWind: ['Strong surface wind', 'SFC WND'],
  freezingLevel: ['Freezing level', '0°C'],
};

/** What an AIRMET for these means by definition, since it comes with no altitudes. */
const GROUND_HAZARDS: Partial<Record<Hazard, string>> = {
  windShear: 'Below 2,000 ft AGL',
  ifr: 'Ceiling under 1,000 ft, or under 3 sm',
  mountains: 'Ridges and peaks hidden',
  surfaceWind: 'Sustained over 30 kt',
};

export const isAirmet = ({ kind }: Advisory): boolean => kind === 'gairmet' || kind === 'airmet';

/** AIRMETs take the color of their family: Sierra, Tango or Zulu. */
export function inkOf({ kind, hazard }: Advisory): string {
  if (kind !== 'gairmet' && kind !== 'airmet') return advisoryInk[kind];
  if (hazard === 'icing' || hazard === 'freezingLevel') return advisoryInk.ice;
  return hazard === 'ifr' || hazard === 'mountains' ? advisoryInk.cloud : advisoryInk.wind;
}

const isLayered = ({ hazard }: Advisory): boolean => hazard === 'icing' || hazard === 'turbulence';

/** "060", or "SFC". */
export const formatHundreds = (feet: number): string =>
  feet ? String(Math.round(feet / 100)).padStart(3, '0') : 'SFC';

/** "Convective SIGMET 39E". */
export const advisoryName = ({ kind, series }: Advisory): string =>
  [KIND_NAMES[kind][0], series].filter(Boolean).join(' ');

/** "Severe turbulence". */
export function hazardName(advisory: Advisory): string {
  const { hazard, text } = advisory;
  if (!hazard) return 'See the text';
  const [name] = HAZARD_NAMES[hazard];
  if (!isLayered(advisory) && hazard !== 'thunderstorms') return name;
  if (/\bSEV\b/.test(text)) return `Severe ${name.toLowerCase()}`;
  return isAirmet(advisory) ? `Moderate ${name.toLowerCase()}` : name;
}

export function formatHeights(advisory: Advisory): string {
  const { hazard, ceiling, text, shape } = advisory;
  if (shape?.type === 'LineString')
    return `At ${ceiling?.feet === 0 ? 'the ' : ''}${formatLimit(ceiling)}`;
  const defined = hazard && isAirmet(advisory) && GROUND_HAZARDS[hazard];
  if (defined) return defined;
  if (!ceiling || hazard !== 'thunderstorms') return formatLimits(advisory);
  return `Tops ${/TOPS?\s+(?:EST\s+)?ABV/.test(text) ? 'above' : 'to'} ${formatLimit(ceiling)}`;
}

export function formatHours({ kind, issuedAt, startAt, endAt }: Advisory, now: number): string {
  const [issued, start, end] = [issuedAt, startAt, endAt].map((at) =>
    formatWhen(Date.parse(at), now),
  );
  return kind === 'gairmet'
    ? `Forecast for ${start}, issued ${issued}`
    : `Valid ${start} to ${end}`;
}

/** "SIGMET TS", or "ICE 060–160", for the map. */
export function advisoryTag(advisory: Advisory): string {
  const { kind, hazard, floor, ceiling } = advisory;
  const hasLevels = floor && ceiling && (isLayered(advisory) || hazard === 'freezingLevel');
  const levels =
    hasLevels && [...new Set([floor.feet, ceiling.feet])].map(formatHundreds).join('–');
  return (
    [KIND_NAMES[kind][1], hazard && HAZARD_NAMES[hazard][1], levels].filter(Boolean).join(' ') ||
    'AIRMET'
  );
}
