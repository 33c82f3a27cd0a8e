import { formatAge } from '@/utils/age';
import { distanceNm } from '@/utils/geodesy';
import { groupBy } from '@/utils/groupBy';
import { joinKnown } from '@/utils/legs';
import { agesFrom, isReportStale } from '@/utils/weather/age';
import { decodePirep } from '@/utils/weather/pirep';
import { pirepSummary, pirepTitle } from '@/utils/weather/pirepSummary';
import { describeWeather } from '@/utils/weather/wording';
import type { Reports } from '../../weather/reportCache';
import { dangersOf, type Reading, worstReading } from '../outlook';
import type { Passing } from '../strip';
import { CORRIDOR_NM } from '../survey';
import type { Trip } from '../trip';
import { describeReading, listSome } from '../words';
import { airportLead } from './fieldFindings';
import type { Finding, FindingKind } from './finding';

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
  if (!reading?.category || reading.category === 'VFR') return troubles;
  return [...troubles, { kind: reading.category, name: reading.category, passing, reading }];
}

const byName = (passings: Passing[]): Trouble[][] => [
  ...groupBy(passings.flatMap(troublesAt), ({ name }) => name).values(),
];

/** A low category or dangerous weather at the departure or the destination. */
export function skyAtEnd(end: Passing): Finding[] {
  const { ident, weatherStationId } = end.airport;
  return byName([end]).map(([{ kind, name, reading }]) => {
    const isOwn = reading.stationId === weatherStationId;
    return {
      kind,
      title: `${name} ${isOwn ? 'at' : 'near'} ${ident}`,
      detail: describeReading(reading) + (isOwn ? '' : `. From ${reading.stationId}`),
      leadsTo: airportLead(end, 'weather'),
    };
  });
}

/** The same between the ends, with one finding for each kind however many stations have it. */
export function skyOnTheWay(stations: Passing[]): Finding[] {
  return byName(stations).map((troubles) => {
    const [{ kind, name, passing, reading }] = troubles;
    const idents = listSome(troubles.map((trouble) => trouble.passing.airport.ident));
    const stale = troubles.some((trouble) => trouble.reading.stale) ? ' (stale)' : '';
    return {
      kind,
      title: `${name} on the way`,
      detail: idents + (idents === passing.airport.ident ? `. ${describeReading(reading)}` : stale),
      leadsTo: airportLead(passing, 'weather'),
    };
  });
}

/** Those that will not be stale at departure. */
export function urgentPireps(reports: Reports, { points, now }: Trip): Finding[] {
  return [...reports].flatMap(([id, report]): Finding | [] => {
    const { kind, place, raw } = report;
    if (kind !== 'pirep' || !place || isReportStale(report, points[0].at)) return [];
    const pirep = decodePirep(raw);
    if (!pirep.isUrgent || points.every((point) => distanceNm(point, place) > CORRIDOR_NM))
      return [];
    return {
      kind: 'urgentPirep',
      title: 'Urgent pilot report',
      detail: joinKnown(pirepSummary(pirep), pirepTitle(pirep), formatAge(agesFrom(report), now)),
      leadsTo: { focus: { place }, card: { kind: 'pirep', id, place } },
    };
  });
}
