import Sqlite from 'better-sqlite3';
import { File } from 'expo-file-system';

// The part of expo-sqlite that the app uses, on a real SQLite.

export async function deserializeDatabaseAsync(bytes: Uint8Array) {
  const database = new Sqlite(Buffer.from(bytes));
  return {
    execAsync: async (sql) => void database.exec(sql),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(parameters),
    closeAsync: async () => void database.close(),
  };
}

/** Like the library, it opens for writing, and makes a file that is missing. */
export async function openDatabaseAsync(name: string, _options: object, folder: string) {
  const file = new File(folder, name);
  if (!file.exists) file.create();
  return deserializeDatabaseAsync(await file.bytes());
}
