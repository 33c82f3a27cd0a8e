import * as format from '@/utils/format';

test.each([
  ['formatBearing', [7.4], '007°'],
  ['formatBearing', [359.6], '360°'],
  ['formatBearing', [0.2], '360°'],
  ['formatDistance', [18.44, 'nm'], '18.4 nm'],
  ['formatDistance', [10, 'sm'], '11.5 sm'],
  ['formatFeet', [12499.6], '12,500 ft'],
  ['formatFeet', [-211], '-211 ft'],
  ['formatFeet', [-0.2], '0 ft'],
  ['formatMhz', [122.725], '122.725'],
  ['formatMhz', [119], '119.0'],
  ['formatDuration', [59 * 60_000 + 40_000], '1 h 00 min'],
  ['formatTimeEnRoute', [30, 120], '15 min'],
  ['formatZulu', ['2027-01-21T09:01:00Z'], '0901Z'],
  ['formatUtcDay', ['2027-01-01T00:30:00Z'], '1 Jan 2027'],
  ['formatLatLon', [{ lat: 47.99999, lon: -122.3118 }], 'N48°00.00′ W122°18.71′'],
])('%s(%j) reads %s', (name, values, text) => {
  expect(format[name](...values)).toBe(text);
});

test('unknown reads as a dash, never as zero', () => {
  const unknowns = [
    format.formatWhole(null),
    format.formatFeet(null),
    format.formatBearing(null),
    format.formatDuration(null),
    format.formatDistance(null, 'nm'),
    format.formatTimeEnRoute(10, null),
    format.formatTimeEnRoute(10, 0),
  ];
  expect(new Set(unknowns)).toEqual(new Set(['—']));
});
