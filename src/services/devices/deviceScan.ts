import { LinkError, type DeviceLink, type Endpoint } from '@/models/devices';
import type { Cancel } from '@/models/ports';

// A terminal building can have hundreds in range.
const MAX_FOUND = 60;

export interface ScanProgress {
  /** In the order found, so that no row moves under a finger. */
  found: Endpoint[];
  /** Set once no kind of Bluetooth is left to search. */
  error: LinkError | null;
}

/** Searches every kind of Bluetooth that the phone has, until it is cancelled. */
export function scanForDevices(
  links: DeviceLink[],
  onProgress: (progress: ScanProgress) => void,
): Cancel {
  const stops: Cancel[] = [];
  let found: Endpoint[] = [];
  let cancelled = false;
  const stopAll = (): void => stops.splice(0).forEach((stop) => stop());

  function add(device: Endpoint): void {
    const isKnown = found.some(
      ({ transport, address }) => transport === device.transport && address === device.address,
    );
    if (cancelled || isKnown || found.length >= MAX_FOUND) return;
    found = [...found, device];
    onProgress({ found, error: null });
  }

  // In turn, since Android answers "denied" to a second prompt while the first is up.
  async function start(): Promise<void> {
    let error: LinkError | null = null;
    for (const link of links) {
      if (!link.scan || cancelled || error?.failure === 'denied') continue;
      try {
        stops.push(await link.scan(add));
      } catch (failure) {
        if (!error || error.failure === 'unavailable')
          error = LinkError.from(failure, 'unavailable');
      }
    }
    if (cancelled) stopAll();
    else if (stops.length === 0)
      onProgress({ found, error: error ?? new LinkError('unavailable') });
  }

  void start();
  return () => {
    cancelled = true;
    stopAll();
  };
}
