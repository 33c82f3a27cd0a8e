import fc from 'fast-check';
import { clearanceBands } from '@/services/terrain/clearance';
import { coarseCell } from '../../support/coarseCells';
import { scratchFolder } from '../../support/commands';
import { cutTerrain, openTerrain, VOID_M, writeInputs } from '../../support/elevation';
import { fixAt, settle } from '../../support/fakePorts';
import { travel } from '../../support/sphere';

// A plain 381 m (1,250 ft) high, with a spike of 3,048 m (10,000 ft) and a void in its north.
const SPIKE = { lat: -24.5, lon: 133.5 };
const PLAIN = { lat: -24.8, lon: 133.2 };
const IN_THE_VOID = { lat: -24.05, lon: 133.2 };

let built, phone;
beforeAll(async () => {
  built = scratchFolder();
  const cut = (region, files) => cutTerrain(built.path, writeInputs(built.path, files), { region });
  const outback = coarseCell([-25, 133], 201, (north, east) =>
    north > 0.9 ? VOID_M : north === 0.5 && east === 0.5 ? 3048 : 381,
  );
  await cut('Outback', outback);
  const eastOnly = coarseCell([-25, 133], 41, (north, east) =>
    east < 0.8 ? VOID_M : north < 0.3 ? 762 : 100,
  );
  await cut('Overlap', eastOnly);
  await cut(
    'Dead Sea',
    coarseCell([31, 35], 41, () => -381),
  );
  await cut('Fiji', {
    ...coarseCell([-17, 179], 41, () => 381),
    ...coarseCell([-17, -180], 41, () => 762),
  });
});
afterAll(() => built.remove());
beforeEach(async () => void (phone = await openTerrain(built.path)));
afterEach(() => phone.remove());

async function fly({ lat, lon }, values = {}) {
  phone.ownship.report('internal', fixAt(lat, lon, { groundSpeedKt: 100, ...values }));
  await phone.terrain.elevationFt({ lat, lon }).catch(() => null);
  await settle();
  return phone.terrain.store.getState();
}

describe('height above ground', () => {
  test('is the altitude less the ground, below sea level too', async () => {
    expect((await fly(PLAIN)).aboveGroundFt).toBeCloseTo(1750);
    expect((await fly({ lat: 31.5, lon: 35.5 }, { altitudeFt: -250 })).aboveGroundFt).toBeCloseTo(
      1000,
    );
  });

  test('is unknown over a void, off every package, without an altitude and without a fix', async () => {
    expect((await fly(IN_THE_VOID)).aboveGroundFt).toBeNull();
    expect((await fly({ lat: 40, lon: -93 })).aboveGroundFt).toBeNull();
    expect((await fly(PLAIN, { altitudeFt: null })).aboveGroundFt).toBeNull();
    await fly(PLAIN);
    phone.clock.advance(6000);
    expect(phone.terrain.store.getState()).toEqual({
      aboveGroundFt: null,
      ahead: null,
      clearance: 'noAltitude',
    });
  });

  test('is unknown while a tile cannot be read, and returns when it can', async () => {
    const { pixels } = phone.images;
    phone.images.pixels = () => Promise.reject(new Error('Not an image'));
    await expect(phone.terrain.elevationFt(PLAIN)).rejects.toThrow('Not an image');
    expect((await fly(PLAIN)).aboveGroundFt).toBeNull();
    phone.images.pixels = pixels;
    expect((await fly(PLAIN, { altitudeFt: 2250 })).aboveGroundFt).toBeCloseTo(1000);
  });

  test('goes by the higher of two packages, and either fills the other’s void', async () => {
    const feetAt = async (lat) => Math.round(await phone.terrain.elevationFt({ lat, lon: 133.9 }));
    expect([await feetAt(-24.9), await feetAt(-24.5), await feetAt(-24.05)]).toEqual([
      2500, 1250, 328,
    ]);
  });
});

describe('the coloring', () => {
  test('is red from exactly 100 ft below, and amber from exactly 1,000', () => {
    // 381 m is exactly 1,250 ft, so whole-number arithmetic gives the answer.
    const lowestWithin = (altitudeFt, feet) => Math.ceil(((altitudeFt - feet) * 381) / 1250);
    const wrong = Array.from({ length: 31_500 }, (_, index) => index - 1500).filter((feet) => {
      const { redFromM, amberFromM } = clearanceBands(feet);
      return redFromM !== lowestWithin(feet, 100) || amberFromM !== lowestWithin(feet, 1000);
    });
    expect(wrong).toEqual([]);
  });

  test.each([
    ['off while taxiing', { altitudeFt: 1290, groundSpeedKt: 15 }, 'onGround'],
    ['off without an altitude', { altitudeFt: null }, 'noAltitude'],
    ['on when low and fast', { altitudeFt: 1350 }, { redFromM: 381, amberFromM: 107 }],
    ['on in a hover', { altitudeFt: 2250, groundSpeedKt: 0 }, { redFromM: 656, amberFromM: 381 }],
  ])('is %s', async (_, values, clearance) => {
    expect((await fly(PLAIN, values)).clearance).toEqual(clearance);
  });
});

describe('a profile', () => {
  test('finds a spike of one post on any line through it, however long', async () => {
    const legNm = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 20, max: 1500 }));
    await fc.assert(
      fc.asyncProperty(fc.nat(359), legNm, legNm, async (courseDeg, beforeNm, afterNm) => {
        const route = [travel(SPIKE, courseDeg, -beforeNm), travel(SPIKE, courseDeg, afterNm)];
        const { lengthNm, highest } = await phone.terrain.profile(route);
        expect(lengthNm).toBeCloseTo(beforeNm + afterNm);
        expect(highest.elevationFt).toBeCloseTo(10_000);
        expect(Math.abs(highest.alongNm - beforeNm)).toBeLessThan(0.5 + lengthNm / 200);
      }),
      { seed: 8, numRuns: 30 },
    );
  });

  test('follows each leg, and leaves a void as a gap', async () => {
    const straight = await phone.terrain.profile([PLAIN, IN_THE_VOID]);
    expect(straight.highest.elevationFt).toBeCloseTo(1250);
    expect([straight.columnsFt[0], straight.columnsFt.at(-1)]).toEqual([1250, null]);
    const bent = await phone.terrain.profile([PLAIN, SPIKE, IN_THE_VOID]);
    expect(bent.highest.elevationFt).toBeCloseTo(10_000);
  });

  test('crosses 180°, has no highest point off every package, and may have no length', async () => {
    const { profile } = phone.terrain;
    const { columnsFt } = await profile([179.5, -179.5].map((lon) => ({ lat: -16.5, lon })));
    expect([...new Set(columnsFt)]).toEqual([1250, 2500]);
    expect((await profile([40, 41].map((lat) => ({ lat, lon: -93 })))).highest).toBeNull();
    expect((await profile([PLAIN, PLAIN])).highest).toEqual({ elevationFt: 1250, alongNm: 0 });
  });

  test('that follows the airplane decodes nothing at the next fix', async () => {
    const follow = async (altitudeFt) => {
      await fly(PLAIN, { altitudeFt });
      await phone.terrain.profile([PLAIN, { lat: -24.05, lon: 133.95 }]);
      return phone.images.decodes;
    };
    expect(await follow(3000)).toBe(await follow(3500));
  });
});
