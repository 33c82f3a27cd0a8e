import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { TRAFFIC_FADE_AFTER_MS } from '@/constants/traffic';
import { SECOND_MS } from '@/constants/units';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { DistanceUnit } from '@/models/settings';
import type { Target, Traffic, TrafficSource } from '@/models/traffic';
import { whereToLook } from '@/services/traffic/trafficWords';
import { formatAge } from '@/utils/age';
import { DASH, dotted, formatBearing, formatWhole, nmToUnit } from '@/utils/format';
import { toMagnetic } from '@/utils/magnetic';
import { Badge } from '../common/Badge';
import { Glass } from '../common/Glass';
import { Hairline } from '../common/ListGroup';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { OwnAircraftButton } from './OwnAircraftButton';

const SOURCE_NAMES: Record<TrafficSource, string> = {
  adsb: 'ADS-B',
  anonymous: 'ADS-B',
  tisb: 'TIS-B',
  radarTrack: 'TIS-B radar',
  vehicle: 'ADS-B',
  beacon: 'Ground beacon',
  simulator: 'Simulated',
};

/** GDL90's emitter categories. */
const EMITTER_NAMES: Record<number, string> = {
  1: 'Light aircraft',
  2: 'Small aircraft',
  3: 'Large aircraft',
  4: 'Large, strong wake',
  5: 'Heavy',
  6: 'High performance',
  7: 'Rotorcraft',
  9: 'Glider',
  10: 'Lighter than air',
  11: 'Parachutist',
  12: 'Ultralight',
  14: 'Drone',
  15: 'Spacecraft',
  17: 'Emergency vehicle',
  18: 'Service vehicle',
  19: 'Obstacle',
  20: 'Obstacles',
  21: 'Line obstacle',
};

function figuresOf(
  report: Traffic,
  unit: DistanceUnit,
): [label: string, value: string, unit: string][] {
  const { speedKt, trackDeg, climbFpm } = report;
  const climb = climbFpm === null ? null : Math.round(climbFpm / 100) * 100;
  return [
    [
      report.source === 'simulator' ? 'ALTITUDE' : 'PRESS ALT',
      formatWhole(report.altitudeFt),
      'ft',
    ],
    [
      'SPEED',
      formatWhole(speedKt === null ? null : nmToUnit(speedKt, unit)),
      unit === 'nm' ? 'kt' : 'mph',
    ],
    [
      'TRACK',
      formatBearing(trackDeg === null ? null : toMagnetic(trackDeg, report, report.receivedAt)),
      'M',
    ],
    [
      climb !== null && climb < 0 ? 'DESCENT' : 'CLIMB',
      formatWhole(climb === null ? null : Math.abs(climb)),
      'fpm',
    ],
  ];
}

function TargetDetails({ target }: { target: Target }): ReactNode {
  const unit = useSetting('distanceUnit');
  return (
    <>
      <Text
        variant="subheading"
        weight="bold"
        color={target.threat === 'none' ? 'text' : target.threat}
        numeric
      >
        {whereToLook(target, unit)}
      </Text>
      <Hairline inset={0} />
      <View style={styles.figures}>
        {figuresOf(target.report, unit).map(([label, value, suffix]) => (
          <View key={label}>
            <Text variant="label" color="secondary">
              {label}
            </Text>
            <Text weight="semibold" numeric>
              {value}
              <Text variant="caption" color="secondary">
                {value !== DASH && ` ${suffix}`}
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function describe({ emitter, source, address }: Traffic): string {
  const icaoAddress = (source === 'adsb' || source === 'tisb') && address;
  return dotted(EMITTER_NAMES[emitter], SOURCE_NAMES[source], icaoAddress);
}

export function TrafficCard({ id }: { id: string }): ReactNode {
  const { traffic, map } = useServices();
  const target = useStore(traffic.store, ({ targets }) => targets.find((each) => each.id === id));
  return (
    <Glass role="region" aria-label="Traffic" style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.names}>
            <Text variant="subheading" weight="bold" role="heading">
              {target ? (target.report.callsign ?? 'No callsign') : 'Target lost'}
            </Text>
            <Text variant="detail" color="secondary">
              {target ? describe(target.report) : 'It is no longer heard, but may still be there.'}
            </Text>
          </View>
          {target && target.ageMs > TRAFFIC_FADE_AFTER_MS && (
            <Badge tone="caution" label={formatAge(0, target.ageMs, SECOND_MS)} />
          )}
          <RoundButton label="Close" onPress={map.closeCard} />
        </View>
        {target && <TargetDetails target={target} />}
        {target && <OwnAircraftButton target={target} />}
      </ScrollView>
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: -space.sm },
  names: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
