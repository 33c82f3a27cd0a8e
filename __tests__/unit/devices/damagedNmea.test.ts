import fc from 'fast-check';
import { writeSentence } from '@/services/devices/nmea/sentence';
import { deviceRig } from '../../support/deviceRig';
import { decodeAll } from '../../support/recordings';

const rmc = (second, { lat = '4229.88594', lon = '08300.72415', kt = '118.563' } = {}) =>
  writeSentence(`GNRMC,2232${second}.70,A,${lat},N,${lon},W,${kt},69.70,230915,,,A`.split(','));
const gga = (second, metres = '1180.8') =>
  writeSentence(
    `GNGGA,2232${second}.70,4229.88594,N,08300.72415,W,1,09,1.0,${metres},M,-34.2,M,,`.split(','),
  );

test('a longitude that lost digits and kept a good checksum is no fix, even as the first', () => {
  const damaged = '$GNRMC,223222.70,A,4229.85994,N,0.72415,W,58.563,69.70,230915,,,A*6C\r\n';
  expect(decodeAll([damaged]).fixes).toEqual([]);
});

test.each([
  ['place', rmc(22, { lat: '4219.88594' })],
  ['speed', rmc(22, { kt: '8.563' })],
  ['speed past any airplane’s', rmc(22, { kt: '118563' })],
  ['altitude', gga(22, '80.8')],
])('one sentence with a jump of %s is dropped', (_, damaged) => {
  const { fixes } = decodeAll([rmc(21), gga(21), damaged, rmc(23)]);
  expect(fixes).toEqual(decodeAll([rmc(21), gga(21), rmc(23)]).fixes);
});

test('a jump that the next sentence bears out is believed', () => {
  const moved = { lat: '4000.00000' };
  const { fixes } = decodeAll([rmc(21), rmc(22, moved), rmc(23, moved)]);
  expect(fixes.map(({ lat }) => Math.round(lat))).toEqual([42, 40]);
});

test('whichever run of bytes is lost under a good checksum, the airplane stays within half a mile', () => {
  const body = rmc(22).slice(1, -5);
  const cut = fc.tuple(fc.integer({ min: 6, max: body.length }), fc.integer({ min: 1, max: 30 }));
  fc.assert(
    fc.property(cut, ([at, length]) => {
      const damaged = writeSentence([body.slice(0, at) + body.slice(at + length)]);
      for (const { lat, lon } of decodeAll([rmc(21), damaged]).fixes) {
        expect(Math.hypot(lat - 42.498099, (lon + 83.012069) * 0.737) * 60).toBeLessThan(0.5);
      }
    }),
    { seed: 13, numRuns: 1500 },
  );
});

// EGM96 is 33.6 m under the ellipsoid there.
test.each([
  ['0.0', 3000],
  ['-33.6', 2890],
  ['', 2890],
])('880.8 m near Chicago with a geoid separation of "%s" is %d ft', async (separation, feet) => {
  const { devices, ble, ownship, pass } = deviceRig();
  devices.connectTo('gps', { transport: 'ble', address: 'puck', name: null });
  const fields = `GPGGA,180000,4130.000,N,08722.200,W,1,09,1.0,880.8,M,${separation},M,,`;
  await pass(1, () => ble.say(writeSentence([fields])));
  expect(ownship.store.getState().fix.altitudeFtMsl).toBeCloseTo(feet, -1);
});
