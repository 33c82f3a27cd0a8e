import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DEVICE_NAMES } from '@/constants/devices';
import { radius, space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { FixOrigin } from '@/models/position';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { SATELLITE_LOOKS } from './satelliteLooks';
import { SignalBars } from './SignalBars';
import { SkyPlot } from './SkyPlot';

const WHY_NONE: Record<FixOrigin, string> = {
  internal:
    'The phone’s own GPS does not tell Isogon which satellites it sees. An external NMEA GPS does.',
  adsb: 'An ADS-B receiver does not list its satellites. An external NMEA GPS does.',
  sim: 'A flight simulator has no satellites.',
  gps: 'This GPS is not listing its satellites. Switch on its GSV sentences to see them.',
};

function Legend(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {Object.entries(SATELLITE_LOOKS).map(([use, { fill, rim }]) => (
        <View key={use} style={styles.key}>
          <View style={[styles.dot, { backgroundColor: colors[fill], borderColor: colors[rim] }]} />
          <Text variant="caption" color="secondary">
            {use}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function SatelliteCards({ origin }: { origin: FixOrigin | null }): ReactNode {
  const { openPage } = useNavigator();
  // A GPS that is still searching gives no position, so the pilot wants to see its satellites.
  const device = useStore(useServices().devices.store, ({ gps, adsb }) =>
    [gps, adsb].find(({ satellites }) => satellites !== null),
  );

  if (!device?.satellites) {
    return (
      <Card title="Satellites" icon="planet" accessory={<Badge label="Not reported" />}>
        <Text variant="detail" color="secondary">
          {WHY_NONE[origin ?? 'internal']}
        </Text>
        <Button look="tinted" label="Open Devices" onPress={() => openPage('Devices')} />
      </Card>
    );
  }
  const { satellites, kind } = device;
  const used = satellites.filter(({ usedInFix }) => usedInFix).length;
  return (
    <>
      <Card
        title="Satellites"
        icon="planet"
        accessory={<Badge tone="accent" label={`${used} of ${satellites.length} used`} />}
      >
        {kind !== origin && (
          <Text variant="detail" color="secondary">
            From the {DEVICE_NAMES[kind]}, which is not giving the position.
          </Text>
        )}
        <SkyPlot satellites={satellites} />
        <Legend />
      </Card>
      {satellites.length > 0 && (
        <Card title="Signal, dB-Hz" icon="cellular">
          <SignalBars satellites={satellites} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 12, height: 12, borderRadius: radius.round, borderWidth: 1.5 },
});
