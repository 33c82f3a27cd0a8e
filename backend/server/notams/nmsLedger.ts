import { z } from 'zod';
import { errorMessage } from '@/utils/errorMessage';
import { cachePath, type FeedContext } from '../feeds/feed';
import { loadSnapshot, saveSnapshot } from '../feeds/snapshotFile';

const pullsSchema = z.object({
  pulledAt: z.number(),
  bulkAt: z.number(),
  /** What the last bulk pull gave, until its file is downloaded. */
  link: z.string().optional(),
});
export type Pulls = z.infer<typeof pullsSchema>;

/** When the FAA was last asked. It is saved before each request, so that a crash forgets none. */
export interface NmsLedger {
  /** `guess` takes the place of a damaged file. */
  load(guess: Pulls): Promise<Pulls>;
  save(pulls: Pulls): Promise<Pulls>;
}

export function createNmsLedger({ settings, log }: FeedContext): NmsLedger {
  const path = cachePath(settings, 'notam-pulls.jsonl');

  async function save(pulls: Pulls): Promise<Pulls> {
    await saveSnapshot(path, { items: [pulls], confirmedAt: null });
    return pulls;
  }

  return {
    save,
    async load(guess) {
      try {
        return (await loadSnapshot(path, pullsSchema)).items[0] ?? { pulledAt: 0, bulkAt: 0 };
      } catch (error) {
        log?.(`notams: ${errorMessage(error)}`);
        return save(guess);
      }
    },
  };
}
