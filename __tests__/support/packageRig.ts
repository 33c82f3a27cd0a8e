import { createHash } from 'node:crypto';
import type { Manifest, PackageKind, PackageListing } from '@/models/packages';
import type { FileStore } from '@/models/storage';
import { createDataApi } from '@/native/api/dataApi';
import { listPackages } from '@/services/packages/overview';
import { createPackageService } from '@/services/packages/packageService';
import { guardKeyValues } from '@/services/saving/guardedKeyValues';
import { createTimeStore } from '@/stores/timeStore';
import { editionInEffect } from '@/utils/cycles';
import { fakeHandset, fakeNetwork, manualClock, memoryKeyValues, settle } from './fakePorts';

export const CHUNK_BYTES = 100;
export const PIECE_BYTES = 25;

export type NetworkFault = 'drop' | 'stall' | 'flipped byte' | 'sign-in page' | 'range ignored';

const sha256 = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest();
const never = () => new Promise<never>(() => {});

/** A small edition that is in effect on a day, with content of its own for each build. */
export function makeEdition(
  kind: PackageKind,
  region: string,
  day: string,
  { sizeBytes = 1000, build = 0, ...rest }: Partial<PackageListing> & { build?: number } = {},
) {
  const dates = editionInEffect(kind, Date.parse(`${day}T12:00Z`));
  const id = `${kind}-${region.replace(/\W/g, '')}-${dates.cycle}`;
  const bytes = createHash('shake256', { outputLength: sizeBytes })
    .update(id + build)
    .digest();
  const listing: PackageListing = {
    id,
    kind,
    region,
    ...dates,
    sizeBytes,
    url: id,
    format: 1,
    bounds: null,
    checksum: sha256(bytes).toString('hex'),
    chunkBytes: CHUNK_BYTES,
    chunkChecksums: Array.from({ length: Math.ceil(sizeBytes / CHUNK_BYTES) }, (_, index) =>
      sha256(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)).toString('hex'),
    ),
    ...rest,
  };
  return { listing, bytes };
}

export type TestEdition = ReturnType<typeof makeEdition>;

/** A server behind `fetch`, which counts what it sends and misbehaves when asked. */
function fakeServer(now: () => number) {
  const server = {
    editions: [] as TestEdition[],
    latestAppVersion: null as string | null,
    requests: [] as { id: string; from: number }[],
    sentBytes: 0,
    /** Set it to keep the right time while the phone's is wrong. */
    time: null as string | null,
    /** Asked before each answer. */
    answerFault: (): NetworkFault | void => {},
    /** Asked before each piece of a body. */
    pieceFault: (_offset: number): NetworkFault | void => {},
    fetch: (async (url: string, init: RequestInit) => {
      const fault = server.answerFault();
      if (fault === 'sign-in page')
        return new Response('<h1>Welcome to Hotel Wi-Fi</h1>', {
          headers: { 'content-type': 'text/html' },
        });
      const date = new Date(server.time ?? now()).toUTCString();
      if (url.endsWith('/manifest')) return Response.json(manifest(), { headers: { date } });
      const edition = server.editions.find(({ listing }) => url.endsWith(`/${listing.url}`));
      if (!edition) return new Response('', { status: 404 });
      const { bytes, listing } = edition;
      const [from, to] = new Headers(init.headers).get('range')!.match(/\d+/g)!.map(Number);
      server.requests.push({ id: listing.id, from });
      return fault === 'range ignored'
        ? new Response(body(listing.url, 0, bytes.length))
        : new Response(body(listing.url, from, to + 1), {
            status: 206,
            headers: { 'content-range': `bytes ${from}-${to}/${bytes.length}` },
          });
    }) as typeof fetch,
  };

  const manifest = (): Manifest => ({
    format: 1,
    latestAppVersion: server.latestAppVersion,
    packages: server.editions.map(({ listing }) => listing),
  });

  function body(url: string, offset: number, end: number) {
    const pull = (stream: ReadableStreamDefaultController) => {
      if (offset >= end) return stream.close();
      const fault = server.pieceFault(offset);
      if (fault === 'drop') return stream.error(new TypeError('terminated'));
      if (fault === 'stall') return never();
      const { bytes } = server.editions.find(({ listing }) => listing.url === url)!;
      const piece = Uint8Array.from(bytes.subarray(offset, Math.min(end, offset + PIECE_BYTES)));
      if (fault === 'flipped byte') piece[0] ^= 1;
      offset += piece.length;
      server.sentBytes += piece.length;
      return stream.enqueue(piece);
    };
    return new ReadableStream({ pull }, { highWaterMark: 0 });
  }

  return server;
}

/** The package service and the real HTTP client, on a phone in memory that can be killed. */
export function packageRig(startAt = '2027-01-07T18:00:00Z') {
  const server = fakeServer(() => rig.app?.clock.now() ?? Date.parse(startAt));
  const disk = new Map<string, Buffer>();
  const keyValues = memoryKeyValues();
  const freeBytes = () => rig.capacity - Buffer.concat([...disk.values()]).length;

  function launch(at: string, connection: { online: boolean; metered: boolean }) {
    const life = { killed: false };
    /** Every touch of storage is a step, at which a test may kill the app. */
    const step = () => (life.killed || rig.onStep(), !life.killed);
    const ifAlive = async <Value>(act: () => Value) => (step() ? act() : never());

    function write(name: string, offset: number, bytes: Uint8Array) {
      const held = disk.get(name)!;
      const rest = held.subarray(offset + bytes.length);
      disk.set(name, Buffer.concat([held.subarray(0, offset), bytes, rest]));
    }

    const files: FileStore = {
      freeBytes: () => ifAlive(freeBytes),
      sizeOf: (name) => ifAlive(() => disk.get(name)?.length ?? null),
      remove: (name) => ifAlive(() => void disk.delete(name)),
      sha256: async (bytes) => sha256(bytes),
      async openToRead(name) {
        rig.openFiles++;
        return {
          read: async (offset, length) => disk.get(name)!.subarray(offset, offset + length),
          close: async () => void rig.openFiles--,
        };
      },
      async openToWrite(name) {
        await ifAlive(() => disk.set(name, disk.get(name) ?? Buffer.alloc(0)));
        return {
          async write(offset, bytes) {
            // In two halves, so that a kill or a full disk can tear it.
            await ifAlive(() => write(name, offset, bytes.subarray(0, bytes.length >> 1)));
            if (freeBytes() < bytes.length / 2) throw new Error('ENOSPC');
            await ifAlive(() => write(name, offset, bytes));
          },
          close: () => ifAlive(() => {}),
        };
      },
    };

    const clock = manualClock(at);
    const ports = { clock, network: fakeNetwork(connection), handset: fakeHandset() };
    const packages = createPackageService({
      ...ports,
      files,
      time: createTimeStore(clock),
      keyValues: guardKeyValues({
        clock,
        keyValues: {
          ...keyValues,
          set: (key, value) => void (step() && keyValues.set(key, value)),
        },
      }),
      api: createDataApi('http://127.0.0.1', (...request) =>
        ports.network.current().online && !life.killed
          ? server.fetch(...request)
          : Promise.reject(new TypeError('Failed to fetch')),
      ),
    });
    return { ...ports, packages, life };
  }

  const rig = {
    server,
    disk,
    keyValues,
    capacity: 1e6,
    openFiles: 0,
    onStep: (): unknown => undefined,
    app: undefined as unknown as ReturnType<typeof launch>,
    kill: () => void (rig.app.life.killed = true),
    downloads: () => rig.app.packages.queue.getState().downloads,
    inUse: () => rig.app.packages.inUse.getState().packages,

    entries: () =>
      listPackages({
        ...rig.app.packages.catalog.getState(),
        ...rig.app.packages.installed.getState(),
        downloads: rig.downloads(),
        now: rig.app.clock.now(),
      }),

    /** Lets time pass for as long as a transfer is under way. */
    async rest() {
      const { packages, clock, life } = rig.app;
      for (
        await settle();
        packages.progress.getState().activeFile && !life.killed;
        await settle()
      ) {
        clock.advance(2000);
      }
    },

    async restart(at = new Date(rig.app.clock.now()).toISOString()) {
      rig.kill();
      rig.app = launch(at, rig.app.network.current());
      await rig.rest();
    },

    async offer(...editions: TestEdition[]) {
      server.editions = editions;
      await settle();
      await rig.app.packages.refreshCatalog();
    },

    async download(...editions: TestEdition[]) {
      void rig.app.packages.download(editions.map(({ listing }) => listing));
      await rig.rest();
    },

    async install(...editions: TestEdition[]) {
      await rig.offer(...editions);
      await rig.download(...editions);
      server.requests = [];
      server.sentBytes = 0;
    },

    /** What a screen would read of the first package of a kind. */
    async flying(kind: PackageKind) {
      const edition = rig.inUse().find((held) => held.kind === kind);
      if (!edition) return null;
      return Buffer.from(await rig.app.packages.reader(edition).read(0, 1e6));
    },
  };
  rig.app = launch(startAt, { online: true, metered: false });
  return rig;
}
