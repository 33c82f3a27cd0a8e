import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { contactOf } from '@/services/airspace/contact';
import { shelvesAlong, stackOf } from '@/services/airspace/stack';
import { shelfWords } from '@/services/airspace/words';
import { destination, initialBearing } from '@/utils/geodesy';
import { readManifest } from '../../../backend/formats/manifestFile';
import { storedOutline } from '../../../backend/pipeline/airspace/outline';
import { unpackRings } from '@/utils/packedRings';
import { openPhone } from '../../../dev/node/phone';
import {
  faaFeatures,
  featuresOf,
  isWanted,
  probeFile,
  referenceLookup,
} from '../../support/faaAirspace';
import { nationwideDatabase } from '../../support/nationwide';
import { describeOnRealData } from '../../support/realData';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };

function publishedLimit(row, end) {
  const value = Number(row[`${end}_VAL`]);
  const feet = value === -9998 ? null : row[`${end}_UOM`] === 'FL' ? value * 100 : value;
  return `${feet}${row[`${end}_CODE`] === 'SFC' ? ' AGL' : ''}`;
}
const asPublished = (row) =>
  `${row.NAME} ${publishedLimit(row, 'LOWER')} ${publishedLimit(row, 'UPPER')}`;
const heldLimit = ({ feet, datum }) => `${feet}${datum === 'agl' ? ' AGL' : ''}`;
const asHeld = ({ name, floor, ceiling }) => `${name} ${heldLimit(floor)} ${heldLimit(ceiling)}`;

function metresFromOutline([lon, lat], rings) {
  const across = Math.cos((lat * Math.PI) / 180);
  let least = Infinity;
  for (const ring of rings) {
    for (let at = 2; at < ring.length; at += 2) {
      const x = (ring[at] - lon) * across;
      const y = ring[at + 1] - lat;
      const dx = (ring[at - 2] - ring[at]) * across;
      const dy = ring[at - 1] - ring[at + 1];
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy);
      const share = along > 1 ? 1 : along > 0 ? along : 0;
      const squared = (x + share * dx) ** 2 + (y + share * dy) ** 2;
      if (squared < least) least = squared;
    }
  }
  return Math.sqrt(least) * 111_320;
}

describeOnRealData("the nation's airspace", () => {
  let app, all, features, packagesDir;
  beforeAll(async () => {
    packagesDir = await nationwideDatabase();
    app = await openPhone({ packagesDir });
    all = await app.airspace.within(WORLD);
    features = faaFeatures();
  });
  afterAll(() => app.remove());

  const probe = (label) => probeFile().probes.find((each) => each.label.includes(label));

  /** Each is in the bounds of some volume, where a lookup can go wrong. */
  const seededPlaces = (count) =>
    fc
      .sample(fc.noBias(fc.tuple(fc.nat(all.length - 1), fc.nat(1e6), fc.nat(1e6))), {
        seed: 18,
        numRuns: count,
      })
      .map(([index, up, across]) => {
        const { west, south, east, north } = all[index].bounds;
        return {
          lat: south + ((north - south) * up) / 1e6,
          lon: west + ((east - west) * across) / 1e6,
        };
      });

  test("agrees with GDAL's answer at every probe", async () => {
    const { probes } = probeFile();
    expect(probes).toHaveLength(49);
    for (const { label, inside, ...place } of probes) {
      const expected = inside.filter((row) => isWanted(row.file, row)).map(asPublished);
      const found = (await app.airspace.at(place)).map(asHeld);
      expect([label, ...found.sort()]).toEqual([label, ...expected.sort()]);
    }
  });

  test("agrees with turf on the FAA's own outlines at 10,000 points, but within 10 m of an edge", async () => {
    const reference = referenceLookup(features);
    let onAnEdge = 0;
    for (const place of seededPlaces(10_000).sort((a, b) => a.lon - b.lon)) {
      const expected = reference(place).map(({ properties }) => asPublished(properties));
      const found = (await app.airspace.at(place)).map(asHeld);
      if (found.sort().join() === expected.sort().join()) continue;
      onAnEdge++;
      const rings = all.flatMap((volume) => volume.rings);
      expect(metresFromOutline([place.lon, place.lat], rings)).toBeLessThan(10);
    }
    expect(onAnEdge).toBeLessThan(5);
  });

  test('moves no corner of a Class B, as the server sends it, by more than 10 m', () => {
    const served = featuresOf('query-replies/class-b.BOS-DCA-JFK-PHL.geojson.gz');
    const moves = served.map((feature) => {
      const rings = unpackRings(storedOutline(feature).rings);
      const corners = feature.geometry.coordinates.flat();
      return Math.max(...corners.map((corner) => metresFromOutline(corner, rings)));
    });
    expect(Math.max(...moves)).toBeLessThan(10);
  });

  test('adds under 8 MB to the database', () => {
    const database = new Sqlite(join(packagesDir, readManifest(packagesDir).packages[0].url), {
      readonly: true,
    });
    const bytes = database.prepare("SELECT sum(pgsize) FROM dbstat WHERE name LIKE 'airspace%'");
    expect(all).toHaveLength(features.length);
    expect(bytes.pluck().get()).toBeLessThan(8e6);
    database.close();
  });

  test('says the same along a path as at each point of it', async () => {
    for (const [index, from] of seededPlaces(100).entries()) {
      const to = destination(from, index * 45, 70);
      const crossings = await app.airspace.along([from, to]);
      for (let nm = 0.5; nm < 70; nm += 3) {
        const ends = crossings.flatMap(({ fromNm, toNm }) => [fromNm, toNm]);
        if (ends.some((end) => Math.abs(end - nm) < 0.05)) continue;
        const over = crossings.filter(({ fromNm, toNm }) => fromNm < nm && nm < toNm);
        const here = await app.airspace.at(destination(from, initialBearing(from, to), nm));
        expect(over.map(({ volume }) => volume.id).sort()).toEqual(here.map(({ id }) => id).sort());
      }
    }
  });

  test('is found on both sides of 180°', async () => {
    const stretches = shelvesAlong(await app.airspace.along([probe('Honolulu'), probe('Guam')]));
    const pacific = await app.airspace.within({ west: 140, south: 10, east: -150, north: 25 });
    const both = expect.arrayContaining(['Honolulu Class B', 'Andersen AFB Class D']);
    expect(stretches.map(({ shelf }) => shelf.title)).toEqual(both);
    expect(pacific.map(({ title }) => title)).toEqual(both);
  });

  test.each([
    ['Seattle: SEA', ['Class B surface to 10,000']],
    ['Fort Campbell', ['A-371 surface to 2,000', 'Class D surface to 3,100']],
    ['OAK', ['Class C surface to 4,000', 'Class B 2,100 to 10,000']],
    ['San Diego VFR corridor', ['Class B surface to 3,300', 'Class B 4,700 to 10,000']],
    ['A-531', ['A-531 200 AGL to 1,500 AGL']],
    ['R-4808N', ['R-4808N surface to unlimited']],
    ['Pruitt', ['Pruitt A MOA above 1,500 AGL to 6,000', 'Howard East MOA 9,000 to below FL180']],
    ['Sells 1', ['R-2304 surface to FL240', 'Sells 1 MOA 10,000 to below FL180']],
  ])('comes to one stack, lowest first: %s', async (label, expected) => {
    const stack = stackOf(await app.airspace.at(probe(label)));
    expect(stack.filter(({ kind }) => kind !== 'modeC').map(shelfWords)).toEqual(expected);
  });

  test.each([
    ['St Louis Class D', 38.66, -90.65, 'Spirit Tower', 124.75],
    ['New York Class B', 40.69, -74.17, 'Newark Tower', 118.3],
  ])('names whom to call in the %s', async (title, lat, lon, name, mhz) => {
    const from = { lat, lon, altitudeFtMsl: 2000 };
    const volume = (await app.airspace.at(from)).find(({ kind }) => title.endsWith(kind.at(-1)));
    expect(await contactOf(volume, from, app.airports.details, app.clock.now())).toEqual({
      name,
      mhz,
    });
  });

  test("has NASR's hours for a part-time Class D", async () => {
    const [renton] = (await app.airspace.at({ lat: 47.493, lon: -122.2 })).filter(
      ({ kind }) => kind === 'classD',
    );
    expect(renton.hours).toMatch(/^CLASS D SVC 0700-2[01]00.*OTHER TIMES CLASS G/);
  });

  test('does not speak for Canada or Mexico, but does for the territories', async () => {
    const places = [
      [51.1, -114],
      [19.4, -99.1],
      [18.44, -66],
      [13.5, 144.8],
      [47.5, -122.3],
    ];
    const abroad = places.map(([lat, lon]) => app.airspace.isAbroad({ lat, lon }));
    expect(await Promise.all(abroad)).toEqual([true, true, false, false, false]);
  });
});
