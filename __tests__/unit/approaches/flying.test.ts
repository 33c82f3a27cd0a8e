import { createStore } from 'zustand/vanilla';
import { autopilotRule } from '@/services/alerts/rules/autopilot';
import { approachStage } from '@/services/approaches/approachStage';
import { entriesOf } from '@/services/approaches/entries';
import { createTimerService } from '@/services/timer/timerService';
import { needlePilot } from '../../support/approachPilot';
import { manualClock } from '../../support/fakePorts';
import { pointAt, routeOf, routeRig } from '../../support/routeRig';
import { angleBetween, between } from '../../support/sphere';

const at = (east, north) => pointAt('', east, north);
const fix = (ident, east, north) => ({ ...at(east, north), ident });

// Northbound to a runway at the origin.
const [FIELD, INTER, FINAL, HOLD] = [
  pointAt('KZZZ', 0, 0.5),
  fix('INTER', 0, -10),
  fix('FINAL', 0, -5),
  fix('HOLD', 8, -2),
];
const APPROACH = {
  transitions: [
    {
      name: 'INTER',
      legs: [{ type: 'HF', fix: INTER, course: 0, turn: 'R', minutes: 1, minFt: 3000 }],
    },
    {
      name: 'FEED',
      legs: [
        { type: 'IF', fix: fix('FEED', 0, 10) },
        { type: 'TF', fix: FINAL, minFt: 4000 },
        { type: 'PI', fix: FINAL, course: 135, turn: 'R', nm: 10, minFt: 2900 },
      ],
    },
  ],
  final: [
    { type: 'IF', fix: INTER, minFt: 2500 },
    { type: 'TF', fix: FINAL, role: 'FAF', minFt: 1600 },
    { type: 'TF', fix: fix('RW36', 0, 0), role: 'MAP', minFt: 50, maxFt: 50, isFlyOver: true },
  ],
  missed: [
    { type: 'CA', course: 0, minFt: 3500 },
    { type: 'DF', fix: HOLD, turn: 'L' },
    { type: 'HM', fix: HOLD, course: 90, turn: 'L', minutes: 1, minFt: 5000 },
  ],
};

const pointsOf = (id) =>
  entriesOf(APPROACH, null)
    .find((entry) => entry.id === id)
    .points();

function loaded(id, rig = routeRig()) {
  rig.route.loadApproach(
    { name: 'VOR RWY 36', plateId: 'vor', cycle: '2611', airport: FIELD },
    pointsOf(id),
  );
  const state = rig.route.store.getState;
  return {
    ...rig,
    stage: () => approachStage(state()),
    next: () => state().route.points[state().progress.next],
  };
}

test.each([
  ['from a fix that a transition starts at', at(0, 10), 'FEED'],
  ['from far out on the final course', at(0, -40), 'STRAIGHT'],
  ['from beside the field, too sharply to go straight in', at(12, -4), 'INTER'],
  ['close to the final course', at(2, -9), 'VECTORS'],
  ['from nowhere known', null, 'VECTORS'],
])('the likeliest way in comes first: %s', (_, from, id) => {
  expect(entriesOf(APPROACH, from)[0].id).toBe(id);
});

test('a procedure turn lies on its side, keeps its own altitude, and skips the fix behind it', () => {
  const points = pointsOf('FEED');
  expect(points.slice(1, 5).map(({ label, altitude }) => [label, altitude?.minFt])).toEqual([
    ['FINAL', 4000],
    ['Proc turn', 2900],
    ['FINAL', 1600],
    ['RW36', undefined],
  ]);
  expect(points[2].shape.slice(1).every(({ lon }) => lon > FINAL.lon)).toBe(true);
});

test('a turn is drawn in its published direction, even the long way round', () => {
  const { shape } = pointsOf('FEED').find(({ path }) => path === 'direct');
  expect(shape.every(({ lon }) => lon < FINAL.lon)).toBe(true);
});

test.each([
  ['as drawn', [at(0, -8), at(1.4, -9.4), at(0.5, -10.3), at(0, -9.8)]],
  ['short', [at(0, -6), at(1, -7), at(0.4, -7.6), at(0, -7.2)]],
  ['long', [at(0, -12), at(1.4, -13.4), at(0.5, -14.3), at(0, -13.8)]],
])('a procedure turn flown %s ends only once it is inbound', (_, turn) => {
  const rig = loaded('FEED');
  rig.flyThrough(at(0, 12), ...turn.slice(0, -1));
  expect(rig.next().altitude.minFt).toBe(2900);
  rig.flyThrough(...turn.slice(-2), at(0, -6));
  expect(rig.next().role).toBe('FAF');
});

test.each([
  [
    'direct',
    [
      at(0, -14),
      INTER,
      at(0.2, -9.5),
      at(1, -9.5),
      at(1.3, -10),
      at(1.3, -12),
      at(0.6, -12.6),
      at(0, -12),
    ],
  ],
  ['teardrop', [at(-2, -6), INTER, at(1.2, -12), at(0.6, -12.6), at(0, -12)]],
  ['parallel', [at(3, -7), INTER, at(-0.3, -10.4), at(-0.3, -12), at(0.4, -12.7), at(1, -12)]],
])('a hold on the way in lasts until the end of a %s entry', (_, entry) => {
  const rig = loaded('INTER');
  rig.flyThrough(...entry);
  expect(rig.next().path).toBe('hold');
  rig.flyThrough(entry.at(-1), INTER, at(0, -9));
  expect(rig.nextName()).toBe('FINAL');
});

test('under vectors the next fix is the first ahead, and a downwind passes none', () => {
  const rig = loaded('VECTORS');
  rig.flyThrough(at(0, 0.2), at(0, 3), at(4, 3), at(4, -7));
  expect([rig.nextName(), rig.stage()]).toEqual(['FINAL', 'initial']);
  rig.flyThrough(at(4, -7), at(4, -13), at(1, -13));
  expect(rig.next()).toMatchObject({ label: 'INTER', altitude: { minFt: 2500 } });
  rig.flyThrough(at(1, -13), at(0, -11), at(0, -4));
  expect([rig.nextName(), rig.stage()]).toEqual(['RW36', 'final']);
});

describe('the missed approach', () => {
  function onFinal() {
    const rig = loaded('VECTORS');
    rig.flyThrough(at(0, -12), at(0, -1));
    return rig;
  }

  test('is neither flown nor counted in the way ahead until it is asked for, even after circling', () => {
    const rig = onFinal();
    rig.flyThrough(at(0, -1), at(0, 2), at(-1, 2), at(-1, -1));
    expect(rig.wayAhead.getState().points.map(({ label }) => label)).toEqual(['RW36']);
    rig.route.missApproach();
    rig.route.missApproach();
    expect([rig.nextName(), rig.stage()]).toEqual(['Climb', 'missed']);
    rig.route.undo();
    expect(rig.stage()).toBe('final');
  });

  test('asked for early, still goes by the missed approach point', () => {
    const rig = onFinal();
    rig.route.missApproach();
    expect([rig.nextName(), rig.stage()]).toEqual(['RW36', 'missed']);
    rig.flyThrough(at(0, -1), at(0, 0.3));
    expect(rig.nextName()).toBe('Climb');
  });

  test('goes direct from where its turn ends, and then round and round its hold', () => {
    const rig = onFinal();
    rig.route.missApproach();
    const fly = needlePilot(rig, at(0, -1), 0, 3000);
    fly(({ point, toGoNm }) => point.label === 'HOLD' && toGoNm < 4);
    const [{ origin }, { fix: here }] = [
      rig.activePoint.store.getState(),
      rig.ownship.store.getState(),
    ];
    expect(angleBetween(between(origin, HOLD).trueDeg, here.trackDeg)).toBeLessThan(2);
    expect(fly(({ toGoNm }) => toGoNm > 4.5, 40)).toBe(false);
  });

  test('waits again on a second try', () => {
    const rig = onFinal();
    rig.route.missApproach();
    rig.route.goDirect(2);
    rig.flyThrough(at(0, -8), at(0, 2));
    expect([rig.nextName(), rig.stage()]).toEqual(['RW36', 'final']);
  });
});

test('the autopilot says that it will stop at a loaded approach, and aloud when it does', () => {
  const rig = routeRig();
  const rule = autopilotRule(rig);
  const told = () => rule.check({ isAirborne: true }).map(({ level, spoken }) => [level, spoken]);
  rig.park(at(0, 40));
  rig.route.fly(routeOf(pointAt('KAAA', 0, 40), pointAt('LAST', 0, 20), FIELD));
  rig.devices.store.setState(({ autopilot }) => ({ autopilot: { ...autopilot, enabled: true } }));
  rig.autopilot.acceptProposed();
  expect(told()).toEqual([]);
  loaded('FEED', rig);
  expect(told()).toEqual([['caution', undefined]]);
  rig.flyThrough(at(0, 40), at(0, 19));
  expect(told()).toEqual([['warning', 'Autopilot steering ended']]);
});

test('the timer counts up, starts again from zero, and stops at a tap or a landing', () => {
  const clock = manualClock();
  const motion = { store: createStore(() => ({ phase: 'taxiing' })) };
  const timer = createTimerService({ clock, motion });
  const after = (ms) => (clock.advance(ms), timer.store.getState().seconds);
  timer.start();
  expect(after(75_400)).toBe(75);
  timer.start();
  expect(after(2000)).toBe(2);
  timer.stop();
  expect(after(2000)).toBeNull();
  timer.start();
  motion.store.setState({ phase: 'airborne' });
  expect(after(2000)).toBe(2);
  motion.store.setState({ phase: 'taxiing' });
  expect(after(2000)).toBeNull();
});
