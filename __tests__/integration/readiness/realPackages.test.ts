import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listPackages } from '@/services/packages/overview';
import { checkReadiness } from '@/services/readiness/readiness';
import { surveyPath } from '@/services/readiness/surveyPath';
import { openPhone } from '../../../dev/node/phone';
import { buildPackages, scratchFolder } from '../../support/commands';
import { cutTerrain, realCell } from '../../support/elevation';
import { manualClock } from '../../support/fakePorts';
import { nationwideDatabase } from '../../support/nationwide';
import { publishPlainChart } from '../../support/plainCharts';
import { metafileOf, pdfOf, textPage } from '../../support/platePdfs';
import { describeOnRealData, realData } from '../../support/realData';

const AT = '2026-03-01T20:00:00Z';
const BFI = { lat: 47.53, lon: -122.302 };
const PAE = { lat: 47.9073, lon: -122.2821 };
const BLI = { lat: 48.7927, lon: -122.5375 };
// Inside the box of the four cells, in the one that they lack.
const MOUNT_BAKER = { lat: 48.7, lon: -121.81 };

describeOnRealData('"Ready to fly?" on the real database and terrain', () => {
  let folder, phone;

  beforeAll(async () => {
    folder = scratchFolder();
    const [out, pdfs, metafile] = ['out', 'pdfs', 'metafile.xml'].map((name) =>
      join(folder.path, name),
    );
    cpSync(await nationwideDatabase(), out, { recursive: true });
    await cutTerrain(out, ['N47W121', 'N47W122', 'N47W123', 'N48W123'].map(realCell));
    const bounds = { west: -125, east: -117, south: 44.5, north: 49 };
    await publishPlainChart(out, { region: 'Seattle', bounds, at: AT, color: 'white' });

    mkdirSync(pdfs);
    writeFileSync(join(pdfs, 'PAGE.PDF'), await pdfOf(textPage('A plate')));
    const whole = [
      ['APD', 'AIRPORT DIAGRAM', 'PAGE.PDF'],
      ['IAP', 'VOR-A', 'PAGE.PDF'],
    ];
    const listed = metafileOf(
      {
        'WA BFI KBFI': whole,
        'WA BLI KBLI': whole,
        'WA PAE KPAE': [...whole, ['IAP', 'ILS RWY 16R', 'ABSENT.PDF']],
      },
      ['02/19/26', '03/19/26'],
    );
    writeFileSync(metafile, listed);
    const nasr = realData('feeds/nasr/2026-02-19');
    const options = Object.entries({ metafile, pdfs, nasr, out });
    await buildPackages(['plates', ...options.flatMap(([name, path]) => [`--${name}`, path])]);
    phone = await openPhone({ packagesDir: out, clock: manualClock(AT) });
  });
  afterAll(() => [phone, folder].forEach((made) => made.remove()));

  async function check(...path) {
    const { installed, catalog, queue, inUse } = phone.packages;
    const survey = await surveyPath(phone, path, inUse.getState().packages);
    const now = phone.clock.now();
    const entries = listPackages({
      ...installed.getState(),
      ...catalog.getState(),
      ...queue.getState(),
      now,
    });
    return checkReadiness(entries, { path, layer: 'sectional', now, daysAhead: 0 }, survey);
  }
  const statesOf = (readiness) => new Set(Object.values(readiness).map(({ state }) => state));

  test('is ready where the packages hold everything, locally and along a way', async () => {
    expect(statesOf(await check(BFI))).toEqual(new Set(['ready']));
    expect(statesOf(await check(BFI, PAE, BLI))).toEqual(new Set(['ready']));
  });

  test('names a plate of the destination that was left out', async () => {
    expect((await check(BFI, PAE)).plates).toMatchObject({
      state: 'warning',
      detail: 'The packages leave out ILS RWY 16R of PAE',
    });
  });

  test.each([
    ['stands in', [MOUNT_BAKER]],
    ['ends in', [BFI, MOUNT_BAKER]],
    ['turns in', [BFI, MOUNT_BAKER, BLI]],
  ])('warns of a hole in the terrain that the path %s', async (_, path) => {
    expect((await check(...path)).terrain.state).toBe('warning');
  });

  test.each([
    ['database', 'database', 'Aviation database'],
    ['sectional', 'charts', 'Seattle Sectional'],
    ['plates', 'plates', 'Washington Plates'],
    ['terrain', 'terrain', 'Test Terrain'],
  ])('a damaged %s package is named, and its fix mends it', async (kind, line, name) => {
    const edition = phone.packages.inUse.getState().packages.find((held) => held.kind === kind);
    const file = join(phone.folder, edition.localPath);
    const sound = readFileSync(file);
    // Repairing a sound file makes every reader open it afresh.
    phone.packages.reportDamage(edition);
    await phone.packages.download((await check(BFI, BLI))[line].fix);

    writeFileSync(file, Buffer.from(sound).fill(0, 0, 4096));
    const drawn = phone.packages.inUse.getState().packages.filter(({ zooms }) => zooms);
    await Promise.allSettled(
      drawn.map((sheet) => phone.charts.readTile(sheet, { z: 5, x: 5, y: 11 })),
    );
    const { state, detail, fix } = (await check(BFI, BLI))[line];
    expect([state, detail]).toEqual(['lacking', `${name} is damaged`]);

    await phone.packages.download(fix);
    expect(readFileSync(file).equals(sound)).toBe(true);
    expect(statesOf(await check(BFI, BLI))).toEqual(new Set(['ready']));
  });
});
