import fc from 'fast-check';
import { pathAhead } from '@/services/route/wayAhead';
import { pointAt, routeOf, routeRig } from '../../support/routeRig';

const [KAAA, BEND, TURN, KZZZ] = [
  pointAt('KAAA', 0, 0),
  pointAt('BEND', 0, 30),
  pointAt('TURN', 30, 30),
  pointAt('KZZZ', 30, 60),
];
const ZIGZAG = routeOf(KAAA, BEND, TURN, KZZZ);
const at = (east, north) => pointAt('', east, north);
const place = ({ lat, lon }) => ({ lat, lon });

function departing(route = ZIGZAG) {
  const rig = routeRig();
  rig.park(route.points[0]);
  rig.route.fly(route);
  return rig;
}
const textOf = (rig) => rig.route.store.getState().route?.text;
const legOf = (rig) => rig.activePoint.store.getState().leg;

describe('legs advance', () => {
  test('in order, and stop at the end', () => {
    const rig = departing();
    rig.flyThrough(KAAA, BEND, TURN, KZZZ, at(30, 65));
    expect(rig.flownTo).toEqual(['BEND', 'TURN', 'KZZZ']);
  });

  test('a turn radius before a right angle: 0.64 nm at 120 kt', () => {
    const rig = departing();
    rig.flyThrough(KAAA, at(0, 29.3));
    expect(rig.nextName()).toBe('BEND');
    rig.flyThrough(at(0, 29.3), at(0, 29.4));
    expect(legOf(rig)).toMatchObject({ from: place(BEND), to: place(TURN) });
  });

  test('when a corner is cut so early that its point never comes abeam', () => {
    const rig = departing();
    rig.flyThrough(KAAA, at(0, 15), at(20, 25));
    expect(rig.flownTo).toEqual(['BEND', 'TURN']);
  });

  test('to the leg on which the route is joined', () => {
    const rig = routeRig();
    rig.flyThrough(at(10, 31), at(11, 31));
    rig.route.fly(ZIGZAG);
    expect(rig.flownTo).toEqual(['TURN']);
  });

  test('out and back, though the downwind departure points home', () => {
    const rig = departing(routeOf(KAAA, BEND, KAAA));
    rig.flyThrough(KAAA, at(0, 2), at(1, 2), at(1, -1), at(0, 10));
    expect(rig.flownTo).toEqual(['BEND']);
    rig.flyThrough(at(0, 10), at(0, 27), at(0, 20));
    expect(rig.flownTo).toEqual(['BEND', 'KAAA']);
  });

  test('and go back to a point that was not truly passed', () => {
    const rig = departing(routeOf(KAAA, BEND, KAAA));
    rig.flyThrough(KAAA, at(0, 15), at(0, 12), at(0, 20));
    expect(rig.flownTo).toEqual(['BEND', 'KAAA', 'BEND']);
  });

  test('through every point of any route, also across 180°', () => {
    const step = fc.record({
      east: fc.integer({ min: -20, max: 20 }),
      north: fc.integer({ min: 3, max: 9 }),
    });
    fc.assert(
      fc.property(
        fc.array(step, { minLength: 2, maxLength: 6 }),
        fc.integer({ min: -60, max: 70 }),
        (steps, lat) => {
          let north = 0;
          const points = steps.map((next, index) =>
            pointAt(`K${index}`, next.east, (north += next.north), { lat, lon: 180 }),
          );
          const rig = departing(routeOf(...points));
          rig.flyThrough(...points);
          expect(rig.flownTo).toEqual(points.slice(1).map(({ label }) => label));
        },
      ),
      { seed: 19, numRuns: 40 },
    );
  });

  test('from the start again once parked there', () => {
    const rig = departing();
    rig.flyThrough(KAAA, BEND, at(9, 30));
    rig.park(KAAA);
    expect(rig.nextName()).toBe('BEND');
  });

  test('on landing at a stop, even one at the airport that was left', () => {
    const rig = departing(routeOf(KAAA, BEND, KAAA, KZZZ));
    rig.flyThrough(KAAA, BEND, at(0, 1));
    rig.park(at(0, 0.9));
    rig.park(at(0, 0.8));
    expect(rig.flownTo).toEqual(['BEND', 'KAAA', 'KZZZ']);
  });

  test('no longer if the stored route is damaged, which leaves a plain active point', () => {
    const { keyValues } = departing();
    keyValues.set('route', '{"version":1,"val');
    const rig = routeRig({ keyValues });
    expect([rig.nextName(), legOf(rig)]).toEqual(['BEND', undefined]);
  });

  test('after a restart half-way', () => {
    const first = departing();
    first.flyThrough(KAAA, BEND, at(9, 30));
    const rig = routeRig({ keyValues: first.keyValues });
    expect(rig.nextName()).toBe('TURN');
    rig.flyThrough(at(12, 30), TURN, at(30, 35));
    expect(rig.nextName()).toBe('KZZZ');
  });
});

describe('the pilot', () => {
  test('keeps a picked leg, even one that lies behind, until it is flown', () => {
    const rig = departing();
    rig.flyThrough(KAAA, BEND, at(5, 31));
    rig.route.flyLeg(1);
    rig.flyThrough(at(5, 31), at(12, 31), at(0, 20));
    expect(rig.nextName()).toBe('BEND');
    rig.flyThrough(at(0, 20), BEND);
    expect(rig.nextName()).toBe('TURN');
  });

  test('goes direct to a point of the route from anywhere in the app, and on from there', () => {
    const rig = departing();
    rig.flyThrough(KAAA, at(0, 10));
    rig.activePoint.set(TURN);
    expect(legOf(rig).from).toBeNull();
    rig.flyThrough(at(0, 10), at(0, 13), TURN, at(30, 35));
    expect(rig.flownTo).toEqual(['BEND', 'TURN', 'KZZZ']);
  });

  test('adds a point on the way of a direct leg, and goes there first', () => {
    const rig = departing();
    rig.route.flyFromHere(routeOf(KZZZ));
    rig.route.insert(BEND);
    expect([textOf(rig), rig.nextName()]).toEqual(['BEND KZZZ', 'BEND']);
  });

  test('diverts, which changes the destination, and resumes', () => {
    const rig = departing();
    rig.flyThrough(KAAA, BEND, at(5, 30));
    rig.activePoint.set(pointAt('KALT', -20, 50));
    rig.flyThrough(at(5, 30), at(40, 30));
    expect(rig.wayAhead.getState().destination.label).toBe('KALT');
    rig.route.resume();
    expect([rig.nextName(), rig.wayAhead.getState().destination.label]).toEqual(['TURN', 'KZZZ']);
  });

  test.each([
    ['insert', [pointAt('NEW', 15, 32)], 'KAAA BEND NEW TURN KZZZ', 'NEW'],
    ['insert', [pointAt('NEW', 30, 80)], 'KAAA BEND TURN KZZZ NEW', 'TURN'],
    ['insert', [pointAt('NEW', 5, 5), 1], 'KAAA NEW BEND TURN KZZZ', 'TURN'],
    ['remove', [2], 'KAAA BEND KZZZ', 'KZZZ'],
    ['remove', [1], 'KAAA TURN KZZZ', 'TURN'],
    ['move', [3, 2], 'KAAA BEND KZZZ TURN', 'KZZZ'],
    ['reverse', [], 'KZZZ TURN BEND KAAA', 'BEND'],
    ['goDirect', [3], ZIGZAG.text, 'KZZZ'],
    ['clear', [], undefined, null],
  ])('may %s in flight, and undo it', (verb, args, text, next) => {
    const rig = departing();
    rig.flyThrough(KAAA, BEND, at(9, 30));
    const before = [rig.route.store.getState(), rig.activePoint.store.getState()];
    rig.route[verb](...args);
    expect([textOf(rig), rig.nextName()]).toEqual([text, next]);
    rig.toasts.store.getState().toast.action.onPress();
    expect([rig.route.store.getState(), rig.activePoint.store.getState()]).toEqual(before);
  });
});

test('the way ahead runs from the first point until takeoff, and then from the airplane', () => {
  const rig = departing();
  const here = place(at(0, 9));
  expect(pathAhead(rig.wayAhead.getState(), here)).toEqual(ZIGZAG.points.map(place));
  rig.flyThrough(KAAA, here);
  expect(pathAhead(rig.wayAhead.getState(), here)).toEqual([here, BEND, TURN, KZZZ].map(place));
});

describe('an approach', () => {
  const ILS = { name: 'ILS 36', plateId: 'ils', airport: KZZZ };
  const [IAF, MAP, CLIMB, HOLD] = [
    pointAt('IAF', 30, 45),
    { ...pointAt('MAP', 30, 59), shape: [place(at(33, 50)), place(at(30, 53))], waits: true },
    { ...pointAt('CLIMB', 30, 62), endsAtAltitudeFt: 4000 },
    { ...pointAt('HOLD', 40, 70), path: 'direct' },
  ];

  test('is flown bend by bend, waits at the missed approach point, and climbs before it turns', () => {
    const rig = departing();
    rig.route.loadApproach(ILS, [IAF, MAP, CLIMB, HOLD]);
    rig.flyThrough(KAAA, BEND, TURN, IAF, at(33, 50), at(32, 51));
    expect(legOf(rig)).toMatchObject({ from: MAP.shape[0], to: MAP.shape[1], isApproach: true });
    rig.flyThrough(at(32, 51), at(30, 53), at(30, 61));
    expect([rig.nextName(), rig.wayAhead.getState().destination.label]).toEqual(['MAP', 'KZZZ']);
    rig.route.flyLeg(5);
    rig.flyThrough(at(30, 61), at(30, 64));
    expect(rig.nextName()).toBe('CLIMB');
    rig.report(at(30, 65), 120, 0, 4000);
    expect(legOf(rig)).toMatchObject({ from: null, to: place(HOLD) });
  });

  test('outlasts an edit before it, but not a change of destination', () => {
    const rig = departing();
    rig.route.loadApproach(ILS, [IAF, MAP]);
    const names = () => rig.route.store.getState().route.points.map(({ label }) => label);
    rig.route.remove(1);
    expect([names(), textOf(rig)]).toEqual([['KAAA', 'TURN', 'IAF', 'MAP'], 'KAAA TURN KZZZ']);
    rig.route.remove(2);
    expect(names()).toEqual(['KAAA', 'TURN']);
  });
});

describe('the autopilot', () => {
  function steering() {
    const rig = departing();
    rig.devices.store.setState(({ autopilot }) => ({ autopilot: { ...autopilot, enabled: true } }));
    const asked = [rig.autopilot.store.getState().proposed.label];
    rig.autopilot.acceptProposed();
    rig.autopilot.store.subscribe(({ proposed }) => proposed && asked.push(proposed.label));
    return { ...rig, asked, steeredTo: () => rig.autopilot.store.getState().steeringTo?.label };
  }

  test('asks once for a route, and not for a turn or an edit further on', () => {
    const rig = steering();
    rig.flyThrough(KAAA, BEND, at(5, 30));
    rig.route.insert(pointAt('NEW', 32, 45));
    rig.flyThrough(at(5, 30), TURN);
    expect([rig.asked, rig.steeredTo()]).toEqual([['BEND'], 'NEW']);
  });

  test('asks again when the line being flown is changed, and holds its course meanwhile', () => {
    const rig = steering();
    rig.flyThrough(KAAA, at(0, 9));
    rig.route.remove(1);
    expect([rig.asked, rig.steeredTo()]).toEqual([['BEND', 'TURN'], 'BEND']);
  });

  test('stops steering where an approach begins', () => {
    const rig = steering();
    rig.route.loadApproach({ name: 'ILS', plateId: 'ils', airport: KZZZ }, [
      pointAt('IAF', 30, 45),
    ]);
    rig.flyThrough(KAAA, BEND, TURN);
    expect([rig.asked, rig.steeredTo()]).toEqual([['BEND'], undefined]);
  });
});
