import Sqlite from 'better-sqlite3';
import { createStore } from 'zustand/vanilla';
import { createAirwayService } from '@/services/airways/airwayService';
import { createMapService } from '@/services/map/mapService';
import { createRouteReader } from '@/services/routeReader/routeReader';
import { createSavedRoutes } from '@/services/savedRoutes/savedRoutes';
import { airwayRow } from '../../../backend/pipeline/airways/rows';
import { airwaysPart } from '../../../backend/pipeline/database/parts/routes';
import { SCHEMA } from '../../../backend/pipeline/database/schema';
import { settle } from '../../support/fakePorts';
import { routeRig } from '../../support/routeRig';

const FIXES = { ALPHA: 40, BRAVO: 40.5, COCOA: 40.7, DELTA: 41 };
const TYPED = 'alpha..v1 delta';

/** With V1 through these fixes. With none it has only the tables of release 1.0. */
function edition(airway?: string) {
  const file = new Sqlite(':memory:').exec(SCHEMA);
  for (const [ident, lat] of Object.entries(FIXES)) {
    file
      .prepare("INSERT INTO waypoints (band, lon, ident, lat, kind) VALUES (0, -93, ?, ?, 'fix')")
      .run(ident, lat);
  }
  if (airway) {
    const points = airway.split(' ').map((ident) => ({
      ident,
      lat: FIXES[ident],
      lon: -93,
      onward: 'open',
      meaFt: 3000,
      reverseMeaFt: 3000,
    }));
    file
      .exec(airwaysPart.schema)
      .prepare('INSERT INTO airways VALUES (1, @name, @west, @south, @east, @north, @points)')
      .run(airwayRow({ name: 'V1', points }));
  }
  return { file, id: `edition ${edition.count++}` };
}
edition.count = 0;

function phoneWith(first, keyValues?) {
  const rig = routeRig({ keyValues });
  const store = createStore(() => ({ edition: first }));
  const query = async (sql, values = []) => store.getState().edition.file.prepare(sql).all(values);
  const database = { store, read: (work) => work(query) };
  const routeReader = createRouteReader({ ...rig, database, map: createMapService(rig) });
  const savedRoutes = createSavedRoutes({ ...rig, database, routeReader });
  const install = (next) => (store.setState({ edition: next }), settle());
  const flown = () => rig.route.store.getState().route;
  return { ...rig, database, routeReader, savedRoutes, install, flown };
}

async function flying() {
  const phone = phoneWith(edition('ALPHA BRAVO DELTA'));
  phone.route.fly((await phone.routeReader.read(TYPED)).route);
  phone.savedRoutes.save(phone.flown());
  return phone;
}

test('a route that reads the same against a new database says nothing', async () => {
  const phone = await flying();
  const next = edition('ALPHA BRAVO DELTA');
  await phone.install(next);
  expect([phone.savedRoutes.outdated.getState().rereading, phone.flown().databaseId]).toEqual([
    null,
    next.id,
  ]);
});

test('a changed route is told, also after a restart, and flown only once the pilot takes it', async () => {
  const { keyValues } = await flying();
  const phone = phoneWith(edition('ALPHA COCOA DELTA'), keyValues);
  await settle();
  const { change, route } = phone.savedRoutes.outdated.getState().rereading;
  expect([change, phone.flown().points[1].label]).toEqual([
    'Now passes COCOA. No longer passes BRAVO.',
    'BRAVO',
  ]);
  phone.route.fly(route);
  await settle();
  expect([phone.savedRoutes.outdated.getState().rereading, phone.flown().points[1].label]).toEqual([
    null,
    'COCOA',
  ]);
});

test('a saved route keeps its text as typed, and says why it no longer reads', async () => {
  const phone = await flying();
  await phone.install(edition('ALPHA BRAVO'));
  const [saved] = phone.savedRoutes.store.getState().routes;
  expect(saved.text).toBe(TYPED);
  expect(await phone.savedRoutes.reread(saved)).toEqual({
    route: null,
    change: 'DELTA: Not on V1.',
  });
});

test('a leg that an edit takes off its airway loses the airway and its MEA', async () => {
  const phone = phoneWith(edition('ALPHA BRAVO COCOA DELTA'));
  phone.route.fly((await phone.routeReader.read(TYPED)).route);
  phone.route.remove(2);
  expect(phone.flown().text).toBe('ALPHA V1 BRAVO DELTA');
  expect(phone.flown().points.map(({ meaFt }) => meaFt)).toEqual([undefined, 3000, undefined]);
});

test('a database of release 1.0 reads points, and says what it lacks', async () => {
  const phone = phoneWith(edition());
  const problemOf = async (text) => (await phone.routeReader.read(text)).problem;
  expect(await problemOf('ALPHA DELTA')).toBeNull();
  expect(await problemOf(TYPED)).toMatch(/V1: This database has no airways/);
  expect(await problemOf('ALPHA SUMMA2 DELTA')).toMatch(/has no departures or arrivals/);
  const airways = createAirwayService(phone);
  expect(await airways.within({ west: -94, south: 39, east: -92, north: 42 })).toBeNull();
  expect(await airways.preferredRoutes('BFI', 'PDX')).toBeNull();
});
