import { z } from 'zod';
import { type Bounds, boundsSchema } from '@/models/geo';
import type { Answer, Notam } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { mayTouch } from '@/utils/weather/tfrAreas';
import { type HeldNotam, heldNotamSchema, hold, isWithdrawn, withNotams } from './heldNotam';
import { type CacheNeeds, createSavedCache } from './savedCache';
import { type CheckedArea, checkedAt } from './tfrCoverage';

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
    areas: z.array(z.object({ bounds: boundsSchema, confirmedAt: z.number() })),
  }),
};

/** Several times the national list. */
const MAX_TFRS = 500;
const MAX_AREAS = 60;

function bounded({ tfrs, areas }: TfrState): TfrState {
  if (tfrs.length <= MAX_TFRS) return { tfrs, areas };
  const newestFirst = [...tfrs].sort((a, b) => b.confirmedAt - a.confirmedAt);
  const dropped = newestFirst.splice(MAX_TFRS);
  // An area that has lost one of its TFRs is no longer known.
  const whole = areas.filter(({ bounds }) => !dropped.some((tfr) => mayTouch(tfr, bounds)));
  return { tfrs: newestFirst, areas: whole };
}

function withArea(areas: CheckedArea[], area: CheckedArea): CheckedArea[] {
  const needed = areas.filter((old) => (checkedAt([area], old.bounds) ?? 0) < old.confirmedAt);
  return [...needed, area].slice(-MAX_AREAS);
}

export function createTfrCache(needs: CacheNeeds): TfrCache {
  const { store, update, hear } = createSavedCache<TfrState, TfrState, HeldNotam>(needs, {
    format: FORMAT,
    restore: (saved) => saved ?? { tfrs: [], areas: [] },
    toSaved: (state) => state,
    addHeard: ({ tfrs, areas }, heard) => bounded({ tfrs: withNotams(tfrs, heard), areas }),
  });

  return {
    store,
    hear,
    addAnswer(bounds, { items, confirmedAt: feeds }) {
      const confirmedAt = feeds.tfrs ? Date.parse(feeds.tfrs) : null;
      update(({ tfrs, areas }) => {
        const standing = tfrs.filter(
          (tfr) => !(mayTouch(tfr, bounds) && isWithdrawn(tfr, items, confirmedAt)),
        );
        return bounded({
          tfrs: withNotams(
            standing,
            items.map((tfr) => hold(tfr, confirmedAt)),
          ),
          areas: confirmedAt === null ? areas : withArea(areas, { bounds, confirmedAt }),
        });
      });
    },
    cancel: (id) =>
      update((state) => {
        const tfrs = state.tfrs.filter((tfr) => tfr.id !== id);
        return tfrs.length === state.tfrs.length ? state : { ...state, tfrs };
      }),
  };
}
