import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import type { Clock } from '@/models/ports';
import type { FileStore } from '@/models/storage';
import { keepOutOfBackups } from './backup';

/** Not in the cache folder, which the system may empty on the night before a flight. */
export const packageFolder = (): Directory => new Directory(Paths.document, 'packages');

// Anything longer than an index entry is a tile or a page.
const QUICK_READ_BYTES = 4096;

/**
 * Reads and digests are synchronous, so a run of them would hold up fixes and touches, and hand a
 * whole screen of tiles to one frame to decode. A phone's shortest timer waits for the next frame.
 * Out of sight there are no frames to wait for.
 */
async function nextFrame(clock: Clock): Promise<void> {
  if (AppState.currentState !== 'background')
    await new Promise<void>((resolve) => clock.after(0, resolve));
}

export function createFileStore(clock: Clock): FileStore {
  const folder = packageFolder();
  const fileOf = (name: string): File => new File(folder, name);
  keepOutOfBackups(folder).catch(console.warn);

  return {
    freeBytes: async () => Paths.availableDiskSpace,

    async sizeOf(name) {
      const file = fileOf(name);
      return file.exists ? file.size : null;
    },

    async openToRead(name) {
      const handle = fileOf(name).open(FileMode.ReadOnly);
      return {
        async read(offset, length) {
          handle.offset = offset;
          const bytes = handle.readBytes(length);
          if (length > QUICK_READ_BYTES) await nextFrame(clock);
          return bytes;
        },
        close: async () => handle.close(),
      };
    },

    async openToWrite(name) {
      const file = fileOf(name);
      if (!file.exists) file.create({ intermediates: true });
      const handle = file.open(FileMode.ReadWrite);
      return {
        async write(offset, bytes) {
          handle.offset = offset;
          handle.writeBytes(bytes);
        },
        close: async () => handle.close(),
      };
    },

    async remove(name) {
      const file = fileOf(name);
      if (file.exists) file.delete();
    },

    async sha256(bytes) {
      await nextFrame(clock);
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
      return new Uint8Array(hash);
    },
  };
}
