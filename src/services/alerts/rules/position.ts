import type { InternalGps } from '../../ownship/internalGps';
import type { OwnshipService } from '../../ownship/ownshipService';
import type { AlertRule } from '../rule';

interface Needs {
  internalGps: Pick<InternalGps, 'store'>;
  ownship: Pick<OwnshipService, 'store'>;
}

export function positionRule({ internalGps, ownship }: Needs): AlertRule {
  return {
    kind: 'position',
    watches: [internalGps.store],
    check({ isAirborne }) {
      const { position, lastKnown } = ownship.store.getState();
      const { permission, unavailable } = internalGps.store.getState();
      // On the ground, a missing permission has its own alert to say why there is no position.
      if (position || (permission !== 'granted' && !isAirborne)) return [];
      const silence = lastKnown ? 'GPS position lost' : 'Waiting for GPS';
      return [
        {
          id: 'none',
          level: lastKnown ? 'caution' : 'notice',
          severity: Number(isAirborne),
          message: unavailable ? 'No position: the phone’s location is switched off' : silence,
          spoken: isAirborne ? 'GPS position lost' : undefined,
          leadsTo: { page: 'GpsStatus' },
          staysInSight: isAirborne || !lastKnown,
        },
      ];
    },
  };
}
