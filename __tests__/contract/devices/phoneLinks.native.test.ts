import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceLinks } from '@/native/links/deviceLinks';

// The socket libraries' own JavaScript, over stand-ins for their native halves.

const base64 = (text: string) => Buffer.from(text).toString('base64');

async function open(transport: string, address: string) {
  const received = [];
  const listener = { onBytes: (bytes) => received.push(String(bytes)), onDropped: jest.fn() };
  const link = createDeviceLinks().find((each) => each.transport === transport);
  return { ...(await link.open(address, listener)), ...listener, received };
}

test.each(['udp', 'tcp', 'ble'])(
  'without its native half, the %s link is unavailable',
  async (transport) => {
    await expect(open(transport, '127.0.0.1:9')).rejects.toMatchObject({ failure: 'unavailable' });
  },
);

test('react-native-udp binds each port, receives and sends', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const native = (NativeModules.UdpSockets = {
    createSocket() {},
    bind: jest.fn((_id, port, address, _options, done) => done(null, { port, address })),
    send: jest.fn((_id, _data, _port, _host, done) => done()),
    close: jest.fn((_id, done) => done()),
  });
  const listening = await open('udp', '4000, 43211');
  DeviceEventEmitter.emit('udp-1-data', { data: base64('hello') });
  listening.close();
  await (await open('udp', '127.0.0.1:9')).write('$GPRMC');

  expect(native.bind.mock.calls.map(([, port]) => port)).toEqual([4000, 43211, 0]);
  expect(listening.received).toEqual(['hello']);
  expect(native.close).toHaveBeenCalledTimes(2);
  expect(native.send.mock.calls[0].slice(1, 4)).toEqual([base64('$GPRMC'), 9, '127.0.0.1']);
});

test('react-native-tcp-socket tries without Wi-Fi after a failure, then carries bytes both ways', async () => {
  const tell = (event: string, body: object) =>
    void Promise.resolve().then(() => DeviceEventEmitter.emit(event, body));
  NativeModules.TcpSockets = {
    addListener() {},
    removeListeners() {},
    connect: (id, _host, _port, options) =>
      options.interface
        ? tell('error', { id, error: 'Interface wifi unreachable' })
        : tell('connect', { id, connection: {} }),
    write: (id, data, msgId) => (tell('data', { id, data }), tell('written', { id, msgId })),
    destroy: (id) => tell('close', { id }),
  };
  const link = createDeviceLinks().find(({ transport }) => transport === 'tcp');
  const listener = { onBytes: jest.fn(), onDropped: jest.fn() };
  await expect(link.open('127.0.0.1:9', listener)).rejects.toMatchObject({
    failure: 'unreachable',
  });
  await (await link.open('127.0.0.1:9', listener)).write('echo');
  expect(String(listener.onBytes.mock.calls)).toBe('echo');
  expect(listener.onDropped).not.toHaveBeenCalled();
});
