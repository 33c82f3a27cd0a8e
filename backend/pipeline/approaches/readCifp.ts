import type { ApproachLegs, ApproachRow } from '@/models/approaches';
import { errorMessage } from '@/utils/errorMessage';
import { formatWhole } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { packLegs } from '@/utils/packedLegs';
import { findInput, readInput, withInputs } from '../inputs';
import { columns, keyOfPoint, POINT_SECTIONS, readPoint, sectionOf } from './points';
import { readLegs } from './readLegs';

const RECORD_LENGTH = 132;

function readApproach(
  records: string[],
  points: Map<string, string>,
  airport?: string,
): ApproachLegs {
  const variationDeg = airport === undefined ? undefined : readPoint(airport).variationDeg;
  if (variationDeg === undefined) throw new Error('the file gives no variation for its airport');
  const routes = groupBy(records, (record) =>
    columns(record, 20) === 'A' ? columns(record, 21, 25) : null,
  );
  const rest = readLegs(routes.get(null) ?? [], points, variationDeg);
  const final = rest.slice(0, rest.findIndex(({ role }) => role === 'MAP') + 1);
  if (!final.some(({ role }) => role === 'FAF') || !final.every(({ fix }) => fix)) {
    throw new Error('it has no final approach');
  }
  return {
    transitions: [...routes].flatMap(([name, own]) =>
      name === null ? [] : { name, legs: readLegs(own, points, variationDeg) },
    ),
    final,
    missed: rest.slice(final.length),
  };
}

/** A row for every approach. One that cannot be read has the reason in place of its legs. */
export function parseCifp(name: string, text: string): ApproachRow[] {
  const lines = text.split(/[\r\n]+/);
  const header = lines.find((line) => line.startsWith('HDR01')) ?? '';
  const [, count, cycle] = /^(\d{7})(\d{4})$/.exec(columns(header, 29, 39)) ?? [];
  if (!cycle) throw new Error(`${name} is not the FAA's CIFP: it has no HDR01 line with a cycle`);
  const records = lines.filter((line) => line[0] === 'S' && line.length >= RECORD_LENGTH);
  if (records.length < Number(count)) {
    const [held, whole] = [records.length, Number(count)].map(formatWhole);
    throw new Error(`${name} is cut short: it has ${held} of its ${whole} records`);
  }

  const sections = groupBy(records, sectionOf);
  const recordsOf = (section: string): string[] => sections.get(section) ?? [];
  // A record numbered 2 or more only continues the one before it.
  const firstRecords = (section: string, column: number): string[] =>
    recordsOf(section).filter((record) => '01'.includes(record[column - 1]));
  const points = new Map(
    POINT_SECTIONS.flatMap((section) => firstRecords(section, 22)).map((record) => [
      keyOfPoint(record),
      record,
    ]),
  );
  const airports = new Map(
    firstRecords('PA', 22).map((record) => [columns(record, 7, 10), record]),
  );
  const approaches = groupBy(firstRecords('PF', 39), (record) => columns(record, 7, 19));

  return [...approaches.values()].map((own) => {
    const ident = columns(own[0], 7, 10);
    const airport = airports.get(ident);
    const row = {
      airport: columns(airport ?? '', 14, 16) || ident,
      id: columns(own[0], 14, 19),
      cycle,
    };
    try {
      return { ...row, problem: null, legs: packLegs(readApproach(own, points, airport)) };
    } catch (error) {
      return { ...row, problem: errorMessage(error), legs: null };
    }
  });
}

export const readCifp = (path: string): Promise<ApproachRow[]> =>
  withInputs(path, async (files) => {
    const file = files.length === 1 ? files[0] : findInput(files, /^FAACIFP18/i);
    if (!file) throw new Error(`${path} has no FAACIFP18`);
    return parseCifp(file.name, new TextDecoder().decode(await readInput(file)));
  });
