import { FACILITY_NAMES } from '@/constants/facilityTypes';
import type { FacilityType, FrequencyType, RunwayEnd } from '@/models/airports';
import { readCsv, UNJOINED, type CsvRow } from '../csv';
import { decimalIn, idIn, numberIn, placeIn } from '../csvCells';
import { findInput, withInputs } from '../inputs';
import type { AirportRecord, FrequencyRecord, RunwayRecord } from './records';
import { surfaceInWords } from './surfaces';
import { joinPresent } from './wording';

const FACILITY_TYPES: Record<string, FacilityType | undefined> = {
  large_airport: 'airport',
  medium_airport: 'airport',
  small_airport: 'airport',
  heliport: 'heliport',
  seaplane_base: 'seaplaneBase',
  balloonport: 'balloonport',
};

// NASR is the authority in these.
const FAA_COUNTRIES = ['US', 'PR', 'VI'];

const FREQUENCY_CODES: [code: RegExp, type: FrequencyType][] = [
  [/^ATIS$/, 'ATIS'],
  [/^AWOS$/, 'AWOS'],
  [/^(CLD|CLNC DEL|DEL)$/, 'Clearance'],
  [/^(GND|GROUND)$/, 'Ground'],
  [/^(RMP|APRON)$/, 'Ramp'],
  [/^(TWR|TOWER)$/, 'Tower'],
  [/^(CTAF|ATF|MF|TFC)$/, 'CTAF'],
  [/^UNIC(OM)?$/, 'UNICOM'],
  [/^(A\/D|TML)$/, 'Approach/Departure'],
  [/^(APP|ARR)$/, 'Approach'],
  [/^DEP$/, 'Departure'],
  [/^(CNTR|ACC)$/, 'Center'],
  [/^(RDO|RADIO|RCO|FSS|AFIS)$/, 'Flight Service'],
];

const AIRPORT = [
  'id',
  'ident',
  'type',
  'name',
  'latitude_deg',
  'longitude_deg',
  'elevation_ft',
  'continent',
  'iso_country',
  'iso_region',
  'municipality',
  'scheduled_service',
  'icao_code',
  'iata_code',
  'gps_code',
  'local_code',
] as const;
const CODES = AIRPORT.filter((column) => /^(ident|continent|iso_.*|.*_code)$/.test(column));
const ENDS = ['le', 'he'] as const;
const END = ['ident', 'latitude_deg', 'longitude_deg', 'displaced_threshold_ft'] as const;
const RUNWAY = [
  ...(['airport_ref', 'length_ft', 'width_ft', 'surface', 'lighted', 'closed'] as const),
  ...ENDS.flatMap((end) => END.map((column) => `${end}_${column}` as const)),
];
const FREQUENCY = ['airport_ref', 'type', 'description', 'frequency_mhz'] as const;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

// OurAirports marks a mistaken row in its name, as in "(Duplicate)YEG", and does not remove it.
const WITHDRAWN = /^[[(](duplicate|delete|misplaced)/i;

const isSet = (flag: string): boolean => /^(1([.,]0+)?|true|yes)$/i.test(flag);

function airportOf(row: CsvRow<(typeof AIRPORT)[number]>): AirportRecord | null {
  const type = FACILITY_TYPES[row.type];
  const country = row.iso_country;
  if (!type || row.continent !== 'NA' || FAA_COUNTRIES.includes(country)) return null;
  if (WITHDRAWN.test(row.name)) return null;
  const place = placeIn(row, 'latitude_deg', 'longitude_deg');
  if (!place) throw new Error('it has no position');
  const icaoId = [row.icao_code, row.gps_code].find((code) => /^[A-Z]{4}$/.test(code)) ?? null;
  // A three-letter local code, as Mexico has, would pass for an FAA identifier.
  const ident = [row.icao_code, row.gps_code, row.local_code].find((code) => code.length === 4);
  const reportsWeather = isSet(row.scheduled_service) || /^(large|medium)/.test(row.type);
  const town = joinPresent([row.municipality, countryNames.of(country)], ', ');
  return {
    ident: (ident ?? row.ident).toUpperCase(),
    faaId: null,
    icaoId,
    weatherStationId: reportsWeather ? icaoId : null,
    aliases: [row.ident, row.iata_code, row.local_code].filter(Boolean),
    name: row.name,
    type,
    city: row.municipality || null,
    state: /^CA-([A-Z]{2})$/.exec(row.iso_region)?.[1] ?? null,
    country,
    isPublic: true,
    isOpen: true,
    isMilitary: false,
    elevationFt: numberIn(row, 'elevation_ft'),
    patternAltitudeFtMsl: null,
    fuel: null,
    directoryText: `${FACILITY_NAMES[type]} in ${town}.`,
    notes: {},
    runways: [],
    frequencies: [],
    ...place,
  };
}

function runwayOf(row: CsvRow<(typeof RUNWAY)[number]>): RunwayRecord {
  const ends = ENDS.filter((end) => row[`${end}_ident`]).map((end): RunwayEnd => ({
    // A spreadsheet saves runway 06 as 6 or 6.0.
    id: row[`${end}_ident`].replace(/[.,]0+$/, '').replace(/^\d$/, '0$&'),
    surveyed: placeIn(row, `${end}_latitude_deg`, `${end}_longitude_deg`),
    rightTraffic: null,
    displacedThresholdFt: numberIn(row, `${end}_displaced_threshold_ft`) || null,
    aids: null,
  }));
  return {
    ids: ends.map(({ id }) => id).join('/'),
    lengthFt: numberIn(row, 'length_ft') || null,
    widthFt: numberIn(row, 'width_ft') || null,
    surface: surfaceInWords(row.surface),
    condition: null,
    // Zero is also what the column holds where nobody has said.
    lighted: isSet(row.lighted) || null,
    lights: null,
    ends,
  };
}

function frequencyOf(row: CsvRow<(typeof FREQUENCY)[number]>): FrequencyRecord[] {
  const mhz = decimalIn(row, 'frequency_mhz');
  const code = row.type.toUpperCase();
  const type = FREQUENCY_CODES.find(([pattern]) => pattern.test(code))?.[1] ?? 'Other';
  const kind = code === 'MF' ? 'Mandatory frequency' : type === 'Other' && code;
  const words = row.description.toUpperCase() !== code && row.description;
  return mhz
    ? [{ type, mhz, description: joinPresent([kind, words], ', '), isSecondary: false }]
    : [];
}

/** The open fields of North America, the Caribbean included, that are outside the FAA's care. */
export function readOurAirports(path: string): Promise<AirportRecord[]> {
  return withInputs(path, async (files) => {
    function read<Column extends string>(
      table: string,
      columns: readonly Column[],
      take: (row: CsvRow<Column>) => unknown,
    ): Promise<unknown> {
      const file = findInput(files, new RegExp(`^${table}(\\..+)?\\.csv$`, 'i'));
      if (!file) throw new Error(`${path} has no ${table}.csv`);
      return readCsv(file, { columns, encoding: 'utf8', mustJoin: true }, take);
    }

    // Null for a field that is not wanted.
    const airports = new Map<number, AirportRecord | null>();
    await read('airports', AIRPORT, (row) => {
      for (const column of CODES) row[column] = row[column].toUpperCase();
      airports.set(idIn(row, 'id'), airportOf({ ...row, type: row.type.toLowerCase() }));
    });
    await read('runways', RUNWAY, (row) => {
      const airport = airports.get(idIn(row, 'airport_ref'));
      if (airport === undefined) return UNJOINED;
      return isSet(row.closed) || airport?.runways.push(runwayOf(row));
    });
    await read('airport-frequencies', FREQUENCY, (row) => {
      const airport = airports.get(idIn(row, 'airport_ref'));
      return airport === undefined ? UNJOINED : airport?.frequencies.push(...frequencyOf(row));
    });
    const wanted = [...airports.values()].filter((airport) => airport !== null);
    // Some programs take the continent "NA" for "not available", and save it as an empty cell.
    if (wanted.length === 0) throw new Error(`${path} has no open field whose continent is "NA"`);
    return wanted;
  });
}
