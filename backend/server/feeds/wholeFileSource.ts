import type { Clock } from '@/models/ports';
import { confirmByAge } from './confirmation';
import type { FeedSource } from './feed';

export interface WholeFile<Entry, Item> {
  periodMs: number;
  /** The longest that the source goes without a new entry while it works. */
  quietMs: number;
  /** Set where no entries is an answer, as on a day with no storms. Otherwise it is an outage. */
  mayBeEmpty?: boolean;
  read(): Promise<Entry[]>;
  /** When an entry was observed or issued, in epoch milliseconds. NaN if it does not say. */
  timeOf(entry: Entry): number;
  /** What the feed holds from now on. */
  toItems(entries: Entry[], confirmedAt: number, held: Item[]): Item[];
}

/** A source that gives all that it has on each pull. An empty or frozen file confirms nothing. */
export function wholeFileSource<Entry, Item>(
  clock: Clock,
  { periodMs, quietMs, mayBeEmpty, read, timeOf, toItems }: WholeFile<Entry, Item>,
): FeedSource<Item> {
  return async (held) => {
    const now = clock.now();
    const entries = await read();
    const times = entries.map(timeOf).filter(Number.isFinite);
    if (times.length === 0 && (entries.length > 0 || !mayBeEmpty))
      throw new Error('The source sent no dated records');
    const { confirmedAt, problem } = confirmByAge(times, quietMs, now);
    const items = toItems(entries, confirmedAt, held.items);
    return { items, confirmedAt, problem, nextPullMs: periodMs };
  };
}
