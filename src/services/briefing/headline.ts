import { format } from 'date-fns/format';
import { formatAge } from '@/utils/age';
import { formatCount, formatFeet, formatZulu } from '@/utils/format';
import { isStale } from '@/utils/weather/age';
import type { Briefing } from './composeBriefing';
import type { Trip } from './trip';
import { formatLocal } from './words';

export function headlineOf({ attention, unknowns }: Briefing): string {
  if (attention.length > 0)
    return formatCount(attention.length, 'needs attention', 'need attention');
  return unknowns.length > 0 ? `${unknowns.length} unknown or stale` : 'Nothing flagged';
}

/** Under the headline: what it leaves out, and the age of the oldest list. */
export function describeAsOf({ attention, unknowns, asOf, trip }: Briefing): string {
  const age =
    asOf === null
      ? 'No whole list has come yet'
      : `${isStale(asOf, trip.now) ? 'Oldest check' : 'Checked'} ${formatAge(asOf, trip.now)}`;
  return attention.length > 0 && unknowns.length > 0
    ? `${unknowns.length} unknown or stale\n${age}`
    : age;
}

/** "Sat 09:00 local, 1700Z · 5,500 ft". */
export function describeChoices(
  { points: [{ at }], now }: Trip,
  altitudeFt: number | null,
): string {
  const day = at <= now ? 'Now' : format(at, 'EEE');
  const altitude = altitudeFt === null ? 'Any altitude' : formatFeet(altitudeFt);
  return `${day} ${formatLocal(at)} local, ${formatZulu(at)} · ${altitude}`;
}
