import { mkdir, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { lock } from 'proper-lockfile';
import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import { writingIn } from './diskFaults';
import { removeAbandonedScratch } from './scratch';

const RETRY_MS = 250;

// The lock's library would end the process on this signal. Node ignores it, and fails the write.
process.on('SIGXFSZ', () => {});

type Unlock = () => Promise<void>;

/** Null while another run holds it. A killed run's lock lapses after a minute. */
async function tryLock(out: string): Promise<Unlock | null> {
  const isNew = await mkdir(out, { recursive: true });
  try {
    const unlock = await lock(out, {
      lockfilePath: join(out, '.lock'),
      stale: MINUTE_MS,
      update: SECOND_MS,
      onCompromised() {
        console.error(`Stopped, because the lock on ${out} was lost`);
        process.exit(1);
      },
    });
    return async () => {
      await unlock();
      // Only an empty folder goes, so a command that failed leaves none behind.
      if (isNew) await rmdir(out).catch(() => {});
    };
  } catch (error) {
    if (/^(ELOCKED|ENOENT)$/.test((error as NodeJS.ErrnoException).code ?? '')) return null;
    throw error;
  }
}

/** Waits until no other run is writing in the packages folder, then clears up after killed ones. */
export function lockOutput(out: string): Promise<Unlock> {
  return writingIn(out, async () => {
    let unlock = await tryLock(out);
    if (!unlock) console.error(`Waiting for another run to finish with ${out}`);
    while (!unlock) unlock = await sleep(RETRY_MS).then(() => tryLock(out));
    await removeAbandonedScratch(out);
    return unlock;
  });
}
