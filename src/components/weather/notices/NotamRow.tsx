import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useWeatherNow } from '@/hooks/useWeather';
import type { HeldNotam } from '@/services/weather/heldNotam';
import { notamBody } from '@/utils/weather/notamGroups';
import { formatValidity } from '@/utils/weather/noticeWording';
import { Badge } from '../../common/Badge';
import { Text } from '../../common/Text';
import { AgeLine } from '../AgeLine';

export const NotamRow = memo(function NotamRow({ notam }: { notam: HeldNotam }): ReactNode {
  const now = useWeatherNow();
  return (
    <View accessible style={styles.row}>
      <Text variant="report">{notamBody(notam)}</Text>
      <View style={styles.validity}>
        {Date.parse(notam.startAt) > now && <Badge tone="caution" label="Upcoming" />}
        <Text variant="caption" weight="semibold" style={styles.words}>
          {formatValidity(notam, now)}
        </Text>
      </View>
      <AgeLine event={`${notam.id} · Confirmed`} at={notam.confirmedAt} source={notam.source} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  validity: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
