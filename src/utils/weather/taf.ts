import type { FlightCategory, WeatherReport } from '@/models/weather';
import { clamp } from '../clamp';
import {
  bodyWords,
  type Conditions,
  flightCategory,
  readConditions,
  worseCategory,
} from './conditions';
import { isCutOff } from './readReport';
import { resolveDayTime } from './reportTime';
import type { Span } from './schedule';

export interface TafPeriod extends Span {
  /** TEMPO and PROB groups, which lie over the prevailing ones. */
  isTemporary: boolean;
  category: FlightCategory | null;
  text: string;
  /** Of a temporary group, only what it changes. */
  conditions: Conditions;
}

const GROUP_START = /\s+(?=FM\d{6}|BECMG|PROB\d\d|INTER\s)|(?<!PROB\d\d)\s+(?=TEMPO)/;
const WINDOW = /\b(\d{4})\/(\d{4})\b/;
/** Notes that close a group, whose times would read as visibilities. */
const NOTES = /\s(?:AMD (?:NOT|LTD)|LAST NO|WND|AFT|AUTOMATED)\b.*/;

const inherit = (change: Conditions, before: Conditions): Conditions => ({
  wind: change.wind ?? before.wind,
  visibility: change.visibility ?? before.visibility,
  weather: change.weather ?? before.weather,
  clouds: change.clouds ?? before.clouds,
});

function worstOf(categories: (FlightCategory | null)[]): FlightCategory | null {
  const known = categories.filter((category) => category !== null);
  return known.length > 0 && known.length === categories.length
    ? known.reduce(worseCategory)
    : null;
}

/**
 * The groups in the order written. The prevailing ones follow each other with no gap. A gradual
 * change counts from its start when it is for the worse, and from its end when for the better.
 */
export function decodeTaf({ raw, valid }: WeatherReport): TafPeriod[] {
  if (!valid) return [];
  const [start, end] = [valid.from, valid.to].map(Date.parse);
  const timeOf = (digits: string | undefined, otherwise: number): number =>
    clamp((digits && resolveDayTime(digits, start)) || otherwise, start, end);

  const prevailing: TafPeriod[] = [];
  const texts = bodyWords(raw).join(' ').split(GROUP_START);
  const periods = texts.map((text): TafPeriod => {
    const own = readConditions(text.replace(NOTES, '').split(' '));
    const [, opens, closes] = /^FM(\d{6})/.exec(text) ?? WINDOW.exec(text) ?? [];
    const before = prevailing[prevailing.length - 1];
    const span = { from: timeOf(opens, before?.from ?? start), to: timeOf(closes, end) };
    if (before && !/^(?:FM|BECMG)/.test(text))
      return { ...span, isTemporary: true, category: null, text, conditions: own };

    const isGradual = before && text.startsWith('BECMG');
    const conditions = isGradual ? inherit(own, before.conditions) : own;
    const category = flightCategory(conditions);
    const improves = isGradual && worstOf([category, before.category]) !== category;
    const from = Math.max(improves ? span.to : span.from, before?.from ?? start);
    const period = { from, to: end, isTemporary: false, category, text, conditions };
    if (before) before.to = from;
    prevailing.push(period);
    return period;
  });

  // What follows the cut is unknown, and so is how long the last group lasts.
  if (isCutOff(raw)) prevailing[prevailing.length - 1].category = null;

  return periods.map((period) => {
    if (!period.isTemporary) return period;
    const beneath = prevailing.filter(({ from, to }) => from < period.to && to > period.from);
    const categories = beneath.map(
      (under) => under.category && flightCategory(inherit(period.conditions, under.conditions)),
    );
    return { ...period, category: worstOf(categories) };
  });
}
