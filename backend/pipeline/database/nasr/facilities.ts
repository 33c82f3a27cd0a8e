import type { FacilityType } from '@/models/airports';
import { formatFeet } from '@/utils/format';
import type { CsvRow } from '../../csv';
import { numberIn } from '../../csvCells';
import { addNote, type AirportRecord } from '../records';
import { titleCase } from '../wording';
import { describeFacility, DIRECTORY_COLUMNS, noteAmenities } from './directory';
import { PLACE, placeOf, SITE, siteOf, type NasrTables } from './tables';

export type Sites = Map<string, AirportRecord>;

const FACILITY_TYPES: Record<string, FacilityType | undefined> = {
  A: 'airport',
  B: 'balloonport',
  C: 'seaplaneBase',
  G: 'gliderport',
  H: 'heliport',
  U: 'ultralight',
};
const MILITARY_OWNERS = ['MA', 'MN', 'MR', 'CG'];
const HIGHEST_USUAL_PATTERN_FT_AGL = 1500;

const COLUMNS = [
  ...SITE,
  ...PLACE,
  ...DIRECTORY_COLUMNS,
  'EFF_DATE',
  'ARPT_ID',
  'ICAO_ID',
  'ARPT_NAME',
  'CITY',
  'STATE_CODE',
  'COUNTRY_CODE',
  'OWNERSHIP_TYPE_CODE',
  'FACILITY_USE_CODE',
  'ARPT_STATUS',
  'ELEV',
  'TPA',
  'FUEL_TYPES',
] as const;
type Row = CsvRow<(typeof COLUMNS)[number]>;

/** "A1+" is Jet A-1+, and "J8" is JP-8. */
const fuelInWords = (code: string): string =>
  code
    .trim()
    .replace(/^A(1?)/, (_, one: string) => (one ? 'Jet A-1' : 'Jet A'))
    .replace(/^J(?=\d)/, 'JP-')
    .replace(/^J$/, 'Jet')
    .replace('MOGAS', 'Mogas');

/** TPA is defined as height above the field, but some fields have filed an altitude there. */
function setPattern(airport: AirportRecord, patternFt: number): void {
  const { elevationFt } = airport;
  if (elevationFt === null || patternFt > Math.max(HIGHEST_USUAL_PATTERN_FT_AGL, elevationFt)) {
    addNote(airport, 'pattern', `Listed as ${formatFeet(patternFt)}, which may be MSL or AGL.`);
  } else {
    airport.patternAltitudeFtMsl = elevationFt + patternFt;
  }
}

function facilityOf(row: Row): AirportRecord {
  const type = FACILITY_TYPES[row.SITE_TYPE_CODE];
  if (!type) throw new Error(`SITE_TYPE_CODE "${row.SITE_TYPE_CODE}" is not known`);
  if (!/^[A-Z0-9]{2,4}$/.test(row.ARPT_ID)) {
    throw new Error(`ARPT_ID "${row.ARPT_ID}" is not an identifier`);
  }
  const elevationFt = numberIn(row, 'ELEV');
  const airport: AirportRecord = {
    ident: row.ARPT_ID,
    faaId: row.ARPT_ID,
    icaoId: row.ICAO_ID || null,
    weatherStationId: null,
    aliases: [],
    name: titleCase(row.ARPT_NAME),
    type,
    city: titleCase(row.CITY) || null,
    state: row.STATE_CODE || null,
    country: row.COUNTRY_CODE,
    isPublic: row.FACILITY_USE_CODE === 'PU',
    isOpen: row.ARPT_STATUS === 'O',
    isMilitary: MILITARY_OWNERS.includes(row.OWNERSHIP_TYPE_CODE),
    elevationFt: elevationFt === null ? null : Math.round(elevationFt),
    patternAltitudeFtMsl: null,
    fuel: row.FUEL_TYPES.split(',').filter(Boolean).map(fuelInWords),
    directoryText: '',
    notes: {},
    runways: [],
    frequencies: [],
    ...placeOf(row),
  };
  const patternFt = numberIn(row, 'TPA');
  if (patternFt) setPattern(airport, patternFt);
  airport.directoryText = describeFacility(airport, row);
  noteAmenities(airport, row);
  return airport;
}

/** Every landing facility by its site, and the day on which the tables take effect. */
export async function readFacilities(
  tables: NasrTables,
): Promise<{ sites: Sites; effectiveDay: string }> {
  const sites: Sites = new Map();
  const idents = new Set<string>();
  let effectiveDay = '';
  await tables.read('APT_BASE', COLUMNS, (row) => {
    if (idents.has(row.ARPT_ID)) throw new Error(`${row.ARPT_ID} is listed twice`);
    idents.add(row.ARPT_ID);
    sites.set(siteOf(row), facilityOf(row));
    effectiveDay ||= row.EFF_DATE;
  });
  return { sites, effectiveDay };
}
