import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/units';
import { latLonSchema } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { flightCategory } from '@/utils/weather/conditions';
import { mergeReport, reportKey } from '@/utils/weather/merge';
import { decodeMetar } from '@/utils/weather/metar';
import { toInstant } from '@/utils/weather/reportTime';
import type { FeedContext, FeedSource } from '../feeds/feed';
import { readGzippedXml, type XmlRecord } from '../feeds/xmlRecords';

const CACHE_URL = 'https://aviationweather.gov/data/cache';
const MAX_BYTES = 20e6;

// A silent station drops out of the files within 90 minutes, so its last report is kept for longer.
const FILES = {
  metar: { name: 'metars', record: 'METAR', periodMs: MINUTE_MS, keepMs: DAY_MS },
  taf: { name: 'tafs', record: 'TAF', periodMs: 5 * MINUTE_MS, keepMs: DAY_MS },
  pirep: {
    name: 'aircraftreports',
    record: 'AircraftReport',
    periodMs: 2 * MINUTE_MS,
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

function toReport(
  kind: Kind,
  record: XmlRecord<(typeof FIELDS)[number]>,
  fetchedAt: string,
): WeatherReport | null {
  const raw = record.raw_text?.trim();
  const [at, from, to] = [
    record.observation_time ?? record.issue_time,
    record.valid_time_from,
    record.valid_time_to,
  ].map((time) => Date.parse(time ?? ''));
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
  const { name, record, periodMs, keepMs } = FILES[kind];
  const url = `${CACHE_URL}/${name}.cache.xml.gz`;

  return async (held) => {
    const confirmedAt = clock.now();
    const [fetchedAt, keepFrom] = [confirmedAt, confirmedAt - keepMs].map(toInstant);
    const kept = held.items.filter((report) => report.fetchedAt > keepFrom);
    const reports = new Map(kept.map((report) => [reportKey(report), report]));
    let records = 0;

    await upstream.read(url, { maxBytes: MAX_BYTES }, (body) =>
      readGzippedXml(body, {
        record,
        fields: FIELDS,
        onRecord(fields) {
          records++;
          const report = toReport(kind, fields, fetchedAt);
          if (!report) return;
          const key = reportKey(report);
          reports.set(key, mergeReport(reports.get(key), report));
        },
      }),
    );
    if (records === 0) throw new Error(`${url} holds no reports`);
    return { items: [...reports.values()], confirmedAt, nextPullMs: periodMs };
  };
}
