import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const inUse = new Set<string>();
const remove = (path: string): void => rmSync(path, { recursive: true, force: true });

/** Removes the path when the work ends, however it ends. */
export async function removingAfter<Outcome>(
  path: string,
  work: () => Promise<Outcome>,
): Promise<Outcome> {
  inUse.add(path);
  try {
    return await work();
  } finally {
    inUse.delete(path);
    remove(path);
  }
}

/** Lends an empty folder in the system's temporary directory. */
export async function withScratch<Outcome>(
  use: (folder: string) => Promise<Outcome>,
): Promise<Outcome> {
  const folder = await mkdtemp(join(tmpdir(), 'isogon-'));
  return removingAfter(folder, () => use(folder));
}

/** For a process that is ending with work under way. */
export function removeScratchInUse(): void {
  inUse.forEach(remove);
}
