import type { DeviceKind, Endpoint } from '@/models/devices';
import { formatSocketAddress, parseSocketAddress } from '@/utils/socketAddress';

export type NetworkTransport = 'udp' | 'tcp';

/** A UDP sender finds the phone by itself. Anything else has to be named. */
export const needsHost = (kind: DeviceKind, transport: NetworkTransport): boolean =>
  transport === 'tcp' || kind === 'autopilot';

/** From what the pilot typed. What it throws is fit to show. */
export function networkEndpoint(
  kind: DeviceKind,
  transport: NetworkTransport,
  typed: string,
): Endpoint {
  const { host, ports } = parseSocketAddress(typed);
  const hosted = needsHost(kind, transport);
  if (hosted && (host === null || ports.length === 0)) {
    throw new Error('Give an address and a port, such as 192.168.10.1:2000');
  }
  if (ports.length === 0) throw new Error('Give the port that it sends to, such as 4000');
  return {
    transport,
    address: formatSocketAddress({ host: hosted ? host : null, ports }),
    name: null,
  };
}
