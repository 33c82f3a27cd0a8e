import { worstReading } from '@/services/briefing/outlook';
import { openPhone } from '../../../dev/node/phone';
import { fakeNetwork, manualClock, memoryKeyValues } from '../../support/fakePorts';
import { feedBackend } from '../../support/feedBackend';
import { PATHS, realFeeds } from '../../support/feedMirror';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';

const AT = '2027-01-02T20:00:00Z';
const lines = (notes) => notes.map(({ title, detail }) => `${title}: ${detail}`);

describeOnRealData('a briefing from the real feeds, through the real backend', () => {
  const keyValues = memoryKeyValues();
  const phones = [];
  let backend, phone;

  async function open(at, options) {
    const packagesDir = await nationwideDatabase();
    phones.push(await openPhone({ packagesDir, clock: manualClock(at), ...options }));
    return phones.at(-1);
  }
  async function look({ briefing }, whileOpen = async () => {}) {
    let close;
    const shown = await new Promise((resolve) => (close = briefing.watch(resolve)));
    await whileOpen();
    close();
    return shown;
  }
  async function brief(text) {
    const { route } = await phone.routeReader.read(text);
    phone.route.fly(route);
    await look(phone, async () => {
      await phone.weather.refreshAlong(route.points);
      await phone.weather.fetchers.notams.refresh();
    });
    return look(phone);
  }

  beforeAll(async () => {
    backend = await feedBackend({ ...realFeeds(), [PATHS.winds]: undefined }, { at: AT });
    await backend.settled();
    phone = await open(AT, { keyValues, apiUrl: await backend.listen() });
  }, 120_000);
  afterAll(async () => {
    phones.forEach(({ remove }) => remove());
    await backend.close();
  });

  test('Frederick to Richmond meets the Washington TFR first, and then its winds', async () => {
    const { attention, unknowns } = await brief('KFDK KHEF KRIC');
    expect(lines(attention)).toEqual([
      expect.stringMatching(/^TFR on the way: .*WASHINGTON.*Surface to 17,999 ft MSL/s),
      '14 kt crosswind at FDK: Forecast at KMRB: 340° 10G20 kt. Least on runway 30',
      'Strong wind at RIC: Forecast: 340° 17G26 kt',
    ]);
    expect(lines(unknowns)).toContain('Your cruise speed: Times assume 100 kt until you set it');
  });

  test('a station well behind the start is not on the way', async () => {
    expect(lines((await brief('KBFI KOLM')).attention).join()).toContain('PWT');
    expect(lines((await brief('KBFI KELN')).attention).join()).not.toContain('PWT');
  });

  test('the urgent pilot reports round Denver are one line', async () => {
    const { attention } = await brief('KAPA KASE');
    expect(attention[0].title).toBe('6 urgent pilot reports');
  });

  test('the same briefing opens offline after a restart, with the alternates’ NOTAMs', async () => {
    const online = await brief('KPDX KSEA');
    expect(lines(online.attention)).toContain('IFR at SEA: Observed: ceiling 700 ft, 9 sm');
    expect(online.strip.map(({ airport }) => airport.ident).join(' ')).toMatch(
      /^PDX .*KLS .* SEA$/,
    );

    const later = await open(AT, {
      keyValues,
      network: fakeNetwork({ online: false }),
      files: phone.files,
      sql: phone.sql,
      packagesDir: undefined,
    });
    later.clock.advance(0);
    const offline = await look(later);
    expect(offline).toEqual(online);
    const [alternate] = offline.alternates.fields;
    expect(worstReading(alternate.outlook).category).toMatch(/^M?VFR$/);
    expect(alternate.check.confirmedAt).not.toBeNull();
  });
});
