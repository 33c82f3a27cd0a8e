import { z } from 'zod';
import type { Ports } from '@/models/ports';
import type { FeedName, FeedStates } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { keyBounds } from './coarseAreas';
import { type CheckedArea, checkedAreaSchema, feedState, withArea } from './coverage';

export type AreasByFeed = Partial<Record<FeedName, CheckedArea[]>>;

/** What the answers said of each feed behind the reports, and where. */
export interface SourceAreas {
  store: Readable<AreasByFeed>;
  add(feeds: readonly FeedName[], answers: [key: string, answer: FeedStates][]): void;
}

const FORMAT = {
  key: 'weather.sources',
  version: 1,
  schema: z.record(z.string(), z.array(checkedAreaSchema)),
};

export function createSourceAreas({
  clock,
  keyValues,
}: Pick<Ports, 'clock' | 'keyValues'>): SourceAreas {
  const store = createStoredStore<AreasByFeed>(keyValues, FORMAT, {});
  return {
    store,
    add(feeds, answers) {
      const next = { ...store.getState() };
      for (const [key, answer] of answers) {
        for (const feed of feeds) {
          const area = { bounds: keyBounds(key), ...feedState(answer, feed) };
          next[feed] = withArea(next[feed] ?? [], area, clock.now());
        }
      }
      store.setState(next);
    },
  };
}
