import { z } from 'zod';
import type { Bounds } from '@/models/geo';
import type { Answer, Notam } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { mayTouch } from '@/utils/weather/tfrAreas';
import { type CheckedArea, checkedAreaSchema, feedState, withArea } from './coverage';
import {
  hasEndedByBoth,
  type HeldNotam,
  heldNotamSchema,
  hold,
  isWithdrawn,
  withNotams,
} from './heldNotam';
import { type CacheNeeds, createSavedCache } from './savedCache';

export interface TfrState {
  tfrs: HeldNotam[];
  /** Only the internet adds to these. ADS-B never shows that there is nothing more. */
  areas: CheckedArea[];
}

export interface TfrCache {
  store: Readable<TfrState>;
  addAnswer(bounds: Bounds, answer: Answer<Notam>): void;
  hear(tfr: HeldNotam): void;
  cancel(id: string): void;
}

const FORMAT = {
  key: 'weather.tfrs',
  version: 1,
  schema: z.object({
    tfrs: z.array(heldNotamSchema),
    areas: z.array(checkedAreaSchema),
  }),
};

/** Several times the national list. */
const MAX_TFRS = 500;

function bounded({ tfrs, areas }: TfrState): TfrState {
  if (tfrs.length <= MAX_TFRS) return { tfrs, areas };
  const newestFirst = [...tfrs].sort((a, b) => b.confirmedAt - a.confirmedAt);
  const dropped = newestFirst.splice(MAX_TFRS);
  // An area is no longer known once one of its TFRs has been dropped for room.
  const whole = areas.filter(({ bounds }) => !dropped.some((tfr) => mayTouch(tfr, bounds)));
  return { tfrs: newestFirst, areas: whole };
}

export function createTfrCache(needs: CacheNeeds): TfrCache {
  const { clock } = needs;
  const { store, update, hear } = createSavedCache<TfrState, TfrState, HeldNotam>(needs, {
    format: FORMAT,
    restore: (saved) => saved ?? { tfrs: [], areas: [] },
    toSaved: (state) => state,
    addHeard: ({ tfrs, areas }, heard) =>
      bounded({ tfrs: withNotams(tfrs, heard, clock.now()), areas }),
  });

  return {
    store,
    hear,
    addAnswer(bounds, answer) {
      const feed = feedState(answer, 'tfrs');
      const now = clock.now();
      const listed = answer.items.map((tfr) => hold(tfr, feed.confirmedAt));
      const stands = (tfr: HeldNotam): boolean =>
        !hasEndedByBoth(tfr, feed.confirmedAt, now) &&
        !(mayTouch(tfr, bounds) && isWithdrawn(tfr, listed, feed, now));
      update(({ tfrs, areas }) =>
        bounded({
          tfrs: withNotams(tfrs.filter(stands), listed, now),
          areas: withArea(areas, { bounds, ...feed }, now),
        }),
      );
    },
    cancel: (id) =>
      update((state) => {
        const tfrs = state.tfrs.filter((tfr) => tfr.id !== id);
        return tfrs.length === state.tfrs.length ? state : { ...state, tfrs };
      }),
  };
}
