import { createStore } from 'zustand/vanilla';
import type { InstalledPackage } from '@/models/packages';
import type { SqlValue } from '@/models/ports';
import type { Readable } from '@/stores/readable';

export interface DatabaseService {
  /** Changes when another edition takes over, which is the time to ask again. */
  store: Readable<{ edition: InstalledPackage | null }>;
  /** Rejects when no database is installed, so that missing data never reads as no rows. */
  all<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export function createDatabaseService(): DatabaseService {
  return {
    store: createStore(() => ({ edition: null })),
    all: () => Promise.reject(new Error('The aviation database is not installed')),
  };
}
