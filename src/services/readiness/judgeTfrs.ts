import type { Notam } from '@/models/weather';
import { formatAge } from '@/utils/age';
import { formatCount, formatUtcDay, formatZulu } from '@/utils/format';
import { pathEntersRing } from '@/utils/pathEntersRing';
import { pointsAlong } from '@/utils/pointsAlong';
import { nextAreaSpan } from '@/utils/weather/schedule';
import { isForDronesOnly } from '@/utils/weather/tfrKinds';
import type { TfrCheck } from '../weather/weatherService';
import { hoursOf, NO_POSITION, verdict, type Trip, type Verdict } from './trip';

// Over this distance a great circle is straight in latitude and longitude, to a few metres.
const STRAIGHT_NM = 10;

/** The TFRs that the path enters, at any altitude, during the trip's hours. The earliest first. */
function tfrsEntered(tfrs: Notam[], trip: Trip): { id: string; from: number }[] {
  const [first, last] = hoursOf(trip);
  const line = pointsAlong(trip.path, STRAIGHT_NM);
  const areas = tfrs
    .filter((tfr) => !isForDronesOnly(tfr))
    .flatMap((tfr) =>
      (tfr.shape?.features ?? []).flatMap((area) => {
        const span = nextAreaSpan(tfr, area, first);
        const ring = area.geometry?.coordinates[0];
        const isEntered = span && span.from <= last && ring && pathEntersRing(line, ring);
        return isEntered ? { id: tfr.id, from: span.from } : [];
      }),
    );
  return areas.sort((a, b) => a.from - b.from);
}

function describeEntered(tfrs: Notam[], trip: Trip): string | null {
  const entered = tfrsEntered(tfrs, trip);
  if (entered.length === 0) return null;
  const [{ id, from }] = entered;
  const start = new Date(from).toISOString();
  const when = from <= trip.now ? 'now' : `from ${formatUtcDay(start)} ${formatZulu(start)}`;
  const others = new Set(entered.map((area) => area.id)).size - 1;
  return `TFR ${id} is on the way, active ${when}${others > 0 ? ` (and ${others} more)` : ''}`;
}

/** `check` is the weather service's for the trip's path, and `tfrs` all that it holds. */
export function judgeTfrs(check: TfrCheck, tfrs: Notam[], trip: Trip): Verdict {
  if (trip.path.length === 0) return NO_POSITION;
  const { confirmedAt, stale, failing, count } = check;
  const entered = describeEntered(tfrs, trip);
  const doubt = (detail: string): Verdict =>
    verdict('lacking', entered ? `${entered}. ${detail}` : detail);
  if (confirmedAt === null) return doubt(entered ? 'Others unknown' : 'TFRs unknown');
  const age = formatAge(confirmedAt, trip.now);
  if (stale) return doubt(`Stale: checked ${age}`);
  if (failing) return doubt(`The last check failed. Confirmed ${age}`);
  if (entered) return verdict('warning', `${entered}. Checked ${age}`);

  const found = `${count === 0 ? 'None drawn' : formatCount(count, 'TFR')} near the way`;
  const advice = trip.daysAhead > 0 ? '. Check again on the day' : '';
  return verdict('ready', `${found}, checked ${age}${advice}`);
}
