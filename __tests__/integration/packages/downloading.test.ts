import { seriesOf } from '@/services/packages/editions';
import { formatShortfall } from '@/services/packages/storageCheck';
import { settle } from '../../support/fakePorts';
import { makeEdition, packageRig } from '../../support/packageRig';

const database = makeEdition('database', 'US', '2027-01-07');
const seattle = makeEdition('sectional', 'Seattle', '2027-01-07');
const oldSeattle = makeEdition('sectional', 'Seattle', '2026-12-01');

async function stalledAt(offset: number) {
  const rig = packageRig();
  await rig.offer(seattle);
  rig.server.pieceFault = (at) => (at === offset ? 'stall' : undefined);
  void rig.app.packages.download([seattle.listing], { overMobileData: false });
  await settle();
  rig.server.pieceFault = () => {};
  return rig;
}

test('a package goes from not installed through downloading to installed, then outdated', async () => {
  const rig = packageRig();
  await rig.offer(seattle);
  const statuses = [rig.entries()[0].status];
  void rig.app.packages.download([seattle.listing]);
  statuses.push(rig.entries()[0].status);
  await rig.rest();
  for (const time of ['2027-02-18T09:00:59Z', '2027-02-18T09:01:00Z']) {
    await rig.restart(time);
    statuses.push(rig.entries()[0].status);
  }
  expect(statuses).toEqual(['notInstalled', 'downloading', 'installed', 'outdated']);
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('a download needs 1.2 times its size, and fetches nothing without it', async () => {
  const rig = packageRig();
  await rig.offer(seattle);
  rig.capacity = 1199;
  await rig.download(seattle);
  expect(rig.downloads()).toMatchObject([
    { state: 'failed', problem: expect.stringMatching(/^Not enough storage/) },
  ]);
  expect(rig.server.requests).toEqual([]);

  rig.capacity = 1200;
  await rig.download(seattle);
  expect(rig.entries()[0].status).toBe('installed');
});

test.each([
  [1, '1 kB'],
  [1_040_000, '1.1 MB'],
  [12_000_000, '12 MB'],
  [12_400_000, '13 MB'],
  [1_240_000_000, '1.3 GB'],
])('with %d bytes lacking, freeing the %s named is enough', (bytes, words) => {
  expect(formatShortfall(bytes)).toBe(words);
});

test('deleting a package to make room starts the download that lacked it', async () => {
  const rig = packageRig();
  rig.capacity = 2000;
  await rig.install(database, seattle);
  expect(rig.downloads()).toMatchObject([{ state: 'failed' }]);
  await rig.app.packages.remove(seriesOf(database.listing));
  await rig.rest();
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('a host that ignores ranges and sends no length serves new and half-done downloads', async () => {
  const rig = await stalledAt(450);
  rig.server.answerFault = () => 'range ignored';
  await rig.restart();
  await rig.install(seattle, database);
  expect([...rig.disk.values()]).toEqual([seattle.bytes, database.bytes]);
  expect(rig.downloads()).toEqual([]);
});

test('a kind of package that the app does not know is skipped, and the rest are offered', async () => {
  const rig = packageRig();
  await rig.offer({ listing: { kind: 'helicopterRoutes', sheets: 3 } }, seattle);
  expect(rig.entries().map(({ name }) => name)).toEqual(['Seattle Sectional']);
});

test('the size to fetch leaves out what is already on the phone', async () => {
  const rig = await stalledAt(450);
  rig.app.packages.pause([seattle.listing.id]);
  await rig.restart();
  expect(rig.app.packages.bytesToFetch([seattle.listing, database.listing])).toBe(1600);
});

describe('a damaged package', () => {
  async function damaged() {
    const rig = packageRig();
    await rig.install(seattle);
    [...rig.disk.values()][0][350] ^= 1;
    rig.app.packages.reportDamage(rig.inUse()[0]);
    await rig.restart();
    return rig;
  }

  test('stays marked through a restart, and is repaired from its first bad chunk, past the gate', async () => {
    const rig = await damaged();
    const [before] = rig.inUse();
    expect(rig.entries()).toMatchObject([{ damaged: [before], wanted: [seattle.listing] }]);

    await rig.download(seattle);
    expect(rig.server.requests.map(({ from }) => from)).toEqual([300]);
    expect(await rig.flying('sectional')).toEqual(seattle.bytes);
    // A read that began before the repair fails after it.
    rig.app.packages.reportDamage(before);
    expect(rig.entries()).toMatchObject([{ status: 'installed', damaged: [], wanted: [] }]);
  });

  test('is kept when its repair is cancelled', async () => {
    const rig = await damaged();
    void rig.app.packages.download([seattle.listing]);
    await rig.app.packages.cancel([seattle.listing.id]);
    expect(await rig.flying('sectional')).toHaveLength(1000);
    expect(rig.entries()[0].damaged).toHaveLength(1);
  });
});

test('killed at 60%, then sent a sign-in page, an update later resumes from 60%', async () => {
  const rig = packageRig();
  await rig.install(database, oldSeattle);
  await rig.offer(database, seattle);
  rig.server.pieceFault = (offset) => void (offset === 600 && rig.kill());
  await rig.download(seattle);

  rig.server.pieceFault = () => {};
  rig.server.answerFault = () => 'sign-in page';
  await rig.restart();
  expect(rig.downloads()).toMatchObject([
    { state: 'failed', problem: expect.stringContaining('sign-in page') },
  ]);
  expect(await rig.flying('sectional')).toEqual(oldSeattle.bytes);
  expect([...rig.disk.values()]).toContainEqual(seattle.bytes.subarray(0, 600));

  // The pilot signs in to the hotel's Wi-Fi, and comes back to the app.
  rig.server.answerFault = () => {};
  rig.app.handset.setForeground(true);
  await rig.rest();
  expect(rig.server.requests.map(({ from }) => from)).toEqual([0, 600]);
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('a slow transfer never times out, and a silent one does', async () => {
  const rig = packageRig();
  await rig.offer(seattle, database);
  rig.server.pieceFault = () => rig.app.clock.advance(19_000);
  await rig.download(seattle);
  expect(rig.server.requests).toHaveLength(1);

  rig.server.pieceFault = () => 'stall';
  await rig.download(database);
  expect(rig.downloads()).toMatchObject([
    { state: 'failed', problem: 'The server took too long to answer' },
  ]);
});

test('a pause lasts through a restart, and resuming goes on from the last whole chunk', async () => {
  const rig = await stalledAt(450);
  rig.app.packages.pause([seattle.listing.id]);
  await rig.rest();
  await rig.restart();
  expect(rig.downloads()).toMatchObject([{ state: 'paused' }]);
  expect(Object.values(rig.app.packages.progress.getState().bytes)).toEqual([400]);

  await rig.download(seattle);
  expect(rig.server.requests.map(({ from }) => from)).toEqual([0, 400]);
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('a partial file that went bad on disk is fetched again from its first bad chunk', async () => {
  const rig = await stalledAt(800);
  [...rig.disk.values()][0][350] ^= 1;
  await rig.restart();
  expect(rig.server.requests.map(({ from }) => from)).toEqual([0, 300]);
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('cancelling deletes the partial file, and asking again at once still installs', async () => {
  const cancelled = await stalledAt(450);
  await cancelled.app.packages.cancel([seattle.listing.id]);
  expect([cancelled.disk.size, cancelled.entries()[0].status]).toEqual([0, 'notInstalled']);

  const rig = await stalledAt(450);
  void rig.app.packages.cancel([seattle.listing.id]);
  await rig.download(seattle);
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);

  void rig.app.packages.remove(seriesOf(seattle.listing));
  await rig.download(seattle);
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('a download that may not use mobile data stops when Wi-Fi goes, and resumes with it', async () => {
  const rig = await stalledAt(450);
  rig.app.network.set({ metered: true });
  await rig.rest();
  await rig.restart();
  expect(rig.server.requests).toHaveLength(1);

  rig.app.network.set({ metered: false });
  await rig.rest();
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('unasked, a small download uses mobile data and a large one does not', async () => {
  const rig = packageRig();
  const large = { ...database, listing: { ...database.listing, sizeBytes: 26e6 } };
  await rig.offer(large, seattle);
  rig.capacity = 1e9;
  rig.app.network.set({ metered: true });
  await rig.download(large);
  await rig.download(seattle);
  expect(rig.server.requests.map(({ id }) => id)).toEqual([seattle.listing.id]);
});

test.each(['../settings', '/etc/x', 'a/b', 'a\\b', '..', 'a%2Fb', ''])(
  'a manifest with the id "%s" is refused, so nothing is written outside the folder',
  async (id) => {
    const rig = packageRig();
    await rig.offer(seattle);
    await rig.offer(makeEdition('sectional', 'Seattle', '2027-01-07', { id }));
    expect(rig.app.packages.catalog.getState()).toMatchObject({
      error: { failure: 'notData' },
      manifest: { packages: [seattle.listing] },
    });
  },
);

test('a file that is gone or cut short at launch is no longer listed as installed', async () => {
  const rig = packageRig();
  await rig.install(database, seattle, makeEdition('tac', 'Seattle', '2027-01-07'));
  const [gone, short] = rig.inUse();
  rig.disk.delete(gone.localPath);
  rig.disk.set(short.localPath, seattle.bytes.subarray(1));
  await rig.restart();
  expect(rig.inUse().map(({ kind }) => kind)).toEqual(['tac']);
});

test('a damaged record deletes no file, and Download then adopts it without fetching', async () => {
  const rig = packageRig();
  await rig.install(seattle);
  rig.keyValues.set('packages.installed', '{"version":1,"val');
  await rig.restart();
  await rig.download(seattle);
  expect(rig.server.requests).toEqual([]);
  expect(await rig.flying('sectional')).toEqual(seattle.bytes);
});

test('300 packages can be read at once with few files left open', async () => {
  const rig = packageRig();
  const editions = Array.from({ length: 300 }, (_, index) =>
    makeEdition('terrain', `Area ${index}`, '2027-01-07', { sizeBytes: 20 }),
  );
  await rig.install(...editions);
  const reads = rig.inUse().map((edition) => rig.app.packages.reader(edition).read(0, 20));
  expect(await Promise.all(reads)).toEqual(editions.map(({ bytes }) => bytes));
  await settle();
  expect(rig.openFiles).toBeLessThan(64);
});
