import { z } from 'zod';
import type { Satellite } from './sky';

export const DEVICE_KINDS = ['adsb', 'gps', 'autopilot', 'sim'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const endpointSchema = z.object({
  transport: z.enum(['udp', 'tcp', 'ble', 'bluetoothSerial']),
  /** Ports to listen on ("4000, 43211"), a host and port ("192.168.10.1:2000") or a Bluetooth id. */
  address: z.string(),
  /** What a Bluetooth device calls itself. */
  name: z.string().nullable(),
});
export type Endpoint = z.infer<typeof endpointSchema>;
export type Transport = Endpoint['transport'];

const FAILURE_MESSAGES = {
  unavailable: 'This kind of connection could not be loaded on this phone. Choose another.',
  denied: 'Isogon may not use Bluetooth. Allow it in the phone’s settings.',
  radioOff: 'Bluetooth is switched off. Switch it on in the phone’s settings.',
  portBusy: 'The port could not be opened. Close any other flight app that uses it.',
  noWifi: 'The phone is not on Wi-Fi. Join the device’s network.',
  notSent: 'The phone did not send it. On an iPhone or iPad, allow Local Network for Isogon.',
  unreachable: 'It does not answer. Check that it is switched on and in range.',
  notSerial: 'This Bluetooth device has no serial data service. Choose another.',
  dropped: 'The connection dropped. Isogon keeps trying.',
} as const;
export type LinkFailure = keyof typeof FAILURE_MESSAGES;

/** What every DeviceLink call rejects with. Its message is fit to show. */
export class LinkError extends Error {
  readonly failure: LinkFailure;

  constructor(failure: LinkFailure) {
    super(FAILURE_MESSAGES[failure]);
    this.failure = failure;
  }

  static from(error: unknown, otherwise: LinkFailure): LinkError {
    return error instanceof LinkError ? error : new LinkError(otherwise);
  }
}

export interface Device {
  kind: DeviceKind;
  /** Null until one has been chosen. */
  endpoint: Endpoint | null;
  enabled: boolean;
  state: 'off' | 'connecting' | 'connected' | 'lost';
  /** For the autopilot, when the last sentences were sent. */
  lastMessageAt: number | null;
  messagesPerSecond: number | null;
  damagedMessages: number;
  /** Why the link is not open. */
  error: LinkError | null;
  /** Bytes are arriving, whether or not they make sense. */
  hearsBytes: boolean;
  hasFix: boolean;
  /** Null while the device lists none. */
  satellites: Satellite[] | null;
  lastUplinkAt: number | null;
}

export interface LinkListener {
  /** One whole datagram over UDP. Over the others, any piece of the stream. */
  onBytes(bytes: Uint8Array): void;
  /** At most once, and never after `close`. */
  onDropped(): void;
}

export interface LinkConnection {
  write(text: string): Promise<void>;
  close(): void;
}

type StopScan = () => void;

/** Moves bytes to and from one kind of transport. It decodes nothing. */
export interface DeviceLink {
  transport: Transport;
  /** Never prompts, since it also runs by itself in flight. */
  open(address: string, listener: LinkListener): Promise<LinkConnection>;
  /** Bluetooth only. It asks for the permission if need be, and may name a device twice. */
  scan?(onFound: (device: Endpoint) => void): Promise<StopScan>;
  /** UDP only. Sends one datagram to every host on the Wi-Fi. */
  broadcast?(port: number, bytes: Uint8Array): Promise<void>;
}
