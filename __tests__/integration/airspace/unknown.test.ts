import Sqlite from 'better-sqlite3';
import { createStore } from 'zustand/vanilla';
import { createAirspaceService } from '@/services/airspace/airspaceService';
import { airspaceTables, volumeRecord } from '../../../backend/pipeline/airspace/airspaceTables';
import { featureSchema } from '../../../backend/pipeline/airspace/features';
import { airspacePart } from '../../../backend/pipeline/database/parts/airspace';
import { airspaceRow } from '../../support/airspaceRows';

const INSIDE = { lat: 40.2, lon: -99.8 };
const ALSO_INSIDE = { lat: 40.8, lon: -99.2 };

/** With one shelf, and only the class layer. */
async function databaseOf(NAME) {
  const sqlite = new Sqlite(':memory:').exec(airspacePart.schema);
  const shelf = volumeRecord({ ...featureSchema.parse(airspaceRow({ NAME })), kind: 'classB' });
  const nasr = { has: () => false, read: async () => {} };
  const tables = await airspaceTables([shelf], ['class'], { nasr, airports: [] });
  for (const [table, [row]] of Object.entries(tables)) {
    const columns = Object.keys(row);
    sqlite
      .prepare(`INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`)
      .run(...Object.values(row));
  }
  return sqlite;
}

function phoneWith(edition) {
  const store = createStore(() => ({ edition }));
  const read = jest.fn(async (work) => {
    const sqlite = store.getState().edition;
    return work(async (sql, values = []) => sqlite.prepare(sql).all(...values));
  });
  const airspace = createAirspaceService({ database: { store, read } });
  return { airspace, read, install: (next) => store.setState({ edition: next }) };
}

test.each([
  ['no database', () => null, 'noDatabase'],
  ['a database with no such tables, as in release 1.0', () => new Sqlite(':memory:'), 'absent'],
  ['one published without it', () => new Sqlite(':memory:').exec(airspacePart.schema), 'absent'],
])('airspace is unknown with %s, until an update brings it', async (_, open, status) => {
  const { airspace, install } = phoneWith(open());
  expect(await airspace.at(INSIDE)).toBeNull();
  expect(await airspace.along([INSIDE, ALSO_INSIDE])).toBeNull();
  expect(airspace.store.getState().status).toBe(status);

  install(await databaseOf('NEW'));
  expect(await airspace.at(INSIDE)).toMatchObject([{ name: 'NEW' }]);
  expect(await airspace.at({ lat: 0, lon: 0 })).toEqual([]);
  expect(airspace.store.getState()).toMatchObject({
    status: 'ready',
    missing: ['specialUse', 'specialRules'],
  });
});

test('a read that fails is unknown, not empty, and is tried again', async () => {
  const { airspace, read } = phoneWith(await databaseOf('OLD'));
  await airspace.at(INSIDE);
  read.mockRejectedValueOnce(new Error('disk I/O error'));
  expect(await airspace.at(ALSO_INSIDE)).toBeNull();
  expect(airspace.store.getState().status).toBe('unreadable');
  expect(await airspace.at(ALSO_INSIDE)).toHaveLength(1);
  expect(airspace.store.getState().status).toBe('ready');
});

test('a question that an update overtakes is answered from the new edition', async () => {
  const [{ airspace, install }, next] = [
    phoneWith(await databaseOf('OLD')),
    await databaseOf('NEW'),
  ];
  await airspace.at(INSIDE);
  const asked = airspace.at(ALSO_INSIDE);
  install(next);
  expect(await asked).toMatchObject([{ name: 'NEW' }]);
  expect(await airspace.at(INSIDE)).toMatchObject([{ name: 'NEW' }]);
});
