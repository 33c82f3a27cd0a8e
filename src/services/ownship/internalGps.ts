import { createStore } from 'zustand/vanilla';
import type { Cancel, PermissionState, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import type { OwnshipService } from './ownshipService';

const RETRY_MS = 5000;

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

  async function follow(answer: () => Promise<PermissionState>): Promise<void> {
    cancelRetry?.();
    try {
      const permission = await answer();
      store.setState({ permission });
      if (permission === 'granted') {
        stopWatching ??= await location.watch((fix) => ownship.report('internal', fix), retryLater);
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
  handset.onForegroundChange((inForeground) => inForeground && recheck());

  return { store, requestPermission: () => check(() => location.requestPermission()) };
}
