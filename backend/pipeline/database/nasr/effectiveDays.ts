import { format, isValid, parse } from 'date-fns';
import { HOUR_MS } from '@/constants/units';
import { cycleStart } from '@/utils/cycles';

const SPELLINGS = [
  ...['yyyy M d', 'yyyyMMdd'],
  ...['M d', 'd M', 'd MMMM', 'MMMM d'].flatMap((order) => [`${order} yyyy`, `${order} yy`]),
];
const TIME_OF_DAY = /[ T]\d\d?:\d\d.*$/;
// Puts a two-digit year in this century.
const MID_CENTURY = new Date(2050, 0);

// These change only with the charts, so in every second cycle they carry the date of the one before.
const CHARTED_TABLE = /^(AWY|DP|STAR|PFR|WXL)_/;

export const noonOn = (day: string): number => Date.parse(day) + 12 * HOUR_MS;

const firstDayOfCycle = (day: string, lifetimeDays: 28 | 56): string =>
  new Date(cycleStart(noonOn(day), lifetimeDays)).toISOString().slice(0, 10);

/** As YYYY-MM-DD. Of 3 September and 9 March, "9/3/2026" is the one on which a cycle starts. */
function effectiveDay(text: string): string {
  const words = text.replace(TIME_OF_DAY, '').replace(/[\s,./-]+/g, ' ');
  const [day, rival] = new Set(
    SPELLINGS.map((spelling) => parse(words, spelling, MID_CENTURY))
      .filter((date) => isValid(date) && date.getFullYear() >= 2000)
      .map((date) => format(date, 'yyyy-MM-dd'))
      .filter((other) => firstDayOfCycle(other, 28) === other),
  );
  if (!day || rival) {
    throw new Error(`EFF_DATE is "${text}": write the first day of the cycle as YYYY/MM/DD`);
  }
  return day;
}

/** Gives a reader of EFF_DATE cells, which refuses any that is not of the first table's cycle. */
export function oneCycle(): (table: string, text: string) => string {
  let first: { table: string; day: string; chartDay: string } | undefined;
  const days = new Map<string, string>();
  return (table, text) => {
    const day = days.get(text) ?? effectiveDay(text);
    days.set(text, day);
    first ??= { table, day, chartDay: firstDayOfCycle(day, 56) };
    if (day !== first.day && !(day === first.chartDay && CHARTED_TABLE.test(table))) {
      throw new Error(
        `it is of ${day} and ${first.table}.csv of ${first.day}: use one cycle's tables`,
      );
    }
    return day;
  };
}
