import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { advisorySchema } from '@/models/advisories';
import { ringContains } from '@/utils/bounds';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { readFeature } from '../../../backend/server/advisories/advisoryJson';
import { readGairmetXml } from '../../../backend/server/advisories/gairmetXml';
import { feedBackend } from '../../support/feedBackend';
import { advisoryList, gairmetFile } from '../../support/feedFiles';
import { madeFeeds, PATHS } from '../../support/feedMirror';
import { describeOnRealData, realData } from '../../support/realData';

const file = (name: string) => readFileSync(realData('feeds/weather/advisories', name));
const gairmets = (day: string) =>
  readGairmetXml(String(gunzipSync(file(`gairmets_${day}.cache.xml.gz`)))).map(({ advisory }) =>
    advisorySchema.parse(advisory),
  );
const features = (name: string) => JSON.parse(String(file(`${name}.geojson`))).features;
const read = (feature) => advisorySchema.parse(readFeature(feature, Date.parse('2026-10-09'))[0]);
const named = (name: string, series: string) =>
  features(name)
    .map(read)
    .find((advisory) => advisory.series === series);

describeOnRealData('the real G-AIRMET files', () => {
  test('give the outlines, times and altitudes of the API’s own frames, which count in hundreds of feet', () => {
    const feet = (hundreds?: string) =>
      hundreds && (hundreds === 'SFC' ? 0 : 100 * Number(hundreds));
    const theirs = JSON.parse(String(gunzipSync(file('gairmets_2026-10-09.api-frames.json.gz'))))
      .flatMap((frame) => frame.features)
      .map(({ properties: { validTime, level, base, fzlbase, top }, geometry }) =>
        [
          validTime,
          feet(level ?? (base === 'FZL' ? fzlbase : base)),
          feet(level ?? top),
          ...new Set(geometry.coordinates.flat(2)),
        ].join(),
      );
    const ours = gairmets('2026-10-09').map((one) =>
      [one.startAt, one.floor?.feet, one.ceiling?.feet, ...new Set(pointsOf(one).flat())].join(),
    );
    expect(ours).toHaveLength(149);
    expect(ours.sort()).toEqual(theirs.sort());
  });

  test.each([
    ['2026-10-09', 149],
    ['2026-10-21', 161],
  ])(
    'of %s have %i records with a hazard and an id each, though their tags repeat',
    (day, count) => {
      expect(
        new Set(
          gairmets(day)
            .filter(({ hazard }) => hazard)
            .map(({ id }) => id),
        ).size,
      ).toBe(count);
    },
  );

  test('give every freezing level as a line, those marked AREA too, and nothing else', () => {
    const xml = String(gunzipSync(file('gairmets_2026-10-21.cache.xml.gz')));
    expect(xml).toContain('type="FZLVL" severity=""/><geometry_type>AREA');
    const lines = gairmets('2026-10-21').filter(({ shape }) => shape.type === 'LineString');
    expect(lines).toHaveLength(xml.match(/type="FZLVL"/g).length);
    expect(new Set(lines.map(({ ceiling }) => ceiling.feet))).toEqual(
      new Set([0, 4000, 8000, 12_000, 16_000]),
    );
  });

  test('keep the IFR areas of 0127Z beside the other products of 0245Z', () => {
    const issues = (hazard: string) =>
      new Set(
        gairmets('2026-10-21').flatMap((one) =>
          one.hazard === hazard ? one.issuedAt.slice(11, 16) : [],
        ),
      );
    expect([issues('ifr'), issues('icing')]).toEqual([new Set(['01:27']), new Set(['02:45'])]);
  });

  test('start icing "from the freezing level" at the lowest that it lies', () => {
    expect(gairmets('2026-10-21')).toContainEqual(
      expect.objectContaining({
        text: 'MOD ICE. BASE AT FRZLVL 100-140',
        floor: { feet: 10_000, reference: 'MSL' },
        ceiling: { feet: 19_000, reference: 'FL' },
      }),
    );
  });
});

describeOnRealData('the real SIGMETs and center advisories', () => {
  test.each([
    ['airsigmet_2026-10-10', '6C', 'convective', 33_000],
    ['cwa_2026-09-24', 'ZHU 103', 'cwa', 40_000],
  ])('%s: %s has no hazard or tops but in its text', (name, series, kind, feet) => {
    expect(named(name, series)).toMatchObject({
      kind,
      hazard: 'thunderstorms',
      floor: null,
      ceiling: { feet },
    });
  });

  test('NOVEMBER 1 has its top in the second field alone, and lasts until its text’s 1336Z', () => {
    expect(named('airsigmet_2026-10-09', 'NOVEMBER 1')).toMatchObject({
      kind: 'sigmet',
      hazard: 'turbulence',
      floor: { feet: 29_000 },
      ceiling: { feet: 37_000 },
      endAt: '2026-10-09T13:36:00.000Z',
    });
  });

  test('ZAN 202’s open ring is closed, and ZAN 103 lies across 180°', () => {
    const ring = pointsOf(named('cwa_2026-10-09', 'ZAN 202'));
    expect([ring.length, ring[4]]).toEqual([5, [-166.603, 63.87]]);
    const across = pointsOf(named('cwa_2026-10-08', 'ZAN 103'));
    expect(across[3]).toEqual([166.363, 50.38]);
    const [shemya, adak] = [
      { lat: 52.71, lon: 174.11 },
      { lat: 51.88, lon: -176.64 },
    ];
    expect([ringContains(across, shemya), ringContains(across, adak)]).toEqual([true, false]);
  });

  test.each([
    'airsigmet_2026-10-09',
    'airsigmet_2026-10-10',
    'cwa_2026-09-24',
    'cwa_2026-10-08',
    'cwa_2026-10-09',
  ])('%s: each text alone gives the name, hazard and altitudes of NOAA’s fields', (name) => {
    const hazards = {
      CONVECTIVE: 'thunderstorms',
      TS: 'thunderstorms',
      TURB: 'turbulence',
      ICE: 'icing',
    };
    for (const { properties: given } of features(name)) {
      const { series, hazard, floor, ceiling } = read({
        properties: { rawAirSigmet: given.rawAirSigmet, cwaText: given.cwaText },
      });
      expect([series, hazard, floor?.feet ?? null, ceiling.feet]).toEqual([
        [given.cwsu, given.seriesId].join(' ').trim(),
        hazards[given.hazard ?? 'TS'],
        given.base ?? given.altitudeLow1 ?? null,
        given.top ?? given.altitudeHi2 ?? expect.any(Number),
      ]);
    }
  });
});

describe('/advisories', () => {
  let backend: Awaited<ReturnType<typeof feedBackend>>;
  beforeEach(async () => {
    backend = await feedBackend(madeFeeds());
    await backend.settled();
  });
  afterEach(() => backend.close());

  async function answer() {
    const reply = await backend.get('/advisories');
    return [
      reply
        .json()
        .map(({ kind }) => kind)
        .join(),
      reply.headers['sources-failing'],
    ];
  }

  test('takes an empty list of SIGMETs as none', async () => {
    expect(await answer()).toEqual(['convective,cwa,gairmet', undefined]);
    backend.mirror.served[PATHS.sigmets] = advisoryList();
    await backend.wait(2);
    expect(await answer()).toEqual(['cwa,gairmet', undefined]);
  });

  test('counts each frozen file as failing, and as old as its newest issue', async () => {
    backend.clock.setWall('2027-01-07T20:25:00Z');
    await backend.wait(5);
    expect(await answer()).toEqual(['convective,cwa,gairmet', 'sigmets, cwas']);
    backend.clock.setWall('2027-01-07T21:45:00Z');
    await backend.wait(5);
    expect((await backend.get('/advisories')).headers).toMatchObject({
      'sources-failing': 'sigmets, cwas, gairmets',
      'sources-confirmed': expect.stringMatching(/T17:55.*T17:55.*T14:45/),
    });
  });

  test('counts G-AIRMETs as failing when one product of the three has stopped', async () => {
    backend.mirror.served[PATHS.gairmets] = gairmetFile({
      ZULU: '2027-01-07T14:45:00Z',
      SIERRA: '2027-01-07T08:45:00Z',
    });
    await backend.wait(5);
    expect((await answer())[1]).toBe('gairmets');
  });

  test('serves the rest beside a record that it cannot read, and says that some may be missing', async () => {
    const { served } = backend.mirror;
    served[PATHS.cwas] = String(served[PATHS.cwas]).replace(
      '"features":[',
      '$&{"properties":null},',
    );
    served[PATHS.gairmets] = gairmetFile({ ZULU: '2027-01-07T14:45:00Z', TANGO: 'soon' });
    await backend.wait(5);
    expect(await answer()).toEqual(['convective,cwa,gairmet', 'cwas, gairmets']);
  });
});
