import { SECOND_MS } from '@/constants/units';
import type { DeviceLink, Transport } from '@/models/devices';
import { connect } from '@/native/links/lifetime';
import type { DevWorld } from '../../world';
import { recordings } from './recordings';
import { SAMPLE_TALKERS } from './sampleTalkers';
import { SAMPLE_UNITS, sampleUnitAt } from './sampleUnits';

const BLE_NOTIFICATION_BYTES = 20;

type World = Pick<DevWorld, 'clock' | 'controls' | 'aircraft'>;

function createReplayLink({ clock, controls, aircraft }: World, transport: Transport): DeviceLink {
  // UDP has no connection to refuse or to drop: a missing sender is only silence.
  const isConnected = transport !== 'udp';
  const pieceBytes = transport === 'ble' ? BLE_NOTIFICATION_BYTES : Infinity;

  return {
    transport,
    open: (address, listener) =>
      connect(listener, 'unreachable', async ({ deliver, drop, onEnd }) => {
        const kind = sampleUnitAt(transport, address)?.kind;
        const sample = kind && SAMPLE_TALKERS[kind]();
        const isPowered = (): boolean =>
          kind !== undefined && !controls.getState().unpowered.includes(kind);
        if (isConnected && !isPowered()) throw new Error(`${address} does not answer`);

        function talk(): void {
          if (!sample || !isPowered()) return void (isConnected && drop());
          const { playing } = recordings.getState();
          for (const bytes of (playing?.kind === kind ? playing.talker : sample)(aircraft())) {
            for (let at = 0; at < bytes.length; at += pieceBytes)
              deliver(bytes.subarray(at, at + pieceBytes));
          }
        }
        onEnd(clock.after(0, talk));
        onEnd(clock.every(SECOND_MS, talk));
        return async (text) => console.debug(text);
      }),
  };
}

/** Links that open no socket: they speak for the sample devices, in the real protocols. */
export function createReplayLinks(world: World): DeviceLink[] {
  const withScan = (link: DeviceLink): DeviceLink => ({
    ...link,
    async scan(onFound) {
      for (const { endpoint } of SAMPLE_UNITS)
        if (endpoint.transport === link.transport) onFound(endpoint);
      return () => undefined;
    },
  });
  return [
    // The sample receiver sends without being called.
    { ...createReplayLink(world, 'udp'), broadcast: async () => undefined },
    createReplayLink(world, 'tcp'),
    withScan(createReplayLink(world, 'ble')),
    withScan(createReplayLink(world, 'bluetoothSerial')),
  ];
}
