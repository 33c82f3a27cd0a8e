import { createStore } from 'zustand/vanilla';
import type { AirportListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Cancel, Clock } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { errorMessage } from '@/utils/errorMessage';
import { distanceNm } from '@/utils/geodesy';
import type { OwnshipService } from '../ownship/ownshipService';
import type { AirportFilter, AirportService } from './airportService';

const COUNT = 50;
const REFRESH_MS = 10_000;
const REFRESH_NM = 1;
/** Time to find a row after scrolling to it. */
const SETTLE_MS = 2000;

export interface NearestList {
  /** Null until the first answer. */
  airports: AirportListing[] | null;
  failure: string | null;
}

export interface NearestWatch {
  store: Readable<NearestList>;
  start(): Cancel;
  /** No row moves while a finger is on the list, or just after. */
  setTouched(touched: boolean): void;
}

interface Needs {
  airports: Pick<AirportService, 'nearest'>;
  ownship: Pick<OwnshipService, 'store'>;
  clock: Clock;
}

/** The 50 nearest airports, asked for again every 10 s or 1 nm. */
export function createNearestWatch(
  { airports, ownship, clock }: Needs,
  filter: AirportFilter,
): NearestWatch {
  const store = createStore<NearestList>(() => ({ airports: null, failure: null }));
  let asked: { place: LatLon; at: number } | null = null;
  let waiting: NearestList | null = null;
  let heldUntil = 0;

  async function ask(question: NonNullable<typeof asked>): Promise<void> {
    const answer = await airports.nearest(question.place, COUNT, filter).then(
      (found) => ({ airports: found, failure: null }),
      (error: unknown) => ({ airports: null, failure: errorMessage(error) }),
    );
    if (asked !== question) return;
    waiting = answer;
    review();
  }

  function review(): void {
    const { position } = ownship.store.getState();
    const now = clock.monotonic();
    if (!position) {
      [asked, waiting, heldUntil] = [null, null, 0];
      return store.setState(store.getInitialState(), true);
    }
    if (waiting && now >= heldUntil) store.setState(waiting, true);
    if (!asked || now - asked.at >= REFRESH_MS || distanceNm(asked.place, position) >= REFRESH_NM) {
      void ask((asked = { place: position, at: now }));
    }
  }

  return {
    store,
    setTouched: (touched) => void (heldUntil = touched ? Infinity : clock.monotonic() + SETTLE_MS),
    start() {
      const stops = [ownship.store.subscribe(review), clock.every(SETTLE_MS / 4, review)];
      review();
      return () => {
        asked = null;
        for (const stop of stops) stop();
      };
    },
  };
}
