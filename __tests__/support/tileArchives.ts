import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PMTiles } from 'pmtiles';

/** A published tile package, read by the format's reference library. */
export function openArchive(folder: string, { url }: { url: string }) {
  const bytes = new Uint8Array(readFileSync(join(folder, url)));
  return new PMTiles({
    getKey: () => url,
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });
}
