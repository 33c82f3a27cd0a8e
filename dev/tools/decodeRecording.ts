import type { Fix, PositionSource } from '@/models/position';
import type { RadarBlock } from '@/models/radar';
import type { MessageCounts } from '@/services/devices/decoding';
import { RADAR_PRODUCTS } from '@/services/devices/fisb/products';
import { createStreamDecoder } from '@/services/devices/streamDecoder';
import { altitudeFtMsl } from '@/services/ownship/seaLevel';
import { levelsOf } from '@/utils/radar/runs';
import { toInstant } from '@/utils/weather/reportTime';
import type { RecordedPart } from './recordingFile';

export interface DecodedRecord {
  type:
    | 'position'
    | 'traffic'
    | 'weather'
    | 'notam'
    | 'notamCancelled'
    | 'advisory'
    | 'advisoryCancelled'
    | 'radar'
    | 'reportList';
  [field: string]: unknown;
}

const radarRecord = (block: RadarBlock): DecodedRecord => ({
  type: 'radar',
  product: RADAR_PRODUCTS[block.product],
  observedAt: toInstant(block.observedAt),
  ...block.bounds,
  empty: block.isEmpty,
  levels: levelsOf(block).join(''),
});

/** Gives each record in order. The clock starts at `recordedAt` and then follows the recording. */
export function decodeRecording(
  parts: RecordedPart[],
  recordedAt: number,
  onRecord: (record: DecodedRecord) => void,
): MessageCounts {
  let now = recordedAt;
  // A position waits for the next record, since a later sentence may still add to it.
  let position: DecodedRecord | null = null;

  function write(record: DecodedRecord | null): void {
    if (position) onRecord(position);
    position = null;
    if (record) onRecord(record);
  }

  function hold(fix: Fix, source: PositionSource): void {
    const { lat, lon, groundSpeedKt, trackDeg, accuracyM } = fix;
    const motion = { groundSpeedKt, trackDeg, accuracyM, source, at: toInstant(fix.at) };
    position = { type: 'position', lat, lon, altitudeFtMsl: altitudeFtMsl(fix), ...motion };
  }

  const decoder = createStreamDecoder({
    now: () => now,
    onTime: (at) => (now = at),
    onFix: (fix) => (write(null), hold(fix, 'external')),
    onFixRevised: (fix) => hold(fix, 'external'),
    onSimulatedFix: (fix) => (write(null), hold(fix, 'simulator')),
    onTraffic: (traffic) => write({ type: 'traffic', ...traffic, receivedAt: toInstant(now) }),
    onWeather: (report) => write({ type: 'weather', ...report }),
    onNotam: (notam) => write({ type: 'notam', ...notam }),
    onNotamCancelled: (id) => write({ type: 'notamCancelled', id }),
    onAdvisory: (advisory) => write({ type: 'advisory', ...advisory }),
    onAdvisoryCancelled: (id) => write({ type: 'advisoryCancelled', id }),
    onRadar: (block) => write(radarRecord(block)),
    onReportList: (list) => write({ type: 'reportList', ...list }),
  });
  for (const { bytes, at } of parts) {
    now = at ?? now;
    decoder.pushDatagram(bytes);
  }
  decoder.finish();
  write(null);
  return decoder.counts();
}
