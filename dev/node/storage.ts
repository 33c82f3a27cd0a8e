import { createHash } from 'node:crypto';
import { closeSync, constants, openSync, readSync, statSync } from 'node:fs';
import { open, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import type { SqlReader } from '@/models/ports';
import type { FileStore } from '@/models/storage';

export function nodeFileStore(folder: string): FileStore {
  return {
    freeBytes: () => statfs(folder).then(({ bavail, bsize }) => bavail * bsize),
    sizeOf: async (name) => statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? null,
    async openToRead(name) {
      const file = openSync(join(folder, name), 'r');
      return {
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, readSync(file, bytes, 0, length, offset));
        },
        close: async () => closeSync(file),
      };
    },
    async openToWrite(name) {
      const file = await open(join(folder, name), constants.O_RDWR | constants.O_CREAT);
      return {
        write: async (offset, bytes) => void (await file.write(bytes, 0, bytes.length, offset)),
        close: () => file.close(),
      };
    },
    remove: (name) => rm(join(folder, name), { force: true }),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
  };
}

export function nodeSqlReader(folder: string): SqlReader {
  return {
    async open(localPath) {
      const database = new Database(join(folder, localPath), { readonly: true });
      return {
        all: async (sql, parameters = []) => database.prepare(sql).all(parameters) as never,
        close: async () => void database.close(),
      };
    },
  };
}
