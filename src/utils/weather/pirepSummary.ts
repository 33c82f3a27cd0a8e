import { dotted, formatFeet } from '../format';
import type { Pirep } from './pirep';

/** What a PIREP's symbol shows. Severity runs from 0, for none found, to 3 for severe. */
export interface PirepMark {
  hazard: 'turbulence' | 'icing' | 'windShear' | 'other';
  severity: number;
}

const FIELD_NAMES = { TB: 'Turbulence', IC: 'Icing', SK: 'Sky', WX: 'Weather' };
const PHASES: Partial<Record<string, string>> = { DURC: 'In the climb', DURD: 'In the descent' };

const WIND_SHEAR = /(?<!NO |NEG )\b(?:LLWS|WS|WIND ?SHEAR)\b/;
/** The form has no field for these, so pilots put them in the remarks. */
const REMARKED_HAZARDS: [RegExp, string][] = [
  [WIND_SHEAR, 'Wind shear'],
  [/\b(?:UDDF?S|UP AND DOWN ?DRAFTS)\b/, 'Up and downdrafts'],
  [/\bUP ?DRAFTS?\b/, 'Updraft'],
  [/\bDOWN ?DRAFTS?\b/, 'Downdraft'],
  [/\b(?:MTW|(?:MTN|MOUNTAIN) WAVE)\b/, 'Mountain wave'],
  [/\bMICROBURST\b/, 'Microburst'],
  [/\bHAIL\b/, 'Hail'],
  [/\bTORNADO\b/, 'Tornado'],
  [/\bFUNNEL CLOUD\b/, 'Funnel cloud'],
  [/\bWATERSPOUT\b/, 'Waterspout'],
];

const BANDS_FT = {
  all: [0, Infinity],
  low: [0, 10_000],
  middle: [10_000, 18_000],
  high: [18_000, Infinity],
};

/** Hundreds of feet, though some are written in feet. */
export function pirepAltitudeFt({ fields: { FL = '' } }: Pirep): number | null {
  return /^\d{3,5}$/.test(FL) ? Number(FL) * (FL.length === 3 ? 100 : 1) : null;
}

/** "6,000 ft · B738". */
export function pirepTitle(pirep: Pirep): string {
  const feet = pirepAltitudeFt(pirep);
  const where =
    feet === null ? (PHASES[pirep.fields.FL ?? ''] ?? 'Pilot report') : formatFeet(feet);
  return dotted(where, pirep.fields.TP);
}

/** A hazard in the remarks comes first. An urgent report's remarks are given whatever they say. */
export function pirepSummary({ isUrgent, fields }: Pirep): string {
  const { RM: remarks = '' } = fields;
  const worded = REMARKED_HAZARDS.reduce((text, [code, name]) => text.replace(code, name), remarks);
  const findings = Object.entries(FIELD_NAMES).flatMap(([code, name]) =>
    fields[code] ? `${name} ${fields[code]}` : [],
  );
  if (worded !== remarks) findings.unshift(worded);
  else if (isUrgent && remarks) findings.push(remarks);
  return findings.join(' · ');
}

/** The worst word counts. A finding with no word for its strength is taken as light. */
function severityOf(finding: string | undefined): number {
  if (!finding) return -1;
  if (/\b(?:SEV|SVR|EXTRE?M|HVY|HEAVY)/.test(finding)) return 3;
  if (/\b(?:MOD|MDT)/.test(finding)) return 2;
  const isNone =
    /^(?:NEG|NIL|NO\b|NONE|SMOOTH|SMTH)/.test(finding) &&
    !/\b(?:LGT|LIGHT|LT|TRACE)\b/.test(finding);
  return isNone ? 0 : 1;
}

export function pirepMark({ isUrgent, fields }: Pirep): PirepMark {
  const [icing, turbulence] = [fields.IC, fields.TB].map(severityOf);
  const severity = Math.max(icing, turbulence);
  if (severity < 3 && WIND_SHEAR.test(fields.RM ?? '')) return { hazard: 'windShear', severity: 2 };
  if (severity < (isUrgent ? 1 : 0)) return { hazard: 'other', severity: 0 };
  return { hazard: icing >= turbulence ? 'icing' : 'turbulence', severity };
}

/** By its own level and any layer that it tells of. One that gives no altitude is in every band. */
export function isInBand(pirep: Pirep, band: keyof typeof BANDS_FT): boolean {
  const { FL, TB, IC, SK } = pirep.fields;
  const told = [FL, TB, IC, SK].join(' ');
  const levels = (told.match(/(?<!\d)\d{3}(?!\d)/g) ?? []).map((level) => Number(level) * 100);
  const heights = [...levels, pirepAltitudeFt(pirep)].filter((feet) => feet !== null);
  if (heights.length === 0) return true;
  const [low, high] = BANDS_FT[band];
  const lowest = /\b(?:BLO|BLW|BELOW)/.test(told) ? 0 : Math.min(...heights);
  return lowest <= high && Math.max(...heights) >= low;
}
