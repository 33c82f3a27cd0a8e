import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { confirmByAge } from '../../../backend/server/feeds/confirmation';
import { feedBackend } from '../../support/feedBackend';
import { bulkFile, tfrDetail, tfrList } from '../../support/feedFiles';
import { detailPath, madeFeeds, metarRecord, PATHS, realFeeds } from '../../support/feedMirror';
import { describeOnRealData } from '../../support/realData';

const BOXES = {
  seattle: '-123,47,-122,48',
  boston: '-72,42,-71,43',
  denver: '-106,39,-104,41',
  guam: '144,13,145,14',
  world: '-180,-90,180,90',
};

let backend: Awaited<ReturnType<typeof feedBackend>>;
afterEach(() => backend.close());

async function tfrsIn(box: keyof typeof BOXES) {
  const answer = await backend.get(`/notams?bbox=${BOXES[box]}&only=tfrs`);
  const [, confirmed] = /tfrs=(?:[\d-]+T)?(\d\d:\d\d|never)/.exec(
    answer.headers['sources-confirmed'],
  );
  return { confirmed, tfrs: answer.json(), ids: answer.json().map(({ id }) => id) };
}

function editList(change: (rows: object[]) => unknown[]) {
  const { served } = backend.mirror;
  served[PATHS.tfrs] = JSON.stringify(change(JSON.parse(served[PATHS.tfrs])));
}

describe('a frozen source', () => {
  beforeEach(async () => void (backend = await feedBackend(madeFeeds())));

  test('is as old as its newest record, report by report and in /health', async () => {
    backend.clock.setWall('2027-01-08T11:20:00Z');
    await backend.settled();
    const taf = (await backend.get('/wx?station=KSEA')).json().find(({ kind }) => kind === 'taf');
    expect(taf.fetchedAt).toBe('2027-01-07T17:20:00.000Z');
    const frozenAt = (time: string) => ({
      confirmedAt: `2027-01-07T${time}:00.000Z`,
      problem: expect.stringContaining('frozen'),
      isDown: true,
    });
    await backend.wait(3);
    expect(await backend.health()).toMatchObject({
      metars: frozenAt('17:53'),
      tafs: frozenAt('17:20'),
      pireps: frozenAt('17:30'),
      winds: frozenAt('12:00'),
      notams: frozenAt('17:50'),
    });
    backend.clock.setWall('2027-01-11T00:00:00Z');
    await backend.wait(3);
    expect((await backend.health()).tfrs).toMatchObject(frozenAt('12:00'));
  });

  test('that worked before takes back its confirmations, and recovers when it thaws', async () => {
    await backend.settled();
    backend.clock.setWall('2027-01-07T18:29:00Z');
    await backend.wait(1);
    const [metar] = (await backend.get('/wx?station=KSEA')).json();
    expect(metar.fetchedAt).toBe('2027-01-07T17:53:00.000Z');
    backend.mirror.served[PATHS.metars] = bulkFile('METAR', [
      metarRecord('SPECI KSEA 071829Z 2SM OVC005', '2027-01-07T18:29:00.000Z'),
    ]);
    await backend.wait(1);
    expect((await backend.health()).metars).toMatchObject({
      confirmedAt: '2027-01-07T18:31:00.000Z',
      problem: null,
    });
  });

  test('is not made fresh by a few misdated records', () => {
    const times = [...Array(1000).fill(1e6), 5e7, 5e7, 9e9];
    expect(confirmByAge(times, 3.6e6, 5e7).confirmedAt).toBe(1e6);
  });
});

describe('a TFR that cannot be read', () => {
  beforeEach(async () => {
    backend = await feedBackend(madeFeeds());
    await backend.settled();
  });

  test('is listed, and holds back the confirmation of its own center only, until it can', async () => {
    backend.mirror.served[PATHS.tfrs] = tfrList(['7/1000', '7/3000']);
    await backend.wait(3);
    await backend.wait(3);
    expect(await tfrsIn('seattle')).toMatchObject({
      ids: ['7/1000', '7/3000'],
      confirmed: '18:00',
    });
    expect(await tfrsIn('boston')).toMatchObject({ ids: [], confirmed: '18:06' });
    expect((await backend.health()).tfrs).toMatchObject({
      problem: expect.stringContaining('7/3000'),
      isDown: false,
    });

    backend.mirror.served[detailPath('7/3000')] = tfrDetail('7/3000');
    await backend.wait(3);
    expect((await tfrsIn('seattle')).confirmed).toBe('18:09');
    expect(backend.mirror.requestsFor(detailPath('7/1000'))).toHaveLength(1);
  });

  test('keeps its known outline when its row is reworded', async () => {
    const [{ shape }] = (await tfrsIn('seattle')).tfrs;
    editList(([first, second]) => [{ ...first, description: 'Near Poulsbo' }, second]);
    delete backend.mirror.served[detailPath('7/1000')];
    await backend.wait(3);
    expect(shape).not.toBeNull();
    expect(await tfrsIn('seattle')).toMatchObject({ tfrs: [{ shape }, {}], confirmed: '18:00' });
  });

  test.each([
    [{ notam_id: 'TBD', state: ' ma', facility: 'ZBW' }, '18:03'],
    [{ facility: 'ZBW', state: 'USA' }, '18:03'],
    [{ notam_id: '7/9999', facility: 'FDC', state: 'USA' }, '18:00'],
    [null, '18:00'],
  ])('in the row %j leaves Boston uncertain, and Seattle confirmed at %s', async (row, seattle) => {
    editList((rows) => [...rows, row]);
    await backend.wait(3);
    expect(await tfrsIn('boston')).toMatchObject({ ids: { length: 2 }, confirmed: '18:00' });
    expect((await tfrsIn('seattle')).confirmed).toBe(seattle);
  });
});

describeOnRealData('the real TFR list', () => {
  beforeEach(async () => {
    const tfrs = Object.entries(realFeeds()).filter(([path]) => path.startsWith('/tfr'));
    backend = await feedBackend(Object.fromEntries(tfrs), { at: '2026-11-03T12:00:00Z' });
  });

  test('serves all 55 despite a trailing space, and Denver despite details missing in Guam and Florida', async () => {
    editList((rows) => {
      const florida = rows.find(({ state }) => state === 'FL');
      for (const id of ['6/2520', florida.notam_id]) delete backend.mirror.served[detailPath(id)];
      return rows.map((row) => ({ ...row, notam_id: `${row.notam_id} ` }));
    });
    await backend.settled();
    expect((await tfrsIn('world')).ids.filter((id) => /^\d\/\d{4}$/.test(id))).toHaveLength(55);
    expect((await tfrsIn('denver')).confirmed).toBe('12:00');
    expect((await tfrsIn('denver')).ids).not.toContain('6/2520');
    expect(await tfrsIn('guam')).toMatchObject({
      confirmed: 'never',
      ids: expect.arrayContaining(['6/2520']),
    });
  });

  test.each([1, 20])('is an outage when it shrinks to %i', async (length) => {
    await backend.settled();
    editList((rows) => rows.slice(0, length));
    await backend.wait(3);
    expect(await tfrsIn('world')).toMatchObject({ ids: { length: 55 }, confirmed: '12:00' });
    expect((await backend.health()).tfrs.isDown).toBe(true);
  });
});

describe('files on disk', () => {
  beforeEach(async () => void (backend = await feedBackend(madeFeeds())));
  const edit = (name: string, change: (text: string) => string) => {
    const path = join(backend.cache.path, 'feeds', name);
    const text = readFileSync(path, 'utf8');
    expect(change(text)).not.toBe(text);
    writeFileSync(path, change(text));
  };
  const answers = async () => [
    (await backend.get('/wx?station=KSEA')).body,
    (await backend.get(`/notams?bbox=${BOXES.seattle}`)).body,
  ];

  test.each([
    ['metars.jsonl', '"raw"', '"rax"'],
    ['tfrs.jsonl', '47.8', '47.9'],
    ['notams.jsonl', '"notam"', '"notax"'],
    ['notams.jsonl', '16L/34R', '16C/34R'],
    ['notam-pulls.jsonl', '"pulledAt":1', '"pulledAt":2'],
  ])('one changed letter in %s (%s) is logged and mended', async (name, from, to) => {
    delete backend.mirror.served[PATHS.winds];
    const good = await answers();
    await backend.restart();
    edit(name, (text) => text.replace(from, to));
    expect(await answers()).toEqual(good);
    expect(backend.log.join()).toContain(`${name} is damaged`);

    await backend.wait(3);
    const working = { problem: null, confirmedAt: '2027-01-07T18:03:00.000Z' };
    expect(await backend.health()).toMatchObject({
      metars: { problem: null },
      tfrs: working,
      notams: working,
    });
    expect(backend.mirror.requestsFor(PATHS.bulkLink)).toHaveLength(1);
  });

  test('those of version 1 are read whole', async () => {
    const at = Date.parse('2027-01-07T17:59:00Z');
    const notam = {
      id: 'SEA 01/001',
      location: 'SEA',
      title: null,
      text: '!SEA 01/001 SEA RWY 16L/34R CLSD',
      issuedAt: '2027-01-07T10:00:00.000Z',
      startAt: '2027-01-07T10:00:00.000Z',
      endAt: null,
      endIsEstimate: false,
      isTfr: false,
      shape: null,
      source: 'internet',
    };
    const tfr = { ...notam, id: '7/1000', isTfr: true };
    const files = {
      notams: { key: 'NMS_ID_1', icaoLocation: 'KSEA', place: null, notam },
      tfrs: { row: '{}', readAt: at, notam: tfr },
      'notam-pulls': { pulledAt: at, bulkAt: at },
    };
    mkdirSync(join(backend.cache.path, 'feeds'));
    for (const [name, item] of Object.entries(files)) {
      const lines = [{ version: 1, confirmedAt: at, count: 1 }, item].map(
        (line) => `${JSON.stringify(line)}\n`,
      );
      writeFileSync(join(backend.cache.path, 'feeds', `${name}.jsonl`), lines.join(''));
    }
    delete backend.mirror.served[PATHS.tfrs];
    expect((await backend.get(`/notams?bbox=${BOXES.seattle}`)).json()).toMatchObject([tfr, notam]);
    expect(backend.mirror.requestsFor(PATHS.token)).toEqual([]);
  });
});
