import { readdirSync } from 'node:fs';
import { describeOnRealData, realData } from '../../support/realData';
import {
  decodeAll,
  deviceFile,
  jsonLinesOf,
  listeningDecoder,
  raggedPieces,
} from '../../support/recordings';

const KT_PER_MPS = 1.943844;
const FT_PER_M = 3.28084;
const timeOfDay = (at: number | string) => new Date(at).toISOString().slice(11, 23);

/** The times of day of the sentences that match. */
function timesOf(log: Buffer, pattern: RegExp) {
  return [...log.toString('latin1').matchAll(pattern)].map(([, digits]) =>
    Number(digits)
      .toFixed(3)
      .padStart(10, '0')
      .replace(/^(..)(..)/, '$1:$2:'),
  );
}

/**
 * Fixes are matched by time of day, since gpsd moves old dates on by 1,024 weeks. Isogon differs
 * on purpose in one way: it does not believe the altitude of a three-satellite fix.
 */
function differences(
  log: Buffer,
  fixes,
  theirs: Map<string, { lat; lon; altMSL; speed; track; mode }>,
) {
  const ours = new Map<string, (typeof fixes)[0]>(fixes.map((fix) => [timeOfDay(fix.at), fix]));
  const withAltitude = new Set(timesOf(log, /GGA,([\d.]+),/g));
  const flat = timesOf(log, /GGA,([\d.]+),(?:[^,]*,){5}0?3,/g);
  const withSpeed = new Set(timesOf(log, /RMC,([\d.]+),A,/g));
  const found = [];
  theirs.forEach(({ lat, lon, altMSL, speed, track, mode }, time) => {
    const fix = ours.get(time);
    if (!fix) return void found.push(`${time} missing`);
    const checks = {
      lat: Math.abs(fix.lat - lat) < 1e-6,
      lon: Math.abs(fix.lon - lon) < 1e-6,
      altitude: flat.includes(time)
        ? fix.altitudeFt === null
        : !withAltitude.has(time) ||
          altMSL === undefined ||
          mode < 3 ||
          Math.abs(fix.altitudeFt - altMSL * FT_PER_M) < 0.1,
      speed:
        !withSpeed.has(time) ||
        speed === undefined ||
        Math.abs(fix.groundSpeedKt - speed * KT_PER_MPS) < 0.1,
      track: track === undefined || Math.abs(fix.trackDeg - (track % 360)) < 0.1,
    };
    for (const [field, agrees] of Object.entries(checks))
      if (!agrees) found.push(`${time} ${field}`);
  });
  // gpsd reports a fix when its cycle of sentences ends, and so misses one wherever a log is cut.
  const placeOf = ({ lat, lon }) => `${lat.toFixed(6)} ${lon.toFixed(6)}`;
  const places = new Set([...theirs.values()].map(placeOf));
  const extra = [...ours].filter(([time, fix]) => !theirs.has(time) && !places.has(placeOf(fix)));
  return extra.length > 3 ? [...found, `${extra.length} extra`] : found;
}

describeOnRealData('NMEA recordings, against gpsd', () => {
  const logs = readdirSync(realData('devices/nmea/gpsd')).filter((name) => name.endsWith('.log'));

  test.each(logs)('%s gives the same fixes, however it is cut', (name) => {
    const bytes = deviceFile(`nmea/gpsd/${name}`);
    // Statuses from 5 up are dead reckoning and simulation, which Isogon refuses.
    const theirs = jsonLinesOf(`nmea/gpsd/${name}.chk`)
      .filter(
        (report) =>
          report.class === 'TPV' &&
          report.mode >= 2 &&
          report.time &&
          report.lat &&
          !(report.status >= 5),
      )
      .map((report): [string, typeof report] => [timeOfDay(report.time), report]);
    const ours = decodeAll(raggedPieces(bytes, 20));
    expect(JSON.stringify(ours)).toBe(JSON.stringify(decodeAll([bytes])));
    expect(differences(bytes, ours.fixes, new Map(theirs))).toEqual([]);
  });

  test.each(['neo-m8n', 'bu353s4', 'bt451', 'furuno_gl_ga', 'garmin-10x', 'sl869'])(
    '%s ends with the same sky',
    (name) => {
      const describe = (el, az, used) => `${el}/${az}/${used}`;
      const { satellites } = jsonLinesOf(`nmea/gpsd/${name}.log.chk`).findLast(
        (report) => report.satellites,
      );
      const ours = decodeAll([deviceFile(`nmea/gpsd/${name}.log`)]).skies.at(-1);
      expect(ours.length).toBeGreaterThan(5);
      expect(
        ours
          .map(({ place, usedInFix }) =>
            describe(place?.elevationDeg ?? 0, place?.azimuthDeg ?? 0, usedInFix),
          )
          .sort(),
      ).toEqual(satellites.map(({ el = 0, az = 0, used }) => describe(el, az, used)).sort());
    },
  );

  test('a real flight at up to ten fixes a second gives the same fixes', () => {
    const log = deviceFile('nmea/flight/michigan-2015.nmea');
    const { fixes } = decodeAll(raggedPieces(log, 4000));
    const theirs = jsonLinesOf('nmea/flight/michigan-2015.expected.jsonl').filter(({ lat }) => lat);
    expect(differences(log, fixes, new Map(theirs.map((fix) => [fix.utc, fix])))).toEqual([]);
  });

  test('an X-Plane data packet gives the values that its own decoder read', () => {
    const { hex, expected } = JSON.parse(deviceFile('sim/vectors.json').toString()).xplane10_data;
    const { decoder, heard } = listeningDecoder();
    decoder.pushDatagram(Buffer.from(hex, 'hex'));
    expect(heard.fixes).toMatchObject([
      {
        lat: expected.lat,
        lon: expected.lon,
        altitudeFt: expected.alt_ft_msl,
        groundSpeedKt: expected.ground_speed_kt,
        trackDeg: null,
      },
    ]);
  });
});
