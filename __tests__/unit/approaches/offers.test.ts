import { proceduresOnChart } from '@/services/approaches/chartNames';
import { openPhone } from '../../../dev/node/phone';
import { publishSampleDatabase } from '../../../dev/samples/database/maker';
import { readSquawkAirports } from '../../../dev/samples/database/squawkTables';
import { scratchFolder } from '../../support/commands';
import { fixAt, manualClock, settle } from '../../support/fakePorts';

test.each([
  ['ILS OR LOC RWY 14R', [], ['I14R', 'L14R']],
  ['ILS Z OR LOC/DME RWY 4', [], ['I04-Z', 'L04']],
  ['RNAV (GPS) Y RWY 14R', [], ['R14RY']],
  ['RNAV (RNP) Z RWY 27', [], ['H27-Z']],
  ['LOC BC RWY 10', [], ['B10']],
  ['VOR/DME-B', [], ['VDM-B']],
  ['VOR OR TACAN RWY 13', [], ['S13', 'V13', 'D13']],
  ['VOR RWY 13', ['VOR/DME RWY 13'], ['S13', 'V13']],
  ['COPTER RNAV (GPS) 027', [], ['R027']],
  ['ILS RWY 16L (CAT II - III)', [], []],
  ['ILS PRM RWY 28R', [], []],
  ['CONVERGING ILS RWY 17', [], []],
  ['HI-ILS OR LOC RWY 21', [], []],
  ['COPTER ILS OR LOC RWY 6', [], []],
  ['HARBOR VISUAL RWY 14R', [], []],
])('the chart %s, beside %j, may be coded only as %j', (title, others, ids) => {
  expect(proceduresOnChart(title, others).flatMap((procedure) => procedure.ids)).toEqual(ids);
});

describe('on a database of cycle 2611', () => {
  const BFI = { lat: 47.53, lon: -122.302, label: 'BFI', word: 'KBFI', waypoint: null };
  const plate = (name, cycle = '2611') => ({ airportIdent: 'BFI', name, edition: { cycle } });
  const ILS = 'ILS OR LOC RWY 14R';
  let folder, phone;

  beforeAll(async () => {
    const clock = manualClock('2026-11-01T12:00:00Z');
    folder = scratchFolder();
    await publishSampleDatabase(
      folder.path,
      clock.now(),
      readSquawkAirports().filter(({ state }) => state === 'WA'),
    );
    phone = await openPhone({ packagesDir: folder.path, clock });
  }, 60_000);
  afterAll(() => [phone, folder].forEach((each) => each.remove()));

  test('a plate is offered only its own procedures, of its own cycle', async () => {
    const offer = (...facts) => phone.approaches.onPlate(plate(...facts), BFI);
    expect((await offer(ILS)).approaches.map(({ name }) => name)).toEqual([
      'ILS RWY 14R',
      'LOC RWY 14R',
    ]);
    expect(await offer('ILS Z OR LOC Z RWY 14R')).toMatchObject({ lack: 'notCoded' });
    expect(await offer('ILS OR LOC RWY 14L')).toMatchObject({ lack: 'notCoded' });
    expect(await offer(ILS, '2610')).toMatchObject({ lack: 'otherCycle' });
  });

  test('with no database, a plate is not said to be uncoded', async () => {
    const bare = await openPhone({});
    expect(await bare.approaches.onPlate(plate(ILS), BFI)).toMatchObject({ lack: 'notInstalled' });
    bare.remove();
  });

  test('legs loaded in another cycle are kept in flight, and removed once parked', async () => {
    const [ils] = (await phone.approaches.onPlate(plate(ILS), BFI)).approaches;
    phone.approaches.fly(
      { ...ils, cycle: '2610' },
      phone.approaches.entries(ils, BFI)[0],
      'ils',
      BFI,
    );
    async function loadedAt(groundSpeedKt) {
      phone.ownship.report('internal', {
        ...fixAt(47.53, -122.3, { groundSpeedKt }),
        at: phone.clock.now(),
      });
      await settle();
      return phone.route.store.getState().route.approach?.name;
    }
    expect(await loadedAt(120)).toBe('ILS RWY 14R');
    expect(await loadedAt(0)).toBeUndefined();
  });
});
