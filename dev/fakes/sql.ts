import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase, SqlReader } from '@/models/ports';
import type { FileStore } from '@/models/storage';
import { asReadOnly } from '@/native/sql';

/** expo-sqlite's browser build cannot open our files in place, so it is given a copy in memory. */
export function createBrowserSqlReader(files: FileStore): SqlReader {
  let previous: Promise<unknown> = Promise.resolve();

  async function open(localPath: string): Promise<SqlDatabase> {
    const file = await files.openToRead(localPath);
    const bytes = await file.read(0, (await files.sizeOf(localPath)) ?? 0);
    await file.close();
    return asReadOnly(await deserializeDatabaseAsync(bytes, { useNewConnection: true }));
  }

  return {
    open(localPath) {
      // One at a time: two first calls would each start their own copy of SQLite.
      const opened = Promise.allSettled([previous]).then(() => open(localPath));
      previous = opened;
      return opened;
    },
  };
}
