import { FACILITY_NAMES } from '@/constants/facilityTypes';
import type { CsvRow } from '../../csv';
import { addNote, type AirportRecord } from '../records';
import { capitalise, joinPresent, titleCase } from '../wording';

export const DIRECTORY_COLUMNS = [
  'STATE_NAME',
  'DIST_CITY_TO_AIRPORT',
  'DIRECTION_CODE',
  'CHART_NAME',
  'ARTCC_NAME',
  'FSS_NAME',
  'TWR_TYPE_CODE',
  'LNDG_FEE_FLAG',
  'CUST_FLAG',
  'LGT_SKED',
  'BCN_LGT_SKED',
  'BCN_LENS_COLOR',
  'WIND_INDCR_FLAG',
  'AIRFRAME_REPAIR_SER_CODE',
  'PWR_PLANT_REPAIR_SER',
  'BOTTLED_OXY_TYPE',
  'TRNS_STRG_HGR_FLAG',
  'TRNS_STRG_TIE_FLAG',
  'OTHER_SERVICES',
] as const;
type Row = CsvRow<(typeof DIRECTORY_COLUMNS)[number]>;

const SERVICES: Record<string, string | undefined> = {
  AFRT: 'air freight',
  AGRI: 'crop dusting',
  AMB: 'air ambulance',
  AVNCS: 'avionics',
  BCHGR: 'beaching gear',
  CARGO: 'cargo handling',
  CHTR: 'charter',
  GLD: 'gliders',
  INSTR: 'instruction',
  PAJA: 'parachute jumping',
  RNTL: 'rental',
  SALES: 'aircraft sales',
  SURV: 'aerial survey',
  TOW: 'glider towing',
};

const BEACONS: Record<string, string | undefined> = {
  WG: 'White and green',
  WY: 'White and yellow',
  WGY: 'White, green and yellow',
  SWG: 'Split white and green',
  W: 'White',
  Y: 'Yellow',
  G: 'Green',
};

function whereabouts({ city, state, country }: AirportRecord, row: Row): string {
  const town = joinPresent([city, titleCase(row.STATE_NAME) || state || country], ', ');
  const isOutOfTown = Number(row.DIST_CITY_TO_AIRPORT) > 0 && row.DIRECTION_CODE;
  return isOutOfTown
    ? `${row.DIST_CITY_TO_AIRPORT} nm ${row.DIRECTION_CODE} of ${town}`
    : `at ${town}`;
}

/** NASR has no directory text, so a paragraph is composed from its columns. */
export function describeFacility(airport: AirportRecord, row: Row): string {
  const { isOpen, isPublic, isMilitary, type } = airport;
  const use = isPublic ? 'Public' : isMilitary ? 'Military' : 'Private';
  const hasTower = row.TWR_TYPE_CODE.startsWith('ATCT');
  const served = joinPresent(
    [
      row.CHART_NAME && `${titleCase(row.CHART_NAME)} sectional`,
      isPublic && row.ARTCC_NAME && `${titleCase(row.ARTCC_NAME)} Center`,
      isPublic && row.FSS_NAME && `${titleCase(row.FSS_NAME)} Flight Service`,
    ],
    ', ',
  );
  return joinPresent(
    [
      !isOpen && 'Closed.',
      `${use} ${FACILITY_NAMES[type].toLowerCase()} ${whereabouts(airport, row)}.`,
      isOpen && !isPublic && 'Permission required.',
      hasTower ? 'Control tower.' : isPublic && airport.country === 'US' && 'No control tower.',
      row.LNDG_FEE_FLAG === 'Y' && 'Landing fee.',
      row.CUST_FLAG === 'Y' && 'Airport of entry.',
      served && `${served}.`,
    ],
    ' ',
  );
}

export function noteAmenities(airport: AirportRecord, row: Row): void {
  const offered = (code: string): boolean => code !== '' && code !== 'NONE';
  const services = [
    row.TRNS_STRG_TIE_FLAG === 'Y' && 'tiedowns',
    row.TRNS_STRG_HGR_FLAG === 'Y' && 'hangars',
    offered(row.AIRFRAME_REPAIR_SER_CODE) && `${row.AIRFRAME_REPAIR_SER_CODE} airframe repair`,
    offered(row.PWR_PLANT_REPAIR_SER) && `${row.PWR_PLANT_REPAIR_SER} engine repair`,
    offered(row.BOTTLED_OXY_TYPE) && 'oxygen',
    ...row.OTHER_SERVICES.split(',').map((code) => SERVICES[code] ?? code),
  ];
  addNote(airport, 'services', capitalise(joinPresent(services, ', ')));

  const beacon = BEACONS[row.BCN_LENS_COLOR];
  const beaconHours = row.BCN_LGT_SKED === 'SS-SR' ? ', sunset to sunrise' : '';
  const lighting = [
    row.LGT_SKED === 'SS-SR' && 'Lit from sunset to sunrise.',
    beacon && `${beacon} beacon${beaconHours}.`,
    row.WIND_INDCR_FLAG === 'Y-L' && 'Lit wind indicator.',
  ];
  addNote(airport, 'lighting', joinPresent(lighting, ' '));
}
