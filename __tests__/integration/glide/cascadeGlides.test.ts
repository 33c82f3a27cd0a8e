import { readFileSync } from 'node:fs';
import { airBelow } from '@/services/glide/descent';
import { fieldReach } from '@/services/glide/fieldReach';
import { glideRing } from '@/services/glide/glideRing';
import { ringContains } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
import { scratchFolder } from '../../support/commands';
import { cutTerrain, openTerrain, realCell } from '../../support/elevation';
import { describeOnRealData } from '../../support/realData';
import { travel } from '../../support/sphere';

const [RATIO, GLIDE_KT, STEP_NM] = [9, 68, 0.01];
const RAD = Math.PI / 180;
/** Evenly spread, and the same at each run. */
const spread = (index: number, prime: number) => (index * Math.sqrt(prime)) % 1;

describeOnRealData('glides over the real Cascades, against a walk over the .hgt file', () => {
  let folder, phone, posts, starts;

  function groundFt({ lat, lon }) {
    const post = Math.round((48 - lat) * 1200) * 1201 + Math.round((lon + 122) * 1200);
    return posts.readInt16BE(2 * post) / 0.3048;
  }

  /** Steps of 60 ft, crabbing into a steady wind, until the ground or the distance given. */
  function walk({ place, altitudeFt, wind }, course: number, mostNm = Infinity) {
    let nm = 0;
    for (; nm < mostNm && altitudeFt > groundFt(travel(place, course, nm)); nm += STEP_NM) {
      const kelvins = 288.15 - 0.0065 * altitudeFt * 0.3048;
      const airKt = GLIDE_KT / Math.sqrt((kelvins / 288.15) ** 4.2559);
      const crab = Math.asin((wind.speedKt * Math.sin((wind.fromDeg - course) * RAD)) / airKt);
      const groundKt =
        airKt * Math.cos(crab) - wind.speedKt * Math.cos((wind.fromDeg - course) * RAD);
      altitudeFt -= ((STEP_NM / groundKt) * airKt * 6076.12) / RATIO;
    }
    return { nm, altitudeFt };
  }

  beforeAll(async () => {
    posts = readFileSync(realCell('N47W122'));
    folder = scratchFolder();
    await cutTerrain(folder.path, [realCell('N47W122')]);
    phone = await openTerrain(folder.path);
    starts = Array.from({ length: 30 }, (_, index) => {
      const place = { lat: 47.3 + 0.4 * spread(index, 2), lon: -121.6 + 0.2 * spread(index, 3) };
      const altitudeFt = groundFt(place) + 500 + 4500 * spread(index, 5);
      const wind = { fromDeg: 360 * spread(index, 7), speedKt: 30 * spread(index, 11) };
      const layers = airBelow(altitudeFt, GLIDE_KT, [{ ...wind, altitudeFt: 18_000 }]);
      const glider = { ...place, altitudeFt, trackDeg: null, ratio: RATIO, layers };
      return { place, altitudeFt, wind, glider };
    });
  });
  afterAll(() => [folder, phone].forEach(({ remove }) => remove()));

  test('the ring is never longer than the truth, on its spokes or between them', async () => {
    const [tooLong, shares] = [[], []];
    for (const start of starts) {
      const { outline } = await glideRing(start.glider, phone.terrain.heights);
      const ring = [...outline, outline[0]].map(({ lat, lon }) => [lon, lat]);
      for (let course = 0; course < 360; course += 2) {
        const { nm } = walk(start, course);
        if (ringContains(ring, travel(start.place, course, nm))) tooLong.push([start, course]);
        if (course % 5 === 0) shares.push(distanceNm(start.place, outline[course / 5]) / nm);
      }
    }
    expect(tooLong).toEqual([]);
    // A ring of no size would pass the first check.
    expect(shares.sort((a, b) => a - b)[shares.length / 2]).toBeGreaterThan(0.75);
  });

  test('a field is in reach only if the walk gets there, and at the height given', async () => {
    const verdicts = { inReach: 0, ridge: 0, outOfReach: 0 };
    for (const start of starts) {
      for (let index = 1; index <= 60; index++) {
        const [course, nm] = [360 * spread(index, 13), 0.3 + 7 * spread(index, 17)];
        const place = travel(start.place, course, nm);
        const field = { ...place, elevationFt: groundFt(place) };
        const reach = await fieldReach(start.glider, field, phone.terrain.heights);
        verdicts[reach.verdict]++;
        if (reach.verdict !== 'inReach') continue;
        const end = walk(start, course, nm);
        expect(end.nm).toBeGreaterThanOrEqual(nm);
        expect(Math.abs(end.altitudeFt - field.elevationFt - reach.aboveFieldFt)).toBeLessThan(20);
      }
    }
    expect(Math.min(...Object.values(verdicts))).toBeGreaterThan(100);
  });
});
