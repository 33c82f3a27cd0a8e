import { createDataApi } from '@/native/api/dataApi';
import { checkAreas, isCurrent } from '@/services/weather/coverage';
import { notamCell } from '@/services/weather/notamFetcher';
import { sourceNotice } from '@/services/weather/sourceNotice';
import { boundsAround } from '@/utils/bounds';
import { feedBackend } from '../../support/feedBackend';
import { tfrDetail } from '../../support/feedFiles';
import { detailPath, madeFeeds, PATHS, realFeeds } from '../../support/feedMirror';
import { hasRealData } from '../../support/realData';
import { weatherRig } from '../../support/weatherRig';

const SEATTLE = { lat: 47.45, lon: -122.31 };
const unavailable = (_, response) => response.writeHead(503).end();

let backend, rig;
afterEach(() => backend.close());

/** The app's weather service on the real backend, with one clock. */
async function start(feeds, at?: string) {
  backend = await feedBackend(feeds, { at });
  await backend.settled();
  rig = weatherRig({ api: createDataApi(await backend.listen(), fetch), clock: backend.clock });
}

const REPORT_FEEDS = ['metars', 'tafs', 'pireps', 'winds'];

test.each(REPORT_FEEDS)(
  'with only the %s feed down, that kind alone is failing, until it is back',
  async (feed) => {
    await start(madeFeeds());
    async function checks() {
      await rig.weather.fetchers.stations.refresh(['-123,45,-119,49']);
      const areas = rig.weather.sourceStore.getState();
      return Object.fromEntries(
        REPORT_FEEDS.map((name) => [
          name,
          checkAreas(areas[name], [boundsAround(SEATTLE, 0)], backend.clock.now()),
        ]),
      );
    }
    const failing = async () =>
      Object.entries(await checks()).flatMap(([name, check]) => (isCurrent(check) ? [] : name));
    expect(await failing()).toEqual([]);

    const { served } = backend.mirror;
    const good = served[PATHS[feed]];
    served[PATHS[feed]] = unavailable;
    await backend.wait(5);
    expect(await failing()).toEqual([feed]);
    expect(
      sourceNotice({ online: true, problem: null }, await checks(), null, backend.clock.now())
        .message,
    ).toMatch(/^\w+( aloft)? have not been updated since 1800Z: their source is failing\.$/);

    served[PATHS[feed]] = good;
    await backend.wait(1);
    expect(await failing()).toEqual([]);
  },
);

test('an airport with no NOTAMs is no longer known to have none once the feed fails', async () => {
  await start(madeFeeds());
  const airport = { ...SEATTLE, faaId: 'RNT', country: 'US', isPublic: true };
  rig.database.all = async () => [airport];
  rig.weather.fetchers.notams.keepFor([airport]);
  async function list() {
    await rig.weather.fetchers.notams.refresh([notamCell(airport)]);
    return rig.weather.notamStore.getState().get('RNT');
  }
  expect(await list()).toMatchObject({ failing: false, notams: [] });
  backend.mirror.served[PATHS.updates] = unavailable;
  await backend.wait(3);
  expect(await list()).toMatchObject({ failing: true, notams: [] });
});

test('a TFR amended to fewer areas has only the new outline and altitude, in the backend and the app', async () => {
  const twoAreas = tfrDetail('7/1000').replace(/<TFRAreaGroup>.*<\/TFRAreaGroup>/s, '$&$&');
  await start({ ...madeFeeds(), [detailPath('7/1000')]: twoAreas });
  async function ceilings() {
    await rig.weather.refreshAlong([SEATTLE]);
    const { shape } = rig.weather.tfrStore.getState().tfrs.find(({ id }) => id === '7/1000');
    return shape.features.map(({ properties }) => properties.ceiling.feet);
  }
  expect(await ceilings()).toEqual([4500, 4500]);
  backend.mirror.served[detailPath('7/1000')] = tfrDetail('7/1000').replace('4500', '9500');
  await backend.wait(60);
  await backend.wait(3);
  expect(await ceilings()).toEqual([9500]);
});

(hasRealData ? describe : describe.skip)('0.3 nm from the real TFR 6/4031', () => {
  const PLACE = { lat: 38.86, lon: -93.13 };
  test.each([
    ['the list', PATHS.tfrs, false],
    ['its detail', detailPath('6/4031'), true],
  ])(
    'with %s answering 503 there is no "none", through a restart too',
    async (_, path, isKnownElsewhere) => {
      const whole = {
        ...realFeeds('2026-11-02'),
        [PATHS.metars]: undefined,
        [PATHS.tafs]: undefined,
        [PATHS.bulk]: undefined,
      };
      const before = JSON.parse(String(whole[PATHS.tfrs])).filter(
        (row) => row.notam_id !== '6/4031',
      );
      await start({ ...whole, [PATHS.tfrs]: JSON.stringify(before) }, '2026-11-02T18:00:00Z');
      async function check(place = PLACE) {
        await rig.weather.refreshAlong([place]);
        return weatherRig({ keyValues: rig.keyValues, clock: backend.clock }).weather.tfrsAlong([
          place,
        ]);
      }
      expect(await check()).toMatchObject({ count: 0, failing: false, stale: false });

      Object.assign(backend.mirror.served, whole, { [path]: unavailable });
      await backend.wait(3);
      expect(await check()).toMatchObject({ count: 0, failing: true });
      expect(isCurrent(await check(SEATTLE))).toBe(isKnownElsewhere);

      Object.assign(backend.mirror.served, whole);
      await backend.wait(3);
      expect(await check()).toMatchObject({ count: 1, failing: false });
    },
  );
});
