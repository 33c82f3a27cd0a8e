import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createConnection, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { LinkError } from '@/models/devices';
import { createBleLink } from '@/native/links/bleLink';
import { createBluetoothSerialLink } from '@/native/links/bluetoothSerialLink';
import { createTcpLink } from '@/native/links/tcpLink';
import { createReplayLinks } from '../../../dev/fakes/links';
import { recordings } from '../../../dev/fakes/links/recordings';
import { SAMPLE_UNITS } from '../../../dev/fakes/links/sampleUnits';
import { manualClock } from '../../support/fakePorts';
import { boundUdp, LOOPBACK, loopbackUdpLink } from '../../support/loopbackUdp';
import { bleManager, classicRadio, radioUnit } from './radios';

const GRANTED = { check: async () => {}, request: async () => {} };
// As long as the longest datagram that a real Stratux was seen to send.
const EVERY_BYTE = Buffer.from(Array.from({ length: 43_124 }, (_, at) => at % 256));

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

async function until(isDone: () => unknown) {
  while (!isDone()) await sleep(2);
}

// Each far end gives its link, the address to open, and ways to talk, listen, vanish and refuse.

async function udpEnd() {
  const [peer, spare] = [await boundUdp(), await boundUdp()];
  const { port } = spare.address();
  await once(spare.close(), 'close');
  const writes = [];
  peer.on('message', (bytes) => writes.push(bytes));
  cleanups.push(() => peer.close());
  let ours;
  return {
    link: loopbackUdpLink(() => (ours = createSocket('udp4'))),
    address: String(port),
    writeAddress: `${LOOPBACK}:${peer.address().port}`,
    writes,
    say: (bytes) => peer.send(bytes, port, LOOPBACK),
    vanish: () => ours.emit('error', new Error('The network is down')),
    refusingAddress: () => String(peer.address().port),
  };
}

async function tcpEnd() {
  const [writes, peers] = [[], []];
  const server = createServer((socket) =>
    peers.push(socket.on('data', (bytes) => writes.push(bytes)).on('error', () => {})),
  );
  await once(server.listen(0, LOOPBACK), 'listening');
  cleanups.push(() => (peers.forEach((peer) => peer.destroy()), server.close()));
  const address = `${LOOPBACK}:${server.address().port}`;
  let connections = 0;
  const withPeer = (act) => until(() => peers.length === connections).then(() => act(peers.at(-1)));
  return {
    link: createTcpLink((options) => (connections++, createConnection(options))),
    address,
    writes,
    say: (bytes) => withPeer((peer) => peer.write(bytes)),
    vanish: () => withPeer((peer) => peer.end()),
    refusingAddress: () => (server.close(), address),
  };
}

const RADIO_LINKS = {
  BLE: (unit, access = GRANTED) => createBleLink(() => bleManager(unit), access),
  'Bluetooth serial': (unit, access = GRANTED) =>
    createBluetoothSerialLink(() => classicRadio(unit), access),
};

const radioEnd = (makeLink) => () => {
  const unit = radioUnit();
  return {
    link: makeLink(unit),
    address: unit.id,
    writes: unit.writes,
    say: (bytes) => unit.events.emit('data', bytes),
    vanish: unit.vanish,
    refusingAddress: () => ((unit.powered = false), unit.id),
  };
};

function replayEnd() {
  const [clock, controls, writes] = [manualClock(), createStore(() => ({ unpowered: [] })), []];
  const { endpoint } = SAMPLE_UNITS.find(({ kind }) => kind === 'gps');
  const log = jest
    .spyOn(console, 'debug')
    .mockImplementation((text) => writes.push(Buffer.from(text)));
  cleanups.push(() => log.mockRestore());
  const powerOff = () => controls.setState({ unpowered: ['gps'] });
  return {
    link: createReplayLinks({ clock, controls, aircraft: () => null }).find(
      ({ transport }) => transport === endpoint.transport,
    ),
    address: endpoint.address,
    writes,
    say: (bytes) => (
      recordings.setState({ playing: { name: '', kind: 'gps', talker: () => [bytes] } }),
      clock.advance(clock.monotonic() % 1000 === 0 ? 1 : 1000)
    ),
    vanish: () => (powerOff(), clock.advance(2000)),
    refusingAddress: () => (powerOff(), endpoint.address),
  };
}

async function open(link, address: string) {
  const [pieces, onDropped] = [[], jest.fn()];
  const connection = await link.open(address, {
    onBytes: (bytes) => pieces.push(bytes),
    onDropped,
  });
  cleanups.unshift(connection.close);
  return { ...connection, onDropped, received: () => Buffer.concat(pieces) };
}

describe.each([
  ['UDP on loopback', udpEnd],
  ['TCP on loopback', tcpEnd],
  ...Object.entries(RADIO_LINKS).map(([name, makeLink]) => [name, radioEnd(makeLink)]),
  ['the dev build’s replay', replayEnd],
])('%s', (_, farEnd) => {
  test('delivers every byte in order', async () => {
    const { link, address, say } = await farEnd();
    const { received } = await open(link, address);
    await say(EVERY_BYTE);
    await until(() => received().length >= EVERY_BYTE.length);
    expect(received().equals(EVERY_BYTE)).toBe(true);
  });

  test('writes a second’s sentences whole', async () => {
    const { link, address, writeAddress = address, writes } = await farEnd();
    const text = '$GPRMC,,V,,,,,,,,,,N*53\r\n'.repeat(10);
    await (await open(link, writeAddress)).write(text);
    await until(() => Buffer.concat(writes).length >= text.length);
    expect(Buffer.concat(writes).toString()).toBe(text);
  });

  test('once closed it is silent, refuses writes and can be opened again', async () => {
    const { link, address, say } = await farEnd();
    const first = await open(link, address);
    first.close();
    first.close();
    await expect(first.write('x')).rejects.toMatchObject({ failure: 'dropped' });
    const second = await open(link, address);
    await say(Buffer.from('again'));
    await until(() => second.received().length > 0);
    expect([first.received().length, first.onDropped.mock.calls]).toEqual([0, []]);
  });

  test('reports a drop once', async () => {
    const { link, address, vanish } = await farEnd();
    const { onDropped } = await open(link, address);
    await vanish();
    await until(() => onDropped.mock.calls.length > 0);
    await sleep(20);
    expect(onDropped).toHaveBeenCalledTimes(1);
  });

  test('a failure to open is a LinkError', async () => {
    const { link, refusingAddress } = await farEnd();
    await expect(open(link, refusingAddress())).rejects.toBeInstanceOf(LinkError);
  });
});

describe.each(Object.entries(RADIO_LINKS))('%s and the radio', (_, makeLink) => {
  test('a scan lists only what the pilot could use', async () => {
    const [link, found] = [makeLink(radioUnit()), []];
    (await link.scan((device) => found.push(device)))();
    expect(found).toEqual([{ transport: link.transport, address: 'AA:BB', name: 'Puck' }]);
  });

  test('a radio that is off is named as the cause', async () => {
    const link = makeLink(Object.assign(radioUnit(), { radioOn: false }));
    await expect(link.scan(() => {})).rejects.toMatchObject({ failure: 'radioOff' });
    await expect(open(link, 'AA:BB')).rejects.toMatchObject({ failure: 'radioOff' });
  });

  test('opening checks the permission and never prompts', async () => {
    const access = { check: () => Promise.reject(new LinkError('denied')), request: jest.fn() };
    await expect(open(makeLink(radioUnit(), access), 'AA:BB')).rejects.toMatchObject({
      failure: 'denied',
    });
    expect(access.request).not.toHaveBeenCalled();
  });
});

test('a BLE device with no serial service is refused and let go', async () => {
  const unit = Object.assign(radioUnit(), { service: '0000180d-0000-1000-8000-00805f9b34fb' });
  await expect(open(RADIO_LINKS.BLE(unit), unit.id)).rejects.toMatchObject({
    failure: 'notSerial',
  });
  expect(unit.connected).toBe(false);
});
