import { distanceNm } from '@/utils/geodesy';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { readRecording } from '../../../dev/tools/recordingFile';
import { describeOnRealData } from '../../support/realData';
import { deviceFile, FISB_CAPTURES, jsonLinesOf, listeningDecoder } from '../../support/recordings';

const THEIR_SLIPS = [
  // The segments of two notices that had the same file id, joined into one.
  'CLIMB HEADINGERLINE',
  // An earlier validity is quoted before the notice's own, and taken for it.
  '1505301019-1507311000 1507310512-1510311000',
];

// Two SIGMETs that the stations went on sending for months. fisb-decode leaves them out by name.
const STUCK = { texts: /^WST KMKC (062057|170253)/, reports: ['20/7489', '20/7676'] };

const words = (text: string) => text.replace(/\s+/g, ' ').trim().replace(/ ?=$/, '');
const instant = (time?: string) => time?.replace('Z', '.000Z') ?? null;

const HAZARDS = {
  TURB: 'turbulence',
  LLWS: 'windShear',
  SFC: 'surfaceWind',
  ICING: 'icing',
  FRZLVL: 'freezingLevel',
  IFR: 'ifr',
  MTN: 'mountains',
};

/** To a few metres. Ours may add the point that closes a ring. */
function hasOutline(advisory, { coordinates }) {
  const points = pointsOf(advisory);
  return (
    [0, 1].includes(points.length - coordinates.length) &&
    coordinates.every(
      ([lon, lat], index) => Math.hypot(lon - points[index][0], lat - points[index][1]) < 3e-5,
    )
  );
}

function decodeCapture(name: string) {
  const { decoder, heard, clock } = listeningDecoder();
  for (const { bytes, at } of readRecording(deviceFile(`fisb/${name}.978`))) {
    clock.now = at;
    decoder.push(bytes);
  }
  return heard;
}

describeOnRealData('FIS-B captures, against fisb-decode', () => {
  test('Indiana: a SIGMET stuck on the air since July ended in July, and 4 of the 7 TFRs arrive', () => {
    const { advisories, lists } = decodeCapture('indiana-2020');
    expect(advisories.findLast(({ series }) => series === '99C').endAt).toBe(
      '2020-07-06T22:57:00.000Z',
    );
    const progress = lists
      .filter(({ feed }) => feed === 'tfrs')
      .map(({ listed, missing }) => `${listed.length - missing.length} of ${listed.length}`);
    expect(progress).toEqual(['1 of 7', '2 of 7', '3 of 7', '4 of 7']);
  });

  describe.each(FISB_CAPTURES)('%s', (name) => {
    let ours;
    let theirs;
    beforeAll(() => {
      ours = decodeCapture(name);
      theirs = jsonLinesOf(`fisb/${name}.products.jsonl`);
    });

    test('every METAR, TAF and PIREP has the same text and time', () => {
      const times = new Map(ours.weather.map(({ raw, observedAt }) => [words(raw), observedAt]));
      const differing = theirs
        .filter(({ type }) => ['METAR', 'TAF', 'PIREP'].includes(type))
        .filter(
          (report) =>
            times.get(words(report.contents)) !==
            instant(report.observation_time ?? report.issued_time ?? report.report_time),
        );
      expect(differing).toEqual([]);
    });

    test('every winds forecast has the same figures and is valid at the same time', () => {
      const winds = ours.weather.filter(({ kind }) => kind === 'winds');
      const missing = theirs
        .filter(({ type }) => type.startsWith('WINDS'))
        .filter(
          ({ location, contents, valid_time }) =>
            !winds.some(
              ({ stationId, raw, valid }) =>
                stationId === location &&
                words(raw).endsWith(words(contents)) &&
                valid.from <= valid_time &&
                valid_time <= valid.to,
            ),
        );
      expect(missing).toEqual([]);
    });

    test('no text is lost or made up', () => {
      const counted = JSON.parse(deviceFile('fisb/counts.json').toString())[name].texts_413;
      expect(new Set(ours.weather.map(({ raw }) => raw)).size).toBe(counted);
    });

    test('every NOTAM and TFR has the same text and dates', () => {
      const byText = new Map<string, { isTfr; startAt; endAt }>(
        ours.notams.map((notam) => [words(notam.text), notam]),
      );
      const differing = theirs
        .filter(
          ({ type, contents }) =>
            type === 'NOTAM' && contents && !THEIR_SLIPS.some((slip) => contents.includes(slip)),
        )
        .flatMap(
          ({ subtype, contents, start_of_activity_time: start, end_of_validity_time: end }) => {
            const notam = byText.get(words(contents.replace(/^NOTAM-TFR \S+ \d{6}Z/, '')));
            // fisb-decode writes "permanent" as the last day of 2038.
            const agrees =
              notam &&
              (subtype !== 'TFR' || notam.isTfr) &&
              (!start || notam.startAt === instant(start)) &&
              (!end || notam.endAt === (end.startsWith('2038') ? null : instant(end)));
            return agrees
              ? []
              : {
                  contents: contents.slice(-150),
                  start,
                  end,
                  ours: [notam?.startAt, notam?.endAt],
                };
          },
        );
      expect(differing.slice(0, 3)).toEqual([]);
    });

    test('every SIGMET and AIRMET has the same text, times, outline and altitudes, and a hazard', () => {
      const worded = theirs.filter(({ type }) => ['SIGMET', 'AIRMET', 'CWA'].includes(type));
      const differing = worded.filter(
        ({
          contents,
          issued_time,
          for_use_from_time: from,
          for_use_to_time: to,
          geometry: [area] = [],
        }) =>
          !ours.advisories.some(
            (one) =>
              words(one.text) === words(contents) &&
              one.hazard &&
              // It dates a stuck SIGMET for a hurricane of the year before nine days ahead.
              (one.issuedAt === instant(issued_time) || contents.includes('TC EPSILON')) &&
              (!area ||
                (hasOutline(one, area) &&
                  [one.startAt, one.endAt, one.ceiling?.feet ?? 0, one.floor.feet].join() ===
                    [instant(from), instant(to), area.altitudes[0], area.altitudes[2]].join())),
          ),
      );
      expect(differing.slice(0, 3)).toEqual([]);
      const texts = ours.advisories.flatMap(({ kind, text }) =>
        kind === 'gairmet' || STUCK.texts.test(text) ? [] : words(text),
      );
      expect(new Set(texts)).toEqual(new Set(worded.map(({ contents }) => words(contents))));
    });

    test('every G-AIRMET has the same hazard, times, outline and altitudes, and none is made up', () => {
      const listed = theirs.filter(({ type }) => type === 'G_AIRMET');
      const heard = ours.advisories.filter(({ kind }) => kind === 'gairmet');
      const agree = (one, { issued_time, for_use_from_time, for_use_to_time, geometry: [area] }) =>
        one.hazard === HAZARDS[area.element] &&
        [one.issuedAt, one.startAt, one.endAt].join() ===
          [issued_time, for_use_from_time, for_use_to_time].map(instant).join() &&
        hasOutline(one, area) &&
        (!['TURB', 'ICING', 'FRZLVL'].includes(area.element) ||
          one.ceiling.feet === area.altitudes[0]) &&
        (!['TURB', 'ICING'].includes(area.element) || one.floor.feet === area.altitudes[2]);
      expect(listed.filter((other) => !heard.some((one) => agree(one, other)))).toEqual([]);
      expect(heard.filter((one) => !listed.some((other) => agree(one, other)))).toEqual([]);
    });

    test('every report list has the same station, range and reports', () => {
      const feeds = { CRL_8: 'tfrs', CRL_12: 'sigmets', CRL_14: 'gairmets', CRL_15: 'cwas' };
      const line = (feed, place, rangeNm, names) =>
        [feed, place.map((degrees) => Number(degrees).toFixed(2)), rangeNm, names].join();
      expect(
        new Set(
          ours.lists.map(({ feed, station, rangeNm, listed }) =>
            line(
              feed,
              [station.lat, station.lon],
              rangeNm,
              listed.filter((name) => !STUCK.reports.includes(name)),
            ),
          ),
        ),
      ).toEqual(
        new Set(
          theirs
            .filter(({ type }) => feeds[type])
            .map(({ type, station, range_nm, reports }) =>
              line(
                feeds[type],
                station.split('~'),
                range_nm,
                reports.map((name) => name.split('/')[0].replace('-', '/')),
              ),
            ),
        ),
      );
    });

    test('every TFR ring has the same centre, radius, ceiling and hours', () => {
      const drawn = new Map<string, { features }>(
        ours.notams.filter(({ shape }) => shape).map(({ id, shape }) => [id, shape]),
      );
      const ringed = theirs.filter(
        ({ subtype, geometry }) => subtype === 'TFR' && geometry?.[0].type === 'CIRCLE',
      );
      expect([...drawn.keys()].sort()).toEqual(ringed.map(({ number }) => number).sort());
      for (const { number, geometry } of ringed) {
        const { features } = drawn.get(number);
        expect(features).toHaveLength(geometry.length);
        geometry.forEach(
          ({ coordinates: [lon, lat], radius_nm, altitudes, start_time, stop_time }, index) => {
            const { properties, geometry: outline } = features[index];
            const errorsNm = outline.coordinates[0].map((corner) =>
              Math.abs(distanceNm({ lat, lon }, { lon: corner[0], lat: corner[1] }) - radius_nm),
            );
            expect(Math.max(...errorsNm)).toBeLessThan(0.01 * radius_nm);
            expect(properties).toMatchObject({
              ceiling: { feet: altitudes[0], reference: altitudes[1] },
              floor: { feet: altitudes[2] },
              schedule: start_time
                ? [{ startAt: instant(start_time), endAt: instant(stop_time) }]
                : [],
            });
          },
        );
      }
    });
  });
});
