import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { LinkError } from '@/models/devices';
import { createReceiverCalls } from '@/services/devices/receiverCalls';
import { deviceRig } from '../../support/deviceRig';
import { boundUdp, loopbackUdpLink } from '../../support/loopbackUdp';

function start(options = {}) {
  const rig = deviceRig(options);
  const broadcast = (rig.udp.broadcast = jest.fn(async () => {}));
  const sent = (encoding = 'utf8') =>
    broadcast.mock.calls
      .splice(0)
      .map(([port, bytes]) => `${port} ${Buffer.from(bytes).toString(encoding)}`);
  return { ...rig, broadcast, sent, calls: createReceiverCalls(rig) };
}

const callFor = (port: number) => `63093 {"App":"Isogon","GDL90":{"port":${port}}}`;

test('Isogon says where it listens every 5 s, only while the ADS-B card is on and on UDP', async () => {
  const { devices, pass, sent } = start();
  devices.setEnabled('sim', true);
  await pass(10);
  expect(sent()).toEqual([]);

  devices.setEnabled('adsb', true);
  await pass(10);
  expect(sent()).toEqual(Array(3).fill(callFor(4000)));

  devices.connectTo('adsb', { transport: 'udp', address: '43211', name: null });
  devices.setEnabled('adsb', false);
  await pass(10);
  devices.connectTo('adsb', { transport: 'tcp', address: '127.0.0.1:2000', name: null });
  await pass(10);
  expect(sent()).toEqual([callFor(43211)]);
});

test('a card that was left on is announced from launch, and a failure stops nothing', async () => {
  const { devices, keyValues } = start();
  devices.setEnabled('adsb', true);
  const { broadcast, pass, sent } = start({ keyValues });
  broadcast.mockRejectedValue(new LinkError('noWifi'));
  await pass(10);
  expect(sent()).toHaveLength(3);
});

test('the Stratus button sends the open-mode command once, or says why it could not', async () => {
  const { broadcast, calls, sent, toasts } = start();
  await calls.openStratus();
  expect(sent('hex')).toEqual(['41500 c253ff5601016e37']);
  expect(toasts.store.getState().toast.message).toMatch(/^Request sent/);
  broadcast.mockRejectedValue(new LinkError('noWifi'));
  await calls.openStratus();
  expect(toasts.store.getState().toast.message).toMatch(/not on Wi-Fi/);
});

test('broadcasts arrive byte for byte from one socket, which is replaced after a loss of Wi-Fi', async () => {
  const [peer, sockets] = [await boundUdp(), []];
  const isOnWifi = jest.fn(async () => true);
  const create = () => sockets[sockets.push(createSocket('udp4')) - 1];
  const link = loopbackUdpLink(create, isOnWifi);
  const send = () => link.broadcast(peer.address().port, Uint8Array.of(0xc2, 0, 0xff));

  const [[heard]] = await Promise.all([once(peer, 'message'), send(), send()]);
  expect([heard.toString('hex'), sockets.length]).toEqual(['c200ff', 1]);
  isOnWifi.mockResolvedValueOnce(false);
  await expect(send()).rejects.toMatchObject({ failure: 'noWifi' });
  await send();
  expect(sockets).toHaveLength(2);
  for (const socket of [peer, sockets[1]]) socket.close();
});
