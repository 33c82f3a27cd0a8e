import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { decodeRecording } from '../../../dev/tools/decodeRecording';
import { runScript, scratchFolder } from '../../support/commands';
import { sampleStream } from '../../support/sampleStreams';

const folder = scratchFolder();
afterAll(folder.remove);

function decode(bytes: Uint8Array | string, ...options: string[]) {
  const path = join(folder.path, 'recording');
  writeFileSync(path, bytes);
  return runScript('dev/tools/decode.ts', [path, ...options]);
}

test('a gzipped GDL90 recording becomes one JSON line per record, dated by --at', async () => {
  const { code, stdout, stderr } = await decode(
    gzipSync(sampleStream('adsb')),
    '--at',
    '2027-01-07 17:30',
  );
  const records = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const first = (type: string) => records.find((record) => record.type === type);
  expect([code, stderr]).toEqual([0, expect.stringMatching(/^\d+ messages read, 0 damaged/)]);
  expect(first('position')).toMatchObject({
    altitudeFtMsl: 3000,
    groundSpeedKt: 110,
    trackDeg: 135,
    source: 'external',
    at: '2027-01-07T18:00:00.000Z',
  });
  expect(first('traffic')).toMatchObject({
    callsign: 'N512ZS',
    speedKt: 105,
    receivedAt: '2027-01-07T18:00:00.000Z',
  });
  expect(first('weather')).toMatchObject({
    stationId: 'KSEA',
    kind: 'metar',
    source: 'adsb',
    flightCategory: 'VFR',
  });
  expect(first('notam')).toMatchObject({
    location: 'BFI',
    isTfr: false,
    endAt: '2027-01-08T00:00:00.000Z',
  });
});

test.each([
  ['gps', 'external'],
  ['sim', 'simulator'],
] as const)('three seconds of %s give three whole positions', (kind, source) => {
  const positions = [];
  decodeRecording(
    [{ bytes: sampleStream(kind), at: null }],
    1.8e12,
    (record) => record.type === 'position' && positions.push(record),
  );
  expect(positions).toMatchObject(
    Array(3).fill({ source, altitudeFtMsl: expect.closeTo(3000), trackDeg: 135 }),
  );
});

test.each([
  ['a shopping list', [], /holds no GDL90, NMEA or simulator message\n$/],
  ['', ['--at', '3/4/2018'], /^--at needs a time like .*\n$/],
])('bad input gets one line and no output', async (text, options, message) => {
  expect(await decode(text, ...options)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
