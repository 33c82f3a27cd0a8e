import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { realData } from './realData';

const FOLDER = 'feeds/nasr/2026-02-19';

export const realText = (path: string, encoding: BufferEncoding = 'latin1') =>
  gunzipSync(readFileSync(realData(path))).toString(encoding);

/** The header and the matching lines of each gzipped table in a folder, as cells, by file name. */
function cutTables(folder: string, wanted: RegExp, encoding?: BufferEncoding) {
  const isWhole = (line) => /^"?\d/.test(line) && line.split('"').length % 2 === 1;
  const tables: Record<string, string[][]> = {};
  for (const name of readdirSync(realData(folder)).filter((file) => file.endsWith('.csv.gz'))) {
    const [header, ...lines] = realText(`${folder}/${name}`, encoding).split(/\r?\n/);
    const rows = lines.filter((line) => wanted.test(line) && isWhole(line));
    if (rows.length > 0) tables[name.replace(/\..*/, '.csv')] = parse([header, ...rows].join('\n'));
  }
  return tables;
}

/** A cut of the real NASR tables, which is much quicker to build than the country. */
export function nasrCut(wanted: RegExp) {
  const tables = cutTables(FOLDER, wanted);
  // A contact's line may match by an owner's address. SITE_NO is the second cell in both tables.
  const sites = new Set(tables['APT_BASE.csv'].map((cells) => cells[1]));
  return { ...tables, 'APT_CON.csv': tables['APT_CON.csv'].filter((cells) => sites.has(cells[1])) };
}

/** Montréal, Cancún and Nassau, with their runways and frequencies. */
export const ourAirportsCut = () => cutTables('feeds/ourairports', /\b(CYUL|MMUN|MYNN)\b/, 'utf8');

/** Gives a change of rows that rewrites each cell of the matching columns. */
export const inColumn =
  (column: RegExp, change: (cell: string) => string) =>
  ([header, ...rows]: string[][]) => [
    header,
    ...rows.map((cells) =>
      cells.map((cell, at) => (column.test(header[at]) ? change(cell) : cell)),
    ),
  ];

export const csvText = (rows: string[][], end = '\n', between = ',') =>
  rows
    .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(between) + end)
    .join('');

export const latin1Csv = (...table: Parameters<typeof csvText>) =>
  Buffer.from(csvText(...table), 'latin1');

/** Each table as `save` writes it, by file name. */
export const saveTables = (tables, save) =>
  Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, save(rows, name)]));

/** Dates the tables to a cycle. Those that change only with the charts get the second day. */
export const redated = (day: string, chartDay = day) =>
  inColumn(/^EFF_DATE$/, (real) => (real === '2026/02/19' ? day : chartDay));
