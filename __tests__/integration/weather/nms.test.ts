import { statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { feedBackend } from '../../support/feedBackend';
import { aixmBulk, aixmMessage } from '../../support/feedFiles';
import { madeFeeds, PATHS, updatesBody } from '../../support/feedMirror';

let backend: Awaited<ReturnType<typeof feedBackend>>;
beforeEach(async () => void (backend = await feedBackend(madeFeeds())));
afterEach(() => backend.close());

const ids = async (query = 'location=SEA') =>
  (await backend.get(`/notams?${query}`)).json().map(({ id }) => id);
const pulls = () =>
  [PATHS.bulkLink, PATHS.updates].map((path) => backend.mirror.requestsFor(path).length);

async function update(...messages: string[]) {
  await backend.settled();
  backend.mirror.served[PATHS.updates] = updatesBody(messages);
  await backend.wait(3);
}

test('keeps to one pull in 3 minutes and one bulk pull a day, however often it restarts', async () => {
  for (let restart = 0; restart < 3; restart++) {
    await backend.wait(0.9);
    await backend.restart();
  }
  expect(await ids()).toEqual(['SEA 01/001', '7/0002']);
  expect(pulls()).toEqual([1, 0]);
  await backend.wait(0.3);
  expect(pulls()).toEqual([1, 1]);
  await backend.wait(23 * 60);
  expect(pulls()).toEqual([1, 2]);
  await backend.wait(60);
  expect(pulls()).toEqual([2, 2]);
});

test('asks for changes from 10 minutes before the file was made, and sends the token to the API only', async () => {
  await backend.wait(3);
  const [[token], [bulk], [changes]] = [PATHS.token, PATHS.bulk, PATHS.updates].map(
    backend.mirror.requestsFor,
  );
  expect([token.method, token.headers.authorization]).toEqual(['POST', 'Basic aWQ6c2VjcmV0']);
  expect(bulk.headers.authorization).toBeUndefined();
  expect(changes.url).toContain('lastUpdatedDate=2027-01-07T17:45:00Z');
  expect(changes.headers).toMatchObject({
    authorization: 'Bearer token',
    nmsresponseformat: 'AIXM',
  });
});

test('applies both kinds of cancellation, but not to a later notice that reuses the number', async () => {
  const cancellation = aixmMessage(5, '!FDC 7/0002 FDC CANCEL 7/0002 SEA', {
    issued: '2027-01-07T18:01:00.000Z',
  });
  await update(
    aixmMessage(1, '!SEA 01/001 SEA RWY 16L/34R CLSD', { canceled: '2027-01-07T18:01:00.000Z' }),
    cancellation,
  );
  expect(await ids()).toEqual([]);
  await update(
    aixmMessage(6, '!FDC 7/0002 SEA SID NEW', { issued: '2027-01-07T18:04:00.000Z' }),
    cancellation,
  );
  expect(await ids('location=SEA,FDC')).toEqual(['7/0002']);
});

test('drops a notice at its end, unless that end is an estimate', async () => {
  await update(
    aixmMessage(7, '!PAE 01/007 PAE TWY A CLSD', { end: '202701071805' }),
    aixmMessage(8, '!PAE 01/008 PAE TWY B CLSD', { end: '202701071805EST' }),
  );
  expect(await ids('location=PAE')).toHaveLength(2);
  await update();
  expect(await ids('location=PAE')).toEqual(['PAE 01/008']);
});

test('a TFR that only the NMS has yet is given, with no shape', async () => {
  await update(
    ...['7/1000', '7/4000'].map((id, index) =>
      aixmMessage(10 + index, `!FDC ${id} ZSE WA..TEMPORARY FLIGHT\nRESTRICTIONS`),
    ),
  );
  expect(await ids('bbox=-72,42,-71,43&only=tfrs')).toEqual(['7/2000', '7/4000']);
});

test('changes alone never count as the whole list', async () => {
  backend.mirror.served[PATHS.bulk] = 'not a file';
  await update(aixmMessage(1, '!SEA 01/001 SEA RWY 16L/34R CLSD'));
  expect(await ids()).toEqual(['SEA 01/001']);
  expect((await backend.health()).notams.confirmedAt).toBeNull();
  expect(pulls()).toEqual([1, 1]);
});

test('a bulk request that is refused is tried again, with a new token after a 401', async () => {
  const { served, requestsFor } = backend.mirror;
  const link = served[PATHS.bulkLink];
  served[PATHS.bulkLink] = (_, response) => response.writeHead(401).end();
  await backend.wait(1);
  served[PATHS.bulkLink] = link;
  expect(pulls()).toEqual([1, 0]);
  await backend.wait(2);
  expect(await ids()).toHaveLength(2);
  expect(requestsFor(PATHS.token)).toHaveLength(2);
});

test('a notice whose local form is "NOT AVAILABLE" shows its own text', async () => {
  await update(aixmMessage(9, '!PAE 01/009 PAE AD AP CLSD', { simpleText: 'NOT AVAILABLE' }));
  expect((await backend.get('/notams?location=PAE')).json()[0].text).toContain('AD AP CLSD');
});

test('a notice with no location is filed under its heading, or else its account', async () => {
  const withoutLocation = (xml: string) =>
    xml.replace(/<event:location>.*?<\/event:location>/, '<fnse:accountId>PAE</fnse:accountId>');
  await update(
    withoutLocation(aixmMessage(7, '!PAE 01/007 S43 RWY 15L CLSD')),
    withoutLocation(aixmMessage(8, 'TWY B CLSD')),
  );
  expect(await ids('location=S43')).toEqual(['PAE 01/007']);
  expect((await backend.get('/notams?location=PAE')).json()).toMatchObject([
    { text: 'TWY B CLSD' },
  ]);
});

test('one garbled change spoils no other, and its own airport is told of it', async () => {
  await update(
    aixmMessage(7, '!PAE 01/007 PAE TWY A & B CLSD'),
    aixmMessage(8, '!BFI 01/008 BFI TWY B CLSD'),
  );
  expect(await ids('location=BFI')).toEqual(['BFI 01/008']);
  expect((await backend.get('/notams?location=PAE')).json()[0].text).toContain('could not be read');
  expect((await backend.health()).notams.problem).toBe('1 of the changes could not be read');
});

describe('a restart during the first bulk download', () => {
  const MANY = Array.from({ length: 4000 }, (_, key) =>
    aixmMessage(100 + key, `!PAE 01/${key} PAE TWY ${key} CLSD`),
  );
  const WHOLE = aixmBulk('2027-01-07T17:55:00.000Z', MANY);

  beforeEach(async () => {
    backend.mirror.served[PATHS.bulk] = (_, response) =>
      response.write(WHOLE.subarray(0, WHOLE.length >> 1));
    await backend.listen();
    const saved = join(backend.cache.path, 'feeds/notam-bulk.xml.gz');
    while (statSync(saved, { throwIfNoEntry: false })?.size !== WHOLE.length >> 1) await sleep(5);
    await backend.restart();
  });

  test('takes it up again by the same link', async () => {
    backend.mirror.served[PATHS.bulk] = WHOLE;
    await backend.settled();
    expect((await backend.health()).notams).toMatchObject({
      items: 4000,
      confirmedAt: '2027-01-07T17:55:00.000Z',
      problem: null,
    });
    expect(pulls()).toEqual([1, 0]);
  });

  test('once the link has lapsed, serves what came and the changes as a partial list', async () => {
    backend.mirror.served[PATHS.bulk] = (_, response) => response.writeHead(403).end();
    await update(aixmMessage(1, '!SEA 01/001 SEA RWY 16L/34R CLSD'));
    await update();
    expect(await ids()).toEqual(['SEA 01/001']);
    expect((await ids('location=PAE')).length).toBeGreaterThan(1500);
    expect((await backend.health()).notams).toMatchObject({ confirmedAt: null, isDown: true });
    expect(backend.mirror.requestsFor(PATHS.updates)[1].url).toContain('2027-01-07T17:53:00Z');
    expect(backend.mirror.requestsFor(PATHS.bulk)).toHaveLength(2);
  });
});

test('one pull with the clock 12 hours ahead is reported, loses no notice and stops no pulls', async () => {
  await update(aixmMessage(7, '!PAE 01/007 PAE TWY A CLSD', { end: '202701072300' }));
  backend.clock.setWall('2027-01-08T06:03:00Z');
  await backend.wait(3);
  expect((await backend.health()).notams.problem).toContain('clock is ahead');
  expect(await ids('location=PAE')).toEqual(['PAE 01/007']);

  backend.clock.setWall('2027-01-07T18:06:00Z');
  await backend.wait(3);
  await backend.wait(3);
  expect(pulls()).toEqual([1, 3]);
  expect(await ids('location=PAE')).toEqual(['PAE 01/007']);
  expect((await backend.health()).notams).toMatchObject({
    confirmedAt: '2027-01-07T18:12:00.000Z',
    problem: null,
  });
});
