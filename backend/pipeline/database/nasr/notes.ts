import type { NoteTopic } from '@/models/airports';
import type { CsvRow } from '../../csv';
import { addNote, type AirportRecord } from '../records';
import { capitalise, joinPresent, titleCase } from '../wording';
import type { Sites } from './facilities';
import { SITE, siteOf, type NasrTables } from './tables';

/** By the column that a remark is about. The label supplies the subject that its text leaves out. */
const REMARK_SUBJECTS: [column: RegExp, topic: NoteTopic, label?: string][] = [
  [/^LGT_SKED$/, 'lighting'],
  [/^BCN_/, 'lighting', 'Beacon'],
  [/^WIND_INDCR/, 'general', 'Wind indicator'],
  [/^SEG_CIRCLE/, 'general', 'Segmented circle'],
  [/^LNDG_FEE/, 'general', 'Fees'],
  [/^TPA$/, 'pattern'],
  [/^FUEL_TYPE$/, 'fuel'],
  [/^(MONTH|DAY|HOUR)$/, 'attendance'],
  [/^UNICOM_FREQ$/, 'frequencies', 'UNICOM'],
  [/^CTAF_FREQ$/, 'frequencies', 'CTAF'],
  [/^TRNS_STRG/, 'services', 'Parking'],
  [/_REPAIR_SER/, 'services', 'Repairs'],
  [/^SERVICE_TYPE/, 'services'],
];

const RUNWAY_SUBJECTS: [column: RegExp, label: string][] = [
  [/OBSTN|DIST_FROM_THR|CNTRLN_(OFFSET|DIR)/, 'obstruction'],
  [/MARKING/, 'markings'],
  [/VGSI/, 'glide path lights'],
  [/LGT/, 'lights'],
  [/^(SURFACE_TYPE_CODE|COND|TREATMENT_CODE)$/, 'surface'],
  [/PCN|^GROSS_WT/, 'strength'],
  [/^DISPLACED/, 'displaced threshold'],
  [/TRAFFIC_PAT/, 'pattern'],
];

// Remarks on the FAA's own paperwork.
const CLERICAL = /^(ASP_ANLYS_DTRM_CODE|FAR_PART_77_CODE|COUNTY_CODE)$|_SOURCE$|_CNT$/;

const REMARK = ['TAB_NAME', 'REF_COL_NAME', 'ELEMENT', 'REMARK'] as const;

function addRemark(airport: AirportRecord, row: CsvRow<(typeof REMARK)[number]>): void {
  const isAbout = ([column]: [RegExp, ...unknown[]]): boolean => column.test(row.REF_COL_NAME);
  if (CLERICAL.test(row.REF_COL_NAME)) return;
  if (row.TAB_NAME === 'AIRPORT_CONTACT') {
    if (airport.isPublic) addNote(airport, 'contacts', row.REMARK);
  } else if (/^(RUNWAY|ARRESTING)/.test(row.TAB_NAME)) {
    const subject = ['Runway', row.ELEMENT, RUNWAY_SUBJECTS.find(isAbout)?.[1]];
    addNote(airport, 'runways', `${joinPresent(subject, ' ')}: ${row.REMARK}`);
  } else {
    const usual = /\bTPA\b/.test(row.REMARK) ? 'pattern' : 'general';
    const [, topic = usual, label] = REMARK_SUBJECTS.find(isAbout) ?? [];
    addNote(airport, topic, joinPresent([label, row.REMARK], ': '));
  }
}

function attendanceInWords({ MONTH, DAY, HOUR }: CsvRow<'MONTH' | 'DAY' | 'HOUR'>): string {
  const days = DAY === 'ALL' ? 'DAILY' : DAY;
  return titleCase(joinPresent([MONTH !== 'ALL' && MONTH, days, HOUR], ', '), capitalise)
    .replace(/\bUna[tn]\w*/g, 'Unattended')
    .replace(/\bIrr?eg\b/g, 'Irregular')
    .replace(/\bAll$/, '24 hours')
    .replace(/\bDalgt\b/g, 'daylight')
    .replace(/\bSr\b/g, 'sunrise')
    .replace(/\bSs\b/g, 'sunset')
    .replace(/(\d{4})z/g, '$1Z');
}

const towerHoursInWords = (hours: string): string =>
  hours === '24' ? '24 hours' : hours.replace(/^\d{4}-\d{4}$/, '$& local');

/** Hours, contacts, airspace and remarks, from whichever of their tables are there. */
export async function addNotes(tables: NasrTables, sites: Sites): Promise<void> {
  async function each<const Column extends string>(
    table: string,
    columns: readonly Column[],
    take: (airport: AirportRecord, row: CsvRow<Column>) => void,
  ): Promise<void> {
    if (!tables.has(table)) return;
    await tables.read(table, [...SITE, ...columns], (row) => {
      const airport = sites.get(siteOf(row));
      if (airport) take(airport, row);
    });
  }

  await each('APT_ATT', ['MONTH', 'DAY', 'HOUR'], (airport, row) =>
    addNote(airport, 'attendance', attendanceInWords(row)),
  );
  await each('ATC_BASE', ['TWR_HRS'], (airport, row) =>
    addNote(airport, 'towerHours', towerHoursInWords(row.TWR_HRS)),
  );
  // The contact of a private field is usually somebody's home.
  await each('APT_CON', ['TITLE', 'NAME', 'PHONE_NO'], (airport, row) => {
    const contact = joinPresent([titleCase(row.NAME), row.PHONE_NO], ', ');
    if (!airport.isPublic || !contact) return;
    addNote(airport, 'contacts', `${titleCase(row.TITLE)}: ${contact}`);
  });

  const classes = ['B', 'C', 'D', 'E'] as const;
  const classColumns = classes.map((letter) => `CLASS_${letter}_AIRSPACE` as const);
  await each('CLS_ARSP', [...classColumns, 'AIRSPACE_HRS'], (airport, row) => {
    const letter = classes.find((other) => row[`CLASS_${other}_AIRSPACE`] === 'Y');
    const hours = row.AIRSPACE_HRS && ' (see remarks for hours)';
    if (letter) airport.directoryText += ` Class ${letter} airspace${hours}.`;
    addNote(airport, 'general', row.AIRSPACE_HRS);
  });
  await each('APT_RMK', REMARK, addRemark);
  await each('ATC_RMK', ['REF_COL_NAME', 'REMARK'], (airport, row) =>
    addNote(airport, row.REF_COL_NAME === 'TWR_HRS' ? 'towerHours' : 'frequencies', row.REMARK),
  );
}
