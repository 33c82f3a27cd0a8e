import fc from 'fast-check';
import { CHUNK_BYTES, makeEdition, packageRig, PIECE_BYTES } from '../../support/packageRig';

const FAULTS = [
  'kill',
  'drop',
  'stall',
  'flipped byte',
  'sign-in page',
  'range ignored',
  'file changed',
  'disk full',
] as const;

const trials = fc.record({
  fault: fc.constantFrom(...FAULTS),
  isUpdate: fc.boolean(),
  sizeBytes: fc.integer({ min: 8, max: 6 * CHUNK_BYTES }),
  /** How far through its steps the install is when the fault strikes, in thousandths. */
  when: fc.integer({ min: 0, max: 999 }),
  /** A lasting fault outlives the automatic retries. */
  lasting: fc.boolean(),
});

test('1,000 installs and updates, each with a fault, leave the old or the new edition whole', async () => {
  const struck = new Map<string, number>();

  await fc.assert(
    fc.asyncProperty(trials, async ({ fault, isUpdate, sizeBytes, when, lasting }) => {
      const old = makeEdition('database', 'US', '2026-12-01');
      let fresh = makeEdition('database', 'US', '2027-01-07', { sizeBytes });

      async function prepare() {
        const rig = packageRig();
        if (isUpdate) await rig.install(old);
        await rig.offer(fresh);
        return rig;
      }

      let steps = Math.ceil(sizeBytes / PIECE_BYTES);
      if (fault === 'kill') {
        const rehearsal = await prepare();
        rehearsal.onStep = () => steps++;
        await rehearsal.download(fresh);
      }

      const rig = await prepare();
      const { server } = rig;
      let stepsToGo = Math.floor((steps * when) / 1000);
      let answersToSpoil = 0;

      function strike() {
        struck.set(fault, (struck.get(fault) ?? 0) + 1);
        if (fault === 'kill') rig.kill();
        if (fault === 'disk full') rig.capacity = 0;
        if (fault === 'file changed') {
          fresh = makeEdition('database', 'US', '2027-01-07', { sizeBytes, build: 1 });
          server.editions = [fresh];
        }
      }

      function step() {
        const isDue = stepsToGo-- === 0;
        if (isDue) strike();
        if (fault === 'drop' || fault === 'stall' || fault === 'flipped byte') {
          return isDue || (lasting && stepsToGo < 0) ? fault : undefined;
        }
        if (!isDue || (fault !== 'sign-in page' && fault !== 'range ignored')) return undefined;
        answersToSpoil = lasting ? Infinity : 1;
        return 'drop';
      }

      server.pieceFault = step;
      server.answerFault = () => (answersToSpoil-- > 0 ? (fault as 'sign-in page') : undefined);
      if (fault === 'kill') rig.onStep = step;
      const asked = fresh;
      await rig.download(asked);

      const whole = [isUpdate ? old.bytes : null, asked.bytes, fresh.bytes].map((bytes) =>
        bytes?.toString('hex'),
      );
      const flying = async () => (await rig.flying('database'))?.toString('hex');
      if (fault !== 'kill') expect(whole).toContain(await flying());

      server.pieceFault = server.answerFault = rig.onStep = () => {};
      rig.capacity = 1e6;
      rig.app.network.set({ online: false });
      await rig.restart();
      expect(whole).toContain(await flying());

      rig.app.network.set({ online: true });
      await rig.offer(fresh);
      await rig.download(fresh);
      expect(await flying()).toBe(fresh.bytes.toString('hex'));
      expect([...rig.disk.keys()]).toEqual([rig.inUse()[0].localPath]);
      expect(rig.downloads()).toEqual([]);
      if (fault === 'kill' || fault === 'drop' || fault === 'stall') {
        expect(server.sentBytes - sizeBytes).toBeLessThanOrEqual(CHUNK_BYTES);
      }
    }),
    { seed: 901, numRuns: 1000, unbiased: true },
  );

  expect([...struck.keys()].sort()).toEqual([...FAULTS].sort());
  expect([...struck.values()].reduce((sum, count) => sum + count)).toBe(1000);
});
