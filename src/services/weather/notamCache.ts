import { z } from 'zod';
import type { Answer, Notam } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { groupBy } from '@/utils/groupBy';
import { laterOf } from '@/utils/weather/age';
import { feedState } from './coverage';
import { type HeldNotam, heldNotamSchema, hold, isWithdrawn, withNotams } from './heldNotam';
import { type CacheNeeds, createSavedCache } from './savedCache';

const listSchema = z.object({
  /** When the whole list was last known. Null when it never was, whatever ADS-B has added. */
  checkedAt: z.number().nullable(),
  /** The feed was failing at the last answer. */
  failing: z.boolean().optional(),
  notams: z.array(heldNotamSchema),
});
export type NotamList = z.infer<typeof listSchema>;

/** By location, the least recently received first. */
export type NotamLists = ReadonlyMap<string, NotamList>;
type Entry = [location: string, list: NotamList];

/** An answer, and the airports whose whole lists it holds. */
export interface AnsweredLists {
  locations: string[];
  answer: Answer<Notam>;
}

export interface NotamCache {
  store: Readable<NotamLists>;
  addAnswers(answers: AnsweredLists[]): void;
  hear(notam: HeldNotam): void;
  cancel(id: string): void;
}

export const UNKNOWN_LIST: NotamList = { checkedAt: null, notams: [] };

const FORMAT = {
  key: 'weather.notams',
  version: 1,
  schema: z.array(z.tuple([z.string(), listSchema])),
};
const MAX_NOTAMS = 2500;

/** An airport's list is kept or dropped whole. */
function withLists(held: NotamLists, entries: Entry[]): NotamLists {
  if (entries.length === 0) return held;
  const lists = new Map(held);
  for (const [location, list] of entries) {
    lists.delete(location);
    lists.set(location, list);
  }
  let room = MAX_NOTAMS;
  for (const [location, { notams }] of [...lists].reverse()) {
    if ((room -= notams.length || 1) < 0) lists.delete(location);
  }
  return lists;
}

/** The lists that an answer changes. */
function answered(lists: NotamLists, { locations, answer }: AnsweredLists, now: number): Entry[] {
  const feed = feedState(answer, 'notams');
  const { confirmedAt, failing } = feed;
  const byLocation = groupBy(answer.items, ({ location }) => location);
  return locations.flatMap((location): Entry[] => {
    const held = lists.get(location) ?? UNKNOWN_LIST;
    // An answer that was applied before is skipped, or it would restore what ADS-B has cancelled since.
    if (!failing && !held.failing && held.checkedAt === confirmedAt) return [];
    const listed = (byLocation.get(location) ?? []).map((notam) => hold(notam, confirmedAt));
    const standing = held.notams.filter((notam) => !isWithdrawn(notam, listed, feed, now));
    const checkedAt = laterOf(held.checkedAt ?? 0, confirmedAt ?? 0, now) || null;
    return [[location, { checkedAt, failing, notams: withNotams(standing, listed, now) }]];
  });
}

export function createNotamCache(needs: CacheNeeds): NotamCache {
  const { clock } = needs;
  const { store, update, hear } = createSavedCache<NotamLists, Entry[], HeldNotam>(needs, {
    format: FORMAT,
    restore: (saved) => new Map(saved),
    toSaved: (lists) => [...lists],
    addHeard(lists, heard) {
      const entries = [...groupBy(heard, ({ location }) => location)].map(
        ([location, copies]): Entry => {
          const list = lists.get(location) ?? UNKNOWN_LIST;
          return [location, { ...list, notams: withNotams(list.notams, copies, clock.now()) }];
        },
      );
      return withLists(lists, entries);
    },
  });

  return {
    store,
    hear,
    addAnswers: (answers) =>
      update((lists) =>
        withLists(
          lists,
          answers.flatMap((answer) => answered(lists, answer, clock.now())),
        ),
      ),
    cancel: (id) =>
      update((lists) => {
        const entries = [...lists]
          .filter(([, { notams }]) => notams.some((notam) => notam.id === id))
          .map(([location, list]): Entry => [
            location,
            { ...list, notams: list.notams.filter((notam) => notam.id !== id) },
          ]);
        return withLists(lists, entries);
      }),
  };
}
