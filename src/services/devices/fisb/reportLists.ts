import type { LatLon } from '@/models/geo';
import type { ReportList } from '@/models/weather';
import { keepRecent } from '@/utils/keepRecent';
import type { DecoderListener } from '../decoding';
import { BitReader } from './bits';
import { LISTED_FEEDS } from './products';
import type { TwgoRecord } from './twgo';

/** Checks what has arrived against each ground station's lists of what it is sending. */
export interface ListChecker {
  readList(frame: Uint8Array, uplink: Uint8Array): void;
  noteArrival(product: number, records: TwgoRecord[]): void;
}

/** The parts of a report, as bits. */
const [SHAPE, TEXT] = [1, 2];
const RANGE_STEP_NM = 5;
const MAX_REPORTS = 3000;
const MAX_LISTS = 64;

function stationOf(uplink: Uint8Array): LatLon {
  const bits = new BitReader(uplink);
  const step = 360 / 2 ** 24;
  return { lat: bits.signed(23) * step, lon: bits.signed(24) * step };
}

export function createListChecker(listener: DecoderListener): ListChecker {
  const arrived = new Map<string, number>();
  const lists = new Map<string, { list: ReportList; parts: Map<string, number> }>();

  const missingOf = (feed: string, parts: Map<string, number>): string[] =>
    [...parts].flatMap(([name, due]) => (due & ~(arrived.get(`${feed} ${name}`) ?? 0) ? name : []));

  return {
    readList(frame, uplink) {
      const bits = new BitReader(frame);
      const product = bits.unsigned(11);
      const feed = LISTED_FEEDS[product];
      if (!feed) return;
      bits.skip(3);
      const isCutShort = bits.unsigned(1) === 1;
      const hasLocation = bits.unsigned(1) === 1;
      const rangeNm = bits.unsigned(8) * RANGE_STEP_NM;
      if (hasLocation) bits.skip(24);
      const parts = new Map<string, number>();
      for (let left = bits.unsigned(8); left > 0; left--) {
        const [year, due, number] = [bits.unsigned(8) & 0x7f, bits.unsigned(2), bits.unsigned(14)];
        parts.set(`${year}/${number}`, due);
      }
      if (bits.bytesRead > frame.length) return;

      const station = stationOf(uplink);
      const list: ReportList = {
        key: `${product} ${station.lat} ${station.lon}`,
        feed,
        station,
        rangeNm,
        listedAt: listener.now(),
        isCutShort,
        listed: [...parts.keys()],
        missing: missingOf(feed, parts),
      };
      keepRecent(lists, list.key, { list, parts }, MAX_LISTS);
      listener.onReportList?.(list);
    },

    noteArrival(product, records) {
      const feed = LISTED_FEEDS[product];
      let isNews = false;
      for (const record of records) {
        // An airport's NOTAMs travel with the TFRs, and are on no list.
        if (!feed || (feed === 'tfrs' && record.location)) continue;
        const key = `${feed} ${record.year}/${record.number}`;
        // A cancellation counts as both parts. A renewal with no text counts as neither.
        const parts =
          'overlay' in record ? SHAPE : !record.active ? TEXT | SHAPE : record.text ? TEXT : 0;
        const before = arrived.get(key) ?? 0;
        isNews ||= (before | parts) !== before;
        keepRecent(arrived, key, before | parts, MAX_REPORTS);
      }
      if (!isNews) return;
      for (const held of lists.values()) {
        if (held.list.feed !== feed) continue;
        const missing = missingOf(feed, held.parts);
        if (missing.length === held.list.missing.length) continue;
        held.list = { ...held.list, missing };
        listener.onReportList?.(held.list);
      }
    },
  };
}
