import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { ActivePoint } from '@/models/activePoint';
import type { LatLon } from '@/models/geo';
import type { Cancel, Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import type { Readable } from '@/stores/readable';
import type { ActivePointService } from '../activePoint/activePointService';
import type { DeviceService } from '../devices/deviceService';
import type { OwnshipService, OwnshipState } from '../ownship/ownshipService';
import { autopilotSentences } from './sentences';

export interface AutopilotState {
  /** The point that the pilot has agreed to steer to. */
  steeringTo: ActivePoint | null;
  /** An active point that awaits the pilot's word. Until then the steering stays as it was. */
  proposed: ActivePoint | null;
}

export interface AutopilotService {
  store: Readable<AutopilotState>;
  /** Steers direct to the proposed point, or along its leg and then the rest of the route. */
  acceptProposed(): void;
}

interface Needs extends Pick<Ports, 'clock'> {
  activePoint: ActivePointService;
  devices: Pick<DeviceService, 'store' | 'sendToAutopilot'>;
  ownship: Pick<OwnshipService, 'store'>;
}

const IDLE: AutopilotState = { steeringTo: null, proposed: null };

const isAt = (place: LatLon, other: LatLon | null): boolean =>
  place.lat === other?.lat && place.lon === other.lon;

/** Only a real GPS may fly the airplane: never a placed position, and never a simulator. */
export function steerableFix({ fix }: OwnshipState): Position | null {
  return fix?.source === 'simulator' ? null : fix;
}

export function createAutopilotService({
  clock,
  activePoint,
  devices,
  ownship,
}: Needs): AutopilotService {
  const store = createStore<AutopilotState>(() => IDLE);
  let legOrigin: LatLon | null = null;
  let agreedChoice: number | undefined;
  let stopSending: Cancel | null = null;

  function send(): void {
    const point = store.getState().steeringTo;
    const leg = point && legOrigin && { origin: legOrigin, point };
    const fix = steerableFix(ownship.store.getState());
    devices.sendToAutopilot(autopilotSentences(fix, leg, clock.now()));
  }

  function followActivePoint(): void {
    const { point, origin, leg } = activePoint.store.getState();
    const { steeringTo } = store.getState();
    if (!point || !stopSending || leg?.isApproach) return store.setState(IDLE);
    if (steeringTo && leg?.from && leg.choice === agreedChoice) {
      legOrigin = leg.from;
      return store.setState({ steeringTo: point, proposed: null });
    }
    const realOrigin = leg?.from ?? (origin?.simulated ? null : origin);
    // A course that was agreed to with no fix starts at the first one.
    const keepsOrigin = !legOrigin || !realOrigin || isAt(realOrigin, legOrigin);
    const isNewRoute = leg !== undefined && leg.choice !== agreedChoice;
    const isAgreed = isAt(point, steeringTo) && keepsOrigin && !isNewRoute;
    if (isAgreed) legOrigin ??= realOrigin;
    store.setState({ proposed: isAgreed ? null : point });
  }

  activePoint.store.subscribe(followActivePoint);
  devices.store.subscribe(({ autopilot }, before) => {
    if (autopilot.enabled === before.autopilot.enabled) return;
    stopSending?.();
    stopSending = autopilot.enabled ? clock.every(SECOND_MS, send) : null;
    followActivePoint();
  });

  return {
    store,
    acceptProposed() {
      const { proposed } = store.getState();
      if (!proposed) return;
      // The map then draws the line that will be flown.
      activePoint.restartCourse();
      legOrigin = null;
      agreedChoice = activePoint.store.getState().leg?.choice;
      store.setState({ steeringTo: proposed });
      followActivePoint();
    },
  };
}
