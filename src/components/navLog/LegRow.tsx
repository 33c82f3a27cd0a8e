import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AMBER_WITHIN_FT, RED_WITHIN_FT } from '@/constants/terrain';
import { space } from '@/constants/theme';
import { useLoaded } from '@/hooks/useLoaded';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { LogLeg } from '@/models/navLog';
import { pointName } from '@/services/activePoint/pointName';
import { CORRIDOR_NM } from '@/services/navLog/besidePath';
import { formatGallons, isBelowMea } from '@/services/navLog/logWords';
import {
  DASH,
  formatBearing,
  formatDistance,
  formatDuration,
  formatFeet,
  formatWhole,
  nmToUnit,
} from '@/utils/format';
import { Badge } from '../common/Badge';
import { Figures } from '../common/Figures';
import { Text } from '../common/Text';

interface LegRowProps {
  leg: LogLeg;
  altitudeFt: number | null;
}

function Note({ children, tone }: { children: string; tone?: 'caution' | 'danger' }): ReactNode {
  return (
    <Text variant="caption" numeric color={tone ?? 'secondary'} weight={tone && 'semibold'}>
      {children}
    </Text>
  );
}

function HighestGround({ leg, altitudeFt }: LegRowProps): ReactNode {
  const { terrain } = useServices();
  const line = JSON.stringify(leg.line);
  const ground = useLoaded(
    useCallback(() => terrain.highestBeside(JSON.parse(line), CORRIDOR_NM), [terrain, line]),
    usePackagesInUse('terrain'),
  );
  if (ground.status === 'loading') return <Note>{`Ground ${DASH}`}</Note>;
  if (ground.status === 'failed' || ground.value.elevationFt === null)
    return <Note>Ground unknown</Note>;
  const { elevationFt, isWhole } = ground.value;
  const words = `Ground ${formatFeet(elevationFt)}${isWhole ? '' : ' or more'}`;
  const clearFt = (altitudeFt ?? Infinity) - elevationFt;
  if (clearFt >= AMBER_WITHIN_FT) return <Note>{words}</Note>;
  return (
    <Note tone={clearFt <= RED_WITHIN_FT ? 'danger' : 'caution'}>
      {`${words}, ${clearFt > 0 ? `${formatWhole(clearFt)} below` : 'above'} you`}
    </Note>
  );
}

function windWords({ wind, lacksWind, hasStaleWind }: LogLeg): string {
  if (!wind) return 'Wind unknown';
  const knots = Math.round(wind.speedKt);
  const blowing = knots === 0 ? 'light' : `${formatBearing(wind.fromDeg)}T ${knots} kt`;
  return `Wind ${blowing}${hasStaleWind ? ', stale' : ''}${lacksWind ? ', then unknown' : ''}`;
}

export function LegRow({ leg, altitudeFt }: LegRowProps): ReactNode {
  const unit = useSetting('distanceUnit');
  const { to, groundSpeedKt } = leg;
  const name = pointName(to);
  const isLow = isBelowMea(leg, altitudeFt);
  return (
    <View role="group" aria-label={`Leg to ${name}`} style={styles.leg}>
      <View style={styles.line}>
        <Text variant="row" weight="bold" style={styles.name}>
          {name}
        </Text>
        {to.via && <Badge label={to.via.name} />}
        <Text weight="medium" numeric style={styles.distance}>
          {formatDistance(leg.nm, unit)}
        </Text>
      </View>
      <Figures
        figures={{
          Course: formatBearing(leg.course),
          Heading: formatBearing(leg.heading),
          GS:
            groundSpeedKt === null
              ? DASH
              : `${formatWhole(nmToUnit(groundSpeedKt, unit))} ${unit === 'nm' ? 'kt' : 'mph'}`,
          Time: formatDuration(leg.ms),
          Fuel: formatGallons(leg.fuelGal),
        }}
      />
      <View style={styles.notes}>
        <Note tone={leg.hasStaleWind || leg.isWindTooStrong ? 'caution' : undefined}>
          {windWords(leg)}
        </Note>
        {to.via?.kind === 'airway' && (
          <Note tone={isLow ? 'caution' : undefined}>
            {`MEA ${to.meaFt === undefined ? 'unknown' : formatFeet(to.meaFt)}${isLow ? ', above you' : ''}`}
          </Note>
        )}
        <HighestGround leg={leg} altitudeFt={altitudeFt} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  leg: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexShrink: 1 },
  distance: { marginLeft: 'auto' },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
