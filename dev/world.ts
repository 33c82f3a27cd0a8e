import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceKind } from '@/models/devices';
import type { Clock, PermissionState } from '@/models/ports';
import type { Fix } from '@/models/position';
import { systemClock } from '@/utils/systemClock';
import { scriptedFlight, type Aircraft } from './flight/scriptedFlight';

/** What the dev panel and the browser tests can set. It survives a reload. */
export interface DevControls {
  /** Holds the airplane here. Null flies the script. */
  held: Aircraft | null;
  /** How far into the script the flight starts when the page loads, or resumes when let go. */
  scriptOffsetMs: number;
  gpsSignal: boolean;
  clockOffsetMs: number;
  online: boolean;
  metered: boolean;
  locationPermission: PermissionState;
  /** How the pilot will answer the system's location prompt. */
  locationAnswer: 'granted' | 'denied';
  storageWritable: boolean;
  freeBytes: number;
  unpowered: DeviceKind[];
}

/** The pretend world that every stand-in lives in. */
export interface DevWorld {
  controls: StoreApi<DevControls>;
  clock: Clock;
  /** How far into the script the flight is. */
  scriptMs(): number;
  /** Stops the script, and keeps the airplane as it is but for these changes. */
  hold(changes: Partial<Aircraft>): void;
  flyFrom(scriptMs: number): void;
  /** Where the airplane truly is. */
  aircraft(): Fix;
  /** The browser's own, except that it fails while the network is switched off. */
  fetch: typeof fetch;
}

const DEFAULTS: DevControls = {
  held: null,
  scriptOffsetMs: 0,
  gpsSignal: true,
  clockOffsetMs: 0,
  online: true,
  metered: false,
  locationPermission: 'undetermined',
  locationAnswer: 'granted',
  storageWritable: true,
  freeBytes: 24e9,
  unpowered: [],
};

export function createWorld(): DevWorld {
  const controls = createStore<DevControls>()(persist(() => DEFAULTS, { name: 'isogon-dev' }));
  const clock = { ...systemClock, now: () => Date.now() + controls.getState().clockOffsetMs };
  let flownSince = clock.monotonic();

  function scriptMs(): number {
    const { held, scriptOffsetMs } = controls.getState();
    return scriptOffsetMs + (held ? 0 : clock.monotonic() - flownSince);
  }

  const aircraft = (): Aircraft => controls.getState().held ?? scriptedFlight(scriptMs());

  return {
    controls,
    clock,
    scriptMs,
    hold: (changes) =>
      controls.setState({ held: { ...aircraft(), ...changes }, scriptOffsetMs: scriptMs() }),
    flyFrom(scriptOffsetMs) {
      flownSince = clock.monotonic();
      controls.setState({ held: null, scriptOffsetMs });
    },
    aircraft: () => ({ ...aircraft(), at: clock.now() }),
    fetch: (...request) =>
      controls.getState().online
        ? fetch(...request)
        : Promise.reject(new TypeError('Failed to fetch')),
  };
}
