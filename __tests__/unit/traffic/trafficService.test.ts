import fc from 'fast-check';
import { heightTag, whereToLook } from '@/services/traffic/trafficWords';
import { deviceRig, trafficAt } from '../../support/deviceRig';
import { fixAt, type FixValues } from '../../support/fakePorts';

// On the equator a minute of arc is a nautical mile both ways.
const at = (eastNm: number, northNm: number, rest = {}) =>
  trafficAt(northNm / 60, 10 + eastNm / 60, rest);

/** Northbound at 120 kt and 3,000 ft. The tests keep the airplane at one spot and move the others. */
function flying(own: FixValues = {}, pressureAltitudeFt: number | null = 3000, icaoAddress = null) {
  const rig = deviceRig();
  function second(...reports) {
    rig.ownship.report('internal', fixAt(0, 10, { groundSpeedKt: 120, ...own }));
    rig.traffic.reportOwn({ icaoAddress, pressureAltitudeFt });
    reports.forEach(rig.traffic.report);
    rig.clock.advance(1000);
    return rig.traffic.store.getState().targets;
  }
  return { ...rig, second };
}

describe('relative altitude', () => {
  test('own GPS 5,300, own pressure 5,000 and a target at 5,200 give +200', () => {
    const [target] = flying({ altitudeFt: 5300 }, 5000).second(at(5, 5, { altitudeFt: 5200 }));
    expect(target.height).toEqual({ aboveFt: 200, approximate: false });
    expect(heightTag(target)).toBe('+02');
  });

  test('with no pressure altitude of our own, the figure is marked approximate', () => {
    const [target] = flying({ altitudeFt: 5300 }, null).second(at(0, 5, { altitudeFt: 5200 }));
    expect(heightTag(target)).toBe('(−01)');
    expect(whereToLook(target, 'sm')).toBe("12 o'clock, 5.8 sm, about 100 below");
  });

  test.each([
    [{ altitudeFt: 3300, climbFpm: 640 }, '+03↑'],
    [{ altitudeFt: 1750, climbFpm: -512 }, '−13↓'],
    [{ altitudeFt: 2975, climbFpm: 448 }, '00'],
    [{ altitudeFt: null }, 'ALT?'],
    [{ airborne: false }, 'GND'],
  ])('%j is tagged %s', (report, tag) => {
    expect(heightTag(flying().second(at(5, 5, report))[0])).toBe(tag);
  });
});

describe('threats', () => {
  test('a head-on target turns amber and then red', () => {
    const { second } = flying();
    const firstAt = {};
    // Closing at 240 kt is a mile in 15 s.
    for (let s = 0; s < 85; s++)
      firstAt[second(at(0, 6 - s / 15, { trackDeg: 180, speedKt: 120 }))[0].threat] ??= 6 - s / 15;
    expect(firstAt).toEqual({
      none: 6,
      caution: expect.closeTo(1.5 + 45 / 15, 0.7),
      danger: expect.closeTo(0.5 + 25 / 15, 0.7),
    });
  });

  test('the call gives the clock position from our track, the distance and the height', () => {
    const crossing = at(0.75, -1.3, { altitudeFt: 3300, trackDeg: 0 });
    const [target] = flying({ trackDeg: 90 }).second(crossing);
    expect([target.threat, whereToLook(target, 'nm')]).toEqual([
      'caution',
      "2 o'clock, 1.5 nm, 300 above",
    ]);
  });

  test.each([
    ['flying away', at(0, -1, { trackDeg: 180 }), 'none'],
    ['1,000 ft above', at(0, 1, { trackDeg: 180, altitudeFt: 4000 }), 'none'],
    ['500 ft above', at(0, 1, { trackDeg: 180, altitudeFt: 3500 }), 'caution'],
    [
      '1,000 ft above and coming down fast',
      at(0, 1.5, { trackDeg: 180, altitudeFt: 4000, climbFpm: -2000 }),
      'danger',
    ],
    ['passing 2 nm abeam', at(2, 1, { trackDeg: 180 }), 'none'],
    ['on the ground', at(0, 0.3, { airborne: false }), 'none'],
    ['head-on with no altitude', at(0, 1, { trackDeg: 180, altitudeFt: null }), 'caution'],
    ['close behind with no known motion', at(0, -1, { trackDeg: null, speedKt: null }), 'caution'],
  ])('a target %s', (_, report, threat) => {
    expect(flying().second(report)[0].threat).toBe(threat);
  });

  test('nothing is a threat while we taxi', () => {
    expect(flying({ groundSpeedKt: 15 }).second(at(0, 0.3, { trackDeg: 180 }))[0].threat).toBe(
      'none',
    );
  });

  test('whatever will hit us within 20 s is red, from any side and at any speed', () => {
    const whole = (min, max) => fc.integer({ min, max });
    const collision = fc.property(
      whole(0, 359),
      whole(0, 500),
      whole(-3000, 3000),
      whole(2, 20),
      (trackDeg, speedKt, climbFpm, seconds) => {
        const [hours, angle] = [seconds / 3600, (trackDeg * Math.PI) / 180];
        const altitudeFt = 3000 - (climbFpm * seconds) / 60;
        const report = at(
          -speedKt * hours * Math.sin(angle),
          (120 - speedKt * Math.cos(angle)) * hours,
          { trackDeg, speedKt, climbFpm, altitudeFt },
        );
        return flying().second(report)[0].threat === 'danger';
      },
    );
    fc.assert(collision, { seed: 7, numRuns: 200 });
  });
});

describe('our own echo', () => {
  const radar = { source: 'radarTrack', callsign: null, speedKt: 118, trackDeg: 4 };

  test('a target with our own address is hidden', () => {
    expect(flying({}, 3000, 'A00001').second(at(0, -0.1, { source: 'tisb' }))).toEqual([]);
  });

  test('a nameless radar track that flies with us is hidden until it leaves us', () => {
    const { second } = flying();
    expect(second(at(0, -0.1, radar))).toEqual([]);
    expect(second(at(0.7, 0, radar))).toHaveLength(1);
  });

  test.each([
    ['has a name', [at(0, -0.1, { speedKt: 120 })]],
    ['is crossing', [at(0, 0.1, { ...radar, trackDeg: 90 })]],
    ['is 400 ft lower', [at(0, 0.1, { ...radar, altitudeFt: 2600 })]],
    ['joined us from elsewhere', [at(2, 0, radar), ...Array(60).fill(at(0.1, 0, radar))]],
  ])('a close target that %s stays in sight', (_, reports) => {
    const { second } = flying();
    for (const report of reports) expect(second(report)).toHaveLength(1);
  });
});

describe('the list', () => {
  test('a target goes 30 s after its last report', () => {
    const { second } = flying();
    second(at(5, 5));
    const counts = Array.from({ length: 29 }, () => second().length);
    expect(counts).toEqual([...Array(28).fill(1), 0]);
  });

  test('ADS-B and TIS-B reports of one address are one target, and a radar track of that number is another', () => {
    const targets = flying().second(
      at(5, 5),
      at(5, 5, { source: 'tisb' }),
      at(9, 9, { source: 'radarTrack' }),
    );
    expect(targets.map(({ report }) => report.source)).toEqual(['tisb', 'radarTrack']);
  });

  test('300 reports a second are published twice a second, and an empty sky not at all', () => {
    const { traffic, clock } = deviceRig();
    const published = jest.fn();
    traffic.store.subscribe(published);
    clock.advance(5000);
    for (let report = 0; report < 3000; report++) {
      traffic.report(at(report % 300, 5, { address: String(report % 300) }));
      if (report % 3 === 2) clock.advance(10);
    }
    expect(published).toHaveBeenCalledTimes(20);
    expect(traffic.store.getState().targets).toHaveLength(300);
  });

  test('past 1,000 targets the furthest are let go', () => {
    const crowd = Array.from({ length: 3000 }, (_, index) =>
      at(300 - index / 10, 0, { address: String(index) }),
    );
    const targets = flying().second(...crowd);
    expect(targets).toHaveLength(1000);
    expect(targets[999].distanceNm).toBeCloseTo(100, 0);
  });

  test('a placed position is not measured from', () => {
    const { ownship, traffic, clock } = deviceRig();
    ownship.place({ lat: 0, lon: 10 });
    traffic.report(at(0, 0.2));
    clock.advance(500);
    expect(traffic.store.getState().targets).toMatchObject([
      { distanceNm: null, height: null, threat: 'none' },
    ]);
  });
});

describe('a target that the pilot has called their own', () => {
  const identity = { address: 'A00001', callsign: 'N1' };

  test('raises no alert from then on, after a restart too', () => {
    const { second, aircraft, keyValues } = flying();
    expect(second(at(0, 0.02))).toMatchObject([{ threat: 'danger' }]);
    aircraft.change({ identity });
    expect(second(at(0, 0.3, { address: 'B00002' }))).toMatchObject([{ id: 'B00002' }]);
    expect(deviceRig({ keyValues }).aircraft.store.getState().identity).toEqual(identity);
  });

  test('is traffic like any other on a day when someone else flies it', () => {
    const { second, aircraft } = flying();
    aircraft.change({ identity });
    second(at(0, 2));
    expect(second(at(0, 0.2))).toMatchObject([{ threat: 'danger' }]);
  });
});

test('a simulator’s traffic is left out while a real GPS gives the position', () => {
  expect(flying().second(at(0, 0.2, { source: 'simulator' }))).toEqual([]);
});
