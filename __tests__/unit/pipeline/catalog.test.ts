import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { covers } from '@/utils/bounds';
import { editionStarting } from '@/utils/cycles';
import { readAtlas } from '../../../backend/pipeline/build/atlas';
import { chartZipUrl } from '../../../backend/pipeline/build/sourceUrls';
import { CATALOG, sheetOfFile } from '../../../backend/pipeline/catalog/catalog';
import { ntsArea, ntsLayoutOfFile } from '../../../backend/pipeline/catalog/nts';
import { layOut } from '../../../backend/pipeline/chart/face';
import { packageId } from '../../../backend/pipeline/publish';
import { describeOnRealData, realData } from '../../support/realData';

const table = (name) => parse(readFileSync(`backend/pipeline/catalog/${name}.csv`), { from: 2 });
const ofKind = (kind) => CATALOG.filter((sheet) => sheet.kind === kind);

test('each sheet makes a package of its own, and each inset belongs to a sheet', () => {
  const ids = CATALOG.map((sheet) => packageId({ ...sheet, cycle: '2611' }));
  expect(new Set(ids).size).toBe(CATALOG.length);
  for (const sheet of CATALOG.filter(({ insetOf }) => !insetOf))
    expect(sheetOfFile(`${sheet.file}.tif`)).toBe(sheet);
  const files = CATALOG.map(({ file }) => file);
  expect(table('insets').filter(([file]) => !files.includes(file))).toEqual([]);
});

test('the WAC layer has the two Caribbean charts', () => {
  const [havana, sanJuan] = [
    { lat: 22.99, lon: -82.41 },
    { lat: 18.44, lon: -66 },
  ];
  const over = (place) =>
    ofKind('wac')
      .filter((sheet) => covers(sheet, place))
      .map(({ region }) => region);
  expect([over(havana), over(sanJuan)]).toEqual([['Caribbean 1'], ['Caribbean 2']]);
});

test('over the states, another sectional carries on where one ends', () => {
  const land = readAtlas().states.flatMap(({ parts }) => parts);
  const sheets = ofKind('sectional');
  // The FAA charts the Seward Glacier only as an inset.
  const charted = [...sheets, { bounds: { west: -141, south: 60, east: -139, north: 60.5 } }];
  const gaps = sheets
    .flatMap(({ outline }) => outline)
    .flatMap(([lon, lat]) => [-0.003, 0.003].map((step) => ({ lon: lon + step, lat: lat + step })))
    .filter((place) => !charted.some((sheet) => covers(sheet, place)))
    .filter((place) => land.some((part) => covers(part, place)));
  expect(gaps).toEqual([]);
});

describe('a sheet is checked against its layout', () => {
  /** An image with 1,000 pixels to a degree. */
  const imageAt = (west, north, width, height) => ({
    width,
    height,
    toPlane: ({ lat, lon }) => ({ x: (lon - west) * 1000, y: (north - lat) * 1000 }),
    toGround: ({ x, y }) => ({ lon: west + x / 1000, lat: north - y / 1000 }),
  });
  const findFace = (image, sheet) => layOut(image, sheet).face;
  const stLouis = sheetOfFile('St Louis SEC.tif');

  test('a whole sheet passes, but not half a degree out of place', () => {
    expect(findFace(imageAt(-92.3, 40.3, 8600, 4700), stLouis).bounds.west).toBeCloseTo(-91, 2);
    expect(() => findFace(imageAt(-92.8, 40.3, 8600, 4700), stLouis)).toThrow('the catalog has it');
    expect(() => findFace(imageAt(-92.3, 39.8, 8600, 4700), stLouis)).toThrow('the catalog has it');
  });
});

test.each([
  ['Ottawa', '031g05', { lat: 45.42, lon: -75.7 }],
  ['Toronto', '030m11', { lat: 43.65, lon: -79.38 }],
  ['Whitehorse', '105d11', { lat: 60.72, lon: -135.05 }],
  ["St. John's", '001n10', { lat: 47.56, lon: -52.71 }],
])('%s is on Canadian sheet %s', (_, sheet, place) => {
  expect(covers(ntsLayoutOfFile(`toporama_${sheet}_utm.tif`), place)).toBe(true);
  expect(covers(ntsArea(sheet.slice(0, 4)), place)).toBe(true);
});

describeOnRealData("the FAA's directories", () => {
  const listing = (name) => JSON.parse(readFileSync(realData('raster/listings', name), 'utf8'));
  const edition = editionStarting('sectional', Date.parse('2026-09-03T09:01Z'));
  const pathOf = (sheet) => new URL(chartZipUrl(sheet, edition)).pathname;

  test('every chart zip is in the catalog or left out with a reason', () => {
    const zips = Object.values(listing('aeronav-directory-links-2026-10-01.json').hrefsByPage)
      .flat()
      .filter((path) => /^\/(visual|enroute)\/.*\.zip$/.test(path));
    const reasons = table('leftOut').filter(([, reason]) => reason);
    const isLeftOut = (path) =>
      reasons.some(([pattern]) => new RegExp(`/(${pattern})\\.zip$`).test(path));
    // The capture lacks the folder of the Caribbean VFR charts.
    const catalogued = new Set(CATALOG.filter(({ kind }) => kind !== 'wac').map(pathOf));
    expect(zips.filter((path) => !isLeftOut(path)).sort()).toEqual([...catalogued].sort());
  });

  test('every terminal area chart is looked for in the zip that holds it', () => {
    const members = listing('tac-zip-members-2026-09-03.json').archives.flatMap(
      ({ region, tiffs }) =>
        tiffs.filter((name) => name.endsWith('TAC.tif')).map((name) => `${region}_TAC/${name}`),
    );
    expect(
      ofKind('tac')
        .map(({ zip, file }) => `${zip}/${file}.tif`)
        .sort(),
    ).toEqual(members.sort());
  });
});
