import { EventEmitter } from 'node:events';

// Stand-ins for the two Bluetooth libraries, written from their types and native source. They show
// that the links handle each answer, not that a phone gives it.

export function radioUnit() {
  const events = new EventEmitter();
  const listen = (name: string, listener) => (
    events.on(name, listener),
    { remove: () => events.off(name, listener) }
  );
  const unit = {
    events,
    listen,
    id: 'AA:BB',
    name: 'Puck',
    powered: true,
    radioOn: true,
    connected: false,
    writes: [] as Buffer[],
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  };
  async function connect() {
    if (!unit.powered) throw new Error('Operation timed out');
    unit.connected = true;
  }
  async function disconnect() {
    if (!unit.connected) throw new Error('Not connected');
    vanish();
  }
  function vanish() {
    unit.connected = false;
    events.emit('gone');
  }
  return Object.assign(unit, { connect, disconnect, vanish });
}

type Unit = ReturnType<typeof radioUnit>;

export function bleManager(unit: Unit) {
  const notify = {
    isNotifiable: true,
    monitor(listener) {
      unit.listen('gone', () => listener(new Error('Device was disconnected'), null));
      const data = unit.listen('data', (bytes: Buffer) => {
        for (let at = 0; at < bytes.length; at += 20)
          listener(null, { value: bytes.toString('base64', at, at + 20) });
      });
      return {
        remove: () => (data.remove(), listener(new Error('Operation was cancelled'), null)),
      };
    },
  };
  const write = {
    isWritableWithoutResponse: true,
    writeWithoutResponse: async (value) =>
      unit.writes.push(Buffer.from(value, 'base64').subarray(0, 20)),
  };
  const device = {
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => [{ uuid: unit.service, characteristics: async () => [write, notify] }],
    onDisconnected: (listener) => unit.listen('gone', listener),
    cancelConnection: unit.disconnect,
  };
  return {
    onStateChange(listener) {
      for (const state of ['Unknown', unit.radioOn ? 'PoweredOn' : 'PoweredOff'])
        setImmediate(listener, state);
      return { remove() {} };
    },
    async startDeviceScan(_services, _options, listener) {
      listener(null, { id: 'CC:DD', name: null, localName: null });
      listener(null, { id: unit.id, name: unit.name, localName: null });
    },
    stopDeviceScan: async () => {},
    connectToDevice: () => unit.connect().then(() => device),
  };
}

export function classicRadio(unit: Unit) {
  return {
    isBluetoothEnabled: async () => unit.radioOn,
    getBondedDevices: async () => [
      { address: 'CC:DD', name: 'Watch', type: 'LOW_ENERGY' },
      { address: unit.id, name: unit.name, type: 'CLASSIC' },
    ],
    connectToDevice: unit.connect,
    disconnectFromDevice: unit.disconnect,
    onDeviceRead: (_address, listener) =>
      unit.listen('data', (bytes: Buffer) =>
        listener({ data: bytes.toString('base64').replace(/.{1,76}/g, '$&\n') }),
      ),
    onDeviceDisconnected: (listener) =>
      unit.listen('gone', () =>
        ['CC:DD', unit.id].forEach((address) => listener({ device: { address } })),
      ),
    onBluetoothDisabled: (listener) => unit.listen('radioOff', listener),
    writeToDevice: async (_address, text) => unit.writes.push(Buffer.from(text)),
  };
}
