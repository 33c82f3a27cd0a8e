import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { checkAreas } from '@/services/weather/coverage';
import { tfrOutlines } from '@/services/weather/tfrOutlines';
import { wrap180 } from '@/utils/angles';
import { ringContains } from '@/utils/bounds';
import { mergeNotam } from '@/utils/weather/merge';
import { groupNotams } from '@/utils/weather/notamGroups';
import { formatStatus } from '@/utils/weather/noticeWording';
import { readNotam } from '@/utils/weather/readNotam';
import { nextSpan } from '@/utils/weather/schedule';
import { circleRing, tfrArea } from '@/utils/weather/tfrAreas';

const SEEDED = { seed: 6, numRuns: 200 };
const RECEIPT = { source: 'adsb', receivedAt: Date.parse('2027-01-07T12:00Z') } as const;
const at = (hour: number) => Date.UTC(2027, 0, 7, hour);

const scheduled = (schedule) =>
  readNotam('NOTAM-TFR 7/1000 010000Z TEXT 2701010000-2702010000', RECEIPT, [
    tfrArea(circleRing({ lat: 47, lon: -122 }, 3), {
      name: null,
      floor: null,
      ceiling: null,
      schedule,
    }),
  ]);

test('a TFR active 14-16Z and 20-22Z is upcoming at 17Z and active at 21Z', () => {
  const tfr = scheduled(
    [
      [14, 16],
      [20, 22],
    ].map(([from, to]) => ({
      startAt: new Date(at(from)).toISOString(),
      endAt: new Date(at(to)).toISOString(),
      daily: null,
    })),
  );
  const drawn = (hour: number) => tfrOutlines([tfr], at(hour)).map(({ isActive }) => isActive);
  expect([14, 17, 21, 22].map(drawn)).toEqual([[true], [false], [true], []]);
  expect([17, 21].map((hour) => formatStatus(nextSpan(tfr, at(hour)), at(hour)))).toEqual([
    'From 2000Z to 2200Z',
    'Active until 2200Z',
  ]);
});

test('daily hours are active exactly when the clock is within them, across midnight too', () => {
  const minute = fc.nat(1439);
  fc.assert(
    fc.property(minute, minute, minute, (fromMinute, toMinute, now) => {
      const tfr = scheduled([
        { startAt: null, endAt: null, daily: { fromMinute, toMinute, weekdays: null } },
      ]);
      const within =
        fromMinute < toMinute
          ? now >= fromMinute && now < toMinute
          : now >= fromMinute || now < toMinute;
      expect(tfrOutlines([tfr], at(0) + now * 60_000)[0].isActive).toBe(within);
    }),
    SEEDED,
  );
});

test('a drawn circle holds the whole of the true one on the ellipsoid, and under 1.5% more', () => {
  const degrees = (min: number, max: number) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      degrees(-15, 71),
      degrees(-180, 179),
      degrees(1, 60),
      degrees(0, 359),
      (lat, lon, nm, bearing) => {
        const isInside = (share: number) => {
          const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lon, bearing, share * nm * 1852);
          return ringContains(circleRing({ lat, lon }, nm), { lat: lat2, lon: lon2 });
        };
        expect([isInside(1), isInside(1.015)]).toEqual([true, false]);
      },
    ),
    SEEDED,
  );
});

test('a box is as old as its oldest degree square, and unknown if any is, across 180° too', () => {
  const box = fc.record({
    x: fc.nat(8),
    y: fc.nat(4),
    width: fc.integer({ min: 1, max: 9 }),
    height: fc.integer({ min: 1, max: 6 }),
  });
  const boundsOf = ({ x, y, width, height }) => ({
    west: wrap180(172 + x),
    east: wrap180(172 + x + width),
    south: y,
    north: y + height,
  });
  const squares = ({ x, y, width, height }) =>
    Array.from(
      { length: width * height },
      (_, index) => `${x + (index % width)},${y + Math.floor(index / width)}`,
    );
  fc.assert(
    fc.property(fc.array(box, { minLength: 4, maxLength: 12 }), box, (checks, view) => {
      const areas = checks.map((check, confirmedAt) => ({ bounds: boundsOf(check), confirmedAt }));
      const oldest = Math.min(
        ...squares(view).map((square) =>
          checks.findLastIndex((check) => squares(check).includes(square)),
        ),
      );
      expect(checkAreas(areas, [boundsOf(view)], 0).confirmedAt).toBe(oldest < 0 ? null : oldest);
    }),
    SEEDED,
  );
});

describe('an amended TFR', () => {
  const area = (radiusNm: number, feet: number) =>
    tfrArea(circleRing({ lat: 47, lon: -122 }, radiusNm), {
      name: null,
      floor: null,
      ceiling: { feet, reference: 'MSL' },
      schedule: [],
    });
  const copy = (source: string, time: string, words: string, areas) =>
    readNotam(
      `NOTAM-TFR 7/1000 ${time}Z ${words} 2701071400-2701091400`,
      { ...RECEIPT, source },
      areas,
    );

  test.each([
    ['internet', 'internet'],
    ['internet', 'adsb'],
    ['adsb', 'internet'],
    ['adsb', 'adsb'],
  ])('first from %s, has only its new areas once %s has it, in either order', (first, second) => {
    const old = copy(first, '070900', 'TWO AREAS', [area(30, 3000), area(10, 3000)]);
    const amended = copy(second, '071000', 'ONE AREA', [area(5, 9000)]);
    expect([mergeNotam(old, amended), mergeNotam(amended, old)]).toEqual([amended, amended]);
  });

  test('that is reworded and has no outline does not take the old one', () => {
    const old = copy('internet', '070900', 'OVER HERE', [area(3, 3000)]);
    expect(mergeNotam(old, copy('internet', '071000', 'OVER THERE', [])).shape).toBeNull();
    expect(mergeNotam(old, copy('internet', '070900', 'OVER\nHERE', [])).shape).toBe(old.shape);
  });
});

test('a broadcast NOTAM gets the id and dates that the internet gives it', () => {
  expect(
    readNotam(
      'NOTAM-FDC KORD.6/5036 Z !FDC 6/5036 ORD IAP CRANE\n2612011244-2712011244EST\n',
      RECEIPT,
    ),
  ).toMatchObject({
    id: '6/5036',
    location: 'ORD',
    startAt: '2026-12-01T12:44:00.000Z',
    endAt: '2027-12-01T12:44:00.000Z',
    endIsEstimate: true,
    isTfr: false,
  });
  expect(readNotam('FIS-B 071200Z SERVICE OUTAGE', RECEIPT)).toBeNull();
});

test('closures come first, the whole field before a runway, and procedures are together', () => {
  const bodies = [
    'OBST CRANE',
    'SID NA',
    'TWY A CLSD',
    'RWY 16 PAPI U/S',
    'IAP NA',
    'RWY 16/34 CLSD',
    'AD AP CLSD',
  ];
  const groups = groupNotams(bodies.map((body) => readNotam(`!SEA 01/001 SEA ${body}`, RECEIPT)));
  expect(
    groups.map(([title, group]) => [title, ...group.map(({ text }) => text.slice(16))]),
  ).toEqual([
    ['Closures', 'AD AP CLSD', 'RWY 16/34 CLSD', 'TWY A CLSD'],
    ['Procedures', 'SID NA', 'IAP NA'],
    ['Runways and taxiways', 'RWY 16 PAPI U/S'],
    ['Obstacles', 'OBST CRANE'],
  ]);
});
