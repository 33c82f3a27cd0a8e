import { LinkError } from '@/models/devices';
import type { Cancel, Ports } from '@/models/ports';
import { parseSocketAddress } from '@/utils/socketAddress';
import type { ToastService } from '../toasts/toastService';
import type { DeviceService } from './deviceService';

const DISCOVERY_PORT = 63093;
const DISCOVERY_PERIOD_MS = 5000;

const STRATUS_PORT = 41500;
const STRATUS_OPEN_MODE = Uint8Array.of(0xc2, 0x53, 0xff, 0x56, 0x01, 0x01, 0x6e, 0x37);

export interface ReceiverCalls {
  /** Asks a Stratus on this Wi-Fi to send GDL90, and says in a toast whether the request left. */
  openStratus(): Promise<void>;
}

interface Needs extends Pick<Ports, 'clock' | 'links'> {
  devices: Pick<DeviceService, 'store'>;
  toasts: Pick<ToastService, 'show'>;
}

/** Some receivers send nothing until an app has said where it listens. */
export function createReceiverCalls({ clock, links, devices, toasts }: Needs): ReceiverCalls {
  const udp = links.find(({ transport }) => transport === 'udp');
  let announcedAddress: string | null = null;
  let stopAnnouncing: Cancel | undefined;

  async function broadcast(port: number, bytes: Uint8Array): Promise<void> {
    if (!udp?.broadcast) throw new LinkError('unavailable');
    await udp.broadcast(port, bytes);
  }

  async function announce(address: string): Promise<void> {
    try {
      const call = { App: 'Isogon', GDL90: { port: parseSocketAddress(address).ports[0] } };
      await broadcast(DISCOVERY_PORT, new TextEncoder().encode(JSON.stringify(call)));
    } catch {
      // Ignored: most receivers need no call, and the card already says when nothing arrives.
    }
  }

  function followCard(): void {
    const { enabled, endpoint } = devices.store.getState().adsb;
    const address = enabled && endpoint?.transport === 'udp' ? endpoint.address : null;
    if (address === announcedAddress) return;
    announcedAddress = address;
    stopAnnouncing?.();
    if (address === null) return;
    stopAnnouncing = clock.every(DISCOVERY_PERIOD_MS, () => void announce(address));
    void announce(address);
  }

  followCard();
  devices.store.subscribe(followCard);

  return {
    async openStratus() {
      const message = await broadcast(STRATUS_PORT, STRATUS_OPEN_MODE).then(
        () => 'Request sent. A Stratus 3 on this Wi-Fi should now connect.',
        (error: unknown) => LinkError.from(error, 'notSent').message,
      );
      toasts.show({ message });
    },
  };
}
