import type { Notam, TfrPeriod } from '@/models/weather';
import { notamBody } from '@/utils/weather/notamGroups';

export interface Closure {
  /** With no leading zeros. Null when the whole field is closed. */
  endIds: string[] | null;
  /** False when it closes only a part, or has hours or exceptions that could not be read. */
  isCertain: boolean;
  daily: TfrPeriod['daily'];
}

const WEEKDAYS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const DAY = `(?:${WEEKDAYS.join('|')})`;
const HOURS = new RegExp(`^(.*?) ?\\b(DLY|${DAY}(?:[ -]${DAY})*) (\\d{4})-(\\d{4})$`);

const FIELD_CLOSED = /^(?:AD AP|AD|AERODROME) CL(?:SD|OSED)\b ?(.*)/;
const RUNWAY_CLOSED = /^RWY (\w+(?:\/\w+)?) (.*?) ?\bCL(?:SD|OSED)\b ?(.*)/;
/** Pavement that a notice names by its runway. */
const BESIDE_THE_RUNWAY = /^(?:TWY|TXL|APRON|RAMP|RUN ?-?UP|HLDG|TURN ?AROUND|BLAST|OVERRUN)/;

/** These still leave nobody a landing. */
const STILL_CLOSED =
  /^(?:|TO (?:LDG|LDG AND TKOF|TKOF AND LDG|FIXED WING)|EXC (?:XNG|TAX)\b(?!.*\b(?:ACFT|OPS|LDG|TKOF|DLY|SS|SR|\d{4}-\d{4})\b).*)$/;
/** These deny no light airplane a landing. */
const STILL_OPEN = /^TO (?:TGL\b|(?:NON.SKED )?ACFT WINGSPAN MORE THAN \d{3}FT)/;

export const plainEndId = (id: string): string => id.replace(/^0/, '');

/** "MON WED-FRI". */
function readWeekdays(text: string): number[] {
  return text.split(' ').flatMap((span) => {
    const [first, last = first] = span.split('-').map((day) => WEEKDAYS.indexOf(day));
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  });
}

const minuteOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(2));

/** Null for any notice that closes no runway. */
export function readClosure(notam: Notam): Closure | null {
  if (!/CL(?:SD|OSED)/.test(notam.text)) return null;
  const body = notamBody(notam).replace(/\.$/, '');
  const [, ids, part = '', rest = FIELD_CLOSED.exec(body)?.[1]] = RUNWAY_CLOSED.exec(body) ?? [];
  if (rest === undefined || BESIDE_THE_RUNWAY.test(part) || STILL_OPEN.test(rest)) return null;

  const [, terms = rest, days, from, to] = HOURS.exec(rest) ?? [];
  // After words that were not read, hours may be those of an exception, or the last of several.
  const isRead = STILL_CLOSED.test(terms);
  return {
    endIds: ids?.split('/').map(plainEndId) ?? null,
    isCertain: (part === '' || part === 'WATERLANE') && isRead,
    daily:
      days && isRead
        ? {
            fromMinute: minuteOf(from),
            toMinute: minuteOf(to),
            weekdays: days === 'DLY' ? null : readWeekdays(days),
          }
        : null,
  };
}
