import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { notamSchema } from '@/models/weather';
import { ringContains } from '@/utils/bounds';
import { ceilingFt, flightCategory } from '@/utils/weather/conditions';
import { decodeMetar } from '@/utils/weather/metar';
import { groupNotams } from '@/utils/weather/notamGroups';
import { readNotam } from '@/utils/weather/readNotam';
import { readReport } from '@/utils/weather/readReport';
import { nextAreaSpan } from '@/utils/weather/schedule';
import { decodeTaf } from '@/utils/weather/taf';
import { ringsOf } from '@/utils/weather/tfrAreas';
import { readTfrXml } from '../../../backend/server/notams/tfrXml';
import { readGrib } from '../../../backend/server/weather/grib';
import { feedBackend } from '../../support/feedBackend';
import { PATHS, realFeeds, updatesBody } from '../../support/feedMirror';
import { describeOnRealData, realData } from '../../support/realData';

const file = (path: string) => readFileSync(realData('feeds', path));
const unzipped = (path: string) => gunzipSync(file(path)).toString();
const field = (xml: string, name: string) =>
  xml.split(`${name}>`)[1]?.replace(/^<!\[CDATA\[|(\]\]>)?<\/[\w:]*$/g, '');
const isUs = (raw: string) => /^\w+( AMD| COR)? (K|P[AFGHOP]|T[IJ])/.test(raw);
const categoryOf = (raw: string) => flightCategory(decodeMetar(raw));

describeOnRealData('real reports', () => {
  test('every US METAR decodes as aviationweather.gov decodes it, category included', () => {
    const records = unzipped('weather/cache-2027-01-02/metars.cache.xml.gz')
      .split('<METAR>')
      .slice(1);
    const categorized = records.filter(
      (xml) => isUs(field(xml, 'raw_text')) && field(xml, 'flight_category'),
    );
    expect(categorized.length).toBeGreaterThan(2400);
    const wrong = categorized.filter((xml) => {
      const raw = field(xml, 'raw_text');
      const { wind, altimeterInHg, temperatureC } = decodeMetar(raw);
      const differs = (ours, name, by) =>
        ours !== null && ours !== undefined && Math.abs(ours - Number(field(xml, name))) > by;
      return (
        categoryOf(raw) !== field(xml, 'flight_category') ||
        differs(wind?.speedKt, 'wind_speed_kt', 0) ||
        differs(wind?.gustKt, 'wind_gust_kt', 0) ||
        differs(altimeterInHg, 'altim_in_hg', 0.011) ||
        differs(temperatureC, 'temp_c', 1)
      );
    });
    expect(wrong.map((xml) => field(xml, 'raw_text'))).toEqual([]);
  });

  test('the earlier CSV agrees too, except where it calls a report with no sky VFR', () => {
    const rows = parse(unzipped('weather/cache-2026-11-18/metars.cache.csv.gz'), { columns: true });
    const differing = rows.filter(
      (row) =>
        isUs(row.raw_text) &&
        row.flight_category !== 'null' &&
        row.flight_category !== categoryOf(row.raw_text),
    );
    expect(differing).toHaveLength(32);
    for (const row of differing) {
      expect([row.flight_category, categoryOf(row.raw_text)]).toEqual(['VFR', null]);
      expect(row.raw_text).not.toMatch(/ (CLR|SKC|FEW|SCT|BKN|OVC|VV)/);
    }
  });

  test('the FM periods of every US TAF start when, and are as, the official decoding says', () => {
    const records = unzipped('weather/cache-2027-01-02/tafs.cache.xml.gz').split('<TAF>').slice(1);
    const receipt = { source: 'adsb', receivedAt: Date.parse('2027-01-02T20:00Z') };
    const wrong = [];
    let compared = 0;
    for (const xml of records.filter((record) => isUs(field(record, 'raw_text')))) {
      const periods = decodeTaf(readReport(field(xml, 'raw_text'), receipt));
      for (const forecast of xml
        .split('<forecast>')
        .filter((part) => field(part, 'change_indicator') === 'FM')) {
        const layers = [...forecast.matchAll(/sky_cover="(\w+)" cloud_base_ft_agl="(\d+)"/g)];
        const ceiling = Number(
          field(forecast, 'vert_vis_ft') ??
            ceilingFt({
              clouds: layers.map(([, cover, base]) => ({ cover, baseFt: Number(base) })),
            }),
        );
        const miles = parseFloat(field(forecast, 'visibility_statute_mi'));
        const official =
          ceiling < 500 || miles < 1
            ? 'LIFR'
            : ceiling < 1000 || miles < 3
              ? 'IFR'
              : ceiling <= 3000 || miles <= 5
                ? 'MVFR'
                : 'VFR';
        const ours = periods.find(
          ({ text, from }) =>
            text.startsWith('FM') && from === Date.parse(field(forecast, 'fcst_time_from')),
        );
        if (ours?.category !== official)
          wrong.push([field(xml, 'station_id'), ours?.text, official]);
        compared++;
      }
    }
    expect(compared).toBeGreaterThan(1500);
    expect(wrong).toEqual([]);
  });

  test('the GFS sample gives the values that ecCodes gives', () => {
    const fields = readGrib(file('weather/winds/gfs_20260510_18_f006.grib2'));
    const level = (hpa: number) =>
      ['height', 'east', 'north'].map((name) =>
        fields
          .find(({ quantity, pressureHpa }) => quantity === name && pressureHpa === hpa)
          .valueAt({ lat: 37.5, lon: -122.5 })
          .toFixed(2),
      );
    expect(level(850)).toEqual(['1506.97', '2.07', '0.20']);
    expect(level(700)).toEqual(['3147.42', '1.78', '3.24']);
    expect(new Date(fields[0].validAt).toISOString()).toBe('2026-05-11T00:00:00.000Z');
  });

  test('production NOTAMs are all grouped, with every runway closure among the closures', () => {
    const texts = unzipped('notam/production-texts_2026-10-15.jsonl.gz')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const notams = texts.flatMap(
      (text) => readNotam(text, { source: 'internet', receivedAt: Date.parse('2026-10-15') }) ?? [],
    );
    expect(notams.length).toBe(texts.filter((text) => text.startsWith('!')).length);
    const [[title], ...others] = groupNotams(notams);
    expect(title).toBe('Closures');
    expect(
      others
        .flatMap(([, group]) => group)
        .filter(({ text }) => /^\S+ \S+ \S+ (RWY \S+|AD AP) CLSD/.test(text)),
    ).toEqual([]);
  });
});

describeOnRealData('real TFRs', () => {
  const tfr = (path: string) => ({
    endIsEstimate: false,
    ...readTfrXml(file(`tfr/${path}.xml`).toString()),
  });
  const nextStart = (notice, area: number, at: string) =>
    new Date(nextAreaSpan(notice, notice.shape.features[area], Date.parse(at)).from).toISOString();

  test('both national days are served whole, with the shapeless ones in every box', async () => {
    const tfrsOf = (day: string) =>
      Object.fromEntries(
        Object.entries(realFeeds(day)).filter(([path]) => path.startsWith('/tfr')),
      );
    const backend = await feedBackend(tfrsOf('2026-11-02'), { at: '2026-11-02T12:00:00Z' });
    const within = async (bbox: string) =>
      (await backend.get(`/notams?bbox=${bbox}`)).json().map((notam) => notamSchema.parse(notam));
    const firstDay = await within('-180,-90,180,90');
    const firstHealth = (await backend.health()).tfrs;
    Object.assign(backend.mirror.served, tfrsOf('2026-11-03'));
    await backend.wait(3);
    const [secondDay, atSea, secondHealth] = [
      await within('-180,-90,180,90'),
      await within('-41,30,-40,31'),
      (await backend.health()).tfrs,
    ];
    await backend.close();

    expect([firstDay.length, secondDay.length, firstHealth.problem, secondHealth.problem]).toEqual([
      54,
      55,
      null,
      null,
    ]);
    expect(firstDay.filter(({ id }) => !secondDay.some((later) => later.id === id))).toHaveLength(
      3,
    );
    expect(
      atSea
        .map(({ id }) => id)
        .sort()
        .join(' '),
    ).toBe(
      '0/0367 1/5060 2/8783 4/1789 4/2565 4/9433 5/3402 5/6379 5/6874 5/7224 6/3366 6/8818 6/9954 6/9956 6/9978',
    );
    const areas = secondDay.flatMap(({ shape }) => shape?.features ?? []);
    expect(
      areas.filter(
        ({ geometry, properties }) =>
          !geometry || !(properties.ceiling.feet > properties.floor.feet),
      ),
    ).toEqual([]);
  });

  test('a circle holds every corner of the FAA’s own outline, and is barely larger', () => {
    const xml = file('tfr/2026-11-03/detail_4_3634.xml').toString();
    const corners = [
      ...field(xml, 'abdMergedArea').matchAll(/<geoLat>([\d.]+)N[^]*?<geoLong>([\d.]+)W/g),
    ].map(([, lat, lon]) => ({ lat: Number(lat), lon: -lon }));
    const [ring] = ringsOf(tfr('2026-11-03/detail_4_3634'));
    const centre = { lat: 28 + 24 / 60 + 45 / 3600, lon: -(81 + 34 / 60 + 20 / 3600) };
    const pushed = ({ lat, lon }) => ({
      lat: lat + (lat - centre.lat) * 0.015,
      lon: lon + (lon - centre.lon) * 0.015,
    });
    expect(corners.filter((corner) => ringContains(ring, corner))).toHaveLength(37);
    expect(corners.filter((corner) => ringContains(ring, pushed(corner)))).toEqual([]);
  });

  test('limits, hours across midnight and weekdays are as the texts give them', () => {
    const clear = tfr('2026-11-03/detail_6_2481');
    expect(clear.shape.features[0].properties).toMatchObject({
      floor: { feet: 1500, reference: 'AGL' },
      ceiling: { feet: 43_000, reference: 'FL' },
    });
    // "TUE, THU, SAT 1100-1300", looked at on a Wednesday.
    const areaE = clear.shape.features.findIndex(({ properties }) => properties.name === 'Area E');
    expect(nextStart(clear, areaE, '2026-11-04T12:00Z')).toBe('2026-11-05T11:00:00.000Z');

    const mayport = tfr('2026-11-03/detail_6_4313');
    expect(nextStart(mayport, 0, '2026-11-04T05:59Z')).toBe('2026-11-03T12:00:00.000Z');
    expect(nextStart(mayport, 0, '2026-11-04T06:00Z')).toBe('2026-11-04T12:00:00.000Z');
  });

  test('a notice whose text and fields disagree gets the longer span', () => {
    expect(tfr('odd/detail_6_3083')).toMatchObject({
      startAt: '2026-12-17T00:01:00.000Z',
      endAt: '2028-12-18T00:01:00.000Z',
      shape: null,
    });
  });
});

describeOnRealData('the real NOTAM trace', () => {
  test('the bulk load and its 580 updates replay, cancellations included', async () => {
    const folder = 'notam/nms-staging-2026-07-24';
    const updates = unzipped(`${folder}/polls.jsonl.gz`)
      .trim()
      .split('\n')
      .flatMap((line) => JSON.parse(line).updates.map((update) => update.raw_aixm));
    expect(updates).toHaveLength(580);

    const served = Object.fromEntries(
      Object.entries(realFeeds()).filter(([path]) => /nms|example/.test(path)),
    );
    const backend = await feedBackend(served, { at: '2026-07-24T15:31:00Z' });
    const texts = async () =>
      (await backend.get('/notams?bbox=-180,-90,180,90')).json().map(({ text }) => text);
    const loaded = await texts();
    for (let start = 0; start < updates.length; start += 100) {
      // Each poll repeats some of the one before, as the overlap makes it.
      served[PATHS.updates] = updatesBody(updates.slice(Math.max(0, start - 20), start + 100));
      await backend.wait(3);
    }
    const replayed = await texts();
    await backend.close();

    // The file has 5,766 messages, of which 790 are cancellations.
    expect(loaded).toHaveLength(4976);
    // Counted apart from our code: the last message of each key, less the cancelled and the ended.
    expect(replayed).toHaveLength(5252);
    const cancelled = updates
      .filter((xml) => xml.includes('fnse:canceled'))
      .map((xml) => field(xml, 'simpleText').split(' ', 3).join(' '));
    expect(cancelled).toHaveLength(236);
    expect(loaded.some((text) => text.startsWith('!FDC 6/8279 GPT'))).toBe(true);
    expect(replayed.filter((text) => cancelled.includes(text.split(' ', 3).join(' ')))).toEqual([]);
  });
});
