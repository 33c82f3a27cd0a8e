import type { Notam, TfrArea } from '@/models/weather';
import { keepRecent } from '@/utils/keepRecent';
import { readNotam } from '@/utils/weather/readNotam';
import { isCutOff } from '@/utils/weather/readReport';
import type { DecoderListener } from '../decoding';
import { overlayAreas } from './overlayAreas';
import { overlaysByReport, reportKey, type ReportRef, type TwgoRecord } from './twgo';

const MAX_NOTICES = 2000;

interface Notice {
  text: string | null;
  areas: TfrArea[];
}

/** An FDC notice is broadcast under its own number, so it can be named without its text. */
function fdcId({ year, number }: ReportRef): string | null {
  return year < 10 && number < 10_000 ? `${year}/${String(number).padStart(4, '0')}` : null;
}

/** A long TFR's text is cut off before its dates, which its areas still carry. */
function withAreaDates(notam: Notam): Notam {
  if (!notam.shape || notam.endAt !== null || !isCutOff(notam.text)) return notam;
  const periods = notam.shape.features.map(({ properties }) => properties.schedule[0]);
  const starts = periods.map((period) => period?.startAt).sort();
  const ends = periods.map((period) => period?.endAt).sort();
  return {
    ...notam,
    startAt: starts.every(Boolean) ? starts[0]! : notam.startAt,
    endAt: ends.every(Boolean) ? ends[ends.length - 1] : null,
  };
}

/** Joins each notice's text to its shapes, and follows its renewals and its cancellation. */
export function createNoticeBook(listener: DecoderListener): (records: TwgoRecord[]) => void {
  const notices = new Map<string, Notice>();

  function toNotam({ text, areas }: Notice): Notam | null {
    const notam = text && readNotam(text, { source: 'adsb', receivedAt: listener.now() }, areas);
    return notam ? withAreaDates(notam) : null;
  }

  function update(key: string, changes: Partial<Notice>): void {
    const notice = { text: null, areas: [], ...notices.get(key), ...changes };
    keepRecent(notices, key, notice, MAX_NOTICES);
    const notam = toNotam(notice);
    if (notam) listener.onNotam?.(notam);
  }

  function cancel(report: ReportRef): void {
    const notice = notices.get(reportKey(report));
    notices.delete(reportKey(report));
    const id = (notice && toNotam(notice)?.id) ?? fdcId(report);
    if (id) listener.onNotamCancelled?.(id);
  }

  return (records) => {
    for (const record of records) {
      if ('overlay' in record) continue;
      if (!record.active) cancel(record);
      // With no text, the record only says that the notice still stands.
      else update(reportKey(record), record.text ? { text: record.text } : {});
    }
    overlaysByReport(records).forEach((overlays, key) => {
      const areas = overlayAreas(overlays, listener.now());
      const isWithdrawn = overlays.every(({ cancelled }) => cancelled);
      if (areas.length > 0 || isWithdrawn) update(key, { areas });
    });
  };
}
