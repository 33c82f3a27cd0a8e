import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import {
  advisoriesNear,
  describeDoubts,
  type NearAdvisory,
} from '@/services/weather/advisories/advisoriesNear';
import { checkAdvisories, phaseOf } from '@/services/weather/advisories/advisorySelectors';
import { EVERYWHERE } from '@/services/weather/weatherService';
import { formatCount, nmToUnit } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { formatHeights, formatHours, hazardName } from '@/utils/weather/advisoryWording';
import { ringBounds } from '@/utils/weather/tfrAreas';
import { formatAway, formatWhen } from '@/utils/weather/wording';
import { FoldedGroup } from '../../common/FoldedGroup';
import { ListGroup } from '../../common/ListGroup';
import { Text } from '../../common/Text';
import { AdvisoryAge, AdvisorySwatch } from '../advisories/advisoryParts';
import { FetchNotice } from '../FetchNotice';
import { NoticeRow } from '../notices/NoticeRow';
import { SummaryCard } from './SummaryCard';
import type { Focus } from './useFocus';

const REACH_NM = 100;

function sectionOf({ advisory, isOnTheWay }: NearAdvisory, now: number): string {
  const phase = phaseOf(advisory, now);
  if (phase !== 'now') return phase;
  return isOnTheWay ? 'way' : advisory.shape ? 'near' : 'notDrawn';
}

export function AdvisoriesTab({ here, hereName, active, route }: Focus): ReactNode {
  const state = useStore(useServices().weather.advisoryStore);
  const now = useWeatherNow();
  const unit = useSetting('distanceUnit');
  useWanted('advisories', [EVERYWHERE]);
  const near = useMemo(
    () => advisoriesNear(state.advisories, route, REACH_NM),
    [state.advisories, route],
  );
  const sections = groupBy(near, (one) => sectionOf(one, now));

  const rowsOf = (section: string): ReactNode[] =>
    (sections.get(section) ?? []).map(({ advisory, edge }) => (
      <NoticeRow
        key={advisory.id}
        title={hazardName(advisory)}
        mark={<AdvisorySwatch advisory={advisory} />}
        badge={
          edge && (
            <Text variant="detail" color="secondary" numeric>
              {edge === route[0] ? 'Overhead' : formatAway(here, edge, unit)}
            </Text>
          )
        }
        onMap={
          edge && {
            focus: { bounds: ringBounds(pointsOf(advisory)) },
            card: { kind: 'advisory', id: advisory.id },
          }
        }
        text={<Text variant="report">{advisory.text}</Text>}
      >
        <Text variant="detail">{`${formatHeights(advisory)}\n${formatHours(advisory, now)}`}</Text>
        <AdvisoryAge advisory={advisory} />
      </NoticeRow>
    ));

  const checks = checkAdvisories(state, route, now);
  const doubts = describeDoubts(checks, now);
  const titles = {
    way: active ? 'On the way' : `Over ${hereName}`,
    near: 'Nearby',
    notDrawn: 'Not drawn',
  };
  const count = near.filter(({ advisory }) => phaseOf(advisory, now) === 'now').length;
  const confirmedAt = Math.min(...Object.values(checks).map((check) => check.confirmedAt ?? now));
  const found = count === 0 ? 'None' : formatCount(count, 'advisory', 'advisories');
  return (
    <>
      <FetchNotice of="advisories" checks={checks} />
      {doubts ? (
        <SummaryCard
          icon="help"
          tone="caution"
          title={count > 0 ? 'There may be more' : 'Advisories unknown'}
          detail={`${doubts} Ask Flight Service.`}
        />
      ) : (
        <SummaryCard
          icon="thunderstorm"
          tone={count > 0 ? 'caution' : 'neutral'}
          title={`${found} as of ${formatWhen(confirmedAt, now)}`}
          detail={`In force within ${Math.round(nmToUnit(REACH_NM, unit))} ${unit} of ${active ? 'the way' : hereName}, at any altitude.`}
        />
      )}
      {Object.entries(titles).map(
        ([section, title]) =>
          sections.has(section) && (
            <ListGroup key={section} title={title}>
              {rowsOf(section)}
            </ListGroup>
          ),
      )}
      <FoldedGroup title="Forecast for later">{rowsOf('later')}</FoldedGroup>
    </>
  );
}
