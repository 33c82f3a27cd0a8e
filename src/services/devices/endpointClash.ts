import { DEVICE_NAMES } from '@/constants/devices';
import type { Device, DeviceKind, Endpoint } from '@/models/devices';
import { needsHost } from './networkEndpoint';

/** What only one card can have at a time: each port that it listens on, or the unit itself. */
function claimsOf(kind: DeviceKind, { transport, address }: Endpoint): string[] {
  return transport === 'udp' && !needsHost(kind, transport)
    ? address.split(', ').map((port) => `port ${port}`)
    : [`${transport} ${address}`];
}

/** Why a card cannot use this endpoint just now, in words fit to show. Null if it can. */
export function endpointClash(kind: DeviceKind, wanted: Endpoint, all: Device[]): string | null {
  const claims = claimsOf(kind, wanted);
  for (const { kind: other, enabled, endpoint } of all) {
    if (other === kind || !enabled || !endpoint) continue;
    const shared = claimsOf(other, endpoint).find((claim) => claims.includes(claim));
    if (!shared) continue;
    const name = shared.startsWith('port') ? shared : (wanted.name ?? wanted.address);
    return `${DEVICE_NAMES[other]} is using ${name}. Switch that card off first, or choose another link.`;
  }
  return null;
}
