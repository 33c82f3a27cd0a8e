import { HOUR_MS } from '@/constants/units';
import type { Notam, WeatherReport } from '@/models/weather';
import { isAheadOfClock } from '../age';
import { isCutOff, isCutOffBeforeRemarks } from './readReport';
import { resolveDayTime, toDayTime, toInstant } from './reportTime';
import { ringsOf } from './tfrAreas';

export const stationKey = (stationId: string, kind: string, cutOff: boolean): string =>
  `${stationId} ${kind}${cutOff ? ' cut off' : ''}`;

/**
 * Reports with one key replace each other. A cut-off TAF has its own, since the whole one before it
 * still tells the later hours. A METAR is outdated by a newer one, however little of that came.
 */
export function reportKey({ kind, stationId, raw, observedAt, valid }: WeatherReport): string {
  // The sources head a PIREP differently, and agree from its location on.
  if (kind === 'pirep') return `${observedAt} ${raw.replace(/^.*?\/OV|\s/g, '')}`;
  if (kind === 'winds') return `${stationId} winds ${valid?.from}`;
  return stationKey(stationId, kind, kind === 'taf' && isCutOffBeforeRemarks(raw));
}

/** A garbled day would otherwise outrank every true report that follows it. */
const isDatedAhead = ({ observedAt, fetchedAt }: WeatherReport): boolean =>
  observedAt > fetchedAt && Date.parse(observedAt) - Date.parse(fetchedAt) > HOUR_MS;

const isCorrection = ({ raw }: WeatherReport): boolean => /\b(?:COR|CC[A-Z])\b/.test(raw);

function supersedes(report: WeatherReport, held: WeatherReport): boolean {
  if (isDatedAhead(report) !== isDatedAhead(held)) return isDatedAhead(held);
  if (report.observedAt !== held.observedAt) return report.observedAt > held.observedAt;
  if (isCorrection(report) !== isCorrection(held)) return isCorrection(report);
  if (isCutOff(report.raw) !== isCutOff(held.raw)) return isCutOff(held.raw);
  return report.fetchedAt >= held.fetchedAt;
}

/** A report heard while the phone's clock ran ahead has the wrong month. This dates it near the other. */
function redated(held: WeatherReport, { observedAt, fetchedAt }: WeatherReport): WeatherReport {
  const at = resolveDayTime(toDayTime(Date.parse(held.observedAt)), Date.parse(observedAt));
  return { ...held, observedAt: at === null ? held.observedAt : toInstant(at), fetchedAt };
}

/** The newer of two reports with one key, whichever source each came from. */
export function mergeReport(
  held: WeatherReport | undefined,
  report: WeatherReport,
  now = Infinity,
): WeatherReport {
  if (!held) return report;
  const isMisdated = held.source === 'adsb' && isAheadOfClock(Date.parse(held.fetchedAt), now);
  const isNewer = supersedes(report, isMisdated ? redated(held, report) : held);
  const [winner, loser] = isNewer ? [report, held] : [held, report];
  return winner.place || !loser.place ? winner : { ...winner, place: loser.place };
}

const wordsOf = ({ text }: Notam): string => text.replace(/\s/g, '');

/** The newer of two copies of a notice. Only what it came without is taken from the older. */
export function mergeNotam(held: Notam | undefined, copy: Notam): Notam {
  if (!held) return copy;
  // ADS-B gives issue times to the minute and rounds shapes, so a tie goes to the internet.
  const [heldMinute, copyMinute] = [held, copy].map(({ issuedAt }) => issuedAt.slice(0, 16));
  const copyIsNewer =
    heldMinute === copyMinute
      ? copy.source === 'internet' || held.source === 'adsb'
      : copyMinute > heldMinute;
  const [newer, older] = copyIsNewer ? [copy, held] : [held, copy];

  const { title, state } = newer.title ? newer : older;
  const named = (notam: Notam): Notam => ({ ...notam, title, ...(state && { state }) });

  if (isCutOff(newer.text)) {
    if (isCutOff(older.text)) return named({ ...newer, shape: newer.shape ?? older.shape });
    const { shape } = ringsOf(newer).length > ringsOf(older).length ? newer : older;
    return named({ ...older, shape });
  }
  // ADS-B sends outlines apart, and the FAA's site can lose one. Reworded, a notice may have moved.
  const isReworded =
    newer.source === older.source &&
    (newer.source === 'internet' || heldMinute !== copyMinute) &&
    !isCutOff(older.text) &&
    wordsOf(newer) !== wordsOf(older);
  return isReworded ? newer : named({ ...newer, shape: newer.shape ?? older.shape });
}
