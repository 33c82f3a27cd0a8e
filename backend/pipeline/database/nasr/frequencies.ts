import type { FrequencyType } from '@/models/airports';
import { distanceNm } from '@/utils/geodesy';
import type { CsvRow } from '../../csv';
import { placeIn } from '../../csvCells';
import { addNote, type AirportRecord, type FrequencyRecord } from '../records';
import { joinPresent, titleCase } from '../wording';
import { PLACE, type NasrTables } from './tables';

const COLUMNS = [
  ...PLACE,
  'SERVICED_FACILITY',
  'SERVICED_SITE_TYPE',
  'TOWER_OR_COMM_CALL',
  'PRIMARY_APPROACH_RADIO_CALL',
  'FREQ',
  'FREQ_USE',
  'SECTORIZATION',
  'REMARK',
] as const;
type Row = CsvRow<(typeof COLUMNS)[number]>;

const LANDING_SITE = /^(AIRPORT|HELIPORT|SEAPLANE BASE|ULTRALIGHT|GLIDERPORT|BALLOONPORT)$/;
const WEATHER_SITE = /^A[SW]OS/;
const FARTHEST_OWN_STATION_NM = 5;
// Larger figures in the column are HF, in kHz.
const HIGHEST_MHZ = 400;

/** FREQ_USE is free text. The first match wins, and its group, if any, describes the frequency. */
const USES: [use: RegExp, type: FrequencyType][] = [
  [/^(.+) DP$/, 'Departure procedures'],
  [/^(.+) STAR$/, 'Arrival procedures'],
  [/^(.+) RCAG$/, 'Center'],
  [/^(.+) RCO$/, 'Flight Service'],
  [/^(?:D-)?ATIS$/, 'ATIS'],
  [/\bASOS$/, 'ASOS'],
  [/\bAWOS(?:-\w+)?$/, 'AWOS'],
  [/^CD\b|WITH GCO FREQ$/, 'Clearance'],
  [/^GND\//, 'Ground'],
  [/^RAMP CTL$/, 'Ramp'],
  [/^LCL\//, 'Tower'],
  [/^CTAF$/, 'CTAF'],
  [/^UNICOM$/, 'UNICOM'],
  [/^APCH\b.*\bDEP?\b/, 'Approach/Departure'],
  [/^APCH\//, 'Approach'],
  [/^DEP\//, 'Departure'],
  [/^CLASS B/, 'Class B'],
  [/^CLASS C/, 'Class C'],
  [/^TRSA/, 'TRSA'],
  [/^EMERG$/, 'Emergency'],
];

const QUALIFIERS: [use: RegExp, words: string][] = [
  [/\/S\b/, 'secondary'],
  [/ IC$/, 'initial contact'],
  [/PRE TAXI/, 'pre-taxi'],
  [/GCO FREQ$/, 'ground outlet, see remarks'],
];

function purposeOf(row: Row, type: FrequencyType, named: string): string {
  if (type === 'Tower' || type === 'Ground') return titleCase(row.TOWER_OR_COMM_CALL);
  if (type.startsWith('Approach')) return titleCase(row.PRIMARY_APPROACH_RADIO_CALL);
  if (type === 'Center' || type === 'Flight Service') return `${titleCase(named)} outlet`;
  if (type !== 'Other') return named;
  return row.FREQ_USE.replace(/^APT REMARK .* WITH (\w+) FREQ$/, 'See the remark on $1');
}

function frequencyOf(row: Row): FrequencyRecord | null {
  const mhz = parseFloat(row.FREQ);
  if (!(mhz > 0 && mhz <= HIGHEST_MHZ)) return null;
  const [use, type] = USES.find(([pattern]) => pattern.test(row.FREQ_USE)) ?? [null, 'Other'];
  const onlyListens = /^[\d.]+R$/.test(row.FREQ);
  const purpose = purposeOf(row, type, use?.exec(row.FREQ_USE)?.[1] ?? '');
  const detail = joinPresent(
    [
      row.SECTORIZATION,
      ...QUALIFIERS.map(([pattern, words]) => pattern.test(row.FREQ_USE) && words),
      onlyListens && 'station receives only',
    ],
    ', ',
  );
  return {
    type,
    mhz,
    description: purpose && detail ? `${purpose} (${detail})` : purpose || detail,
    isSecondary: onlyListens || /\/S\b/.test(row.FREQ_USE),
  };
}

/** Navaids and weather stations elsewhere may share an airport's identifier. */
function serves(row: Row, airport: AirportRecord): boolean {
  if (LANDING_SITE.test(row.SERVICED_SITE_TYPE)) return true;
  const station = WEATHER_SITE.test(row.SERVICED_SITE_TYPE) ? placeIn(row, ...PLACE) : null;
  return station !== null && distanceNm(station, airport) <= FARTHEST_OWN_STATION_NM;
}

export function addFrequencies(
  tables: NasrTables,
  byFaaId: Map<string, AirportRecord>,
): Promise<void> {
  return tables.read('FRQ', COLUMNS, (row) => {
    const airport = byFaaId.get(row.SERVICED_FACILITY);
    const frequency = airport && serves(row, airport) && frequencyOf(row);
    if (!frequency) return;
    airport.frequencies.push(frequency);
    if (row.REMARK) addNote(airport, 'frequencies', `${row.FREQ}: ${row.REMARK}`);
  });
}
