import { formatAge } from '@/utils/age';
import { formatCount } from '@/utils/format';
import type { Briefing } from './composeBriefing';

export function headlineOf({ attention, unknowns }: Briefing): string {
  if (attention.length > 0)
    return formatCount(attention.length, 'needs attention', 'need attention');
  return unknowns.length > 0 ? `${unknowns.length} unknown or stale` : 'Nothing flagged';
}

export const describeAsOf = ({ asOf, trip }: Briefing): string =>
  asOf === null ? 'No whole list has come yet' : `Checked ${formatAge(asOf, trip.now)}`;
