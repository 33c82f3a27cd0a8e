import { formatAge } from '@/utils/age';
import { distanceNm } from '@/utils/geodesy';
import { groupBy } from '@/utils/groupBy';
import { joinKnown } from '@/utils/legs';
import { agesFrom, isReportStale } from '@/utils/weather/age';
import { decodePirep } from '@/utils/weather/pirep';
import { pirepSummary, pirepTitle } from '@/utils/weather/pirepSummary';
import { describeWeather } from '@/utils/weather/wording';
import type { Reports } from '../../weather/reportCache';
import { categoryAtBest, dangersOf, type Reading, worstReading } from '../outlook';
import type { Passing } from '../strip';
import { CORRIDOR_NM } from '../survey';
import type { Trip } from '../trip';
import { describeReading, listSome } from '../words';
import { airportLead } from './fieldFindings';
import type { Finding, FindingKind, Note } from './finding';

interface Trouble {
  kind: FindingKind;
  name: string;
  passing: Passing;
  reading: Reading;
}

function troublesAt(passing: Passing): Trouble[] {
  const troubles = passing.outlook.flatMap((reading) =>
    dangersOf(reading).map((code): Trouble => {
      return { kind: 'dangerousWeather', name: describeWeather([code]), passing, reading };
    }),
  );
  const reading = worstReading(passing.outlook);
  const kind = reading ? categoryAtBest(reading) : 'VFR';
  if (!reading || kind === 'VFR') return troubles;
  return [...troubles, { kind, name: reading.category ?? `${kind} or worse`, passing, reading }];
}

const byKind = (passings: Passing[]): Trouble[][] => [
  ...groupBy(passings.flatMap(troublesAt), ({ kind, name }) =>
    kind === 'dangerousWeather' ? name : kind,
  ).values(),
];

/** A low category or dangerous weather at the departure or the destination. */
export function skyAtEnd(end: Passing): Finding[] {
  const { ident, weatherStationId } = end.airport;
  return byKind([end]).map(([{ kind, name, reading }]) => {
    const isOwn = reading.stationId === weatherStationId;
    return {
      kind,
      title: `${name} ${isOwn ? 'at' : 'near'} ${ident}`,
      detail: describeReading(reading, end),
      leadsTo: airportLead(end, 'weather'),
    };
  });
}

/** The same between the ends, with one finding for each kind however many stations have it. */
export function skyOnTheWay(stations: Passing[]): Finding[] {
  return byKind(stations).map((troubles) => {
    const [{ kind, name, passing, reading }] = troubles;
    const idents = listSome(troubles.map((trouble) => trouble.passing.airport.ident));
    const stale = troubles.some((trouble) => trouble.reading.stale) ? ' (stale)' : '';
    return {
      kind,
      title: `${name} on the way`,
      detail:
        idents +
        (idents === passing.airport.ident ? `. ${describeReading(reading, passing)}` : stale),
      leadsTo: airportLead(passing, 'weather'),
    };
  });
}

/** One finding for all near the way that will not be stale at departure, which tells the newest. */
export function urgentPireps(reports: Reports, { points, now }: Trip): Finding[] {
  const urgent = [...reports].flatMap(([id, report]) => {
    const { kind, place, raw } = report;
    if (kind !== 'pirep' || !place || isReportStale(report, points[0].at)) return [];
    const pirep = decodePirep(raw);
    const counts =
      pirep.isUrgent && points.some((point) => distanceNm(point, place) <= CORRIDOR_NM);
    return counts ? { id, place, pirep, at: agesFrom(report) } : [];
  });
  if (urgent.length === 0) return [];
  const [{ id, place, pirep, at }] = urgent.sort((a, b) => b.at - a.at);
  const detail = joinKnown(pirepSummary(pirep), pirepTitle(pirep), formatAge(at, now));
  const note: Note =
    urgent.length === 1
      ? {
          title: 'Urgent pilot report',
          detail,
          leadsTo: { focus: { place }, card: { kind: 'pirep', id, place } },
        }
      : {
          title: `${urgent.length} urgent pilot reports`,
          detail: `Newest: ${detail}`,
          leadsTo: { page: 'Weather', params: { tab: 'pireps' } },
        };
  return [{ kind: 'urgentPirep', ...note }];
}
