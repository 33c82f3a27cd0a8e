import type { DeviceLink } from '@/models/devices';
import { parseSocketAddress } from '@/utils/socketAddress';
import { connect } from './lifetime';

const CONNECT_TIMEOUT_MS = 5000;

/** What react-native-tcp-socket has in common with Node's net. */
interface TcpSocket {
  on(event: 'data', listener: (bytes: Uint8Array | string) => void): unknown;
  on(event: 'connect' | 'error' | 'end' | 'close', listener: () => void): unknown;
  write(text: string, encoding: 'ascii', done: (error?: Error | null) => void): unknown;
  destroy(): unknown;
}

interface TcpOptions {
  host: string;
  port: number;
  connectTimeout: number;
  interface?: 'wifi';
}

export function createTcpLink(createConnection: (options: TcpOptions) => TcpSocket): DeviceLink {
  // Android skips a Wi-Fi with no internet unless the socket asks for that interface, and asking
  // fails while the phone is the hotspot. So each failure switches to the other way. Our patch of
  // the library keeps the choice to this one socket.
  let namesWifi = true;

  return {
    transport: 'tcp',
    open: (address, listener) =>
      connect(listener, 'unreachable', async ({ deliver, drop, onEnd }) => {
        const { host, ports } = parseSocketAddress(address);
        if (!host) throw new Error('TCP needs a host');
        const options = { host, port: ports[0], connectTimeout: CONNECT_TIMEOUT_MS };
        const socket = createConnection(namesWifi ? { ...options, interface: 'wifi' } : options);
        onEnd(() => socket.destroy());
        socket.on('data', (bytes) => deliver(bytes as Uint8Array));
        const connected = await new Promise<boolean>((resolve) => {
          socket.on('connect', () => resolve(true));
          for (const ending of ['error', 'end', 'close'] as const) {
            socket.on(ending, () => (resolve(false), drop()));
          }
        });
        if (!connected) {
          namesWifi = !namesWifi;
          throw new Error(`${address} did not answer`);
        }
        return (text) =>
          new Promise((resolve, reject) => {
            socket.write(text, 'ascii', (error) => (error ? reject(error) : resolve()));
          });
      }),
  };
}
