import fc from 'fast-check';
import { rgb } from 'pdf-lib';
import proj4 from 'proj4';
import sharp from 'sharp';
import { lambertProjection } from '@/utils/lambert';
import { isOnPlanView, pageProjection } from '@/utils/platePlacement';
import renderPdf from '../../../backend/pipeline/plates/renderWorker';
import {
  APPROACH_SCALE,
  approachPage,
  DIAGRAM_SCALE,
  diagramPage,
  FIELD,
  onPaper,
  pdfOf,
  RUNWAY_ENDS,
  textPage,
} from '../../support/platePdfs';

const airportWith = (ends) => ({
  ...FIELD,
  faaId: 'AUN',
  runways: [{ ends: ends.map((surveyed) => ({ surveyed })) }],
});

const render = async (draw, category, ends = RUNWAY_ENDS) =>
  (await renderPdf({ pdf: await pdfOf(draw), category, airport: airportWith(ends) }))[0];

function missPt(placement, place, [x, y]) {
  const point = pageProjection(placement).toPlane(place);
  return Math.hypot(point.x - x, 594 - point.y - y);
}

test('the Lambert projection agrees with proj4 to a millimetre, in both hemispheres and across 180°', () => {
  const hundredths = (min, max) =>
    fc.integer({ min: 100 * min, max: 100 * max }).map((value) => value / 100);
  const cases = [
    hundredths(8, 72),
    fc.constantFrom(1, -1),
    fc.constantFrom(-179.9, -90, 144, 179.9),
    fc.constantFrom(0, 2.7, 6),
    hundredths(-1, 1),
    hundredths(-1, 1),
  ];
  fc.assert(
    fc.property(fc.tuple(...cases), ([degrees, hemisphere, originLon, spread, north, east]) => {
      const originLat = degrees * hemisphere;
      const parallels = [originLat + spread, originLat - spread];
      const ours = lambertProjection({ originLat, originLon, parallels });
      const theirs = proj4(
        `+proj=lcc +lat_0=${originLat} +lon_0=${originLon} +lat_1=${parallels[0]} +lat_2=${parallels[1]} +ellps=GRS80`,
      );
      const [x, y] = theirs.forward([originLon + east, originLat + north]);
      const point = ours.toPlane({ lat: originLat + north, lon: originLon + east });
      const { lat, lon } = ours.toGround({ x, y });
      const [backX, backY] = theirs.forward([lon, lat]);
      expect(Math.hypot(point.x - x, point.y - y, backX - x, backY - y)).toBeLessThan(0.001);
    }),
    { seed: 4, numRuns: 200 },
  );
});

describe('an approach', () => {
  test('is placed exactly, and only on its plan view', async () => {
    const { placement } = await render(approachPage(), 'approach');
    const place = { lat: 39.1, lon: -121.4 };
    expect(missPt(placement, place, onPaper(place, APPROACH_SCALE))).toBeLessThan(0.001);
    const spots = {
      plan: [200, 300],
      besideSketch: [200, 210],
      sketch: [60, 210],
      profile: [250, 150],
      inset: [330, 440],
      radios: [200, 480],
    };
    const shown = Object.entries(spots).filter(([, [x, y]]) =>
      isOnPlanView(placement, { x, y: 594 - y }),
    );
    expect(shown.map(([name]) => name)).toEqual(['plan', 'besideSketch']);
  });

  test.each([
    [{ profileRule: false }, /cannot be told from its profile/],
    [{ slipDeg: 0.005 }, /control points disagree/],
    [{ projection: 'Transverse_Mercator' }, /not a Lambert/],
  ])('with %j shows no position', async (fault, reason) => {
    expect(await render(approachPage(fault), 'approach')).toMatchObject({
      placement: null,
      reason: expect.stringMatching(reason),
    });
  });
});

test.each(['departure', 'arrival'])(
  'a %s shows no position, even with georeferencing in its PDF',
  async (category) => {
    expect((await render(approachPage(), category)).placement).toBeNull();
  },
);

describe('a diagram', () => {
  test.each([false, true])(
    'each runway end is on its threshold (sideways: %s)',
    async (sideways) => {
      const { placement } = await render(diagramPage({ sideways }), 'diagram');
      for (const end of RUNWAY_ENDS)
        expect(missPt(placement, end, onPaper(end, DIAGRAM_SCALE, sideways))).toBeLessThan(0.1);
      expect(isOnPlanView(placement, { x: 190, y: 300 })).toBe(true);
      const inMagnifiedCircle = { x: 80, y: 594 - 110 };
      expect(isOnPlanView(placement, inMagnifiedCircle)).toBe(false);
    },
  );

  const [first, last] = RUNWAY_ENDS;
  const extended = {
    lat: last.lat + (last.lat - first.lat) / 30,
    lon: last.lon + (last.lon - first.lon) / 30,
  };
  test.each([
    ['no grid', { grid: false }, RUNWAY_ENDS],
    ['a runway since extended by 60 m', {}, [first, extended]],
    [
      'a like runway 200 m away',
      {},
      RUNWAY_ENDS.map(({ lat, lon }) => ({ lat: lat + 0.0018, lon })),
    ],
    ["runways as small as an approach's sketch", { scale: 18 }, RUNWAY_ENDS],
    ['no survey', {}, [null, null]],
  ])('with %s shows no position', async (_, drawing, ends) => {
    expect(await render(diagramPage(drawing), 'diagram', ends)).toMatchObject({
      placement: null,
      reason: expect.stringContaining('AUN'),
    });
  });
});

describe('a page image', () => {
  test('is refused when the drawing inside its PDF is damaged', async () => {
    const pdf = await pdfOf(diagramPage());
    pdf[pdf.indexOf('stream') + 100] ^= 0xff;
    await expect(renderPdf({ pdf, category: 'other' })).rejects.toThrow('it is damaged');
  });

  test.each([5, 40])('is 300 dpi and keeps each of %i tints', async (count) => {
    const tints = Array.from({ length: count }, (_, index) => [
      250 - 5 * index,
      (index * 67) % 256,
      (index * 29) % 256,
    ]);
    const { png } = await render(
      (page) =>
        tints.forEach((tint, index) =>
          page.drawRectangle({
            x: 0,
            y: 582 - 12 * index,
            width: 388,
            height: 12,
            color: rgb(...tint.map((level) => level / 255)),
          }),
        ),
      'other',
    );
    const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
    const colorAt = (x, y) => [...data.subarray(3 * (y * 1614 + x)).subarray(0, 3)];
    expect(info).toMatchObject({ width: 1614, height: 2475 });
    for (const x of [0, 1613])
      expect(tints.map((_, index) => colorAt(x, 25 + 50 * index))).toEqual(tints);
    expect(colorAt(800, 2400)).toEqual([255, 255, 255]);
  });

  test('has a revision that follows the drawing and not the dates in the margin', async () => {
    const revisionOf = async (words, margin) =>
      (await render(textPage(words, margin), 'other')).revision;
    const before = await revisionOf('Climb to 3000', 'JAN');
    expect(await revisionOf('Climb to 3000', 'FEB')).toBe(before);
    expect(await revisionOf('Climb to 3100', 'JAN')).not.toBe(before);
  });
});
