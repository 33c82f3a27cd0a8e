import { writeFile } from 'node:fs/promises';
import Sqlite, { type Database } from 'better-sqlite3';
import { DATABASE_FORMAT } from '@/models/airports';
import type { PackageListing } from '@/models/packages';
import { isPaved } from '@/utils/runwaySurface';
import { latitudeBand, unitVector } from '@/utils/spatialIndex';
import { longestFirst, usableRunways } from '@/utils/usableRunways';
import { publishPackage } from '../publish';
import type { Essentials, PartContents } from './parts/part';
import { PARTS } from './parts/parts';
import type { AirportRecord, WaypointRecord } from './records';
import { ROW_COUNTS_SCHEMA, rowCountRows, type PartCounts } from './rowCounts';
import { SCHEMA } from './schema';
import { callingFrequencies, indexedWords, mergeFrequencies } from './summary';

export interface DatabaseContents extends Essentials, Pick<PartContents, 'tables'> {
  credit: string;
  counts?: PartCounts;
}

/** Fills each of a table's columns from the first of the sources that has a field of its name. */
function inserter(database: Database, table: string): (...sources: object[]) => void {
  const columns = database.prepare(`SELECT * FROM ${table}`).columns();
  const insert = database.prepare(`INSERT INTO ${table} VALUES (${columns.map(() => '?').join()})`);
  return (...sources) =>
    insert.run(
      columns.map(({ name }) => {
        const value: unknown = Reflect.get(sources.find((source) => name in source) ?? {}, name);
        return typeof value === 'boolean' ? Number(value) : (value ?? null);
      }),
    );
}

function writeAirports(database: Database, airports: AirportRecord[]): void {
  const addAirport = inserter(database, 'airports');
  const addWord = inserter(database, 'airportWords');
  const addDirectory = inserter(database, 'directory');
  const addRunway = inserter(database, 'runways');
  const addRunwayEnd = inserter(database, 'runwayEnds');
  const addFrequency = inserter(database, 'frequencies');

  // Neighbors share pages of the file, so a Nearest list reads few of them.
  const byPlace = [...airports].sort(
    (a, b) => latitudeBand(a.lat) - latitudeBand(b.lat) || a.lon - b.lon,
  );
  byPlace.forEach((airport, airportId) => {
    const [x, y, z] = unitVector(airport);
    const words = indexedWords(airport);
    const usable = usableRunways(airport);
    const frequencies = mergeFrequencies(airport.frequencies);
    const derived = {
      id: airportId,
      words: ` ${words.join(' ')}`,
      band: latitudeBand(airport.lat),
      fuel: airport.fuel?.join(),
      longestRunwayFt: usable[0]?.lengthFt,
      longestRunwaySurface: usable[0]?.surface,
      longestPavedFt: usable.find(({ surface }) => isPaved(surface))?.lengthFt,
    };
    addAirport(derived, { x, y, z }, callingFrequencies(frequencies), airport);
    addDirectory({ airportId, notes: JSON.stringify(airport.notes) }, airport);

    const isOpenToPublic = airport.isOpen && airport.isPublic;
    for (const word of words) addWord({ isOpenToPublic, word, airportId });
    frequencies.forEach((frequency, position) => addFrequency({ airportId, position }, frequency));
    [...airport.runways].sort(longestFirst).forEach((runway, index) => {
      addRunway({ airportId, position: index }, runway);
      runway.ends.forEach((end, position) =>
        addRunwayEnd({ airportId, runway: index, position }, end, end.surveyed ?? {}),
      );
    });
  });
}

function writeWaypoints(database: Database, waypoints: WaypointRecord[]): void {
  const addWaypoint = inserter(database, 'waypoints');
  const distinct = new Map(waypoints.map((point) => [`${point.ident} ${point.lon}`, point]));
  for (const point of distinct.values()) addWaypoint({ band: latitudeBand(point.lat) }, point);
}

/** Writes the aviation database as one SQLite file, and lists it in the folder's manifest. */
export function publishDatabase(out: string, contents: DatabaseContents): Promise<PackageListing> {
  return publishPackage(out, 'sqlite', async (path) => {
    const database = new Sqlite(':memory:');
    try {
      database.pragma(`user_version = ${DATABASE_FORMAT}`);
      database.exec([SCHEMA, ROW_COUNTS_SCHEMA, ...PARTS.map(({ schema }) => schema)].join('\n'));
      database.transaction(() => {
        writeAirports(database, contents.airports);
        writeWaypoints(database, contents.waypoints);
        const tables = { ...contents.tables, rowCounts: rowCountRows(contents.counts ?? {}) };
        for (const [table, rows] of Object.entries(tables)) {
          const add = inserter(database, table);
          for (const row of rows) add(row);
        }
      })();
      // Written by Node, whose errors say why a write failed where SQLite's do not.
      await writeFile(path, database.exec('VACUUM').serialize());
    } finally {
      database.close();
    }
    return {
      kind: 'database',
      region: 'Nationwide',
      ...contents.edition,
      format: DATABASE_FORMAT,
      bounds: null,
      credit: contents.credit,
    };
  });
}
