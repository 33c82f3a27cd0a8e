import type { Advisory, AdvisoryKind } from '@/models/advisories';
import { groupBy } from '@/utils/groupBy';
import { consecutivePairs } from '@/utils/legs';
import type { Steps } from '@/utils/paced';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { advisoryName, formatHeights, hazardName } from '@/utils/weather/advisoryWording';
import { ringBounds } from '@/utils/weather/tfrAreas';
import { formatWhen } from '@/utils/weather/wording';
import type { AdvisoryState } from '../../weather/advisories/advisoryCache';
import {
  type AdvisoriesAlong,
  advisoriesMet,
  checkAdvisories,
  entersAdvisory,
  gravestFirst,
  reachesAltitude,
} from '../../weather/advisories/advisorySelectors';
import { isCruising, spanAround, type Trip } from '../trip';
import { formatBothTimes } from '../words';
import type { Finding, FindingKind } from './finding';

const KINDS: Record<AdvisoryKind, FindingKind> = {
  convective: 'sigmet',
  sigmet: 'sigmet',
  cwa: 'centerAdvisory',
  gairmet: 'airmet',
  airmet: 'airmet',
};

interface Crossing {
  advisory: Advisory;
  kind: FindingKind;
  at: number;
}

function cross(advisory: Advisory, trip: Trip): Crossing {
  const { points, altitudeFt } = trip;
  const inside = consecutivePairs(points)
    .filter((step) => entersAdvisory(step, advisory))
    .flat();
  const climbsThrough = !inside.every((point) => isCruising(point, trip));
  const layer = climbsThrough ? { ...advisory, ceiling: null } : advisory;
  const kind = reachesAltitude(layer, altitudeFt) ? KINDS[advisory.kind] : 'aside';
  return { advisory, kind, at: (inside[0] ?? points[0]).at };
}

/** A G-AIRMET comes as a snapshot for each three hours, which are told as one. */
const findingKey = ({ advisory, kind }: Crossing): string =>
  advisory.kind === 'gairmet' ? `${kind} ${advisory.hazard}` : advisory.id;

function findingOf(crossings: Crossing[], now: number): Finding {
  const [{ advisory, kind, at }] = crossings.sort((a, b) => a.at - b.at);
  const heights = new Set(crossings.map((crossing) => formatHeights(crossing.advisory)));
  const until = `, until ${formatWhen(Date.parse(advisory.endAt), now)}`;
  return {
    kind,
    title: advisory.hazard ? hazardName(advisory) : advisoryName(advisory),
    detail: [
      advisoryName(advisory) + (advisory.kind === 'gairmet' ? '' : until),
      ...heights,
      `Reached at ${formatBothTimes(at)}`,
    ].join('\n'),
    leadsTo: {
      focus: { bounds: ringBounds(pointsOf(advisory)) },
      card: { kind: 'advisory', id: advisory.id },
    },
  };
}

/** What the way crosses when flown early, on time or late, and how well that is known. */
export function* briefAdvisories(
  state: AdvisoryState,
  trip: Trip,
): Steps<Omit<AdvisoriesAlong, 'crossed'> & { findings: Finding[] }> {
  const { points, now } = trip;
  const checks = checkAdvisories(state, points, now, points[points.length - 1].at);
  yield;
  const { crossed, notDrawn } = advisoriesMet(state, points, null);
  for (const edge of ['from', 'to'] as const) {
    yield;
    const path = points.map((point) => ({ ...point, at: spanAround(point.at, now)[edge] }));
    crossed.push(...advisoriesMet(state, path, null).crossed);
  }
  const crossings: Crossing[] = [];
  for (const advisory of [...new Set(crossed)].sort(gravestFirst)) {
    yield;
    crossings.push(cross(advisory, trip));
  }
  const groups = [...groupBy(crossings, findingKey).values()];
  return { checks, notDrawn, findings: groups.map((group) => findingOf(group, now)) };
}
