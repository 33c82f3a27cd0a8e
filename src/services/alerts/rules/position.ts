import type { Ports } from '@/models/ports';
import type { InternalGps } from '../../ownship/internalGps';
import { locationRemedy } from '../../ownship/locationRemedy';
import type { OwnshipService } from '../../ownship/ownshipService';
import type { AlertRule } from '../rule';
import { LOCATION_REFUSED } from './permission';

interface Needs extends Pick<Ports, 'handset'> {
  internalGps: InternalGps;
  ownship: Pick<OwnshipService, 'store'>;
}

export function positionRule(needs: Needs): AlertRule {
  const { internalGps, ownship } = needs;
  return {
    kind: 'position',
    watches: [internalGps.store],
    check({ isAirborne }) {
      const { position, lastKnown } = ownship.store.getState();
      const { permission, unavailable } = internalGps.store.getState();
      // On the ground, a missing permission has its own alert to say why there is no position.
      if (position || (permission !== 'granted' && !isAirborne)) return [];
      const silence = lastKnown ? 'GPS position lost' : 'Waiting for GPS';
      const cause = unavailable ? 'No position: the phone’s location is switched off' : silence;
      const remedy = locationRemedy(needs);
      return [
        {
          id: 'none',
          level: lastKnown ? 'caution' : 'notice',
          severity: Number(isAirborne),
          message: remedy ? LOCATION_REFUSED : cause,
          action: remedy ?? undefined,
          spoken: isAirborne ? 'GPS position lost' : undefined,
          leadsTo: { page: 'GpsStatus' },
          staysInSight: isAirborne || !lastKnown,
        },
      ];
    },
  };
}
