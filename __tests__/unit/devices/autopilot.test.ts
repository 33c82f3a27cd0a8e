import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { DefaultPacketFactory, parseGenericPacket } from 'nmea-simple';
import { parseLatitude, parseLongitude } from 'nmea-simple/dist/helpers';
import { autopilotSentences } from '@/services/autopilot/sentences';
import { formatDistance } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { deviceRig } from '../../support/deviceRig';
import { fixAt } from '../../support/fakePorts';

/** nmea-simple checks and splits every sentence. It has no RMB or BOD, so NMEA 0183 names those fields. */
class WithSteering extends DefaultPacketFactory {
  assembleCustomPacket(stub, fields) {
    if (stub.sentenceId === 'BOD')
      return { ...stub, trueDeg: fields[1], magneticDeg: fields[3], to: fields[5] };
    const [, status, crossTrack, steer, , to, lat, ns, lon, ew, range, bearing, closing, arrived] =
      fields;
    const place = { lat: parseLatitude(lat, ns), lon: parseLongitude(lon, ew) };
    return {
      ...stub,
      ...place,
      status,
      crossTrack,
      steer,
      to,
      range,
      bearing,
      closing,
      arrived,
      length: fields.length,
    };
  }
}

function readBack(text: string) {
  const packets = text
    .trim()
    .split('\r\n')
    .map((line) => parseGenericPacket(line, new WithSteering()));
  return Object.fromEntries(packets.map((packet) => [packet.sentenceId, packet]));
}

const airport = (ident: string, lat: number, lon: number) => ({
  lat,
  lon,
  label: ident,
  waypoint: { kind: 'airport' as const, ident },
});
const NORTH = airport('NTH', 47 + 10 / 60.04, -122);
const EAST = airport('EST', 47, -121);

function withAutopilot() {
  const rig = deviceRig();
  rig.devices.connectTo('autopilot', { transport: 'tcp', address: 'adapter:23', name: null });
  async function secondAt(lat = 47, lon = -122, origin = 'internal') {
    await rig.pass(1, () =>
      rig.ownship.report(origin, fixAt(lat, lon, { groundSpeedKt: 110, at: rig.clock.now() })),
    );
    return readBack(rig.tcp.written.at(-1));
  }
  async function steerTo(point) {
    await secondAt();
    rig.activePoint.set(point);
    rig.autopilot.acceptProposed();
  }
  return { ...rig, secondAt, steerTo };
}

test('an outside parser reads back the position, once a second and within 4,800 baud', async () => {
  const { steerTo, secondAt, tcp } = withAutopilot();
  await steerTo(NORTH);
  const { RMC, GGA, BOD } = await secondAt();
  expect(RMC).toMatchObject({
    status: 'valid',
    latitude: 47,
    longitude: -122,
    speedKnots: 110,
    trackTrue: 0,
    variationPole: 'E',
  });
  expect(RMC.datetime.toISOString()).toBe('2027-01-07T18:00:01.000Z');
  expect(GGA).toMatchObject({ fixType: 'fix', latitude: 47, altitudeMeters: 914.4 });
  // Variation south of Seattle is 15° east.
  expect([BOD.to, BOD.trueDeg, Math.round(BOD.magneticDeg)]).toEqual(['NTH', '000.0', 345]);
  expect(tcp.written).toHaveLength(2);
  expect(tcp.written[1].length).toBeLessThan(480);
});

test('a point 10 nm away is 11.5 sm on the screen and 10.0 in the output', async () => {
  const { steerTo, secondAt } = withAutopilot();
  await steerTo(NORTH);
  expect(formatDistance(distanceNm({ lat: 47, lon: -122 }, NORTH), 'sm')).toBe('11.5 sm');
  expect((await secondAt()).RMB).toMatchObject({
    status: 'A',
    range: '10.0',
    closing: '110.0',
    arrived: 'V',
    length: 15,
  });
});

test('left of the course it says steer right, and past the point it says arrived', async () => {
  const { steerTo, secondAt } = withAutopilot();
  await steerTo(NORTH);
  // A minute of longitude at 47° is 0.68 nm.
  expect((await secondAt(47.05, -122 - 1 / 60)).RMB).toMatchObject({
    steer: 'R',
    crossTrack: '0.68',
  });
  expect((await secondAt(47.05, -121)).RMB).toMatchObject({ steer: 'L', crossTrack: '9.99' });
  expect((await secondAt(47.2, -122)).RMB.arrived).toBe('A');
});

test('on any course, anywhere, the side and the figures agree with GeographicLib', () => {
  const sphere = new Geodesic.Geodesic(3440.065, 0);
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const anyLeg = fc.property(
    number(-70, 70),
    number(-180, 180),
    number(0, 360),
    number(0.05, 9),
    fc.boolean(),
    (lat, lon, course, offNm, isRight) => {
      const end = sphere.Direct(lat, lon, course, 200);
      const abeam = sphere.Direct(lat, lon, course, 60);
      const here = sphere.Direct(abeam.lat2, abeam.lon2, abeam.azi2 + (isRight ? 90 : -90), offNm);
      const fix = {
        ...fixAt(here.lat2, here.lon2, { groundSpeedKt: 450 }),
        altitudeFtMsl: 41_000,
        source: 'internal' as const,
      };
      const sentences = autopilotSentences(
        fix,
        { origin: { lat, lon }, point: airport('A,B*CDEFG', end.lat2, end.lon2) },
        1.8e12,
      );
      const { RMB, RMC } = readBack(sentences.join(''));
      expect([RMB.steer, RMB.to]).toEqual([isRight ? 'L' : 'R', 'ABCDE']);
      expect(Number(RMB.crossTrack)).toBeCloseTo(offNm, 1);
      expect(sphere.Inverse(RMC.latitude, RMC.longitude, RMB.lat, RMB.lon).s12).toBeCloseTo(
        Number(RMB.range),
        0.9,
      );
      expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(82);
    },
  );
  fc.assert(anyLeg, { seed: 7 });
});

test('it asks before steering to a new point, and holds the old one meanwhile', async () => {
  const { activePoint, autopilot, secondAt } = withAutopilot();
  activePoint.set(NORTH);
  expect((await secondAt()).RMB).toMatchObject({ status: 'V', steer: '', length: 15 });
  autopilot.acceptProposed();
  activePoint.set(EAST);
  expect(autopilot.store.getState()).toEqual({ steeringTo: NORTH, proposed: EAST });
  expect((await secondAt(47.1)).RMB).toMatchObject({ status: 'A', to: 'NTH' });
  autopilot.acceptProposed();
  expect((await secondAt(47.1)).RMB).toMatchObject({ to: 'EST', crossTrack: '0.00' });
  activePoint.set(null);
  expect((await secondAt()).RMB.status).toBe('V');
});

test('switched off it sends nothing, and switched on again it asks again', async () => {
  const { steerTo, devices, autopilot, pass, tcp } = withAutopilot();
  await steerTo(NORTH);
  devices.setEnabled('autopilot', false);
  await pass(3);
  expect(tcp.written).toHaveLength(1);
  devices.setEnabled('autopilot', true);
  expect(autopilot.store.getState()).toEqual({ steeringTo: null, proposed: NORTH });
});

test.each(['no fix', 'a placed position', 'a simulator'])(
  'with %s, every sentence is void and holds no position',
  async (source) => {
    const { steerTo, secondAt, ownship, pass, tcp } = withAutopilot();
    await steerTo(NORTH);
    if (source === 'a placed position') ownship.place({ lat: 47, lon: -122 });
    await (source === 'a simulator' ? secondAt(47, -122, 'sim') : pass(5));
    expect(readBack(tcp.written.at(-1))).toMatchObject({
      RMC: { status: 'warning' },
      GGA: { fixType: 'none' },
      RMB: { status: 'V' },
    });
    expect(tcp.written.at(-1)).not.toMatch(/4700|12200/);
  },
);

test('Undo after Steer brings the old point back and asks, with the agreed course untouched', async () => {
  const { steerTo, activePoint, autopilot, secondAt, toasts } = withAutopilot();
  await steerTo(NORTH);
  activePoint.set(EAST);
  await secondAt(47.04);
  autopilot.acceptProposed();
  toasts.store.getState().toast.action.onPress();
  expect(autopilot.store.getState()).toEqual({ steeringTo: EAST, proposed: NORTH });
  expect((await secondAt(47.04)).RMB).toMatchObject({ to: 'EST', crossTrack: '0.00' });
});

test('a new course to the same point is asked about too', async () => {
  const { steerTo, activePoint, autopilot, secondAt } = withAutopilot();
  await steerTo(NORTH);
  await secondAt(47.05, -122 - 1 / 60);
  activePoint.set(NORTH);
  expect((await secondAt(47.05, -122 - 1 / 60)).RMB.crossTrack).toBe('0.68');
  autopilot.acceptProposed();
  expect((await secondAt(47.05, -122 - 1 / 60)).RMB.crossTrack).toBe('0.00');
});
