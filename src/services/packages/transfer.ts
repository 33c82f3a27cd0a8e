import { RETRY_DELAYS_MS, SPACE_FACTOR, STALL_MS } from '@/constants/downloads';
import { ApiError } from '@/models/apiError';
import type { PackageApi } from '@/models/packageApi';
import type { PackageListing } from '@/models/packages';
import type { Cancel, Ports } from '@/models/ports';
import type { WritableFile } from '@/models/storage';
import { fileNameOf } from './editions';
import { formatShortfall } from './storageCheck';

export type TransferPorts = Pick<Ports, 'files' | 'clock'> & { api: PackageApi };

export interface Transfer {
  /** Resolves once the file is whole and verified. A rejection's message is fit to show. */
  done: Promise<void>;
  /** Makes `done` reject soon. What is verified stays on disk. */
  stop: Cancel;
}

class DamagedChunkError extends Error {
  constructor() {
    super('The download arrived damaged');
  }
}

function mayPass(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof DamagedChunkError;
  const { failure, status } = error;
  return failure === 'unreachable' || failure === 'timeout' || (status ?? 0) >= 500;
}

const toHex = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Fetches whatever the package's file still lacks. A chunk is verified before it is written. */
export function startTransfer(
  { api, files, clock }: TransferPorts,
  listing: PackageListing,
  onProgress: (bytes: number) => void,
): Transfer {
  const { sizeBytes, chunkBytes, chunkChecksums } = listing;
  const name = fileNameOf(listing);
  let verifiedBytes = 0;
  let stopped = false;
  let interrupt: ((reason: Error) => void) | undefined;

  // Not Promise.race: a promise that never settles would keep every result raced against it.
  function unlessInterrupted<Value>(work: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      interrupt = reject;
      if (stopped) stop();
      work.then(resolve, reject);
    });
  }

  function stop(): void {
    stopped = true;
    interrupt?.(new Error('The download was stopped'));
  }

  const nextChunkBytes = (): number => Math.min(chunkBytes, sizeBytes - verifiedBytes);

  const isNextChunk = async (bytes: Uint8Array): Promise<boolean> =>
    toHex(await files.sha256(bytes)) === chunkChecksums[verifiedBytes / chunkBytes];

  async function requireSpace(heldBytes: number): Promise<void> {
    const lacking = sizeBytes * SPACE_FACTOR - heldBytes - (await files.freeBytes());
    if (lacking > 0) throw new Error(`Not enough storage. Free ${formatShortfall(lacking)} more`);
  }

  async function explainWriteFailure(cause: unknown): Promise<never> {
    await requireSpace(verifiedBytes);
    throw new Error('Isogon could not write to storage', { cause });
  }

  async function verifyHeldChunks(): Promise<void> {
    const file = await files.openToRead(name);
    try {
      while (verifiedBytes < sizeBytes) {
        const chunk = await unlessInterrupted(file.read(verifiedBytes, nextChunkBytes()));
        if (!(await isNextChunk(chunk))) return;
        verifiedBytes += nextChunkBytes();
      }
    } finally {
      await file.close();
    }
  }

  async function fetchRest(file: WritableFile): Promise<void> {
    const stream = api.streamPackage(listing, verifiedBytes);
    const buffer = new Uint8Array(nextChunkBytes());
    let unused: Uint8Array = new Uint8Array(0);
    let heardAt = clock.monotonic();
    const stopWatching = clock.every(STALL_MS / 10, () => {
      if (clock.monotonic() - heardAt >= STALL_MS) interrupt?.(new ApiError('timeout'));
    });
    try {
      while (verifiedBytes < sizeBytes) {
        const chunk = buffer.subarray(0, nextChunkBytes());
        for (let filled = 0; filled < chunk.length;) {
          heardAt = clock.monotonic();
          if (unused.length === 0) unused = await unlessInterrupted(stream.read());
          const part = unused.subarray(0, chunk.length - filled);
          chunk.set(part, filled);
          filled += part.length;
          unused = unused.subarray(part.length);
          onProgress(verifiedBytes + filled);
        }
        if (!(await isNextChunk(chunk))) throw new DamagedChunkError();
        await file.write(verifiedBytes, chunk).catch(explainWriteFailure);
        verifiedBytes += chunk.length;
      }
    } finally {
      stopWatching();
      stream.close();
    }
  }

  async function fetchWithRetries(file: WritableFile): Promise<void> {
    let retries = 0;
    while (verifiedBytes < sizeBytes) {
      const before = verifiedBytes;
      try {
        await fetchRest(file);
      } catch (error) {
        onProgress(verifiedBytes);
        if (verifiedBytes > before) retries = 0;
        if (!mayPass(error) || retries === RETRY_DELAYS_MS.length) throw error;
        const delayMs = RETRY_DELAYS_MS[retries++];
        await unlessInterrupted(new Promise<void>((resolve) => clock.after(delayMs, resolve)));
      }
    }
  }

  async function run(): Promise<void> {
    const heldBytes = (await files.sizeOf(name)) ?? 0;
    await requireSpace(heldBytes);
    if (heldBytes > sizeBytes) await files.remove(name);
    else if (heldBytes > 0) await verifyHeldChunks();
    const file = await files.openToWrite(name).catch(explainWriteFailure);
    try {
      await fetchWithRetries(file);
    } finally {
      await file.close();
    }
  }

  return { done: run(), stop };
}
