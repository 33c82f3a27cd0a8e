import { cycleId, editionInEffect, hasExpired } from '@/utils/cycles';

test.each([
  ['2020-01-02T09:01:00Z', '2001'],
  ['2022-03-24T09:01:00Z', '2203'],
  ['2026-10-29T09:01:00Z', '2611'],
  ['2027-01-21T09:00:59Z', '2613'],
  ['2027-01-21T09:01:00Z', '2701'],
])('at %s the cycle is %s', (time, cycle) => {
  expect(cycleId(Date.parse(time))).toBe(cycle);
});

test('2020 has a fourteenth cycle, and 2031 still has cycles', () => {
  expect(cycleId(Date.parse('2020-12-31T09:01:00Z'))).toBe('2014');
  expect(cycleId(Date.parse('2031-01-16T09:01:00Z'))).toBe('3101');
});

test('plates last 28 days, charts 56 and terrain for ever', () => {
  const now = Date.parse('2027-01-07T12:00:00Z');
  const effectiveAt = '2026-12-24T09:01:00.000Z';
  expect(editionInEffect('plates', now)).toEqual({
    cycle: '2613',
    effectiveAt,
    expiresAt: '2027-01-21T09:01:00.000Z',
  });
  expect(editionInEffect('sectional', now)).toMatchObject({
    effectiveAt,
    expiresAt: '2027-02-18T09:01:00.000Z',
  });
  expect(editionInEffect('sectional', now, 1).cycle).toBe('2702');
  expect(hasExpired(editionInEffect('terrain', now), Date.parse('2099-01-01'))).toBe(false);
});
