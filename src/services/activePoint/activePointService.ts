import { FLYING_KT } from '@/constants/terrain';
import {
  activeCourseSchema,
  type ActiveCourse,
  type ActivePoint,
  type RouteLeg,
} from '@/models/activePoint';
import type { Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { formatLatLon } from '@/utils/format';
import type { OwnshipService } from '../ownship/ownshipService';
import type { ToastService } from '../toasts/toastService';
import { createCourseUse } from './courseUse';

export interface ActivePointService {
  /** It survives a restart. A course not flown for an hour starts again from the airplane. */
  store: Readable<ActiveCourse>;
  /** Sets or clears the point, and offers Undo in a toast. The course starts at the present fix. */
  set(point: ActivePoint | null): void;
  /** Runs the course to the same point from the present fix. */
  restartCourse(): void;
  /** `followLeg` and `restore` show no toast. They are for the route, which has its own Undo. */
  followLeg(point: ActivePoint, leg: RouteLeg): void;
  restore(course: ActiveCourse): void;
}

interface Needs extends Pick<Ports, 'keyValues' | 'clock'> {
  ownship: Pick<OwnshipService, 'store'>;
  toasts: Pick<ToastService, 'show'>;
}

const FORMAT = { key: 'activePoint', version: 1, schema: activeCourseSchema };

function originAt(fix: Position | null): ActiveCourse['origin'] {
  return fix && { lat: fix.lat, lon: fix.lon, simulated: fix.source === 'simulator' };
}

export function createActivePointService({
  keyValues,
  clock,
  ownship,
  toasts,
}: Needs): ActivePointService {
  const store = createStoredStore(keyValues, FORMAT, { point: null, origin: null });

  const usage = createCourseUse({ keyValues, clock });
  store.subscribe(usage.note);

  ownship.store.subscribe(({ fix }, before) => {
    const { point, origin } = store.getState();
    const here = originAt(fix);
    if (!point || !here) return;
    // Recorded first, so that a clock that jumps in flight cannot restart the course.
    if (before.fix && (fix?.groundSpeedKt ?? 0) >= FLYING_KT) usage.note();
    // A course begun in a simulator means nothing to the real airplane, nor the other way round.
    if (here.simulated !== origin?.simulated || usage.hasLapsed()) store.setState({ origin: here });
  });

  const restore = (course: ActiveCourse): void => store.setState(course, true);

  return {
    store,
    restore,
    followLeg(point, leg) {
      const before = store.getState();
      const isSameLine = leg.choice === before.leg?.choice;
      const origin = isSameLine ? before.origin : originAt(ownship.store.getState().fix);
      restore({ point, origin, leg });
    },
    restartCourse: () => store.setState({ origin: originAt(ownship.store.getState().fix) }),
    set(point) {
      const before = store.getState();
      if (!point && !before.point) return;
      restore({ point, origin: point && originAt(ownship.store.getState().fix) });
      toasts.show({
        message: point
          ? `Active point: ${point.label ?? formatLatLon(point)}`
          : 'Active point cleared',
        action: { label: 'Undo', onPress: () => restore(before) },
      });
    },
  };
}
