import { DEVICE_NAMES } from '@/constants/devices';
import { DEVICE_KINDS } from '@/models/devices';
import type { DeviceService } from '../../devices/deviceService';
import type { AlertRule, Hazard } from '../rule';

export function deviceRule({ devices }: { devices: Pick<DeviceService, 'store'> }): AlertRule {
  return {
    kind: 'device',
    watches: [devices.store],
    // Every loss is announced, since a pilot who has seen the device come back relies on it again.
    rearmsAfterMs: 0,
    check: ({ isAirborne }) =>
      DEVICE_KINDS.filter((kind) => devices.store.getState()[kind].state === 'lost').map(
        (kind): Hazard => {
          const message = `${DEVICE_NAMES[kind]} lost`;
          const spoken = isAirborne ? message.replace('ADS-B', 'A D S B') : undefined;
          return { id: kind, level: 'caution', message, spoken, leadsTo: { page: 'Devices' } };
        },
      ),
  };
}
