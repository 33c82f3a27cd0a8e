import { createStore } from 'zustand/vanilla';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import type { MotionService } from '../motion/motionService';
import type { SettingsService } from '../settings/settingsService';
import type { InternalGps } from './internalGps';
import type { OwnshipService } from './ownshipService';

const RETRY_MS = 5000;

export interface FlightWatchState {
  /** Whether the app would go on if the phone were locked now, or else why not. */
  screenOff: 'goesOn' | 'switchedOff' | 'noLocation' | 'parked';
}

export interface FlightWatch {
  store: Readable<FlightWatchState>;
}

interface Needs extends Pick<Ports, 'clock' | 'handset' | 'location'> {
  internalGps: Pick<InternalGps, 'store'>;
  motion: MotionService;
  ownship: Pick<OwnshipService, 'report'>;
  settings: Pick<SettingsService, 'store'>;
}

/** From taxi to parking, holds the watch that the system never pauses and that keeps the app running. */
export function createFlightWatch(needs: Needs): FlightWatch {
  const { clock, handset, location, internalGps, motion, ownship, settings } = needs;
  const store = createStore<FlightWatchState>(() => ({ screenOff: 'parked' }));
  let inForeground = true;
  let stopWatching: Cancel | null = null;
  let cancelRetry: Cancel | undefined;
  let lastChange = Promise.resolve();

  async function startOrStop(): Promise<void> {
    cancelRetry?.();
    const { fliesWithScreenOff } = settings.store.getState();
    const isPermitted = internalGps.store.getState().permission === 'granted';
    const isParked = motion.store.getState().phase === 'parked';
    if (isParked || !isPermitted || !(fliesWithScreenOff || inForeground)) {
      stopWatching?.();
      stopWatching = null;
    } else if (inForeground) {
      stopWatching ??= await location
        .watchInFlight((fix) => ownship.report('internal', fix))
        .catch(() => null);
      if (!stopWatching) cancelRetry = clock.after(RETRY_MS, review);
    }
    const whyNot = isParked && isPermitted ? 'parked' : 'noLocation';
    store.setState({
      screenOff: !fliesWithScreenOff ? 'switchedOff' : stopWatching ? 'goesOn' : whyNot,
    });
  }

  // One at a time, so that a stop cannot overtake the start before it.
  const review = (): void => void (lastChange = lastChange.then(startOrStop));

  motion.store.subscribe(review);
  internalGps.store.subscribe(review);
  settings.store.subscribe(review);
  handset.onForegroundChange((isInForeground) => {
    inForeground = isInForeground;
    review();
  });

  return { store };
}
