import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writingIn } from './diskFaults';

const SCRATCH_FOLDER = /^isogon-scratch-(\d+)-/;
const DRAFT_FILE = /^\.(draft-[0-9a-f-]{36}(-journal)?|manifest-\d+\.json)$/;

const inUse = new Set<string>();
const remove = (path: string): void => rmSync(path, { recursive: true, force: true });

/** Removes the path when the work ends, however it ends. */
async function removingAfter<Outcome>(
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
  const folder = await mkdtemp(join(tmpdir(), `isogon-scratch-${process.pid}-`));
  return removingAfter(folder, () => use(folder));
}

/** Lends a hidden path in the packages folder, for a file that is renamed once it is whole. */
export function withDraft<Outcome>(
  folder: string,
  use: (path: string) => Promise<Outcome>,
): Promise<Outcome> {
  return writingIn(folder, async () => {
    await mkdir(folder, { recursive: true });
    const draft = join(folder, `.draft-${randomUUID()}`);
    return removingAfter(draft, () => use(draft));
  });
}

function hasEnded(pid: number): boolean {
  try {
    // Signal 0 only tests whether the process exists.
    return !process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Removes what is named for a process that has ended. The pattern's group is its id. */
export async function removeLeftovers(
  folder: string,
  pattern: RegExp,
  options?: { recursive: true },
): Promise<void> {
  for (const name of await readdir(folder, options)) {
    const pid = pattern.exec(name)?.[1];
    // Another user's files cannot be removed, which is no reason to stop.
    if (pid && hasEnded(Number(pid)))
      await rm(join(folder, name), { recursive: true }).catch(() => {});
  }
}

/** Removes what killed runs left. The caller must hold the lock on the packages folder. */
export async function removeAbandonedScratch(out: string): Promise<void> {
  for (const name of await readdir(out)) if (DRAFT_FILE.test(name)) remove(join(out, name));
  await removeLeftovers(tmpdir(), SCRATCH_FOLDER);
}

/** For a process that is ending with work under way. */
export function removeScratchInUse(): void {
  inUse.forEach(remove);
}
