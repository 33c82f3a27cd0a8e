import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { startBackend } from '../../support/commands';
import { settle } from '../../support/fakePorts';
import { feedBackend } from '../../support/feedBackend';
import { bulkFile, tfrDetail } from '../../support/feedFiles';
import { detailPath, feedMirror, madeFeeds, metarRecord, PATHS } from '../../support/feedMirror';

const WX = '/wx?station=KSEA';
const SEATTLE = '/notams?bbox=-123,47,-122,48';
const BOSTON = '/notams?bbox=-72,42,-71,43';

let backend: Awaited<ReturnType<typeof feedBackend>>;
beforeEach(async () => void (backend = await feedBackend(madeFeeds())));
afterEach(() => backend.close());

const ids = async (url: string) => (await backend.get(url)).json().map(({ id }) => id);
const confirmed = async (url: string) => (await backend.get(url)).headers['sources-confirmed'];

describe('/wx', () => {
  test('gives the METAR, the TAF, model winds and only the PIREPs nearby', async () => {
    const reports = (await backend.get(WX)).json();
    expect(reports.map(({ kind }) => kind)).toEqual(['metar', 'taf', 'winds', 'pirep']);
    expect(reports[0]).toMatchObject({
      stationId: 'KSEA',
      raw: 'METAR KSEA 071753Z 19011KT 10SM BKN030 11/06 A2994',
      observedAt: '2027-01-07T17:53:00.000Z',
      fetchedAt: '2027-01-07T18:00:00.000Z',
      source: 'internet',
      flightCategory: 'MVFR',
    });
    // 15, 20, 25 and 30 m/s are 29, 39, 49 and 58 kt.
    expect(reports[2].raw).toBe(
      'WINDS KSEA 071800Z GFS MODEL FORECAST\nFT 3000 6000 9000 12000\n2729+10 2739+05 2749+00 2758-05',
    );
    expect(reports[3].raw).toContain('SEA UUA');
  });

  test.each(['ksea,kbfi', '%20KSEA%20%20KBFI,', 'KSEA&station=KBFI', 'KSEA;KBFI;ksea'])(
    'reads station=%s as two stations',
    async (list) => {
      expect((await backend.get(`/wx?station=${list}`)).body).toBe(
        (await backend.get('/wx?station=KSEA,KBFI')).body,
      );
    },
  );

  test('gives a box its stations and those just outside it, its PIREPs, and winds once a degree', async () => {
    const kindsIn = async (bbox: string) =>
      (await backend.get(`/wx?bbox=${bbox}`)).json().map(({ kind }) => kind);
    expect(await kindsIn('-123,45,-119,49')).toEqual(['metar', 'taf', 'metar', 'winds', 'pirep']);
    expect(await kindsIn('-122.1,45,-119,49')).toEqual(['metar', 'taf', 'metar']);
    expect(await kindsIn('-119,45,-115,49')).toEqual([]);
  });

  test('keeps the last report of a station that falls silent, at its own age', async () => {
    await backend.settled();
    backend.mirror.served[PATHS.metars] = bulkFile('METAR', [
      metarRecord('SPECI KBFI 071801Z 2SM OVC005', '2027-01-07T18:01:00.000Z'),
    ]);
    await backend.wait(1);
    const metars = (await backend.get('/wx?station=KSEA,KBFI'))
      .json()
      .filter(({ kind }) => kind === 'metar');
    expect(metars).toMatchObject([
      { fetchedAt: '2027-01-07T18:00:00.000Z' },
      { fetchedAt: '2027-01-07T18:01:00.000Z', flightCategory: 'IFR' },
    ]);
  });

  test('takes the model run before one that is not posted yet, one forecast hour at a time', async () => {
    const { served, requestsFor } = backend.mirror;
    const posted = served[PATHS.winds];
    served[PATHS.winds] = (request, response) =>
      request.url.includes('t12z') ? response.writeHead(404).end() : posted(request, response);
    for (let step = 0; step < 5; step++) await backend.wait(1 / 6);
    expect(
      requestsFor(PATHS.winds).map(({ url }) =>
        /t\d\dz.*?f\d+/.exec(url)[0].replace('.pgrb2.0p25', ''),
      ),
    ).toEqual(['t12z.f006', 't06z.f006', 't06z.f012', 't06z.f018']);
    expect((await backend.get(WX)).json().filter(({ kind }) => kind === 'winds')).toHaveLength(3);
  });
});

describe('/notams', () => {
  test('gives what is in the box, placed by location if need be, and every shapeless TFR', async () => {
    expect(await ids(SEATTLE)).toEqual(['7/1000', '7/2000', 'SEA 01/001', '7/0002']);
    expect(await ids(BOSTON)).toEqual(['7/2000', 'BOS 01/003', 'SUAE 01/004']);
    expect(await ids(`${SEATTLE}&only=tfrs`)).toEqual(['7/1000', '7/2000']);
    expect(await ids('/notams?bbox=170,40,-122,60&only=tfrs')).toEqual(['7/1000', '7/2000']);
    expect(await ids('/notams?location=ksea,SEA')).toEqual(['SEA 01/001', '7/0002']);
    expect((await backend.get(SEATTLE)).json()[0]).toMatchObject({
      title: 'HAZARDS: Poulsbo, WA',
      text: expect.stringContaining('RESTRICTIONS & MORE'),
      startAt: '2027-01-07T14:00:00.000Z',
      endAt: null,
      isTfr: true,
      shape: {
        features: [
          { properties: { floor: { feet: 0 }, ceiling: { feet: 4500, reference: 'MSL' } } },
        ],
      },
    });
  });

  test('without credentials TFRs work, NOTAMs are never confirmed and the NMS is not asked', async () => {
    await backend.restart({ NMS_CLIENT_ID: '' });
    expect(await ids(SEATTLE)).toEqual(['7/1000', '7/2000']);
    expect(await confirmed(SEATTLE)).toBe('tfrs=2027-01-07T18:00:00.000Z, notams=never');
    expect(backend.mirror.requestsFor(PATHS.token)).toEqual([]);
  });

  test('a TFR that loses its outline upstream keeps it', async () => {
    await backend.settled();
    backend.mirror.served[detailPath('7/1000')] = tfrDetail('7/1000', { shaped: false });
    await backend.wait(60);
    await backend.wait(3);
    expect(backend.mirror.requestsFor(detailPath('7/1000'))).toHaveLength(2);
    expect((await backend.get(SEATTLE)).json()[0].shape).not.toBeNull();
  });
});

describe('an upstream fault', () => {
  const half = (whole) =>
    typeof whole === 'function'
      ? 'GRIB\0\0\0\x02\0\0\0\0\0\0\0\xb3'
      : whole.slice(0, whole.length >> 1);
  const FAULTS = {
    204: () => (_, response) => response.writeHead(204).end(),
    429: () => (_, response) => response.writeHead(429, { 'retry-after': '30' }).end(),
    500: () => (_, response) => response.writeHead(500).end(),
    silence: () => () => {},
    'a stall in the body': (whole) => (_, response) => response.write(half(whole)),
    'half a file': half,
    'a dropped connection': (whole) => (_, response) =>
      response.write(half(whole), () => response.destroy()),
    'a web page': () => (_, response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('<p>Sign in'),
    'an unlabelled web page': () => '<html><body>Down for maintenance</body></html>',
    'empty lists': (whole) => (Buffer.isBuffer(whole) ? bulkFile('METAR', []) : '[]'),
  };

  test.each(Object.entries(FAULTS))(
    '%s loses nothing and renews no age, through a restart too',
    async (_, fault) => {
      const answers = () =>
        Promise.all(
          [WX, SEATTLE, '/advisories'].map(async (url) => [
            (await backend.get(url)).body,
            await confirmed(url),
          ]),
        );
      const good = await answers();
      const { served } = backend.mirror;
      for (const path of Object.keys(served))
        if (path !== PATHS.token) served[path] = fault(served[path]);

      await backend.restart({ UPSTREAM_TIMEOUT_MS: '150' });
      await backend.wait(4);
      expect(await answers()).toEqual(good);
      expect(Object.values(await backend.health()).filter(({ problem }) => !problem)).toEqual([]);
    },
  );

  test('is retried less and less often, logged once, and recovered from', async () => {
    const { served, requestsFor } = backend.mirror;
    const good = served[PATHS.metars];
    served[PATHS.metars] = FAULTS[500]();
    for (let minute = 0; minute < 14; minute++) await backend.wait(1);
    // At 0, 1, 3 and 7 minutes.
    expect(requestsFor(PATHS.metars)).toHaveLength(4);
    expect(await confirmed(WX)).toContain('metars=never');
    served[PATHS.metars] = good;
    await backend.wait(1);
    expect(await confirmed(WX)).toContain('metars=2027-01-07T18:15');
    expect(backend.log).toEqual([
      expect.stringMatching(/^metars: https:.* status 500$/),
      expect.stringMatching(/^radar: nothing new since/),
      'metars: working again',
    ]);
  });

  test('that hangs holds the first answer for 5 s at most', async () => {
    backend.mirror.served[PATHS.winds] = FAULTS.silence();
    const answer = backend.get(WX).then((reply) => reply);
    while (!(await backend.health()).metars.confirmedAt) await settle();
    backend.clock.advance(5000);
    expect((await answer).headers['sources-confirmed']).toMatch(/^metars=2027.*winds=never$/);
  });

  test('on disk is reported, and the source is pulled afresh', async () => {
    await backend.settled();
    await backend.restart();
    writeFileSync(
      join(backend.cache.path, 'feeds/metars.jsonl'),
      '{"version":1,"confirmedAt":1,"count":9}\n',
    );
    expect((await backend.get(WX)).json()[0].kind).toBe('metar');
    expect(backend.log[0]).toContain('metars.jsonl is damaged');
  });
});

describe('serving', () => {
  test('1,000 cold requests at once make one upstream fetch for each source', async () => {
    const answers = await Promise.all(
      Array.from({ length: 1000 }, (_, index) =>
        backend.get(index % 2 ? `${WX},K${index}` : SEATTLE),
      ),
    );
    expect(answers.filter((answer) => answer.json().length !== 4)).toEqual([]);
    const paths = backend.mirror.requests.map(({ url }) => url);
    expect(paths).toHaveLength(10);
    expect(new Set(paths).size).toBe(10);
  });

  test('answers can be cached, revalidated and compressed', async () => {
    const url = '/wx?station=KSEA,KBFI';
    const { headers, body } = await backend.get(url);
    expect(headers['cache-control']).toContain('s-maxage');
    expect(await backend.get(url, { 'if-none-match': headers.etag })).toMatchObject({
      statusCode: 304,
      body: '',
    });
    expect(
      gunzipSync((await backend.get(url, { 'accept-encoding': 'gzip' })).rawPayload).toString(),
    ).toBe(body);
    await backend.wait(1);
    expect((await backend.get(url, { 'if-none-match': headers.etag })).statusCode).toBe(200);
  });

  test.each([
    ['/wx', 'either station or bbox'],
    ['/wx?bbox=1,2,3', 'west,south,east,north'],
    ['/wx?station=', 'station takes identifiers'],
    ['/wx?station=K/SEA', 'station takes identifiers'],
    [`/wx?station=${Array.from({ length: 101 }, (_, index) => `K${index}`)}`, 'at most 100'],
    ['/notams', 'either bbox or location'],
    ['/notams?bbox=1,2,3', 'west,south,east,north'],
    ['/notams?bbox=,,,', 'west,south,east,north'],
    ['/notams?bbox=47,-123,48,-122', 'west,south,east,north'],
    ['/notams?bbox=-123,48,-122,47', 'west,south,east,north'],
  ])('refuses bad query %#, naming the cause', async (url, cause) => {
    expect((await backend.get(url)).json()).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining(cause),
    });
  });

  test('the rate limit spares package ranges and /health, and a browser may send Range', async () => {
    writeFileSync(join(backend.cache.path, 'chart-0123456789ab.pmtiles'), 'abcdef');
    await backend.restart({ RATE_LIMIT_PER_MINUTE: '2' });
    const url = await backend.listen();
    const statuses = async (path: string, init = {}) => {
      const seen = [];
      while (seen.length < 3) seen.push((await fetch(url + path, init)).status);
      return seen;
    };
    expect(await statuses(WX)).toEqual([200, 200, 429]);
    expect(
      await statuses('/chart-0123456789ab.pmtiles', { headers: { range: 'bytes=0-1' } }),
    ).toEqual([206, 206, 206]);
    expect(await statuses('/health', { method: 'HEAD' })).toEqual([200, 200, 200]);
    expect(
      (await fetch(`${url}/health`, { method: 'HEAD' })).headers.get('content-type'),
    ).toContain('json');
    const preflight = await fetch(`${url}/chart-0123456789ab.pmtiles`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost',
        'access-control-request-method': 'GET',
        'access-control-request-headers': 'range',
      },
    });
    expect([preflight.status, preflight.headers.get('access-control-allow-headers')]).toEqual([
      204,
      'range',
    ]);
  });

  test('behind a trusted proxy each pilot has a limit of their own', async () => {
    await backend.restart({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
    const statusFor = async (address: string) =>
      (await backend.get(WX, { 'x-forwarded-for': address })).statusCode;
    expect([
      await statusFor('192.0.2.1'),
      await statusFor('192.0.2.2'),
      await statusFor('192.0.2.1'),
    ]).toEqual([200, 200, 429]);
  });

  test('the command logs no query, and stops cleanly in the middle of a pull', async () => {
    const mirror = await feedMirror({ ...madeFeeds(), [PATHS.winds]: () => {} });
    const running = await startBackend({ UPSTREAM_MIRROR: mirror.url });
    expect((await fetch(running.url + SEATTLE)).status).toBe(200);
    expect(await running.stop()).toBe(0);
    expect(running.log()).not.toContain('-123');
    mirror.close();
  });
});
