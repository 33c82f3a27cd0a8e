import { createStore } from 'zustand/vanilla';
import { createObstacleService } from '@/services/obstacles/obstacleService';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { createSettingsService } from '@/services/settings/settingsService';
import { fakeHandset, fixAt, manualClock, memoryKeyValues, settle } from '../../support/fakePorts';
import { travel } from '../../support/sphere';

// One of NGA's EGM96 test points: the geoid is 31.628 m below the ellipsoid there.
const HERE = { lat: 38.628155, lon: -90.220845 };
const WORLD = { west: -180, south: -85, east: 180, north: 85 };

const tower = (mslFt, aglFt, place = travel(HERE, 90, 2)) => ({
  id: `${mslFt}/${aglFt}`,
  ...place,
  mslFt,
  aglFt,
});
const CHECK_5 = [tower(2900, 600), tower(2700, 600)];

async function start(rows) {
  const ports = { clock: manualClock(), handset: fakeHandset(), keyValues: memoryKeyValues() };
  const database = { store: createStore(() => ({ edition: {} })), all: async () => rows };
  const [ownship, settings] = [createOwnshipService(ports), createSettingsService(ports)];
  const obstacles = createObstacleService({ database, ownship, settings });
  await settle();
  return {
    ...{ ...ports, database, ownship, settings },
    state: obstacles.store.getState,
    fly: (values = {}, { lat, lon } = HERE) => ownship.report('internal', fixAt(lat, lon, values)),
    marked: (bounds = WORLD) => obstacles.markedWithin(bounds).map(({ id }) => id),
  };
}

describe('the symbols', () => {
  test('are for over 500 ft AGL and within 200 ft, the edges exact', async () => {
    const edges = [2799, 2800, 3200, 3201].map((mslFt) => tower(mslFt, 600));
    const { fly, marked } = await start([...CHECK_5, ...edges, tower(3000, 500), tower(3000, 501)]);
    fly({ altitudeFt: 914.4 / 0.3048 });
    expect(marked()).toEqual(['3200/600', '3000/501', '2900/600', '2800/600']);
  });

  test('an ellipsoid height of 882.4 m shows one tower, not both', async () => {
    const { fly, marked, state } = await start(CHECK_5);
    fly({ altitudeFt: 882.4 / 0.3048, altitudeDatum: 'ellipsoid' });
    expect(state().markingFt).toBeCloseTo(3000, -1);
    expect(marked()).toEqual(['2900/600']);
    fly({ altitudeFt: 2895 });
    expect(marked()).toEqual(['2900/600', '2700/600']);
  });

  test('go when fixes stop for 6 s', async () => {
    const { fly, marked, clock } = await start([tower(3100, 600)]);
    fly({ groundSpeedKt: 120, trackDeg: 90 });
    expect(marked()).toEqual(['3100/600']);
    clock.advance(6000);
    expect(marked()).toEqual([]);
  });

  test('are hidden with only a placed position, no altitude, or the setting off', async () => {
    const { fly, marked, ownship, settings } = await start([...CHECK_5, tower(100, 600)]);
    ownship.place(HERE);
    expect(marked()).toEqual([]);
    fly({ altitudeFt: null });
    expect(marked()).toEqual([]);
    fly();
    expect(marked()).toEqual(['2900/600']);
    settings.change({ showObstacles: false });
    expect(marked()).toEqual([]);
  });

  test('are found in a view across 180°', async () => {
    const rows = [179.9, -179.9, 170].map((lon, index) =>
      tower(3000 - index, 600, { lat: 52, lon }),
    );
    const { fly, marked } = await start(rows);
    fly();
    expect(marked({ west: 179, south: 51, east: -179, north: 53 })).toEqual([
      '3000/600',
      '2999/600',
    ]);
  });
});

test('a database with no obstacles, or one that cannot be read, is not an empty sky', async () => {
  expect((await start([])).state().status).toBe('unavailable');
  const { database, state } = await start(CHECK_5);
  expect(state().status).toBe('ready');
  database.all = () => Promise.reject(new Error('The file is damaged'));
  for (const [edition, status] of [
    [{}, 'unavailable'],
    [null, 'noDatabase'],
  ]) {
    database.store.setState({ edition });
    await settle();
    expect(state().status).toBe(status);
  }
});
