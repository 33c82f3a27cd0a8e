import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MANIFEST_FORMAT, manifestSchema, type Manifest } from '@/models/packages';

export const manifestPath = (folder: string): string => join(folder, 'manifest.json');

export function readManifest(folder: string): Manifest {
  const path = manifestPath(folder);
  if (!existsSync(path)) return { format: MANIFEST_FORMAT, latestAppVersion: null, packages: [] };
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (cause) {
    throw new Error(`${path} is not an Isogon manifest`, { cause });
  }
}

/** Synchronous, so that packages which finish together cannot overwrite each other's entries. */
export function updateManifest(folder: string, change: (manifest: Manifest) => Manifest): void {
  const draft = join(folder, `.manifest-${process.pid}.json`);
  writeFileSync(draft, JSON.stringify(manifestSchema.parse(change(readManifest(folder)))));
  renameSync(draft, manifestPath(folder));
}
