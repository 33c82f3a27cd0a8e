import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Clock } from '@/models/ports';
import type { Readable } from './readable';

export type TimeStore = Readable<{ now: number }>;

/** Wall time, once a second, so that ages and expiry move on with no other event. */
export function createTimeStore(clock: Clock): TimeStore {
  const store = createStore(() => ({ now: clock.now() }));
  clock.every(SECOND_MS, () => store.setState({ now: clock.now() }));
  return store;
}
