import type { DistanceUnit } from '@/models/settings';
import { formatAge } from '@/utils/age';
import { nmToUnit } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { consecutivePairs } from '@/utils/legs';
import { advisoryName } from '@/utils/weather/advisoryWording';
import { describeDoubts } from '../weather/advisories/advisoriesNear';
import type { AdvisoriesAlong } from '../weather/advisories/advisorySelectors';
import { isCurrent, type SourceCheck } from '../weather/coverage';
import type { FieldBriefing } from './fields';
import { airportLead } from './findings/fieldFindings';
import type { Note } from './findings/finding';
import { worstReading } from './outlook';
import type { Passing, StationPassing } from './strip';
import type { Trip } from './trip';
import { formatBothTimes, listSome } from './words';

const LONGEST_GAP_NM = 75;

const doubtOf = ({ confirmedAt, stale }: SourceCheck): string =>
  confirmedAt === null ? 'Not received' : stale ? 'Stale' : 'Source failing';

/** One note for each way in which lists are not current, naming the lists. */
export function doubtedLists(lists: [name: string, check: SourceCheck][], now: number): Note[] {
  const doubted = lists.filter(([, check]) => !isCurrent(check));
  return [...groupBy(doubted, ([, check]) => doubtOf(check))].map(([title, group]) => {
    const names = [...new Set(group.map(([name]) => name))].join(', ');
    const oldest = Math.min(...group.map(([, { confirmedAt }]) => confirmedAt ?? Infinity));
    const age = oldest === Infinity ? '' : `. Confirmed ${formatAge(oldest, now)}`;
    return { title, detail: names + age };
  });
}

export function unknownAdvisories(
  { checks, notDrawn }: Omit<AdvisoriesAlong, 'crossed'>,
  now: number,
): Note[] {
  const notes = [
    { title: 'Advisories', detail: describeDoubts(checks, now).slice(0, -1) },
    { title: 'Advisories with no outline', detail: listSome(notDrawn.map(advisoryName)) },
  ];
  return notes
    .filter(({ detail }) => detail)
    .map((note) => ({ ...note, leadsTo: { page: 'Weather', params: { tab: 'advisories' } } }));
}

const isKnown = ({ outlook }: Passing): boolean => Boolean(worstReading(outlook)?.category);

export function unknownAtEnd(end: FieldBriefing): Note | [] {
  const { airport, at, outlook, winds } = end;
  const note = (title: string, detail: string): Note => ({
    title: `${title} ${airport.ident}`,
    detail,
    leadsTo: airportLead(end, 'weather'),
  });
  if (outlook.every(({ kind }) => kind === 'observed'))
    return note('No forecast for', `No TAF at or near it covers ${formatBothTimes(at)}`);
  if (!isKnown(end)) return note('Category at', 'A report gives no ceiling or no visibility');
  return winds.length === 0 ? note('Wind at', 'No report gives it') : [];
}

export function weatherGap(stations: StationPassing[], trip: Trip, unit: DistanceUnit): Note | [] {
  const marks = [
    { name: 'the start', nm: 0 },
    ...stations
      .filter(isKnown)
      .map(({ airport, alongNm }) => ({ name: airport.ident, nm: alongNm })),
    { name: 'the end', nm: trip.points[trip.points.length - 1].nm },
  ];
  const [longest] = consecutivePairs(marks)
    .map(([from, to]) => ({ from: from.name, to: to.name, nm: to.nm - from.nm }))
    .sort((a, b) => b.nm - a.nm);
  if (longest.nm <= LONGEST_GAP_NM) return [];
  return {
    title: `No forecast for ${Math.round(nmToUnit(longest.nm, unit))} ${unit}`,
    detail: `The longest gap is from ${longest.from} to ${longest.to}`,
  };
}
