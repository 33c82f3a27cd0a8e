import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '@/models/apiError';
import { createDataApi } from '@/native/api/dataApi';
import { ADDRESS_SCHEMA, addressIndexPath } from '../../../backend/formats/addressIndex';
import { createFakeGeocodeApi } from '../../../dev/fakes/geocodeApi';
import { feedBackend } from '../../support/feedBackend';

const controls = createStore(() => ({ online: true }));
const apis = { samples: createFakeGeocodeApi({ controls }) };
let backend;

beforeAll(async () => {
  backend = await feedBackend({});
  const path = addressIndexPath(backend.cache.path);
  mkdirSync(dirname(path), { recursive: true });
  new Sqlite(path)
    .exec(ADDRESS_SCHEMA)
    .exec("INSERT INTO towns VALUES ('seattle', 'Seattle', 'WA', 47.6193, -122.3515, 2)")
    .close();
  apis.backend = createDataApi(await backend.listen(), (...request) =>
    controls.getState().online ? fetch(...request) : Promise.reject(new TypeError('Offline')),
  );
});
beforeEach(() => controls.setState({ online: true }));
afterAll(() => backend.close());

describe.each(['backend', 'samples'])('addresses from the %s', (name) => {
  test('fall back to the town and say so, or to nothing', async () => {
    expect(await apis[name].geocode('9 Nowhere Ln, seattle')).toEqual([
      { label: 'Seattle, WA (town only)', lat: 47.6193, lon: -122.3515 },
    ]);
    expect(await apis[name].geocode('9 Nowhere Ln')).toEqual([]);
  });

  test('are an error offline, not “none found”', async () => {
    controls.setState({ online: false });
    await expect(apis[name].geocode('Seattle')).rejects.toEqual(new ApiError('unreachable'));
  });
});
