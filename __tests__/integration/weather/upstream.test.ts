import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createUpstream } from '../../../backend/upstream/upstream';
import { scratchFolder } from '../../support/commands';
import { feedMirror } from '../../support/feedMirror';

const FILE = 'https://data.example/file';
const PATH = '/data.example/file';
const LIMIT = { maxBytes: 10 };

let mirror, upstream, folder;
beforeEach(async () => {
  mirror = await feedMirror({});
  upstream = createUpstream({ mirror: mirror.url, backoffMs: 1 });
  folder = scratchFolder();
});
afterEach(() => {
  mirror.close();
  folder.remove();
});

test('a download is retried after a refusal and a cut, and only the whole file is kept', async () => {
  const answers = [
    (response) => response.writeHead(503).end(),
    (response) => response.write('abc', () => response.destroy()),
    (response) => response.end('abcdef'),
  ];
  mirror.served[PATH] = (_, response) => answers.shift()(response);
  await upstream.download(FILE, join(folder.path, 'file'), LIMIT);
  expect(readFileSync(join(folder.path, 'file'), 'utf8')).toBe('abcdef');
  expect(readdirSync(folder.path)).toEqual(['file']);
  expect(mirror.requests[0].headers['user-agent']).toContain('Isogon');
});

test.each([
  ['a missing file', undefined, 'answered with status 404'],
  [
    'a declared size over the limit',
    (_, response) => response.end('x'.repeat(11)),
    'is larger than',
  ],
  [
    'a stream that passes the limit',
    (_, response) => response.write('x'.repeat(11)),
    'is larger than',
  ],
])('%s is refused at once and leaves nothing', async (_, answer, cause) => {
  mirror.served[PATH] = answer;
  await expect(
    upstream.download(`${FILE}?signature=x`, join(folder.path, 'file'), LIMIT),
  ).rejects.toThrow(`${FILE} ${cause}`);
  expect(mirror.requests).toHaveLength(1);
  expect(readdirSync(folder.path)).toEqual([]);
});

test('a redirect goes through the mirror too, and credentials stay with their host', async () => {
  mirror.served[PATH] = (_, response) =>
    response.writeHead(302, { location: 'https://other.example/file' }).end();
  mirror.served['/other.example/file'] = 'moved';
  expect(await upstream.text(FILE, { ...LIMIT, headers: { authorization: 'Bearer x' } })).toBe(
    'moved',
  );
  expect(mirror.requests.map(({ headers }) => headers.authorization)).toEqual([
    'Bearer x',
    undefined,
  ]);
});

test('a host that stays down is given up after the retries', async () => {
  mirror.served[PATH] = (_, response) => response.writeHead(500).end();
  await expect(upstream.bytes(FILE, { ...LIMIT, retries: 2 })).rejects.toMatchObject({
    status: 500,
  });
  expect(mirror.requests).toHaveLength(3);
});
