import { LinkError, type DeviceLink } from '@/models/devices';
import { parseSocketAddress } from '@/utils/socketAddress';
import { connect, type Lifetime } from './lifetime';

/** What react-native-udp has in common with Node's dgram. */
export interface UdpSocket {
  on(event: 'message', listener: (bytes: Uint8Array) => void): unknown;
  on(event: 'listening' | 'error', listener: () => void): unknown;
  bind(port: number, address: string): unknown;
  send(
    message: string | Uint8Array,
    offset: number,
    length: number,
    port: number,
    host: string,
    done: (error?: Error | null) => void,
  ): void;
  close(): unknown;
}

export type UdpJob = 'listen' | 'send';

export interface UdpNetwork {
  /** One that sends must be allowed to broadcast. */
  createSocket(job: UdpJob): UdpSocket;
  localAddress: string;
  broadcastAddress: string;
  isOnWifi(): Promise<boolean>;
}

const ANY_PORT = 0;

export function createUdpLink(network: UdpNetwork): DeviceLink {
  // Kept until it fails, since Android's table of sockets is not safe to change while data arrives.
  let broadcaster: Promise<UdpSocket> | null = null;
  let closeBroadcaster: (() => unknown) | null = null;

  /** Nothing answers UDP, so what left by mobile data would pass for sent. */
  async function requireWifi(): Promise<void> {
    if (!(await network.isOnWifi())) throw new LinkError('noWifi');
  }

  function bind(port: number, { drop, onEnd }: Omit<Lifetime, 'deliver'>): Promise<UdpSocket> {
    return new Promise((resolve, reject) => {
      const socket = network.createSocket(port === ANY_PORT ? 'send' : 'listen');
      onEnd(() => socket.close());
      socket.on('listening', () => resolve(socket));
      socket.on('error', reject);
      socket.on('error', drop);
      socket.bind(port, network.localAddress);
    });
  }

  const send = (socket: UdpSocket, message: string | Uint8Array, port: number, host: string) =>
    new Promise<void>((resolve, reject) => {
      socket.send(message, 0, message.length, port, host, (error) =>
        error ? reject(new LinkError('notSent')) : resolve(),
      );
    });

  function dropBroadcaster(): void {
    const close = closeBroadcaster;
    broadcaster = closeBroadcaster = null;
    close?.();
  }

  return {
    transport: 'udp',
    open: (address, listener) =>
      connect(listener, 'portBusy', async (lifetime) => {
        const { host, ports } = parseSocketAddress(address);
        if (host) await requireWifi();
        const sockets = await Promise.all(
          (host ? [ANY_PORT] : ports).map((port) => bind(port, lifetime)),
        );
        for (const socket of sockets) socket.on('message', lifetime.deliver);
        return async (text) => {
          if (!host) throw new Error('A port that is listened on has nobody to send to');
          await requireWifi();
          await send(sockets[0], text, ports[0], host);
        };
      }),
    async broadcast(port, bytes) {
      try {
        await requireWifi();
        broadcaster ??= bind(ANY_PORT, {
          drop: dropBroadcaster,
          onEnd: (close) => void (closeBroadcaster = close),
        });
        await send(await broadcaster, bytes, port, network.broadcastAddress);
      } catch (error) {
        dropBroadcaster();
        throw LinkError.from(error, 'notSent');
      }
    },
  };
}
