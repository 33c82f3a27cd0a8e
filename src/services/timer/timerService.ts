import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import type { MotionService } from '../motion/motionService';

/** A stopwatch for timed approaches and holds. Landing stops it. */
export interface TimerService {
  /** Null while it is stopped. */
  store: Readable<{ seconds: number | null }>;
  /** From zero, also while it runs. */
  start(): void;
  stop(): void;
}

interface Needs extends Pick<Ports, 'clock'> {
  motion: Pick<MotionService, 'store'>;
}

export function createTimerService({ clock, motion }: Needs): TimerService {
  const store = createStore<{ seconds: number | null }>(() => ({ seconds: null }));
  let stopTicking: Cancel | undefined;

  function stop(): void {
    stopTicking?.();
    store.setState({ seconds: null });
  }

  motion.store.subscribe(({ phase }, before) => {
    if (before.phase === 'airborne' && phase !== 'airborne') stop();
  });

  return {
    store,
    stop,
    start() {
      const startedAt = clock.monotonic();
      const tick = (): void =>
        store.setState({ seconds: Math.round((clock.monotonic() - startedAt) / SECOND_MS) });
      stopTicking?.();
      stopTicking = clock.every(SECOND_MS, tick);
      tick();
    },
  };
}
