import { chartFigures } from '@/services/aeronautical/chartFigures';
import { createChartReader } from '@/services/aeronautical/chartReader';
import { sectorsIn } from '@/services/aeronautical/sectors';
import { stackOf } from '@/services/airspace/stack';
import { limitsWords } from '@/services/airspace/words';
import { growBox } from '@/utils/boxes';
import { distanceNm } from '@/utils/geodesy';
import { mercator, scaleAtZoom } from '@/utils/mercator';
import { openPhone } from '../../../dev/node/phone';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';

const round = (lat, lon, zoom) =>
  growBox({ ...mercator.toPlane({ lat, lon }), width: 0, height: 0 }, 600 / scaleAtZoom(zoom));

describeOnRealData('the Aeronautical layer on the nationwide database', () => {
  let phone, reader;
  const onFailure = jest.fn();
  beforeAll(async () => {
    phone = await openPhone({ packagesDir: await nationwideDatabase() });
    reader = createChartReader(phone, { hasDatabase: true, showsAirways: true, onFailure });
  }, 300_000);
  afterEach(() => expect(onFailure).not.toHaveBeenCalled());
  afterAll(() => phone.remove());

  async function sectorsRound(lat, lon, zoom) {
    const box = round(lat, lon, zoom);
    const { volumes } = await reader.named(box, zoom);
    return sectorsIn(volumes, box, scaleAtZoom(zoom));
  }

  test.each([
    ['Seattle', 47.45, -122.31, 9],
    ['St. Louis', 38.75, -90.37, 8.25],
    ['Los Angeles', 33.95, -118.25, 9.5],
    ['San Diego', 32.73, -117.19, 11],
    ['Fallon', 39.4, -118.3, 7.5],
  ])('round %s, heights stand only where a long-press gives the same', async (_, ...view) => {
    const sectors = await sectorsRound(...view);
    expect(sectors.length).toBeGreaterThan(5);
    for (const { shelves, spots } of sectors) {
      for (const spot of spots) {
        const over = await phone.airspace.at(mercator.toGround(spot));
        const own = over.filter(({ airspaceKey }) => airspaceKey === shelves[0].airspaceKey);
        expect(shelves.map(limitsWords)).toEqual(stackOf(own).map(limitsWords));
      }
    }
  });

  test('the St. Louis Class B has the floors that its sectional prints', async () => {
    const figures = (await sectorsRound(38.75, -90.37, 8.75))
      .filter(({ shelves }) => shelves[0].kind === 'classB')
      .map(({ shelves }) => chartFigures(shelves).flat().join('/'));
    const floors = [17, 20, 25, 30, 35, 45, 50, 'SFC'];
    expect([...new Set(figures)].sort()).toEqual(floors.map((floor) => `80/${floor}`));
    // One wing lies north-west and one south-east.
    expect(figures.filter((pair) => pair === '80/45')).toHaveLength(2);
  });

  test('airports appear in order of importance', async () => {
    const identsAt = async (zoom) =>
      (await reader.fields(round(47.6, -122.2, zoom), zoom)).map(({ ident }) => ident);
    const country = await identsAt(2);
    expect(country.length).toBeLessThan(45);
    expect(country).toEqual(expect.arrayContaining(['SEA', 'LAX', 'ORD', 'ATL', 'JFK', 'HNL']));
    expect(await identsAt(5)).not.toContain('S43');
    expect(await identsAt(7)).toContain('S43');
  });

  test('runways have their published length', async () => {
    const { runways } = await reader.lines(round(47.449, -122.311, 13), 13);
    const { ends, surface } = runways.find((runway) => runway.ends[0].id === '16L');
    const feet = distanceNm(...ends.map(mercator.toGround)) * 6076.12;
    expect([ends[1].id, surface]).toEqual(['34R', 'paved']);
    expect(Math.abs(feet - 11_901)).toBeLessThan(30);
  });

  test('the Seattle VORTAC and its airways are there', async () => {
    const { navaids, legs } = await reader.named(round(47.45, -122.31, 9), 9);
    expect(navaids).toContainEqual(expect.objectContaining({ ident: 'SEA', frequency: 116.8 }));
    expect(legs.flatMap(({ names }) => names)).toEqual(expect.arrayContaining(['V2', 'V23']));
  });
});
