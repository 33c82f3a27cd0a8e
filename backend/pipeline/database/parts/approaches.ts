import { readCifp } from '../../approaches/readCifp';
import { cifpUrl } from '../../build/sourceUrls';
import type { DatabasePart } from './part';

export const approachesPart: DatabasePart = {
  name: 'Coded approaches',
  schema: `
CREATE TABLE approaches (airport TEXT NOT NULL, id TEXT NOT NULL, cycle TEXT NOT NULL, problem TEXT, legs TEXT);
CREATE INDEX approachesByAirport ON approaches (airport, id);`,
  source: {
    option: 'cifp',
    help: "the FAA's Coded Instrument Flight Procedures",
    fetch: (sources, edition) => sources.fetch(cifpUrl(edition), edition),
  },
  // October 2026.
  nationalCounts: { approaches: 10_171 },
  async read(path, { edition, airports }) {
    const rows = await readCifp(path);
    for (const { airport, id, problem } of rows) {
      if (problem) console.error(`Approach ${id} at ${airport} is refused: ${problem}`);
    }
    const cycle = rows.at(0)?.cycle ?? edition.cycle;
    if (cycle !== edition.cycle) {
      console.error(
        `The CIFP is of cycle ${cycle} and NASR of ${edition.cycle}. Only plates of ${cycle} will offer its legs`,
      );
    }
    // The file has no room for an FAA id of four characters, so some fields have only their ICAO id.
    const idents = new Map(airports.map(({ icaoId, ident }) => [icaoId, ident]));
    const approaches = rows.map((row) => ({
      ...row,
      airport: idents.get(row.airport) ?? row.airport,
    }));
    return { tables: { approaches } };
  },
};
