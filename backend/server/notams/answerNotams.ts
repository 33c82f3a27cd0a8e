import { z } from 'zod';
import type { Bounds, LatLon } from '@/models/geo';
import type { Notam } from '@/models/weather';
import { boundsContain, boundsOverlap } from '@/utils/bounds';
import { formatWhole } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { mayTouch } from '@/utils/weather/tfrAreas';
import type { Feeds } from '../feeds/createFeeds';
import { derived } from '../feeds/feed';
import type { FeedAnswer } from '../feeds/feedRoute';
import { BadQuery, bboxSchema, idList, parseQuery } from '../feeds/query';
import type { NmsNotice } from './aixm';
import { centreBounds } from './centres';
import { tfrsWithin } from './tfrsWithin';

const MAX_NOTAMS = 20_000;

const querySchema = z
  .object({
    bbox: bboxSchema.optional(),
    only: z.literal('tfrs', 'only takes "tfrs"').optional(),
    location: idList('location').optional(),
  })
  .refine(({ bbox, location }) => !bbox !== !location, 'Give either bbox or location');

function indexNotices(all: NmsNotice[]) {
  const notices = all.filter(({ notam }) => !notam.isTfr);
  const places = new Map<string, LatLon>();
  for (const { notam, place } of notices) {
    // FDC is the whole country, and a centre is no one place.
    if (place && !/^(FDC|Z[A-Z]{2})$/.test(notam.location)) places.set(notam.location, place);
  }
  return {
    notices,
    places,
    tfrs: all.filter(({ notam }) => notam.isTfr).map(({ notam }) => notam),
    byLocation: groupBy(notices, ({ notam }) => notam.location),
    byIcaoLocation: groupBy(notices, ({ icaoLocation }) => icaoLocation),
  };
}

/** `GET /notams?bbox=` and `GET /notams?location=` */
export function answerNotams(feeds: Feeds): (query: unknown) => FeedAnswer<Notam> {
  const index = derived(feeds.notams, indexNotices);

  /** The NMS has no shapes, so its copy of a TFR serves only until tfr.faa.gov lists it. */
  function tfrsIn(bounds: Bounds): FeedAnswer<Notam> {
    const listed = feeds.tfrs.snapshot();
    const unlisted = index().tfrs.filter(
      (tfr) => !listed.items.some(({ notam }) => notam.id === tfr.id) && mayTouch(tfr, bounds),
    );
    const { notams, confirmedAt } = tfrsWithin(listed, bounds);
    return { items: [...notams, ...unlisted], confirmedAt: { tfrs: confirmedAt } };
  }

  /** A notice that cannot be placed is in every box. */
  function noticesIn(bounds: Bounds): NmsNotice[] {
    const { notices, places } = index();
    return notices.filter(({ notam: { location }, place: own }) => {
      const centre = centreBounds(location);
      if (centre) return boundsOverlap(centre, bounds);
      const place = own ?? places.get(location);
      return !place || boundsContain(bounds, place);
    });
  }

  function noticesAt(locations: string[]): NmsNotice[] {
    const { byLocation, byIcaoLocation } = index();
    const found = locations.flatMap((id) => [
      byLocation.get(id) ?? [],
      byIcaoLocation.get(id) ?? [],
    ]);
    return [...new Set(found.flat())];
  }

  return (query) => {
    const { bbox, only, location = [] } = parseQuery(querySchema, query);
    const notices = only ? [] : bbox ? noticesIn(bbox) : noticesAt(location);
    if (notices.length > MAX_NOTAMS)
      throw new BadQuery(
        `That is over ${formatWhole(MAX_NOTAMS)} NOTAMs. Ask for a smaller area, or add only=tfrs`,
      );
    const tfrs = bbox ? tfrsIn(bbox) : { items: [] };
    return { ...tfrs, items: [...tfrs.items, ...notices.map(({ notam }) => notam)] };
  };
}
