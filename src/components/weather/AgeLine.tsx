import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useWeatherNow } from '@/hooks/useWeather';
import type { ReportSource } from '@/models/weather';
import { withDotsTied } from '@/services/airports/airportWords';
import { formatAge } from '@/utils/age';
import { isStale } from '@/utils/weather/age';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

const SOURCE_NAMES: Record<ReportSource, string> = { internet: 'Internet', adsb: 'ADS-B' };

interface AgeLineProps {
  /** What happened at that time: "Observed", "Confirmed". */
  event: string;
  at: number;
  source: ReportSource;
  expired?: boolean;
}

export function AgeLine({ event, at, source, expired }: AgeLineProps): ReactNode {
  const now = useWeatherNow();
  return (
    <View style={styles.line}>
      {(expired || isStale(at, now)) && (
        <Badge filled tone="caution" label={expired ? 'Expired' : 'Stale'} />
      )}
      <Text variant="caption" color="secondary" style={styles.words}>
        {withDotsTied(`${event} ${formatAge(at, now)} · ${SOURCE_NAMES[source]}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
