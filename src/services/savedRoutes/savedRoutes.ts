import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { routeSchema, type Route } from '@/models/flightRoute';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { errorMessage } from '@/utils/errorMessage';
import type { DatabaseService } from '../database/databaseService';
import { describeChange } from '../route/changes';
import { enRoutePoints, routeName, withoutApproach } from '../route/routePoints';
import type { RouteService } from '../route/routeService';
import type { RouteReader } from '../routeReader/routeReader';
import type { ToastService } from '../toasts/toastService';

/** A route's text, read again against the database in use. */
export interface Rereading {
  /** Null if it can no longer be read. */
  route: Route | null;
  /** What differs, or why it cannot be read. Null if all is as it was. */
  change: string | null;
}

export interface SavedRoutes {
  /** The latest first, each as it read when it was saved. */
  store: Readable<{ routes: Route[] }>;
  /** For the route being flown, which stays as it is until the pilot takes the new reading. */
  outdated: Readable<{ rereading: Rereading | null }>;
  /** The last one typed and not flown, so that closing Search loses no clearance. */
  unfinished: Readable<{ text: string | null }>;
  keepUnfinished(text: string | null): void;
  save(route: Route): void;
  forget(route: Route): void;
  reread(route: Route): Promise<Rereading>;
}

interface Needs extends Pick<Ports, 'keyValues'> {
  database: Pick<DatabaseService, 'store'>;
  route: Pick<RouteService, 'store' | 'confirm'>;
  routeReader: Pick<RouteReader, 'read'>;
  toasts: Pick<ToastService, 'show'>;
}

const MOST_SAVED = 100;
const FORMAT = {
  key: 'route.saved',
  version: 1,
  schema: z.object({ routes: z.array(routeSchema) }),
};

export function createSavedRoutes({
  keyValues,
  database,
  route: flown,
  routeReader,
  toasts,
}: Needs): SavedRoutes {
  const store = createStoredStore(keyValues, FORMAT, { routes: [] });
  const outdated = createStore<{ rereading: Rereading | null }>(() => ({ rereading: null }));
  const unfinished = createStore<{ text: string | null }>(() => ({ text: null }));
  const othersThan = ({ text }: Route): Route[] =>
    store.getState().routes.filter((other) => other.text !== text);

  function isDue({ databaseId }: Route): boolean {
    const { edition } = database.store.getState();
    return edition !== null && edition.id !== databaseId;
  }

  async function reread(former: Route): Promise<Rereading> {
    if (!isDue(former)) return { route: former, change: null };
    try {
      const { route, problem } = await routeReader.read(former.text, enRoutePoints(former));
      return { route, change: route ? describeChange(former, route) : `${problem}.` };
    } catch (error) {
      return { route: null, change: `${errorMessage(error)}.` };
    }
  }

  async function checkFlown(): Promise<void> {
    const { route } = flown.store.getState();
    const { edition } = database.store.getState();
    if (outdated.getState().rereading) outdated.setState({ rereading: null });
    if (!route || !edition || !isDue(route)) return;
    const rereading = await reread(route);
    if (route !== flown.store.getState().route || edition !== database.store.getState().edition)
      return;
    if (rereading.change) outdated.setState({ rereading });
    else flown.confirm(edition.id);
  }
  database.store.subscribe(() => void checkFlown());
  flown.store.subscribe(({ route }, before) => void (route !== before.route && checkFlown()));
  void checkFlown();

  return {
    store,
    outdated,
    unfinished,
    reread,
    keepUnfinished: (text) => unfinished.setState({ text }),
    save(route) {
      const others = othersThan(route);
      if (others.length < MOST_SAVED)
        store.setState({ routes: [withoutApproach(route), ...others] });
      else toasts.show({ message: `Up to ${MOST_SAVED} routes can be saved. Delete one first` });
    },
    forget(route) {
      const before = store.getState();
      store.setState({ routes: othersThan(route) });
      const action = { label: 'Undo', onPress: () => store.setState(before) };
      toasts.show({ message: `${routeName(route)} is no longer saved`, action });
    },
  };
}
