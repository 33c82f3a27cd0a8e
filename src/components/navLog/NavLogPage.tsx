import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { CORRIDOR_NM } from '@/services/navLog/besidePath';
import { formatGallons, logName } from '@/services/navLog/logWords';
import { formatCount, formatDistance } from '@/utils/format';
import { joinKnown } from '@/utils/legs';
import { Choice } from '../common/Choice';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { StateView } from '../common/StateView';
import { ExpiredDatabase } from '../downloads/DatabaseLapse';
import { LegRow } from './LegRow';
import { LogTotals } from './LogTotals';
import { TripChoices } from './TripChoices';
import { TripProfile } from './TripProfile';

const LEGS_AT_A_TIME = 20;
const RESERVES = { '30': '30 min', '45': '45 min', '60': '1 hour' };

export function NavLogPage(): ReactNode {
  const { navLog } = useServices();
  const { openPage } = useNavigator();
  const log = useStore(navLog.store);
  const { reserveMinutes } = useStore(navLog.choices);
  const unit = useSetting('distanceUnit');
  const [count, setCount] = useState(LEGS_AT_A_TIME);
  if (!log) {
    return (
      <Page title="Nav log">
        <StateView
          icon="list"
          title="Nothing to plan"
          message="The nav log needs a route, and a position once you are under way."
          action={{ label: 'Type a route', onPress: () => openPage('Search') }}
        />
      </Page>
    );
  }

  const { legs, altitudeFt, fuelGal, reserveGal } = log;
  const fuel =
    fuelGal === null
      ? ''
      : `${formatGallons(fuelGal)} en route and ${formatGallons(reserveGal)} in reserve. `;
  return (
    <Page title="Nav log" subtitle={joinKnown(logName(log), formatDistance(log.nm, unit))}>
      <ExpiredDatabase />
      <LogTotals log={log} />
      <TripChoices />
      <ListGroup
        title="Legs"
        footer={`Courses and headings are magnetic. A leg’s ground is the highest within about ${formatDistance(CORRIDOR_NM, unit)} to each side. The profile shows what is right under the line.`}
      >
        {legs.slice(0, count).map((leg, index) => (
          <LegRow key={legs.length - index} leg={leg} altitudeFt={altitudeFt} />
        ))}
        {legs.length > count && (
          <ListRow
            title="Show more"
            value={formatCount(legs.length - count, 'leg')}
            onPress={() => setCount(count + LEGS_AT_A_TIME)}
          />
        )}
      </ListGroup>
      <TripProfile log={log} />
      <ListGroup
        title="Fuel reserve"
        footer={`${fuel}All is at cruise: add your own time and fuel for taxi, climb and an alternate.`}
      >
        <Choice<string>
          label="Fuel reserve"
          options={RESERVES}
          value={String(reserveMinutes)}
          onChange={(minutes) => navLog.choose({ reserveMinutes: Number(minutes) })}
        />
      </ListGroup>
    </Page>
  );
}
