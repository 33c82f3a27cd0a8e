import { formatGallons } from '@/services/navLog/logWords';
import {
  daysAheadOf,
  departureOnDay,
  readAltitude,
  readDeparture,
  stepAltitude,
  stepDeparture,
} from '@/services/navLog/tripForm';

const NOW = Date.parse('2027-01-07T18:10Z');

test('an altitude reads the same however it is written, and a doubtful one is refused', () => {
  for (const text of ['5500', '5,500', '5.500', ' 5 500 ft MSL', 'fl055'])
    expect(readAltitude(text)).toEqual({ value: 5500 });
  for (const text of ['55', '5,5', '-500', '99000', '1700 m'])
    expect(readAltitude(text)).toHaveProperty('problem');
  expect([stepAltitude(5200, 1), stepAltitude(5500, -1), stepAltitude(500, -1)]).toEqual([
    5500, 5000, 500,
  ]);
});

test('a departure is the next such Zulu time', () => {
  for (const text of ['0930', '930', '9:30 z'])
    expect(readDeparture(text, null, NOW).value).toBe(Date.parse('2027-01-08T09:30Z'));
  expect(readDeparture('1810', null, NOW).value).toBe(NOW);
  for (const text of ['2460', '9', '930 pm'])
    expect(readDeparture(text, null, NOW)).toHaveProperty('problem');
});

test('a typed time keeps the chosen day, and a step into the past means now', () => {
  const later = departureOnDay(null, 2, NOW);
  for (const text of ['0100', '2300'])
    expect(daysAheadOf(readDeparture(text, later, NOW).value, NOW)).toBe(2);
  expect(stepDeparture(stepDeparture(null, 1, NOW), -1, NOW)).toBeNull();
});

test('fuel is rounded up', () => {
  expect([0, 7.5, 7.51, null].map(formatGallons)).toEqual(['0.0 gal', '7.5 gal', '7.6 gal', '—']);
});
