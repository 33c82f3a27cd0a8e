import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import type { InternalGps } from '../../ownship/internalGps';
import { locationRemedy } from '../../ownship/locationRemedy';
import type { OwnshipService } from '../../ownship/ownshipService';
import type { PackageService } from '../../packages/packageService';
import type { AlertRule, Hazard } from '../rule';

/** In the air, the position rule says this, as a caution. */
export const LOCATION_REFUSED = 'No ownship position: allow precise location';

interface Needs extends Pick<Ports, 'handset'> {
  internalGps: InternalGps;
  keyValues: { saving: Readable<{ failing: boolean }> };
  ownship: Pick<OwnshipService, 'store'>;
  packages: Pick<PackageService, 'storage'>;
}

/** What the phone withholds: its location, or its storage. */
export function permissionRule(needs: Needs): AlertRule {
  const { handset, internalGps, keyValues, ownship, packages } = needs;
  return {
    kind: 'permission',
    watches: [internalGps.store, keyValues.saving, packages.storage],
    rearmsAfterMs: 0,
    check({ isAirborne }) {
      const hazards: Hazard[] = [];
      const notice = (id: string, message: string, action?: Hazard['action']): void =>
        void hazards.push({ id, level: 'notice', message, action });
      const remedy = locationRemedy(needs);
      if (remedy && ownship.store.getState().fix) {
        notice('backup', 'No backup GPS: allow precise location', remedy);
      } else if (remedy && !isAirborne) {
        notice('location', LOCATION_REFUSED, remedy);
      }
      if (packages.storage.getState().writable === false) {
        const settings = { label: 'Settings', onPress: handset.openSystemSettings };
        notice('storage', 'No downloads: storage is full or denied', settings);
      }
      if (keyValues.saving.getState().failing) {
        notice('unsaved', 'Storage is full: changes will be lost if the app closes');
      }
      return hazards;
    },
  };
}
