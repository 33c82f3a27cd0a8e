import { describeCalling, describeFuel } from '@/services/airports/airportWords';
import { daylightAt } from '@/services/airports/daylight';
import { sketchRunways } from '@/services/airports/runwaySketch';
import { pointGap } from '@/utils/camera';

test("the sun's times are for the field's own day, though that runs past midnight UTC", () => {
  // At the June solstice Seattle's sun rises at 5:11 and sets at 21:11, Pacific Daylight Time.
  for (const now of ['2027-06-21T09:00:00Z', '2027-06-22T03:00:00Z']) {
    const { sunrise, sunset } = daylightAt({ lat: 47.606, lon: -122.332 }, Date.parse(now));
    expect(Math.abs(sunrise - Date.parse('2027-06-21T12:11:00Z'))).toBeLessThan(90_000);
    expect(Math.abs(sunset - Date.parse('2027-06-22T04:11:00Z'))).toBeLessThan(90_000);
  }
});

test('Utqiagvik has twilight but no sunrise in December', () => {
  expect(daylightAt({ lat: 71.285, lon: -156.766 }, Date.parse('2026-12-21T22:00:00Z'))).toEqual({
    dawn: expect.any(Number),
    sunrise: null,
    sunset: null,
    dusk: expect.any(Number),
  });
});

test('the sketch has the published length and true heading, and leaves out what is not surveyed', () => {
  const ends = [
    { surveyed: { lat: 38.66413894, lon: -90.66828425 } },
    { surveyed: { lat: 38.66697361, lon: -90.65114991 } },
  ];
  const grass = { ends: [{ surveyed: null }, ends[0]] };
  const size = { width: 300, height: 280, marginPt: 30 };
  const { runways, ptPerFoot } = sketchRunways([{ ends, widthFt: 75 }, grass], size);
  const [[west, east]] = runways.map((runway) => runway.ends);
  expect(runways).toHaveLength(1);
  expect([west.x, east.x]).toEqual([expect.closeTo(30), expect.closeTo(270)]);
  expect(Math.abs(pointGap(west, east) / ptPerFoot - 5000)).toBeLessThan(20);
  expect((Math.atan2(east.x - west.x, west.y - east.y) * 180) / Math.PI).toBeCloseTo(78, 0);
  expect(sketchRunways([grass], size)).toBeNull();
});

test.each([
  ['Tower', 120.6, null, 'Tower 120.6'],
  ['Tower', 124.7, 124.7, 'Tower/CTAF 124.7'],
  ['Tower', 118.3, 122.725, 'Tower 118.3 · CTAF 122.725'],
  ['CTAF', 122.9, 122.9, 'CTAF 122.9'],
  ['UNICOM', 122.8, null, 'UNICOM 122.8'],
])('%s %s, with CTAF %s, reads as %s', (type, mhz, ctafMhz, words) => {
  expect(describeCalling({ type, mhz }, ctafMhz)).toBe(words);
});

test('unknown fuel is not called none', () => {
  expect([null, []].map((fuel) => describeFuel({ fuel }))).toEqual([
    'Fuel unknown',
    'No fuel listed',
  ]);
});
