import type { DeviceLink, LinkConnection } from '@/models/devices';
import type { PhoneClock } from '../clock';

/**
 * In flight, a link's data keeps the app's timers going. Once parked, the link drops itself, since
 * Android would go on decoding in a flight bag. The retry's timer then waits for the app's return.
 */
export function tiedToClock(link: DeviceLink, clock: PhoneClock): DeviceLink {
  return {
    ...link,
    async open(address, listener) {
      let connection: LinkConnection | null = null;
      connection = await link.open(address, {
        onDropped: () => listener.onDropped(),
        onBytes(bytes) {
          if (connection && clock.isResting()) {
            connection.close();
            return listener.onDropped();
          }
          listener.onBytes(bytes);
          clock.catchUp();
        },
      });
      return connection;
    },
  };
}
