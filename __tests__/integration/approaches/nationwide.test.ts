import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { proceduresOnChart } from '@/services/approaches/chartNames';
import { entriesOf } from '@/services/approaches/entries';
import { groupBy } from '@/utils/groupBy';
import { unpackLegs } from '@/utils/packedLegs';
import { parseCifp } from '../../../backend/pipeline/approaches/readCifp';
import { readMetafile } from '../../../backend/pipeline/plates/metafile';
import { pageText, readPages } from '../../../backend/pipeline/plates/pdf/pdfium';
import { proceduresOf } from '../../../backend/pipeline/plates/procedures';
import { approach as askApproach } from '../../../dev/tools/ask/approach';
import { needlePilot } from '../../support/approachPilot';
import { openNationwide } from '../../support/nationwide';
import { describeOnRealData, realData } from '../../support/realData';
import { routeRig } from '../../support/routeRig';
import { angleBetween, between, travel } from '../../support/sphere';

describeOnRealData('the coded approaches of cycle 2611', () => {
  let phone, rows, coded;
  beforeAll(async () => {
    phone = await openNationwide();
    rows = await phone.database.all('SELECT * FROM approaches');
    coded = rows
      .filter(({ legs }) => legs)
      .map(({ airport, id, legs }) => ({ airport, id, ...unpackLegs(legs) }));
  }, 300_000);
  afterAll(() => phone.remove());

  const routesOf = ({ transitions, final, missed }) => [
    ...transitions.map(({ legs }) => legs),
    [...final, ...missed],
  ];
  const every = (step, list) => list.filter((_, index) => index % step === 0);

  async function chartsOf(metafile) {
    const byAirport = groupBy(coded, ({ airport }) => airport);
    return (await readMetafile(realData(metafile))).airports.flatMap((airport) => {
      const charts = proceduresOf(airport).filter(({ category }) => category === 'approach');
      const titles = charts.map(({ name }) => name);
      return charts.map((chart) => ({
        ...chart,
        matches: proceduresOnChart(chart.name, titles).flatMap(
          ({ ids }) => byAirport.get(airport.faaId)?.filter(({ id }) => ids.includes(id)) ?? [],
        ),
      }));
    });
  }

  test('all 10,171 are there in under 10 MB, with their own cycle, and only two are refused', async () => {
    expect(rows).toHaveLength(10_171);
    expect(new Set(rows.map(({ airport }) => airport)).size).toBe(3017);
    expect([phone.database.store.getState().edition.cycle, rows[0].cycle]).toEqual([
      '2602',
      '2611',
    ]);
    expect(
      rows.filter(({ legs }) => !legs).map(({ airport, id, problem }) => [airport, id, problem]),
    ).toEqual([
      ['DAF', 'R36', 'it names CMY, which the file lacks'],
      ['OQU', 'V34', 'it has no final approach'],
    ]);
    const [{ bytes }] = await phone.database.all(
      "SELECT sum(pgsize) AS bytes FROM dbstat WHERE name LIKE 'approaches%'",
    );
    expect(bytes).toBeLessThan(10e6);
  });

  test('at least 76% of the charts of cycle 2413 find theirs, and no two charts share one', async () => {
    const charts = await chartsOf('procedures/index/d-tpp_Metafile-2413.xml.gz');
    const matched = charts.filter(({ matches }) => matches.length > 0);
    expect(matched.length / charts.length).toBeGreaterThanOrEqual(0.76);
    const claims = matched.flatMap(({ name, matches }) =>
      matches.map(({ airport, id }) => ({ key: `${airport} ${id}`, name })),
    );
    expect(
      [...groupBy(claims, ({ key }) => key).values()].filter(({ length }) => length > 1),
    ).toEqual([]);
  });

  test('a real plate prints the final approach fix of the procedure that it finds', async () => {
    const charts = await chartsOf('raster/plates/index/d-tpp_Metafile-2203.xml.gz');
    const checked = [];
    for (const { id, pdfs, matches } of charts.filter((chart) => chart.matches.length > 0)) {
      const path = realData('raster/plates/2201', pdfs[0]);
      if (!existsSync(path)) continue;
      const [text] = await readPages(readFileSync(path), pageText);
      const { ident } = matches[0].final.find(({ role }) => role === 'FAF').fix;
      checked.push({ id, ident, isPrinted: text.replace(/\s/g, '').includes(ident) });
    }
    expect(checked).toHaveLength(28);
    // The plates are of 2022, and these two approaches have been redrawn since.
    expect(checked.filter(({ isPrinted }) => !isPrinted).map(({ id }) => id)).toEqual([
      'BFI:approach:RNAV (RNP) Z RWY 14R',
      'BFI:approach:RNAV (GPS) Y RWY 14R',
    ]);
  }, 60_000);

  test('true courses agree with the fixes that they join', () => {
    const errors = coded.flatMap(({ final }) =>
      final.flatMap(({ type, fix, course }, index) =>
        type === 'CF' ? angleBetween(course, between(final[index - 1].fix, fix).trueDeg) : [],
      ),
    );
    expect(errors.filter((error) => error <= 0.7).length / errors.length).toBeGreaterThan(0.94);
  });

  test('arcs keep their radius, and holds lie on the side of their turns, behind their fix', () => {
    const faults = [];
    for (const approach of every(9, coded)) {
      const legs = routesOf(approach).flat();
      const points = entriesOf(approach, null).flatMap((entry) => entry.points());
      for (const point of points.filter(
        ({ path, shape }) => shape && (path === 'arc' || path === 'hold'),
      )) {
        const middle = point.shape[Math.floor(point.shape.length / 2)];
        const fits = ({ type, fix, centre, course, turn }) =>
          point.path === 'arc'
            ? centre && Math.abs(between(centre, middle).nm - between(centre, fix).nm) < 0.25
            : type[0] === 'H' &&
              angleBetween(between(fix, middle).trueDeg, course + (turn === 'R' ? 150 : -150)) < 29;
        if (!legs.some((leg) => leg.fix?.ident === point.label && fits(leg)))
          faults.push(`${approach.airport} ${approach.id} ${point.label}`);
      }
    }
    expect(faults).toEqual([]);
  });

  test('a pilot who follows the needle reaches the missed approach point, and then the last leg', () => {
    const rare = ['PI', 'AF', 'RF', 'FC', 'FA', 'VA', 'CD', 'VD', 'VR', 'CI', 'VI', 'VM'].map(
      (type) =>
        coded.find((approach) =>
          routesOf(approach)
            .flat()
            .some((leg) => leg.type === type),
        ),
    );
    const stuck = [];
    let arrival = 0;
    for (const approach of [...rare, ...every(250, coded)]) {
      for (const entry of entriesOf(approach, null)) {
        const [rig, points] = [routeRig(), entry.points()];
        const missedAt = approach.final.at(-1);
        const track = entry.start
          ? (arrival += 47) % 360
          : between(points[0], points[1]).trueDeg + 30;
        const fly = needlePilot(rig, travel(points[0], track + 180, 3), track, missedAt.minFt ?? 0);
        rig.route.loadApproach(
          { name: approach.id, airport: { ...missedAt.fix, word: 'FIELD' } },
          points,
        );
        const isThere = fly(({ point, toGoNm }) => point.role === 'MAP' && toGoNm < 0.3);
        rig.route.missApproach();
        if (
          !isThere ||
          !fly(({ point }) => point === rig.route.store.getState().route.points.at(-1))
        ) {
          stuck.push(`${approach.airport} ${approach.id} ${entry.id} before ${rig.nextName()}`);
        }
      }
    }
    expect(stuck).toEqual([]);
  });

  test('`ask approach` gives the legs by a title in any case, or by an id', async () => {
    const ask = (question) => askApproach.answer(question, phone);
    const { approaches } = await ask('kbfi  ils or loc rwy 14r');
    expect(approaches.map(({ id }) => id)).toEqual(['I14R', 'L14R']);
    expect(approaches[0].final).toMatchObject([
      { fix: 'ISOGE', minFt: 2200 },
      { fix: 'TOGAE', minFt: 1600, role: 'FAF' },
      { fix: 'RW14R', role: 'MAP' },
    ]);
    expect((await ask('BFI I14R')).approaches[0].missed).toEqual(approaches[0].missed);
    await expect(ask('KBFI ILS Z RWY 14R')).rejects.toThrow('does not code this approach');
    await expect(ask('KDAF RNAV (GPS) RWY 36')).rejects.toThrow('it names CMY');
  });

  describe('a file of one airport', () => {
    let header, records;
    beforeAll(() => {
      const text = gunzipSync(
        readFileSync(realData('procedures/cifp/FAACIFP18-2611.gz')),
      ).toString();
      records = text.match(/^S...(P KBFI|(D |DB|EA).{13}K1).*/gm);
      header = text.slice(0, 28) + String(records.length).padStart(7, '0') + text.slice(35, 132);
    });
    const parse = (lines, ending = '\r\n') =>
      parseCifp('FAACIFP18', [header, ...lines].join(ending));

    test('reads the same with other line ends and blank lines', () => {
      expect(parse(records, '\n\n')).toEqual(rows.filter(({ airport }) => airport === 'BFI'));
    });

    test('is refused if it is cut short, or is something else', () => {
      expect(() => parse(records.slice(0, -1))).toThrow('FAACIFP18 is cut short');
      expect(() => parseCifp('FAACIFP18', '<html>')).toThrow("is not the FAA's CIFP");
    });

    test.each([
      [47, 'ZZ', 'unknown type "ZZ"'],
      [84, '0I600', '"0I600" is not a number'],
      [29, 'NOFIX', 'it names NOFIX'],
      [70, '    ', 'has no course'],
    ])('loses one approach to a fault at column %i', (at, text, problem) => {
      const spoilt = records.map((line) =>
        /FI14R +I +020/.test(line) ? line.slice(0, at) + text + line.slice(at + text.length) : line,
      );
      expect(parse(spoilt).filter(({ legs }) => !legs)).toMatchObject([
        { id: 'I14R', problem: expect.stringContaining(problem) },
      ]);
    });
  });
});
