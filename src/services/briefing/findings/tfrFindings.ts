import type { LonLatRing } from '@/models/geo';
import type { Notam, TfrArea } from '@/models/weather';
import { boundsAround, boundsOverlap } from '@/utils/bounds';
import { consecutivePairs, offLegNm } from '@/utils/legs';
import { pathEntersRing } from '@/utils/pathEntersRing';
import { formatLimits, formatStatus, tfrTitle } from '@/utils/weather/noticeWording';
import { nextAreaSpan, type Span } from '@/utils/weather/schedule';
import { ringBounds, ringsOf } from '@/utils/weather/tfrAreas';
import { isForDronesOnly } from '@/utils/weather/tfrKinds';
import { nearestPartOf } from '../../weather/selectors';
import { isCruising, SLACK_MS, spanAround, STEP_NM, type Trip, type TripPoint } from '../trip';
import { formatBothTimes } from '../words';
import type { Finding, FindingKind } from './finding';

type Step = [from: TripPoint, to: TripPoint];

const NEARBY_NM = 5;
const CLEAR_BY_FT = 1000;

/** How the way can meet an area, the worst first. */
const MEETINGS = {
  crossed: ['tfr', 'TFR on the way'],
  overflown: ['tfrNearby', 'TFR below the way'],
  nearby: ['tfrNearby', 'TFR close to the way'],
  above: ['aside', 'TFR above your altitude'],
  otherTime: ['aside', 'TFR at another time'],
  drones: ['aside', 'TFR for drones only'],
} satisfies Record<string, [FindingKind, title: string]>;
const ORDER = Object.keys(MEETINGS);

interface Meeting {
  how: keyof typeof MEETINGS;
  area: TfrArea;
  span: Span;
  at: number;
}

/** A ceiling above the ground could be at any altitude, so it is never taken as overflown. */
function heightOf({ properties }: TfrArea, steps: Step[], trip: Trip): Meeting['how'] {
  const { floor, ceiling } = properties;
  const { altitudeFt } = trip;
  if (altitudeFt === null) return 'crossed';
  if (floor && floor.feet > altitudeFt + CLEAR_BY_FT) return 'above';
  const isOver = ceiling && ceiling.reference !== 'AGL' && ceiling.feet < altitudeFt - CLEAR_BY_FT;
  return isOver && steps.flat().every((point) => isCruising(point, trip)) ? 'overflown' : 'crossed';
}

const passesNear = ([from, to]: Step, ring: LonLatRing): boolean =>
  [from, to].some((end) => offLegNm(from, to, nearestPartOf([ring], end)) <= NEARBY_NM);

function meet(tfr: Notam, area: TfrArea, ring: LonLatRing, steps: Step[], trip: Trip): Meeting[] {
  const active = steps.flatMap((step) => {
    const span = nextAreaSpan(tfr, area, spanAround(step[0].at, trip.now).from);
    return span && span.from <= step[1].at + SLACK_MS ? { step, area, span, at: step[0].at } : [];
  });
  const inside = active.filter(({ step }) => pathEntersRing(step, ring));
  if (inside.length > 0) {
    const within = inside.map(({ step }) => step);
    return [{ ...inside[0], how: heightOf(area, within, trip) }];
  }
  const beside = active.find(({ step }) => passesNear(step, ring));
  if (beside) return [{ ...beside, how: 'nearby' }];
  const span = nextAreaSpan(tfr, area, trip.now);
  const entry = steps.find((step) => pathEntersRing(step, ring));
  return span && entry ? [{ how: 'otherTime', area, span, at: entry[0].at }] : [];
}

/** One for each drawn TFR that the way meets, told by its worst area. */
export function tfrFindings(tfrs: Notam[], trip: Trip): Finding[] {
  const steps = consecutivePairs(trip.points);
  const reaches = steps.map(([from]) => boundsAround(from, STEP_NM + NEARBY_NM));
  return tfrs.flatMap((tfr): Finding | [] => {
    const [worst] = (tfr.shape?.features ?? [])
      .flatMap((area) => {
        const ring = area.geometry?.coordinates[0];
        if (!ring) return [];
        const bounds = ringBounds(ring);
        const near = steps.filter((_, index) => boundsOverlap(reaches[index], bounds));
        return meet(tfr, area, ring, near, trip);
      })
      .sort((a, b) => ORDER.indexOf(a.how) - ORDER.indexOf(b.how) || a.at - b.at);
    if (!worst) return [];
    const [kind, title] = MEETINGS[isForDronesOnly(tfr) ? 'drones' : worst.how];
    return {
      kind,
      title,
      detail: [
        tfrTitle(tfr),
        `${formatLimits(worst.area.properties)}. ${formatStatus(worst.span, trip.now)}`,
        `Reached at ${formatBothTimes(worst.at)}`,
      ].join('\n'),
      leadsTo: {
        focus: { bounds: ringBounds(ringsOf(tfr).flat()) },
        card: { kind: 'tfr', id: tfr.id },
      },
    };
  });
}
