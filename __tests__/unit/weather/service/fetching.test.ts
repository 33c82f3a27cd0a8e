import { ApiError } from '@/models/apiError';
import { areaKey } from '@/services/weather/coarseAreas';
import { sourceNotice } from '@/services/weather/sourceNotice';
import { BOISE, CELL, fetchReports, hear, held, rig, SEATTLE } from './setup';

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
