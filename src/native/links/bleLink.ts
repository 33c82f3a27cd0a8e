import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';
import { LinkError, type DeviceLink, type LinkFailure } from '@/models/devices';
import type { BluetoothAccess } from './bluetoothAccess';
import { connect } from './lifetime';

/** Nordic UART, and the HM-10 service that SoftRF and many serial adapters use. */
const SERIAL_SERVICES = [
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  '0000ffe0-0000-1000-8000-00805f9b34fb',
];

const CONNECT_TIMEOUT_MS = 10_000;
// What every BLE device accepts in one write. Cheap adapters cut off the rest.
const WRITE_BYTES = 20;

const STATE_FAILURES: Record<string, LinkFailure> = {
  PoweredOff: 'radioOff',
  Unauthorized: 'denied',
  Unsupported: 'unavailable',
};

/** iOS says "Unknown" until its radio has started and its permission prompt has been answered. */
function whenPoweredOn(manager: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    const watch = manager.onStateChange((state: string) => {
      if (state === 'PoweredOn') resolve();
      else if (state in STATE_FAILURES) reject(new LinkError(STATE_FAILURES[state]));
      else return;
      watch.remove();
    }, true);
  });
}

async function serialCharacteristics(device: Device): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const service = (await device.services()).find(({ uuid }) =>
    SERIAL_SERVICES.includes(uuid.toLowerCase()),
  );
  if (!service) throw new LinkError('notSerial');
  return service.characteristics();
}

async function writeInPieces(characteristics: Characteristic[], text: string): Promise<void> {
  // An acknowledged write takes two radio intervals, too slow for a second's sentences on some phones.
  const quick = characteristics.find((each) => each.isWritableWithoutResponse);
  const acknowledged = characteristics.find((each) => each.isWritableWithResponse);
  const bytes = new TextEncoder().encode(text);
  for (let at = 0; at < bytes.length; at += WRITE_BYTES) {
    const piece = fromByteArray(bytes.subarray(at, at + WRITE_BYTES));
    if (quick) await quick.writeWithoutResponse(piece);
    else if (acknowledged) await acknowledged.writeWithResponse(piece);
    else throw new LinkError('notSerial');
  }
}

/** `getManager` is called only on use, since making the manager raises the prompt on iOS. */
export function createBleLink(getManager: () => BleManager, access: BluetoothAccess): DeviceLink {
  async function readyManager(permitted: () => Promise<void>): Promise<BleManager> {
    const manager = getManager();
    await permitted();
    await whenPoweredOn(manager);
    return manager;
  }

  return {
    transport: 'ble',
    async scan(onFound) {
      const manager = await readyManager(access.request);
      // Unfiltered, since many serial adapters leave their service out of what they advertise.
      await manager
        .startDeviceScan(null, null, (_, device) => {
          const name = device?.localName ?? device?.name;
          if (device && name) onFound({ transport: 'ble', address: device.id, name });
        })
        .catch(() => Promise.reject(new LinkError('unavailable')));
      return () => void manager.stopDeviceScan().catch(console.warn);
    },
    open: (address, listener) =>
      connect(listener, 'unreachable', async ({ deliver, drop, onEnd }) => {
        const manager = await readyManager(access.check);
        const device = await manager.connectToDevice(address, { timeout: CONNECT_TIMEOUT_MS });
        onEnd(() => device.cancelConnection());
        const disconnection = device.onDisconnected(drop);
        onEnd(() => disconnection.remove());
        const characteristics = await serialCharacteristics(device);
        const notifications = characteristics
          .find(({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable)
          ?.monitor((error, notified) =>
            error ? drop() : deliver(toByteArray(notified?.value ?? '')),
          );
        onEnd(() => notifications?.remove());
        return (text) => writeInPieces(characteristics, text);
      }),
  };
}
