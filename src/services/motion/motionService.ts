import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import type { Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import type { Readable } from '@/stores/readable';
import type { OwnshipService } from '../ownship/ownshipService';
import { isFlying } from '../terrain/clearance';
import type { TerrainService } from '../terrain/terrainService';

export type MotionPhase = 'parked' | 'taxiing' | 'airborne';

export interface MotionState {
  /** Parked until it is seen to move. Taxiing takes in stops, such as for a run-up. */
  phase: MotionPhase;
  /** Wall time at which the phase began, which is before it was certain. Null until it first moves. */
  since: number | null;
}

export interface MotionService {
  store: Readable<MotionState>;
}

interface Needs extends Pick<Ports, 'clock'> {
  ownship: Pick<OwnshipService, 'store'>;
  terrain: Pick<TerrainService, 'store'>;
}

// Faster than a walk round the airplane.
const TAXI_MIN_KT = 5;

// One wild fix is no takeoff, and a few slow ones in a stall are no landing.
const SETTLE_MS = 3 * SECOND_MS;
const LANDING_SETTLE_MS = 10 * SECOND_MS;

/** How long with no sign of movement means parked. A queue for the runway or a GPS outage does not. */
const PARKED_AFTER_MS = {
  landed: 5 * MINUTE_MS,
  departing: 15 * MINUTE_MS,
  airborne: 30 * MINUTE_MS,
};

export function createMotionService({ clock, ownship, terrain }: Needs): MotionService {
  const store = createStore<MotionState>(() => ({ phase: 'parked', since: null }));
  // Both times are on the monotonic clock.
  let seen = { phase: 'parked' as MotionPhase, from: 0 };
  let movedAt = 0;
  let hasLanded = false;

  function enter(phase: MotionPhase, from: number): void {
    hasLanded = store.getState().phase === 'airborne';
    store.setState({ phase, since: clock.now() - (clock.monotonic() - from) });
  }

  function phaseOf(fix: Position, isMoving: boolean): MotionPhase {
    const { phase } = store.getState();
    // Height alone starts no flight: the phone may be in a tall building.
    if (!isMoving && phase !== 'airborne') return phase;
    return isFlying(fix, terrain.store.getState().aboveGroundFt) ? 'airborne' : 'taxiing';
  }

  ownship.store.subscribe(({ fix }, before) => {
    if (!fix || fix === before.fix || fix.groundSpeedKt === null) return;
    const now = clock.monotonic();
    const isMoving = fix.groundSpeedKt >= TAXI_MIN_KT;
    if (isMoving) movedAt = now;
    const next = phaseOf(fix, isMoving);
    if (next !== seen.phase || !before.fix) seen = { phase: next, from: now };
    const { phase } = store.getState();
    const settleMs = phase === 'airborne' ? LANDING_SETTLE_MS : SETTLE_MS;
    if (next !== phase && now - seen.from >= settleMs) enter(next, seen.from);
  });

  clock.every(SECOND_MS, () => {
    const { phase } = store.getState();
    if (phase === 'parked') return;
    const stage = phase === 'airborne' ? phase : hasLanded ? 'landed' : 'departing';
    if (clock.monotonic() - movedAt >= PARKED_AFTER_MS[stage]) enter('parked', movedAt);
  });

  return { store };
}
