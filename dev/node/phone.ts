import { createReadStream, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiError } from '@/models/apiError';
import type { PackageApi } from '@/models/packageApi';
import { PACKAGE_KINDS, type PackageKind } from '@/models/packages';
import type { Ports } from '@/models/ports';
import { createDataApi } from '@/native/api/dataApi';
import { createServices, type Services } from '@/services/createServices';
import { readManifest } from '../../backend/formats/manifestFile';
import { createFakeDocuments } from '../fakes/documents';
import { createFakeSpeech } from '../fakes/speech';
import { installPackages } from '../installPackages';
import { nodeImageReader } from './images';
import { fakeHandset, fakeNetwork, manualClock, memoryKeyValues } from './standIns';
import { nodeFileStore, nodeSqlReader } from './storage';

export interface PhoneOptions extends Partial<Ports> {
  /** A built packages folder, which then stands in for the server's packages. */
  packagesDir?: string;
  apiUrl?: string;
  /** What to install from `packagesDir`. The default is everything. */
  kinds?: readonly PackageKind[];
}

interface PhoneStorage {
  folder: string;
  remove(): void;
}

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

/** A phone's ports in Node: temporary storage, a clock that stands still, and no GPS or radios. */
export function nodePorts({
  packagesDir,
  apiUrl,
  clock = manualClock(),
  ...given
}: Omit<PhoneOptions, 'kinds'>): Ports & PhoneStorage {
  const folder = mkdtempSync(join(tmpdir(), 'isogon-'));
  return {
    api: { ...createDataApi(apiUrl), ...(packagesDir ? folderPackageApi(packagesDir) : {}) },
    clock,
    documents: createFakeDocuments(),
    files: nodeFileStore(folder),
    handset: fakeHandset(),
    images: nodeImageReader,
    keyValues: memoryKeyValues(),
    links: [],
    location: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      watch: async () => () => {},
      watchInFlight: async () => () => {},
    },
    network: fakeNetwork(),
    speech: createFakeSpeech(clock),
    sql: nodeSqlReader(folder),
    ...given,
    folder,
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}

/** The whole app but for its screens, with a folder's packages installed. Call `remove` when done. */
export async function openPhone({
  kinds = PACKAGE_KINDS,
  ...options
}: PhoneOptions): Promise<Services & PhoneStorage> {
  const ports = nodePorts(options);
  const phone = { ...ports, ...createServices(ports) };
  try {
    if (options.packagesDir) await installPackages(phone, kinds);
    await phone.packages.checkStorage();
    return phone;
  } catch (error) {
    ports.remove();
    throw error;
  }
}
