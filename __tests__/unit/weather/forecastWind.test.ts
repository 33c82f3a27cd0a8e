import { forecastWind } from '@/services/weather/forecastWind';

const SEATTLE = { lat: 47.45, lon: -122.31 };
const YAKIMA = { lat: 46.57, lon: -120.44 };
const at = (hour: number) => Date.UTC(2026, 2, 1, hour);
const instant = (hour: number) => new Date(at(hour)).toISOString();

const winds = (place, groups: string, [from, to] = [14, 21], madeAt = 12) => ({
  kind: 'winds',
  place,
  raw: `WINDS\nFT 3000 6000 9000\n${groups}`,
  observedAt: instant(madeAt),
  valid: { from: instant(from), to: instant(to) },
});
const held = (...reports) => new Map(reports.map((report, index) => [String(index), report]));

function read(reports, altitudeFt: number, hour = 18, place = SEATTLE) {
  const wind = forecastWind(reports, place, altitudeFt, at(hour));
  return wind && [Math.round(wind.fromDeg) % 360, Math.round(wind.speedKt)];
}

test('a level is read as it is, the lowest holds to the ground, and above the highest is unknown', () => {
  const reports = held(winds(SEATTLE, '2710 2730+01 9900-04'));
  expect([500, 3000, 4500, 6000].map((feet) => read(reports, feet))).toEqual([
    [270, 10],
    [270, 10],
    [270, 20],
    [270, 30],
  ]);
  expect(read(reports, 9000)[1]).toBe(0);
  expect(read(reports, 9001)).toBeNull();
});

test('between 340° and 020° the wind is from the north', () => {
  expect(read(held(winds(SEATTLE, '3420 0220+01 0220-04')), 4500)).toEqual([0, 19]);
});

test('the nearest forecast for that time counts, and of two the later made', () => {
  const reports = held(
    winds(YAKIMA, '0905 0905 0905', [8, 30]),
    winds(SEATTLE, '1815 1815 1815', [14, 21], 13),
    winds(SEATTLE, '2710 2710 2710'),
    winds(SEATTLE, '3620 3620 3620', [21, 27]),
  );
  expect([10, 18, 21].map((hour) => read(reports, 3000, hour))).toEqual([
    [90, 5],
    [180, 15],
    [0, 20],
  ]);
});

test('with no forecast for the place or the time, the wind is unknown and never calm', () => {
  const reports = held(winds(SEATTLE, '2710 2710 2710'));
  expect(read(reports, 3000, 21)).toBeNull();
  expect(read(reports, 3000, 18, { lat: 44, lon: -122.31 })).toBeNull();
  expect(read(held(), 3000)).toBeNull();
});
