import { LinkError, type DeviceLink, type LinkConnection } from '@/models/devices';
import type { Cancel, Clock } from '@/models/ports';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;

interface KeepOpenOptions {
  clock: Clock;
  link: DeviceLink | undefined;
  address: string;
  onBytes(bytes: Uint8Array): void;
  /** After each attempt and each drop. Null means that it is open. */
  onOutcome(error: LinkError | null): void;
}

export interface KeptLink {
  /** Null while it is not open. */
  connection(): LinkConnection | null;
  /** The link has proved useful, so the next failure is retried promptly. */
  resetBackoff(): void;
  /** For a link that has died without saying so. */
  reopen(): void;
  stop(): void;
}

/** Opens a link and opens it again whenever it fails, waiting twice as long each time. */
export function keepOpen({ clock, link, address, onBytes, onOutcome }: KeepOpenOptions): KeptLink {
  let connection: LinkConnection | null = null;
  let cancelRetry: Cancel | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  function retryLater(error: LinkError): void {
    connection = null;
    onOutcome(error);
    if (error.failure === 'unavailable') return;
    cancelRetry = clock.after(retryMs, attempt);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
  }

  async function attempt(): Promise<void> {
    try {
      if (!link) throw new LinkError('unavailable');
      const opened = await link.open(address, {
        onBytes: (bytes) => void (stopped || onBytes(bytes)),
        onDropped: () => retryLater(new LinkError('dropped')),
      });
      if (stopped) return opened.close();
      connection = opened;
      onOutcome(null);
    } catch (error) {
      if (!stopped) retryLater(LinkError.from(error, 'unreachable'));
    }
  }

  void attempt();

  return {
    connection: () => connection,
    resetBackoff: () => void (retryMs = FIRST_RETRY_MS),
    reopen() {
      if (!connection) return;
      connection.close();
      connection = null;
      cancelRetry = clock.after(FIRST_RETRY_MS, attempt);
    },
    stop() {
      stopped = true;
      cancelRetry?.();
      connection?.close();
      connection = null;
    },
  };
}
