import { ApiError } from '@/models/apiError';
import { guardKeyValues } from '@/services/saving/guardedKeyValues';
import { MAX_REPORTS } from '@/services/weather/reportCache';
import { laterCutOff, pirepsAlong, stationReport } from '@/services/weather/selectors';
import { formatAge } from '@/utils/age';
import { agesFrom, isReportStale } from '@/utils/weather/age';
import { readNotam } from '@/utils/weather/readNotam';
import { readReport } from '@/utils/weather/readReport';
import { circleRing, tfrArea } from '@/utils/weather/tfrAreas';
import { memoryKeyValues } from '../../support/fakePorts';
import { weatherRig } from '../../support/weatherRig';

const SEATTLE = { lat: 47.53, lon: -122.3 };
const BOISE = { lat: 43.56, lon: -116.22 };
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
  await rig.weather.fetchers.stations.refresh(['KSEA']);
}

describe('reports', () => {
  test('case G (first): 312355Z arrives on 1 January, and a repeat of 312255Z does not replace it', async () => {
    rig = weatherRig({ at: '2027-01-01T00:05:00Z' });
    await fetchReports('METAR KSEA 312355Z 10SM CLR');
    await hear('METAR KSEA 312255Z 1SM OVC002');
    expect(held()).toMatchObject({ observedAt: '2026-12-31T23:55:00.000Z', source: 'internet' });
    expect(formatAge(agesFrom(held()), rig.clock.now())).toBe('10 min ago');
  });

  test('case G (second): a day later the saved report is stale, and one never received is absent', async () => {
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
    await rig.weather.fetchers.stations.refresh(['KSEA']);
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
  test('wishes share a request, are refreshed while wanted, and wait while offline', async () => {
    const { want } = rig.weather.fetchers.stations;
    const letGo = want(['KSEA']);
    want(['KBFI']);
    await rig.wait(1);
    await rig.wait(240);
    expect(rig.asked.fetchWeather).toEqual([['KBFI', 'KSEA']]);
    letGo();
    rig.network.set({ online: false });
    await rig.wait(600);
    expect(rig.asked.fetchWeather).toHaveLength(1);
    rig.network.set({ online: true });
    expect(rig.asked.fetchWeather[1]).toEqual(['KBFI']);
  });

  test('a failure keeps the cache, is shown, and is retried', async () => {
    const { want, status } = rig.weather.fetchers.stations;
    await fetchReports('METAR KSEA 071753Z 10SM CLR');
    rig.server.failure = new ApiError('timeout');
    want(Array.from({ length: 150 }, (_, index) => `K${index}`));
    await rig.wait(1);
    expect(rig.asked.fetchWeather.map(({ length }) => length)).toEqual([1, 100, 50]);
    expect([status.getState().problem, held().flightCategory]).toEqual([
      'The server took too long to answer',
      'VFR',
    ]);
    rig.server.failure = null;
    await rig.wait(30);
    expect(status.getState()).toMatchObject({ problem: null, pending: new Set() });
  });

  test('TFRs for the way to the active point are fetched with no screen open, in whole degrees', async () => {
    rig.ownship.store.setState({ position: SEATTLE });
    await rig.wait(1);
    expect(rig.weather.tfrsAlong([SEATTLE, BOISE]).confirmedAt).toBeNull();
    rig.activePoint.store.setState({ point: BOISE });
    await rig.wait(1);
    expect(rig.weather.tfrsAlong([SEATTLE, BOISE])).toEqual({
      confirmedAt: expect.any(Number),
      stale: false,
      count: 0,
    });
    expect(rig.asked.fetchTfrs).toEqual([
      { west: -126, south: 45, east: -119, north: 50 },
      { west: -126, south: 41, east: -113, north: 50 },
    ]);
  });
});

describe('TFRs and NOTAMs', () => {
  const WHOLE = 'NOTAM-TFR 7/1000 071200Z WHOLE TEXT 2701071400-2701091400';

  beforeEach(async () => {
    rig.server.fetchTfrs = [notam(WHOLE, 'internet', [AREA])];
    await rig.weather.refreshAlong([SEATTLE]);
  });

  test('case H (first): after a failure the cache has its age, and beyond its area TFRs are unknown', async () => {
    const fetchedAt = rig.clock.now();
    rig.server.failure = new ApiError('refused', 500);
    await rig.wait(3 * 3600);
    await rig.weather.refreshAlong([SEATTLE, BOISE]);
    expect(rig.weather.tfrsAlong([SEATTLE])).toEqual({
      confirmedAt: fetchedAt,
      stale: true,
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

  test('a backend with no NOTAM feed leaves an airport unknown, and says so', async () => {
    const { refresh, status } = rig.weather.fetchers.notams;
    rig.server.confirmedAt = { tfrs: '2027-01-07T18:00:00.000Z' };
    await refresh(['SEA']);
    expect(rig.weather.notamStore.getState().get('SEA')).toBeUndefined();
    expect(status.getState().problem).toBe('NOTAMs are unavailable from the server');
    rig.server.confirmedAt = null;
    await refresh(['SEA']);
    expect(rig.weather.notamStore.getState().get('SEA')).toEqual({
      checkedAt: rig.clock.now(),
      notams: [],
    });
  });
});
