import { createActivePointService } from '@/services/activePoint/activePointService';
import { courseStart, timeToGo } from '@/services/activePoint/course';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { createToastService } from '@/services/toasts/toastService';
import { DASH } from '@/utils/format';
import { fakeHandset, fixAt, manualClock, memoryKeyValues } from '../../support/fakePorts';

const SUS = { lat: 38.66, lon: -90.65, label: 'SUS', waypoint: { kind: 'airport', ident: 'SUS' } };
const LAKE = { lat: 39, lon: -91, label: null, waypoint: null };

function launch(keyValues = memoryKeyValues(), clock = manualClock()) {
  const ownship = createOwnshipService({ clock, handset: fakeHandset() });
  const toasts = createToastService({ clock });
  const { set, store } = createActivePointService({ keyValues, clock, ownship, toasts });
  const undo = () => toasts.store.getState().toast.action.onPress();
  return {
    clock,
    ownship,
    set,
    undo,
    course: store.getState,
    restart: () => launch(keyValues, clock),
  };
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

test.each([0, 110])(
  'a course set three days ago starts again from the airplane, at %s kt',
  (groundSpeedKt) => {
    const app = launch();
    app.ownship.report('internal', fixAt(38, -90));
    app.set(SUS);
    app.clock.setWall('2027-01-10T18:00:00Z');
    const again = app.restart();
    again.ownship.report('internal', fixAt(40, -88, { groundSpeedKt }));
    expect(again.course()).toMatchObject({ point: SUS, origin: { lat: 40, lon: -88 } });
  },
);

test('a course that is being flown holds for hours, through a wrong clock and a restart', () => {
  const app = launch();
  const flying = (minute) => fixAt(33 + minute / 30, -90, { groundSpeedKt: 120 });
  app.ownship.report('internal', flying(0));
  app.set(SUS);
  for (let second = 3; second <= 7200; second += 3) {
    app.clock.advance(3000);
    if (second === 3600) app.clock.setWall('2027-01-08T19:00:00Z');
    app.ownship.report('internal', flying(second / 60));
  }
  const again = app.restart();
  again.ownship.report('internal', flying(121));
  expect(again.course().origin).toMatchObject({ lat: 33 });
});

test.each([
  [0, '30 min'],
  [320, '30 min'],
  [100, DASH],
  [180, DASH],
  [null, '30 min'],
])('60 nm south of the point at 120 kt on track %s, time to go is %s', (trackDeg, shown) => {
  expect(timeToGo(fixAt(38, -91, { groundSpeedKt: 120, trackDeg }), LAKE)).toBe(shown);
});
