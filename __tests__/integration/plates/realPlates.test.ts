import { readdirSync, readFileSync } from 'node:fs';
import { Geodesic } from 'geographiclib-geodesic';
import { isOnPlanView, pageProjection } from '@/utils/platePlacement';
import { readMetafile } from '../../../backend/pipeline/plates/metafile';
import { proceduresOf } from '../../../backend/pipeline/plates/procedures';
import renderPdf from '../../../backend/pipeline/plates/renderWorker';
import { buildPackages } from '../../support/commands';
import { describeOnRealData, realData } from '../../support/realData';

const inPlates = (name) => realData('raster/plates', name);
const readJson = (name) => JSON.parse(readFileSync(inPlates(name), 'utf8'));
const beside = (file, ending) => readJson(file.replace(/pdf$/i, ending));
const metresApart = (a, b) => Geodesic.WGS84.Inverse(a.lat, a.lon, b.lat, b.lon).s12;
const bySixNumbers = ({ a, b, c, d, e, f }, [x, y]) => ({
  lon: a * x + b * y + c,
  lat: d * x + e * y + f,
});

describeOnRealData('packages georef on real plates', () => {
  const listed = readJson('manifest.json');
  const isDiagram = ({ file }) => /\dAD/.test(file);
  const embedded = listed.filter((plate) => plate.embeddedGeoreference);
  const unreferenced = listed.filter((plate) => !plate.embeddedGeoreference && !isDiagram(plate));
  const diagrams = [
    ...Object.entries(readJson('diagrams-2201/truth.json')).map(([airport, truth]) => ({
      airport,
      file: `diagrams-2201/${airport}.pdf`,
      ...truth,
    })),
    ...listed
      .filter((plate) => isDiagram(plate) && !plate.embeddedGeoreference)
      .map((plate) => ({
        ...plate,
        pageSizePt: [387.36, 594],
        points: (beside(plate.file, 'grid.json').runwayEnds ?? []).filter((end) => end.pagePt),
      })),
  ].filter(({ points }) => points.length > 0);
  // Fields with one or two runways are the likeliest to fit each other's drawings.
  const swapped = diagrams
    .filter(({ points }) => points.length <= 4)
    .slice(0, 16)
    .map(({ file }, index, all) => ({ file, airport: all.at(index - 1).airport }));
  const answers = new Map();

  beforeAll(async () => {
    const plates = [...embedded, ...unreferenced, ...diagrams, ...swapped];
    const pairs = plates.map(({ airport, file }) => `${airport}=${inPlates(file)}`);
    const { stdout } = await buildPackages([
      'georef',
      '--nasr',
      realData('feeds/nasr/2026-02-19'),
      ...pairs,
    ]);
    stdout
      .trim()
      .split('\n')
      .forEach((line, index) => answers.set(plates[index], JSON.parse(line)));
  });

  const placedAmong = (plates) => plates.filter((plate) => answers.get(plate).geoRef);

  test("all 39 embedded references are within 5 m of GDAL's, with their runways on the plan view", () => {
    expect(placedAmong(embedded)).toHaveLength(39);
    for (const plate of embedded) {
      const { placement, geoRef } = answers.get(plate);
      const { corners, controls, runwayEnds, bestAffineMaxErrorM } = beside(
        plate.file,
        'truth.json',
      );
      const page = pageProjection(placement);
      for (const {
        pagePt: [x, y],
        ...place
      } of [...corners, ...controls]) {
        expect(metresApart(page.toGround({ x, y: 594 - y }), place)).toBeLessThan(5);
      }
      for (const end of runwayEnds) {
        expect(isOnPlanView(placement, page.toPlane(end))).toBe(true);
        expect(metresApart(bySixNumbers(geoRef, end.pagePt), end)).toBeLessThan(
          bestAffineMaxErrorM.planView + 5,
        );
      }
    }
  });

  test('no approach shows a position over its briefing, profile, minimums or sketch', () => {
    const spots = [30, 110, 190, 270, 355].flatMap((x) =>
      [80, 105, 455, 490, 540].map((y) => ({ x, y })),
    );
    const covered = (plate) =>
      spots.some((spot) => isOnPlanView(answers.get(plate).placement, spot));
    expect(embedded.filter((plate) => !isDiagram(plate) && covered(plate))).toEqual([]);
  });

  test('no SID, STAR or unreferenced approach has a position, and each says why', () => {
    expect(unreferenced.length).toBeGreaterThan(10);
    for (const plate of unreferenced)
      expect(answers.get(plate)).toMatchObject({ geoRef: null, reason: expect.any(String) });
  });

  test('97% of civil diagrams are placed, and every placed diagram is within 3 pt', () => {
    const civil = diagrams.filter(({ military }) => !military);
    expect(civil.length).toBeGreaterThan(75);
    expect(placedAmong(civil).length / civil.length).toBeGreaterThanOrEqual(0.97);
    const wrong = placedAmong(diagrams).filter((diagram) =>
      diagram.points.some(({ pagePt: [x, y], ...place }) => {
        const point = pageProjection(answers.get(diagram).placement).toPlane(place);
        return !(Math.hypot(point.x - x, diagram.pageSizePt[1] - point.y - y) <= 3);
      }),
    );
    expect(wrong.map(({ file }) => file)).toEqual([]);
  });

  test("no diagram is placed by another airport's runways", () => {
    expect(swapped).toHaveLength(16);
    expect(placedAmong(swapped)).toEqual([]);
  });
});

describeOnRealData('real plate sources', () => {
  test('the national metafile gives every procedure once, with an id of its own', async () => {
    const { airports, effectiveAt } = await readMetafile(
      inPlates('index/d-tpp_Metafile-2203.xml.gz'),
    );
    const procedures = airports.flatMap(proceduresOf);
    expect(new Date(effectiveAt).toISOString()).toBe('2022-03-24T09:01:00.000Z');
    // 23,894 records, less 23 deleted; 1,744 of the rest are continuation pages.
    expect(procedures.flatMap(({ pdfs }) => pdfs).length).toBe(23_871);
    expect(new Set(procedures.map(({ id }) => id)).size).toBe(23_871 - 1744);
    expect(procedures.filter(({ category }) => category === 'other')).toEqual([]);
    expect(procedures.filter(({ name, runway }) => name.includes('RWY') && !runway)).toEqual([]);
  });

  test("a book of hot spots gives each airport's page", async () => {
    const pages = await renderPdf({
      pdf: readFileSync(inPlates('2014-BOS/HOT-SPOT.pdf')),
      category: 'hotSpots',
    });
    expect(pages[0].headings).toEqual(expect.arrayContaining(['BED', 'BVY', 'BOS', 'BDR', 'BTV']));
    expect(pages[1].headings).not.toContain('BOS');
  });

  test("Spirit of St. Louis's pages average under 180 kB", async () => {
    const files = readdirSync(inPlates('2201')).filter((name) => /^05400.*PDF$/.test(name));
    let bytes = 0;
    for (const name of files) {
      bytes += (
        await renderPdf({ pdf: readFileSync(inPlates(`2201/${name}`)), category: 'other' })
      )[0].png.length;
    }
    expect(bytes / files.length).toBeLessThan(180_000);
  });
});
