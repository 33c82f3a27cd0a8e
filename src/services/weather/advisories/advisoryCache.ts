import { z } from 'zod';
import { type Advisory, advisorySchema, KIND_FEEDS } from '@/models/advisories';
import { ADVISORY_FEEDS, type AdvisoryFeed, type Answer } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { laterOf } from '@/utils/weather/age';
import { WORLD } from '../coarseAreas';
import { type CheckedArea, checkedAreaSchema, feedState, withArea } from '../coverage';
import { type CacheNeeds, createSavedCache } from '../savedCache';

const stateSchema = z.object({
  advisories: z.array(advisorySchema),
  /** When each was last heard of, by id. It is apart so that a repeat redraws nothing. */
  confirmedAt: z.record(z.string(), z.number()),
  areas: z.record(z.enum(ADVISORY_FEEDS), z.array(checkedAreaSchema)),
});
export type AdvisoryState = z.infer<typeof stateSchema>;

/** An advisory, or an area for which a ground station's whole list has arrived. */
type Heard = Advisory | { feed: AdvisoryFeed; area: CheckedArea };

export interface AdvisoryCache {
  store: Readable<AdvisoryState>;
  addAnswer(answer: Answer<Advisory>): void;
  hear(item: Heard): void;
  cancel(id: string): void;
}

const FORMAT = { key: 'weather.advisories', version: 1, schema: stateSchema };
const NOTHING: AdvisoryState = {
  advisories: [],
  confirmedAt: {},
  areas: { sigmets: [], cwas: [], gairmets: [] },
};

/** Several times the country's. Those that end first go first. */
const MAX_ADVISORIES = 800;

function withList(state: AdvisoryState, list: Advisory[]): AdvisoryState {
  const isSame =
    list.length === state.advisories.length &&
    list.every((one, index) => one === state.advisories[index]);
  if (isSame) return state;
  const advisories = [...list]
    .sort((a, b) => Date.parse(b.endAt) - Date.parse(a.endAt))
    .slice(0, MAX_ADVISORIES);
  const confirmedAt = Object.fromEntries(advisories.map(({ id }) => [id, state.confirmedAt[id]]));
  return { ...state, advisories, confirmedAt };
}

/** The later issue, with an outline if either has one, since ADS-B sends that apart from the text. */
function merged(held: Advisory | undefined, copy: Advisory): Advisory {
  if (!held || (copy.shape && !held.shape)) return copy;
  if (copy.issuedAt > held.issuedAt) return copy.shape ? copy : { ...copy, shape: held.shape };
  if (copy.issuedAt < held.issuedAt || !copy.shape) return held;
  if (copy.source !== held.source) return copy.source === 'internet' ? copy : held;
  return String(pointsOf(copy)) === String(pointsOf(held)) ? held : copy;
}

function withReceived(
  state: AdvisoryState,
  received: [Advisory, confirmedAt: number][],
  now: number,
): AdvisoryState {
  const byId = new Map(state.advisories.map((advisory) => [advisory.id, advisory]));
  const confirmedAt = { ...state.confirmedAt };
  for (const [copy, at] of received) {
    byId.set(copy.id, merged(byId.get(copy.id), copy));
    confirmedAt[copy.id] = laterOf(confirmedAt[copy.id] ?? 0, at, now);
  }
  return withList({ ...state, confirmedAt }, [...byId.values()]);
}

function withChecked(
  state: AdvisoryState,
  feed: AdvisoryFeed,
  area: CheckedArea,
  now: number,
): AdvisoryState {
  return { ...state, areas: { ...state.areas, [feed]: withArea(state.areas[feed], area, now) } };
}

/** ADS-B carries more kinds of SIGMET than the internet's list, which replaces only its own. */
function withAnswer(
  state: AdvisoryState,
  feed: AdvisoryFeed,
  answer: Answer<Advisory>,
  now: number,
): AdvisoryState {
  const { confirmedAt, failing } = feedState(answer, feed);
  const isReplaced = ({ kind, source }: Advisory): boolean =>
    !failing && source === 'internet' && KIND_FEEDS[kind] === feed;
  const endedByBothClocks = ({ endAt }: Advisory): boolean =>
    Date.parse(endAt) <= Math.min(confirmedAt ?? 0, now);
  const standing = state.advisories.filter((one) => !isReplaced(one) && !endedByBothClocks(one));
  const listed = answer.items
    .filter(({ kind }) => KIND_FEEDS[kind] === feed)
    .map((advisory): [Advisory, number] => [
      advisory,
      confirmedAt ?? Date.parse(advisory.issuedAt),
    ]);
  const received = withReceived(withList(state, standing), listed, now);
  return withChecked(received, feed, { bounds: WORLD, confirmedAt, failing }, now);
}

export function createAdvisoryCache(needs: CacheNeeds): AdvisoryCache {
  const { clock } = needs;
  const { store, update, hear } = createSavedCache<AdvisoryState, AdvisoryState, Heard>(needs, {
    format: FORMAT,
    restore: (saved) => saved ?? NOTHING,
    toSaved: (state) => state,
    addHeard(state, heard) {
      const now = clock.now();
      const advisories = heard.flatMap((item): [Advisory, number][] =>
        'id' in item ? [[item, now]] : [],
      );
      return heard.reduce(
        (next, item) => ('area' in item ? withChecked(next, item.feed, item.area, now) : next),
        withReceived(state, advisories, now),
      );
    },
  });

  return {
    store,
    hear,
    addAnswer: (answer) =>
      update((state) =>
        ADVISORY_FEEDS.reduce((next, feed) => withAnswer(next, feed, answer, clock.now()), state),
      ),
    cancel: (id) =>
      update((state) =>
        withList(
          state,
          state.advisories.filter((advisory) => advisory.id !== id),
        ),
      ),
  };
}
