import { File } from 'node:buffer';

/** The part of a browser's private file system that the dev build uses: folders of whole files. */
export function browserStorage() {
  const folders = new Map<string, Map<string, File>>();
  const absent = () => Promise.reject(new DOMException('No such entry', 'NotFoundError'));
  const handleOf = (files: Map<string, File>) => ({
    values: () => [...files.values()].map((file) => ({ getFile: async () => file })),
    getFileHandle: async (name) => ({
      createWritable: async (parts = []) => ({
        write: async (bytes) => parts.push(Buffer.from(bytes)),
        close: async () => files.set(name, new File(parts, name)),
      }),
    }),
  });
  const root = {
    async getDirectoryHandle(name, { create = false } = {}) {
      if (create && !folders.has(name)) folders.set(name, new Map());
      return folders.has(name) ? handleOf(folders.get(name)) : absent();
    },
    removeEntry: async (name) => folders.delete(name) || absent(),
  };
  return { getDirectory: async () => root };
}
