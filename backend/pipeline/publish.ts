import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import type { PackageListing } from '@/models/packages';
import { readManifest, updateManifest } from '../formats/manifestFile';
import { nameKey } from '../formats/nameKey';
import { withDraft } from './scratch';

const CHUNK_BYTES = 4 * 1024 * 1024;
const LONGEST_REGION = 100;

type Digests = Pick<PackageListing, 'sizeBytes' | 'checksum' | 'chunkBytes' | 'chunkChecksums'>;

/** What a writer knows of the package that it wrote. */
export type PackageFacts = Omit<PackageListing, keyof Digests | 'id' | 'url'>;

export function packageId({
  kind,
  region,
  cycle,
}: Pick<PackageFacts, 'kind' | 'region' | 'cycle'>): string {
  const words = nameKey(region);
  if (!words) throw new Error(`The region "${region}" needs a Latin letter or a digit`);
  if (words.length > LONGEST_REGION) {
    throw new Error(`A region's name can have at most ${LONGEST_REGION} letters`);
  }
  return [kind, ...words.split(' '), cycle].join('-');
}

export async function digestFile(path: string): Promise<Digests> {
  const whole = createHash('sha256');
  const chunkChecksums: string[] = [];
  let sizeBytes = 0;
  for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
    whole.update(chunk);
    chunkChecksums.push(createHash('sha256').update(chunk).digest('hex'));
    sizeBytes += chunk.length;
  }
  return { sizeBytes, checksum: whole.digest('hex'), chunkBytes: CHUNK_BYTES, chunkChecksums };
}

/**
 * Has `write` make a package at a hidden path, then names it by its content and lists it, in place
 * of any earlier build of the same edition. A failure leaves the folder as it was.
 */
export async function publishPackage(
  folder: string,
  extension: string,
  write: (path: string) => Promise<PackageFacts>,
): Promise<PackageListing> {
  // A damaged manifest stops the work before it starts.
  readManifest(folder);
  return withDraft(folder, async (draft) => {
    const facts = await write(draft);
    const digests = await digestFile(draft);
    const id = packageId(facts);
    const url = `${id}-${digests.checksum.slice(0, 12)}.${extension}`;
    const listing = { id, ...facts, url, ...digests };
    await rename(draft, join(folder, url));
    updateManifest(folder, (manifest) => ({
      ...manifest,
      packages: [...manifest.packages.filter((other) => other.id !== id), listing],
    }));
    return listing;
  });
}
