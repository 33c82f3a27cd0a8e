import { XMLParser } from 'fast-xml-parser';
import { createStore } from 'zustand/vanilla';
import { createFlightService } from '@/services/flights/flightService';
import { planeTrack } from '@/services/flights/planeTrack';
import { exportTrack } from '@/services/flights/trackExports';
import { fromAbove, fromTheSide } from '@/services/flights/trackSketch';
import { createMotionService } from '@/services/motion/motionService';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { createSettingsService } from '@/services/settings/settingsService';
import { fakeHandset, fixAt, manualClock, memoryKeyValues, settle } from '../../support/fakePorts';

// Flat ground at 500 ft, on which everything goes north. A minute of latitude is a mile.
const latAt = (nm) => 40 + nm / 60;
const FIELDS = [
  { ident: 'AAA', lat: latAt(0), lon: -93, elevationFt: 500 },
  { ident: 'BBB', lat: latAt(10), lon: -93, elevationFt: 500 },
];

function memoryFiles() {
  const disk = { held: new Map(), isFull: false };
  const handle = (name) => ({
    read: async (offset, length) => disk.held.get(name).subarray(offset, offset + length),
    async write(offset, bytes) {
      if (disk.isFull) throw new Error('The disk is full');
      const old = disk.held.get(name) ?? Buffer.alloc(0);
      disk.held.set(
        name,
        Buffer.concat([old.subarray(0, offset), bytes, old.subarray(offset + bytes.length)]),
      );
    },
    close: async () => {},
  });
  return Object.assign(disk, {
    sizeOf: async (name) => disk.held.get(name)?.length ?? null,
    openToRead: async (name) => handle(name),
    openToWrite: async (name) => handle(name),
    remove: async (name) => void disk.held.delete(name),
  });
}

async function rigOf({ hasTerrain = true } = {}) {
  const kept = { files: memoryFiles(), keyValues: memoryKeyValues(), toasts: { show: jest.fn() } };
  const rig = { ...kept, nm: 0, overFt: 0, clock: manualClock() };

  /** As after a kill: only what was stored is left. */
  rig.restart = async (afterMs = 0) => {
    const clock = manualClock(new Date(rig.clock.now() + afterMs).toISOString());
    const needs = {
      ...kept,
      clock,
      ownship: createOwnshipService({ clock }),
      settings: createSettingsService({ ...kept, handset: fakeHandset() }),
      terrain: { store: createStore(() => ({ aboveGroundFt: null })) },
      airports: { nearest: async ({ lat }) => [FIELDS[lat < latAt(5) ? 0 : 1]] },
    };
    Object.assign(rig, needs, {
      flights: createFlightService({ ...needs, motion: createMotionService(needs) }),
    });
    await settle();
  };
  /** Ends so many feet above the ground. */
  rig.go = async (seconds, groundSpeedKt, toFt = rig.overFt, origin = 'internal') => {
    for (let left = seconds; left > 0; left--) {
      rig.clock.advance(1000);
      rig.nm += groundSpeedKt / 3600;
      rig.overFt += (toFt - rig.overFt) / left;
      rig.terrain.store.setState({ aboveGroundFt: hasTerrain ? rig.overFt : null });
      rig.ownship.report(
        origin,
        fixAt(latAt(rig.nm), -93, { groundSpeedKt, altitudeFt: 500 + rig.overFt }),
      );
      await settle();
    }
  };
  /** Each is 5 nm, at the speed of a car on a highway. */
  rig.climb = () => rig.go(300, 60, 2500);
  rig.land = () => rig.go(300, 60, 0).then(() => rig.go(30, 12));
  rig.park = () => rig.go(301, 0);
  rig.listed = () => rig.flights.store.getState().flights;
  rig.current = () => rig.flights.recording.getState().current;
  await rig.restart();
  return rig;
}

describe.each([
  ['with terrain', true],
  ['with no terrain', false],
])('the recorder, %s', (_, hasTerrain) => {
  test('keeps a flight from takeoff to parking, with its fields, times and distance', async () => {
    const rig = await rigOf({ hasTerrain });
    const rollAt = rig.clock.now();
    await rig.climb();
    expect([rig.current().flight.from, rig.listed()]).toEqual(['AAA', []]);
    await rig.land();
    await rig.park();

    const [flight] = rig.listed();
    expect(rig.listed()).toMatchObject([{ from: 'AAA', to: 'BBB', isSimulated: false }]);
    expect((flight.takeoffAt - rollAt) / 1000).toBeCloseTo(0, -1);
    expect((flight.landedAt - rollAt) / 1000).toBeCloseTo(600, -1);
    expect(Math.abs(flight.distanceNm - 10.1)).toBeLessThan(0.1);
    await rig.restart();
    expect(await rig.flights.track(flight.id)).toHaveLength(flight.pointCount);

    await rig.flights.remove(flight.id);
    expect([rig.listed(), rig.current(), rig.files.held.size]).toEqual([[], null, 0]);
  });

  test('leaves no trace of a drive at 80 mph, also past an airport and over a high bridge', async () => {
    const rig = await rigOf({ hasTerrain });
    await rig.go(200, 70);
    await rig.go(15, 70, 800);
    await rig.go(15, 70, 0);
    expect(rig.current()).toBeNull();
    await rig.go(20, 10);
    expect([rig.listed(), rig.files.held.size, rig.keyValues.keys()]).toEqual([[], 0, []]);
  });

  test.each([25, 60])(
    'ends at parking when the drive home at %i kt starts at once',
    async (knots) => {
      const rig = await rigOf({ hasTerrain });
      await rig.climb();
      await rig.land();
      await rig.go(120, 0);
      await rig.go(600, knots);
      await rig.park();
      const [flight] = rig.listed();
      expect([rig.listed().length, flight.to, Math.round(flight.distanceNm)]).toEqual([
        1,
        'BBB',
        10,
      ]);
      expect((await rig.flights.track(flight.id)).at(-1).lat).toBeCloseTo(latAt(10.1), 3);
    },
  );

  test('takes a stop and go as one flight', async () => {
    const rig = await rigOf({ hasTerrain });
    await rig.climb();
    await rig.land();
    await rig.climb();
    expect(rig.listed()).toEqual([]);
    expect(rig.current().flight).toMatchObject({ from: 'AAA', to: null, landedAt: null });
  });

  test('takes slow flight into a wind for no landing, even over a field', async () => {
    const rig = await rigOf({ hasTerrain });
    await rig.climb();
    await rig.go(700, 30);
    expect([rig.listed(), rig.current().flight.landedAt]).toEqual([[], null]);
  });
});

describe('a kill', () => {
  test('loses under ten seconds, whenever it comes, and the flight goes on', async () => {
    const rig = await rigOf();
    await rig.go(150, 60, 2500);
    for (let seconds = 10; seconds < 20; seconds++) {
      await rig.go(seconds, 60);
      await rig.restart();
      expect(rig.clock.now() - rig.current().track.at(-1).at).toBeLessThan(10_000);
    }
    await rig.land();
    await rig.park();
    expect(rig.listed()).toMatchObject([{ from: 'AAA', to: 'BBB' }]);
  });

  test('in the middle of a write, with no restart until next day, keeps the flight so far', async () => {
    const rig = await rigOf();
    await rig.climb();
    const [[name, bytes]] = rig.files.held;
    rig.files.held.set(name, Buffer.concat([bytes, Buffer.alloc(23)]));
    await rig.restart(86_400_000);
    expect(rig.listed()).toMatchObject([{ from: 'AAA', to: null, landedAt: null }]);
    expect(rig.listed()[0].distanceNm).toBeCloseTo(5, 0);
  });
});

test('a phone that slept through the landing and wakes in a car adds nothing to the flight', async () => {
  const rig = await rigOf();
  await rig.climb();
  rig.clock.setWall('2027-01-07T21:00:00Z');
  Object.assign(rig, { nm: 40, overFt: 0 });
  await rig.go(60, 60);
  expect([rig.current(), Math.round(rig.listed()[0].distanceNm)]).toEqual([null, 5]);
});

test('a full disk is told of once, and loses nothing if room is made', async () => {
  const rig = await rigOf();
  rig.files.isFull = true;
  await rig.climb();
  expect(rig.toasts.show).toHaveBeenCalledTimes(1);
  rig.files.isFull = false;
  await rig.go(6, 60);
  await rig.restart();
  expect(rig.current().flight.distanceNm).toBeCloseTo(5, 0);
});

test('the setting ends a recording, and no other starts', async () => {
  const rig = await rigOf();
  await rig.climb();
  rig.settings.change({ recordsFlights: false });
  await rig.climb();
  expect([rig.current(), rig.listed().length, rig.files.held.size]).toEqual([null, 1, 1]);
});

test('a recording that begins in the air is not from the field below', async () => {
  const rig = await rigOf();
  rig.overFt = 3000;
  await rig.go(60, 100);
  expect(rig.current().flight.from).toBeNull();
});

test('a simulated flight is marked, and the phone’s own position stays out of it', async () => {
  const rig = await rigOf();
  await rig.go(60, 60, 100, 'sim');
  rig.nm = 500;
  await rig.go(320, 0, 0);
  const [flight] = rig.listed();
  expect([flight.isSimulated, Math.round(flight.distanceNm)]).toEqual([true, 1]);
  expect((await exportTrack({ flight, track: [] }, 'gpx')).name).toBe(
    '2027-01-07-From-AAA-simulated.gpx',
  );
});

test('a track of version 1 reads as its format says', async () => {
  const rig = await rigOf();
  const records = [
    '4954524b 01000000 00000000 00000000',
    '00d2496b c0ec4f1c 004748b7 7c150000',
    '02d2496b c0ec4f1c 004748b7 00000080',
  ];
  rig.files.held.set('flight-7.track', Buffer.from(records.join('').replaceAll(' ', ''), 'hex'));
  expect(await rig.flights.track(7)).toEqual([
    { at: 1.8e12, lat: 47.5, lon: -122, altitudeFt: 5500 },
    { at: 1.8e12 + 2000, lat: 47.5, lon: -122, altitudeFt: null },
  ]);
});

describe('a track across 180°, with one altitude missing', () => {
  const track = Array.from({ length: 200 }, (_, index) => ({
    at: 1.8e12 + index * 2000,
    lat: 52,
    lon: index < 100 ? 179 + index / 100 : index / 100 - 181,
    altitudeFt: index === 50 ? null : 1000,
  }));
  const flight = { takeoffAt: 1.8e12, endedAt: 1.8e12, from: '<A&', to: null };
  const parsed = async (format) =>
    new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
      (await exportTrack({ flight, track }, format)).text,
    );

  test('is shared in metres and UTC, and the missing altitude is never zero', async () => {
    const { name, trkseg } = (await parsed('gpx')).gpx.trk;
    expect(name).toBe('2027-01-15 From <A&');
    expect(trkseg.trkpt[0]).toEqual({
      lat: '52.000000',
      lon: '179.000000',
      ele: 304.8,
      time: '2027-01-15T08:00:00Z',
    });
    expect(trkseg.trkpt[50]).not.toHaveProperty('ele');
    const places = (await parsed('kml')).kml.Placemark.LineString.coordinates.split(' ');
    expect([places.length, places[0]]).toEqual([199, '179.000000,52.000000,304.8']);
  });

  test('is drawn from west to east with no jump, and its altitude with a break', () => {
    const size = { width: 300, height: 200 };
    for (const line of [
      fromAbove(track, size, 10),
      planeTrack(track, 1e-5).flatMap((part) => part.line),
    ]) {
      expect(line.length).toBeGreaterThanOrEqual(200);
      expect(line).toEqual(line.toSorted((a, b) => a.x - b.x));
    }
    expect(fromTheSide(track, size, 2000).map(({ length }) => length)).toEqual([50, 149]);
  });
});
