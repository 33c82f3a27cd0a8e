import { HOUR_MS } from '@/constants/units';
import type { NavLog } from '@/models/navLog';
import { formatFeet } from '@/utils/format';
import type { Note } from './findings/finding';
import { ASSUMED_KT } from './trip';

/** Why the times of passing may be out. `log` is null while the position is lost. */
export function timingDoubt(log: NavLog | null, cruiseKt: number | null): Note | [] {
  if (cruiseKt === null)
    return {
      title: 'Your cruise speed',
      detail: `Times assume ${ASSUMED_KT} kt until you set it`,
      leadsTo: { page: 'Aircraft' },
    };
  const winds = (detail: string): Note => ({ title: 'Winds aloft', detail });
  if (!log) return [];
  if (log.altitudeFt === null) return winds('Times are for still air until you choose an altitude');
  if (log.ms === null) return winds('Too strong for your cruise speed. Times are for still air');
  if (log.legs.some(({ lacksWind }) => lacksWind))
    return winds('None is held for some of the way, which is timed in still air');
  return log.legs.some(({ hasStaleWind }) => hasStaleWind) ? winds('The forecast is stale') : [];
}

/** "12 kt headwind on average at 5,500 ft". Null unless the wind is known all the way. */
export function describeMeanWind(log: NavLog | null, cruiseKt: number | null): string | null {
  if (!log?.ms || cruiseKt === null || log.legs.some(({ lacksWind }) => lacksWind)) return null;
  const gainKt = Math.round((log.nm * HOUR_MS) / log.ms - cruiseKt);
  const effect = `${Math.abs(gainKt)} kt ${gainKt > 0 ? 'tailwind' : 'headwind'}`;
  return `${gainKt === 0 ? 'No headwind' : effect} on average at ${formatFeet(log.altitudeFt)}`;
}
