import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { createChartReader } from '@/services/aeronautical/chartReader';
import { tileBox } from '@/services/charts/wantedTiles';
import { createServices } from '@/services/createServices';
import { stationReport } from '@/services/weather/selectors';
import { nodePorts } from '../../../dev/node/phone';
import { fakeNetwork, manualClock, settle } from '../../support/fakePorts';
import { describeOnRealData, realData } from '../../support/realData';

const released = (...path) => realData('../released/1', ...path);
const BFI = { ident: 'BFI', faaId: 'BFI', state: 'WA', lat: 47.53, lon: -122.302 };
const ILS = 'ILS OR LOC RWY 14R';

/** A phone with no network, as release 1.0 left it but for `damage`. */
function phoneOfRelease1(damage = (values) => values) {
  const ports = nodePorts({
    clock: manualClock('2027-01-08T03:10:00Z'),
    network: fakeNetwork({ online: false, metered: false }),
  });
  const values = damage(JSON.parse(readFileSync(released('key-values.json'), 'utf8')));
  for (const key in values) ports.keyValues.set(key, values[key]);
  for (const name of readdirSync(released('packages'))) {
    copyFileSync(released('packages', name), join(ports.folder, name));
  }
  return ports;
}

async function launch(ports) {
  const app = createServices(ports);
  await app.packages.checkStorage();
  await settle();
  return app;
}

describeOnRealData('what release 1.0 stored', () => {
  describe.each([1, 2])('on launch %d', (launches) => {
    let ports, app;
    beforeAll(async () => {
      ports = phoneOfRelease1();
      for (let count = 0; count < launches; count++) app = await launch(ports);
    });
    afterAll(() => ports.remove());

    test('the settings, the receiver, the active point and the recent search are as left', () => {
      expect(app.settings.store.getState()).toMatchObject({
        distanceUnit: 'sm',
        noticeAcceptedAt: '2027-01-08T03:06:19.776Z',
      });
      expect(app.devices.store.getState().adsb.enabled).toBe(true);
      expect(app.activePoint.store.getState().point.label).toBe('BFI');
      expect(app.search.recents.getState().results).toMatchObject([{ point: { label: 'BFI' } }]);
    });

    test('the database, the sectional and the terrain are read', async () => {
      const { packages } = app.packages.inUse.getState();
      expect(packages).toHaveLength(5);
      const { runways } = await app.airports.details('BFI');
      expect(runways.map(({ lengthFt }) => lengthFt)).toContain(10_007);
      expect((await app.search.find('boeing field')).results[0].point.label).toBe('BFI');
      const sectional = packages.find(({ kind }) => kind === 'sectional');
      const tile = await app.charts.readTile(sectional, { z: 9, x: 82, y: 178 });
      expect((await sharp(tile).metadata()).width).toBe(512);
      expect(Math.abs((await app.terrain.elevationFt(BFI)) - 21)).toBeLessThan(30);
    });

    test('the Aeronautical layer has the airports, runways and navaids, and no airspace', async () => {
      const onFailure = jest.fn();
      const reader = createChartReader(app, { hasDatabase: true, showsAirways: true, onFailure });
      const seattle = tileBox({ z: 8, x: 41, y: 89 });
      const { volumes, legs, runways, navaids } = await reader.named(seattle, 11);
      expect((await reader.fields(seattle, 11)).map(({ ident }) => ident)).toContain('BFI');
      expect(runways.map(({ ends }) => ends[0].id)).toContain('14R');
      expect(navaids.map(({ ident }) => ident)).toContain('SEA');
      expect([volumes, legs, onFailure.mock.calls]).toEqual([[], [], []]);
      expect(app.airspace.store.getState().status).toBe('absent');
    });

    test('the ILS is open and pinned, and it and the diagram are drawn', async () => {
      expect(app.plates.arrangement.getState()).toMatchObject({
        open: { name: ILS },
        pins: [{ name: ILS }],
      });
      const { plates } = await app.plateLibrary.platesOf(BFI);
      expect(plates.map(({ name }) => name).sort()).toEqual(['AIRPORT DIAGRAM', ILS]);
      for (const plate of plates) {
        const { height } = await sharp(await app.plateLibrary.pageImage(plate, 0)).metadata();
        expect(height).toBeGreaterThan(2000);
      }
      const notes = app.plates.notes.on(
        plates.find(({ name }) => name === ILS),
        0,
      );
      expect(notes.drawing.store.getState().strokes).toHaveLength(1);
      expect(notes.predateThePage()).toBe(false);
    });

    test('the ink is on the sectional', () => {
      const { strokes } = app.drawings.onChart('sectional').store.getState();
      expect(strokes).toMatchObject([{ pen: 'red' }, { pen: 'red' }]);
    });

    test('the reports and the TFRs are held', () => {
      const reports = app.weather.reportStore.getState();
      expect(reports.size).toBe(51);
      expect(stationReport(reports, 'K0S9', 'metar').raw).toContain('021935Z');
      expect(app.weather.tfrStore.getState().tfrs).toHaveLength(15);
    });

    test('nothing was set aside as unreadable', () => {
      expect(ports.keyValues.keys().filter((key) => key.startsWith('unreadable.'))).toEqual([]);
    });
  });

  test('with one of five pins damaged, the other four and the open plate are kept', async () => {
    const ports = phoneOfRelease1((values) => {
      const stored = JSON.parse(values['plates.binder']);
      stored.value.pins = ['A', 'B', null, 'D', 'E'].map((name) => ({
        ...stored.value.open,
        name,
      }));
      return { ...values, 'plates.binder': JSON.stringify(stored) };
    });
    const { open, pins } = (await launch(ports)).plates.arrangement.getState();
    ports.remove();
    expect([open, ...pins].map(({ name }) => name)).toEqual([ILS, 'A', 'B', 'D', 'E']);
  });
});
