import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { judgeTfrs } from '@/services/readiness/judgeTfrs';
import { startingPosition } from '@/services/readiness/trip';
import { destination } from '@/utils/geodesy';
import { pathEntersRing } from '@/utils/pathEntersRing';
import { pointsAlong } from '@/utils/pointsAlong';
import { circleRing } from '@/utils/weather/tfrAreas';
import { readTfrXml } from '../../../backend/server/notams/tfrXml';
import { describeOnRealData, realData } from '../../support/realData';

const MINUTE = 60_000;

test.each([
  ['5 minutes old', 5 * MINUTE, true],
  ['26 hours old', 26 * 60 * MINUTE, false],
  ['dated a day ahead of the clock', -24 * 60 * MINUTE, false],
])('a last position that is %s (%d ms) is still "here": %s', (_, ageMs, isHere) => {
  const position = { lat: 38.75, lon: -90.37 };
  const ownship = { position: null, lastKnown: { position, receivedAt: 1e12 } };
  expect(startingPosition(ownship, 1e12 + ageMs)).toBe(isHere ? position : null);
});

test('a path enters a circle exactly when it passes within its radius, also across 180°', () => {
  const cases = fc.record({
    lat: fc.integer({ min: -65, max: 65 }),
    lon: fc.constantFrom(-179.99, -93, 0, 179.99),
    side: fc.integer({ min: 0, max: 359 }),
    radiusNm: fc.constantFrom(0.5, 3, 30),
    share: fc.constantFrom(0, 0.5, 0.95, 1.05, 3),
  });
  fc.assert(
    fc.property(cases, ({ side, radiusNm, share, ...centre }) => {
      const abeam = destination(centre, side, share * radiusNm);
      const path = [destination(abeam, side + 90, 103), destination(abeam, side - 90, 88)];
      expect(pathEntersRing(pointsAlong(path, 10), circleRing(centre, radiusNm))).toBe(share < 1);
    }),
    { seed: 4031, numRuns: 300 },
  );
});

describeOnRealData('the real TFR 6/4031', () => {
  // A mile in radius, from 1400Z to 2300Z on 2 November 2026.
  const INSIDE = { lat: 38.882, lon: -93.13 };
  const [WEST, EAST] = [-93.6, -92.7].map((lon) => ({ ...INSIDE, lon }));

  function judged(path, at, { daysAhead = 0, reworded = {}, ...doubts } = {}) {
    const xml = readFileSync(realData('feeds/tfr/2026-11-02/detail_6_4031.xml'), 'utf8');
    const now = Date.parse(at);
    const check = { confirmedAt: now, count: 1, ...doubts };
    return judgeTfrs(check, [{ id: '6/4031', ...readTfrXml(xml), ...reworded }], {
      path,
      now,
      daysAhead,
    });
  }

  test.each([
    ['ends in it', [WEST, INSIDE]],
    ['starts in it', [INSIDE]],
    ['only crosses it', [WEST, EAST]],
  ])('is no green tick for a path that %s', (_, path) => {
    expect(judged(path, '2026-11-02T18:00:00Z')).toMatchObject({
      state: 'warning',
      detail: 'TFR 6/4031 is on the way, active now. Checked just now',
    });
  });

  test('counts for the day on which it is active, and no other', () => {
    const on = (daysAhead) => judged([INSIDE], '2026-10-30T18:00:00Z', { daysAhead });
    expect([on(0).state, on(6).state]).toEqual(['ready', 'ready']);
    expect(on(3).detail).toMatch(/^TFR 6\/4031 is on the way, active from 2 Nov 2026 1400Z/);
  });

  test('would not count if it bound only drones', () => {
    const reworded = { text: 'UAS FLIGHT OPERATIONS ARE PROHIBITED WITHIN AN AREA' };
    expect(judged([INSIDE], '2026-11-02T18:00:00Z', { reworded }).state).toBe('ready');
  });

  test('is still named when the list is stale', () => {
    expect(judged([INSIDE], '2026-11-02T18:00:00Z', { stale: true })).toMatchObject({
      state: 'lacking',
      detail: expect.stringMatching(/6\/4031.*Stale/),
    });
  });

  test('leaves ready a route that goes round it, unless the source is failing', () => {
    const round = [WEST, { ...INSIDE, lat: 39 }, EAST];
    expect(judged(round, '2026-11-02T18:00:00Z').state).toBe('ready');
    expect(judged(round, '2026-11-02T18:00:00Z', { failing: true }).state).toBe('lacking');
  });
});
