import { approachCall, fieldCall } from '@/services/airports/calling';
import { radioName } from '@/services/airports/radioName';
import { arrivalFacts } from '@/services/press/arrivalFacts';
import { runScript } from '../../support/commands';
import { nationwideDatabase, openNationwide } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';
import { travel } from '../../support/sphere';

// Expected values are read from the FAA's FRQ and APT_RMK tables of 2026-02-19.
describeOnRealData('an airport’s facts', () => {
  let phone, folder;
  beforeAll(async () => {
    folder = await nationwideDatabase();
    phone = await openNationwide();
  });
  afterAll(() => phone.remove());

  const now = Date.parse('2026-03-01T18:00:00Z');
  const field = (ident) => phone.airports.details(ident);
  const fieldsWhere = async (condition) => {
    const rows = await phone.database.all(
      `SELECT ident FROM airports JOIN directory ON airportId = id WHERE ${condition}`,
    );
    return Promise.all(rows.map(({ ident }) => field(ident)));
  };
  const factsOf = (airport) => arrivalFacts(airport, fieldCall(airport, null, now));

  test.each([
    ['LAX', 10, 133.9, 'NORTH'],
    ['LAX', 170, 120.95, 'SOUTH'],
    ['LAX', null, 120.95, 'SOUTH'],
    ['BOS', 270, 128.8, 'WEST'],
    ['BOS', 80, 132.225, 'EAST'],
    ['DVT', 0, 120.2, '251-069'],
    ['DVT', 180, 118.4, '070-250'],
    // 075° true is 065° magnetic here.
    ['DVT', 75, 120.2, '251-069'],
    ['CHD', 280, 126.1, 'N &W'],
    ['CHD', 100, 133.1, 'S & E'],
    ['TMB', 0, 124.9, '270-090'],
    ['TMB', 180, 118.9, 'initial contact'],
    ['SNA', 0, 126.8, 'initial contact'],
    ['BFI', 0, 120.6, '14R/32L'],
    ['OAK', 90, 127.2, '12/30'],
    ['CYVR', 0, 119.55, 'NORTH'],
  ])('%s from %s° true is called on %s, for %s', async (ident, bearing, mhz, words) => {
    const airport = await field(ident);
    const from = bearing === null ? null : travel(airport, bearing, 8);
    expect(fieldCall(airport, from, now)).toMatchObject({
      mhz,
      qualifier: expect.stringContaining(words),
    });
  });

  test('every tower has a frequency from every side, and never the helicopters’ or a spare', async () => {
    const towered = await fieldsWhere("towerMhz IS NOT NULL AND type = 'airport'");
    const wrong = towered.filter((airport) =>
      [0, 90, 180, 270].some((bearing) => {
        const { type, mhz } = fieldCall(airport, travel(airport, bearing, 8), now);
        const row = airport.frequencies.find((each) => each.type === type && each.mhz === mhz);
        return type !== 'Tower' || /HELI|secondary/.test(row.description);
      }),
    );
    expect(towered.length).toBeGreaterThan(650);
    expect(wrong.map(({ ident }) => ident)).toEqual([]);
  });

  test('the open card lists every tower frequency with its qualifier', async () => {
    const towers = factsOf(await field('BOS')).filter(({ label }) => label === 'Tower');
    expect(towers.map(({ value, remarks }) => `${value} ${remarks}`)).toEqual([
      '128.8 WEST · 24 hours',
      '124.725 HELICOPTERS',
      '132.225 EAST',
    ]);
  });

  test.each([
    ['PDX', 20, 15, 'Portland', 124.35],
    ['PDX', 200, 15, 'Portland', 118.1],
    ['SEA', 200, 20, 'Seattle', 126.5],
    ['PDX', 20, 3, undefined, undefined],
    ['DVT', 20, 15, undefined, undefined],
  ])('%s from %s° at %s nm offers %s Approach on %s', async (ident, bearing, nm, ...offered) => {
    const airport = await field(ident);
    const from = { ...travel(airport, bearing, nm), altitudeFtMsl: 3500 };
    const call = approachCall(airport, from, now);
    expect([call?.station, call?.mhz]).toEqual(offered);
  });

  test('a frequency that only a remark gives is offered, or else the remark is', async () => {
    expect(fieldCall(await field('21XS'), null, now)).toMatchObject({ type: 'CTAF', mhz: 122.8 });
    expect(factsOf(await field('7OH3'))[0].remarks).toEqual(['CTAF: ANNC ON DLZ CTAF.']);
    // Its remark offers two.
    expect(fieldCall(await field('NJ57'), null, now)).toBeNull();
    const remarked = await fieldsWhere(
      `instr(notes, '"frequencies"') AND id NOT IN (SELECT airportId FROM frequencies)`,
    );
    expect(
      remarked.filter((each) => /CTAF|UNICOM|Radio/.test(factsOf(each)[0].label)),
    ).toHaveLength(134);
  });

  test.each([
    ['CXY', null, 'TPA 1500(1153)'],
    ['HHR', null, 'LGT ACFT 1100 (1034)'],
    ['FDK', null, '600 AGL HEL'],
    ['BVS', null, 'ULTRALIGHT TPA 500'],
    ['9G6', null, 'may be MSL or AGL'],
    ['CHD', 2300, 'FIXED WING - 2300 FT MSL'],
    ['CUB', 1000, '1000 FT MSL'],
    ['AWO', 1200, 'ULTRALGTS 542'],
  ])('%s’s pattern altitude is %s, beside "%s"', async (ident, feet, remark) => {
    const { patternAltitudeFtMsl, notes } = await field(ident);
    expect([patternAltitudeFtMsl, notes.pattern.join()]).toEqual([
      feet,
      expect.stringContaining(remark),
    ]);
  });

  test.each([
    ['BOS', 'Boston'],
    ['ORD', "O'Hare"],
    ['BFI', 'Boeing'],
    ['PWT', 'Bremerton'],
    ['BTP', 'Butler'],
    ['S43', 'Harvey Field'],
    ['GAL', 'Galena'],
  ])('%s is %s on the radio', async (ident, name) => {
    expect(radioName(await field(ident))).toBe(name);
  });

  test('npm run ask gives one line for each question, and goes on past a problem', async () => {
    const ask = (words, lines = '') => runScript('dev/tools/ask/cli.ts', words, {}, lines);
    const answersOf = ({ stdout }) =>
      stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    const [airports, places, refused] = await Promise.all([
      ask(['airport', '--packages', folder, '--at', '33.85,-112.08'], 'kdvt\r\nZQZQ\nCEM'),
      ask(['search', '--packages', folder], '91,10\n41.5,-87.3\nksea\n'),
      ask(['search', '--packages', folder, '--at', '91,10']),
    ]);
    expect(answersOf(airports)).toMatchObject([
      { callMhz: 120.2, stationIds: ['KDVT'] },
      { problem: expect.stringContaining('ZQZQ') },
      { stationIds: ['PACE'], patternAltitudeFtMsl: null },
    ]);
    expect(answersOf(places)).toMatchObject([
      { problem: 'Not a valid coordinate' },
      { results: [{ ident: null, lat: 41.5, lon: -87.3 }] },
      { results: expect.arrayContaining([expect.objectContaining({ ident: 'SEA' })]) },
    ]);
    expect(refused).toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining('91,10'),
    });
  });
});
