import { createStore } from 'zustand/vanilla';
import type { Cancel, PermissionState, Ports } from '@/models/ports';
import type { Fix } from '@/models/position';
import type { Readable } from '@/stores/readable';
import type { OwnshipService } from './ownshipService';

const RETRY_MS = 5000;
const SILENT_AFTER_MS = 10_000;

export interface InternalGpsState {
  /** Null until the system has answered. */
  permission: PermissionState | null;
  /** The system will give no fixes, as when the phone's location switch is off. */
  unavailable: boolean;
}

export interface InternalGps {
  store: Readable<InternalGpsState>;
  requestPermission(): Promise<void>;
}

type Needs = Pick<Ports, 'location' | 'handset' | 'clock'> & { ownship: OwnshipService };

/** Keeps the phone's own GPS feeding ownship for as long as it is permitted. */
export function createInternalGps({ location, handset, clock, ownship }: Needs): InternalGps {
  const store = createStore<InternalGpsState>(() => ({ permission: null, unavailable: false }));
  let stopWatching: Cancel | undefined;
  let cancelRetry: Cancel | undefined;
  let lastCheck = Promise.resolve();
  let inForeground = true;
  let heardAt = 0;

  const isSilent = (): boolean => clock.monotonic() - heardAt >= SILENT_AFTER_MS;

  function onFix(fix: Fix): void {
    heardAt = clock.monotonic();
    ownship.report('internal', fix);
  }

  function stop(): void {
    stopWatching?.();
    stopWatching = undefined;
  }

  function retryLater(): void {
    stop();
    store.setState({ unavailable: true });
    cancelRetry?.();
    cancelRetry = clock.after(RETRY_MS, recheck);
  }

  /** The old watch ends last, so that a receiver that is still finding satellites stays on. */
  async function watchAnew(): Promise<void> {
    heardAt = clock.monotonic();
    const stopNext = await location.watch(onFix, retryLater);
    stop();
    stopWatching = stopNext;
  }

  async function follow(answer: () => Promise<PermissionState>): Promise<void> {
    cancelRetry?.();
    try {
      const permission = await answer();
      store.setState({ permission });
      if (permission === 'granted') {
        if (!stopWatching || isSilent()) await watchAnew();
      } else {
        stop();
        ownship.forget('internal');
      }
      store.setState({ unavailable: false });
    } catch {
      retryLater();
    }
  }

  // One at a time: the system's prompt also takes the app out of the foreground and back.
  const check = (answer: () => Promise<PermissionState>): Promise<void> =>
    (lastCheck = lastCheck.then(() => follow(answer)));
  const recheck = (): void => void check(() => location.getPermission());

  recheck();
  handset.onForegroundChange((isInForeground) => {
    inForeground = isInForeground;
    if (inForeground) recheck();
  });
  // iOS pauses a watch that has stood still for long. It neither says so nor resumes it.
  clock.every(RETRY_MS, () => void (inForeground && stopWatching && isSilent() && recheck()));

  return { store, requestPermission: () => check(() => location.requestPermission()) };
}
