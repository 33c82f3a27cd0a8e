import { createMapService } from '@/services/map/mapService';
import { createSettingsService } from '@/services/settings/settingsService';
import { fakeHandset, memoryKeyValues } from '../../support/fakePorts';

const launch = (keyValues, handset = fakeHandset()) =>
  createSettingsService({ keyValues, handset });

test('the safe things are on from the start', () => {
  expect(launch(memoryKeyValues()).store.getState()).toMatchObject({
    distanceUnit: 'nm',
    showObstacles: true,
    obstacleCaution: true,
    showTfrs: true,
    noticeAcceptedAt: null,
  });
});

test('the rotation lock takes effect at once, and again after a restart', () => {
  const keyValues = memoryKeyValues();
  const handset = fakeHandset({ lockOrientation: jest.fn() });
  launch(keyValues, handset).change({ orientationLock: 'landscape' });
  launch(keyValues, handset);
  expect(handset.lockOrientation.mock.calls).toEqual([['free'], ['landscape'], ['landscape']]);
});

test('the map opens on the last layer, unless a default is set', () => {
  const keyValues = memoryKeyValues();
  launch(keyValues).change({ layer: 'tac' });
  expect(launch(keyValues).store.getState().layer).toBe('tac');
  launch(keyValues).change({ defaultLayer: 'ifrLow' });
  expect(launch(keyValues).store.getState().layer).toBe('ifrLow');
});

test.each([
  '{"version":1,"val',
  'null',
  '{"version":1,"value":"furlongs"}',
  '{"version":9,"value":"sm"}',
])('the damaged value %s costs only itself', (text) => {
  const keyValues = memoryKeyValues();
  launch(keyValues).change({ appearance: 'night', distanceUnit: 'sm' });
  keyValues.set('settings.distanceUnit', text);
  expect(launch(keyValues).store.getState()).toMatchObject({
    appearance: 'night',
    distanceUnit: 'nm',
  });
});

test('version 1 of the settings and the map view opens whole', () => {
  const keyValues = memoryKeyValues();
  const view = { camera: { x: 0.25, y: 0.38, scale: 400000, bearingDeg: 12 }, following: false };
  keyValues.set('settings.orientation', '{"version":1,"value":"trackUp"}');
  keyValues.set('map.view', `{"version":1,"value":${JSON.stringify(view)}}`);
  expect(launch(keyValues).store.getState().orientation).toBe('trackUp');
  expect(createMapService({ keyValues }).view.getState()).toEqual(view);
});

test('what this release cannot read is set aside before anything replaces it', () => {
  const keyValues = memoryKeyValues();
  keyValues.set('map.view', '{"version":2,"value":"from a later release"}');
  createMapService({ keyValues }).setFollowing(false);
  expect(keyValues.get('unreadable.map.view')).toContain('from a later release');
});
