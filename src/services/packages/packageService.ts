import { createStore } from 'zustand/vanilla';
import type { InstalledPackage } from '@/models/packages';
import type { RangeReader } from '@/models/storage';
import type { Readable } from '@/stores/readable';

export interface PackageService {
  /**
   * The one edition of each package to fly with now, known from the first render. An edition's
   * record stays the same object for as long as it is installed.
   */
  inUse: Readable<{ packages: InstalledPackage[] }>;
  /** Reads a package in place. The service opens, shares and closes the file. */
  reader(edition: InstalledPackage): RangeReader;
}

export function createPackageService(): PackageService {
  return {
    inUse: createStore(() => ({ packages: [] })),
    reader: ({ id }) => ({ read: () => Promise.reject(new Error(`${id} is not installed`)) }),
  };
}
