import { ApiError } from '@/models/apiError';
import { guardKeyValues } from '@/services/saving/guardedKeyValues';
import { areaKey } from '@/services/weather/coarseAreas';
import { notamCell } from '@/services/weather/notamFetcher';
import { MAX_REPORTS } from '@/services/weather/reportCache';
import { laterCutOff, pirepsAlong, stationReport } from '@/services/weather/selectors';
import { sourceNotice } from '@/services/weather/sourceNotice';
import { formatAge } from '@/utils/age';
import { agesFrom, isReportStale } from '@/utils/weather/age';
import { readNotam } from '@/utils/weather/readNotam';
import { readReport } from '@/utils/weather/readReport';
import { circleRing, tfrArea } from '@/utils/weather/tfrAreas';
import { memoryKeyValues } from '../../support/fakePorts';
import { weatherRig } from '../../support/weatherRig';

const SEATTLE = { lat: 47.53, lon: -122.3 };
const BOISE = { lat: 43.56, lon: -116.22 };
const CELL = '-123,45,-119,49';
const AREA = tfrArea(circleRing(SEATTLE, 3), {
  name: null,
  floor: null,
  ceiling: null,
  schedule: [],
});

let rig: ReturnType<typeof weatherRig>;
beforeEach(() => void (rig = weatherRig()));

const report = (text: string, source = 'adsb') =>
  readReport(text, { source, receivedAt: rig.clock.now() });
const notam = (text: string, source = 'adsb', areas = []) =>
  readNotam(text, { source, receivedAt: rig.clock.now() }, areas);
const held = (kind = 'metar', id = 'KSEA') =>
  stationReport(rig.weather.reportStore.getState(), id, kind);
const tfrs = () => rig.weather.tfrStore.getState().tfrs;

async function hear(...texts: string[]) {
  for (const text of texts) rig.weather.receiveReport(report(text));
  await rig.wait(1);
}

async function fetchReports(...texts: string[]) {
  rig.server.fetchWeather = texts.map((text) => report(text, 'internet'));
  await rig.weather.fetchers.stations.refresh([CELL]);
}

describe('reports', () => {
  test('312355Z arrives on 1 January, and a repeat of 312255Z does not replace it', async () => {
    rig = weatherRig({ at: '2027-01-01T00:05:00Z' });
    await fetchReports('METAR KSEA 312355Z 10SM CLR');
    await hear('METAR KSEA 312255Z 1SM OVC002');
    expect(held()).toMatchObject({ observedAt: '2026-12-31T23:55:00.000Z', source: 'internet' });
    expect(formatAge(agesFrom(held()), rig.clock.now())).toBe('10 min ago');
  });

  test('a day later the saved report is stale, and one never received is absent', async () => {
    await fetchReports('METAR KSEA 071753Z 10SM CLR');
    rig = weatherRig({ at: '2027-01-08T18:00:00Z', keyValues: rig.keyValues });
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
    rig = weatherRig({ keyValues: rig.keyValues });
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
    rig = weatherRig({ keyValues });
    await fetchReports('METAR KSEA 071653Z 10SM CLR');
    await fetchReports('METAR KSEA 071753Z 10SM CLR');
    expect(held().raw).toContain('071753Z');
    expect(keyValues.saving.getState().failing).toBe(true);
  });
});

describe('fetching', () => {
  test('a key has one request, is refreshed while wanted, and waits while offline', async () => {
    const { want } = rig.weather.fetchers.stations;
    const letGo = want([CELL, '1,1,5,5']);
    want([CELL]);
    await rig.wait(1);
    await rig.wait(240);
    expect(rig.asked.fetchWeather.map(areaKey)).toEqual([CELL, '1,1,5,5']);
    letGo();
    rig.network.set({ online: false });
    await rig.wait(600);
    expect(rig.asked.fetchWeather).toHaveLength(2);
    rig.network.set({ online: true });
    expect(rig.asked.fetchWeather.slice(2).map(areaKey)).toEqual([CELL]);
  });

  test('a failure keeps the cache, is shown, and is retried', async () => {
    const { want, status } = rig.weather.fetchers.stations;
    await fetchReports('METAR KSEA 071753Z 10SM CLR');
    rig.server.failure = new ApiError('timeout');
    want(Array.from({ length: 30 }, (_, index) => `${index},1,${index + 4},5`));
    await rig.wait(1);
    expect(rig.asked.fetchWeather).toHaveLength(1 + 4);
    expect([status.getState().problem, held().flightCategory]).toEqual([
      'The server took too long to answer',
      'VFR',
    ]);
    rig.server.failure = null;
    await rig.wait(30);
    expect(status.getState()).toMatchObject({ problem: null, pending: new Set() });
  });

  test('a source that stays down is asked for less and less often', async () => {
    rig.server.failing = ['metars'];
    rig.weather.fetchers.stations.want([CELL]);
    for (let step = 0; step < 120; step++) await rig.wait(10);
    // At once, then after 0.5, 1, 2 and 4 minutes more, and every 5 from then on.
    expect(rig.asked.fetchWeather).toHaveLength(7);
  });

  test('TFRs for the way to the active point are fetched with no screen open, in whole degrees', async () => {
    rig.ownship.store.setState({ position: SEATTLE });
    await rig.wait(1);
    expect(rig.weather.tfrsAlong([SEATTLE, BOISE]).confirmedAt).toBeNull();
    rig.wayAhead.setState({ points: [BOISE] });
    await rig.wait(1);
    expect(rig.weather.tfrsAlong([SEATTLE, BOISE])).toEqual({
      confirmedAt: expect.any(Number),
      stale: false,
      failing: false,
      count: 0,
    });
    expect(rig.asked.fetchTfrs).toEqual([
      { west: -126, south: 45, east: -118, north: 51 },
      { west: -126, south: 41, east: -112, north: 51 },
    ]);
  });
});

describe('TFRs and NOTAMs', () => {
  const WHOLE = 'NOTAM-TFR 7/1000 071200Z WHOLE TEXT 2701071400-2701091400';

  beforeEach(async () => {
    rig.server.fetchTfrs = [notam(WHOLE, 'internet', [AREA])];
    await rig.weather.refreshAlong([SEATTLE]);
  });

  test('after a failure the cache has its age, and beyond its area TFRs are unknown', async () => {
    const fetchedAt = rig.clock.now();
    rig.server.failure = new ApiError('refused', 500);
    await rig.wait(3 * 3600);
    await rig.weather.refreshAlong([SEATTLE, BOISE]);
    expect(rig.weather.tfrsAlong([SEATTLE])).toEqual({
      confirmedAt: fetchedAt,
      stale: true,
      failing: false,
      count: 1,
    });
    expect(rig.weather.tfrsAlong([BOISE]).confirmedAt).toBeNull();
  });

  test('an answer is as old as the backend’s source, and an unconfirmed one withdraws nothing', async () => {
    Object.assign(rig.server, { fetchTfrs: [], confirmedAt: {} });
    await rig.weather.refreshAlong([SEATTLE, BOISE]);
    expect(rig.weather.tfrsAlong([BOISE]).confirmedAt).toBeNull();
    rig.server.confirmedAt = { tfrs: '2027-01-07T12:00:00.000Z' };
    await rig.weather.refreshAlong([SEATTLE, BOISE]);
    expect([SEATTLE, BOISE].map((place) => rig.weather.tfrsAlong([place]).stale)).toEqual([
      false,
      true,
    ]);
    expect(tfrs()).toHaveLength(1);
  });

  test('a whole list withdraws what it leaves out, but only within its own area', async () => {
    rig.server.fetchTfrs = [];
    await rig.weather.refreshAlong([BOISE]);
    expect(tfrs()).toHaveLength(1);
    await rig.weather.refreshAlong([SEATTLE]);
    expect(tfrs()).toEqual([]);
  });

  test('a newer copy that is cut off or shapeless confirms the whole one and replaces none of it', async () => {
    await rig.wait(3600);
    const heardAt = rig.clock.now();
    rig.weather.receiveNotam(notam('NOTAM-TFR 7/1000 071300Z WHO(INCMPL)'));
    await rig.wait(1);
    expect(tfrs()).toMatchObject([
      {
        text: expect.stringContaining('WHOLE TEXT'),
        shape: { features: [AREA] },
        confirmedAt: heardAt,
      },
    ]);
    rig.weather.receiveNotam(notam(WHOLE.replace('071200Z', '071300Z')));
    await rig.wait(1);
    expect(tfrs()).toMatchObject([{ source: 'adsb', shape: { features: [AREA] } }]);
  });

  test('ADS-B cancels a notice, even one heard a moment ago, and never makes an area or an airport known', async () => {
    rig = weatherRig();
    rig.weather.receiveNotam(notam(WHOLE, 'adsb', [AREA]));
    rig.weather.receiveNotam(notam('!SEA 01/001 SEA RWY 16L CLSD'));
    rig.weather.receiveNotam(notam('!SEA 01/002 SEA TWY A CLSD'));
    rig.weather.cancelNotam('SEA 01/002');
    await rig.wait(1);
    expect(rig.weather.tfrsAlong([SEATTLE])).toMatchObject({ confirmedAt: null, count: 1 });
    expect(rig.weather.notamStore.getState().get('SEA')).toMatchObject({
      checkedAt: null,
      notams: [{ id: 'SEA 01/001' }],
    });
    rig.weather.cancelNotam('7/1000');
    expect(tfrs()).toEqual([]);
  });

  describe('an airport’s list', () => {
    const [SEA, BFI] = ['SEA', 'BFI'].map((faaId) => ({
      ...SEATTLE,
      faaId,
      country: 'US',
      isPublic: true,
    }));
    const listOf = (id: string) => rig.weather.notamStore.getState().get(id);
    const refresh = () => rig.weather.fetchers.notams.refresh([notamCell(SEA)]);
    beforeEach(() => {
      rig.database.all = async () => [BFI, SEA];
      rig.weather.fetchers.notams.keepFor([SEA]);
    });

    test('is unknown while the backend has no NOTAM feed', async () => {
      rig.server.confirmedAt = { tfrs: '2027-01-07T18:00:00.000Z' };
      await refresh();
      expect(listOf('SEA')).toEqual({ checkedAt: null, failing: true, notams: [] });
      rig.server.confirmedAt = null;
      await refresh();
      expect(listOf('SEA')).toEqual({ checkedAt: rig.clock.now(), failing: false, notams: [] });
    });

    test('comes from its cell’s answer with no new request, and brings back nothing cancelled', async () => {
      rig.server.fetchNotams = [notam('!BFI 01/001 BFI RWY 14R CLSD', 'internet')];
      await refresh();
      expect(listOf('BFI')).toBeUndefined();
      rig.weather.fetchers.notams.keepFor([BFI]);
      expect(listOf('BFI').notams).toHaveLength(1);
      rig.weather.cancelNotam('BFI 01/001');
      rig.weather.fetchers.notams.keepFor([BFI]);
      expect(listOf('BFI').notams).toEqual([]);
      expect(rig.asked.fetchNotams).toEqual([['BFI', 'SEA']]);
    });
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
    rig = weatherRig({ keyValues: rig.keyValues });
    expect(held()).toMatchObject({ observedAt: '2027-01-07T17:40:00.000Z', flightCategory });
  });

  test('does not replace its own whole copy', async () => {
    await fetchReports('SPECI KSEA 071740Z 10SM FEW002 OVC004');
    await rig.wait(60);
    await hear('SPECI KSEA 071740Z 10SM FEW002 (INCMPL)');
    expect(held().flightCategory).toBe('LIFR');
  });
});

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

test('with no internet, Weather says that ADS-B is feeding it, and "Offline" once that stops', async () => {
  const notice = () =>
    sourceNotice(
      rig.weather.fetchers.stations.status.getState(),
      {},
      rig.weather.adsbStore.getState().heardAt,
      rig.clock.now(),
    )?.message;
  await hear('METAR KSEA 071753Z 10SM CLR');
  expect(notice()).toBeUndefined();
  rig.network.set({ online: false });
  expect(notice()).toBe('Receiving by ADS-B, last heard just now.');
  await rig.wait(360);
  expect(notice()).toBe('Offline. Showing what was last received.');
});
