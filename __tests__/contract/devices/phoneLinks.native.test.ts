import { system } from '../../support/phone';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createDeviceLinks } from '@/native/links/deviceLinks';

// The socket libraries' own JavaScript, over stand-ins for their native halves.

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  system.sockets.clear();
  system.sent.length = 0;
});
afterEach(() => jest.restoreAllMocks());

async function open(transport: string, address: string) {
  const received = [];
  const listener = { onBytes: (bytes) => received.push(String(bytes)), onDropped: jest.fn() };
  const link = createDeviceLinks().find((each) => each.transport === transport);
  return { ...(await link.open(address, listener)), ...listener, received };
}

test.each(['udp', 'tcp', 'ble'])(
  'without its native half, the %s link is unavailable',
  async (transport) => {
    jest.replaceProperty(NativeModules, 'UdpSockets', undefined);
    await expect(open(transport, '127.0.0.1:9')).rejects.toMatchObject({ failure: 'unavailable' });
  },
);

describe.each(['ios', 'android'])('react-native-udp on %s', (os) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('binds each port, receives and lets go', async () => {
    const listening = await open('udp', '4000, 43211');
    system.receive(4000, Buffer.from('hello'));
    system.receive(43211, Buffer.from('again'));
    listening.close();
    expect([listening.received, system.sockets.size]).toEqual([['hello', 'again'], 0]);
  });

  test.each(['127.0.0.1', '127.255.255.255'])('sends to %s', async (host) => {
    await (await open('udp', `${host}:9`)).write('$GPRMC');
    expect(system.sent).toEqual([{ bytes: Buffer.from('$GPRMC'), host, port: 9 }]);
  });

  test('sends nothing by mobile data, and names the cause', async () => {
    const { write } = await open('udp', '127.0.0.1:9');
    jest.replaceProperty(system, 'wifiAddress', null);
    await expect(write('$GPRMC')).rejects.toMatchObject({ failure: 'noWifi' });
    await expect(open('udp', '127.0.0.1:9')).rejects.toMatchObject({ failure: 'noWifi' });
    expect(system.sent).toEqual([]);
  });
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
