import { distanceNm, initialBearing } from '@/utils/geodesy';
import { readNotam } from '@/utils/weather/readNotam';
import { alertRig } from '../../support/alertRig';
import { fixAt, manualClock } from '../../support/fakePorts';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';
import { travel } from '../../support/sphere';

/**
 * Points are read off the FAA's diagram of SEA (AL-582, 21168), shown 895 px wide, and placed by its
 * printed grid: 47°28′ at y 129.5 and 47°26′ at 1100, 122°19′ at x 292.5 and 122°18′ at 622.
 */
const placesOf = (pixels: string) =>
  pixels.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { lat: 47 + (28 - (y - 129.5) / 485.25) / 60, lon: -122.3 + (x - 622) / 329.5 / 60 };
  });

/** A fix for each second, wandering 5 m and 4° as a phone's does. */
function along(pixels: string, groundSpeedKt: number, values = {}) {
  const places = placesOf(pixels);
  return places
    .slice(1)
    .flatMap((to, leg) => {
      const [from, stepNm] = [places[leg], groundSpeedKt / 3600];
      const track = initialBearing(from, to);
      const length = Math.ceil(distanceNm(from, to) / stepNm);
      return Array.from({ length }, (_, step) => ({
        ...travel(from, track, step * stepNm),
        track,
      }));
    })
    .map(({ track, ...place }, second) => {
      const { lat, lon } = travel(place, second * 9, 5 / 1852);
      const trackDeg = (track + 360 + 4 * Math.sin(second)) % 360;
      return fixAt(lat, lon, { altitudeFt: 400, groundSpeedKt, trackDeg, ...values });
    });
}

const standing = (fix, seconds: number) =>
  Array(seconds).fill({ ...fix, groundSpeedKt: 0, trackDeg: null });
const approaching = (...ids: string[]) => ids.map((id) => `Approaching runway ${id}`);
const [ON_THE_RAMP] = along('560,680 550,680', 10);
const TO_16C = '500,300 500,217 404.6,217 404.4,240';

describeOnRealData('taxiing on the real diagram of SEA', () => {
  let rig;
  beforeAll(async () => {
    const clock = manualClock('2026-03-01T20:00:00Z');
    rig = await alertRig({ packagesDir: await nationwideDatabase(), clock });
    await rig.fly(3, () => ON_THE_RAMP);
  });
  afterAll(() => rig.remove());
  beforeEach(() => void taxi(standing(ON_THE_RAMP, 15)));

  /** With the runways loaded, a fix is judged at once, so nothing need be waited for. */
  function taxi(fixes) {
    const told = [];
    fixes.forEach((fix, second) => {
      const stop = rig.alerts.onNews((news) =>
        told.push(...news.map((alert) => ({ ...alert, second }))),
      );
      rig.clock.advance(1000);
      rig.ownship.report('internal', { ...fix, at: rig.clock.now() });
      stop();
    });
    return told;
  }
  const messages = (told) => told.map(({ message }) => message);

  describe.each([10, 18])('at %i kt', (speedKt) => {
    test.each([
      ['the ramp, then the length of B and of A', '560,900 498,900 500,250 524,250 523,560', []],
      ['the length of T', '355,240 353,930', []],
      [
        'B and C to 16C',
        TO_16C,
        [...approaching('16L', '16C'), 'On runway 16C, 9,300 feet remaining'],
      ],
      [
        'C to 16R',
        '500,217 269,217 268.8,240',
        [...approaching('16L', '16C', '16R'), 'On runway 16R, 8,400 feet remaining'],
      ],
      [
        'B to 34R',
        '497,1000 512,1050 512,1140 495,1157 463,1157 463,1130',
        [...approaching('34R'), 'On runway 34R, 11,800 feet remaining'],
      ],
      ['Q through hot spot 1', '325,905 340,945 365,962 520,962', approaching('34C', '34R')],
      [
        'J and H through hot spot 2',
        '355,467 435,467 455,450 467,445 485,450 499,470 499,520',
        approaching('16C', '16L'),
      ],
      [
        'the slant of N',
        '355,717 402,722 425,755 445,795 465,804 520,804',
        approaching('34C', '34R'),
      ],
      ['E, there and back', '500,320 355,320 500,320', approaching('16L', '16C', '16C', '16L')],
    ])('%s', (_, pixels, expected) => {
      const fixes = along(pixels, speedKt);
      const told = taxi(fixes);
      expect(messages(told)).toEqual(expected);
      for (const { second } of told.filter(({ message }) => message.startsWith('Approaching'))) {
        const { lat, lon } = fixes[second];
        const gapsFt = placesOf('267,600 403,600 466,600').map(
          (runway) => distanceNm({ lat, lon }, { lat, lon: runway.lon }) * 6076,
        );
        expect(Math.min(...gapsFt)).toBeGreaterThan(250);
      }
    });
  });

  test('three minutes at the hold line clear the banner, and the runway is called once', () => {
    const toTheLine = along('500,320 490,320', 10);
    const told = taxi([...toTheLine, ...standing(toTheLine.at(-1), 180)]);
    expect(told.map(({ spoken }) => spoken)).toEqual(['Approaching runway 1 6 left']);
    expect(rig.raised().filter(({ kind }) => kind === 'runway')).toEqual([]);
    expect(taxi(along('490,320 445,320', 10))).toEqual([]);
  });

  test('a landing is not called, but the next runway is', () => {
    const told = taxi([
      ...along('269.5,100 267.5,500', 65),
      ...along('267.5,500 266.7,630 285,675 320,708 355,717 395,721', 20),
    ]);
    expect(messages(told.filter(({ kind }) => kind === 'runway'))).toEqual(approaching('34C'));
  });

  test.each([30, null])('a fix with an accuracy of %s m calls nothing', (accuracyM) => {
    expect(taxi(along(TO_16C, 15, { accuracyM }))).toEqual([]);
  });

  test('lining up on a closed runway is a warning', () => {
    const text = '!SEA 03/001 SEA RWY 16C/34C CLSD EXC XNG 2603011200-2603020000';
    rig.weather.receiveNotam(readNotam(text, { source: 'adsb', receivedAt: rig.clock.now() }));
    expect(taxi(along(TO_16C, 15)).slice(1)).toMatchObject([
      { level: 'caution', message: 'Approaching runway 16C, closed' },
      { level: 'warning', message: 'On runway 16C, closed, 9,300 feet remaining' },
    ]);
  });
});
