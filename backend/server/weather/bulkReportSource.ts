import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/units';
import { latLonSchema } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { flightCategory } from '@/utils/weather/conditions';
import { mergeReport, reportKey } from '@/utils/weather/merge';
import { decodeMetar } from '@/utils/weather/metar';
import { toInstant } from '@/utils/weather/reportTime';
import type { FeedContext, FeedSource } from '../feeds/feed';
import { wholeFileSource } from '../feeds/wholeFileSource';
import { readGzippedXml, type XmlRecord } from '../feeds/xmlRecords';

const CACHE_URL = 'https://aviationweather.gov/data/cache';
const MAX_BYTES = 20e6;

// A silent station drops out of the files within 90 minutes, so its last report is kept for longer.
const FILES = {
  metar: {
    name: 'metars',
    record: 'METAR',
    periodMs: MINUTE_MS,
    quietMs: 25 * MINUTE_MS,
    keepMs: DAY_MS,
  },
  taf: { name: 'tafs', record: 'TAF', periodMs: 5 * MINUTE_MS, quietMs: HOUR_MS, keepMs: DAY_MS },
  pirep: {
    name: 'aircraftreports',
    record: 'AircraftReport',
    periodMs: 2 * MINUTE_MS,
    quietMs: 45 * MINUTE_MS,
    keepMs: HOUR_MS,
  },
};
type Kind = keyof typeof FILES;

const FIELDS = [
  'raw_text',
  'station_id',
  'observation_time',
  'issue_time',
  'valid_time_from',
  'valid_time_to',
  'latitude',
  'longitude',
  'bad_location',
  'report_type',
] as const;

type Fields = XmlRecord<(typeof FIELDS)[number]>;

const timeOf = (record: Fields): number =>
  Date.parse(record.observation_time ?? record.issue_time ?? '');

function toReport(kind: Kind, record: Fields, fetchedAt: string): WeatherReport | null {
  const raw = record.raw_text?.trim();
  const at = timeOf(record);
  const [from, to] = [record.valid_time_from, record.valid_time_to].map((time) =>
    Date.parse(time ?? ''),
  );
  // Most aircraft reports are airliners' automatic AIREPs.
  if (!raw || !at || (kind === 'pirep' && !record.report_type?.includes('PIREP'))) return null;

  const place = { lat: Number(record.latitude), lon: Number(record.longitude) };
  return {
    stationId: record.station_id ?? raw.split(' ')[0],
    kind,
    raw,
    observedAt: toInstant(at),
    fetchedAt,
    source: 'internet',
    flightCategory: kind === 'metar' ? flightCategory(decodeMetar(raw)) : null,
    place: record.bad_location ? null : (latLonSchema.safeParse(place).data ?? null),
    valid: from && to ? { from: toInstant(from), to: toInstant(to) } : null,
  };
}

/** One of aviationweather.gov's files of every current report in the world. */
export function bulkReportSource(
  kind: Kind,
  { upstream, clock }: FeedContext,
): FeedSource<WeatherReport> {
  const { name, record, periodMs, quietMs, keepMs } = FILES[kind];

  return wholeFileSource<Fields, WeatherReport>(clock, {
    periodMs,
    quietMs,
    timeOf,
    async read() {
      const records: Fields[] = [];
      await upstream.read(`${CACHE_URL}/${name}.cache.xml.gz`, { maxBytes: MAX_BYTES }, (body) =>
        readGzippedXml(body, { record, fields: FIELDS, onRecord: (read) => records.push(read) }),
      );
      return records.filter((fields) => fields.raw_text);
    },
    toItems(records, confirmedAt, held) {
      const [fetchedAt, keepFrom] = [confirmedAt, confirmedAt - keepMs].map(toInstant);
      // A file is found to be frozen only later, so confirmations given since it froze are taken back.
      const kept = held
        .filter((report) => report.fetchedAt > keepFrom)
        .map((report) =>
          report.fetchedAt > fetchedAt && report.observedAt <= fetchedAt
            ? { ...report, fetchedAt }
            : report,
        );
      const reports = new Map(kept.map((report) => [reportKey(report), report]));
      for (const report of records.flatMap((fields) => toReport(kind, fields, fetchedAt) ?? [])) {
        const key = reportKey(report);
        reports.set(key, mergeReport(reports.get(key), report));
      }
      return [...reports.values()];
    },
  });
}
