import {
  LinkError,
  type LinkConnection,
  type LinkFailure,
  type LinkListener,
} from '@/models/devices';

/** What a link uses while it sets a connection up. */
export interface Lifetime {
  deliver(bytes: Uint8Array): void;
  /** The other end or the radio ended it. */
  drop(): void;
  /** Runs when the connection ends for any reason, the last one added first. */
  onEnd(release: () => unknown): void;
}

type Write = LinkConnection['write'];

/** Gives every transport the same guarantees: no bytes after the end, one drop, and only LinkErrors. */
export async function connect(
  listener: LinkListener,
  failure: LinkFailure,
  setUp: (lifetime: Lifetime) => Promise<Write>,
): Promise<LinkConnection> {
  const releases: (() => unknown)[] = [];
  let phase = 'opening' as 'opening' | 'open' | 'ended';

  function close(): void {
    phase = 'ended';
    // Releasing what the system has already closed fails, which is harmless.
    void Promise.allSettled(releases.splice(0).map(async (release) => release()));
  }

  function drop(): void {
    const wasOpen = phase === 'open';
    close();
    if (wasOpen) listener.onDropped();
  }

  try {
    const write = await setUp({
      deliver: (bytes) => void (phase !== 'ended' && listener.onBytes(bytes)),
      drop,
      onEnd: (release) => void releases.unshift(release),
    });
    if (phase === 'ended') throw new LinkError('dropped');
    phase = 'open';
    return {
      close,
      async write(text) {
        if (phase === 'ended') throw new LinkError('dropped');
        await write(text).catch((error: unknown) =>
          Promise.reject(LinkError.from(error, 'dropped')),
        );
      },
    };
  } catch (error) {
    close();
    throw LinkError.from(error, failure);
  }
}
