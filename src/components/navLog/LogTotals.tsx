import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { NavLog } from '@/models/navLog';
import { formatGallons, fuelWithReserve, logNotices } from '@/services/navLog/logWords';
import { DASH, formatDuration, formatZulu } from '@/utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Figures } from '../common/Figures';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useAirspaceNotice } from './useAirspaceNotice';

/** The whole trip's figures, always with the notices that say what they lack. */
export function LogTotals({ log, children }: { log: NavLog; children?: ReactNode }): ReactNode {
  const { openPage } = useNavigator();
  const notices = logNotices(log, useStore(useServices().aircraft.store));
  const airspace = useAirspaceNotice(log);
  if (airspace) notices.unshift({ message: airspace });
  return (
    <Card role="group" aria-label="Totals">
      {children}
      <Figures
        large
        figures={{
          'En route': formatDuration(log.ms),
          Arrival: log.arriveAt === null ? DASH : formatZulu(log.arriveAt),
          'Fuel with reserve': formatGallons(fuelWithReserve(log)),
        }}
      />
      {notices.map(({ message, needsAircraft }) => (
        <View key={message} style={styles.notice}>
          <Icon name="warning" size={16} color="caution" />
          <Text variant="detail" color="caution" style={styles.words}>
            {message}
          </Text>
          {needsAircraft && (
            <Button look="tinted" label="Aircraft" onPress={() => openPage('Aircraft')} />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
