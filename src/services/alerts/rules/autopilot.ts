import { pointName } from '../../activePoint/pointName';
import { approachStage } from '../../approaches/approachStage';
import { steerableFix, type AutopilotService } from '../../autopilot/autopilotService';
import type { OwnshipService } from '../../ownship/ownshipService';
import type { RouteService } from '../../route/routeService';
import type { AlertRule, Hazard } from '../rule';

interface Needs {
  autopilot: Pick<AutopilotService, 'store' | 'acceptProposed'>;
  ownship: Pick<OwnshipService, 'store'>;
  route: Pick<RouteService, 'store'>;
}

const NO_FIX: Hazard = {
  id: 'noFix',
  level: 'warning',
  message: 'Autopilot steering is invalid: no real GPS fix',
  spoken: 'Autopilot steering invalid',
  staysInSight: true,
};

const WILL_END: Hazard = {
  id: 'willEnd',
  level: 'caution',
  message: 'Autopilot steering will end where the approach begins',
};

const ENDED: Hazard = {
  id: 'ended',
  level: 'warning',
  message: 'Autopilot steering has ended. It does not fly an approach',
  spoken: 'Autopilot steering ended',
};

export function autopilotRule({ autopilot, ownship, route }: Needs): AlertRule {
  let steeredUpToApproach = false;
  return {
    kind: 'autopilot',
    watches: [autopilot.store, route.store],
    rearmsAfterMs: 0,
    check({ isAirborne }) {
      const { steeringTo, proposed } = autopilot.store.getState();
      const stage = approachStage(route.store.getState());
      if (stage && stage !== 'loaded') return steeredUpToApproach ? [ENDED] : [];
      steeredUpToApproach = steeringTo !== null;
      if (steeringTo && !steerableFix(ownship.store.getState())) {
        return [isAirborne ? NO_FIX : { ...NO_FIX, spoken: undefined }];
      }
      if (!proposed)
        return steeringTo && stage && route.store.getState().isFollowed ? [WILL_END] : [];
      const way = route.store.getState().isFollowed ? 'along the route, first to' : 'to';
      const meanwhile = steeringTo ? ` It is still steering to ${pointName(steeringTo)}.` : '';
      return [
        {
          id: `${proposed.lat},${proposed.lon}`,
          level: 'caution',
          message: `Steer the autopilot ${way} ${pointName(proposed)}?${meanwhile}`,
          action: { label: 'Steer', onPress: autopilot.acceptProposed },
          // The airplane is flying to one point while the map shows another.
          staysInSight: steeringTo !== null,
        },
      ];
    },
  };
}
