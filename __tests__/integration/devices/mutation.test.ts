import { notamSchema, weatherReportSchema } from '@/models/weather';
import { createFrameReader } from '@/services/devices/gdl90/frames';
import { writeSentence } from '@/services/devices/nmea/sentence';
import { frame } from '../../../dev/fakes/links/gdl90Frames';
import { describeOnRealData } from '../../support/realData';
import { decodeAll, deviceFile, raggedPieces, seededRandom } from '../../support/recordings';
import { sampleStream } from '../../support/sampleStreams';
import { readRecording } from '../../../dev/tools/recordingFile';

/** Damages messages and then mends their checksums, so that the damage reaches what lies behind them. */
function resealed(bytes: Buffer, below: (limit: number) => number) {
  const frames = [];
  createFrameReader({ good: 0, damaged: 0 }, (message, length) => {
    for (let flips = below(5); flips > 0; flips--)
      message[below(below(2) ? length : Math.min(length, 48))] ^= 1 << below(8);
    return message[0] > 20 || frames.push(frame([...message.subarray(0, length)])) > 0;
  })(bytes);
  if (frames.length > 0) return Buffer.concat(frames);

  const oddities = ['', '-1', '1e999', 'NaN', '99999999999999999999', '.', 'constructor', ',,'];
  const lines = bytes
    .toString('latin1')
    .split('\n')
    .map((line) => {
      const fields = line.replace(/^\$|\*.*\s*$/g, '').split(',');
      fields[1 + below(fields.length)] = oddities[below(oddities.length)];
      if (below(8) === 0) fields.length = 1 + below(fields.length);
      return line.startsWith('$') ? writeSentence(fields) : `${fields}\n`;
    });
  return Buffer.from(lines.join(''), 'latin1');
}

function survives(original: Buffer, rounds: number) {
  let records = 0;
  for (let seed = 1; seed <= rounds; seed++) {
    const random = seededRandom(seed);
    const below = (limit: number) => Math.floor(random() * limit);
    const bytes = resealed(original, below);
    for (let hits = seed % 2 ? bytes.length / 300 : 0; hits > 0; hits--)
      bytes[below(bytes.length)] = below(256);

    const { fixes, traffic, weather, notams, skies } = decodeAll(raggedPieces(bytes, 2000, seed));
    const isSane = (record) =>
      Math.abs(record.lat) <= 90 &&
      Math.abs(record.lon) <= 180 &&
      !((record.groundSpeedKt ?? record.speedKt) < 0) &&
      Object.values(record).every((value) => typeof value !== 'number' || Math.abs(value) < 1e13);
    expect([...fixes, ...traffic].filter((record) => !isSane(record))).toEqual([]);
    expect(skies.filter(({ length }) => length > 200)).toEqual([]);
    weatherReportSchema.array().parse(weather);
    notamSchema.array().parse(notams);
    records += fixes.length + traffic.length + weather.length + notams.length;
  }
  expect(records).toBeGreaterThan(rounds / 2);
}

test.each(['adsb', 'gps', 'sim'] as const)(
  'a mutated %s sample gives only well-formed records',
  (kind) => {
    survives(sampleStream(kind), 120);
  },
);

describeOnRealData('mutated recordings give only well-formed records', () => {
  test.each([
    ['gdl90/stratux-chicago-30s.gdl90', 4],
    ['fisb/indiana-2020.978', 2],
    ['fisb/tfr-indianapolis-2020.978', 200],
    ['nmea/gpsd/neo-m8n.log', 20],
  ])('%s', (name, rounds) => {
    survives(Buffer.concat(readRecording(deviceFile(name)).map(({ bytes }) => bytes)), rounds);
  });
});
