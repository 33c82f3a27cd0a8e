import { existsSync } from 'node:fs';
import { FIRST_ECHO } from '@/constants/radar';
import { decodeRecording } from '../../../dev/tools/decodeRecording';
import { readRecording } from '../../../dev/tools/recordingFile';
import { manualClock } from '../../support/fakePorts';
import { painted, radarRig } from '../../support/radarRig';
import { describeOnRealData, realData } from '../../support/realData';
import { deviceFile, FISB_CAPTURES, jsonLinesOf, linesOf } from '../../support/recordings';

const twoDigits = (value: number) => String(value).padStart(2, '0');
const arcmin = (degrees: number) => Math.round(degrees * 60);

/** As dump978 writes a block, but for its scale. */
const lineOf = ({ product, observedAt, north, west, south, east, levels }) =>
  [
    product,
    observedAt.slice(11, 16),
    ...[north, west + 360, north - south, east - west].map(arcmin),
    levels,
  ].join(' ');

function dump978Blocks(name: string) {
  if (!existsSync(realData(`devices/fisb/${name}.nexrad.txt.gz`))) return [];
  return linesOf(`fisb/${name}.nexrad.txt`).map((line) => {
    const [, kind, time, , ...rest] = line.split(' ');
    return [kind === 'Regional' ? 63 : 64, time, ...rest].join(' ');
  });
}

const fisbDecodeBlocks = (name: string) =>
  jsonLinesOf(`fisb/${name}.frames.jsonl`)
    .flatMap(({ frames = [] }) => frames)
    .filter(({ product_id }) => [63, 64].includes(product_id))
    .flatMap(({ product_id, hour, minute, contents }) => {
      const span = contents.scale_factor ? 5 : 1;
      const north = 4 * (Math.floor(contents.block_number / 450) + 1);
      const levels = contents.bins ?? (product_id === 63 ? '0' : '1').repeat(128);
      const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
      return [...`1${contents.empty_blocks ?? ''}`].flatMap((bit, east) => {
        const west = 48 * ((contents.block_number % 450) + span * east);
        return bit === '1'
          ? [product_id, time, north, west, 4 * span, 48 * span, levels].join(' ')
          : [];
      });
    });

const distinct = (lines: string[]) => [...new Set(lines)].sort().join('\n');
const partsOf = (name: string) => readRecording(deviceFile(`fisb/${name}.978`));

describeOnRealData('radar from ground stations', () => {
  test.each(FISB_CAPTURES)('the blocks of %s equal fisb-decode’s and dump978’s', (name) => {
    const ours = [];
    decodeRecording(partsOf(name), 0, (record) => record.type === 'radar' && ours.push(record));
    expect(distinct(ours.map(lineOf))).toBe(distinct(fisbDecodeBlocks(name)));
    expect(distinct(ours.filter(({ empty }) => !empty).map(lineOf))).toBe(
      distinct(dump978Blocks(name)),
    );
  });

  test('the storms over Dallas are painted where dump978 puts them', async () => {
    const parts = partsOf('copyleft/dallas-2012');
    const rig = radarRig({ clock: manualClock(new Date(parts.at(-1).at).toISOString()) });
    rig.network.set({ online: false });
    rig.hear(...parts.map(({ bytes }) => bytes));
    const middle = { lat: 32.9, lon: -97 };
    await rig.look(middle, 7.5);

    const newest = new Map();
    for (const line of dump978Blocks('copyleft/dallas-2012').sort()) {
      const [product, time, north, west, , , levels] = line.split(' ');
      if (product === '63' && time === '17:15') newest.set([+north, +west], levels);
    }
    const bins = [...newest]
      .flatMap(([[north, west], levels]) =>
        [...levels].map((level, at) => ({
          lat: (north - (at >> 5) - 0.5) / 60,
          lon: (west + 1.5 * ((at & 31) + 0.5)) / 60 - 360,
          level: level >= FIRST_ECHO ? Number(level) : 0,
        })),
      )
      .filter(({ lat, lon }) => Math.hypot(lat - middle.lat, lon - middle.lon) < 2);
    const levelAt = painted(rig.picture());
    expect(bins.filter(({ level }) => level > 0).length).toBeGreaterThan(1000);
    expect(bins.filter((bin) => levelAt(bin) !== bin.level)).toEqual([]);
  });
});
