import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useSourceCheck, useWeatherNow } from '@/hooks/useWeather';
import { windsNear } from '@/services/weather/selectors';
import { formatAway } from '@/utils/weather/wording';
import { Card } from '../../common/Card';
import { StateView } from '../../common/StateView';
import { Text } from '../../common/Text';
import { FetchNotice } from '../FetchNotice';
import { WindsTable } from '../reports/WindsTable';
import type { Focus } from './useFocus';

/** Over the airplane and over the active point. */
function Forecasts({ here, route }: Focus): ReactNode {
  const reports = useStore(useServices().weather.reportStore);
  const now = useWeatherNow();
  const unit = useSetting('distanceUnit');
  const stations = route
    .map((place) => windsNear(reports, place, now))
    .filter(([first], index, all) => first && first !== all[index - 1]?.[0]);

  if (stations.length === 0)
    return (
      <StateView
        icon="layers"
        tone="neutral"
        title="No winds aloft received"
        message="They come from the internet, or in flight from an ADS-B receiver."
      />
    );
  return stations.map((forecasts) => {
    const [{ stationId, place }] = forecasts;
    const away = place && (
      <Text variant="detail" color="secondary" numeric>
        {formatAway(here, place, unit)}
      </Text>
    );
    return (
      <Card key={stationId} title={`Over ${stationId}`} icon="layers-outline" accessory={away}>
        <WindsTable forecasts={forecasts} />
      </Card>
    );
  });
}

export function WindsTab(focus: Focus): ReactNode {
  return (
    <>
      <FetchNotice of="stations" checks={{ winds: useSourceCheck('winds', focus.route) }} />
      <Forecasts {...focus} />
    </>
  );
}
