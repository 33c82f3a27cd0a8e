import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { WeatherReport } from '@/models/weather';
import { laterCutOff } from '@/services/weather/selectors';
import { Text } from '../../common/Text';

/** A TAF that is newer than the one on show, but that ADS-B could not send whole. */
export function LaterCutOff({ report }: { report: WeatherReport }): ReactNode {
  const later = useStore(useServices().weather.reportStore, (reports) =>
    laterCutOff(reports, report),
  );
  if (!later) return null;
  return (
    <View>
      <Text variant="detail" weight="semibold" color="caution">
        A newer one came by ADS-B, cut off:
      </Text>
      <Text variant="report">{later.raw}</Text>
    </View>
  );
}
