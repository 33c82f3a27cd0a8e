import { toByteArray } from 'base64-js';
import { autopilotSentences } from '@/services/autopilot/sentences';
import { createChartService } from '@/services/charts/chartService';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { variationDeg } from '@/utils/magnetic';
import { decodeRecording } from '../../../dev/tools/decodeRecording';

/** Runs in Hermes as well as in Node, so it takes and gives only JSON. */
export async function phoneWork({ now, streams, archive, tiles, from, to }) {
  const records = [];
  for (const stream of streams) {
    decodeRecording([{ bytes: toByteArray(stream), at: null }], now, (record) =>
      records.push(record),
    );
  }

  const file = toByteArray(archive);
  const read = async (offset: number, length: number) => file.subarray(offset, offset + length);
  const charts = createChartService({ packages: { reader: () => ({ read }) } });
  const edition = { localPath: 'chart' };
  const tileBytes = await Promise.all(tiles.map((address) => charts.readTile(edition, address)));

  const fix = { ...from, altitudeFtMsl: 3000, groundSpeedKt: 100, trackDeg: 60, at: now };
  return {
    records,
    tiles: tileBytes.map((bytes) => bytes && [...bytes]),
    nm: distanceNm(from, to),
    bearing: initialBearing(from, to),
    variation: variationDeg(from, now),
    sentences: autopilotSentences(fix, { origin: from, point: to }, now),
  };
}
