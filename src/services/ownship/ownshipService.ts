import { createStore } from 'zustand/vanilla';
import type { LatLon } from '@/models/geo';
import type { Ports } from '@/models/ports';
import type { Fix, FixOrigin, Position, PositionSource } from '@/models/position';
import type { Readable } from '@/stores/readable';
import { isRealPlace } from '@/utils/isRealPlace';
import { chooseFix, type FixSlots } from './chooseFix';
import { altitudeFtMsl } from './seaLevel';

// Silence sends no event, so the choice is also made on a timer.
const RECHECK_MS = 250;

const SOURCE_OF: Record<FixOrigin, PositionSource> = {
  gps: 'external',
  adsb: 'external',
  sim: 'simulator',
  internal: 'internal',
};

export interface OwnshipState {
  /** What everything measures from: a placed position, else the live fix. */
  position: Position | null;
  /** The live fix, even while a position is placed. Null once it has expired. */
  fix: Position | null;
  origin: FixOrigin | null;
  /** The latest fix that was live, and when it arrived on the wall clock. */
  lastKnown: { position: Position; receivedAt: number } | null;
}

export interface OwnshipService {
  store: Readable<OwnshipState>;
  /** Takes the fixes that a source calls valid. 0, 0 is none, whoever gives it. */
  report(origin: FixOrigin, fix: Fix): void;
  /** Drops a source's fix at once, as when it is switched off. */
  forget(origin: FixOrigin): void;
  place(place: LatLon): void;
  returnToGps(): void;
}

function toPosition(fix: Fix, source: PositionSource): Position {
  const { altitudeFt, altitudeDatum, ...reading } = fix;
  return { ...reading, altitudeFtMsl: altitudeFtMsl(fix), source };
}

export function createOwnshipService({ clock }: Pick<Ports, 'clock'>): OwnshipService {
  const store = createStore<OwnshipState>(() => ({
    position: null,
    fix: null,
    origin: null,
    lastKnown: null,
  }));
  const slots: FixSlots = {};
  let placed: Position | null = null;

  function publish(): void {
    const now = clock.monotonic();
    const slot = chooseFix(slots, now);
    const fix = slot?.position ?? null;
    const position = placed ?? fix;
    const shown = store.getState();
    if (shown.fix === fix && shown.position === position) return;
    const lastKnown = slot
      ? { position: slot.position, receivedAt: clock.now() - (now - slot.arrivedAt) }
      : shown.lastKnown;
    store.setState({ position, fix, origin: slot?.origin ?? null, lastKnown });
  }

  clock.every(RECHECK_MS, publish);

  return {
    store,
    report(origin, fix) {
      if (!isRealPlace(fix.lat, fix.lon)) return;
      const position = toPosition(fix, SOURCE_OF[origin]);
      slots[origin] = { origin, position, arrivedAt: clock.monotonic() };
      publish();
    },
    forget(origin) {
      delete slots[origin];
      publish();
    },
    place({ lat, lon }) {
      const unknowns = {
        altitudeFtMsl: null,
        groundSpeedKt: null,
        trackDeg: null,
        accuracyM: null,
      };
      placed = { lat, lon, ...unknowns, source: 'manual', at: clock.now() };
      publish();
    },
    returnToGps() {
      placed = null;
      publish();
    },
  };
}
