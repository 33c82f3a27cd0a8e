import { guardKeyValues } from '@/services/saving/guardedKeyValues';
import { MAX_REPORTS } from '@/services/weather/reportCache';
import { laterCutOff, pirepsAlong } from '@/services/weather/selectors';
import { formatAge } from '@/utils/age';
import { agesFrom, isReportStale } from '@/utils/weather/age';
import { memoryKeyValues } from '../../../support/fakePorts';
import { BOISE, CELL, fetchReports, hear, held, relaunch, report, rig, SEATTLE } from './setup';

describe('reports', () => {
  test('312355Z arrives on 1 January, and a repeat of 312255Z does not replace it', async () => {
    relaunch({ at: '2027-01-01T00:05:00Z' });
    await fetchReports('METAR KSEA 312355Z 10SM CLR');
    await hear('METAR KSEA 312255Z 1SM OVC002');
    expect(held()).toMatchObject({ observedAt: '2026-12-31T23:55:00.000Z', source: 'internet' });
    expect(formatAge(agesFrom(held()), rig.clock.now())).toBe('10 min ago');
  });

  test('a day later the saved report is stale, and one never received is absent', async () => {
    await fetchReports('METAR KSEA 071753Z 10SM CLR');
    relaunch({ at: '2027-01-08T18:00:00Z', keyValues: rig.keyValues });
    expect(isReportStale(held(), rig.clock.now())).toBe(true);
    expect(held('metar', 'KBFI')).toBeUndefined();
  });

  test('a METAR is stale 2 h after it was observed, and a TAF 2 h after it was last confirmed', async () => {
    const texts = ['METAR KSEA 071600Z 10SM CLR', 'TAF KSEA 071120Z 0712/0818 P6SM SKC'];
    const stale = () => ['metar', 'taf'].map((kind) => isReportStale(held(kind), rig.clock.now()));
    await fetchReports(...texts);
    expect(stale()).toEqual([false, false]);
    await rig.wait(1);
    expect(stale()).toEqual([true, false]);
    await rig.wait(7200);
    expect(stale()).toEqual([true, true]);
    await hear(...texts);
    expect(stale()).toEqual([true, false]);
  });

  test('the newer report wins from either source, a correction stands, and a garbled day does not', async () => {
    await fetchReports('METAR KSEA 071653Z 10SM CLR');
    await hear(
      'METAR KSEA 071753Z COR 2SM OVC008',
      'METAR KSEA 071753Z 10SM OVC080',
      'METAR KSEA 171753Z 10SM CLR',
    );
    await fetchReports('METAR KSEA 071653Z 10SM CLR');
    expect(held()).toMatchObject({ source: 'adsb', flightCategory: 'IFR' });
  });

  test('a newer TAF that is cut off is shown beside the whole one', async () => {
    await fetchReports('TAF KSEA 071120Z 0712/0818 P6SM SKC');
    await hear('TAF KSEA 071720Z 0718/0824 2SM (INCMPL)');
    expect(held('taf').source).toBe('internet');
    expect(laterCutOff(rig.weather.reportStore.getState(), held('taf')).raw).toContain('2SM');
  });

  test('a PIREP from both sources is one, and they are listed nearest first', async () => {
    const pirep = (id: string, place) => ({
      ...report(`PIREP ${id} 071730Z`, 'internet'),
      raw: `${id} UA /OV ${id}/TM 1730`,
      place,
    });
    rig.server.fetchWeather = [
      pirep('OLM', { lat: 47, lon: -122.9 }),
      pirep('BOI', BOISE),
      pirep('SEA', SEATTLE),
    ];
    await rig.weather.fetchers.stations.refresh([CELL]);
    await hear(
      'PIREP XYZ 071730Z XYZ UA /OV SOMEWHERE/TM 1730',
      'PIREP SEA 071730Z SEA UA /OV SEA /TM 1730',
    );
    const listed = pirepsAlong(rig.weather.reportStore.getState(), [SEATTLE], 100, rig.clock.now());
    expect(listed.map(({ stationId }) => stationId)).toEqual(['SEA', 'OLM', 'XYZ']);
  });

  test('a flood from ADS-B is bounded, and pushes out nothing that was fetched', async () => {
    await fetchReports('METAR KSEA 071753Z 10SM CLR');
    await hear(...Array.from({ length: 3000 }, (_, index) => `METAR K${index} 071753Z 10SM CLR`));
    rig.handset.setForeground(false);
    relaunch({ keyValues: rig.keyValues });
    rig.clock.advance(0);
    expect(rig.weather.reportStore.getState().size).toBe(MAX_REPORTS.metar + 1);
    expect(held()).toBeDefined();
  });

  test('a full disk is reported, and the report still shows', async () => {
    const set = () => {
      throw new Error('No space');
    };
    const keyValues = guardKeyValues({
      keyValues: { ...memoryKeyValues(), set },
      clock: rig.clock,
    });
    relaunch({ keyValues });
    await fetchReports('METAR KSEA 071653Z 10SM CLR');
    await fetchReports('METAR KSEA 071753Z 10SM CLR');
    expect(held().raw).toContain('071753Z');
    expect(keyValues.saving.getState().failing).toBe(true);
  });
});

describe('a newer METAR that ADS-B cut off', () => {
  test.each([
    ['00000KT 1/4SM FG OVC002 06/06 A2997 RMK AO2 SFC VIS 1/(INCMPL)', 'LIFR'],
    ['00000KT 10SM FEW040 06/02 A2997 RMK(INCMPL)', 'VFR'],
    ['00000KT 10SM FEW040 06/02 A29(INCMPL)', 'VFR'],
    ['00000KT 1/4SM FG OV(INCMPL)', 'LIFR'],
    ['00000KT 10SM BKN025 (INCMPL)', 'MVFR'],
    ['00000KT 10SM FEW002 (INCMPL)', null],
    ['0000(INCMPL)', null],
  ])('%s makes the field %s, through a restart too', async (body, flightCategory) => {
    await fetchReports('METAR KSEA 071653Z 10SM CLR');
    await hear(`SPECI KSEA 071740Z ${body}`);
    await fetchReports('METAR KSEA 071653Z 10SM CLR');
    relaunch({ keyValues: rig.keyValues });
    expect(held()).toMatchObject({ observedAt: '2027-01-07T17:40:00.000Z', flightCategory });
  });

  test('does not replace its own whole copy', async () => {
    await fetchReports('SPECI KSEA 071740Z 10SM FEW002 OVC004');
    await rig.wait(60);
    await hear('SPECI KSEA 071740Z 10SM FEW002 (INCMPL)');
    expect(held().flightCategory).toBe('LIFR');
  });
});
