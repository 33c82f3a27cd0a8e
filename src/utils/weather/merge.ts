import { HOUR_MS } from '@/constants/units';
import type { Notam, WeatherReport } from '@/models/weather';
import { isCutOff } from './readReport';
import { ringsOf } from './tfrAreas';

export const stationKey = (stationId: string, kind: string, cutOff: boolean): string =>
  `${stationId} ${kind}${cutOff ? ' cut off' : ''}`;

/** Reports with one key replace each other. A cut-off text has its own, so it replaces no whole one. */
export function reportKey({ kind, stationId, raw, observedAt, valid }: WeatherReport): string {
  // The sources head a PIREP differently, and agree from its location on.
  if (kind === 'pirep') return `${observedAt} ${raw.replace(/^.*?\/OV|\s/g, '')}`;
  if (kind === 'winds') return `${stationId} winds ${valid?.from}`;
  return stationKey(stationId, kind, isCutOff(raw));
}

/** A garbled day would otherwise outrank every true report that follows it. */
const isDatedAhead = ({ observedAt, fetchedAt }: WeatherReport): boolean =>
  observedAt > fetchedAt && Date.parse(observedAt) - Date.parse(fetchedAt) > HOUR_MS;

const isCorrection = ({ raw }: WeatherReport): boolean => /\b(?:COR|CC[A-Z])\b/.test(raw);

function supersedes(report: WeatherReport, held: WeatherReport): boolean {
  if (isDatedAhead(report) !== isDatedAhead(held)) return isDatedAhead(held);
  if (report.observedAt !== held.observedAt) return report.observedAt > held.observedAt;
  if (isCorrection(report) !== isCorrection(held)) return isCorrection(report);
  return report.fetchedAt >= held.fetchedAt;
}

/** The newer of two reports with one key, whichever source each came from. */
export function mergeReport(held: WeatherReport | undefined, report: WeatherReport): WeatherReport {
  if (!held) return report;
  const [winner, loser] = supersedes(report, held) ? [report, held] : [held, report];
  return winner.place || !loser.place ? winner : { ...winner, place: loser.place };
}

/** The newer of two copies of a notice, except that the whole text and the fuller shape are kept. */
export function mergeNotam(held: Notam | undefined, copy: Notam): Notam {
  if (!held) return copy;
  // ADS-B gives issue times to the minute and rounds shapes, so a tie goes to the internet.
  const [heldMinute, copyMinute] = [held, copy].map(({ issuedAt }) => issuedAt.slice(0, 16));
  const copyIsNewer =
    heldMinute === copyMinute
      ? copy.source === 'internet' || held.source === 'adsb'
      : copyMinute > heldMinute;
  const [newer, older] = copyIsNewer ? [copy, held] : [held, copy];

  // The FAA reuses numbers, and one notice must not take another's shape.
  const bothWhole = !isCutOff(newer.text) && !isCutOff(older.text);
  if (bothWhole && newer.source === older.source && newer.endAt !== older.endAt) return newer;

  const kept = isCutOff(newer.text) && !isCutOff(older.text) ? older : newer;
  const other = kept === newer ? older : newer;
  const { shape } = ringsOf(other).length > ringsOf(kept).length ? other : kept;
  return { ...kept, title: kept.title ?? other.title, shape };
}
