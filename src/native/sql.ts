import { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDatabase, SqlReader } from '@/models/ports';
import { packageFolder } from './files';

/** expo-sqlite has no flag to open a file read-only, so the connection is told to refuse writes. */
export async function asReadOnly(database: SQLiteDatabase): Promise<SqlDatabase> {
  await database.execAsync('PRAGMA query_only = ON');
  return {
    all: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export function createSqlReader(): SqlReader {
  return {
    async open(localPath) {
      const folder = packageFolder();
      // SQLite would make an empty database in its place.
      if (!new File(folder, localPath).exists) throw new Error(`${localPath} is not installed`);
      return asReadOnly(await openDatabaseAsync(localPath, { useNewConnection: true }, folder.uri));
    },
  };
}
