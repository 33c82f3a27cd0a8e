import { z } from 'zod';
import type { Answer, Notam } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { groupBy } from '@/utils/groupBy';
import { type HeldNotam, heldNotamSchema, hold, isWithdrawn, withNotams } from './heldNotam';
import { type CacheNeeds, createSavedCache } from './savedCache';

const listSchema = z.object({
  /** When the whole list was last known. Null when it never was, whatever ADS-B has added. */
  checkedAt: z.number().nullable(),
  notams: z.array(heldNotamSchema),
});
export type NotamList = z.infer<typeof listSchema>;

/** By location, the least recently received first. */
export type NotamLists = ReadonlyMap<string, NotamList>;
type Entry = [location: string, list: NotamList];

export interface NotamCache {
  store: Readable<NotamLists>;
  addAnswer(locations: string[], answer: Answer<Notam>): void;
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

export function createNotamCache(needs: CacheNeeds): NotamCache {
  const { store, update, hear } = createSavedCache<NotamLists, Entry[], HeldNotam>(needs, {
    format: FORMAT,
    restore: (saved) => new Map(saved),
    toSaved: (lists) => [...lists],
    addHeard(lists, heard) {
      const entries = [...groupBy(heard, ({ location }) => location)].map(
        ([location, copies]): Entry => {
          const { checkedAt, notams } = lists.get(location) ?? UNKNOWN_LIST;
          return [location, { checkedAt, notams: withNotams(notams, copies) }];
        },
      );
      return withLists(lists, entries);
    },
  });

  return {
    store,
    hear,
    addAnswer(locations, { items, confirmedAt: feeds }) {
      const confirmedAt = feeds.notams ? Date.parse(feeds.notams) : null;
      const byLocation = groupBy(items, ({ location }) => location);
      const answered = (location: string, { checkedAt, notams } = UNKNOWN_LIST): Entry => {
        const listed = (byLocation.get(location) ?? []).map((notam) => hold(notam, confirmedAt));
        const standing = notams.filter((notam) => !isWithdrawn(notam, listed, confirmedAt));
        const latest = Math.max(checkedAt ?? 0, confirmedAt ?? 0) || null;
        return [location, { checkedAt: latest, notams: withNotams(standing, listed) }];
      };
      update((lists) =>
        withLists(
          lists,
          locations.map((location) => answered(location, lists.get(location))),
        ),
      );
    },
    cancel: (id) =>
      update((lists) => {
        const entries = [...lists]
          .filter(([, { notams }]) => notams.some((notam) => notam.id === id))
          .map(([location, list]): Entry => [
            location,
            { ...list, notams: list.notams.filter((notam) => notam.id !== id) },
          ]);
        return entries.length === 0 ? lists : withLists(lists, entries);
      }),
  };
}
