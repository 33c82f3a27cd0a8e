import { LinkError, type Endpoint } from '@/models/devices';
import { networkEndpoint } from '@/services/devices/networkEndpoint';
import { uplinkOf, weatherApdu } from '../../../dev/fakes/links/fisbFrames';
import { altitudeFrame, heartbeatFrame, reportFrame } from '../../../dev/fakes/links/gdl90Frames';
import { deviceRig, puppetLink, trafficAt } from '../../support/deviceRig';
import { fixAt, settle } from '../../support/fakePorts';

const PUCK: Endpoint = { transport: 'ble', address: 'AA', name: 'Puck' };
// From a u-blox log in gpsd's tests.
const RMC = '$GNRMC,171926.00,A,4404.14063,N,12118.85478,W,0.117,,180315,,,A*76\r\n';
const NO_FIX = '$GPRMC,,V,,,,,,,,,,N*53\r\n';
const XGPS = 'XGPSMy Sim,-80.11,34.55,1200.1,359.05,55.6';

function withInternalGps() {
  const rig = deviceRig();
  const fly = (seconds: number, talk = () => {}) =>
    rig.pass(seconds, () => (rig.ownship.report('internal', fixAt(47, -122)), talk()));
  const status = (kind = 'gps') => [
    rig.devices.store.getState()[kind].state,
    rig.ownship.store.getState().fix?.source,
  ];
  return { ...rig, fly, status };
}

describe('sources', () => {
  test('a GPS that falls silent yields at 3 s, is lost at 5 s and recovers at once', async () => {
    const { devices, ble, fly, status } = withInternalGps();
    devices.connectTo('gps', PUCK);
    expect(status()[0]).toBe('connecting');
    await fly(1, () => ble.say(RMC));
    await fly(1.75);
    expect(status()).toEqual(['connected', 'external']);
    await fly(2);
    expect(status()).toEqual(['connected', 'internal']);
    await fly(0.25);
    expect(status()).toEqual(['lost', 'internal']);
    ble.say(RMC);
    expect(status()).toEqual(['connected', 'external']);
  });

  test('a GPS that talks without a fix stays connected and outranks nothing', async () => {
    const { devices, ble, fly, status } = withInternalGps();
    devices.connectTo('gps', PUCK);
    await fly(10, () => ble.say(NO_FIX, NO_FIX));
    expect(status()).toEqual(['connected', 'internal']);
    expect(devices.store.getState().gps).toMatchObject({ hasFix: false, messagesPerSecond: 2 });
  });

  test('a garbled sentence and an ownship at 0,0 are ignored, and the internal GPS is used', async () => {
    const { devices, ble, udp, fly, status, ownship } = withInternalGps();
    devices.connectTo('gps', PUCK);
    devices.setEnabled('adsb', true);
    await fly(2, () => {
      ble.say(NO_FIX, RMC.replace(',W,', ',E,'));
      udp.say(heartbeatFrame(0), reportFrame('ownship', trafficAt(0, 0), 0), altitudeFrame(0));
    });
    expect(status('adsb')).toEqual(['connected', 'internal']);
    expect(ownship.store.getState().fix).toMatchObject({ lat: 47, lon: -122 });
    expect(devices.store.getState().gps.damagedMessages).toBe(2);
  });

  test('a simulator on the receiver’s port is never taken for the real thing', async () => {
    const { devices, udp, fly, status, traffic } = withInternalGps();
    devices.setEnabled('adsb', true);
    await fly(2, () => udp.say(XGPS, 'XTRA1,1,47.4,-122.3,351,1,1,62,90,N172SP'));
    expect([status('adsb')[1], traffic.store.getState().targets]).toEqual(['internal', []]);
  });

  test('GDL90 from a simulator is simulated, its weather is not kept, and switching off clears it', async () => {
    const { devices, udp, fly, status, traffic, heard } = withInternalGps();
    devices.setEnabled('sim', true);
    const metar = uplinkOf(weatherApdu('METAR KSEA 071753Z 00000KT 10SM CLR 10/05 A3000'));
    await fly(1, () =>
      udp.say(
        reportFrame('ownship', trafficAt(40, -90)),
        altitudeFrame(900),
        reportFrame('traffic', trafficAt(41, -90)),
        metar,
      ),
    );
    expect([
      status('sim')[1],
      traffic.store.getState().targets[0].report.source,
      heard.reports,
    ]).toEqual(['simulator', 'simulator', []]);
    devices.setEnabled('sim', false);
    expect(status('sim')).toEqual(['off', 'internal']);
    await fly(0.5);
    expect([traffic.store.getState().targets, udp.listener]).toEqual([[], null]);
  });

  test('of a backlog of fixes only the newest is shown', async () => {
    const { devices, udp, ownship } = deviceRig();
    devices.setEnabled('sim', true);
    udp.say(`${XGPS}\n${XGPS.replace('34.55', '34.56')}\n`);
    expect(ownship.store.getState().fix.lat).toBe(34.56);
  });
});

describe('keeping a link open', () => {
  test('retries wait twice as long each time, up to 8 s, and a drop is retried promptly', async () => {
    const { devices, ble, pass } = deviceRig();
    ble.refusal = new LinkError('radioOff');
    devices.connectTo('gps', PUCK);
    await pass(0.5 + 1 + 2 + 4 + 8 + 8);
    expect(ble.attempts).toBe(7);
    expect(devices.store.getState().gps).toMatchObject({ state: 'lost', error: ble.refusal });
    ble.refusal = null;
    await pass(10, () => ble.say(RMC));
    expect(devices.store.getState().gps).toMatchObject({ state: 'connected', error: null });
    ble.listener.onDropped();
    await pass(0.5);
    expect(ble.attempts).toBe(9);
  });

  test('a link whose library is missing says so, is not retried and stops nothing else', async () => {
    const { devices, udp, fly, status } = withInternalGps();
    udp.refusal = new LinkError('unavailable');
    devices.setEnabled('adsb', true);
    await fly(20);
    expect(devices.store.getState().adsb.error.message).toMatch(/could not be loaded/);
    expect([udp.attempts, status('adsb')[1]]).toEqual([1, 'internal']);
  });

  test('a link that carries only noise is lost, is known to carry bytes, and is opened afresh', async () => {
    const { devices, udp, pass } = deviceRig();
    devices.setEnabled('adsb', true);
    await pass(9, () => udp.say('~noise~'));
    expect(devices.store.getState().adsb).toMatchObject({
      state: 'lost',
      hearsBytes: true,
      lastMessageAt: null,
    });
    expect(udp.attempts).toBe(2);
  });

  test('switching off while it is opening leaves nothing open', async () => {
    const { devices, udp, pass } = deviceRig();
    devices.setEnabled('adsb', true);
    devices.setEnabled('adsb', false);
    await pass(20);
    expect([udp.listener, udp.attempts, devices.store.getState().adsb.state]).toEqual([
      null,
      1,
      'off',
    ]);
  });

  test('addresses survive a restart, but the simulator and the autopilot start off', () => {
    const first = deviceRig();
    for (const kind of ['adsb', 'gps', 'autopilot', 'sim'] as const)
      first.devices.connectTo(kind, { ...PUCK, address: kind });
    const again = Object.values(deviceRig({ keyValues: first.keyValues }).devices.store.getState());
    expect(again.map(({ endpoint, enabled }) => [endpoint.address, enabled])).toEqual([
      ['adsb', true],
      ['gps', true],
      ['autopilot', false],
      ['sim', false],
    ]);
  });

  test('one Bluetooth unit serves one card, since closing either would cut off both', () => {
    const { devices } = deviceRig();
    devices.connectTo('gps', PUCK);
    expect(devices.connectTo('adsb', PUCK)).toContain(`External GPS is using ${PUCK.name}`);
    expect(devices.store.getState()).toMatchObject({
      gps: { enabled: true },
      adsb: { enabled: false },
    });
  });

  test.each(['4000, 43211', '10110, 43211'])(
    'the GPS card is refused ports %s, and the receiver stays on',
    (address) => {
      const { devices } = deviceRig();
      devices.setEnabled('adsb', true);
      const refusal = devices.connectTo('gps', { transport: 'udp', address, name: null });
      expect(refusal).toMatch(/^ADS-B receiver is using port (4000|43211)/);
      expect(devices.store.getState()).toMatchObject({
        gps: { enabled: false, endpoint: null },
        adsb: { enabled: true },
      });
    },
  );
});

describe('scanning', () => {
  async function scanWith(...scans) {
    const updates = [];
    const { devices } = deviceRig({ links: scans.map((scan) => ({ ...puppetLink('ble'), scan })) });
    const cancel = devices.scan((progress) => updates.push(progress));
    await settle();
    return { updates, cancel };
  }
  const refuse = (failure) => () => Promise.reject(new LinkError(failure));

  test('lists a device once, goes on without a radio that is missing, and stops when cancelled', async () => {
    const stop = jest.fn();
    const { updates, cancel } = await scanWith(
      refuse('unavailable'),
      async (onFound) => (onFound(PUCK), onFound(PUCK), stop),
    );
    cancel();
    expect(updates).toEqual([{ found: [PUCK], error: null }]);
    expect(stop).toHaveBeenCalledTimes(1);
  });

  test('a refused permission is reported and not asked for again', async () => {
    const second = jest.fn();
    const { updates } = await scanWith(refuse('denied'), second);
    expect(updates.map(({ error }) => error.failure)).toEqual(['denied']);
    expect(second).not.toHaveBeenCalled();
  });
});

describe('typed addresses', () => {
  test.each([
    ['udp', ' 4000 ', '4000'],
    ['udp', 'UDP port 4000;43211, 4000', '4000, 43211'],
    ['udp', '192.168.10.1:4000', '4000'],
    ['tcp', 'tcp://192.168.010.001:2000/', '192.168.10.1:2000'],
    ['tcp', 'Stratux.local 2000', 'stratux.local:2000'],
  ] as const)('%s "%s" is %s', (transport, typed, address) => {
    expect(networkEndpoint('adsb', transport, typed).address).toBe(address);
  });

  test.each([
    ['udp', '', /Give the port/],
    ['udp', '70000', /1 to 65535/],
    ['udp', '4,000', /1 to 65535/],
    ['udp', '1 2 3 4 5', /at most 4/],
    ['tcp', '2000', /an address and a port/],
    ['tcp', '192.168.10.1', /an address and a port/],
    ['tcp', '192.168.10.1.2000', /not an IP address/],
    ['tcp', '192.168.300.1:2000', /not an IP address/],
  ] as const)('%s "%s" is refused', (transport, typed, reason) => {
    expect(() => networkEndpoint('adsb', transport, typed)).toThrow(reason);
  });
});
