import '../../support/phone';
import Sqlite from 'better-sqlite3';
import { createFileStore } from '@/native/files';
import { createSqlReader } from '@/native/sql';
import { systemClock } from '@/utils/systemClock';
import { createBrowserSqlReader } from '../../../dev/fakes/sql';
import { nodeFileStore, nodeSqlReader } from '../../../dev/node/storage';
import { scratchFolder } from '../../support/commands';

const folder = scratchFolder();
afterAll(folder.remove);
const disk = nodeFileStore(folder.path);

const DATABASE = new Sqlite(':memory:')
  .exec("CREATE TABLE fields AS SELECT 'O''Hare' AS name, 680.5 AS feet, NULL AS fuel")
  .serialize();

describe.each([
  ['the phone’s reader', createFileStore(systemClock), createSqlReader()],
  ['the dev build’s', disk, createBrowserSqlReader(disk)],
  ['the tests’ reader', disk, nodeSqlReader(folder.path)],
])('%s', (_, files, sql) => {
  beforeAll(async () => {
    const file = await files.openToWrite('fields.sqlite');
    await file.write(0, new Uint8Array(DATABASE));
    await file.close();
  });

  test('reads a file of the store, and takes a parameter as text', async () => {
    const database = await sql.open('fields.sqlite');
    const named = (name) => database.all('SELECT * FROM fields WHERE name = ?', [name]);
    expect(await named("O'Hare")).toEqual([{ name: "O'Hare", feet: 680.5, fuel: null }]);
    expect(await named("' OR 1 --")).toEqual([]);
    await database.close();
    await expect(named("O'Hare")).rejects.toBeDefined();
  });

  test('refuses a write', async () => {
    const database = await sql.open('fields.sqlite');
    await expect(database.all('DELETE FROM fields RETURNING name')).rejects.toBeDefined();
    await database.close();
  });

  test('rejects a missing file, and makes none', async () => {
    await expect(sql.open('missing.sqlite')).rejects.toBeDefined();
    expect(await files.sizeOf('missing.sqlite')).toBeNull();
  });
});
