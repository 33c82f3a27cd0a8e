import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';

/** A stopwatch for timed approaches and holds. */
export interface TimerService {
  /** Null while it is stopped. */
  store: Readable<{ seconds: number | null }>;
  /** From zero, also while it runs. */
  start(): void;
  stop(): void;
}

export function createTimerService({ clock }: Pick<Ports, 'clock'>): TimerService {
  const store = createStore<{ seconds: number | null }>(() => ({ seconds: null }));
  let stopTicking: Cancel | undefined;
  return {
    store,
    start() {
      const startedAt = clock.monotonic();
      const tick = (): void =>
        store.setState({ seconds: Math.round((clock.monotonic() - startedAt) / SECOND_MS) });
      stopTicking?.();
      stopTicking = clock.every(SECOND_MS, tick);
      tick();
    },
    stop() {
      stopTicking?.();
      store.setState({ seconds: null });
    },
  };
}
