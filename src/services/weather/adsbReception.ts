import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import type { Clock } from '@/models/ports';
import type { ReportList } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { formatCount } from '@/utils/format';

/** What ADS-B has done since launch. */
export interface AdsbState {
  /** When it last brought anything. */
  heardAt: number | null;
  /** Each ground station's last list of its TFRs. */
  tfrLists: ReportList[];
}

export interface AdsbReception {
  store: Readable<AdsbState>;
  noteHeard(): void;
  noteTfrList(list: ReportList): void;
}

export interface TfrReception {
  /** "3 of 7 TFRs received". */
  words: string;
  isWhole: boolean;
}

const HEARD_STEP_MS = 20 * SECOND_MS;
/** A station repeats its list every 10 minutes, and one can be missed. */
const LIST_LASTS_MS = 21 * MINUTE_MS;

const recent = (lists: ReportList[], now: number): ReportList[] =>
  lists.filter(({ listedAt }) => Math.abs(now - listedAt) < LIST_LASTS_MS);

/** Over all the stations in range. Null when none has sent its list. */
export function tfrReception(tfrLists: ReportList[], now: number): TfrReception | null {
  const lists = recent(tfrLists, now);
  if (lists.length === 0) return null;
  const listed = new Set(lists.flatMap((list) => list.listed)).size;
  const missing = new Set(lists.flatMap((list) => list.missing)).size;
  const isCutShort = lists.some((list) => list.isCutShort);
  return {
    words: `${listed - missing} of ${isCutShort ? `${listed}+ TFRs` : formatCount(listed, 'TFR')} received`,
    isWhole: missing === 0 && !isCutShort,
  };
}

export function createAdsbReception(clock: Clock): AdsbReception {
  const store = createStore<AdsbState>(() => ({ heardAt: null, tfrLists: [] }));
  return {
    store,
    noteHeard() {
      const now = clock.now();
      if (Math.abs(now - (store.getState().heardAt ?? 0)) >= HEARD_STEP_MS)
        store.setState({ heardAt: now });
    },
    noteTfrList(list) {
      const others = store.getState().tfrLists.filter(({ key }) => key !== list.key);
      store.setState({ tfrLists: recent([...others, list], clock.now()) });
    },
  };
}
