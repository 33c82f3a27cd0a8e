import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { PIREP_RADIUS_NM } from '@/constants/weather';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useSourceCheck, useWeatherNow } from '@/hooks/useWeather';
import type { WeatherReport } from '@/models/weather';
import { isCurrent } from '@/services/weather/coverage';
import { pirepsAlong } from '@/services/weather/selectors';
import { formatCount } from '@/utils/format';
import { agesFrom } from '@/utils/weather/age';
import { reportKey } from '@/utils/weather/merge';
import { decodePirep } from '@/utils/weather/pirep';
import { isInBand, pirepSummary, pirepTitle } from '@/utils/weather/pirepSummary';
import { formatAway } from '@/utils/weather/wording';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { Choice } from '../../common/Choice';
import { ListGroup } from '../../common/ListGroup';
import { StateView } from '../../common/StateView';
import { Text } from '../../common/Text';
import { AgeLine } from '../AgeLine';
import { FetchNotice } from '../FetchNotice';
import { NoticeRow } from '../notices/NoticeRow';
import type { Focus } from './useFocus';

const PAGE = 25;
const BAND_NAMES = { all: 'All', low: 'To 10,000', middle: '10–18,000', high: 'FL180 up' };

function PirepRow({ report, away }: { report: WeatherReport; away: string }): ReactNode {
  const { raw, place, source } = report;
  const pirep = decodePirep(raw);
  const summary = pirepSummary(pirep);
  return (
    <NoticeRow
      title={pirepTitle(pirep)}
      badge={pirep.isUrgent && <Badge filled tone="danger" label="Urgent" />}
      onMap={place && { focus: { place }, card: { kind: 'pirep', id: reportKey(report) } }}
      text={
        <Text variant="detail">
          The place that it names could not be found, so it is not on the map.
        </Text>
      }
    >
      {summary !== '' && <Text variant="detail">{summary}</Text>}
      <Text variant="report" color="secondary">
        {raw}
      </Text>
      <AgeLine event={`${away} · Observed`} at={agesFrom(report)} source={source} />
    </NoticeRow>
  );
}

export function PirepsTab({ here, hereName, route }: Focus): ReactNode {
  const [limit, setLimit] = useState(PAGE);
  const { settings, weather } = useServices();
  const reports = useStore(weather.reportStore);
  const band = useSetting('pirepBand');
  const unit = useSetting('distanceUnit');
  const pireps = pirepsAlong(reports, route, PIREP_RADIUS_NM, useWeatherNow());
  const check = useSourceCheck('pireps', route);
  const notice = <FetchNotice of="stations" checks={{ pireps: check }} />;
  if (pireps.length === 0)
    return (
      <>
        {notice}
        <StateView
          icon={isCurrent(check) ? 'chatbubble-ellipses' : 'help-circle'}
          tone={isCurrent(check) ? 'neutral' : 'caution'}
          title={isCurrent(check) ? 'No pilot reports' : 'Pilot reports unknown'}
          message={`${isCurrent(check) ? 'None has come in' : 'No current list is held'} for the area around ${hereName}. That does not mean that the air is smooth or free of ice.`}
        />
      </>
    );
  const inBand = pireps.filter(({ raw }) => isInBand(decodePirep(raw), band));
  const hidden = pireps.length - inBand.length;
  return (
    <>
      {notice}
      <Choice
        label="Altitude in feet"
        options={BAND_NAMES}
        value={band}
        onChange={(pirepBand) => settings.change({ pirepBand })}
      />
      <ListGroup
        title={`Nearest to ${hereName} first`}
        footer={
          hidden > 0
            ? `Leaves out ${formatCount(hidden, 'report')} at other altitudes, here and on the map.`
            : undefined
        }
      >
        {inBand.slice(0, limit).map((report) => (
          <PirepRow
            key={reportKey(report)}
            report={report}
            away={report.place ? formatAway(here, report.place, unit) : 'Not placed'}
          />
        ))}
      </ListGroup>
      {inBand.length > limit && (
        <Button look="tinted" label="Show more" onPress={() => setLimit(limit + PAGE)} />
      )}
    </>
  );
}
