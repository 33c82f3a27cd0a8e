import { BORROW_WITHIN_NM, reportingField } from '@/services/weather/fieldStation';
import { openNationwide } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';

describeOnRealData('whose weather a field shows', () => {
  let phone;
  beforeAll(async () => (phone = await openNationwide()));
  afterAll(() => phone.remove());

  const now = Date.parse('2026-03-01T18:00:00Z');

  test.each([
    ['its own under its ICAO id, though no table lists it', 'CEM', { PACE: 20, PFYU: 5 }, 'PACE'],
    ['not one from 61 nm away', 'CEM', { PFYU: 5 }, 'PACE'],
    ['not one from across the Pacific', 'PPG', { PKWA: 5, PKMJ: 5, PHTO: 5 }, 'NSTU'],
    ['the nearest, while its own is silent', 'PWT', { KTIW: 20, KSEA: 5 }, 'KTIW'],
    ['a current one, while its own is stale', 'PWT', { KPWT: 300, KSEA: 5 }, 'KSEA'],
    ['its own, when all are stale', 'PWT', { KPWT: 300, KSEA: 200 }, 'KPWT'],
    ['the nearest, when it has no station', 'S43', { KPAE: 20, KAWO: 5 }, 'KPAE'],
  ])('%s (%s)', async (_, ident, minutesOld, stationId) => {
    const field = await phone.airports.details(ident);
    const neighbors = await phone.airports.stationsNear(field, BORROW_WITHIN_NM);
    const metarOf = (id) =>
      minutesOld[id] && {
        kind: 'metar',
        valid: null,
        observedAt: new Date(now - minutesOld[id] * 60_000).toISOString(),
      };
    expect(reportingField(field, neighbors, metarOf, now).weatherStationId).toBe(stationId);
  });
});
