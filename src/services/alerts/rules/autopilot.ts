import { pointName } from '../../activePoint/pointName';
import { steerableFix, type AutopilotService } from '../../autopilot/autopilotService';
import type { OwnshipService } from '../../ownship/ownshipService';
import type { AlertRule, Hazard } from '../rule';

interface Needs {
  autopilot: Pick<AutopilotService, 'store' | 'acceptProposed'>;
  ownship: Pick<OwnshipService, 'store'>;
}

const NO_FIX: Hazard = {
  id: 'noFix',
  level: 'warning',
  message: 'Autopilot steering is invalid: no real GPS fix',
  spoken: 'Autopilot steering invalid',
  staysInSight: true,
};

export function autopilotRule({ autopilot, ownship }: Needs): AlertRule {
  return {
    kind: 'autopilot',
    watches: [autopilot.store],
    rearmsAfterMs: 0,
    check({ isAirborne }) {
      const { steeringTo, proposed } = autopilot.store.getState();
      if (steeringTo && !steerableFix(ownship.store.getState())) {
        return [isAirborne ? NO_FIX : { ...NO_FIX, spoken: undefined }];
      }
      if (!proposed) return [];
      const meanwhile = steeringTo ? ` It is still steering to ${pointName(steeringTo)}.` : '';
      return [
        {
          id: `${proposed.lat},${proposed.lon}`,
          level: 'caution',
          message: `Steer the autopilot to ${pointName(proposed)}?${meanwhile}`,
          action: { label: 'Steer', onPress: autopilot.acceptProposed },
          // The airplane is flying to one point while the map shows another.
          staysInSight: steeringTo !== null,
        },
      ];
    },
  };
}
