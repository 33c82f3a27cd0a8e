import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { useFlightReadings, type Reading } from '@/hooks/useFlightReadings';
import { useServices } from '@/hooks/useServices';
import { DASH } from '@/utils/format';
import { Glass } from '../common/Glass';
import { Text, TextScaleLimit } from '../common/Text';
import { HeightAboveGround } from '../terrain/HeightAboveGround';
import { ActivePointRow } from '../tools/ActivePointRow';
import { MapPart } from '../common/MapPart';

interface CellProps extends Reading {
  small: boolean;
  share: number;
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
      <Text variant="label" weight="bold" color="stripLabel" numberOfLines={1}>
        {label}
      </Text>
      <View style={styles.reading}>
        <Text
          variant={small ? 'heading' : 'title'}
          weight="bold"
          color="stripText"
          numeric
          allowFontScaling={false}
        >
          {value}
        </Text>
        {value !== DASH && (
          <Text variant="detail" weight="semibold" color="stripLabel" allowFontScaling={false}>
            {unit}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function DataStrip({ inOneRow, small }: DataStripProps): ReactNode {
  const styles = useStyles();
  const { speed, track, altitude } = useFlightReadings();
  const hasActivePoint = useStore(useServices().activePoint.store, ({ point }) => point !== null);
  return (
    <TextScaleLimit value={1.2}>
      <Glass
        fill="strip"
        corner={small ? 'panel' : 'drawer'}
        role="region"
        aria-label="Flight data"
        style={inOneRow && styles.oneRow}
      >
        <View
          style={[
            styles.cells,
            small && styles.smallCells,
            inOneRow && { width: small ? 320 : 376 },
          ]}
        >
          <Cell {...speed} small={small} share={1} />
          <Cell {...track} small={small} share={1.1} />
          <Cell {...altitude} small={small} share={1.25}>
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
    gap: space.sm,
    paddingLeft: 22,
    paddingRight: space.sm,
    paddingVertical: 14,
  },
  smallCells: { paddingLeft: 18, paddingVertical: space.sm },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  active: { justifyContent: 'center', borderColor: colors.stripHairline },
  activeBelow: { borderTopWidth: StyleSheet.hairlineWidth },
  activeBeside: { flexShrink: 1, width: 380, borderLeftWidth: StyleSheet.hairlineWidth },
}));
