import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { editionInEffect } from '@/utils/cycles';
import { fetchLayers } from '../../../backend/pipeline/airspace/fetchLayers';
import { readExports } from '../../../backend/pipeline/airspace/readExports';
import { createSourceCache } from '../../../backend/pipeline/build/sourceCache';
import { createUpstream } from '../../../backend/upstream/upstream';
import { airspaceRow, box, collection, specialUseRow } from '../../support/airspaceRows';
import { loopbackServer, scratchFolder } from '../../support/commands';

const mockWaits = [];
jest.mock('node:timers/promises', () => ({ setTimeout: async (ms) => mockWaits.push(ms) }));

let folder;
beforeEach(() => void (folder = scratchFolder()));
afterEach(() => folder.remove());

async function namesIn(path) {
  const names = [];
  await readExports(path, ({ properties }) => names.push(properties.NAME));
  return names;
}

describe("the FAA's exports", () => {
  function read(files) {
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(dirname(join(folder.path, name)), { recursive: true });
      writeFileSync(join(folder.path, name), content);
    }
    return namesIn(folder.path);
  }
  const whole = collection([airspaceRow()]);

  test('are read whatever their names, but not from subfolders, and other rows are passed over', async () => {
    const stadium = { properties: { NAME: 'Field' }, geometry: { type: 'Point' } };
    expect(
      await read({
        'a (1).GeoJSON.gz': gzipSync(`${whole}\n`),
        'b.json': `\uFEFF${collection([specialUseRow('R-1', 'R', { LOWER_VAL: '500' })])}`,
        'c.geojson': collection([stadium, airspaceRow({ LOCAL_TYPE: 'CLASS_E5' })]),
        'notes.txt': 'not JSON',
        'old/a.geojson': whole,
      }),
    ).toEqual(['TEST CLASS B', 'R-1']);
  });

  test.each([
    ['cut short', whole.slice(0, -2), 'a.geojson: it is cut short'],
    ['an error', '{"error":{"code":429}}', "the server's error"],
    [
      'one page',
      collection([airspaceRow()], { properties: { exceededTransferLimit: true } }),
      'only one page',
    ],
    ['empty', collection([]), 'has no GeoJSON export'],
    ['in metres', collection([airspaceRow({}, box(-1e7, 4e6, -9e6, 5e6))]), 'has a bad geometry'],
    ['without a floor', collection([airspaceRow({ LOWER_VAL: null })]), 'bad properties.LOWER_VAL'],
    ['of a new type', collection([specialUseRow('X-1', 'X')]), 'X-1 is of an unknown type'],
  ])('are refused when %s', (_, text, cause) =>
    expect(read({ 'a.geojson': text })).rejects.toThrow(cause),
  );

  test('are refused when two hold the same row, since either could be stale', () =>
    expect(read({ 'a.geojson': whole, 'b.geojson': whole })).rejects.toThrow('keep only one'));
});

describe("`build`'s download", () => {
  const NOW = Date.parse('2026-12-10');
  const ROWS = Array.from({ length: 7 }, (_, at) => airspaceRow({ NAME: `SHELF ${at}` }));
  const ALL = ROWS.map(({ properties }) => properties.NAME);
  let server, tamper, editedAt, asked;

  /** As ArcGIS answers, but never more than three rows at a time. */
  function reply(layer, query) {
    const rows = layer.endsWith('Class_Airspace') ? ROWS : [airspaceRow({ LOCAL_TYPE: null })];
    if (!query.has('where')) return { editingInfo: { dataLastEditDate: editedAt(layer) } };
    if (query.has('returnCountOnly')) return { count: rows.length };
    const offset = Number(query.get('resultOffset'));
    asked.add(layer);
    return (offset === 3 && tamper()) || { features: rows.slice(offset, offset + 3) };
  }

  beforeEach(async () => {
    [tamper, editedAt, asked, mockWaits.length] = [() => null, () => 1, new Set(), 0];
    server = await loopbackServer(({ url }, response) => {
      const { pathname, searchParams } = new URL(url, server.url);
      const body = reply(/services\/(\w+)\/Feature/.exec(pathname)[1], searchParams);
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    });
  });
  afterEach(() => server.close());

  async function download(at = NOW) {
    const upstream = createUpstream({ mirror: server.url, backoffMs: 1 });
    const sources = createSourceCache(folder.path, upstream);
    return namesIn(await fetchLayers(sources, editionInEffect('database', at), NOW));
  }

  test('does not take a short page for the end', async () => {
    expect(await download()).toEqual(ALL);
  });

  test('waits a minute when the quota is spent, and asks again after a cut reply', async () => {
    const troubles = [{ error: { code: 429 } }, '{"features":[{'];
    tamper = () => troubles.shift();
    expect(await download()).toEqual(ALL);
    expect(mockWaits).toEqual([60_000, 0]);
  });

  test.each([
    [
      'an error with status 200',
      { error: { code: 400, message: 'Bad query' } },
      'error 400: Bad query',
    ],
    ['a lasting outage', { error: { code: 504 } }, 'error 504'],
    ['an empty page', { features: [] }, 'only 3 of its 7 rows'],
    ['the first page again', { features: ROWS.slice(0, 3) }, 'only 3 of its 7 rows'],
  ])('fails on %s, keeps nothing, and is whole on a rerun', async (_, answer, cause) => {
    tamper = () => answer;
    await expect(download()).rejects.toThrow(cause);
    expect(readdirSync(folder.path)).toEqual([]);
    tamper = () => null;
    expect(await download()).toEqual(ALL);
  });

  test('never mixes two editions', async () => {
    tamper = () => void (editedAt = () => 2);
    await expect(download()).rejects.toThrow('was edited while');
  });

  test('takes a coming edition from the pending layers, unless they are stale', async () => {
    const next = Date.parse('2026-12-25');
    await expect(download(next)).rejects.toThrow('not yet published Class_Airspace for 2026-12-24');
    editedAt = (layer) => (layer.startsWith('Pending_') ? 2 : 1);
    expect(await download(next)).toEqual(ALL);
    expect(asked).toContain('Pending_Class_Airspace');
    expect(asked).not.toContain('Class_Airspace');
  });
});
