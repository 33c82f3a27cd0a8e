import type { Notam, Receipt, TfrArea } from '@/models/weather';
import { resolveDayTime, toInstant } from './reportTime';
import { shapeOf } from './tfrAreas';

const BROADCAST_HEADING = /^NOTAM-(\w+)\s+(?:(\w*)\.)?(\d+\/\d+)\s+(?:(\d{6})?Z\s+)?/;
const NOTICE_HEADING = /^!(\w+)\s+([A-Z]?\d+\/\d+)\s+(?:\(\S+\)\s+)?(\w+)/;
const VALIDITY = /\b(\d{10})\s?-\s?(?:(\d{10})(EST)?|PERM|UFN)/g;
const TFR_WORDS = /TEMPORARY\s+(?:FLIGHT|FLT)\s+RESTRICTION/;

/** YYMMDDHHMM or YYYYMMDDHHMM, in UTC. */
export function readNotamTime(digits: string | undefined): number | null {
  const parts = /^(?:20)?(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?!\d)/.exec(digits ?? '');
  if (!parts) return null;
  const [, year, month, day, hour, minute] = parts;
  return Date.parse(`20${year}-${month}-${day}T${hour}:${minute}:00Z`) || null;
}

/** From the heading of a notice, such as `!SEA 01/123 BFI` or `!FDC 6/4313 ZJX`. */
export function notamIdentity(text: string): Pick<Notam, 'id' | 'location'> | null {
  const heading = NOTICE_HEADING.exec(text);
  if (!heading) return null;
  const [, issuer, number, location] = heading;
  return { id: issuer === 'FDC' ? number : `${issuer} ${number}`, location };
}

export const isTfrText = (text: string): boolean => text.startsWith('!FDC') && TFR_WORDS.test(text);

/** The span that closes a notice's text, such as `2610151300-2610260330EST`. */
export function readValidity(text: string): {
  startAt: number | null;
  endAt: number | null;
  endIsEstimate: boolean;
} {
  const [, start, end, estimated] = [...text.matchAll(VALIDITY)].pop() ?? [];
  return {
    startAt: readNotamTime(start),
    endAt: readNotamTime(end),
    endIsEstimate: Boolean(estimated),
  };
}

/** Reads a notice with or without ADS-B's `NOTAM-D ...` heading. Null when it has no number. */
export function readNotam(whole: string, receipt: Receipt, areas: TfrArea[] = []): Notam | null {
  const [heading = '', series, station = '', number, dayTime] =
    BROADCAST_HEADING.exec(whole.trim()) ?? [];
  const text = whole.trim().slice(heading.length);
  const identity =
    notamIdentity(text) ??
    (number ? { id: series === 'D' ? `${station} ${number}` : number, location: station } : null);
  if (!identity) return null;

  const { startAt, endAt, endIsEstimate } = readValidity(text);
  // The heading's time has no month, and a notice is issued before it starts or is heard.
  const latestIssue = Math.min(startAt ?? Infinity, receipt.receivedAt);
  const headingAt = dayTime ? resolveDayTime(dayTime, latestIssue) : null;
  const issuedAt = Math.min(headingAt ?? Infinity, latestIssue);
  const isTfr = series === 'TFR' || isTfrText(text);

  return {
    ...identity,
    title: null,
    text,
    issuedAt: toInstant(issuedAt),
    startAt: toInstant(startAt ?? issuedAt),
    endAt: endAt === null ? null : toInstant(endAt),
    endIsEstimate,
    isTfr,
    shape: isTfr ? shapeOf(areas) : null,
    source: receipt.source,
  };
}
