import { createActivePointService } from '@/services/activePoint/activePointService';
import { courseStart } from '@/services/activePoint/course';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { createToastService } from '@/services/toasts/toastService';
import { fakeHandset, fixAt, manualClock, memoryKeyValues } from '../../support/fakePorts';

const SUS = { lat: 38.66, lon: -90.65, label: 'SUS', waypoint: { kind: 'airport', ident: 'SUS' } };
const LAKE = { lat: 39, lon: -91, label: null, waypoint: null };

function launch(keyValues = memoryKeyValues()) {
  const clock = manualClock();
  const ownship = createOwnshipService({ clock, handset: fakeHandset() });
  const toasts = createToastService({ clock });
  const { set, store } = createActivePointService({ keyValues, ownship, toasts });
  const undo = () => toasts.store.getState().toast.action.onPress();
  return { ownship, set, undo, course: store.getState, restart: () => launch(keyValues) };
}

test('the course runs from where it was set, through flight and a restart', () => {
  const app = launch();
  app.ownship.report('internal', fixAt(38, -90));
  app.set(SUS);
  app.ownship.report('internal', fixAt(38.1, -90));
  const again = app.restart();
  again.ownship.report('internal', fixAt(38.2, -90));
  expect(again.course()).toMatchObject({ point: SUS, origin: { lat: 38, lon: -90 } });
});

test.each([LAKE, null])('Undo brings back the point and its course after setting %j', (next) => {
  const app = launch();
  app.ownship.report('internal', fixAt(38, -90));
  app.set(SUS);
  app.ownship.report('internal', fixAt(38.1, -90));
  app.set(next);
  expect(app.course().point).toEqual(next);
  app.undo();
  expect(app.restart().course()).toMatchObject({ point: SUS, origin: { lat: 38 } });
});

test('with no position, the course starts at the first fix', () => {
  const app = launch();
  app.set(SUS);
  expect(app.course().origin).toBeNull();
  app.ownship.report('internal', fixAt(38, -90));
  expect(app.course().origin).toMatchObject({ lat: 38, lon: -90 });
});

test('a placed position starts the course on the screen only, and only while placed', () => {
  const app = launch();
  const shownStart = () => courseStart(app.course(), app.ownship.store.getState().position);
  app.ownship.report('internal', fixAt(38, -90));
  app.ownship.place({ lat: 45, lon: -100 });
  app.set(SUS);
  expect([shownStart().lat, app.course().origin.lat]).toEqual([45, 38]);
  app.ownship.returnToGps();
  expect(shownStart().lat).toBe(38);
});

test('a course begun in a simulator starts again from the real airplane', () => {
  const app = launch();
  app.ownship.report('sim', fixAt(47, -122));
  app.set(SUS);
  const again = app.restart();
  again.ownship.report('internal', fixAt(38, -90));
  expect(again.course().origin).toMatchObject({ lat: 38, lon: -90 });
});
