import { join } from 'node:path';
import Database from 'better-sqlite3';
import { toSheets } from '@/services/charts/sheets';
import { boundsContain, covers } from '@/utils/bounds';
import { polygonContains } from '@/utils/polygon';
import { readManifest } from '../../../backend/formats/manifestFile';
import { CATALOG, sheetOfFile } from '../../../backend/pipeline/catalog/catalog';
import { layOut } from '../../../backend/pipeline/chart/face';
import { apart } from '../../../backend/pipeline/georef/leastSquares';
import { packageId } from '../../../backend/pipeline/publish';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';
import { sheetHeaders } from '../../support/sheetHeaders';
import { steps } from '../../support/testSheets';

describeOnRealData("the headers of the FAA's sheets", () => {
  let headers, sheets;
  beforeAll(() => {
    headers = sheetHeaders();
    sheets = CATALOG.map((sheet) => {
      const header = headers.find(({ file }) => file === sheet.file);
      if (!header) return { ...sheet, shows: (place) => covers(sheet, place) };
      const { image, face } = layOut(header.image, sheet);
      const shows = (place) =>
        boundsContain(face.bounds, place) &&
        polygonContains(face.edge, image.toPlane(place)) &&
        !face.insets.some((inset) => polygonContains(inset, image.toPlane(place)));
      return { ...sheet, ...face, image, shows };
    });
  });
  const over = (place, ...kinds) =>
    sheets.filter(({ kind, shows }) => kinds.includes(kind) && shows(place));
  const regionsOver = (lat, lon, kind) => over({ lat, lon }, kind).map(({ region }) => region);

  test('all 155 are placed within a pixel of where GDAL places them', () => {
    expect(headers).toHaveLength(155);
    const misplaced = headers.filter(({ image, checks }) =>
      checks.some(([x, y, lon, lat]) =>
        [{ lat, lon }, image.toGround({ x, y })].some(
          (place) => !(apart(image.toPlane(place), { x, y }) < 0.1),
        ),
      ),
    );
    expect(misplaced.map(({ file }) => file)).toEqual([]);
  });

  test.each(['ENR_P01', 'ENR_P01_GUA', 'ENR_P02'])(
    'the catalog refuses %s without its second parallel',
    (name) => {
      const { imageWith } = headers.find(({ file }) => file === name);
      const image = imageWith({ keys: { ProjStdParallel2GeoKey: 46 } });
      expect(() => layOut(image, sheetOfFile(name))).toThrow('from where the catalog has it');
    },
  );

  test('the catalog refuses any IFR sheet that is 50 pixels out of place', () => {
    for (const { file, imageWith, metresPerPixel } of headers) {
      if (!file.startsWith('ENR')) continue;
      for (const shift of [{ east: 50 * metresPerPixel }, { north: -50 * metresPerPixel }])
        expect(() => layOut(imageWith(shift), sheetOfFile(file))).toThrow('the catalog has it');
    }
  });

  test('each open public airport of the states and territories is on a VFR and an IFR low sheet', async () => {
    const folder = await nationwideDatabase();
    const database = new Database(join(folder, readManifest(folder).packages[0].url), {
      readonly: true,
    });
    const airports = database
      .prepare(`SELECT faaId, lat, lon FROM airports WHERE isOpen AND isPublic AND country = 'US'`)
      .all();
    database.close();
    const offEvery = (...kinds) =>
      airports
        .filter((airport) => over(airport, ...kinds).length === 0)
        .map(({ faaId }) => faaId)
        .sort();

    expect(airports.map(({ faaId }) => faaId)).toEqual(
      expect.arrayContaining(['SNP', 'PBV', 'TMA', 'GUM', 'GSN', 'PPG', 'SJU', 'STT']),
    );
    // The FAA prints no VFR chart of Midway, or of Pagan, 120 nm north of the Mariana sheet.
    expect(offEvery('sectional', 'tac', 'wac')).toEqual(['MDY', 'TT01']);
    // American Samoa lies south of the paper of P-1, the FAA's southernmost IFR sheet.
    expect(offEvery('ifrLow')).toEqual(['FAQ', 'PPG', 'Z08']);
  });

  test.each(['ifrLow', 'ifrHigh'])('no blank seam runs between %s sheets', (kind) => {
    const isBlank = (place) => !over(place, kind).some(({ image }) => image);
    const seams = [];
    for (const { region, edge = [], image } of sheets.filter((sheet) => sheet.kind === kind)) {
      for (const [index, from] of edge.entries()) {
        const to = edge[(index + 1) % edge.length];
        const [across, down] = [to.x - from.x, to.y - from.y];
        const narrowGaps = steps(0.005, 0.995, 50).filter((share) => {
          const eitherSide = (pixels) =>
            [-pixels, pixels].map((out) =>
              image.toGround({
                x: from.x + across * share + (down * out) / apart(from, to),
                y: from.y + down * share - (across * out) / apart(from, to),
              }),
            );
          return eitherSide(1).some(isBlank) && !eitherSide(40).some(isBlank);
        });
        // Two edges that cross at a slant leave a narrow gap too, but only for a short way.
        if (narrowGaps.length > 2) seams.push(`${region}, side ${index}`);
      }
    }
    expect(seams).toEqual([]);
  });

  test('a face leaves out the legend and the insets', () => {
    const { image, shows } = sheets.find(({ file }) => file === 'ENR_AKH01');
    const [map, legend, seattleInset] = [10000, 1000, 18000].map((x) =>
      shows(image.toGround({ x, y: 6000 })),
    );
    expect([map, legend, seattleInset]).toEqual([true, false, false]);
  });

  test('H-9 starts 2,105 pixels in, and the Marianas run to 16.11 N and 146.54 E', () => {
    const { image, shows } = sheets.find(({ region }) => region === 'H-9');
    expect([2090, 2105].map((x) => shows(image.toGround({ x, y: 4000 })))).toEqual([false, true]);
    expect(regionsOver(16.1, 146.53, 'sectional')).toEqual(['Mariana Islands']);
    const blankPaper = [13.6, 143.8];
    expect(regionsOver(...blankPaper, 'sectional')).toEqual([]);
  });

  test.each([
    ['Pribilof Islands', { lat: 57, lon: -170 }, { x: 6119, y: 2202 }],
    ['Pribilof Islands', { lat: 56.5, lon: -169.5 }, { x: 6848, y: 3515 }],
    ['Lake of the Woods', { lat: 49.5, lon: -95.5 }, { x: 291, y: 9476 }],
  ])('on the inset of %s, %j is at its printed tick', (name, place, tick) => {
    const { image } = sheets.find(({ region }) => region === name);
    expect(apart(image.toPlane(place), tick)).toBeLessThan(2);
  });

  test.each([
    ['Fresno', { lat: 36.776, lon: -119.718 }, 'L-9', 'L-3'],
    ['the Cascades', { lat: 47.5, lon: -121.5 }, 'L-13', 'L-1'],
    ['Honolulu', { lat: 21.318, lon: -157.92 }, 'Pacific P-1', 'Pacific P-2 Hawaii'],
    ['Anchorage', { lat: 61.174, lon: -149.998 }, 'Alaska L-3', 'Alaska L-4 Anchorage'],
  ])('the app draws the finest IFR sheet on top at %s', (_, place, coarse, finest) => {
    const installed = over(place, 'ifrLow').map((sheet) => ({
      ...sheet,
      id: packageId({ ...sheet, cycle: '2611' }),
      zooms: { min: 2, max: 10 },
    }));
    const order = toSheets(installed).map(({ edition }) => edition.region);
    expect(order).toContain(coarse);
    expect(order.at(-1)).toBe(finest);
  });
});
