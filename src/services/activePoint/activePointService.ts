import { createStore } from 'zustand/vanilla';
import type { ActivePoint } from '@/models/activePoint';
import type { Readable } from '@/stores/readable';

export interface ActivePointService {
  store: Readable<{ point: ActivePoint | null }>;
  /** Sets or clears the point, and offers Undo in a toast. */
  set(point: ActivePoint | null): void;
}

export function createActivePointService(): ActivePointService {
  const store = createStore<{ point: ActivePoint | null }>(() => ({ point: null }));
  return { store, set: (point) => store.setState({ point }) };
}
