import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { ApiError } from '@/models/apiError';
import type { PackageApi } from '@/models/packageApi';
import { PACKAGE_KINDS, type PackageKind } from '@/models/packages';
import { createPackageService } from '@/services/packages/packageService';
import { createTimeStore } from '@/stores/timeStore';
import { readManifest } from '../../backend/formats/manifestFile';
import { installPackages } from '../../dev/installPackages';
import { scratchFolder } from './commands';
import { fakeHandset, fakeNetwork, manualClock, memoryKeyValues } from './fakePorts';
import { nodeFileStore, nodeSqlReader } from './nodeStorage';

function folderPackageApi(folder: string): PackageApi {
  return {
    fetchManifest: async () => readManifest(folder),
    streamPackage({ url }, start) {
      const file = createReadStream(join(folder, url), { start, highWaterMark: 2 ** 20 });
      const pieces = file[Symbol.asyncIterator]();
      return {
        read: async () => (await pieces.next()).value ?? Promise.reject(new ApiError('notData')),
        close: () => void file.destroy(),
      };
    },
  };
}

/**
 * A phone that has downloaded today's edition of everything in a built packages folder. The result
 * holds the ports too, so it can be handed to a service's factory. Call `remove` when done.
 */
export async function installedPackages(
  builtFolder: string,
  { clock = manualClock(), kinds = PACKAGE_KINDS as readonly PackageKind[] } = {},
) {
  const phone = scratchFolder();
  const ports = {
    clock,
    time: createTimeStore(clock),
    api: folderPackageApi(builtFolder),
    files: nodeFileStore(phone.path),
    sql: nodeSqlReader(phone.path),
    keyValues: memoryKeyValues(),
    network: fakeNetwork(),
    handset: fakeHandset(),
  };
  const packages = createPackageService(ports);
  await installPackages({ packages, clock }, kinds);
  await packages.checkStorage();
  return { ...ports, packages, folder: phone.path, remove: phone.remove };
}
