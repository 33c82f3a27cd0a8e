import type { FileStore, ReadableFile } from '@/models/storage';

// iOS allows an app 256 open files, and the whole country is more packages than that.
const MOST_OPEN_FILES = 48;

interface SharedFile {
  opened: Promise<ReadableFile>;
  reads: Set<Promise<Uint8Array>>;
}

export interface OpenFiles {
  read(name: string, offset: number, length: number): Promise<Uint8Array>;
  /** Lets reads under way finish first. Never rejects. */
  close(name: string): Promise<void>;
}

/** Keeps the most recently read files open, one handle each. */
export function createOpenFiles(files: FileStore): OpenFiles {
  const shared = new Map<string, SharedFile>();

  async function close(name: string): Promise<void> {
    const file = shared.get(name);
    if (!file) return;
    shared.delete(name);
    await Promise.allSettled([...file.reads]);
    await Promise.allSettled([file.opened.then((handle) => handle.close())]);
  }

  return {
    close,
    async read(name, offset, length) {
      const file = shared.get(name) ?? { opened: files.openToRead(name), reads: new Set() };
      shared.delete(name);
      shared.set(name, file);
      if (shared.size > MOST_OPEN_FILES) void close([...shared.keys()][0]);

      const reading = file.opened.then((handle) => handle.read(offset, length));
      file.reads.add(reading);
      try {
        return await reading;
      } catch (error) {
        if (shared.get(name) === file) void close(name);
        throw error;
      } finally {
        file.reads.delete(reading);
      }
    },
  };
}
