import type { Notam } from '@/models/weather';
import { formatCount } from '@/utils/format';
import { tfrTitle } from '@/utils/weather/noticeWording';
import { nextSpan } from '@/utils/weather/schedule';
import { groupByWay, isForDronesOnly } from '@/utils/weather/tfrKinds';
import type { AlertLead } from '../alerts/rule';
import type { Finding, Note } from './findings/finding';
import type { Survey } from './survey';
import { SLACK_MS, spanAround, type Trip } from './trip';
import { listSome } from './words';

/** TFRs that lack an outline or their hours. The nation's standing notices are an aside. */
export function unplacedTfrs(
  tfrs: Notam[],
  survey: Survey,
  { points, now }: Trip,
): { unknowns: Note[]; asides: Finding[] } {
  const { departure, destination, stations, stadiums } = survey;
  const airports = [
    departure?.airport,
    destination?.airport,
    ...stations.map(({ station }) => station),
  ];
  const unplaced = tfrs.filter((tfr) => {
    if (tfr.shape?.features.every(({ geometry }) => geometry)) return false;
    const span = nextSpan(tfr, spanAround(points[0].at, now).from);
    return span && span.from <= points[points.length - 1].at + SLACK_MS && !isForDronesOnly(tfr);
  });
  const states = airports.flatMap((airport) => airport?.state ?? []);
  const { onTheWay, nationwide } = groupByWay(unplaced, states);
  const leadsTo: AlertLead = { page: 'Weather', params: { tab: 'tfrs' } };
  const unknowns: Note[] = [];
  if (onTheWay.length > 0)
    unknowns.push({
      title: 'TFRs with no outline',
      detail: listSome(onTheWay.map(tfrTitle)),
      leadsTo,
    });
  const [place] = stadiums;
  if (place)
    unknowns.push({
      title: 'Stadium TFRs, during events',
      detail: `${listSome(stadiums.map(({ name }) => name))}. Event times are unknown`,
      leadsTo: { focus: { place }, card: { kind: 'stadium', id: place.id, place } },
    });
  const title = formatCount(nationwide.length, 'nationwide notice');
  const standing: Finding = { kind: 'aside', title, detail: 'In force, with no outline', leadsTo };
  return { unknowns, asides: nationwide.length > 0 ? [standing] : [] };
}
