import { MINUTE_MS } from '@/constants/units';
import type { Position } from '@/models/position';
import type { MotionService } from '../motion/motionService';
import type { OwnshipService } from '../ownship/ownshipService';
import { isFlying } from '../terrain/clearance';
import type { AirspaceService } from './airspaceService';

/** An airspace has been left once the airplane has been neither in it nor bound for it this long. */
export const LEFT_AFTER_MS = MINUTE_MS;
// Yuma's Class D begins 300 ft above its own runways.
const HIGHEST_FLOOR_AGL_FT = 300;

export interface DepartureNeeds {
  airspace: Pick<AirspaceService, 'at'>;
  motion: MotionService;
  ownship: Pick<OwnshipService, 'store'>;
}

/** The airspace that the airplane took off in, until it has left it. A shelf overhead is not that. */
export interface Departure {
  /** Settles once the place of the last takeoff has been looked up. */
  known(): Promise<void>;
  includes(airspaceKey: string): boolean;
  /** Takes the airspaces that the airplane is in or bound for. */
  follow(met: { has(airspaceKey: string): boolean }, now: number): void;
}

export function watchDeparture({ airspace, motion, ownship }: DepartureNeeds): Departure {
  const clearSince = new Map<string, number | null>();
  let onGround: Position | null = null;
  let known = Promise.resolve();

  // An app that is opened in the air has no fix on the ground, so no airspace counts as the departure's.
  ownship.store.subscribe(({ fix }) => {
    if (motion.store.getState().phase === 'airborne') return;
    if (fix && fix.groundSpeedKt !== null && !isFlying(fix, null)) onGround = fix;
  });

  async function takeOffFrom(place: Position): Promise<void> {
    for (const { airspaceKey, kind, floor } of (await airspace.at(place)) ?? []) {
      const highestFt = kind === 'classD' ? HIGHEST_FLOOR_AGL_FT : 0;
      if (floor.datum === 'agl' && (floor.feet ?? 0) <= highestFt)
        clearSince.set(airspaceKey, null);
    }
  }

  motion.store.subscribe(({ phase }) => {
    clearSince.clear();
    if (phase !== 'airborne' || !onGround) return;
    known = takeOffFrom(onGround);
    onGround = null;
  });

  return {
    known: () => known,
    includes: (airspaceKey) => clearSince.has(airspaceKey),
    follow(met, now) {
      clearSince.forEach((since, key) => {
        if (met.has(key)) clearSince.set(key, null);
        else if (since === null) clearSince.set(key, now);
        else if (now - since >= LEFT_AFTER_MS) clearSince.delete(key);
      });
    },
  };
}
