import { describeOnRealData } from '../../support/realData';
import { decodeAll, deviceFile, linesOf, raggedPieces } from '../../support/recordings';

const RECORDINGS = {
  'stratux-chicago-flight': 'msl',
  'stratux-chicago-30s': 'msl',
  'stratux-texas': 'ellipsoid',
  'stratux-texas-tiny': 'ellipsoid',
  'stratux-colorado': 'msl',
  'copyleft/stratux-lancaster-flight': 'msl',
  'copyleft/dallas-ground': 'ellipsoid',
  'copyleft/ilevil-daytona': 'ellipsoid',
  'copyleft/ilevil-demo': 'ellipsoid',
};

const figure = (cell: string) => (cell === '' ? null : +cell);

/** gdl90py's rows, less the reports that the receiver itself marked as having no position. */
function expectedOf(name: string) {
  const [fixes, traffic] = [[], []];
  let heartbeat = { valid: true, utc: null };
  let awaitingAltitude = null;
  for (const line of linesOf(`gdl90/${name}.expected.csv`).slice(1)) {
    const cells = line.split(',');
    const id = cells[1];
    if (id === '0')
      [heartbeat, awaitingAltitude] = [{ valid: cells[21] === '1', utc: cells[22] }, null];
    if (id === '11' && awaitingAltitude) awaitingAltitude.altitudeFt = figure(cells[19]);
    if (id === '10' || id === '11') awaitingAltitude = null;
    if ((id !== '10' && id !== '20') || (+cells[4] === 0 && +cells[5] === 0)) continue;
    const [lat, lon, speed] = [+cells[4], +cells[5], figure(cells[12])];
    const trackDeg = cells[9] === '0' ? null : +cells[14];
    if (id === '20') {
      const [altitudeFt, climbFpm] = [figure(cells[6]), figure(cells[13])];
      traffic.push({
        lat,
        lon,
        trackDeg,
        altitudeFt,
        climbFpm,
        speedKt: speed,
        address: cells[3],
        airborne: cells[7] === '1',
        emitter: +cells[15],
        callsign: cells[16].replace(/[^ -~]/g, '').trim() || null,
      });
    } else if (heartbeat.valid) {
      fixes.push((awaitingAltitude = { lat, lon, trackDeg, groundSpeedKt: speed }));
      // The iLevil now and then sends midnight, and flags that time as invalid.
      if (heartbeat.utc && heartbeat.utc !== '00:00:00') awaitingAltitude.utc = heartbeat.utc;
    }
  }
  return { fixes, traffic };
}

const ROUNDING = { lat: 1e-6, lon: 1e-6, trackDeg: 0.006 };

function disagreements(ours, theirs) {
  const found = [];
  for (let index = 0; index < theirs.length && found.length < 5; index++) {
    for (const field in theirs[index]) {
      const [got, wanted] = [ours[index]?.[field], theirs[index][field]];
      const isClose = got !== null && wanted !== null && Math.abs(got - wanted) <= ROUNDING[field];
      if (got !== wanted && !isClose) found.push({ index, field, got, wanted });
    }
  }
  return found;
}

describeOnRealData('GDL90 recordings', () => {
  test.each(Object.entries(RECORDINGS))('%s, cut at random, agrees with gdl90py', (name, datum) => {
    const ours = decodeAll(raggedPieces(new Uint8Array(deviceFile(`gdl90/${name}.gdl90`)), 60_000));
    const theirs = expectedOf(name);
    const frames = JSON.parse(deviceFile('gdl90/counts.json').toString())[name];
    const total = (counts) => Object.values<number>(counts).reduce((sum, count) => sum + count, 0);
    const refused = total(frames.crc_ok_but_refused);
    const fixes = ours.fixes.map((fix) => ({
      ...fix,
      utc: new Date(fix.at).toISOString().slice(11, 19),
    }));

    expect(ours.counts).toEqual({
      good: total(frames.crc_ok_by_id) - refused,
      damaged: frames.crc_failures + refused,
    });
    expect([fixes.length, ours.traffic.length]).toEqual([
      theirs.fixes.length,
      theirs.traffic.length,
    ]);
    expect(disagreements(ours.traffic, theirs.traffic)).toEqual([]);
    expect(disagreements(fixes, theirs.fixes)).toEqual([]);
    expect([...new Set(fixes.map((fix) => fix.altitudeDatum))]).toEqual([datum]);
  });

  test('whole, as its real datagrams or a byte at a time, a recording reads the same', () => {
    const bytes = new Uint8Array(deviceFile('gdl90/stratux-chicago-30s.gdl90'));
    let at = 0;
    const datagrams = linesOf('gdl90/stratux-chicago-30s.datagrams.csv')
      .slice(1)
      .map((line) => bytes.subarray(at, (at += Number(line.split(',')[1]))));
    const whole = decodeAll([bytes]);
    expect(whole.weather.length).toBeGreaterThan(10);
    expect(JSON.stringify(decodeAll(datagrams))).toBe(JSON.stringify(whole));
    expect(JSON.stringify(decodeAll(raggedPieces(bytes, 1)))).toBe(JSON.stringify(whole));
  });

  test.each([
    ['stratux-chicago-30s', 2075],
    ['copyleft/dallas-ground', null],
  ])('%s gives an own pressure altitude of %s', (name, feet) => {
    expect(decodeAll([deviceFile(`gdl90/${name}.gdl90`)]).own[0].pressureAltitudeFt).toBe(feet);
  });
});
