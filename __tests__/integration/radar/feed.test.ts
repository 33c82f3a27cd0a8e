import { readFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { CLEAR, ECHOES, FIRST_ECHO, UNKNOWN } from '@/constants/radar';
import { createDataApi } from '@/native/api/dataApi';
import { wantedPieces } from '@/services/radar/wantedPieces';
import { readMosaic } from '../../../backend/server/radar/mosaic';
import { runScript } from '../../support/commands';
import { manualClock } from '../../support/fakePorts';
import { feedBackend } from '../../support/feedBackend';
import { PATHS } from '../../support/feedMirror';
import { mosaicFile, REAL_MOSAIC } from '../../support/mosaics';
import { painted, radarRig, viewOver } from '../../support/radarRig';
import { describeOnRealData } from '../../support/realData';

const RAIN = { lat: 47.495, lon: -122.495 };
const START = '2027-01-07T18:00:00Z';
const FILE = mosaicFile('2027-01-07T17:58:00Z');

let backend, url: string, rig;
async function open(file, at: string) {
  backend = await feedBackend({ [PATHS.radar]: file }, { at });
  url = await backend.listen();
  await backend.settled();
  rig = radarRig({ api: createDataApi(url), clock: manualClock(at) });
}

describe('a made mosaic', () => {
  beforeEach(() => open(FILE, START).then(() => rig.look(RAIN)));
  afterEach(() => backend.close());

  async function pass(minutes: number) {
    await backend.wait(minutes);
    rig.clock.advance(minutes * 60_000);
    await rig.settle();
  }
  const publish = (dbz: number) => {
    const at = new Date(backend.clock.now()).toISOString();
    backend.mirror.served[PATHS.radar] = mosaicFile(at, { dbz });
  };

  test.each([
    ['is frozen', FILE],
    ['goes back to an older file', mosaicFile('2027-01-07T17:00:00Z', { dbz: 0 })],
    ['is dated tomorrow', mosaicFile('2027-01-08T18:00:00Z', { dbz: 0 })],
    ['answers 503', (_, response) => response.writeHead(503).end()],
    ['drops the connection', (request) => request.destroy()],
    ['sends a web page', '<html>Down for maintenance</html>'],
    ['sends nothing', gzipSync('')],
    ['is cut short', gzipSync(gunzipSync(FILE).subarray(0, -40))],
    ['holds another product', mosaicFile(START, { category: 6 })],
    ['does not fill its grid', mosaicFile(START, { rows: 200 })],
  ])('when the source %s, the picture ages, says why, goes, and comes back', async (_, fault) => {
    expect([rig.levelAt(RAIN), rig.standing().words]).toEqual([5, '2 min']);
    backend.mirror.served[PATHS.radar] = fault;
    await pass(10);
    expect(rig.levelAt(RAIN)).toBe(5);
    expect(rig.standing()).toMatchObject({
      words: '12 min',
      isCurrent: false,
      advice: expect.stringContaining('source is failing'),
    });
    expect((await backend.health()).radar.problem).toEqual(expect.any(String));

    await pass(20);
    expect([rig.levelAt(RAIN), rig.standing().words]).toEqual([UNKNOWN, 'too old']);

    publish(31);
    await pass(4);
    expect(rig.levelAt(RAIN)).toBe(3);
    expect(rig.standing()).toMatchObject({ words: '4 min', isCurrent: true, advice: null });
  });

  test('frames survive a restart during an outage', async () => {
    delete backend.mirror.served[PATHS.radar];
    await backend.wait(1);
    await backend.restart();
    const answer = await backend.get('/radar');
    expect(answer.headers['sources-failing']).toBe('radar');
    expect((await backend.get(`/radar/${answer.json()[0]}/4/-123/45`)).statusCode).toBe(200);
  });

  test('an hour of frames leaves enough for a loop and little more', async () => {
    for (let pull = 0; pull < 30; pull++) {
      publish(25);
      await backend.wait(2);
    }
    expect((await backend.get('/radar')).json().map((at) => at.slice(11, 16))).toEqual(
      ['40', '46', '50', '54', '56', '58'].map((minute) => `18:${minute}`),
    );
  });

  test('a piece may be cached for good, a wrong address never, and off the file is unknown', async () => {
    const frame = '/radar/2027-01-07T17:58:00.000Z';
    expect((await backend.get(`${frame}/4/-123/45`)).headers['cache-control']).toMatch('immutable');
    for (const path of [`${frame}/4/-122/45`, `${frame}/x/y/z`, '/radar/latest/4/-123/45']) {
      const { statusCode, headers } = await backend.get(path);
      expect([statusCode, headers['cache-control']]).toEqual([404, 'no-store']);
    }
    expect([-122.1, -121.9].map((lon) => rig.levelAt({ ...RAIN, lon }))).toEqual([CLEAR, UNKNOWN]);
  });
});

describeOnRealData('the real mosaic', () => {
  beforeAll(() => open(readFileSync(REAL_MOSAIC.path), '2026-09-24T20:27:00Z'));
  afterAll(() => backend.close());

  test('npm run ask gives its check values, long after it was made', async () => {
    const questions = [
      ...REAL_MOSAIC.checks.map(({ lat, lon }) => `${lat},${lon}`),
      '61,-150',
      '?',
    ];
    const { stdout } = await runScript(
      'dev/tools/ask/cli.ts',
      ['radar', '--api', url],
      {},
      questions.join('\n'),
    );
    expect(
      stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      ...REAL_MOSAIC.checks.map(({ covered, minDbz }) => ({
        covered,
        minDbz,
        observedAt: REAL_MOSAIC.observedAt,
      })),
      { covered: false, minDbz: null },
      { problem: expect.stringContaining('not a position') },
    ]);
  });

  test('its 395,782 cells of rain are all in the pieces, and no zoom weakens one', async () => {
    const { values } = await readMosaic(gunzipSync(readFileSync(REAL_MOSAIC.path))).unpack();
    const heavy = [];
    let wet = 0;
    for (let at = 0; at < values.length; at++) {
      const dbz = (values[at] - 9990) / 10;
      if (dbz >= 20) wet++;
      if (dbz >= 40)
        heavy.push({
          dbz,
          lat: 54.995 - ((at / 7000) | 0) / 100,
          lon: (at % 7000) / 100 - 129.995,
        });
    }
    let served = 0;
    for (let south = 17; south < 55; south += 4) {
      for (let west = -131; west < -60; west += 4) {
        const piece = await backend.get(`/radar/${REAL_MOSAIC.observedAt}/4/${west}/${south}`);
        for (const run of piece.json()[0].runs.match(/\d+[c-h]/g) ?? []) served += parseInt(run);
      }
    }
    expect([wet, served]).toEqual([395_782, 395_782]);

    const tucson = REAL_MOSAIC.checks[3];
    for (const zoom of [1.5, 3, 4.2, 5, 6.4, 9]) {
      await rig.look(tucson, zoom);
      const levelAt = painted(rig.picture());
      const seen = heavy.filter(
        ({ lat, lon }) => Math.hypot(lat - tucson.lat, lon - tucson.lon) < 200 / 2 ** zoom,
      );
      const weakened = seen.filter((cell) => {
        const level = levelAt(cell);
        return !(level >= FIRST_ECHO) || cell.dbz >= ECHOES[level - FIRST_ECHO + 1]?.minDbz;
      });
      expect([seen.length > 50, weakened]).toEqual([true, []]);
    }
  });

  test('no view from a county to the whole country costs 100 kB a frame', async () => {
    const sizes = new Map();
    let most = 0;
    for (let lat = 26; lat < 50; lat += 2) {
      for (let lon = -124; lon < -66; lon += 2) {
        for (let zoom = 2; zoom < 9; zoom++) {
          let bytes = 0;
          for (const piece of wantedPieces(viewOver({ lat, lon }, zoom))) {
            const path = `/radar/${REAL_MOSAIC.observedAt}/${piece}`;
            if (!sizes.has(piece))
              sizes.set(
                piece,
                (await backend.get(path, { 'accept-encoding': 'gzip' })).rawPayload.length,
              );
            bytes += sizes.get(piece);
          }
          most = Math.max(most, bytes);
        }
      }
    }
    expect(most).toBeLessThan(100_000);
  });
});
