import { toByteArray } from 'base64-js';
import type BluetoothClassic from 'react-native-bluetooth-classic';
import { LinkError, type DeviceLink } from '@/models/devices';
import type { BluetoothAccess } from './bluetoothAccess';
import { connect } from './lifetime';

type Radio = typeof BluetoothClassic;

/** The serial port profile of Garmin GLO, Dual and Bad Elf units, which only Android opens to apps. */
export function createBluetoothSerialLink(
  getRadio: () => Radio,
  access: BluetoothAccess,
): DeviceLink {
  async function readyRadio(permitted: () => Promise<void>): Promise<Radio> {
    const radio = getRadio();
    // Without the permission the library throws in native code, where nothing can catch it.
    await permitted();
    if (!(await radio.isBluetoothEnabled())) throw new LinkError('radioOff');
    return radio;
  }

  return {
    transport: 'bluetoothSerial',
    /** Lists what is paired, since pairing and its PIN belong to the system's settings. */
    async scan(onFound) {
      const radio = await readyRadio(access.request);
      for (const { address, name, type } of await radio.getBondedDevices()) {
        if (type !== 'LOW_ENERGY') onFound({ transport: 'bluetoothSerial', address, name });
      }
      return () => undefined;
    },
    open: (address, listener) =>
      connect(listener, 'unreachable', async ({ deliver, drop, onEnd }) => {
        const radio = await readyRadio(access.check);
        await radio.connectToDevice(address, { connectionType: 'binary' });
        onEnd(() => radio.disconnectFromDevice(address));
        const subscriptions = [
          // Android breaks its base64 into lines.
          radio.onDeviceRead(address, ({ data }) => deliver(toByteArray(data.replace(/\s/g, '')))),
          radio.onDeviceDisconnected(({ device }) => device?.address === address && drop()),
          radio.onBluetoothDisabled(drop),
        ];
        onEnd(() => subscriptions.forEach((subscription) => subscription.remove()));
        return async (text) => void (await radio.writeToDevice(address, text, 'ascii'));
      }),
  };
}
