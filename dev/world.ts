import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceKind } from '@/models/devices';
import type { Clock, PermissionState } from '@/models/ports';
import type { Fix } from '@/models/position';
import { systemClock } from '@/utils/systemClock';
import { scriptedFlight } from './flight/scriptedFlight';

export type Aircraft = Omit<Fix, 'at'>;

/** What the dev panel and the browser tests can set. It survives a reload. */
export interface DevControls {
  /** Holds the airplane here. Null flies the script. */
  held: Aircraft | null;
  /** How far into the script the flight was when the page loaded. */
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
  const scriptMs = (): number => clock.monotonic() + controls.getState().scriptOffsetMs;
  return {
    controls,
    clock,
    scriptMs,
    aircraft: () => ({
      ...(controls.getState().held ?? scriptedFlight(scriptMs())),
      at: clock.now(),
    }),
    fetch: (...request) =>
      controls.getState().online
        ? fetch(...request)
        : Promise.reject(new TypeError('Failed to fetch')),
  };
}
