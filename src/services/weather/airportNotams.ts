import type { Airport } from '@/models/airports';
import { formatCount } from '@/utils/format';
import { isStale } from '@/utils/weather/age';
import { hasEnded } from '@/utils/weather/schedule';
import type { SourceCheck } from './coverage';
import type { HeldNotam } from './heldNotam';
import { type NotamList, type NotamLists, UNKNOWN_LIST } from './notamCache';
import { notamLocation } from './notamFetcher';

export interface FieldNotams {
  /** Those that have not ended. */
  notams: HeldNotam[];
  check: SourceCheck;
}

export const notamListOf = (lists: NotamLists, airport: Airport | null): NotamList =>
  lists.get((airport && notamLocation(airport)) ?? '') ?? UNKNOWN_LIST;

export function standingNotams(list: NotamList, now: number): FieldNotams {
  const { notams, checkedAt, failing = false } = list;
  const stale = checkedAt !== null && isStale(checkedAt, now);
  return {
    notams: notams.filter((notam) => !hasEnded(notam, now)),
    check: { confirmedAt: checkedAt, stale, failing },
  };
}

/** "3 NOTAMs", or "3+ NOTAMs" for a list that may not be whole. */
export function formatNotamCount({ notams, check }: FieldNotams, noun = 'NOTAM'): string {
  if (check.confirmedAt === null || check.failing)
    return notams.length > 0 ? `${notams.length}+ ${noun}s` : 'NOTAMs unknown';
  return `${formatCount(notams.length, noun)}${check.stale ? ', stale' : ''}`;
}
