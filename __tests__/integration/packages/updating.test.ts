import { seriesOf } from '@/services/packages/editions';
import { allUpdates } from '@/services/packages/overview';
import { makeEdition, packageRig } from '../../support/packageRig';

// Both a 28-day and a 56-day cycle begin on 24 December 2026 and on 18 February 2027.
const [oldDatabase, database, nextDatabase] = ['2026-12-01', '2027-02-10', '2027-02-20'].map(
  (day) => makeEdition('database', 'US', day),
);
const [oldChart, chart, nextChart] = ['2026-12-01', '2027-02-10', '2027-02-20'].map((day) =>
  makeEdition('sectional', 'Seattle', day),
);
const rigToday = () => packageRig('2027-02-10T18:00:00Z');

async function updateAll(rig: ReturnType<typeof packageRig>) {
  void rig.app.packages.download(allUpdates(rig.entries()));
  await rig.rest();
  return rig.server.requests.map(({ id }) => id);
}

test('with two packages installed and one outdated, Update all fetches only that one', async () => {
  const rig = rigToday();
  await rig.install(database, oldChart);
  const [untouched] = rig.inUse();
  await rig.offer(database, chart, makeEdition('tac', 'Seattle', '2027-02-10'));
  expect(await updateAll(rig)).toEqual(['sectional-Seattle-2613']);
  expect([...rig.disk.values()]).toEqual([database.bytes, chart.bytes]);
  expect(rig.inUse()[0]).toBe(untouched);
  expect(allUpdates(rig.entries())).toEqual([]);
});

test('an expired region that leaves the manifest stays, until the pilot deletes it', async () => {
  const rig = rigToday();
  await rig.install(oldChart);
  await rig.offer(database);
  await rig.restart('2031-01-01T00:00:00Z');
  expect(rig.entries()[1]).toMatchObject({ status: 'outdated', withdrawn: true, wanted: [] });
  expect(await rig.flying('sectional')).toEqual(oldChart.bytes);

  const reader = rig.app.packages.reader(rig.inUse()[0]);
  await rig.app.packages.remove(seriesOf(oldChart.listing));
  await rig.rest();
  expect([rig.disk.size, rig.openFiles]).toEqual([0, 0]);
  await expect(reader.read(0, 1)).rejects.toThrow('not installed');
});

test('a corrected edition is an update, and an older one is not', async () => {
  const rig = rigToday();
  await rig.install(database, chart);
  await rig.offer(database, oldChart);
  expect(await updateAll(rig)).toEqual([]);

  const corrected = makeEdition('sectional', 'Seattle', '2027-02-10', { build: 1 });
  await rig.offer(database, corrected);
  await updateAll(rig);
  expect([...rig.disk.values()]).toEqual([database.bytes, corrected.bytes]);
});

test('an update whose record cannot be saved leaves the old edition for the next launch', async () => {
  const rig = rigToday();
  await rig.install(oldDatabase, oldChart);
  await rig.offer(database);
  const refusal = jest.spyOn(rig.keyValues, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await rig.download(database);
  await rig.app.packages.remove(seriesOf(oldChart.listing));
  await rig.rest();
  expect([...rig.disk.values()]).toEqual([oldDatabase.bytes, database.bytes]);
  rig.kill();
  refusal.mockRestore();
  await rig.restart();
  expect(await rig.flying('database')).toEqual(oldDatabase.bytes);
});

describe('the next cycle', () => {
  async function holdingBoth() {
    const rig = rigToday();
    await rig.install(database, chart);
    await rig.offer(chart, nextChart, database, nextDatabase);
    expect(await updateAll(rig)).toEqual(['database-US-2702', 'sectional-Seattle-2702']);
    rig.app.network.set({ online: false });
    return rig;
  }

  test('sits beside the current one, and takes over at 0901Z with no network', async () => {
    const rig = await holdingBoth();
    await rig.restart('2027-02-18T09:00:59Z');
    expect(await rig.flying('sectional')).toEqual(chart.bytes);
    const leftOpen = rig.app.packages.reader(rig.inUse()[1]);

    rig.app.clock.advance(1000);
    expect(await rig.flying('sectional')).toEqual(nextChart.bytes);
    expect(await rig.flying('database')).toEqual(nextDatabase.bytes);

    rig.app.network.set({ online: true });
    await rig.rest();
    expect(await leftOpen.read(0, 1000)).toEqual(chart.bytes);
    await rig.restart();
    expect([...rig.disk.values()]).toEqual([nextDatabase.bytes, nextChart.bytes]);
  });

  test('costs no chart when the clock is wrong for a while', async () => {
    const rig = await holdingBoth();
    await rig.restart('2036-01-01T00:00:00Z');
    await rig.restart('1970-01-02T00:00:00Z');
    expect(await rig.flying('sectional')).toEqual(chart.bytes);
  });

  test('costs no chart when a launch with the date ahead reaches the server', async () => {
    const rig = await holdingBoth();
    rig.app.network.set({ online: true });
    rig.server.time = '2027-02-17T18:00:00Z';
    await rig.restart('2027-02-18T18:00:00Z');
    await rig.restart(rig.server.time);
    expect(await rig.flying('sectional')).toEqual(chart.bytes);
    expect(await rig.flying('database')).toEqual(database.bytes);
  });

  test('costs nothing, whole or partial, when it is fetched with the date ahead', async () => {
    const rig = rigToday();
    await rig.install(database);
    await rig.offer(database, nextDatabase, chart, nextChart);
    rig.server.pieceFault = (at) => void (at === 450 && rig.app.packages.pause([chart.listing.id]));
    await rig.download(chart);
    rig.server.time = '2027-02-17T18:00:00Z';
    await rig.restart('2027-02-18T18:00:00Z');
    await rig.download(nextDatabase);
    expect([...rig.disk.values()]).toEqual([
      database.bytes,
      chart.bytes.subarray(0, 400),
      nextDatabase.bytes,
    ]);
  });

  test('is fetched in place of an edition that was left paused past its end', async () => {
    const rig = rigToday();
    await rig.offer(chart);
    void rig.app.packages.download([chart.listing]);
    rig.app.packages.pause([chart.listing.id]);
    rig.server.editions = [nextChart];
    await rig.restart('2027-03-01T00:00:00Z');
    expect(rig.downloads()).toMatchObject([{ state: 'paused', listing: nextChart.listing }]);
  });
});

describe('the gate', () => {
  test('lets a first download through with an old app and no database', async () => {
    const rig = rigToday();
    rig.server.latestAppVersion = '2.0.0';
    await rig.install(chart);
    expect(await rig.flying('sectional')).toEqual(chart.bytes);
  });

  test('refuses a chart update until the database is current, and puts the database first', async () => {
    const rig = rigToday();
    await rig.install(oldDatabase, oldChart);
    await rig.offer(database, nextDatabase, chart);
    expect(rig.app.packages.gate([chart.listing])).toEqual({
      needs: 'database',
      databases: [database.listing],
    });
    await rig.download(chart);
    expect(rig.downloads()).toMatchObject([{ state: 'held' }]);

    await rig.download(chart, database);
    expect(rig.server.requests.map(({ id }) => id)).toEqual([
      database.listing.id,
      chart.listing.id,
    ]);
  });

  test.each(['fails', 'is paused'])(
    'holds the charts back while the database ahead of them %s, and no longer',
    async (setback) => {
      const rig = rigToday();
      await rig.install(oldDatabase, oldChart);
      await rig.offer({ ...database, bytes: nextDatabase.bytes }, chart);
      void rig.app.packages.download(allUpdates(rig.entries()));
      if (setback === 'is paused') rig.app.packages.pause([database.listing.id]);
      await rig.rest();
      expect(rig.downloads()[1]).toMatchObject({ state: 'held', problem: null });
      expect(rig.server.requests.map(({ id }) => id)).not.toContain(chart.listing.id);
      expect(await rig.flying('sectional')).toEqual(oldChart.bytes);

      rig.server.editions = [database, chart];
      await rig.download(database);
      expect(await rig.flying('sectional')).toEqual(chart.bytes);
    },
  );

  test('asks for the next database before a chart of the next cycle', async () => {
    const rig = rigToday();
    await rig.install(database, chart);
    await rig.offer(database, nextDatabase, chart, nextChart);
    expect(rig.app.packages.gate([nextChart.listing])).toEqual({
      needs: 'database',
      databases: [nextDatabase.listing],
    });
  });

  test.each([
    ['1.0.1', true],
    ['1.10.0', true],
    ['1.0.0', false],
    ['0.12.9', false],
    [null, false],
  ])('with app 1.0.0 and the latest at %s, refuses a chart update: %s', async (latest, refuses) => {
    const rig = rigToday();
    await rig.install(database, oldChart);
    rig.server.latestAppVersion = latest;
    await rig.offer(database, nextDatabase, chart);
    expect(rig.app.packages.gate([chart.listing])).toEqual(refuses ? { needs: 'app' } : null);
    expect(rig.app.packages.gate([nextDatabase.listing])).toBeNull();
  });

  test('never replaces a database with one that this app cannot read', async () => {
    const rig = rigToday();
    await rig.install(oldDatabase);
    await rig.offer(makeEdition('database', 'US', '2027-02-10', { format: 2 }));
    expect(await updateAll(rig)).toEqual([]);
    expect(rig.downloads()).toMatchObject([{ problem: 'Update the app first' }]);
  });
});
