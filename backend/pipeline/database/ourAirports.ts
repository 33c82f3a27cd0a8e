import { FACILITY_NAMES } from '@/constants/facilityTypes';
import type { FacilityType, FrequencyType, RunwayEnd } from '@/models/airports';
import { numberIn, placeIn, readCsv, type CsvRow } from '../csv';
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
  const reportsWeather = row.scheduled_service === 'yes' || /^(large|medium)/.test(row.type);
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
    id: row[`${end}_ident`],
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
    lighted: row.lighted === '1' || null,
    lights: null,
    ends,
  };
}

function frequencyOf(row: CsvRow<(typeof FREQUENCY)[number]>): FrequencyRecord[] {
  const mhz = numberIn(row, 'frequency_mhz');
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
      take: (row: CsvRow<Column>) => void,
    ): Promise<void> {
      const file = findInput(files, new RegExp(`^${table}(\\..+)?\\.csv$`, 'i'));
      if (!file) throw new Error(`${path} has no ${table}.csv`);
      return readCsv(file, { columns, encoding: 'utf8' }, take);
    }

    const airports = new Map<string, AirportRecord>();
    await read('airports', AIRPORT, (row) => {
      const airport = airportOf(row);
      if (airport) airports.set(row.id, airport);
    });
    await read('runways', RUNWAY, (row) => {
      if (row.closed !== '1') airports.get(row.airport_ref)?.runways.push(runwayOf(row));
    });
    await read('airport-frequencies', FREQUENCY, (row) =>
      airports.get(row.airport_ref)?.frequencies.push(...frequencyOf(row)),
    );
    return [...airports.values()];
  });
}
