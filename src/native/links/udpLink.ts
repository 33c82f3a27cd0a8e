import type { DeviceLink } from '@/models/devices';
import { parseSocketAddress } from '@/utils/socketAddress';
import { connect, type Lifetime } from './lifetime';

/** What react-native-udp has in common with Node's dgram. */
export interface UdpSocket {
  on(event: 'message', listener: (bytes: Uint8Array) => void): unknown;
  on(event: 'listening' | 'error', listener: () => void): unknown;
  bind(port: number, address: string): unknown;
  send(
    text: string,
    offset: number,
    length: number,
    port: number,
    host: string,
    done: (error?: Error | null) => void,
  ): void;
  close(): unknown;
}

const ANY_PORT = 0;

export function createUdpLink(createSocket: () => UdpSocket, localAddress: string): DeviceLink {
  function bind(port: number, { drop, onEnd }: Lifetime): Promise<UdpSocket> {
    return new Promise((resolve, reject) => {
      const socket = createSocket();
      onEnd(() => socket.close());
      socket.on('listening', () => resolve(socket));
      socket.on('error', reject);
      socket.on('error', drop);
      socket.bind(port, localAddress);
    });
  }

  return {
    transport: 'udp',
    open: (address, listener) =>
      connect(listener, 'portBusy', async (lifetime) => {
        const { host, ports } = parseSocketAddress(address);
        const sockets = await Promise.all(
          (host ? [ANY_PORT] : ports).map((port) => bind(port, lifetime)),
        );
        for (const socket of sockets) socket.on('message', lifetime.deliver);
        return (text) =>
          new Promise((resolve, reject) => {
            if (!host) throw new Error('A port that is listened on has nobody to send to');
            sockets[0].send(text, 0, text.length, ports[0], host, (error) =>
              error ? reject(error) : resolve(),
            );
          });
      }),
  };
}
