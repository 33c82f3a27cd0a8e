import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ApiError } from '@/models/apiError';
import { createDataApi } from '@/native/api/dataApi';
import { editionInEffect } from '@/utils/cycles';
import { publishPackage } from '../../../backend/pipeline/publish';
import { createFakePackageApi } from '../../../dev/fakes/packageApi';
import { nodePorts } from '../../../dev/node/phone';
import { feedBackend } from '../../support/feedBackend';

const CONTENT = Buffer.from(Array.from({ length: 3000 }, (_, at) => at % 251));
const apis = {};
let backend, listing, ports;

beforeAll(async () => {
  backend = await feedBackend({});
  const folder = backend.cache.path;
  listing = await publishPackage(folder, 'pmtiles', async (path) => {
    writeFileSync(path, CONTENT);
    const dates = editionInEffect('ifrLow', backend.clock.now());
    return { kind: 'ifrLow', region: 'L-1', format: 1, bounds: null, ...dates };
  });
  // A plain file server, which ignores ranges.
  const fetch = async (url) =>
    new Response(readFileSync(join(folder, url.replace('/samples', ''))));
  ports = nodePorts({ packagesDir: folder });
  apis.backend = createDataApi(await backend.listen());
  apis.samples = createFakePackageApi({ fetch });
  apis.folder = ports.api;
});
afterAll(() => (ports.remove(), backend.close()));

describe.each(['backend', 'samples', 'folder'])('packages from the %s', (name) => {
  test('are listed as they were published', async () => {
    expect((await apis[name].fetchManifest()).packages).toEqual([listing]);
  });

  test.each([0, 1234])('stream from byte %d to the end, and no further', async (fromByte) => {
    const stream = apis[name].streamPackage(listing, fromByte);
    let got = Buffer.alloc(0);
    while (fromByte + got.length < CONTENT.length) got = Buffer.concat([got, await stream.read()]);
    expect(got.equals(CONTENT.subarray(fromByte))).toBe(true);
    await expect(stream.read()).rejects.toBeInstanceOf(ApiError);
    stream.close();
  });
});
