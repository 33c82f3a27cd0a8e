import { AREA, BOISE, CELL, fetchReports, held, notam, report, rig, SEATTLE, tfrs } from './setup';

describe.each([1, 5, 31, 400, -1, -31])(
  'a phone whose date is %i days out for a moment',
  (days) => {
    const TFR = 'NOTAM-TFR 7/1000 071200Z TEXT 2701071400-2701072300';
    const OTHER = 'NOTAM-TFR 7/2000 071200Z TEXT 2701071400-2801072300';
    async function withWrongDate(act: () => void) {
      const { now } = rig.clock;
      rig.clock.now = () => now() + days * 86_400_000;
      act();
      await rig.wait(1);
      rig.clock.now = now;
    }

    test('loses no TFR, NOTAM or report', async () => {
      rig.server.fetchTfrs = [notam(TFR, 'internet', [AREA])];
      await rig.weather.refreshAlong([SEATTLE]);
      await fetchReports('METAR KSEA 071753Z 10SM CLR');
      rig.weather.receiveNotam(notam('!SEA 01/001 SEA RWY 16L CLSD 2701071400-2701072300'));
      await rig.wait(1);
      await withWrongDate(() => {
        rig.weather.receiveNotam(notam(OTHER));
        rig.weather.receiveNotam(notam('!SEA 01/002 SEA TWY A CLSD'));
        rig.weather.receiveReport(report('METAR KBFI 071753Z 10SM CLR'));
      });
      expect(rig.weather.tfrsAlong([SEATTLE])).toMatchObject({ stale: false, count: 1 });
      expect(rig.weather.notamStore.getState().get('SEA').notams).toHaveLength(2);
      expect(held().flightCategory).toBe('VFR');
    });

    test('still takes the next METAR, and the next list withdraws what was heard meanwhile', async () => {
      await withWrongDate(() => {
        rig.weather.receiveReport(report('METAR KSEA 071653Z 10SM CLR'));
        rig.weather.receiveNotam(notam(OTHER));
      });
      await fetchReports('METAR KSEA 071753Z 1SM OVC002');
      await rig.weather.refreshAlong([SEATTLE]);
      expect([held().flightCategory, tfrs()]).toEqual(['LIFR', []]);
    });
  },
);

test('a server whose date is a week ahead deletes nothing elsewhere', async () => {
  rig.server.fetchTfrs = [
    notam('NOTAM-TFR 7/1000 071200Z TEXT 2701071400-2701072300', 'internet', [AREA]),
  ];
  await rig.weather.refreshAlong([SEATTLE]);
  await fetchReports('METAR KSEA 071753Z 10SM CLR');
  const ahead = '2027-01-14T18:00:00.000Z';
  const fetchWeather = [{ ...report('METAR KBOI 071753Z 10SM CLR', 'internet'), fetchedAt: ahead }];
  Object.assign(rig.server, { fetchTfrs: [], fetchWeather, confirmedAt: { tfrs: ahead } });
  await rig.weather.refreshAlong([BOISE]);
  await rig.weather.fetchers.stations.refresh([CELL]);
  expect([tfrs().length, held().flightCategory]).toEqual([1, 'VFR']);
});
