import { alertRig, straight } from '../../support/alertRig';
import { circuits } from '../../support/circuits';
import { fixAt } from '../../support/fakePorts';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';

const KINDS = ['classAirspace', 'restrictedAirspace', 'moa'];

// At 120 kt, so a mile takes 30 s. Each line's distances are to where its shelves begin.
// Floors of 6,000 at 7.4 nm, 5,000 at 12.0, 3,000 at 16.2 and 1,800 at 20.3, out at 39.1. Top 10,000.
const SEATTLE = { from: { lat: 47.62, lon: -122.9 }, trackDeg: 90 };
// Floors of 5,000 at 15.8 nm, 3,000 at 20.8, 2,000 at 25.9 and the surface at 29.9. Top 8,000.
const ST_LOUIS = { from: { lat: 39.35, lon: -90.37 }, trackDeg: 180 };

/** Level, but for the climbs, each given as its first second, its seconds and its rate. */
const along =
  ({ from, trackDeg }, altitudeFt, ...climbs) =>
  (second) => ({
    ...straight(from, { trackDeg })(second),
    altitudeFt: climbs.reduce(
      (feet, [start, seconds, fpm]) =>
        feet + (fpm * Math.min(seconds, Math.max(0, second - start))) / 60,
      altitudeFt,
    ),
  });

const about = (second) => expect.closeTo(second, -1);

describeOnRealData('airspace alerts', () => {
  let rig;
  beforeAll(async () => {
    rig = await alertRig({ packagesDir: await nationwideDatabase() });
  });
  afterAll(() => rig.remove());
  beforeEach(() => rig.fly(65, () => fixAt(40, -40, { groundSpeedKt: 120 })));

  const raised = () => rig.raised().filter(({ kind }) => KINDS.includes(kind));
  async function fly(seconds, fixAfter, from = 0) {
    const told = await rig.fly(seconds - from, (second) => fixAfter(from + second));
    return told
      .filter(({ kind }) => KINDS.includes(kind))
      .map(({ second, spoken }) => [from + second, spoken]);
  }

  describe.each([
    ['Seattle', SEATTLE, { underS: 480, acrossS: 1200, topFt: 10_000 }],
    ['St. Louis', ST_LOUIS, { underS: 650, acrossS: 1700, topFt: 8000 }],
  ])('at %s', (_, line, { underS, acrossS, topFt }) => {
    test('none come 200 ft under the shelves', async () => {
      expect(await fly(underS, along(line, 2800))).toEqual([]);
    });

    test('none come 200 ft over the top, in bumps and with a coarse altitude', async () => {
      const bumpy = (second) => {
        const bumpFt = 45 * Math.sin(second / 9) + 25 * Math.sin(second / 2.1);
        return along(line, topFt + 200 + 25 * Math.round(bumpFt / 25))(second);
      };
      expect(await fly(acrossS, bumpy)).toEqual([]);
    });
  });

  // NASR's sectors: Seattle 120.1 for 223-301 and 120.4 for 301-340; St. Louis 124.2 to the north.
  test.each([
    [
      'into Seattle',
      along(SEATTLE, 3500),
      366,
      'Class B ahead, 4 miles, floor 3,000. Seattle Approach 120.1',
    ],
    [
      'into St. Louis',
      along(ST_LOUIS, 3500),
      504,
      'Class B ahead, 4 miles, floor 3,000. Saint Louis Approach 124.2',
    ],
    [
      'down onto Seattle',
      along(SEATTLE, 11_500, [400, 300, -500]),
      460,
      'Class B below, top 10,000. Seattle Approach 120.4',
    ],
    [
      'down onto St. Louis',
      along(ST_LOUIS, 9500, [500, 300, -500]),
      560,
      'Class B below, top 8,000. Saint Louis Approach 124.2',
    ],
    [
      'up into St. Louis at 150 ft a minute',
      along(ST_LOUIS, 2000, [300, 500, 150]),
      580,
      'Class B ahead, 4 miles, floor 3,000. Saint Louis Approach 124.2',
    ],
  ])('one comes two minutes before flying %s', async (_, flight, second, words) => {
    expect(await fly(900, flight)).toEqual([[about(second), words]]);
    expect(raised()).toMatchObject([{ message: expect.stringMatching(/^Inside Class B, /) }]);
  });

  test('a climb from just under a shelf is told before it reaches the floor', async () => {
    // Its floor is 5,000 from 11.6 nm on. This climb begins at 400 s and would reach it at 443 s.
    const line = { from: { lat: 48, lon: -122.55 }, trackDeg: 180 };
    expect(await fly(460, along(line, 4500, [400, 60, 700]))).toEqual([
      [about(410), expect.stringMatching(/^Class B above, floor 5,000/)],
    ]);
  });

  test('ducking under each shelf in turn is told of each, unless the first was acknowledged', async () => {
    const flight = along(SEATTLE, 6500, [110, 102, -1000]);
    expect(await fly(450, flight)).toHaveLength(2);

    await rig.fly(65, () => fixAt(40, -40, { groundSpeedKt: 120 }));
    expect(await fly(110, flight)).toHaveLength(1);
    rig.alerts.acknowledge(raised()[0].key);
    expect(await fly(1150, flight, 110)).toEqual([]);
    const back = { from: flight(1150), trackDeg: 270 };
    expect(await fly(60, along(back, 5500))).toHaveLength(1);
  });

  test('on an approach a Class B is spoken as ever, and leaves the plate only once inside', async () => {
    const flight = along(SEATTLE, 3500);
    const course = rig.activePoint.store.getState();
    const onApproach = jest
      .spyOn(rig.activePoint.store, 'getState')
      .mockReturnValue({ ...course, leg: { isApproach: true } });
    expect(await fly(400, flight)).toHaveLength(1);
    expect(raised()).toMatchObject([{ isMapOnly: false }]);
    expect(await fly(600, flight, 400)).toEqual([]);
    expect(raised()).toMatchObject([{ isMapOnly: true }]);
    onApproach.mockRestore();
    expect(await fly(610, flight, 600)).toEqual([]);
    expect(raised()).toMatchObject([{ isMapOnly: false }]);
  });

  test('an unknown altitude counts as inside, and says so', async () => {
    expect(await fly(150, straight(SEATTLE.from, { trackDeg: 90, altitudeFt: null }))).toEqual([
      [about(102), expect.stringContaining('floor 6,000, your altitude unknown')],
    ]);
  });

  test("the IFR switch silences the classes, but not Washington's other areas", async () => {
    rig.settings.change({ classAirspaceAlerts: false });
    const told = await fly(1200, along({ from: { lat: 39.6, lon: -77.04 }, trackDeg: 180 }, 5000));
    rig.settings.change({ classAirspaceAlerts: true });
    expect(told).toEqual([
      [about(312), expect.stringMatching(/^Washington S F R A ahead, 4 miles.*Potomac Approach/)],
      [about(786), expect.stringMatching(/^Washington F R Z ahead/)],
      [about(1137), 'Prohibited area ahead, 4 miles, surface to 18,000'],
    ]);
    expect(raised()[0]).toMatchObject({
      level: 'warning',
      message: expect.stringContaining('P-56'),
    });
  });

  test('a restricted area is spoken, and a MOA is only shown', async () => {
    expect(await fly(700, along({ from: { lat: 46.6, lon: -120.9 }, trackDeg: 90 }, 7500))).toEqual(
      [
        [
          about(663),
          expect.stringMatching(/^Restricted area ahead, 4 miles.*Seattle Center 1\d\d/),
        ],
      ],
    );
    expect(await fly(20, along(ST_LOUIS, 2500))).toEqual([]);
    expect(raised()).toMatchObject([
      { level: 'notice', message: expect.stringMatching(/^Inside Pruitt B MOA, 500 AGL to 3,000/) },
    ]);
  });

  async function lineUp(ident, runwayId, turnsRight = false) {
    const { runways, elevationFt } = await rig.airports.details(ident);
    const { ends } = runways.find(({ ids }) => ids.split('/').includes(runwayId));
    const [near, far] = (ends[0].id === runwayId ? ends : ends.toReversed()).map(
      ({ surveyed }) => surveyed,
    );
    await rig.fly(15, () => fixAt(near.lat, near.lon, { altitudeFt: elevationFt }));
    return circuits(near, far, elevationFt, turnsRight);
  }
  const flyAll = (fixes) => fly(fixes.length, (second) => fixes[second]);

  test.each([
    ['RNT', '16', false],
    ['RNT', '34', true],
    ['SUS', '26L', false],
    ['OKH', '07', false],
  ])(
    'none come in two circuits at %s %s, next door to a Class B or C',
    async (ident, id, isRight) => {
      expect(await flyAll((await lineUp(ident, id, isRight)).pattern)).toEqual([]);
      expect(await flyAll((await lineUp(ident, id, isRight)).pattern)).toEqual([]);
    },
  );

  test('none comes for the Class B that the airplane took off in, until it has left it', async () => {
    const { climbOut } = await lineUp('STL', '30R');
    const out = along({ from: climbOut.at(-1), trackDeg: 0 }, climbOut.at(-1).altitudeFt);
    expect([...(await flyAll(climbOut)), ...(await fly(450, out))]).toEqual([]);
    expect(await fly(200, along({ from: out(450), trackDeg: 180 }, 2400))).toEqual([
      [expect.any(Number), expect.stringMatching(/^Class B ahead, 4 miles, floor 2,000/)],
    ]);
  });

  test('a takeoff in a Class D does not excuse the shelf over it', async () => {
    expect(await flyAll((await lineUp('BFI', '32L')).climbOut)).toEqual([
      [expect.any(Number), expect.stringMatching(/^Class B (above|ahead)/)],
    ]);
  });
});
