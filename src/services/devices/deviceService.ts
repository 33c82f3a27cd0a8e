import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { DEFAULT_ENDPOINTS } from '@/constants/devices';
import {
  DEVICE_KINDS,
  endpointSchema,
  type Device,
  type DeviceKind,
  type Endpoint,
} from '@/models/devices';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { readStored, writeStored, type StoredFormat } from '@/stores/storedStore';
import { consumersOf, forgetDevice, type ConsumingServices } from './consumers';
import { scanForDevices, type ScanProgress } from './deviceScan';
import { startSession, type DeviceSession } from './deviceSession';
import { endpointClash } from './endpointClash';

export type Devices = Record<DeviceKind, Device>;
type Choice = Pick<Device, 'endpoint' | 'enabled'>;

export interface DeviceService {
  store: Readable<Devices>;
  /** A device with no endpoint stays off. It refuses as `connectTo` does. */
  setEnabled(kind: DeviceKind, enabled: boolean): string | null;
  /** Switches the device on there. If another card has that link, it changes nothing and says so. */
  connectTo(kind: DeviceKind, endpoint: Endpoint): string | null;
  scan(onProgress: (progress: ScanProgress) => void): Cancel;
  sendToAutopilot(sentences: string[]): void;
}

type Needs = Pick<Ports, 'clock' | 'handset' | 'keyValues' | 'links'> & ConsumingServices;

/** A pilot who has forgotten these must not take off with them on. */
const OFF_AT_LAUNCH: DeviceKind[] = ['autopilot', 'sim'];

const choiceSchema = z.object({ endpoint: endpointSchema.nullable(), enabled: z.boolean() });
const formatOf = (kind: DeviceKind): StoredFormat<Choice> => ({
  key: `devices.${kind}`,
  version: 1,
  schema: choiceSchema,
});

function unheardDevice(kind: DeviceKind, { endpoint, enabled }: Choice): Device {
  return {
    kind,
    endpoint,
    enabled,
    state: enabled ? 'connecting' : 'off',
    lastMessageAt: null,
    messagesPerSecond: null,
    damagedMessages: 0,
    error: null,
    hearsBytes: false,
    hasFix: false,
    satellites: null,
    lastUplinkAt: null,
  };
}

export function createDeviceService(needs: Needs): DeviceService {
  const { clock, handset, keyValues, links } = needs;
  const store = createStore(() => ({}) as Devices);
  const sessions = new Map<DeviceKind, DeviceSession>();

  function update(kind: DeviceKind, changes: Partial<Device>): void {
    const device = store.getState()[kind];
    const next = { ...device, ...changes };
    if (!shallow(device, next)) store.setState({ [kind]: next });
  }

  function apply(kind: DeviceKind, { endpoint, enabled }: Choice): void {
    sessions.get(kind)?.stop();
    if (sessions.delete(kind)) forgetDevice(kind, needs);
    update(kind, unheardDevice(kind, { endpoint, enabled: enabled && endpoint !== null }));
    if (!enabled || !endpoint) return;
    const session = startSession({
      clock,
      link: links.find(({ transport }) => transport === endpoint.transport),
      endpoint,
      consumers: consumersOf(kind, needs),
      onChange: (changes) => update(kind, changes),
    });
    sessions.set(kind, session);
  }

  function choose(kind: DeviceKind, { endpoint, enabled }: Choice): string | null {
    const clash = endpoint && endpointClash(kind, endpoint, Object.values(store.getState()));
    if (enabled && clash) return clash;
    apply(kind, { endpoint, enabled });
    writeStored(keyValues, formatOf(kind), {
      endpoint,
      enabled: enabled && !OFF_AT_LAUNCH.includes(kind),
    });
    return null;
  }

  for (const kind of DEVICE_KINDS) {
    apply(
      kind,
      readStored(keyValues, formatOf(kind)) ?? {
        endpoint: DEFAULT_ENDPOINTS[kind],
        enabled: false,
      },
    );
  }
  handset.onForegroundChange(
    (inForeground) => inForeground && sessions.forEach((session) => session.wake()),
  );

  return {
    store,
    setEnabled: (kind, enabled) =>
      choose(kind, { endpoint: store.getState()[kind].endpoint, enabled }),
    connectTo: (kind, endpoint) => choose(kind, { endpoint, enabled: true }),
    scan: (onProgress) => scanForDevices(links, onProgress),
    sendToAutopilot: (sentences) => sessions.get('autopilot')?.send(sentences),
  };
}
