import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { CONSTELLATIONS, type Satellite } from '@/models/sky';
import { clamp } from '@/utils/clamp';
import { DASH } from '@/utils/format';
import { Text } from '../common/Text';
import { SATELLITE_LOOKS, satelliteUse } from './satelliteLooks';

const TALLEST_BAR = 48;
const SHORTEST_BAR = 4;
const SIGNAL_DBHZ = { weakest: 10, strongest: 50 };

function Bar({ satellite }: { satellite: Satellite }): ReactNode {
  const { colors } = useTheme();
  const { constellation, number, signalDbHz } = satellite;
  const use = satelliteUse(satellite);
  const { fill, rim } = SATELLITE_LOOKS[use];
  const share =
    ((signalDbHz ?? 0) - SIGNAL_DBHZ.weakest) / (SIGNAL_DBHZ.strongest - SIGNAL_DBHZ.weakest);
  const height = clamp(share * TALLEST_BAR, SHORTEST_BAR, TALLEST_BAR);
  const signal = signalDbHz === null ? '' : `, ${signalDbHz} dB-Hz`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${constellation} ${number}: ${use}${signal}`}
      style={styles.column}
    >
      <Text variant="label" weight="regular" color="secondary" numeric>
        {signalDbHz ?? DASH}
      </Text>
      <View
        style={[styles.bar, { height, backgroundColor: colors[fill], borderColor: colors[rim] }]}
      />
      <Text variant="label" numeric>
        {number}
      </Text>
    </View>
  );
}

export function SignalBars({ satellites }: { satellites: Satellite[] }): ReactNode {
  const inOrder = [...satellites].sort((a, b) => a.number - b.number);
  return (
    <View style={styles.systems}>
      {CONSTELLATIONS.map((name) => {
        const members = inOrder.filter(({ constellation }) => constellation === name);
        if (members.length === 0) return null;
        return (
          <View key={name} style={styles.system}>
            <Text variant="caption" weight="semibold" color="secondary">
              {name}
            </Text>
            <View style={styles.bars}>
              {members.map((satellite) => (
                <Bar key={satellite.number} satellite={satellite} />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  systems: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
  system: { maxWidth: '100%' },
  bars: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  column: {
    minWidth: 26,
    minHeight: TALLEST_BAR + 36,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  bar: { width: 20, borderRadius: 4, borderWidth: 1.5 },
});
