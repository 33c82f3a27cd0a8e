import fc from 'fast-check';
import { CLEAR, FIRST_ECHO, UNKNOWN } from '@/constants/radar';
import { ApiError } from '@/models/apiError';
import { wantedPieces } from '@/services/radar/wantedPieces';
import { ringContains } from '@/utils/bounds';
import { visibleBounds } from '@/utils/groundView';
import { coarsen } from '@/utils/radar/coarsen';
import { pieceName } from '@/utils/radar/pieces';
import { levelsOf, readRuns, runsOf, writeRuns } from '@/utils/radar/runs';
import { toInstant } from '@/utils/weather/reportTime';
import { showerUplinks } from '../../../dev/fakes/links/radarFrames';
import { STORM_AREA } from '../../../dev/fakes/weather/advisories';
import { sampleRadarPiece, sampleRadarTimes } from '../../../dev/fakes/weather/showers';
import { manualClock } from '../../support/fakePorts';
import { painted, radarRig, viewOver } from '../../support/radarRig';

const SHOWERS = { lat: 47.4, lon: -123.6 };
const DRY = { lat: 47.1, lon: -122.9 };
const SEEDED = { seed: 21, numRuns: 200 };

function sampleRig(keyValues?, clock = manualClock('2027-01-07T18:00:00Z')) {
  const api = {
    fetchRadarTimes: jest.fn(async () => ({
      items: sampleRadarTimes(clock.now()).map(toInstant),
      confirmedAt: { radar: toInstant(clock.now()) },
      failing: [],
    })),
    fetchRadarPiece: jest.fn(async (at, piece) => sampleRadarPiece(Date.parse(at), piece)),
  };
  const requests = () =>
    api.fetchRadarTimes.mock.calls.length + api.fetchRadarPiece.mock.calls.length;
  return { ...radarRig({ api, clock, keyValues }), requests };
}

function echoesOf(rig) {
  const levelAt = painted(rig.picture());
  return Array.from({ length: 1600 }, (_, at) => ({
    lat: 46.7 + 0.035 * Math.floor(at / 40),
    lon: -124.5 + 0.045 * (at % 40),
  })).filter((place) => levelAt(place) >= FIRST_ECHO);
}

test('radar is fetched only while it is shown, and no piece twice', async () => {
  const rig = sampleRig();
  await rig.wait(2);
  expect(rig.requests()).toBe(0);
  await rig.look(DRY);
  rig.radar.setLooping(true);
  await rig.settle();
  expect(rig.picture().times).toHaveLength(5);
  rig.radar.setLooping(false);
  await rig.wait(3);
  const pieces = rig.api.fetchRadarPiece.mock.calls.map(String);
  expect(new Set(pieces).size).toBe(pieces.length);

  rig.radar.hide();
  const before = rig.requests();
  await rig.wait(5);
  expect(rig.requests()).toBe(before);
});

test('offline, the last picture survives a restart, ages, and is hatched at 30 minutes', async () => {
  const first = sampleRig();
  await first.look(DRY);
  const rig = sampleRig(first.keyValues, manualClock('2027-01-07T18:26:00Z'));
  rig.network.set({ online: false });
  await rig.look(DRY);
  expect(rig.levelAt(DRY)).toBe(CLEAR);
  expect(rig.standing()).toMatchObject({ words: '28 min', isCurrent: false });
  await rig.wait(2);
  expect([rig.levelAt(DRY), rig.standing().words]).toEqual([UNKNOWN, 'too old']);
});

test.each([
  ['fails', () => Promise.reject(new ApiError('timeout'))],
  ['does not fill its square', async () => [{ west: -123, south: 45, side: 400, runs: '400a' }]],
])('a piece that %s stays unknown until a retry brings it', async (_, answer) => {
  const rig = sampleRig();
  const working = rig.api.fetchRadarPiece.getMockImplementation();
  rig.api.fetchRadarPiece.mockImplementation(answer);
  await rig.look(DRY);
  expect(rig.levelAt(DRY)).toBe(UNKNOWN);
  expect(rig.standing()).toMatchObject({ words: 'unknown', isCurrent: false, canRetry: true });
  rig.api.fetchRadarPiece.mockImplementation(working);
  rig.radar.retry();
  await rig.settle();
  expect(rig.levelAt(DRY)).toBe(CLEAR);
  expect(rig.standing()).toMatchObject({ words: '2 min', isCurrent: true, advice: null });
});

test.each([-60, 60])(
  'a phone whose clock is out by %i minutes draws nothing, and says why',
  async (minutes) => {
    const rig = sampleRig();
    rig.api.fetchRadarTimes.mockResolvedValue(await rig.api.fetchRadarTimes());
    rig.clock.setWall(toInstant(rig.clock.now() + minutes * 60_000));
    await rig.look(DRY);
    expect(rig.levelAt(DRY)).toBe(UNKNOWN);
    expect(rig.standing()).toMatchObject({
      isCurrent: false,
      advice: expect.stringMatching('clock'),
    });
  },
);

test('ADS-B takes over once the internet’s picture falls behind, with the same showers in their SIGMET', async () => {
  const rig = sampleRig();
  rig.hear(...showerUplinks(rig.clock.now()));
  await rig.look(SHOWERS);
  const sources = [rig.picture().source];
  const echoes = [echoesOf(rig)];
  rig.network.set({ online: false });
  await rig.wait(6);
  rig.hear(...showerUplinks(rig.clock.now()));
  rig.clock.advance(2000);
  expect([...sources, rig.picture().source]).toEqual(['internet', 'adsb']);
  for (const places of [...echoes, echoesOf(rig)]) {
    expect(places.length).toBeGreaterThan(80);
    expect(places.filter((place) => !ringContains(STORM_AREA, place))).toEqual([]);
  }
});

test('views anywhere in one 2° square ask for the very same pieces', () => {
  const asked = [47.01, 48, 48.99].flatMap((lat) =>
    [-122.99, -121.01].flatMap((lon) =>
      [9, 11, 14].map((zoom) => wantedPieces(viewOver({ lat, lon }, zoom)).join()),
    ),
  );
  expect(new Set(asked).size).toBe(1);
});

test('a few pieces cover the whole of any view', () => {
  const between = (min, max) => fc.integer({ min: min * 50, max: max * 50 }).map((at) => at / 50);
  fc.assert(
    fc.property(between(26, 49), between(-124, -67), between(2, 12), (lat, lon, zoom) => {
      const view = viewOver({ lat, lon }, zoom);
      const pieces = wantedPieces(view);
      const seen = visibleBounds(view, 0);
      expect(pieces.length).toBeLessThanOrEqual(16);
      for (const west of [Math.max(seen.west, -129.9), Math.min(seen.east, -60.1)]) {
        for (const south of [Math.max(seen.south, 20.1), Math.min(seen.north, 54.9)])
          expect(pieces).toContain(pieceName(parseInt(pieces[0]), { west, south }));
      }
    }),
    SEEDED,
  );
});

test('any square survives being written, and coarsens to the highest of each four cells', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(7), fc.nat(20)), { maxLength: 30 }), (stretches) => {
      const levels = new Uint8Array(64);
      levels.set(stretches.flatMap(([level, count]) => Array(count).fill(level)).slice(0, 64));
      const runs = readRuns(writeRuns(runsOf(levels)), 64);
      expect(levelsOf({ runs, columns: 8, rows: 8 })).toEqual(levels);
      const highest = new Uint8Array(16).map((_, at) =>
        Math.max(...[0, 1, 8, 9].map((step) => levels[16 * (at >> 2) + 2 * (at & 3) + step])),
      );
      expect(levelsOf({ runs: coarsen(runs, 8, 2), columns: 4, rows: 4 })).toEqual(highest);
    }),
    SEEDED,
  );
});
