import { z } from 'zod';
import { cameraSchema } from '@/models/camera';
import type { KeyValueStore } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import type { LibraryPlate } from '../plateLibrary/plateLibrary';

const REMEMBERED_PLATES = 24;

const pageViewSchema = z.object({
  /** A page can move within its file, and a drawing on its page, so a view is of one edition. */
  key: z.string(),
  pageIndex: z.int().nonnegative(),
  /** Clockwise. */
  quarterTurns: z.int(),
  /** What of the page fills the screen, and how far down it is read, while it is not zoomed. */
  fitted: z.enum(['width', 'page']).default('width'),
  scrolledPt: z.number().default(0),
  zoomed: cameraSchema.nullable(),
});
export type PageView = z.infer<typeof pageViewSchema>;

/** How each plate was left. */
export interface PageViews {
  store: Readable<{ views: PageView[] }>;
  of(plate: LibraryPlate): PageView;
  change(plate: LibraryPlate, changes: Partial<PageView>): void;
}

export const AS_OPENED = { fitted: 'width', scrolledPt: 0, zoomed: null } as const;

const FORMAT = {
  key: 'plates.views',
  version: 1,
  schema: z.object({ views: z.array(pageViewSchema) }),
};

export function createPageViews(keyValues: KeyValueStore): PageViews {
  const store = createStoredStore(keyValues, FORMAT, { views: [] });

  function of({ id, edition, openAt }: LibraryPlate): PageView {
    const key = `${edition.localPath}/${id}`;
    const fresh = { key, pageIndex: openAt ?? 0, quarterTurns: 0, ...AS_OPENED };
    return store.getState().views.find((view) => view.key === key) ?? fresh;
  }

  return {
    store,
    of,
    change(plate, changes) {
      const changed = { ...of(plate), ...changes };
      const others = store.getState().views.filter(({ key }) => key !== changed.key);
      store.setState({ views: [changed, ...others].slice(0, REMEMBERED_PLATES) });
    },
  };
}
