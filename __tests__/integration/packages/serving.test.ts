import { createHash, randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDataApi } from '@/native/api/dataApi';
import { fileNameOf } from '@/services/packages/editions';
import { startTransfer } from '@/services/packages/transfer';
import { editionInEffect } from '@/utils/cycles';
import { systemClock } from '@/utils/systemClock';
import { publishPackage } from '../../../backend/pipeline/publish';
import { takeTurns } from '../../../backend/server/takeTurns';
import { nodeFileStore } from '../../../dev/node/storage';
import { scratchFolder, startBackend } from '../../support/commands';

const scratch = scratchFolder();
const folder = join(scratch.path, 'packages');
// More than one request's worth, and not a whole number of chunks.
const content = randomBytes(18_000_001);

const publish = (region: string, bytes: Buffer) =>
  publishPackage(folder, 'pmtiles', async (path) => {
    writeFileSync(path, bytes);
    const dates = editionInEffect('ifrLow', Date.parse('2027-01-07'));
    return { kind: 'ifrLow', region, format: 1, bounds: null, ...dates };
  });

let backend: Awaited<ReturnType<typeof startBackend>>;
let listing: Awaited<ReturnType<typeof publish>>;
const get = (path: string, headers = {}) => fetch(`${backend.url}/${path}`, { headers });

beforeAll(async () => {
  listing = await publish('L-1', content);
  backend = await startBackend({ PACKAGES_DIR: folder });
});

afterAll(async () => {
  await backend.stop();
  scratch.remove();
});

test('the app’s client fetches a whole, verified package from the backend', async () => {
  const api = createDataApi(backend.url);
  const [offered] = (await api.fetchManifest()).packages;
  const ports = { api, files: nodeFileStore(scratch.path), clock: systemClock };
  await startTransfer(ports, offered, () => {}).done;
  const fetched = readFileSync(join(scratch.path, fileNameOf(offered)));
  expect(fetched.equals(content)).toBe(true);
  expect(createHash('sha256').update(fetched).digest('hex')).toBe(offered.checksum);
});

test('a package is served in ranges, at its address relative to the manifest, to be kept for ever', async () => {
  const part = await fetch(new URL(listing.url, `${backend.url}/manifest`), {
    headers: { range: 'bytes=1000-1009' },
  });
  expect(part.status).toBe(206);
  expect(part.headers.get('content-range')).toBe('bytes 1000-1009/18000001');
  expect(part.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  expect(Buffer.from(await part.arrayBuffer())).toEqual(content.subarray(1000, 1010));
  expect((await get(listing.url, { range: 'bytes=18000001-' })).status).toBe(416);
});

test('the manifest is revalidated, and shows a new package without a restart', async () => {
  const { headers } = await get('manifest');
  const unchanged = { 'if-none-match': headers.get('etag') };
  expect(headers.get('cache-control')).toContain('no-cache');
  expect((await get('manifest', unchanged)).status).toBe(304);

  const added = await publish('L-2', Buffer.from('new'));
  expect((await (await get('manifest', unchanged)).json()).packages).toEqual([listing, added]);
  expect(await (await get(added.url)).text()).toBe('new');
});

test('nothing but packages is served', async () => {
  const lookAlike = 'notes-0123456789ab.txt';
  const others = [
    '.draft-0123456789ab',
    'addresses.sqlite',
    `inner/${lookAlike}`,
    `../${lookAlike}`,
  ];
  mkdirSync(join(folder, 'inner'));
  for (const name of others) writeFileSync(join(folder, name), 'private');
  for (const path of ['', 'inner/', ...others, ...others.map(encodeURIComponent)]) {
    const response = await get(path);
    expect([path, response.status]).toEqual([path, 404]);
    expect(response.headers.get('cache-control') ?? '').not.toContain('immutable');
  }
});

test('a damaged manifest is logged once, and no client is shown its path', async () => {
  const path = join(folder, 'manifest.json');
  const whole = readFileSync(path);
  writeFileSync(path, whole.subarray(0, 99));
  for (const answer of [await get('manifest'), await get('manifest')]) {
    expect([answer.status, answer.headers.get('cache-control')]).toEqual([500, 'no-store']);
    expect(await answer.text()).not.toContain('manifest.json');
  }
  writeFileSync(path, whole);
  expect((await get('manifest')).status).toBe(200);
  expect(backend.log().split(`${path} is not an Isogon manifest`)).toHaveLength(2);
});

test('a burst of requests is started in order, one in each turn of the event loop', async () => {
  const [admit, started] = [takeTurns(new EventEmitter()), []];
  for (const request of [1, 2, 3]) admit({}, {}, () => started.push(request));
  for (const expected of [[1], [1, 2], [1, 2, 3], [1, 2, 3]]) {
    expect(started).toEqual(expected);
    await new Promise(setImmediate);
  }
  admit({}, {}, () => started.push(4));
  expect(started).toContain(4);
});

test('new connections go before waiting requests, but cannot hold them back for ever', async () => {
  const [listener, started] = [new EventEmitter(), []];
  const admit = takeTurns(listener);
  let turn = 0;
  for (let request = 0; request < 3; request++) admit({}, {}, () => started.push(turn));
  while (turn++ < 30) {
    listener.emit('connection');
    await new Promise(setImmediate);
  }
  expect(started).toEqual([0, 9, 18]);
});

test('with no server set, the client says so', async () => {
  const api = createDataApi(undefined);
  await expect(api.fetchManifest()).rejects.toMatchObject({ failure: 'noServer' });
  await expect(api.streamPackage(listing, 0).read()).rejects.toMatchObject({ failure: 'noServer' });
});
