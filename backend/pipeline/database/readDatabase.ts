import { basename } from 'node:path';
import type { Edition } from '@/utils/cycles';
import { addForeignAirports } from './foreignAirports';
import { readNasr } from './nasr/readNasr';
import { withNasr } from './nasr/tables';
import type { DatabasePart, PartContents } from './parts/part';
import { PARTS } from './parts/parts';
import { checkNotCutShort, NASR, type PartCounts, type RowCounts } from './rowCounts';
import type { DatabaseContents } from './writeDatabase';

interface Reading {
  /** Calls `add` with the path of a part's source, or leaves the part out. A failed `add` adds nothing. */
  supply(part: DatabasePart, add: (path: string) => Promise<void>): Promise<void>;
  /** Counts that no table may fall far below. */
  usualCounts?: PartCounts[];
  /** The cycle that the tables must be of. */
  edition?: Edition;
}

function countRows({ tables, airports }: PartContents): RowCounts {
  const merged = airports && {
    airports,
    runways: airports.flatMap(({ runways }) => runways),
    frequencies: airports.flatMap(({ frequencies }) => frequencies),
  };
  const all: Record<string, object[]> = { ...tables, ...merged };
  return Object.fromEntries(Object.entries(all).map(([table, rows]) => [table, rows.length]));
}

/** Reads the essentials from NASR, then each part that is supplied. */
export function readDatabase(
  nasrPath: string,
  { supply, usualCounts = [], edition }: Reading,
): Promise<{ contents: Required<DatabaseContents>; absentTables: string[] }> {
  return withNasr(nasrPath, async (nasr, { rowCounts, absent }) => {
    const essentials = await readNasr(nasr);
    const { cycle } = essentials.edition;
    if (edition && edition.cycle !== cycle) {
      throw new Error(`${basename(nasrPath)} holds cycle ${cycle}, not ${edition.cycle}`);
    }
    for (const usual of usualCounts) checkNotCutShort(basename(nasrPath), rowCounts, usual[NASR]);
    const counts: PartCounts = { [NASR]: { ...rowCounts } };
    const contents = { ...essentials, credit: 'FAA', tables: {}, counts };

    for (const part of PARTS) {
      await supply(part, async (path) => {
        const read = await part.read(path, { ...essentials, nasr });
        const own = countRows(read);
        for (const usual of usualCounts) checkNotCutShort(basename(path), own, usual[part.name]);
        counts[part.name] = own;
        Object.assign(contents.tables, read.tables);
        if (read.airports) contents.airports = addForeignAirports(contents.airports, read.airports);
        if (part.credit) contents.credit += ` and ${part.credit}`;
      });
    }
    return { contents, absentTables: [...absent] };
  });
}
