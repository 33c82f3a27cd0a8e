import { DAY_MS } from '@/constants/units';
import type { AirportDetails } from '@/models/airports';
import type { Notam } from '@/models/weather';
import { readNotam } from '@/utils/weather/readNotam';
import { toInstant } from '@/utils/weather/reportTime';
import { seedOf } from './reports';

/** YYMMDDHHMM. */
export const notamTime = (at: number): string => toInstant(at).slice(2, 16).replace(/\D/g, '');

/** A towered field gets all of these, and another field the first few or none. */
export function sampleNotams(
  { ident, name, runways, towerMhz }: AirportDetails,
  now: number,
): Notam[] {
  const today = Math.floor(now / DAY_MS) * DAY_MS;
  const runway = runways[0]?.ids ?? '18/36';
  const [end] = runway.split('/');
  const field = name.toUpperCase();
  const notices: [text: string, fromDay: number, toDay: number][] = [
    [`OBST TOWER LGT (ASR 1000001) (2.4NM NE ${ident}) 912FT (310FT AGL) U/S`, -12, 30],
    [`RWY ${end} PAPI U/S`, -3, 9],
    ['TWY A BTN TWY A2 AND TWY A4 CLSD', -1, 5],
    [`RWY ${runway} CLSD`, 1.25, 1.5],
    [
      `IAP ${field}. RNAV (GPS) RWY ${end}, AMDT 2... LNAV MDA 980/HAT 560 ALL CATS. TEMPORARY CRANE 612 MSL 1.1NM N OF RWY ${end}.`,
      -20,
      90,
    ],
    [
      `ODP ${field}. TAKEOFF MINIMUMS AND (OBSTACLE) DEPARTURE PROCEDURES AMDT 1... RWY ${end}, 300-1 OR STANDARD WITH MINIMUM CLIMB OF 290FT PER NM TO 900.`,
      -6,
      120,
    ],
    [`NAV ILS RWY ${end} GP U/S`, -2, 2],
  ];
  if (runways.length > 1) notices.push([`RWY ${runways[1].ids} CLSD EXC XNG`, -2, 12]);
  const seed = seedOf(ident);
  return notices.slice(0, towerMhz ? undefined : seed % 4).map(([text, fromDay, toDay], index) => {
    const [from, to] = [fromDay, toDay].map((day) => notamTime(today + day * DAY_MS));
    const heading = /^(IAP|ODP)/.test(text)
      ? `!FDC ${from[1]}/${1000 + (seed % 8000) + index}`
      : `!${ident} ${from.slice(2, 4)}/${101 + index}`;
    return readNotam(`${heading} ${ident} ${text} ${from}-${to}`, {
      source: 'internet',
      receivedAt: today,
    })!;
  });
}
