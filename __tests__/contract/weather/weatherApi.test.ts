import { createStore } from 'zustand/vanilla';
import { advisorySchema } from '@/models/advisories';
import { notamSchema, weatherReportSchema } from '@/models/weather';
import { createDataApi } from '@/native/api/dataApi';
import { keyBounds } from '@/services/weather/coarseAreas';
import { pirepsAlong, stationReport, windsNear } from '@/services/weather/selectors';
import { boundsContain } from '@/utils/bounds';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { readRuns } from '@/utils/radar/runs';
import { systemClock } from '@/utils/systemClock';
import { readReport } from '@/utils/weather/readReport';
import { createFakeWeatherApi } from '../../../dev/fakes/weatherApi';
import { publishSampleDatabase } from '../../../dev/samples/database/maker';
import { readSquawkAirports } from '../../../dev/samples/database/squawkTables';
import { openPhone } from '../../../dev/node/phone';
import { feedBackend } from '../../support/feedBackend';
import { bulkFile } from '../../support/feedFiles';
import { madeFeeds, metarRecord, PATHS } from '../../support/feedMirror';
import { weatherRig } from '../../support/weatherRig';

const NOW = '2027-01-07T18:00:00.000Z';
const controls = createStore(() => ({ online: true }));
const apis = {};
let backend, phone, database, airports;

beforeAll(async () => {
  const stations = {
    KSEA: [47.44, -122.31],
    PHLI: [21.98, -159.34],
    PANC: [61.17, -150.03],
    K42J: [29.84, -82.05],
  };
  const metars = Object.entries(stations).map(([id, [latitude, longitude]]) => ({
    ...metarRecord(`METAR ${id} 071753Z 10SM CLR`),
    latitude,
    longitude,
  }));
  backend = await feedBackend({ ...madeFeeds(), [PATHS.metars]: bulkFile('METAR', metars) });
  const wanted = readSquawkAirports().filter(
    ({ state, faaId }) => state === 'WA' || ['LIH', 'ANC', '42J'].includes(faaId),
  );
  await publishSampleDatabase(backend.cache.path, Date.parse(NOW), wanted);
  phone = await openPhone({ packagesDir: backend.cache.path });
  ({ database, airports } = phone);

  const send = (...request) =>
    controls.getState().online
      ? fetch(...request)
      : Promise.reject(new TypeError('Failed to fetch'));
  apis.real = createDataApi(await backend.listen(), send);
  apis.fake = createFakeWeatherApi(
    { clock: { ...systemClock, now: () => Date.parse(NOW) }, controls, scriptMs: () => 0 },
    () => airports,
  );
});
afterEach(() => controls.setState({ online: true }));
afterAll(async () => {
  await backend.close();
  phone.remove();
});

describe.each(['real', 'fake'])('the %s WeatherApi', (name) => {
  test('gives all four kinds of report for a box, and none from outside it', async () => {
    const { items, confirmedAt, failing } = await apis[name].fetchWeather(
      keyBounds('-123,45,-119,49'),
    );
    expect(new Set(items.map((item) => weatherReportSchema.parse(item).kind))).toEqual(
      new Set(['metar', 'taf', 'pirep', 'winds']),
    );
    expect(
      items.filter(({ place }) => place?.lat < 44 || place?.lon < -124 || place?.lon > -118),
    ).toEqual([]);
    expect(failing).toEqual([]);
    expect(confirmedAt).toEqual({ metars: NOW, tafs: NOW, pireps: NOW, winds: NOW });
  });

  test('gives the TFRs of a box, and the shapeless ones in every box', async () => {
    const shapesIn = async (west: number, south: number) => {
      const { items, confirmedAt } = await apis[name].fetchTfrs({
        west,
        south,
        east: west + 1,
        north: south + 1,
      });
      expect(confirmedAt.tfrs).toBe(NOW);
      expect(items.every((item) => notamSchema.parse(item).isTfr)).toBe(true);
      return new Set(items.map(({ shape }) => shape !== null));
    };
    expect(await shapesIn(-123, 47)).toEqual(new Set([true, false]));
    expect(await shapesIn(-72, 42)).toEqual(new Set([false]));
  });

  test('gives an airport’s NOTAMs under its FAA id', async () => {
    const { items, confirmedAt } = await apis[name].fetchNotams(['SEA']);
    expect(new Set(items.map((item) => notamSchema.parse(item).location))).toEqual(
      new Set(['SEA']),
    );
    expect(confirmedAt.notams).toBeDefined();
  });

  test('gives advisories from each of their feeds', async () => {
    const { items, confirmedAt } = await apis[name].fetchAdvisories();
    expect(new Set(items.map((item) => advisorySchema.parse(item).kind))).toEqual(
      new Set(['convective', 'cwa', 'gairmet']),
    );
    expect(confirmedAt).toEqual({ sigmets: NOW, cwas: NOW, gairmets: NOW });
  });

  test('lists radar frames, whose pieces are whole squares', async () => {
    const { items, confirmedAt } = await apis[name].fetchRadarTimes();
    expect([items.at(-1), confirmedAt]).toEqual(['2027-01-07T17:58:00.000Z', { radar: NOW }]);
    const squares = await apis[name].fetchRadarPiece(items.at(-1), '8/-127/41');
    expect(squares).toContainEqual(expect.objectContaining({ west: -123, south: 45, side: 200 }));
    expect(squares.map(({ runs }) => readRuns(runs, 200 * 200))).not.toContain(null);
  });

  test('rejects as unreachable when offline', async () => {
    controls.setState({ online: false });
    await expect(apis[name].fetchWeather(['KSEA'])).rejects.toMatchObject({
      failure: 'unreachable',
    });
  });
});

test.each([
  ['LIH', 'PHLI'],
  ['ANC', 'PANC'],
  ['42J', 'K42J'],
])('%s gets its weather from %s', async (ident, station) => {
  const { weather } = weatherRig({ api: apis.real, database, airports });
  const airport = await airports.details(ident);
  await weather.refreshAlong([airport]);
  expect(
    stationReport(weather.reportStore.getState(), airport.weatherStationId, 'metar').raw,
  ).toContain(`METAR ${station} `);
});

test('stations and NOTAMs are fetched for both ends of a flight and the way between', async () => {
  const rig = weatherRig({ database, airports });
  rig.ownship.store.setState({ position: await airports.details('BFI') });
  rig.wayAhead.setState({ points: [await airports.details('GEG')] });
  await rig.wait(1);
  for (const ident of ['BFI', 'EAT', 'GEG']) {
    const airport = await airports.details(ident);
    expect(rig.asked.fetchWeather.some((box) => boundsContain(box, airport))).toBe(true);
    expect(rig.weather.notamStore.getState().get(ident).checkedAt).toEqual(expect.any(Number));
  }
});

test('flights whose ends lie 100 nm apart in the same squares send the very same requests', async () => {
  async function requestsOf(from: string, to: string) {
    const rig = weatherRig({ database, airports });
    rig.ownship.store.setState({ position: await airports.details(from) });
    await rig.wait(1);
    rig.wayAhead.setState({ points: [await airports.details(to)] });
    await rig.wait(1);
    return rig.asked;
  }
  const requests = await requestsOf('PLU', 'GEG');
  expect(requests.fetchNotams.flat()).toEqual(expect.arrayContaining(['PLU', 'BLI', 'GEG']));
  expect(await requestsOf('BLI', '63S')).toEqual(requests);
});

test('ADS-B PIREPs and winds are placed from the VOR that they name', async () => {
  const rig = weatherRig({ database, airports });
  for (const text of [
    'PIREP SEA 071730Z SEA UA /OV SEA160012/TM 1730',
    'WINDS SEA 071800Z FT 3000\n2714',
  ])
    rig.weather.receiveReport(readReport(text, { source: 'adsb', receivedAt: rig.clock.now() }));
  await rig.wait(1);
  // The Seattle VORTAC, whose declared variation is 19° east.
  const vor = { lat: 47.4354, lon: -122.3096 };
  const reports = rig.weather.reportStore.getState();
  const [{ place }] = pirepsAlong(reports, [vor], 100, rig.clock.now());
  expect([distanceNm(vor, place), initialBearing(vor, place)].map(Math.round)).toEqual([12, 179]);
  expect(windsNear(reports, vor, rig.clock.now())).toHaveLength(1);
});
