import { createStore } from 'zustand/vanilla';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { formatBytes } from '@/utils/format';

const PROBE_FILE = 'write-probe';

/** Null until it is known. */
export interface StorageState {
  writable: boolean | null;
  freeBytes: number | null;
}

export interface StorageCheck {
  store: Readable<StorageState>;
  check(): Promise<void>;
}

/** Rounded up to two figures, so that freeing the amount named is always enough. */
export function formatShortfall(bytes: number): string {
  const step = 10 ** (Math.floor(Math.log10(bytes)) - 1);
  return formatBytes(Math.ceil(bytes / step) * step);
}

/** Neither system prompts for an app's own folder, so a trial write stands for the permission. */
export function createStorageCheck({
  files,
  handset,
}: Pick<Ports, 'files' | 'handset'>): StorageCheck {
  const store = createStore<StorageState>(() => ({ writable: null, freeBytes: null }));
  let checking = Promise.resolve();

  async function writeProbe(): Promise<void> {
    const file = await files.openToWrite(PROBE_FILE);
    await file.write(0, new Uint8Array(1)).finally(() => file.close());
    await files.remove(PROBE_FILE);
  }

  async function measure(): Promise<void> {
    const [probe, free] = await Promise.allSettled([writeProbe(), files.freeBytes()]);
    store.setState({
      writable: probe.status === 'fulfilled',
      freeBytes: free.status === 'fulfilled' ? free.value : null,
    });
  }

  const check = (): Promise<void> => (checking = checking.then(measure));

  void check();
  handset.onForegroundChange((inForeground) => void (inForeground && check()));
  return { store, check };
}
