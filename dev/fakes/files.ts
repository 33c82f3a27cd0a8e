import type { FileStore } from '@/models/storage';
import type { DevWorld } from '../world';

function nullIfAbsent(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/**
 * The browser's private file system keeps a write only once its file is closed. So a package is a
 * folder with a file for each write, named by its offset, and a reload loses as little as a kill.
 */
export function createBrowserFileStore({ controls }: DevWorld): FileStore {
  const root = navigator.storage.getDirectory();

  async function piecesOf(name: string): Promise<{ file: File; size: number }[]> {
    const folder = await (await root).getDirectoryHandle(name);
    const pieces: File[] = [];
    for await (const piece of folder.values()) {
      pieces.push(await (piece as FileSystemFileHandle).getFile());
    }
    const startOf = (piece?: File): number => Number(piece?.name ?? Number.MAX_SAFE_INTEGER);
    pieces.sort((a, b) => startOf(a) - startOf(b));
    // A resumed download may start inside the piece before it.
    return pieces.map((file, at) => ({
      file,
      size: Math.min(file.size, startOf(pieces[at + 1]) - startOf(file)),
    }));
  }

  return {
    freeBytes: async () => controls.getState().freeBytes,
    sizeOf: (name) =>
      piecesOf(name).then(
        (pieces) => pieces.reduce((sum, { size }) => sum + size, 0),
        nullIfAbsent,
      ),

    async openToRead(name) {
      const whole = new Blob((await piecesOf(name)).map(({ file, size }) => file.slice(0, size)));
      return {
        read: async (offset, length) =>
          new Uint8Array(await whole.slice(offset, offset + length).arrayBuffer()),
        close: async () => undefined,
      };
    },

    async openToWrite(name) {
      if (!controls.getState().storageWritable) throw new Error('Permission denied');
      const folder = await (await root).getDirectoryHandle(name, { create: true });
      return {
        async write(offset, bytes) {
          if (bytes.length > controls.getState().freeBytes) throw new Error('The disk is full');
          const piece = await folder.getFileHandle(String(offset), { create: true });
          const stream = await piece.createWritable();
          await stream.write(bytes as Uint8Array<ArrayBuffer>);
          await stream.close();
        },
        close: async () => undefined,
      };
    },

    async remove(name) {
      await (await root).removeEntry(name, { recursive: true }).catch(nullIfAbsent);
    },

    sha256: async (bytes) =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
  };
}
