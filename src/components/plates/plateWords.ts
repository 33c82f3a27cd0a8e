import type { Plate } from '@/models/plates';
import type { Validity } from '@/models/time';
import { dotted, formatCount, formatUtcDay } from '@/utils/format';

/** "24 Dec to 21 Jan 2027". */
export function describeValidity({ effectiveAt, expiresAt }: Validity): string {
  const from = formatUtcDay(effectiveAt);
  return expiresAt
    ? `${from.replace(/ \d{4}$/, '')} to ${formatUtcDay(expiresAt)}`
    : `From ${from}`;
}

/** "Amdt 8A · 2 pages". A file that many airports share has no page count worth giving. */
export function describePlate({ category, procType, amendment, pages }: Plate): string {
  const numbered = category === 'approach' && amendment?.replace(/^(?=\d)/, 'Amdt ');
  const hasOwnPages = pages.length > 1 && (procType !== 'other' || category === 'supplement');
  return dotted(numbered, hasOwnPages && formatCount(pages.length, 'page'));
}
