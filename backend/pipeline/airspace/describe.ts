import type { AirspaceVolume, Limit } from '@/models/airspace';
import { titleCase } from '../database/wording';
import { OUTLYING_CLASS, type AirspaceFeature, type Fields } from './features';

export type VolumeFacts = Omit<AirspaceVolume, 'id' | 'bounds'>;

const NO_ALTITUDE = -9998;

/** Their published names run to a sentence. A stricter zone inside one is an airspace of its own. */
const SPECIAL_RULES: [name: RegExp, title: string, agency?: string][] = [
  [/DC FRZ/, 'Washington FRZ', 'POTOMAC APPROACH'],
  [/DC SFRA/, 'Washington SFRA', 'POTOMAC APPROACH'],
  [/GRAND CANYON.*FFZ/, 'Grand Canyon Flight-Free Zone'],
  [/GRAND CANYON/, 'Grand Canyon SFRA'],
  [/LUKE AFB/, 'Luke Special Air Traffic Rule', 'LUKE APPROACH'],
  [/VALPARAISO/, 'Valparaiso Terminal Area', 'EGLIN APPROACH'],
  [/ANCHORAGE/, 'Anchorage Terminal Area'],
  [/KETCHIKAN/, 'Ketchikan Traffic Rule'],
  [/NIAGARA FALLS/, 'Niagara Falls SFRA'],
  [/HUDSON RIVER/, 'Hudson and East River SFRA'],
  [/PEARSON FIELD/, 'Pearson Field SFRA'],
];

function limitOf(fields: Fields, end: 'LOWER' | 'UPPER'): Limit {
  const [value, unit] = [fields[`${end}_VAL`], fields[`${end}_UOM`]];
  const isIncluded = !fields[`${end}_DESC`]?.endsWith('NI');
  if (value === NO_ALTITUDE) {
    return end === 'UPPER'
      ? { feet: null, datum: 'msl', isIncluded }
      : { feet: 0, datum: 'agl', isIncluded };
  }
  if (unit === 'FL') return { feet: value * 100, datum: 'flightLevel', isIncluded };
  if (unit !== 'FT') throw new Error(`${fields.NAME} has a limit in an unknown unit, ${unit}`);
  return { feet: value, datum: fields[`${end}_CODE`] === 'SFC' ? 'agl' : 'msl', isIncluded };
}

function titleOf(name: string): string {
  if (/^\S*\d\S*$/.test(name)) return name;
  return titleCase(name.replace(OUTLYING_CLASS, '$2 CLASS $1').replace(/(CLASS [DE])\d/, '$1'))
    .replace(/\bMoa\b/, 'MOA')
    .replace(/Mode C$/, 'Mode C Veil');
}

function hoursOf({ TIMESOFUSE, WKHR_CODE, WKHR_RMK }: Fields): string | null {
  if (WKHR_CODE === 'H24') return 'CONTINUOUS';
  return WKHR_CODE === 'RMK' ? WKHR_RMK : TIMESOFUSE;
}

/** All that a row says of itself. Its airports, their hours and the frequency are in NASR. */
export function describe({ kind, properties: fields }: AirspaceFeature): VolumeFacts {
  const { NAME: name, IDENT, SECTOR, TIMESOFUSE, EXCLUSION, CONT_AGENT, REMARKS } = fields;
  const [, title = titleOf(name.trim()), agency = CONT_AGENT] =
    SPECIAL_RULES.find(([known]) => kind === 'specialRules' && known.test(`${name} ${SECTOR}`)) ??
    [];
  return {
    // Names repeat: two airports have a "TACOMA CLASS D".
    airspaceKey: `${kind} ${IDENT ?? title}`,
    kind,
    name,
    title,
    floor: limitOf(fields, 'LOWER'),
    ceiling: limitOf(fields, 'UPPER'),
    // Class airspace has EXCLUSION on ordinary shelves too, so that alone makes no pocket.
    isPocket: EXCLUSION === 1 && TIMESOFUSE !== null,
    hours: hoursOf(fields),
    remarks: REMARKS,
    airportIdents: [],
    agency,
    agencyMhz: null,
  };
}
