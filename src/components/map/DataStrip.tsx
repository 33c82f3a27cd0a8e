import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useFlightReadings, type Reading } from '@/hooks/useFlightReadings';
import { useServices } from '@/hooks/useServices';
import { DASH } from '@/utils/format';
import { Glass } from '../common/Glass';
import { MapPart } from '../common/MapPart';
import { Text, TextScaleLimit } from '../common/Text';
import { HeightAboveGround } from '../terrain/HeightAboveGround';
import { ActivePointRow } from '../tools/ActivePointRow';

const READINGS_WIDTH = { small: 296, full: 350 };
const ACTIVE_POINT_WIDTH = 350;

interface CellProps extends Reading {
  small: boolean;
  share: number;
  /** A lesser figure, beside the label. */
  children?: ReactNode;
}

interface DataStripProps {
  /** Puts the active point beside the readings, not under them. */
  inOneRow: boolean;
  small: boolean;
}

function Cell({ label, spokenLabel, value, unit, small, share, children }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={spokenLabel} style={{ flex: share }}>
      <View style={styles.labels}>
        <TextScaleLimit value={1}>
          <Text variant="label" color="stripLabel">
            {label}
          </Text>
          {children}
        </TextScaleLimit>
      </View>
      <View style={styles.reading}>
        <Text
          variant={small ? 'heading' : 'figure'}
          weight="bold"
          color="stripText"
          numeric
          allowFontScaling={false}
        >
          {value}
        </Text>
        {value !== DASH && (
          <Text variant="caption" weight="semibold" color="stripLabel" allowFontScaling={false}>
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

export function DataStrip({ inOneRow, small }: DataStripProps): ReactNode {
  const styles = useStyles();
  const { speed, track, altitude } = useFlightReadings();
  const hasActivePoint = useStore(useServices().activePoint.store, ({ point }) => point !== null);
  const width = READINGS_WIDTH[small ? 'small' : 'full'];
  return (
    <TextScaleLimit value={1.2}>
      <Glass fill="strip" role="region" aria-label="Flight data" style={inOneRow && styles.oneRow}>
        <View style={[styles.cells, inOneRow && { width }]}>
          <Cell {...speed} small={small} share={1} />
          <Cell {...track} small={small} share={1.08} />
          <Cell {...altitude} small={small} share={small ? 1.7 : 1.45}>
            <MapPart name="Height above ground">
              <HeightAboveGround />
            </MapPart>
          </Cell>
        </View>
        {hasActivePoint && (
          <View style={[styles.active, inOneRow ? styles.activeBeside : styles.activeBelow]}>
            <MapPart name="Active point">
              <ActivePointRow />
            </MapPart>
          </View>
        )}
      </Glass>
    </TextScaleLimit>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  oneRow: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%' },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingTop: 5,
    paddingBottom: 3,
  },
  labels: { flexDirection: 'row', gap: 6 },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  active: { justifyContent: 'center', borderColor: colors.stripHairline },
  activeBelow: { borderTopWidth: StyleSheet.hairlineWidth },
  activeBeside: {
    flexShrink: 1,
    width: ACTIVE_POINT_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
}));
